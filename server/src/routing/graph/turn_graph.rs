//! Builds the search graph for cars, in which every permitted turn is an arc.
//!
//! A state is the directed edge that a car is on, preceded by as much of its history as a turn
//! restriction with `via` ways depends on. Each state has an entry and an exit vertex.

use std::collections::{HashMap, HashSet};

use itertools::Itertools;

use super::network::{DirectedEdge, RoadNetwork};
use super::restrictions::list_forbidden_sequences;
use super::search_graph::{Movement, SearchArc, SearchGraph, Traversal};
use super::turn_costs::get_turn_cost;
use crate::routing::osm::TurnRestriction;

pub fn build_turn_graph(network: &RoadNetwork, restrictions: &[TurnRestriction]) -> SearchGraph {
    let outgoing_edges = network.list_outgoing_edges();
    let incident_edges = network.list_incident_edges();
    let sequences = list_forbidden_sequences(network, &outgoing_edges, restrictions);
    let forbidden: HashSet<&[DirectedEdge]> = sequences.iter().map(Vec::as_slice).collect();

    let directed_edges = network.list_directed_edges().collect_vec();
    let restricted_histories = sequences
        .iter()
        .flat_map(|sequence| (2..sequence.len()).map(|length| &sequence[..length]))
        .unique();
    let states = directed_edges
        .chunks(1)
        .chain(restricted_histories)
        .collect_vec();
    let traversals = (0..)
        .zip(&states)
        .map(|(index, state)| Traversal {
            directed: state[state.len() - 1],
            entry_vertex: 2 * index,
            exit_vertex: 2 * index + 1,
        })
        .collect_vec();
    let traversal_by_state: HashMap<&[DirectedEdge], &Traversal> =
        states.iter().copied().zip(&traversals).collect();

    let mut turns = Vec::new();
    for (&state, from) in states.iter().zip(&traversals) {
        let junction = network.get_exit(from.directed).junction as usize;
        for &next in &outgoing_edges[junction] {
            let history = [state, &[next]].concat();
            let mut suffixes = (0..history.len()).map(|start| &history[start..]);
            if suffixes.clone().any(|suffix| forbidden.contains(suffix)) {
                continue;
            }
            if let Some(to) = suffixes.find_map(|suffix| traversal_by_state.get(suffix)) {
                let cost = get_turn_cost(network, &incident_edges[junction], from.directed, next);
                turns.push(SearchArc {
                    tail: from.exit_vertex,
                    head: to.entry_vertex,
                    movement: Movement::Turn(cost),
                });
            }
        }
    }
    SearchGraph::new(2 * states.len() as u32, traversals, turns)
}
