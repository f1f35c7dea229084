//! Keyset pagination. A cursor is the opaque encoding of the sort key of a page's last row.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use crate::error::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: u8 = 20;

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<String>,
    #[validate(range(min = 1, max = 100))]
    #[param(minimum = 1, maximum = 100, default = 20)]
    pub limit: Option<u8>,
}

/// A row's creation time and, to break ties, its id.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
pub struct SortKey(pub DateTime<Utc>, pub Uuid);

impl SortKey {
    /// Rejects a timestamp from a cursor that PostgreSQL could not represent.
    pub fn check_range(self) -> ApiResult<Self> {
        if self.0 < DateTime::UNIX_EPOCH {
            return Err(ApiError::invalid_field(
                "cursor",
                "timestamp must not precede 1970",
            ));
        }
        Ok(self)
    }
}

impl PageQuery {
    /// The exclusive upper bound of the page's sort keys, for a list that is sorted newest first.
    pub fn decode_upper_bound(&self) -> ApiResult<SortKey> {
        match &self.cursor {
            Some(cursor) => decode_cursor::<SortKey>(cursor)?.check_range(),
            None => Ok(SortKey(DateTime::<Utc>::MAX_UTC, Uuid::max())),
        }
    }

    /// One more than the page size: the extra row shows that another page follows.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.get_page_size()) + 1
    }

    fn get_page_size(&self) -> u8 {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE)
    }
}

/// Removes the extra row that `get_row_limit` requested and returns the cursor of the next page.
pub fn take_next_cursor<Row, Key: Serialize>(
    page: &PageQuery,
    rows: &mut Vec<Row>,
    get_sort_key: impl Fn(&Row) -> Key,
) -> Option<String> {
    let page_size = usize::from(page.get_page_size());
    if rows.len() <= page_size {
        return None;
    }
    rows.truncate(page_size);
    rows.last().map(|row| encode_cursor(&get_sort_key(row)))
}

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
