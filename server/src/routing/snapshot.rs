//! The immutable state that route requests read: graphs, weights, traffic and warning areas.

use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use chrono::{DateTime, Utc};
use geo::{BoundingRect, Rect};

use super::config::RoutingConfig;
use super::graph::RoadGraph;
use super::graph::file::read_graphs;
use super::model::RouteQuery;
use super::search::conditions::RoadConditions;
use super::search::cost_model::CostModel;
use super::search::weighted_graph::WeightedGraph;
use super::traffic::Traffic;
use super::travel_mode::{PerMode, TravelMode};
use super::warning_areas::WarningArea;
use super::workers::SearchWorkers;

/// One weighted graph for each kind of request.
pub struct Weightings {
    drive: Arc<WeightedGraph>,
    walk: Arc<WeightedGraph>,
    step_free_walk: Arc<WeightedGraph>,
}

impl Weightings {
    pub fn select(&self, query: &RouteQuery) -> &WeightedGraph {
        match (query.mode, query.step_free) {
            (TravelMode::Drive, _) => &self.drive,
            (TravelMode::Walk, false) => &self.walk,
            (TravelMode::Walk, true) => &self.step_free_walk,
        }
    }
}

/// One version of the graph file, ready for searches.
pub struct LoadedGraphs {
    graphs: PerMode<Arc<RoadGraph>>,
    /// Weights without traffic and warnings.
    pub baseline: Weightings,
    pub bounds: Rect,
    pub workers: SearchWorkers,
}

impl LoadedGraphs {
    pub fn load(path: &Path, config: &RoutingConfig) -> anyhow::Result<Self> {
        let graphs = read_graphs(path)?;
        let weigh = |mode, is_step_free| {
            let cost_model = CostModel {
                conditions: Arc::default(),
                is_step_free,
            };
            Arc::new(WeightedGraph::new(graphs[mode].clone(), cost_model))
        };
        let nodes = graphs
            .walk
            .network
            .nodes
            .iter()
            .chain(&graphs.drive.network.nodes);
        let positions: geo::MultiPoint = nodes.map(|node| node.position.to_coord()).collect();
        Ok(Self {
            baseline: Weightings {
                drive: weigh(TravelMode::Drive, false),
                walk: weigh(TravelMode::Walk, false),
                step_free_walk: weigh(TravelMode::Walk, true),
            },
            bounds: positions
                .bounding_rect()
                .context("the road graph is empty")?,
            workers: SearchWorkers::spawn(
                &graphs,
                config.get_worker_count(),
                config.route_queue_capacity.get(),
            )?,
            graphs,
        })
    }
}

pub struct Snapshot {
    pub loaded: Arc<LoadedGraphs>,
    pub current: Weightings,
    pub traffic_updated_at: Option<DateTime<Utc>>,
    pub warning_areas: Vec<WarningArea>,
}

impl Snapshot {
    /// Customizing is the slow step, so weights are reused from `previous` and from the baseline
    /// where their conditions are the same.
    pub fn new(
        loaded: Arc<LoadedGraphs>,
        previous: Option<&Snapshot>,
        traffic: Option<&Traffic>,
        warning_areas: Vec<WarningArea>,
    ) -> Self {
        let speeds = traffic.map(|traffic| &traffic.speeds);
        let conditions = PerMode::from_fn_parallel(|mode| {
            Arc::new(RoadConditions::new(
                &loaded.graphs[mode],
                speeds,
                &warning_areas,
            ))
        });
        let previous = previous.filter(|snapshot| Arc::ptr_eq(&snapshot.loaded, &loaded));
        let reweigh = |select: fn(&Weightings) -> &Arc<WeightedGraph>| {
            let baseline = select(&loaded.baseline);
            let conditions = &conditions[baseline.graph.mode];
            let reusable = previous
                .map(|snapshot| select(&snapshot.current))
                .into_iter()
                .chain([baseline])
                .find(|weighted| weighted.cost_model.conditions == *conditions);
            reusable.cloned().unwrap_or_else(|| {
                let cost_model = CostModel {
                    conditions: conditions.clone(),
                    is_step_free: baseline.cost_model.is_step_free,
                };
                Arc::new(WeightedGraph::new(baseline.graph.clone(), cost_model))
            })
        };
        let current = Weightings {
            drive: reweigh(|weightings| &weightings.drive),
            walk: reweigh(|weightings| &weightings.walk),
            step_free_walk: reweigh(|weightings| &weightings.step_free_walk),
        };
        Self {
            loaded,
            current,
            // Speeds for another region's roads say nothing about traffic here.
            traffic_updated_at: traffic
                .filter(|_| conditions.drive.has_live_speeds())
                .map(|traffic| traffic.updated_at),
            warning_areas,
        }
    }
}
