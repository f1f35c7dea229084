use std::time::Duration;

use actix_web::http::StatusCode;

use super::limits::MAX_ITEMS_PER_UPLOAD_SESSION;
use super::rejection::Rejection;
use crate::error::ApiError;

const RETRY_DELAY: Duration = Duration::from_secs(5);

pub fn media_not_found() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "media_not_found",
        "no visible media item has this id",
    )
}

pub fn malformed_upload(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        StatusCode::BAD_REQUEST,
        "malformed_body",
        format!("invalid multipart body: {cause}"),
    )
}

pub fn upload_timed_out() -> ApiError {
    ApiError::new(
        StatusCode::REQUEST_TIMEOUT,
        "upload_timed_out",
        "the request body stalled or arrived too slowly",
    )
}

pub fn idempotency_key_reused() -> ApiError {
    ApiError::new(
        StatusCode::CONFLICT,
        "idempotency_key_reused",
        "Idempotency-Key was used for an upload to another shelter",
    )
}

pub fn too_many_media_items() -> ApiError {
    let detail = format!(
        "the upload session has {MAX_ITEMS_PER_UPLOAD_SESSION} items; send a new uploadSessionId"
    );
    ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "too_many_media_items",
        detail,
    )
}

pub fn upload_limit_reached(retry_after: Duration) -> ApiError {
    ApiError::new(
        StatusCode::TOO_MANY_REQUESTS,
        "upload_limit_reached",
        "the account reached its daily upload limit",
    )
    .with_retry_after(retry_after)
}

pub fn uploads_busy() -> ApiError {
    ApiError::new(
        StatusCode::SERVICE_UNAVAILABLE,
        "uploads_busy",
        "too many uploads are in progress",
    )
    .with_retry_after(RETRY_DELAY)
}

/// Logs `cause` and keeps it out of the response.
pub fn storage_unavailable(cause: impl Into<anyhow::Error>) -> ApiError {
    tracing::error!("media storage failed: {:#}", cause.into());
    metrics::counter!("nearhaven_media_storage_failures_total").increment(1);
    ApiError::new(
        StatusCode::SERVICE_UNAVAILABLE,
        "media_storage_unavailable",
        "media storage is full or unreachable",
    )
    .with_retry_after(RETRY_DELAY)
}

impl From<Rejection> for ApiError {
    fn from(rejection: Rejection) -> Self {
        let (status, code) = match rejection {
            Rejection::UnsupportedFormat | Rejection::HeifImage => {
                (StatusCode::UNSUPPORTED_MEDIA_TYPE, "unsupported_media")
            }
            Rejection::ImageTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, "image_too_large"),
            Rejection::VideoTooLarge => (StatusCode::PAYLOAD_TOO_LARGE, "video_too_large"),
            Rejection::TooManyPixels => (StatusCode::UNPROCESSABLE_ENTITY, "image_too_many_pixels"),
            Rejection::VideoTooLong => (StatusCode::UNPROCESSABLE_ENTITY, "video_too_long"),
            Rejection::Unreadable(_) => (StatusCode::UNPROCESSABLE_ENTITY, "unreadable_media"),
            Rejection::Io(error) => return storage_unavailable(error),
        };
        Self::new(status, code, rejection.to_string())
    }
}
