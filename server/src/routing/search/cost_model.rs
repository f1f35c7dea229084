//! What the search minimises: travel time in seconds, scaled and penalised by preferences.

use std::sync::Arc;

use super::conditions::RoadConditions;
use crate::routing::graph::network::{DirectedEdge, RoadNetwork};
use crate::routing::graph::search_graph::Movement;
use crate::routing::graph::span::Span;

/// One minute inside a warning area costs as much as this many minutes outside. Routes therefore
/// go around an area, and leave it by the quickest exit when they start inside.
const WARNING_AREA_COST_FACTOR: f64 = 20.0;
/// High enough that a private road is used only when an endpoint depends on it.
const RESTRICTED_ENTRY_PENALTY_SECONDS: f64 = 4.0 * 3600.0;
const KMH_PER_METER_PER_SECOND: f64 = 3.6;

pub fn get_travel_seconds(length_meters: f64, speed_kmh: f32) -> f64 {
    length_meters * KMH_PER_METER_PER_SECOND / f64::from(speed_kmh)
}

pub struct CostModel {
    pub conditions: Arc<RoadConditions>,
    pub is_step_free: bool,
}

impl CostModel {
    /// Returns `None` when the segment cannot be used in the direction of `directed`.
    pub fn get_speed_kmh(
        &self,
        network: &RoadNetwork,
        directed: DirectedEdge,
        segment: u32,
    ) -> Option<f32> {
        let edge = network.get_edge(directed.edge);
        let free_flow_speed_kmh = edge.get_speed_kmh(directed.direction)?;
        let speed_kmh = self
            .conditions
            .get_live_speed_kmh(segment, directed.direction)
            .unwrap_or(free_flow_speed_kmh);
        (speed_kmh > 0.0 && (edge.rules.is_step_free || !self.is_step_free)).then_some(speed_kmh)
    }

    /// Excludes the entry cost. Returns `None` when a segment of `span` cannot be used.
    pub fn get_span_cost(&self, network: &RoadNetwork, span: Span) -> Option<f64> {
        let edge_factor = f64::from(network.get_edge(span.directed.edge).rules.cost_factor);
        span.list_parts(network)
            .map(|part| {
                let speed_kmh = self.get_speed_kmh(network, span.directed, part.segment)?;
                let cost = get_travel_seconds(part.length_meters, speed_kmh) * edge_factor;
                Some(if self.conditions.is_in_warning_area(part.segment) {
                    cost * WARNING_AREA_COST_FACTOR
                } else {
                    cost
                })
            })
            .sum()
    }

    pub fn get_movement_cost(&self, network: &RoadNetwork, movement: Movement) -> Option<f64> {
        match movement {
            Movement::Turn(cost) => Some(f64::from(cost.delay_seconds + cost.penalty_seconds)),
            Movement::Traverse(directed) => {
                let span = Span::from_directed_edge(network, directed);
                Some(get_entry_cost(network, directed) + self.get_span_cost(network, span)?)
            }
        }
    }
}

pub fn get_entry_cost(network: &RoadNetwork, directed: DirectedEdge) -> f64 {
    let entry = network.get_entry(directed);
    let delay_seconds = f64::from(entry.delay_seconds);
    if entry.is_restricted_entry {
        delay_seconds + RESTRICTED_ENTRY_PENALTY_SECONDS
    } else {
        delay_seconds
    }
}
