//! Splits OpenStreetMap ways into the edges of a road network.

use std::collections::HashMap;

use itertools::Itertools;

use super::network::{Edge, EdgeEnd, Node, RoadNetwork, get_distance_meters};
use crate::routing::osm::{Extract, Way};
use crate::routing::profiles::{Access, NodeRules, WayRules};
use crate::routing::travel_mode::TravelMode;

struct NetworkBuilder<'a> {
    extract: &'a Extract,
    mode: TravelMode,
    junction_by_osm_id: HashMap<i64, u32>,
    network: RoadNetwork,
}

pub fn build_network(extract: &Extract, mode: TravelMode) -> RoadNetwork {
    let ways: Vec<(&Way, WayRules)> = extract
        .ways
        .iter()
        .filter_map(|way| Some((way, way.rules[mode]?)))
        .collect();
    let use_counts = ways.iter().flat_map(|(way, _)| &way.node_ids).counts();
    let mut builder = NetworkBuilder {
        extract,
        mode,
        junction_by_osm_id: HashMap::new(),
        network: RoadNetwork::default(),
    };

    for (way, rules) in ways {
        // An extract that was clipped to a region omits the nodes outside it.
        for node_ids in way.node_ids.split(|id| !extract.positions.contains_key(id)) {
            let mut start_index = 0;
            for (index, node_id) in node_ids.iter().enumerate().skip(1) {
                let is_junction = index + 1 == node_ids.len()
                    || use_counts[node_id] > 1
                    || extract.get_node_rules(*node_id, mode) != NodeRules::UNOBSTRUCTED;
                if is_junction {
                    builder.add_edge(way.id, rules, &node_ids[start_index..=index]);
                    start_index = index;
                }
            }
        }
    }
    mark_restricted_entries(&mut builder.network);
    builder.network
}

impl NetworkBuilder<'_> {
    /// `node_ids` has at least two elements.
    fn add_edge(&mut self, osm_way_id: i64, mut rules: WayRules, node_ids: &[i64]) {
        let positions = &self.extract.positions;
        let first_node = self.network.nodes.len() as u32;
        for (index, &osm_id) in node_ids.iter().enumerate() {
            let position = positions[&osm_id];
            let segment_length_meters = node_ids.get(index + 1).map_or(0.0, |next_id| {
                get_distance_meters(position.to_coord(), positions[next_id].to_coord()) as f32
            });
            self.network.nodes.push(Node {
                osm_id,
                position,
                segment_length_meters,
            });
        }

        let end_node_ids = [node_ids[0], node_ids[node_ids.len() - 1]];
        rules.is_step_free &= end_node_ids
            .iter()
            .all(|&id| self.extract.get_node_rules(id, self.mode).is_step_free);
        let [start, end] = end_node_ids.map(|id| self.create_edge_end(id));
        self.network.edges.push(Edge {
            osm_way_id,
            first_node,
            last_node: self.network.nodes.len() as u32 - 1,
            start,
            end,
            rules,
        });
    }

    fn create_edge_end(&mut self, osm_id: i64) -> EdgeEnd {
        let node_rules = self.extract.get_node_rules(osm_id, self.mode);
        let next_junction = self.network.junction_count;
        // Each edge gets its own junction at an impassable barrier, which disconnects them.
        let junction = if node_rules.access == Access::Forbidden {
            next_junction
        } else {
            *self
                .junction_by_osm_id
                .entry(osm_id)
                .or_insert(next_junction)
        };
        if junction == next_junction {
            self.network.junction_count += 1;
        }
        EdgeEnd {
            junction,
            delay_seconds: node_rules.delay_seconds,
            is_restricted_entry: node_rules.access == Access::Restricted,
        }
    }
}

fn mark_restricted_entries(network: &mut RoadNetwork) {
    let mut has_public_edge = vec![false; network.junction_count as usize];
    for edge in network
        .edges
        .iter()
        .filter(|edge| !edge.rules.is_restricted)
    {
        has_public_edge[edge.start.junction as usize] = true;
        has_public_edge[edge.end.junction as usize] = true;
    }
    for edge in network
        .edges
        .iter_mut()
        .filter(|edge| edge.rules.is_restricted)
    {
        for end in [&mut edge.start, &mut edge.end] {
            end.is_restricted_entry |= has_public_edge[end.junction as usize];
        }
    }
}
