//! Answers one route request from a snapshot.

use cch::PathQuery;
use chrono::Utc;
use geo::{Coord, Intersects, LineString};

use super::errors::RouteError;
use super::model::{RouteQuery, RouteResponse, RouteTraffic, RouteWarning};
use super::search::measurement::{Measurement, measure_path};
use super::search::path::find_path;
use super::search::snapping::{SnappedPoint, snap_to_road};
use super::search::weighted_graph::WeightedGraph;
use super::snapshot::Snapshot;
use super::travel_mode::TravelMode;
use super::warning_areas::WarningArea;

const POLYLINE_DECIMALS: u32 = 5;

struct Route {
    measurement: Measurement,
    origin_offset_meters: f64,
    destination_offset_meters: f64,
}

pub fn plan_route(
    snapshot: &Snapshot,
    path_query: &mut PathQuery,
    query: &RouteQuery,
) -> Result<RouteResponse, RouteError> {
    let route = search_route(snapshot.current.select(query), path_query, query)?;
    let measurement = route.measurement;
    let areas = &snapshot.warning_areas;
    let crossed_warnings = list_crossed_warnings(areas, &measurement.line, query);
    let mut avoided_warnings = Vec::new();
    if crossed_warnings.len() < areas.len()
        && let Ok(usual) = search_route(snapshot.loaded.baseline.select(query), path_query, query)
    {
        avoided_warnings = list_crossed_warnings(areas, &usual.measurement.line, query);
        avoided_warnings.retain(|warning| !crossed_warnings.contains(warning));
    }
    let traffic_updated_at = snapshot
        .traffic_updated_at
        .filter(|_| query.mode == TravelMode::Drive);

    Ok(RouteResponse {
        distance_meters: round_to_unsigned(measurement.distance_meters),
        duration_seconds: round_to_unsigned(measurement.duration_seconds),
        polyline: polyline::encode_coordinates(measurement.line, POLYLINE_DECIMALS)
            .expect("import-roads stores valid coordinates only"),
        origin_offset_meters: round_to_unsigned(route.origin_offset_meters),
        destination_offset_meters: round_to_unsigned(route.destination_offset_meters),
        enters_restricted_road: measurement.enters_restricted_road,
        traffic: traffic_updated_at.map(|updated_at| RouteTraffic {
            delay_seconds: round_to_unsigned(measurement.traffic_delay_seconds),
            congested_stretches: measurement.congested_stretches,
            updated_at,
            age_seconds: round_to_unsigned((Utc::now() - updated_at).as_seconds_f64()),
        }),
        crossed_warnings,
        avoided_warnings,
    })
}

/// A negative `value` gives 0.
fn round_to_unsigned(value: f64) -> u32 {
    value.round() as u32
}

fn snap_endpoint(
    weighted: &WeightedGraph,
    coord: Coord,
    parameters: &'static str,
) -> Result<Vec<SnappedPoint>, RouteError> {
    let points = snap_to_road(weighted, coord);
    if points.is_empty() {
        return Err(RouteError::OutsideGraph { parameters });
    }
    Ok(points)
}

fn search_route(
    weighted: &WeightedGraph,
    path_query: &mut PathQuery,
    query: &RouteQuery,
) -> Result<Route, RouteError> {
    let origins = snap_endpoint(weighted, query.get_origin(), "fromLat,fromLon")?;
    let destinations = snap_endpoint(weighted, query.get_destination(), "toLat,toLon")?;
    let path =
        find_path(weighted, path_query, &origins, &destinations).ok_or(RouteError::NoRoute)?;
    Ok(Route {
        measurement: measure_path(weighted, &path),
        origin_offset_meters: origins[0].distance_meters,
        destination_offset_meters: destinations[0].distance_meters,
    })
}

/// An endpoint inside a polygon counts as a crossing, even when its nearest road is outside.
fn list_crossed_warnings(
    areas: &[WarningArea],
    line: &LineString,
    query: &RouteQuery,
) -> Vec<RouteWarning> {
    areas
        .iter()
        .filter_map(|area| {
            let contains_origin = area.geometry.intersects(&query.get_origin());
            let contains_destination = area.geometry.intersects(&query.get_destination());
            let is_crossed =
                contains_origin || contains_destination || area.geometry.intersects(line);
            is_crossed.then(|| RouteWarning {
                alert_id: area.alert_id.clone(),
                event: area.event.clone(),
                hazard: area.hazard,
                contains_origin,
                contains_destination,
                area: area.outline.clone(),
            })
        })
        .collect()
}
