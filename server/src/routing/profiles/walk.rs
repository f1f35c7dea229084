use super::access::{Access, get_access};
use super::{RoadClass, WayRules};
use crate::routing::osm::Tags;
use crate::routing::travel_mode::TravelMode;

const WALKING_SPEED_KMH: f32 = 5.0;
const STAIRS_SPEED_KMH: f32 = 2.5;
const CLIMBING_GRADES: &[&str] = &[
    "demanding_mountain_hiking",
    "alpine_hiking",
    "demanding_alpine_hiking",
    "difficult_alpine_hiking",
];

/// Returns the cost factor and the access without tags.
fn get_highway_defaults(highway: &str) -> Option<(f32, Access)> {
    Some(match highway {
        "footway" | "pedestrian" | "living_street" | "residential" | "steps" | "path"
        | "cycleway" | "corridor" | "elevator" | "platform" | "unclassified" | "road"
        | "tertiary" | "tertiary_link" | "secondary" | "secondary_link" | "primary"
        | "primary_link" => (1.0, Access::Allowed),
        "service" | "track" | "bridleway" | "trunk" | "trunk_link" => (1.1, Access::Allowed),
        "motorway" | "motorway_link" | "busway" => (1.1, Access::Forbidden),
        _ => return None,
    })
}

pub fn get_way_rules(tags: &Tags) -> Option<WayRules> {
    let highway = tags.get("highway")?;
    let (cost_factor, highway_access) = get_highway_defaults(highway)?;
    let default_access = if tags.has_value("motorroad", &["yes"]) {
        Access::Forbidden
    } else {
        highway_access
    };
    let access = get_access(TravelMode::Walk, tags, default_access);
    if access == Access::Forbidden || tags.has_value("sac_scale", CLIMBING_GRADES) {
        return None;
    }

    let is_stairs = highway == "steps";
    let speed_kmh = if is_stairs {
        STAIRS_SPEED_KMH
    } else {
        WALKING_SPEED_KMH
    };
    let is_step_free = if is_stairs {
        tags.has_value("ramp:wheelchair", &["yes"])
    } else {
        !tags.has_value("wheelchair", &["no"])
    };
    Some(WayRules {
        forward_speed_kmh: (!tags.has_value("oneway:foot", &["-1"])).then_some(speed_kmh),
        backward_speed_kmh: (!tags.has_value("oneway:foot", &["yes"])).then_some(speed_kmh),
        cost_factor,
        class: RoadClass::Local,
        is_restricted: access == Access::Restricted,
        is_step_free,
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_rules(tags: &str) -> Option<WayRules> {
        get_way_rules(&Tags::parse(tags))
    }

    #[test]
    fn ways_that_pedestrians_cannot_use_have_no_rules() {
        for tags in [
            "highway=motorway",
            "highway=trunk motorroad=yes",
            "highway=primary foot=no",
            "highway=path sac_scale=alpine_hiking",
        ] {
            assert_eq!(get_rules(tags), None, "{tags}");
        }
    }

    #[test]
    fn a_foot_tag_opens_a_way_that_is_closed_to_others() {
        assert!(get_rules("highway=service access=no foot=yes").is_some());
    }

    #[test]
    fn stairs_are_step_free_only_with_a_wheelchair_ramp() {
        let is_step_free = |tags| get_rules(tags).map(|rules| rules.is_step_free);
        assert_eq!(is_step_free("highway=steps"), Some(false));
        assert_eq!(
            is_step_free("highway=steps ramp:wheelchair=yes"),
            Some(true)
        );
    }
}
