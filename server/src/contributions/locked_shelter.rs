//! Row locks and visibility checks. A write locks its shelter before it touches the shelter's
//! ratings or reports, which serializes the writes to one shelter and fixes the lock order.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::errors::shelter_hidden;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::shelters::errors::shelter_not_found;
use crate::shelters::model::ShelterStatus;

#[derive(Debug)]
pub struct LockedShelter {
    pub id: Uuid,
    pub name: String,
    pub owner_id: Option<Uuid>,
    pub status: ShelterStatus,
    pub restored_status: ShelterStatus,
    pub review_version: i32,
    pub updated_at: DateTime<Utc>,
    /// Reports hid or disputed the shelter, and no moderator has reviewed it since.
    pub is_flagged: bool,
    pub is_open_in_feed: bool,
}

impl LockedShelter {
    pub fn is_owned_by(&self, user: &CurrentUser) -> bool {
        self.owner_id == Some(user.id)
    }
}

/// Locks a shelter of any status until the transaction ends.
pub async fn lock_shelter(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> ApiResult<LockedShelter> {
    sqlx::query_as!(
        LockedShelter,
        r#"SELECT id, name, owner_id, status AS "status: _", restored_status AS "restored_status: _",
               review_version, updated_at, flagged_at IS NOT NULL AS "is_flagged!",
               coalesce(feed_open_at > now() - interval '24 hours', false) AS "is_open_in_feed!"
           FROM shelters WHERE id = $1 FOR NO KEY UPDATE"#,
        shelter_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(shelter_not_found)
}

/// Locks a shelter that `user` can see.
pub async fn lock_visible_shelter(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    user: &CurrentUser,
) -> ApiResult<LockedShelter> {
    let shelter = lock_shelter(transaction, shelter_id).await?;
    if !is_visible(shelter.status, shelter.owner_id, Some(user)) {
        return Err(shelter_not_found());
    }
    Ok(shelter)
}

/// Locks a shelter that visitors can see.
pub async fn lock_public_shelter(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    user: &CurrentUser,
) -> ApiResult<LockedShelter> {
    let shelter = lock_visible_shelter(transaction, shelter_id, user).await?;
    if shelter.status == ShelterStatus::Hidden {
        return Err(shelter_hidden(shelter_id));
    }
    Ok(shelter)
}

/// Fails alike for a missing shelter and for one that is hidden from `viewer`.
pub async fn ensure_shelter_visible(
    pool: &PgPool,
    shelter_id: Uuid,
    viewer: Option<&CurrentUser>,
) -> ApiResult<()> {
    sqlx::query!(
        r#"SELECT status AS "status: ShelterStatus", owner_id FROM shelters WHERE id = $1"#,
        shelter_id
    )
    .fetch_optional(pool)
    .await?
    .filter(|shelter| is_visible(shelter.status, shelter.owner_id, viewer))
    .map(drop)
    .ok_or_else(shelter_not_found)
}

/// Makes moderation decisions that are based on the shelter's earlier state conflict.
pub async fn increment_review_version(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET review_version = review_version + 1 WHERE id = $1",
        shelter_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// A hidden shelter is visible only to its owner and to moderators.
pub fn is_visible(
    status: ShelterStatus,
    owner_id: Option<Uuid>,
    viewer: Option<&CurrentUser>,
) -> bool {
    status != ShelterStatus::Hidden
        || viewer.is_some_and(|user| user.is_moderator() || owner_id == Some(user.id))
}
