use actix_web::http::StatusCode;
use uuid::Uuid;

use crate::error::ApiError;

/// The item changed after the caller loaded it, or no longer admits the action.
pub fn review_conflict(detail: String) -> ApiError {
    ApiError::new(StatusCode::CONFLICT, "review_conflict", detail)
}

pub fn cannot_suspend_moderator(user_id: Uuid) -> ApiError {
    ApiError::new(
        StatusCode::CONFLICT,
        "cannot_suspend_moderator",
        format!("user {user_id} is a moderator; remove the role with set-role first"),
    )
}
