use std::time::Duration;

use actix_web::http::StatusCode;
use uuid::Uuid;

use super::QuotaKind;
use crate::error::ApiError;

pub fn user_not_found(user_id: Uuid) -> ApiError {
    ApiError::not_found(format!("user {user_id} does not exist"))
}

pub fn shelter_hidden(shelter_id: Uuid) -> ApiError {
    ApiError::new(
        StatusCode::CONFLICT,
        "shelter_hidden",
        format!("shelter {shelter_id} is hidden"),
    )
}

pub fn possible_duplicate(duplicate_id: Uuid) -> ApiError {
    ApiError::new(
        StatusCode::CONFLICT,
        "possible_duplicate",
        format!(
            "shelter {duplicate_id} is nearby and has a similar name; set duplicateConfirmed to submit"
        ),
    )
}

pub fn daily_limit_reached(kind: QuotaKind, retry_after: Duration) -> ApiError {
    ApiError::new(
        StatusCode::TOO_MANY_REQUESTS,
        "daily_limit_reached",
        format!(
            "the {kind} quota is {} per account in 24 hours",
            kind.get_daily_limit()
        ),
    )
    .with_retry_after(retry_after)
}
