//! Live speeds and warning areas, mapped onto the segments of one graph.

use geo::{BoundingRect, Intersects};

use crate::routing::graph::RoadGraph;
use crate::routing::graph::network::Direction;
use crate::routing::traffic::SegmentSpeeds;
use crate::routing::travel_mode::TravelMode;
use crate::routing::warning_areas::WarningArea;

/// Each vector is indexed by segment, and is empty when it would hold default values only.
#[derive(Default, PartialEq)]
pub struct RoadConditions {
    live_speeds_kmh: Vec<[Option<f32>; 2]>,
    is_in_warning_area: Vec<bool>,
}

impl RoadConditions {
    pub fn new(graph: &RoadGraph, speeds: Option<&SegmentSpeeds>, areas: &[WarningArea]) -> Self {
        Self {
            live_speeds_kmh: speeds.map_or_else(Vec::new, |speeds| match_speeds(graph, speeds)),
            is_in_warning_area: match_warning_areas(graph, areas),
        }
    }

    pub fn has_live_speeds(&self) -> bool {
        !self.live_speeds_kmh.is_empty()
    }

    /// 0 means that the segment is closed in `direction`.
    pub fn get_live_speed_kmh(&self, segment: u32, direction: Direction) -> Option<f32> {
        self.live_speeds_kmh.get(segment as usize)?[direction as usize]
    }

    pub fn is_in_warning_area(&self, segment: u32) -> bool {
        self.is_in_warning_area.get(segment as usize) == Some(&true)
    }
}

fn match_speeds(graph: &RoadGraph, speeds: &SegmentSpeeds) -> Vec<[Option<f32>; 2]> {
    const CLOSED: [Option<f32>; 2] = [Some(0.0); 2];
    let network = &graph.network;
    let mut matched = Vec::new();
    for segment in network
        .edges
        .iter()
        .flat_map(|edge| edge.first_node..edge.last_node)
    {
        let node_ids = (
            network.get_node(segment).osm_id,
            network.get_node(segment + 1).osm_id,
        );
        let speeds_kmh =
            Direction::BOTH.map(|direction| speeds.get(&direction.order_pair(node_ids)).copied());
        let applies = match graph.mode {
            TravelMode::Drive => speeds_kmh != [None; 2],
            // Congestion and one-directional closures do not affect pedestrians.
            TravelMode::Walk => speeds_kmh == CLOSED,
        };
        if applies {
            matched.resize(network.nodes.len(), [None; 2]);
            matched[segment as usize] = speeds_kmh;
        }
    }
    matched
}

fn match_warning_areas(graph: &RoadGraph, areas: &[WarningArea]) -> Vec<bool> {
    let mut matched = Vec::new();
    for polygon in areas.iter().flat_map(|area| &area.geometry) {
        let Some(bounds) = polygon.bounding_rect() else {
            continue;
        };
        for segment in graph.spatial_index.list_segments_in(bounds) {
            if polygon.intersects(&graph.network.get_segment_line(segment)) {
                matched.resize(graph.network.nodes.len(), false);
                matched[segment as usize] = true;
            }
        }
    }
    matched
}
