//! The secret that a device generates and that alone gives access to its registration.

use std::ops::RangeInclusive;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::{Ready, ready};
use sha2::{Digest, Sha256};
use utoipa::IntoParams;

use super::errors;
use crate::error::{ApiError, ApiResult};

const HEADER_NAME: &str = "X-Device-Token";
const TOKEN_LENGTHS: RangeInclusive<usize> = 32..=128;

/// Holds only the token's hash.
#[derive(IntoParams)]
#[into_params(names("X-Device-Token"), parameter_in = Header)]
pub struct DeviceToken(
    /// A random secret that the device generates.
    #[param(value_type = String, min_length = 32, max_length = 128)]
    [u8; 32],
);

impl DeviceToken {
    pub fn parse(token: &[u8]) -> Option<Self> {
        TOKEN_LENGTHS
            .contains(&token.len())
            .then(|| Self(Sha256::digest(token).into()))
    }

    pub(super) fn as_hash(&self) -> &[u8] {
        &self.0
    }
}

impl FromRequest for DeviceToken {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let token = request
            .headers()
            .get(HEADER_NAME)
            .and_then(|value| Self::parse(value.as_bytes()));
        ready(token.ok_or_else(|| {
            let (min, max) = TOKEN_LENGTHS.into_inner();
            errors::invalid_device_token(format!(
                "the {HEADER_NAME} header must have {min} to {max} characters"
            ))
        }))
    }
}
