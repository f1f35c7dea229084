//! The parts of an OpenStreetMap extract that routing and geocoding use.

mod places;
mod reader;
mod tags;
mod turn_restriction;

use std::collections::HashMap;

pub use self::reader::read_extract;
pub use self::tags::Tags;
pub use self::turn_restriction::{RestrictionKind, TurnRestriction, Via};
use super::graph::network::Position;
use super::profiles::{NodeRules, WayRules};
use super::travel_mode::{PerMode, TravelMode};
use crate::geocoding::LocalPlace;

pub struct Way {
    pub id: i64,
    pub node_ids: Vec<i64>,
    pub rules: PerMode<Option<WayRules>>,
}

#[derive(Default)]
pub struct Extract {
    /// The ways that at least one travel mode may use.
    pub ways: Vec<Way>,
    pub positions: HashMap<i64, Position>,
    /// Barriers and traffic signals, by node id.
    pub node_rules: HashMap<i64, PerMode<NodeRules>>,
    pub turn_restrictions: Vec<TurnRestriction>,
    pub places: Vec<LocalPlace>,
}

impl Extract {
    pub fn get_node_rules(&self, node_id: i64, mode: TravelMode) -> NodeRules {
        self.node_rules
            .get(&node_id)
            .map_or(NodeRules::UNOBSTRUCTED, |rules| rules[mode])
    }
}
