//! The road graphs: how `import-roads` builds them and how the server holds them.

mod contraction_order;
pub mod file;
mod fragments;
pub mod network;
mod network_builder;
mod restrictions;
pub mod search_graph;
pub mod span;
pub mod spatial_index;
mod turn_costs;
mod turn_graph;

use cch::Cch;
use serde::{Deserialize, Serialize};

use self::network::RoadNetwork;
use self::search_graph::SearchGraph;
use self::spatial_index::SpatialIndex;
use super::osm::Extract;
use super::travel_mode::TravelMode;

/// What the graph file holds for one travel mode.
#[derive(Debug, Deserialize, Serialize)]
pub struct StoredGraph {
    pub network: RoadNetwork,
    search_graph: SearchGraph,
    contraction_order: Vec<u32>,
}

impl StoredGraph {
    pub fn build(extract: &Extract, mode: TravelMode) -> Self {
        let network = fragments::remove_fragments(&network_builder::build_network(extract, mode));
        let (search_graph, contraction_order) = match mode {
            TravelMode::Walk => (
                SearchGraph::from_junctions(&network),
                contraction_order::order_junctions(&network),
            ),
            TravelMode::Drive => {
                let graph = turn_graph::build_turn_graph(&network, &extract.turn_restrictions);
                let order = contraction_order::order_turn_graph(&network, &graph);
                (graph, order)
            }
        };
        Self {
            network,
            search_graph,
            contraction_order,
        }
    }
}

/// The graph of one travel mode with the indexes that queries need.
pub struct RoadGraph {
    pub mode: TravelMode,
    pub network: RoadNetwork,
    pub search_graph: SearchGraph,
    pub hierarchy: Cch,
    pub spatial_index: SpatialIndex,
}

impl RoadGraph {
    pub fn from_stored(mode: TravelMode, stored: StoredGraph) -> Self {
        Self {
            mode,
            hierarchy: Cch::build(
                &stored.search_graph.to_topology(),
                &stored.contraction_order,
            ),
            spatial_index: SpatialIndex::new(&stored.network),
            network: stored.network,
            search_graph: stored.search_graph,
        }
    }
}
