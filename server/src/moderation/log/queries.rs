use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{LogEntry, ModerationAction};
use crate::contributions::Author;
use crate::error::ApiResult;
use crate::pagination::{PageQuery, SortKey};
use crate::shelters::model::OperatingStatus;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LoggedAction {
    pub id: Uuid,
    pub action: ModerationAction,
    /// Null for an automatic action or a deleted account.
    #[schema(required)]
    pub moderator: Option<Author>,
    /// Null once the shelter is deleted. For a merge, the shelter that remains.
    #[schema(required)]
    pub shelter_id: Option<Uuid>,
    #[schema(required)]
    pub shelter_name: Option<String>,
    #[schema(required)]
    pub affected_user: Option<Author>,
    pub is_affected_user_suspended: bool,
    /// The new status, for `set_operating_status`.
    #[schema(required)]
    pub operating_status: Option<OperatingStatus>,
    #[schema(required)]
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

pub async fn insert_entry(
    transaction: &mut PgConnection,
    entry: &LogEntry<'_>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO moderation_log (
             action, moderator_id, shelter_id, shelter_name, affected_user_id, reason, operating_status)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        entry.action as _,
        entry.moderator_id,
        entry.shelter_id,
        entry.shelter_name,
        entry.affected_user_id,
        entry.reason,
        entry.operating_status as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Lists the entries about one shelter, or all entries, newest first.
pub async fn list_log(
    pool: &PgPool,
    shelter_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<LoggedAction>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query!(
        r#"SELECT log.id, action AS "action: ModerationAction", shelter_id, shelter_name, reason, log.created_at,
               operating_status AS "operating_status: OperatingStatus",
               moderator_id, moderator.display_name AS "moderator_name?",
               affected_user_id, affected.display_name AS "affected_user_name?",
               affected.suspended_at IS NOT NULL AS "is_affected_user_suspended!"
           FROM moderation_log AS log
           LEFT JOIN users AS moderator ON moderator.id = moderator_id
           LEFT JOIN users AS affected ON affected.id = affected_user_id
           WHERE ($1::uuid IS NULL OR shelter_id = $1) AND (log.created_at, log.id) < ($2, $3)
           ORDER BY log.created_at DESC, log.id DESC LIMIT $4"#,
        shelter_id,
        before_time,
        before_id,
        page.get_row_limit(),
    )
    .map(|row| LoggedAction {
        id: row.id,
        action: row.action,
        moderator: Author::from_columns(row.moderator_id, row.moderator_name),
        shelter_id: row.shelter_id,
        shelter_name: row.shelter_name,
        affected_user: Author::from_columns(row.affected_user_id, row.affected_user_name),
        is_affected_user_suspended: row.is_affected_user_suspended,
        operating_status: row.operating_status,
        reason: row.reason,
        created_at: row.created_at,
    });
    Ok(rows.fetch_all(pool).await?)
}

pub async fn find_user_email(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<String>> {
    let email = sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", user_id)
        .fetch_optional(transaction)
        .await?;
    Ok(email.flatten())
}

pub async fn list_moderator_emails(transaction: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT email AS "email!" FROM users WHERE role = 'moderator' AND email IS NOT NULL"#
    )
    .fetch_all(transaction)
    .await
}
