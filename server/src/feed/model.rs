use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::contributions::Author;
use crate::media::MediaItem;
use crate::shelters::model::{Category, ShelterStatus};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FeedItemKind {
    Shelter,
    Media,
    Rating,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedItem {
    /// The id of the shelter, media item or rating.
    pub id: Uuid,
    pub kind: FeedItemKind,
    pub created_at: DateTime<Utc>,
    /// Null for a shelter whose owner deleted their account.
    #[schema(required)]
    pub author: Option<Author>,
    pub shelter: FeedShelter,
    /// Set when `kind` is `media`.
    #[schema(required)]
    pub media: Option<MediaItem>,
    /// Set when `kind` is `rating`.
    #[schema(required)]
    pub rating: Option<FeedRating>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FeedShelter {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    pub category: Category,
    pub status: ShelterStatus,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct FeedRating {
    pub stars: i32,
    #[schema(required)]
    pub comment: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedPage {
    pub items: Vec<FeedItem>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
