//! Finds the road segments near a point or inside a rectangle.

use geo::{Coord, Rect};
use rstar::primitives::{GeomWithData, Line};
use rstar::{AABB, RTree};

use super::network::RoadNetwork;

/// The Mercator projection is infinite at the poles.
const MAX_LATITUDE_DEGREES: f64 = 89.0;

#[derive(Clone, Copy, Debug)]
pub struct SegmentId {
    pub edge: u32,
    pub segment: u32,
}

/// The point of a segment that is nearest to a query point.
#[derive(Clone, Copy, Debug)]
pub struct Projection {
    pub id: SegmentId,
    /// 0 at the segment's first node and 1 at its second.
    pub fraction: f64,
}

pub struct SpatialIndex(RTree<GeomWithData<Line<[f64; 2]>, SegmentId>>);

/// Mercator is conformal, so the nearest segment in the plane is also the nearest on the ground.
fn project_to_mercator(coord: Coord) -> [f64; 2] {
    let latitude = coord.y.clamp(-MAX_LATITUDE_DEGREES, MAX_LATITUDE_DEGREES);
    [coord.x.to_radians(), latitude.to_radians().tan().asinh()]
}

impl SpatialIndex {
    pub fn new(network: &RoadNetwork) -> Self {
        let entries = (0..)
            .zip(&network.edges)
            .flat_map(|(index, edge)| {
                (edge.first_node..edge.last_node).map(move |segment| SegmentId {
                    edge: index,
                    segment,
                })
            })
            .filter_map(|id| {
                let line = network.get_segment_line(id.segment);
                let projected = Line::new(
                    project_to_mercator(line.start),
                    project_to_mercator(line.end),
                );
                // The distance to a zero-length line is NaN.
                (projected.length_2() > 0.0).then(|| GeomWithData::new(projected, id))
            })
            .collect();
        Self(RTree::bulk_load(entries))
    }

    /// Lists the projections of `coord` onto all segments, nearest first.
    pub fn list_nearest(&self, coord: Coord) -> impl Iterator<Item = Projection> {
        let point = project_to_mercator(coord);
        self.0.nearest_neighbor_iter(point).map(move |entry| {
            let line = entry.geom();
            let covered = Line::new(line.from, line.nearest_point(&point));
            Projection {
                id: entry.data,
                fraction: (covered.length_2() / line.length_2()).sqrt().min(1.0),
            }
        })
    }

    /// Lists the segments whose bounding box intersects `bounds`.
    pub fn list_segments_in(&self, bounds: Rect) -> impl Iterator<Item = u32> {
        let envelope = AABB::from_corners(
            project_to_mercator(bounds.min()),
            project_to_mercator(bounds.max()),
        );
        self.0
            .locate_in_envelope_intersecting(envelope)
            .map(|entry| entry.data.segment)
    }
}
