use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::contributions::NearbyShelter;
use crate::moderation::decisions::Decision;
use crate::moderation::log::LoggedAction;
use crate::reports::ReportReason;
use crate::shelters::Shelter;
use crate::shelters::model::{Category, ShelterStatus};

/// Why a shelter is listed, in priority order. `hidden` shelters await no decision.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "queue_category", rename_all = "snake_case")]
pub enum QueueCategory {
    Disputed,
    AutoHidden,
    Reported,
    Pending,
    Hidden,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueueItem {
    /// The shelter's id.
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    pub category: Category,
    pub status: ShelterStatus,
    pub queue_category: QueueCategory,
    pub queued_at: DateTime<Utc>,
    pub review_version: i32,
    #[schema(required)]
    pub owner_name: Option<String>,
    pub report_count: i64,
    /// The distinct reasons of the open reports.
    pub report_reasons: Vec<ReportReason>,
}

/// The number of shelters under each filter.
#[derive(Debug, Serialize, ToSchema)]
pub struct QueueCounts {
    pub all: i64,
    pub reported: i64,
    pub pending: i64,
    pub hidden: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueuePage {
    pub items: Vec<QueueItem>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub counts: QueueCounts,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewItem {
    pub shelter: Shelter,
    /// Send this with a decision.
    pub review_version: i32,
    /// Null for a verified shelter without open reports.
    #[schema(required)]
    pub queue_category: Option<QueueCategory>,
    pub allowed_decisions: Vec<Decision>,
    #[schema(required)]
    pub owner: Option<ReviewedAccount>,
    /// The oldest 100 open reports.
    pub reports: Vec<OpenReport>,
    /// Up to 5 shelters within 500 m, those with a similar name first.
    pub nearby_shelters: Vec<NearbyShelter>,
    /// The latest log entries, newest first.
    pub history: Vec<LoggedAction>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewedAccount {
    pub id: Uuid,
    pub display_name: String,
    pub created_at: DateTime<Utc>,
    pub is_suspended: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenReport {
    pub id: Uuid,
    pub reason: ReportReason,
    #[schema(required)]
    pub note: Option<String>,
    pub created_at: DateTime<Utc>,
    pub reporter: ReviewedAccount,
}
