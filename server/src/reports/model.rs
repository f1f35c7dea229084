use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::contributions::text::deserialize_optional;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Closed,
    WrongLocation,
    Unsafe,
    Duplicate,
    InappropriateMedia,
    Other,
}

/// A moderator acted on a `resolved` report and rejected a `dismissed` one.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_state", rename_all = "snake_case")]
pub enum ReportState {
    Open,
    Resolved,
    Dismissed,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
pub struct ReportInput {
    pub reason: ReportReason,
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    pub note: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub id: Uuid,
    pub shelter_id: Uuid,
    pub reason: ReportReason,
    #[schema(required)]
    pub note: Option<String>,
    pub state: ReportState,
    pub created_at: DateTime<Utc>,
}
