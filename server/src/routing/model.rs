//! The request and response of `GET /route`.

use chrono::{DateTime, Utc};
use geo::Coord;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use validator::Validate;

use super::search::measurement::CongestedStretch;
use super::travel_mode::TravelMode;
use super::warning_areas::RoadHazard;
use crate::coordinates::{Latitude, Longitude};

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RouteQuery {
    #[param(inline)]
    pub mode: TravelMode,
    pub from_lat: Latitude,
    pub from_lon: Longitude,
    pub to_lat: Latitude,
    pub to_lon: Longitude,
    /// Avoid stairs and stiles. Has no effect on driving.
    #[serde(default)]
    pub step_free: bool,
}

impl RouteQuery {
    pub fn get_origin(&self) -> Coord {
        (self.from_lon.degrees(), self.from_lat.degrees()).into()
    }

    pub fn get_destination(&self) -> Coord {
        (self.to_lon.degrees(), self.to_lat.degrees()).into()
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteResponse {
    pub distance_meters: u32,
    /// Includes `traffic.delaySeconds`.
    pub duration_seconds: u32,
    /// Encoded polyline with 5 decimals. It starts and ends on a road.
    pub polyline: String,
    /// Straight-line distance from the origin to the start of `polyline`; not in `distanceMeters`.
    pub origin_offset_meters: u32,
    /// Straight-line distance from the end of `polyline` to the destination.
    pub destination_offset_meters: u32,
    /// The route enters a private or local-traffic road, because no public road connects.
    pub enters_restricted_road: bool,
    /// Null when there is no current traffic data, and for walking.
    #[schema(required)]
    pub traffic: Option<RouteTraffic>,
    /// The active flood, wildfire and chemical warning polygons that `polyline` intersects.
    pub crossed_warnings: Vec<RouteWarning>,
    /// Those that the route without traffic and warnings would cross, and this one does not.
    pub avoided_warnings: Vec<RouteWarning>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteTraffic {
    /// Time lost against free-flow speeds on the same roads.
    pub delay_seconds: u32,
    pub congested_stretches: Vec<CongestedStretch>,
    pub updated_at: DateTime<Utc>,
    pub age_seconds: u32,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteWarning {
    pub alert_id: String,
    pub event: String,
    pub hazard: RoadHazard,
    pub contains_origin: bool,
    pub contains_destination: bool,
    /// In the format of an alert's `area`.
    pub area: Vec<Vec<String>>,
}
