//! Finds the cheapest path between two snapped points.

use cch::PathQuery;
use itertools::iproduct;

use super::cost_model::get_entry_cost;
use super::snapping::SnappedPoint;
use super::weighted_graph::{WeightedGraph, convert_to_weight};
use crate::routing::graph::search_graph::Movement;
use crate::routing::graph::span::Span;

pub struct Path {
    /// In travel order; never empty.
    pub spans: Vec<Span>,
    pub turn_delay_seconds: f64,
}

/// The stretch between a snapped point and a vertex of the search graph.
struct Connector {
    span: Span,
    vertex: u32,
    weight: u64,
}

pub fn find_path(
    weighted: &WeightedGraph,
    query: &mut PathQuery,
    origins: &[SnappedPoint],
    destinations: &[SnappedPoint],
) -> Option<Path> {
    let departures = list_departures(weighted, origins);
    let arrivals = list_arrivals(weighted, destinations);
    let through_junctions = iproduct!(&departures, &arrivals)
        .filter_map(|(departure, arrival)| {
            let arcs = weighted.find_arcs(query, departure.vertex, arrival.vertex)?;
            let weight = departure.weight + weighted.sum_weights(&arcs) + arrival.weight;
            Some((weight, departure, arcs, arrival))
        })
        .min_by_key(|(weight, ..)| *weight)
        .map(|(weight, departure, arcs, arrival)| {
            (weight, assemble_path(weighted, departure, &arcs, arrival))
        });

    list_single_edge_paths(weighted, origins, destinations)
        .chain(through_junctions)
        .min_by_key(|(weight, _)| *weight)
        .map(|(_, path)| path)
}

/// Empty spans are skipped: at a junction, the edges that leave it are among `origins` too.
fn list_departures(weighted: &WeightedGraph, origins: &[SnappedPoint]) -> Vec<Connector> {
    let graph = &weighted.graph;
    let mut departures = Vec::new();
    for origin in origins {
        for directed in origin.list_directed_edges() {
            let span = Span {
                from_offset: origin.offset,
                ..Span::from_directed_edge(&graph.network, directed)
            };
            if !span.is_empty()
                && let Some(cost) = weighted.cost_model.get_span_cost(&graph.network, span)
                && let Some(traversal) = graph.search_graph.list_traversals(directed).first()
            {
                departures.push(Connector {
                    span,
                    vertex: traversal.exit_vertex,
                    weight: convert_to_weight(cost).into(),
                });
            }
        }
    }
    departures
}

fn list_arrivals(weighted: &WeightedGraph, destinations: &[SnappedPoint]) -> Vec<Connector> {
    let graph = &weighted.graph;
    let mut arrivals = Vec::new();
    for destination in destinations {
        for directed in destination.list_directed_edges() {
            let span = Span {
                to_offset: destination.offset,
                ..Span::from_directed_edge(&graph.network, directed)
            };
            if !span.is_empty()
                && let Some(span_cost) = weighted.cost_model.get_span_cost(&graph.network, span)
            {
                let cost = get_entry_cost(&graph.network, directed) + span_cost;
                let traversals = graph.search_graph.list_traversals(directed);
                arrivals.extend(traversals.iter().map(|traversal| Connector {
                    span,
                    vertex: traversal.entry_vertex,
                    weight: convert_to_weight(cost).into(),
                }));
            }
        }
    }
    arrivals
}

fn list_single_edge_paths(
    weighted: &WeightedGraph,
    origins: &[SnappedPoint],
    destinations: &[SnappedPoint],
) -> impl Iterator<Item = (u64, Path)> {
    iproduct!(origins, destinations)
        .filter(|(origin, destination)| origin.edge == destination.edge)
        .filter_map(|(origin, destination)| {
            let span = Span::from_offsets(origin.edge, origin.offset, destination.offset);
            let cost = weighted
                .cost_model
                .get_span_cost(&weighted.graph.network, span)?;
            let path = Path {
                spans: vec![span],
                turn_delay_seconds: 0.0,
            };
            Some((convert_to_weight(cost).into(), path))
        })
}

fn assemble_path(
    weighted: &WeightedGraph,
    departure: &Connector,
    arc_indices: &[usize],
    arrival: &Connector,
) -> Path {
    let graph = &weighted.graph;
    let mut spans = vec![departure.span];
    let mut turn_delay_seconds = 0.0;
    for &index in arc_indices {
        match graph.search_graph.arcs[index].movement {
            Movement::Traverse(edge) => spans.push(Span::from_directed_edge(&graph.network, edge)),
            Movement::Turn(cost) => turn_delay_seconds += f64::from(cost.delay_seconds),
        }
    }
    spans.push(arrival.span);
    Path {
        spans,
        turn_delay_seconds,
    }
}
