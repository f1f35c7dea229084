//! The request body and the last step that all of these actions share.

use actix_web::HttpResponse;
use serde::Deserialize;
use sqlx::PgTransaction;
use utoipa::ToSchema;
use validator::Validate;

use crate::accounts::CurrentUser;
use crate::contributions::text::deserialize_optional;
use crate::error::ApiResult;
use crate::moderation::{LogEntry, record_action};

#[derive(Debug, Deserialize, ToSchema, Validate)]
pub struct ReasonInput {
    /// Shown to the affected user.
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    reason: Option<String>,
}

/// Logs `entry` with its moderator and reason, commits and returns status 204.
pub async fn commit_action(
    mut transaction: PgTransaction<'_>,
    entry: LogEntry<'_>,
    moderator: &CurrentUser,
    input: &ReasonInput,
) -> ApiResult<HttpResponse> {
    let entry = entry.with_moderator(moderator, input.reason.as_deref());
    record_action(&mut transaction, &entry).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
