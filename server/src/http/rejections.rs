//! Problem documents for the requests that Actix rejects before a handler runs.

use actix_web::error::JsonPayloadError;
use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, web};

use crate::error::{ApiError, ApiResult};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

pub fn register_rejections(config: &mut web::ServiceConfig) {
    config
        .app_data(
            web::JsonConfig::default()
                .limit(MAX_JSON_BODY_BYTES)
                .error_handler(|error, _| convert_json_error(error).into()),
        )
        .app_data(
            web::PathConfig::default()
                .error_handler(|error, _| ApiError::not_found(error.to_string()).into()),
        )
        .default_service(web::to(reject_unknown_route));
}

fn convert_json_error(error: JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::new(
                StatusCode::PAYLOAD_TOO_LARGE,
                "body_too_large",
                format!("the JSON body exceeds {MAX_JSON_BODY_BYTES} bytes"),
            )
        }
        JsonPayloadError::ContentType => ApiError::new(
            StatusCode::UNSUPPORTED_MEDIA_TYPE,
            "unsupported_content_type",
            "Content-Type must be application/json",
        ),
        other => ApiError::new(StatusCode::BAD_REQUEST, "malformed_body", other.to_string()),
    }
}

async fn reject_unknown_route(request: HttpRequest) -> ApiResult<HttpResponse> {
    Err(ApiError::not_found(format!(
        "no operation matches {} {}",
        request.method(),
        request.path()
    )))
}
