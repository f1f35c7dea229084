//! Maps a coordinate to the nearest usable road.

use geo::Coord;

use super::weighted_graph::WeightedGraph;
use crate::routing::graph::network::{DirectedEdge, Direction, get_distance_meters};
use crate::routing::graph::span::interpolate_offset;

pub const MAX_SNAP_DISTANCE_METERS: f64 = 1000.0;
/// All edges that meet at a junction are equally near to a point that snaps to it.
const TIE_TOLERANCE_METERS: f64 = 0.01;
const MAX_TIED_POINT_COUNT: usize = 8;

#[derive(Clone, Copy, Debug)]
pub struct SnappedPoint {
    pub edge: u32,
    pub offset: f64,
    pub distance_meters: f64,
}

impl SnappedPoint {
    pub fn list_directed_edges(&self) -> [DirectedEdge; 2] {
        Direction::BOTH.map(|direction| DirectedEdge {
            edge: self.edge,
            direction,
        })
    }
}

/// Returns the nearest usable point once per edge that it lies on, or nothing when it is farther
/// than `MAX_SNAP_DISTANCE_METERS`.
pub fn snap_to_road(weighted: &WeightedGraph, coord: Coord) -> Vec<SnappedPoint> {
    let network = &weighted.graph.network;
    let mut points: Vec<SnappedPoint> = Vec::new();
    for projection in weighted.graph.spatial_index.list_nearest(coord) {
        let segment = projection.id.segment;
        let offset = f64::from(segment) + projection.fraction;
        let point = SnappedPoint {
            edge: projection.id.edge,
            offset,
            distance_meters: get_distance_meters(coord, interpolate_offset(network, offset)),
        };
        let max_distance_meters = points.first().map_or(MAX_SNAP_DISTANCE_METERS, |nearest| {
            nearest.distance_meters + TIE_TOLERANCE_METERS
        });
        if point.distance_meters > max_distance_meters || points.len() == MAX_TIED_POINT_COUNT {
            break;
        }
        let is_usable = point.list_directed_edges().into_iter().any(|directed| {
            let speed_kmh = weighted
                .cost_model
                .get_speed_kmh(network, directed, segment);
            speed_kmh.is_some()
        });
        if is_usable && points.iter().all(|other| other.offset != offset) {
            points.push(point);
        }
    }
    points
}
