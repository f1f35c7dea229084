//! Opaque keyset cursors: the sort key of the last row of a page.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

pub fn encode_cursor(sort_key: &impl Serialize) -> String {
    let json = serde_json::to_vec(sort_key).expect("a sort key serializes to JSON");
    BASE64_URL_SAFE_NO_PAD.encode(json)
}

pub fn decode_cursor<K: DeserializeOwned>(cursor: &str) -> ApiResult<K> {
    BASE64_URL_SAFE_NO_PAD
        .decode(cursor)
        .ok()
        .and_then(|json| serde_json::from_slice(&json).ok())
        .ok_or_else(|| {
            ApiError::invalid_field(
                "cursor",
                "value must be the nextCursor of an earlier response",
            )
        })
}
