//! Resolves turn restrictions to the sequences of directed edges that a car may not follow.

use std::collections::HashMap;

use itertools::Itertools;

use super::network::{DirectedEdge, RoadNetwork};
use crate::routing::osm::{RestrictionKind, TurnRestriction, Via};

/// Bounds the search along the `via` ways of one restriction.
const MAX_VIA_EDGE_COUNT: usize = 24;

type Sequence = Vec<DirectedEdge>;

struct Resolver<'a> {
    network: &'a RoadNetwork,
    outgoing_edges: &'a [Vec<DirectedEdge>],
    edges_by_way_id: HashMap<i64, Vec<DirectedEdge>>,
}

/// A restriction whose members are missing or do not connect is ignored.
pub fn list_forbidden_sequences(
    network: &RoadNetwork,
    outgoing_edges: &[Vec<DirectedEdge>],
    restrictions: &[TurnRestriction],
) -> Vec<Sequence> {
    let resolver = Resolver {
        network,
        outgoing_edges,
        edges_by_way_id: network
            .list_directed_edges()
            .into_group_map_by(|directed| network.get_edge(directed.edge).osm_way_id),
    };
    restrictions
        .iter()
        .flat_map(|restriction| {
            let sequences = resolver.list_described_sequences(restriction);
            match restriction.kind {
                RestrictionKind::Prohibitory => sequences,
                RestrictionKind::Mandatory => resolver.list_deviations(&sequences),
            }
        })
        .collect()
}

impl Resolver<'_> {
    fn get_way_id(&self, directed: DirectedEdge) -> i64 {
        self.network.get_edge(directed.edge).osm_way_id
    }

    fn list_successors(&self, directed: DirectedEdge) -> &[DirectedEdge] {
        &self.outgoing_edges[self.network.get_exit(directed).junction as usize]
    }

    /// Lists the sequences that lead from a `from` way through `via` onto a `to` way.
    fn list_described_sequences(&self, restriction: &TurnRestriction) -> Vec<Sequence> {
        let mut pending: Vec<Sequence> = restriction
            .from_way_ids
            .iter()
            .filter_map(|way_id| self.edges_by_way_id.get(way_id))
            .flatten()
            .map(|&directed| vec![directed])
            .collect();
        let mut sequences = Vec::new();

        while let Some(prefix) = pending.pop() {
            let last = prefix[prefix.len() - 1];
            for &next in self.list_successors(last) {
                let sequence = [prefix.as_slice(), &[next]].concat();
                if self.is_described_sequence(restriction, &prefix, next) {
                    sequences.push(sequence);
                } else if let Via::Ways(way_ids) = &restriction.via
                    && way_ids.contains(&self.get_way_id(next))
                    && prefix.iter().all(|directed| directed.edge != next.edge)
                    && prefix.len() <= MAX_VIA_EDGE_COUNT
                {
                    pending.push(sequence);
                }
            }
        }
        sequences
    }

    fn is_described_sequence(
        &self,
        restriction: &TurnRestriction,
        prefix: &[DirectedEdge],
        next: DirectedEdge,
    ) -> bool {
        if !restriction.to_way_ids.contains(&self.get_way_id(next)) {
            return false;
        }
        let last = prefix[prefix.len() - 1];
        match &restriction.via {
            Via::Node(osm_id) => {
                let (_, exit_node) = self.network.get_end_nodes(last);
                // A restriction from a way onto itself describes the U-turn, not going straight on.
                let is_same_way = self.get_way_id(last) == self.get_way_id(next);
                self.network.get_node(exit_node).osm_id == *osm_id
                    && (!is_same_way || next.is_reverse_of(last))
            }
            Via::Ways(way_ids) => way_ids.iter().all(|&way_id| {
                prefix[1..]
                    .iter()
                    .any(|&directed| self.get_way_id(directed) == way_id)
            }),
        }
    }

    /// Lists the sequences that start like one of `required` and then leave all of them.
    fn list_deviations(&self, required: &[Sequence]) -> Vec<Sequence> {
        required
            .iter()
            .flat_map(|sequence| (1..sequence.len()).map(move |length| &sequence[..length]))
            .flat_map(|prefix| {
                self.list_successors(prefix[prefix.len() - 1])
                    .iter()
                    .map(move |&next| [prefix, &[next]].concat())
            })
            .filter(|candidate| {
                !required
                    .iter()
                    .any(|sequence| sequence.starts_with(candidate))
            })
            .collect()
    }
}
