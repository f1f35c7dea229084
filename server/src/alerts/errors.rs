use actix_web::http::StatusCode;

use crate::error::ApiError;

pub fn outside_coverage() -> ApiError {
    ApiError::new(
        StatusCode::UNPROCESSABLE_ENTITY,
        "outside_coverage",
        "lat and lon are outside the USA and its territories",
    )
}

pub fn alert_not_found() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "alert_not_found",
        "no stored alert has this id",
    )
}
