use actix_web::{HttpResponse, post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::action::{ReasonInput, commit_action};
use super::queries;
use crate::accounts::Moderator;
use crate::contributions::{increment_review_version, lock_shelter};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::moderation::errors::review_conflict;
use crate::moderation::{LogEntry, ModerationAction};
use crate::reports::{ReportReason, resolve_reports_with_reason};

/// Deletes a photo or video and resolves the shelter's reports of inappropriate media.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Media id")),
    request_body = ReasonInput,
    responses((status = NO_CONTENT)),
)]
#[post("/moderation/media/{id}/remove")]
pub async fn remove_media(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReasonInput>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let create_not_found = || ApiError::not_found(format!("media {id} does not exist"));
    let shelter_id = queries::find_media_shelter_id(&mut transaction, *id)
        .await?
        .ok_or_else(create_not_found)?;
    let shelter = lock_shelter(&mut transaction, shelter_id).await?;
    let author_id = queries::delete_media(&mut transaction, *id)
        .await?
        .ok_or_else(create_not_found)?;
    resolve_reports_with_reason(
        &mut transaction,
        shelter_id,
        ReportReason::InappropriateMedia,
    )
    .await?;
    increment_review_version(&mut transaction, shelter_id).await?;

    let entry = LogEntry::for_content(ModerationAction::RemoveMedia, &shelter, author_id);
    commit_action(transaction, entry, &moderator, &input).await
}

/// Removes the comment of a rating and keeps its stars.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Rating id")),
    request_body = ReasonInput,
    responses((status = NO_CONTENT)),
)]
#[post("/moderation/ratings/{id}/remove-comment")]
pub async fn remove_comment(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReasonInput>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let shelter_id = queries::find_rating_shelter_id(&mut transaction, *id)
        .await?
        .ok_or_else(|| ApiError::not_found(format!("rating {id} does not exist")))?;
    let shelter = lock_shelter(&mut transaction, shelter_id).await?;
    let author_id = queries::clear_comment(&mut transaction, *id)
        .await?
        .ok_or_else(|| review_conflict(format!("rating {id} has no comment")))?;

    let entry = LogEntry::for_content(ModerationAction::RemoveComment, &shelter, author_id);
    commit_action(transaction, entry, &moderator, &input).await
}
