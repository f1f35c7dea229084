use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::shelters::model::OperatingStatus;

/// A status that a person can report. `unknown` is only ever derived.
#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "operating_status", rename_all = "snake_case")]
pub enum SettableOperatingStatus {
    Open,
    Full,
    Closed,
    Standby,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct OperatingStatusInput {
    pub operating_status: SettableOperatingStatus,
    /// The number of people inside, which may exceed the capacity. Absent means unknown.
    #[validate(range(min = 0, max = 1_000_000))]
    #[schema(minimum = 0, maximum = 1_000_000)]
    pub occupancy: Option<i32>,
}

impl OperatingStatusInput {
    /// A shelter that is closed or on standby has no occupancy.
    pub fn get_effective_occupancy(&self) -> Option<i32> {
        match self.operating_status {
            SettableOperatingStatus::Open | SettableOperatingStatus::Full => self.occupancy,
            SettableOperatingStatus::Closed | SettableOperatingStatus::Standby => None,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedOperatingStatus {
    /// As visitors see it: `full` when the occupancy has reached the capacity.
    pub operating_status: OperatingStatus,
    #[schema(required)]
    pub occupancy: Option<i32>,
    pub confirmed_at: DateTime<Utc>,
}

/// A shelter that was last reported open or full.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenShelter {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    /// `unknown` when the report has lapsed.
    pub operating_status: OperatingStatus,
    #[schema(required)]
    pub confirmed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub distance_meters: Option<f64>,
}
