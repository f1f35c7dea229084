//! A road graph whose contraction hierarchy is customized for one cost model.

use std::sync::Arc;

use cch::{INF_WEIGHT, Metric, PathQuery};
use itertools::Itertools;
use rayon::prelude::*;

use super::cost_model::CostModel;
use crate::routing::graph::RoadGraph;

/// Weights are hundredths of a second, so `INF_WEIGHT` is a cost of 248 days.
const WEIGHT_PER_SECOND: f64 = 100.0;

pub fn convert_to_weight(cost_seconds: f64) -> u32 {
    ((cost_seconds * WEIGHT_PER_SECOND).round() as u32).min(INF_WEIGHT)
}

pub struct WeightedGraph {
    pub graph: Arc<RoadGraph>,
    pub cost_model: CostModel,
    /// Indexed like `SearchGraph::arcs`; `INF_WEIGHT` marks an unusable arc.
    pub arc_weights: Vec<u32>,
    metric: Metric,
}

impl WeightedGraph {
    pub fn new(graph: Arc<RoadGraph>, cost_model: CostModel) -> Self {
        let arc_weights: Vec<u32> = graph
            .search_graph
            .arcs
            .par_iter()
            .map(|arc| {
                cost_model
                    .get_movement_cost(&graph.network, arc.movement)
                    .map_or(INF_WEIGHT, convert_to_weight)
            })
            .collect();
        Self {
            metric: graph.hierarchy.customize(&arc_weights),
            graph,
            cost_model,
            arc_weights,
        }
    }

    /// Returns the indices of the arcs on a shortest path. `query` must belong to this graph's
    /// hierarchy.
    pub fn find_arcs(&self, query: &mut PathQuery, source: u32, target: u32) -> Option<Vec<usize>> {
        let search_graph = &self.graph.search_graph;
        query
            .path(&self.metric.view(), source, target)?
            .into_iter()
            .tuple_windows()
            .map(|(tail, head)| {
                search_graph
                    .get_outgoing_arc_indices(tail)
                    .filter(|&index| search_graph.arcs[index].head == head)
                    .min_by_key(|&index| self.arc_weights[index])
            })
            .collect()
    }

    pub fn sum_weights(&self, arc_indices: &[usize]) -> u64 {
        arc_indices
            .iter()
            .map(|&index| u64::from(self.arc_weights[index]))
            .sum()
    }
}
