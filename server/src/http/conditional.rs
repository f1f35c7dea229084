//! ETags for JSON reads, so that refreshing unchanged data transfers no body.

use actix_web::HttpMessage;
use actix_web::body::{self, BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, EntityTag, HeaderValue, IfNoneMatch, TryIntoHeaderValue};
use actix_web::http::{Method, StatusCode};
use actix_web::middleware::Next;

use crate::error::ApiError;

pub async fn apply_etag(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<BoxBody>> {
    let response = next.call(request).await?;
    let is_json = response
        .headers()
        .get(header::CONTENT_TYPE)
        .is_some_and(|value| value == "application/json");
    if response.request().method() != Method::GET || response.status() != StatusCode::OK || !is_json
    {
        return Ok(response.map_into_boxed_body());
    }

    let (request, response) = response.into_parts();
    let (mut response, body) = response.into_parts();
    let bytes = body::to_bytes(body)
        .await
        .map_err(|error| ApiError::internal(error.into()))?;
    // Weak, because compression changes the bytes after this middleware.
    let etag = EntityTag::new_weak(format!("{:x}", xxhash_rust::xxh3::xxh3_64(&bytes)));
    let is_unchanged = matches!(
        request.get_header::<IfNoneMatch>(),
        Some(IfNoneMatch::Items(tags)) if tags.iter().any(|tag| tag.weak_eq(&etag))
    );

    let cache_control = if request.headers().contains_key(header::AUTHORIZATION) {
        "private, no-cache"
    } else {
        "no-cache"
    };
    let headers = response.headers_mut();
    headers.insert(
        header::ETAG,
        etag.try_into_value().map_err(ApiError::internal)?,
    );
    headers.insert(
        header::CACHE_CONTROL,
        HeaderValue::from_static(cache_control),
    );

    let body = if is_unchanged {
        *response.status_mut() = StatusCode::NOT_MODIFIED;
        BoxBody::new(body::None::new())
    } else {
        BoxBody::new(bytes)
    };
    Ok(ServiceResponse::new(request, response.set_body(body)))
}
