use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::media::MediaItem;
use crate::moderation::ModerationAction;
use crate::reports::{ReportReason, ReportState};
use crate::shelters::model::{Category, OperatingStatus, ShelterStatus};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnShelter {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    pub category: Category,
    pub status: ShelterStatus,
    pub operating_status: OperatingStatus,
    /// The latest review or correction.
    #[schema(required)]
    pub moderation_action: Option<ModerationAction>,
    #[schema(required)]
    pub moderation_reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnMedia {
    pub media: MediaItem,
    pub shelter_name: String,
    pub shelter_status: ShelterStatus,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnRating {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub shelter_name: String,
    pub shelter_status: ShelterStatus,
    pub stars: i32,
    #[schema(required)]
    pub comment: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnReport {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub shelter_name: String,
    pub shelter_status: ShelterStatus,
    pub reason: ReportReason,
    #[schema(required)]
    pub note: Option<String>,
    pub state: ReportState,
    pub created_at: DateTime<Utc>,
}

/// A moderation action on the caller's content or account. It does not name the moderator.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnNotice {
    pub id: Uuid,
    pub action: ModerationAction,
    #[schema(required)]
    pub shelter_id: Option<Uuid>,
    #[schema(required)]
    pub shelter_name: Option<String>,
    #[schema(required)]
    pub reason: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnShelterPage {
    pub items: Vec<OwnShelter>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnMediaPage {
    pub items: Vec<OwnMedia>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnRatingPage {
    pub items: Vec<OwnRating>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnReportPage {
    pub items: Vec<OwnReport>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnNoticePage {
    pub items: Vec<OwnNotice>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
