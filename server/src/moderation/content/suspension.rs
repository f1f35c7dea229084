use actix_web::{HttpResponse, post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::action::{ReasonInput, commit_action};
use super::queries;
use crate::accounts::Moderator;
use crate::contributions::errors::user_not_found;
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::moderation::errors::{cannot_suspend_moderator, review_conflict};
use crate::moderation::{LogEntry, ModerationAction};

/// Stops a user from contributing, dismisses their open reports and stops counting their ratings.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "User id")),
    request_body = ReasonInput,
    responses((status = NO_CONTENT)),
)]
#[post("/moderation/users/{id}/suspend")]
pub async fn suspend_user(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReasonInput>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let user = queries::lock_user(&mut transaction, *id)
        .await?
        .ok_or_else(|| user_not_found(*id))?;
    if user.is_moderator {
        return Err(cannot_suspend_moderator(*id));
    }
    if user.is_suspended {
        return Err(review_conflict(format!("user {id} is already suspended")));
    }
    queries::set_suspension(&mut transaction, *id, true).await?;
    queries::dismiss_user_reports(&mut transaction, *id).await?;

    let entry = LogEntry::for_account(ModerationAction::Suspend, *id);
    commit_action(transaction, entry, &moderator, &input).await
}

/// Ends a suspension.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "User id")),
    request_body = ReasonInput,
    responses((status = NO_CONTENT)),
)]
#[post("/moderation/users/{id}/reinstate")]
pub async fn reinstate_user(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReasonInput>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let user = queries::lock_user(&mut transaction, *id)
        .await?
        .ok_or_else(|| user_not_found(*id))?;
    if !user.is_suspended {
        return Err(review_conflict(format!("user {id} is not suspended")));
    }
    queries::set_suspension(&mut transaction, *id, false).await?;

    let entry = LogEntry::for_account(ModerationAction::Reinstate, *id);
    commit_action(transaction, entry, &moderator, &input).await
}
