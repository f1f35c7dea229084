//! Computes the geometry, length, duration and congestion of a path.

use geo::LineString;
use serde::Serialize;
use utoipa::ToSchema;

use super::cost_model::get_travel_seconds;
use super::path::Path;
use super::weighted_graph::WeightedGraph;
use crate::routing::graph::span::interpolate_offset;

const SLOW_SPEED_RATIO: f32 = 0.7;
const HEAVY_SPEED_RATIO: f32 = 0.3;

/// `slow` is below 70% of the free-flow speed, and `heavy` below 30%.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CongestionLevel {
    Slow,
    Heavy,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CongestedStretch {
    /// Index of the stretch's first point in the decoded `polyline`.
    pub start_index: usize,
    /// Index of its last point.
    pub end_index: usize,
    pub level: CongestionLevel,
}

pub struct Measurement {
    pub line: LineString,
    pub distance_meters: f64,
    pub duration_seconds: f64,
    /// Time lost against free-flow speeds on the same path; negative when traffic is faster.
    pub traffic_delay_seconds: f64,
    pub congested_stretches: Vec<CongestedStretch>,
    pub enters_restricted_road: bool,
}

fn classify_congestion(speed_ratio: f32) -> Option<CongestionLevel> {
    if speed_ratio < HEAVY_SPEED_RATIO {
        Some(CongestionLevel::Heavy)
    } else {
        (speed_ratio < SLOW_SPEED_RATIO).then_some(CongestionLevel::Slow)
    }
}

impl Measurement {
    /// Marks the last segment of `line` as congested.
    fn add_congestion(&mut self, level: CongestionLevel) {
        let end_index = self.line.0.len() - 1;
        match self.congested_stretches.last_mut() {
            Some(last) if last.level == level && last.end_index + 1 == end_index => {
                last.end_index = end_index;
            }
            _ => self.congested_stretches.push(CongestedStretch {
                start_index: end_index - 1,
                end_index,
                level,
            }),
        }
    }
}

pub fn measure_path(weighted: &WeightedGraph, path: &Path) -> Measurement {
    let network = &weighted.graph.network;
    let start = interpolate_offset(network, path.spans[0].from_offset);
    let mut measurement = Measurement {
        line: LineString(vec![start]),
        distance_meters: 0.0,
        duration_seconds: path.turn_delay_seconds,
        traffic_delay_seconds: 0.0,
        congested_stretches: Vec::new(),
        enters_restricted_road: false,
    };
    for span in &path.spans[1..] {
        let entry = network.get_entry(span.directed);
        measurement.duration_seconds += f64::from(entry.delay_seconds);
        measurement.enters_restricted_road |= entry.is_restricted_entry;
    }

    let conditions = &weighted.cost_model.conditions;
    for span in &path.spans {
        let direction = span.directed.direction;
        let Some(free_flow_kmh) = network
            .get_edge(span.directed.edge)
            .get_speed_kmh(direction)
        else {
            // Only an empty span can point in a forbidden direction.
            continue;
        };
        for part in span.list_parts(network) {
            let speed_kmh = conditions
                .get_live_speed_kmh(part.segment, direction)
                .unwrap_or(free_flow_kmh);
            let seconds = get_travel_seconds(part.length_meters, speed_kmh);
            measurement.distance_meters += part.length_meters;
            measurement.duration_seconds += seconds;
            measurement.traffic_delay_seconds +=
                seconds - get_travel_seconds(part.length_meters, free_flow_kmh);
            measurement
                .line
                .0
                .push(interpolate_offset(network, part.to_offset));
            if let Some(level) = classify_congestion(speed_kmh / free_flow_kmh) {
                measurement.add_congestion(level);
            }
        }
    }
    if measurement.line.0.len() == 1 {
        measurement.line.0.push(start);
    }
    measurement
}
