use super::access::{Access, get_access};
use crate::routing::osm::Tags;
use crate::routing::travel_mode::TravelMode;

const TRAFFIC_SIGNAL_DELAY_SECONDS: f32 = 4.0;
const GATE_DELAY_SECONDS: f32 = 15.0;

const WALLS: &[&str] = &["wall", "fence", "hedge", "retaining_wall", "debris"];
const GATES: &[&str] = &[
    "gate",
    "lift_gate",
    "swing_gate",
    "sliding_gate",
    "toll_booth",
    "border_control",
];
/// Any barrier that is neither one of these nor a gate stops cars.
const DRIVABLE_BARRIERS: &[&str] = &["no", "entrance", "cattle_grid", "height_restrictor", "kerb"];
const STEP_BARRIERS: &[&str] = &[
    "step",
    "stile",
    "turnstile",
    "full-height_turnstile",
    "kissing_gate",
];

/// How one travel mode may pass through a node.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct NodeRules {
    pub access: Access,
    pub delay_seconds: f32,
    pub is_step_free: bool,
}

impl NodeRules {
    pub const UNOBSTRUCTED: Self = Self {
        access: Access::Allowed,
        delay_seconds: 0.0,
        is_step_free: true,
    };
}

pub fn get_node_rules(mode: TravelMode, tags: &Tags) -> NodeRules {
    let Some(barrier) = tags.get("barrier") else {
        let is_signal =
            mode == TravelMode::Drive && tags.has_value("highway", &["traffic_signals"]);
        return NodeRules {
            delay_seconds: if is_signal {
                TRAFFIC_SIGNAL_DELAY_SECONDS
            } else {
                0.0
            },
            ..NodeRules::UNOBSTRUCTED
        };
    };

    let is_gate = GATES.contains(&barrier);
    let is_passable = match mode {
        TravelMode::Walk => !WALLS.contains(&barrier),
        TravelMode::Drive => is_gate || DRIVABLE_BARRIERS.contains(&barrier),
    };
    let default_access = if is_passable && !tags.has_value("locked", &["yes"]) {
        Access::Allowed
    } else {
        Access::Forbidden
    };
    let has_step = STEP_BARRIERS.contains(&barrier)
        || tags.has_value("kerb", &["raised"])
        || tags.has_value("wheelchair", &["no"]);
    NodeRules {
        access: get_access(mode, tags, default_access),
        delay_seconds: if is_gate && mode == TravelMode::Drive {
            GATE_DELAY_SECONDS
        } else {
            0.0
        },
        is_step_free: mode == TravelMode::Drive || !has_step,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_accesses(tags: &str) -> [Access; 2] {
        [TravelMode::Walk, TravelMode::Drive]
            .map(|mode| get_node_rules(mode, &Tags::parse(tags)).access)
    }

    #[test]
    fn a_bollard_stops_cars_only() {
        assert_eq!(
            get_accesses("barrier=bollard"),
            [Access::Allowed, Access::Forbidden]
        );
    }

    #[test]
    fn a_locked_gate_stops_both_modes() {
        assert_eq!(
            get_accesses("barrier=gate locked=yes"),
            [Access::Forbidden; 2]
        );
    }

    #[test]
    fn a_gate_follows_its_access_tags() {
        assert_eq!(
            get_accesses("barrier=gate access=private foot=yes"),
            [Access::Allowed, Access::Restricted]
        );
    }

    #[test]
    fn a_stile_is_not_step_free() {
        assert!(!get_node_rules(TravelMode::Walk, &Tags::parse("barrier=stile")).is_step_free);
    }
}
