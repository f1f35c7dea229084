//! Rules that turn OpenStreetMap tags into permissions and speeds for each travel mode.

mod access;
mod drive;
mod maxspeed;
mod nodes;
mod walk;

use serde::{Deserialize, Serialize};

pub use self::access::Access;
pub use self::nodes::{NodeRules, get_node_rules};
use super::osm::Tags;
use super::travel_mode::TravelMode;

/// Ascending importance. Traffic on a lower class yields to traffic on a higher one.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize, Serialize)]
pub enum RoadClass {
    Service,
    Local,
    Tertiary,
    Secondary,
    Primary,
    Trunk,
    Motorway,
}

/// How one travel mode may use a way.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize)]
pub struct WayRules {
    /// Free-flow speed in the way's node order; `None` forbids that direction.
    pub forward_speed_kmh: Option<f32>,
    pub backward_speed_kmh: Option<f32>,
    /// Multiplies the search cost but not the reported duration.
    pub cost_factor: f32,
    pub class: RoadClass,
    /// Private or for local traffic only: usable to reach an endpoint, avoided otherwise.
    pub is_restricted: bool,
    pub is_step_free: bool,
}

/// Returns `None` when `mode` may not use the way.
pub fn get_way_rules(mode: TravelMode, tags: &Tags) -> Option<WayRules> {
    if tags.has_value("impassable", &["yes"]) || tags.has_value("smoothness", &["impassable"]) {
        return None;
    }
    match mode {
        TravelMode::Walk => walk::get_way_rules(tags),
        TravelMode::Drive => drive::get_way_rules(tags),
    }
}
