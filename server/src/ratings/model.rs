use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::contributions::text::deserialize_optional;

#[derive(Debug, Deserialize, ToSchema, Validate)]
pub struct RatingInput {
    #[validate(range(min = 1, max = 5))]
    #[schema(minimum = 1, maximum = 5)]
    pub stars: i32,
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    pub comment: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rating {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
    pub stars: i32,
    #[schema(required)]
    pub comment: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingPage {
    pub items: Vec<Rating>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The caller's rating, on whichever page it is listed.
    #[schema(required)]
    pub own_rating: Option<Rating>,
}

/// The id of a saved rating and the shelter's totals after it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedRating {
    pub id: Uuid,
    pub rating_avg: f64,
    pub rating_count: i32,
}
