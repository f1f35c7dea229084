//! Merging a duplicate into the shelter that it repeats.

use actix_web::{HttpResponse, post, web};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::apply::check_review_version;
use super::queries;
use crate::accounts::Moderator;
use crate::contributions::errors::shelter_hidden;
use crate::contributions::text::deserialize_optional;
use crate::contributions::{LockedShelter, increment_review_version, lock_shelter};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::moderation::{LogEntry, ModerationAction, record_action};
use crate::push::redirect_destinations;
use crate::reports::{ReportReason, ReportState, resolve_reports_with_reason, settle_reports};
use crate::shelters::model::ShelterStatus;

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct MergeInput {
    /// The shelter that remains. It must not be hidden.
    target_id: Uuid,
    /// The version of the duplicate that the moderator reviewed.
    review_version: Option<i32>,
    /// Shown to the duplicate's owner.
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    reason: Option<String>,
}

/// Moves a duplicate's ratings and media to another shelter and deletes the duplicate.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Id of the duplicate")),
    request_body = MergeInput,
    responses((status = NO_CONTENT)),
)]
#[post("/moderation/{id}/merge")]
pub async fn merge_shelter(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<MergeInput>,
) -> ApiResult<HttpResponse> {
    if input.target_id == *id {
        return Err(ApiError::invalid_field(
            "targetId",
            "value must differ from the id of the duplicate",
        ));
    }
    let mut transaction = pool.begin().await?;
    let (duplicate, target) = lock_pair(&mut transaction, *id, input.target_id).await?;
    check_review_version(&duplicate, input.review_version)?;
    if target.status == ShelterStatus::Hidden {
        return Err(shelter_hidden(target.id));
    }

    queries::lock_for_deletion(&mut transaction, duplicate.id).await?;
    settle_reports(&mut transaction, duplicate.id, ReportState::Resolved).await?;
    resolve_reports_with_reason(&mut transaction, target.id, ReportReason::Duplicate).await?;
    queries::move_ratings(&mut transaction, duplicate.id, &target).await?;
    redirect_destinations(&mut transaction, duplicate.id, target.id).await?;
    queries::merge_and_delete_duplicate(&mut transaction, duplicate.id, target.id).await?;
    increment_review_version(&mut transaction, target.id).await?;

    let entry = LogEntry {
        shelter_id: Some(target.id),
        ..LogEntry::for_shelter(ModerationAction::Merge, &duplicate)
            .with_moderator(&moderator, input.reason.as_deref())
    };
    record_action(&mut transaction, &entry).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Locks in id order, so that opposite merges cannot deadlock.
async fn lock_pair(
    transaction: &mut PgConnection,
    duplicate_id: Uuid,
    target_id: Uuid,
) -> ApiResult<(LockedShelter, LockedShelter)> {
    let lower = lock_shelter(transaction, duplicate_id.min(target_id)).await?;
    let higher = lock_shelter(transaction, duplicate_id.max(target_id)).await?;
    Ok(if lower.id == duplicate_id {
        (lower, higher)
    } else {
        (higher, lower)
    })
}
