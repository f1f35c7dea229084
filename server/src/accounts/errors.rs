use std::time::Duration;

use actix_web::http::StatusCode;

use crate::error::ApiError;

pub fn sign_in_required() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "sign_in_required",
        "the session token is missing, invalid or revoked",
    )
}

pub fn account_suspended() -> ApiError {
    ApiError::new(
        StatusCode::FORBIDDEN,
        "account_suspended",
        "a moderator suspended this account",
    )
}

pub fn challenge_expired() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "challenge_expired",
        "challengeId is unknown, expired or already used",
    )
}

pub fn credential_rejected(cause: impl std::fmt::Display) -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "credential_rejected",
        format!("verification failed: {cause}"),
    )
}

pub fn passkey_not_registered() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "passkey_not_registered",
        "no account has this passkey",
    )
}

pub fn passkeys_disabled() -> ApiError {
    ApiError::new(
        StatusCode::NOT_FOUND,
        "passkeys_disabled",
        "passkeys require a domain name in PUBLIC_URL or PASSKEY_ORIGINS",
    )
}

pub fn sign_up_limit_reached(retry_after: Duration) -> ApiError {
    ApiError::new(
        StatusCode::TOO_MANY_REQUESTS,
        "sign_up_limit_reached",
        "this address reached the hourly limit of new accounts",
    )
    .with_retry_after(retry_after)
}
