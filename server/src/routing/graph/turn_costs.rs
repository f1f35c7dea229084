//! The time that a car spends at a junction, for right-hand traffic.

use geo::{Bearing, Haversine, Point};
use serde::{Deserialize, Serialize};

use super::network::{DirectedEdge, Direction, RoadNetwork};
use crate::routing::profiles::RoadClass;

const MAX_STRAIGHT_ANGLE_DEGREES: f64 = 40.0;
const RIGHT_TURN_SECONDS: f32 = 4.0;
const LEFT_TURN_SECONDS: f32 = 8.0;
const U_TURN_SECONDS: f32 = 20.0;
/// Keeps U-turns for dead ends and closures, instead of as a way around a forbidden turn.
const U_TURN_PENALTY_SECONDS: f32 = 300.0;
const YIELD_SECONDS: f32 = 4.0;
const EQUAL_PRIORITY_SECONDS: f32 = 1.5;

#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct TurnCost {
    pub delay_seconds: f32,
    /// Added to the search cost but not to the reported duration.
    pub penalty_seconds: f32,
}

/// `incident_edges` are all edges that touch the junction between `from` and `to`.
pub fn get_turn_cost(
    network: &RoadNetwork,
    incident_edges: &[u32],
    from: DirectedEdge,
    to: DirectedEdge,
) -> TurnCost {
    if to.is_reverse_of(from) {
        return TurnCost {
            delay_seconds: U_TURN_SECONDS,
            penalty_seconds: U_TURN_PENALTY_SECONDS,
        };
    }
    let is_intersection = incident_edges.len() > 2;
    TurnCost {
        delay_seconds: if is_intersection {
            get_steering_seconds(network, from, to)
                + get_priority_seconds(network, incident_edges, from, to)
        } else {
            0.0
        },
        penalty_seconds: 0.0,
    }
}

fn get_steering_seconds(network: &RoadNetwork, from: DirectedEdge, to: DirectedEdge) -> f32 {
    let (_, exit_bearing) = get_end_bearings(network, from);
    let (entry_bearing, _) = get_end_bearings(network, to);
    let clockwise_angle = (entry_bearing - exit_bearing + 180.0).rem_euclid(360.0) - 180.0;
    if clockwise_angle.abs() <= MAX_STRAIGHT_ANGLE_DEGREES {
        0.0
    } else if clockwise_angle > 0.0 {
        RIGHT_TURN_SECONDS
    } else {
        LEFT_TURN_SECONDS
    }
}

fn get_priority_seconds(
    network: &RoadNetwork,
    incident_edges: &[u32],
    from: DirectedEdge,
    to: DirectedEdge,
) -> f32 {
    let own_class = network.get_edge(from.edge).rules.class;
    let crossing_class = incident_edges
        .iter()
        .filter(|&&edge| edge != from.edge && edge != to.edge)
        .map(|&edge| network.get_edge(edge).rules.class)
        .max();
    if own_class >= RoadClass::Trunk || crossing_class < Some(own_class) {
        0.0
    } else if crossing_class == Some(own_class) {
        EQUAL_PRIORITY_SECONDS
    } else {
        YIELD_SECONDS
    }
}

/// Returns the bearings, in degrees, at which `directed` is entered and left.
fn get_end_bearings(network: &RoadNetwork, directed: DirectedEdge) -> (f64, f64) {
    let edge = network.get_edge(directed.edge);
    let get_bearing = |segment| {
        let line = network.get_segment_line(segment);
        let bearing = Haversine.bearing(Point(line.start), Point(line.end));
        match directed.direction {
            Direction::Forward => bearing,
            Direction::Backward => bearing + 180.0,
        }
    };
    directed.direction.order_pair((
        get_bearing(edge.first_node),
        get_bearing(edge.last_node - 1),
    ))
}
