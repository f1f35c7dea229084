use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::Validate;

use crate::coordinates::{Latitude, Longitude};

#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "arrival_outcome", rename_all = "snake_case")]
pub enum ArrivalOutcome {
    GotIn,
    Full,
    Locked,
    NotAccessible,
}

/// `lat` and `lon` are the reporter's position, which is checked and not stored.
#[derive(Debug, Deserialize, ToSchema, Validate)]
pub struct ArrivalInput {
    pub outcome: ArrivalOutcome,
    pub lat: Latitude,
    pub lon: Longitude,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ArrivalCount {
    pub outcome: ArrivalOutcome,
    pub count: i64,
    pub last_reported_at: DateTime<Utc>,
    /// The caller filed one of these reports.
    pub includes_caller: bool,
}

/// The reports of the last 6 hours by outcome, most recent first.
#[derive(Debug, Serialize, ToSchema)]
pub struct ArrivalSummary {
    pub items: Vec<ArrivalCount>,
}
