//! The road geometry of one travel mode.
//!
//! An edge is a run of nodes between two junctions. A segment joins two consecutive nodes of an
//! edge and has the index of the first one.

use geo::{Coord, Distance, Haversine, Line, Point};
use serde::{Deserialize, Serialize};

use crate::routing::profiles::WayRules;

const UNITS_PER_DEGREE: f64 = 1e7;

/// A position at OpenStreetMap's precision, in 10^-7 degrees.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, Serialize)]
pub struct Position {
    pub lat_e7: i32,
    pub lon_e7: i32,
}

impl Position {
    pub fn is_valid(self) -> bool {
        let coord = self.to_coord();
        coord.y.abs() <= 90.0 && coord.x.abs() <= 180.0
    }

    pub fn to_coord(self) -> Coord {
        Coord {
            x: f64::from(self.lon_e7) / UNITS_PER_DEGREE,
            y: f64::from(self.lat_e7) / UNITS_PER_DEGREE,
        }
    }
}

pub fn get_distance_meters(from: Coord, to: Coord) -> f64 {
    Haversine.distance(Point(from), Point(to))
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct Node {
    pub osm_id: i64,
    pub position: Position,
    /// Length of the segment that starts here; 0 for the last node of an edge.
    pub segment_length_meters: f32,
}

/// What it takes to enter an edge at one of its ends.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct EdgeEnd {
    pub junction: u32,
    /// Time spent at a traffic signal or a gate.
    pub delay_seconds: f32,
    /// Entering here passes a private gate, or leads from a public road onto a restricted one.
    pub is_restricted_entry: bool,
}

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct Edge {
    pub osm_way_id: i64,
    pub first_node: u32,
    pub last_node: u32,
    pub start: EdgeEnd,
    pub end: EdgeEnd,
    pub rules: WayRules,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize, Serialize)]
pub enum Direction {
    Forward,
    Backward,
}

impl Direction {
    pub const BOTH: [Self; 2] = [Self::Forward, Self::Backward];

    /// Returns `pair`, which is in node order, in travel order.
    pub fn order_pair<T>(self, pair: (T, T)) -> (T, T) {
        match self {
            Self::Forward => pair,
            Self::Backward => (pair.1, pair.0),
        }
    }
}

impl Edge {
    /// Returns `None` when `direction` is forbidden.
    pub fn get_speed_kmh(&self, direction: Direction) -> Option<f32> {
        match direction {
            Direction::Forward => self.rules.forward_speed_kmh,
            Direction::Backward => self.rules.backward_speed_kmh,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize, Serialize)]
pub struct DirectedEdge {
    pub edge: u32,
    pub direction: Direction,
}

impl DirectedEdge {
    pub fn is_reverse_of(self, other: Self) -> bool {
        self.edge == other.edge && self.direction != other.direction
    }
}

#[derive(Clone, Debug, Default, Deserialize, Serialize)]
pub struct RoadNetwork {
    pub nodes: Vec<Node>,
    pub edges: Vec<Edge>,
    pub junction_count: u32,
}

impl RoadNetwork {
    pub fn get_edge(&self, edge: u32) -> &Edge {
        &self.edges[edge as usize]
    }

    pub fn get_node(&self, node: u32) -> &Node {
        &self.nodes[node as usize]
    }

    pub fn get_segment_line(&self, segment: u32) -> Line {
        Line::new(
            self.get_node(segment).position.to_coord(),
            self.get_node(segment + 1).position.to_coord(),
        )
    }

    pub fn get_entry(&self, directed: DirectedEdge) -> &EdgeEnd {
        let edge = self.get_edge(directed.edge);
        directed.direction.order_pair((&edge.start, &edge.end)).0
    }

    pub fn get_exit(&self, directed: DirectedEdge) -> &EdgeEnd {
        let edge = self.get_edge(directed.edge);
        directed.direction.order_pair((&edge.start, &edge.end)).1
    }

    /// Returns the entry and the exit node.
    pub fn get_end_nodes(&self, directed: DirectedEdge) -> (u32, u32) {
        let edge = self.get_edge(directed.edge);
        directed
            .direction
            .order_pair((edge.first_node, edge.last_node))
    }

    /// Lists every permitted direction of every edge, in ascending order.
    pub fn list_directed_edges(&self) -> impl Iterator<Item = DirectedEdge> {
        (0..).zip(&self.edges).flat_map(|(index, edge)| {
            Direction::BOTH
                .into_iter()
                .filter(|&direction| edge.get_speed_kmh(direction).is_some())
                .map(move |direction| DirectedEdge {
                    edge: index,
                    direction,
                })
        })
    }

    /// Lists the directed edges that leave each junction, indexed by junction.
    pub fn list_outgoing_edges(&self) -> Vec<Vec<DirectedEdge>> {
        let mut outgoing_edges = vec![Vec::new(); self.junction_count as usize];
        for directed in self.list_directed_edges() {
            outgoing_edges[self.get_entry(directed).junction as usize].push(directed);
        }
        outgoing_edges
    }

    /// Lists the edges that touch each junction, indexed by junction.
    pub fn list_incident_edges(&self) -> Vec<Vec<u32>> {
        let mut incident_edges = vec![Vec::new(); self.junction_count as usize];
        for (index, edge) in (0..).zip(&self.edges) {
            incident_edges[edge.start.junction as usize].push(index);
            incident_edges[edge.end.junction as usize].push(index);
        }
        incident_edges
    }
}
