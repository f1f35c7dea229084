//! Compares the contraction hierarchy with plain Dijkstra on seeded road networks.

use std::sync::Arc;

use cch::{INF_WEIGHT, PathQuery};
use itertools::iproduct;
use petgraph::algo::dijkstra;
use petgraph::graph::{DiGraph, NodeIndex};
use rand::prelude::*;

use super::conditions::RoadConditions;
use super::cost_model::CostModel;
use super::weighted_graph::WeightedGraph;
use crate::routing::graph::network::Position;
use crate::routing::graph::{RoadGraph, StoredGraph};
use crate::routing::osm::{Extract, RestrictionKind, Tags, TurnRestriction, Via, Way};
use crate::routing::profiles::get_way_rules;
use crate::routing::traffic::SegmentSpeeds;
use crate::routing::travel_mode::{PerMode, TravelMode};

const GRID_SIZE: i64 = 9;
const WAY_TAGS: &[&str] = &[
    "highway=residential",
    "highway=residential",
    "highway=residential oneway=yes",
    "highway=secondary oneway=-1",
    "highway=primary maxspeed=80",
    "highway=service access=private",
    "highway=steps",
];

/// Generates a jittered grid with random road types, some parallel ways, and turn restrictions.
fn generate_extract(rng: &mut StdRng) -> Extract {
    let mut extract = Extract::default();
    for (row, column) in iproduct!(0..GRID_SIZE, 0..GRID_SIZE) {
        let id = row * GRID_SIZE + column;
        let position = Position {
            lat_e7: row as i32 * 10_000 + rng.random_range(0..6_000),
            lon_e7: column as i32 * 10_000 + rng.random_range(0..6_000),
        };
        extract.positions.insert(id, position);
        let neighbor_ids = [
            (column > 0).then(|| id - 1),
            (row > 0).then(|| id - GRID_SIZE),
        ];
        for neighbor_id in neighbor_ids.into_iter().flatten() {
            for _ in 0..rng.random_range(1..=2) {
                let tags = Tags::parse(WAY_TAGS[rng.random_range(0..WAY_TAGS.len())]);
                extract.ways.push(Way {
                    id: extract.ways.len() as i64,
                    node_ids: vec![neighbor_id, id],
                    rules: PerMode::from_fn(|mode| get_way_rules(mode, &tags)),
                });
            }
        }
    }
    for (from, to) in iproduct!(&extract.ways, &extract.ways) {
        if from.node_ids[1] == to.node_ids[0] && rng.random_bool(0.1) {
            extract.turn_restrictions.push(TurnRestriction {
                kind: RestrictionKind::Prohibitory,
                from_way_ids: vec![from.id],
                via: Via::Node(to.node_ids[0]),
                to_way_ids: vec![to.id],
            });
        }
    }
    extract
}

/// Gives random speeds, including closures, to a fifth of the ways.
fn generate_speeds(extract: &Extract, rng: &mut StdRng) -> SegmentSpeeds {
    let mut speeds = SegmentSpeeds::new();
    for way in extract.ways.choose_multiple(rng, extract.ways.len() / 5) {
        let speed_kmh = f32::from(rng.random_range(0..4_u8)) * 10.0;
        speeds.insert((way.node_ids[0], way.node_ids[1]), speed_kmh);
        speeds.insert((way.node_ids[1], way.node_ids[0]), speed_kmh);
    }
    speeds
}

fn assert_search_equals_dijkstra(mode: TravelMode, is_step_free: bool, seed: u64) {
    let mut rng = StdRng::seed_from_u64(seed);
    let extract = generate_extract(&mut rng);
    let graph = RoadGraph::from_stored(mode, StoredGraph::build(&extract, mode));
    let speeds = generate_speeds(&extract, &mut rng);
    let cost_model = CostModel {
        conditions: Arc::new(RoadConditions::new(&graph, Some(&speeds), &[])),
        is_step_free,
    };
    let weighted = WeightedGraph::new(Arc::new(graph), cost_model);
    let arcs = &weighted.graph.search_graph.arcs;
    let reference = DiGraph::<(), u64>::from_edges(
        arcs.iter()
            .zip(&weighted.arc_weights)
            .filter(|(_, weight)| **weight != INF_WEIGHT)
            .map(|(arc, weight)| (arc.tail, arc.head, u64::from(*weight))),
    );
    let view = weighted.graph.hierarchy.view();
    let mut query = PathQuery::new(&view);
    let vertex_count = reference.node_count() as u32;
    assert!(vertex_count > 50, "seed {seed}: the graph is degenerate");

    for _ in 0..5 {
        let source = rng.random_range(0..vertex_count);
        let expected = dijkstra(&reference, source.into(), None, |arc| *arc.weight());
        for target in 0..vertex_count {
            let arc_indices = weighted.find_arcs(&mut query, source, target);
            assert_eq!(
                arc_indices.map(|indices| weighted.sum_weights(&indices)),
                expected.get(&NodeIndex::from(target)).copied(),
                "seed {seed}, source {source}, target {target}"
            );
        }
    }
}

#[test]
fn driving_search_equals_dijkstra() {
    for seed in 0..8 {
        assert_search_equals_dijkstra(TravelMode::Drive, false, seed);
    }
}

#[test]
fn walking_search_equals_dijkstra() {
    for seed in 0..8 {
        assert_search_equals_dijkstra(TravelMode::Walk, false, seed);
    }
}

#[test]
fn step_free_search_equals_dijkstra() {
    for seed in 0..8 {
        assert_search_equals_dijkstra(TravelMode::Walk, true, seed);
    }
}
