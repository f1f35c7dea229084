//! The directed graph that the shortest-path search runs on.

use std::ops::Range;

use serde::{Deserialize, Serialize};

use super::network::{DirectedEdge, RoadNetwork};
use super::turn_costs::TurnCost;

#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub enum Movement {
    Traverse(DirectedEdge),
    Turn(TurnCost),
}

#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct SearchArc {
    pub tail: u32,
    pub head: u32,
    pub movement: Movement,
}

/// The vertices between which a directed edge is traversed.
#[derive(Clone, Copy, Debug, Deserialize, Serialize)]
pub struct Traversal {
    pub directed: DirectedEdge,
    pub entry_vertex: u32,
    pub exit_vertex: u32,
}

#[derive(Clone, Debug, Deserialize, Serialize)]
pub struct SearchGraph {
    /// Sorted by `tail`.
    pub arcs: Vec<SearchArc>,
    /// Index in `arcs` of each vertex's first arc, followed by `arcs.len()`.
    first_arcs: Vec<u32>,
    /// Sorted by `directed`.
    traversals: Vec<Traversal>,
}

impl SearchGraph {
    /// Of several `traversals` of one directed edge, the first must be the unrestricted one.
    pub fn new(vertex_count: u32, mut traversals: Vec<Traversal>, turns: Vec<SearchArc>) -> Self {
        traversals.sort_by_key(|traversal| traversal.directed);
        let mut arcs = turns;
        arcs.extend(traversals.iter().map(|traversal| SearchArc {
            tail: traversal.entry_vertex,
            head: traversal.exit_vertex,
            movement: Movement::Traverse(traversal.directed),
        }));
        arcs.retain(|arc| arc.tail != arc.head);
        arcs.sort_by_key(|arc| arc.tail);
        let first_arcs = (0..=vertex_count)
            .map(|vertex| arcs.partition_point(|arc| arc.tail < vertex) as u32)
            .collect();
        Self {
            arcs,
            first_arcs,
            traversals,
        }
    }

    /// Builds a graph with one vertex per junction, in which every turn is free.
    pub fn from_junctions(network: &RoadNetwork) -> Self {
        let traversals = network
            .list_directed_edges()
            .map(|directed| Traversal {
                directed,
                entry_vertex: network.get_entry(directed).junction,
                exit_vertex: network.get_exit(directed).junction,
            })
            .collect();
        Self::new(network.junction_count, traversals, Vec::new())
    }

    pub fn get_outgoing_arc_indices(&self, vertex: u32) -> Range<usize> {
        self.first_arcs[vertex as usize] as usize..self.first_arcs[vertex as usize + 1] as usize
    }

    /// Returns no traversal for a forbidden direction, and more than one for an edge inside a turn
    /// restriction with `via` ways; the first is then the one without a restricted history.
    pub fn list_traversals(&self, directed: DirectedEdge) -> &[Traversal] {
        let start = self.traversals.partition_point(|t| t.directed < directed);
        let rest = &self.traversals[start..];
        let count = rest.iter().take_while(|t| t.directed == directed).count();
        &rest[..count]
    }

    pub fn list_all_traversals(&self) -> &[Traversal] {
        &self.traversals
    }

    pub fn to_topology(&self) -> cch::graph::Graph {
        cch::graph::Graph {
            first_out: self.first_arcs.clone(),
            head: self.arcs.iter().map(|arc| arc.head).collect(),
            weight: vec![0; self.arcs.len()],
        }
    }
}
