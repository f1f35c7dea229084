//! Stretches of an edge, which need not start or end at a node.

use geo::Coord;
use itertools::Either;

use super::network::{DirectedEdge, Direction, RoadNetwork};

/// A stretch of a directed edge between two offsets. An offset is a node index plus the fraction
/// of the segment that starts at that node.
#[derive(Clone, Copy, Debug)]
pub struct Span {
    pub directed: DirectedEdge,
    pub from_offset: f64,
    pub to_offset: f64,
}

/// The part of one segment that a span covers.
#[derive(Clone, Copy, Debug)]
pub struct SpanPart {
    pub segment: u32,
    pub length_meters: f64,
    /// The offset at which the part ends, in travel order.
    pub to_offset: f64,
}

impl Span {
    pub fn from_directed_edge(network: &RoadNetwork, directed: DirectedEdge) -> Self {
        let (entry_node, exit_node) = network.get_end_nodes(directed);
        Self {
            directed,
            from_offset: entry_node.into(),
            to_offset: exit_node.into(),
        }
    }

    pub fn from_offsets(edge: u32, from_offset: f64, to_offset: f64) -> Self {
        let direction = if from_offset <= to_offset {
            Direction::Forward
        } else {
            Direction::Backward
        };
        Self {
            directed: DirectedEdge { edge, direction },
            from_offset,
            to_offset,
        }
    }

    pub fn is_empty(self) -> bool {
        self.from_offset == self.to_offset
    }

    /// Lists the parts in travel order.
    pub fn list_parts(self, network: &RoadNetwork) -> impl Iterator<Item = SpanPart> {
        let direction = self.directed.direction;
        let (low, high) = direction.order_pair((self.from_offset, self.to_offset));
        let segments = low.floor() as u32..high.ceil() as u32;
        let segments = match direction {
            Direction::Forward => Either::Left(segments),
            Direction::Backward => Either::Right(segments.rev()),
        };
        segments.filter_map(move |segment| {
            let start = low.max(segment.into());
            let end = high.min((segment + 1).into());
            let segment_length = f64::from(network.get_node(segment).segment_length_meters);
            (end > start).then(|| SpanPart {
                segment,
                length_meters: segment_length * (end - start),
                to_offset: direction.order_pair((start, end)).1,
            })
        })
    }
}

pub fn interpolate_offset(network: &RoadNetwork, offset: f64) -> Coord {
    let node = offset as u32;
    if offset.fract() == 0.0 {
        return network.get_node(node).position.to_coord();
    }
    let line = network.get_segment_line(node);
    line.start + line.delta() * offset.fract()
}
