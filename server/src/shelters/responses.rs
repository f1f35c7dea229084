//! Response bodies.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{
    Accommodation, Category, Hazard, OperatingStatus, OperatingStatusSource, ShelterStatus,
};

/// What a list row, the filters and the ranking on the device need.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShelterSummary {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub address: Option<String>,
    #[schema(required)]
    pub phone: Option<String>,
    pub category: Category,
    pub tags: Vec<String>,
    /// Empty means not stated.
    pub hazards: Vec<Hazard>,
    #[schema(required)]
    pub capacity: Option<i32>,
    #[schema(required)]
    pub occupancy: Option<i32>,
    pub accommodation: Accommodation,
    /// In a 100-year floodplain or a storm surge area. Null means unknown.
    #[schema(required)]
    pub flood_prone: Option<bool>,
    pub status: ShelterStatus,
    /// Several users reported the shelter while an official feed lists it as open.
    pub disputed: bool,
    /// Open and full become unknown 24 hours after their confirmation. Open at capacity is full.
    pub operating_status: OperatingStatus,
    #[schema(required)]
    pub operating_status_confirmed_at: Option<DateTime<Utc>>,
    /// To one decimal place; 0 without ratings.
    pub rating_avg: f64,
    pub rating_count: i32,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shelter {
    #[serde(flatten)]
    pub summary: ShelterSummary,
    /// Null for an imported shelter and after the owner deleted their account.
    #[schema(required)]
    pub owner_id: Option<Uuid>,
    pub description: String,
    /// The name of the imported data set. Null for a community submission.
    #[schema(required)]
    pub source: Option<String>,
    /// The last report, even when it has lapsed.
    pub reported_operating_status: OperatingStatus,
    #[schema(required)]
    pub operating_status_source: Option<OperatingStatusSource>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearestShelter {
    #[serde(flatten)]
    pub summary: ShelterSummary,
    /// Great-circle distance, rounded to a meter.
    pub distance_meters: u32,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearestShelterList {
    /// Nearest first.
    pub items: Vec<NearestShelter>,
    /// The radius that was searched.
    pub radius_km: f64,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AreaShelterList {
    /// Nearest first.
    pub items: Vec<Shelter>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShelterPin {
    pub id: Uuid,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    pub status: ShelterStatus,
    pub disputed: bool,
    pub operating_status: OperatingStatus,
}

/// Two or more shelters in one grid cell, at their mean position.
#[derive(Debug, Serialize, ToSchema)]
pub struct ShelterCluster {
    pub lat: f64,
    pub lon: f64,
    pub count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ShelterPinList {
    pub pins: Vec<ShelterPin>,
    /// Empty unless the viewport holds over 300 shelters.
    pub clusters: Vec<ShelterCluster>,
}
