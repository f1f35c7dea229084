use actix_web::http::StatusCode;

use crate::error::ApiError;

pub fn invalid_device_token(detail: String) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, "invalid_device_token", detail)
}

pub fn registration_not_found() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "registration_not_found",
        "no registration has this device token",
    )
}
