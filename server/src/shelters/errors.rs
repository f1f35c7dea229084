use actix_web::http::StatusCode;

use crate::error::ApiError;

/// Also the answer for a hidden shelter, so that its existence is not revealed.
pub fn shelter_not_found() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "shelter_not_found",
        "no visible shelter has this id",
    )
}
