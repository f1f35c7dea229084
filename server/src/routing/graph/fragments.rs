//! Removes the parts of a road network that are cut off from the rest.
//!
//! Snapping to such a fragment (a mapping error, a fenced yard, a one-way dead end) would give
//! "no route" a few meters from a usable street.

use petgraph::algo::kosaraju_scc;
use petgraph::graph::{DiGraph, NodeIndex};

use super::network::{Edge, RoadNetwork};

/// A component with this many junctions is a network of its own, such as an island's.
const MIN_COMPONENT_JUNCTIONS: usize = 200;
/// In a small extract, so is a component with at least this share of the largest one's junctions.
const MIN_SHARE_OF_LARGEST: f64 = 0.25;

/// Returns, for each edge, whether it is inside a large strongly connected component of the edges
/// that satisfy `is_usable`.
fn find_connected_edges(network: &RoadNetwork, is_usable: impl Fn(&Edge) -> bool) -> Vec<bool> {
    let graph = DiGraph::<(), ()>::from_edges(
        network
            .list_directed_edges()
            .filter(|directed| is_usable(network.get_edge(directed.edge)))
            .map(|directed| {
                (
                    network.get_entry(directed).junction,
                    network.get_exit(directed).junction,
                )
            }),
    );
    let components = kosaraju_scc(&graph);
    let largest_size = components.iter().map(Vec::len).max().unwrap_or(0);
    let is_large = |component: &[NodeIndex]| {
        component.len() >= MIN_COMPONENT_JUNCTIONS
            || component.len() as f64 >= largest_size as f64 * MIN_SHARE_OF_LARGEST
    };

    let mut component_by_junction = vec![None; network.junction_count as usize];
    for (index, component) in components.iter().filter(|c| is_large(c)).enumerate() {
        for junction in component {
            component_by_junction[junction.index()] = Some(index);
        }
    }
    network
        .edges
        .iter()
        .map(|edge| {
            let component = component_by_junction[edge.start.junction as usize];
            is_usable(edge)
                && component.is_some()
                && component == component_by_junction[edge.end.junction as usize]
        })
        .collect()
}

/// Also clears `is_step_free` on edges that are reachable only by stairs.
pub fn remove_fragments(network: &RoadNetwork) -> RoadNetwork {
    let is_connected = find_connected_edges(network, |_| true);
    let is_step_free = find_connected_edges(network, |edge| edge.rules.is_step_free);

    let mut connected = RoadNetwork {
        junction_count: network.junction_count,
        ..RoadNetwork::default()
    };
    for (index, edge) in network.edges.iter().enumerate() {
        if !is_connected[index] {
            continue;
        }
        let nodes = &network.nodes[edge.first_node as usize..=edge.last_node as usize];
        let mut edge = edge.clone();
        edge.first_node = connected.nodes.len() as u32;
        connected.nodes.extend_from_slice(nodes);
        edge.last_node = connected.nodes.len() as u32 - 1;
        edge.rules.is_step_free = is_step_free[index];
        connected.edges.push(edge);
    }
    connected
}
