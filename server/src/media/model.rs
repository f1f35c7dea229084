use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_kind", rename_all = "snake_case")]
pub enum MediaKind {
    Image,
    Video,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaItem {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub owner_id: Uuid,
    pub kind: MediaKind,
    /// Needs no `Authorization` header. For a hidden shelter it expires within two hours.
    pub url: String,
    /// Null for a video that was uploaded without a poster.
    #[schema(required)]
    pub thumbnail_url: Option<String>,
    /// In pixels, as displayed.
    pub width: i32,
    pub height: i32,
    #[schema(required)]
    pub duration_sec: Option<i32>,
    pub created_at: DateTime<Utc>,
}

/// A `media` row with the visibility of its shelter.
pub struct MediaRow {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub owner_id: Uuid,
    pub kind: MediaKind,
    pub content_type: String,
    pub storage_path: String,
    pub byte_count: i64,
    pub thumbnail_path: Option<String>,
    pub thumbnail_byte_count: Option<i64>,
    pub width: i32,
    pub height: i32,
    pub duration_sec: Option<i32>,
    pub created_at: DateTime<Utc>,
    pub is_shelter_hidden: bool,
}
