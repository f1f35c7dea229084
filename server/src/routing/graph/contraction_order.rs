//! Nested-dissection orders for the contraction hierarchy. Computing them dominates import time.

use geo::Coord;
use itertools::Itertools;

use super::network::RoadNetwork;
use super::search_graph::SearchGraph;

fn compute_inertial_order(
    positions: &[Coord],
    links: impl Iterator<Item = (u32, u32)>,
) -> Vec<u32> {
    // `inertial_order` panics on a graph without vertices.
    if positions.is_empty() {
        return Vec::new();
    }
    let (tails, heads): (Vec<u32>, Vec<u32>) = links.unzip();
    let (latitudes, longitudes): (Vec<f32>, Vec<f32>) = positions
        .iter()
        .map(|position| (position.y as f32, position.x as f32))
        .unzip();
    cch::inertial_order(
        positions.len() as u32,
        &tails,
        &heads,
        &latitudes,
        &longitudes,
    )
}

/// Orders the vertices of `SearchGraph::from_junctions`.
pub fn order_junctions(network: &RoadNetwork) -> Vec<u32> {
    let mut positions = vec![Coord::zero(); network.junction_count as usize];
    for edge in &network.edges {
        for (end, node) in [(edge.start, edge.first_node), (edge.end, edge.last_node)] {
            positions[end.junction as usize] = network.get_node(node).position.to_coord();
        }
    }
    let links = network
        .edges
        .iter()
        .map(|edge| (edge.start.junction, edge.end.junction));
    compute_inertial_order(&positions, links)
}

/// Orders the vertices of a turn graph by dissecting the network's line graph, which has a quarter
/// as many vertices. Exit vertices come first, so that separators consist of entry vertices only.
pub fn order_turn_graph(network: &RoadNetwork, graph: &SearchGraph) -> Vec<u32> {
    let positions = network
        .edges
        .iter()
        .map(|edge| network.get_node(edge.first_node.midpoint(edge.last_node)))
        .map(|node| node.position.to_coord())
        .collect_vec();
    let links = network
        .list_incident_edges()
        .into_iter()
        .flat_map(|edges| edges.into_iter().tuple_combinations());
    let mut rank_by_edge = vec![0; network.edges.len()];
    for (rank, edge) in compute_inertial_order(&positions, links)
        .into_iter()
        .enumerate()
    {
        rank_by_edge[edge as usize] = rank;
    }

    let traversals = graph.list_all_traversals();
    let entry_vertices = traversals
        .iter()
        .sorted_by_key(|traversal| rank_by_edge[traversal.directed.edge as usize])
        .map(|traversal| traversal.entry_vertex);
    traversals
        .iter()
        .map(|traversal| traversal.exit_vertex)
        .chain(entry_vertices)
        .collect()
}
