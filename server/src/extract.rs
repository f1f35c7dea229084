//! Extractors that deserialize and validate a request and name the invalid fields.

use std::time::Duration;

use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::{LocalBoxFuture, Ready, ready};
use serde::Deserializer;
use serde::de::DeserializeOwned;
use serde_json::Value;
use validator::{Validate, ValidationError, ValidationErrors, ValidationErrorsKind};

use crate::error::{ApiError, ApiResult, FieldError};

/// Keeps a stalled client from holding one of the concurrent-request permits.
const BODY_TIMEOUT: Duration = Duration::from_secs(30);

/// A JSON body that passed its `#[validate]` rules.
pub struct ValidJson<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidJson<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let body = web::Json::<Value>::from_request(request, payload);
        Box::pin(async move {
            let body = tokio::time::timeout(BODY_TIMEOUT, body)
                .await
                .map_err(|_| {
                    let detail = format!("the body did not arrive within {BODY_TIMEOUT:?}");
                    ApiError::new(StatusCode::REQUEST_TIMEOUT, "body_timeout", detail)
                })?;
            let body = body?.into_inner();
            if contains_nul(&body) {
                return Err(ApiError::invalid_request("the body contains a NUL character").into());
            }
            Ok(Self(deserialize_valid(body)?))
        })
    }
}

/// A query string that passed its `#[validate]` rules.
pub struct ValidQuery<T>(pub T);

impl<T: DeserializeOwned + Validate> FromRequest for ValidQuery<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        ready(deserialize_valid(serde_urlencoded::Deserializer::new(pairs)).map(Self))
    }
}

/// PostgreSQL cannot store U+0000 in text.
fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(fields) => fields.values().any(contains_nul),
        _ => false,
    }
}

fn deserialize_valid<'de, T: DeserializeOwned + Validate>(
    source: impl Deserializer<'de>,
) -> ApiResult<T> {
    let value: T = serde_path_to_error::deserialize(source).map_err(|error| {
        let detail = error.inner().to_string();
        match error.path().iter().len() {
            0 => ApiError::invalid_request(detail),
            _ => ApiError::invalid_field(error.path().to_string(), detail),
        }
    })?;
    value
        .validate()
        .map_err(|errors| ApiError::invalid_fields(collect_field_errors("", &errors)))?;
    Ok(value)
}

fn collect_field_errors(prefix: &str, errors: &ValidationErrors) -> Vec<FieldError> {
    let mut field_errors = Vec::new();
    for (name, kind) in errors.errors() {
        let field = format!("{prefix}{}", heck::AsLowerCamelCase(name));
        match kind {
            ValidationErrorsKind::Field(violations) => {
                field_errors.extend(violations.iter().map(|violation| FieldError {
                    field: field.clone(),
                    detail: describe_violation(violation),
                }));
            }
            ValidationErrorsKind::Struct(nested) => {
                field_errors.extend(collect_field_errors(&format!("{field}."), nested));
            }
            ValidationErrorsKind::List(items) => {
                for (index, nested) in items {
                    field_errors
                        .extend(collect_field_errors(&format!("{field}[{index}]."), nested));
                }
            }
        }
    }
    field_errors.sort_by(|left, right| left.field.cmp(&right.field));
    field_errors
}

fn describe_violation(violation: &ValidationError) -> String {
    if let Some(message) = &violation.message {
        return message.to_string();
    }
    let subject = if violation.code == "length" {
        "length"
    } else {
        "value"
    };
    match (violation.params.get("min"), violation.params.get("max")) {
        (Some(min), Some(max)) => format!("{subject} must be between {min} and {max}"),
        (Some(min), None) => format!("{subject} must be at least {min}"),
        (None, Some(max)) => format!("{subject} must be at most {max}"),
        (None, None) => format!("value violates the rule `{}`", violation.code),
    }
}
