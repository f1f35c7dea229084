use super::access::{Access, get_access, get_key_access};
use super::maxspeed::parse_maxspeed;
use super::{RoadClass, WayRules};
use crate::routing::osm::Tags;
use crate::routing::travel_mode::TravelMode;

const UNPAVED_SURFACES: &[&str] = &[
    "unpaved", "gravel", "dirt", "earth", "ground", "grass", "sand", "mud",
];
const UNPAVED_SPEED_KMH: f32 = 25.0;
const ROUNDABOUT_SPEED_KMH: f32 = 30.0;
const PARKING_SPEED_KMH: f32 = 12.0;

/// Returns the class, the speed in km/h without a `maxspeed` tag, and the access without tags.
fn get_highway_defaults(highway: &str) -> Option<(RoadClass, f32, Access)> {
    use Access::{Allowed, Forbidden, Restricted};
    Some(match highway {
        "motorway" => (RoadClass::Motorway, 97.0, Allowed),
        "motorway_link" => (RoadClass::Motorway, 64.0, Allowed),
        "trunk" => (RoadClass::Trunk, 80.0, Allowed),
        "trunk_link" => (RoadClass::Trunk, 56.0, Allowed),
        "primary" => (RoadClass::Primary, 64.0, Allowed),
        "primary_link" => (RoadClass::Primary, 48.0, Allowed),
        "secondary" => (RoadClass::Secondary, 56.0, Allowed),
        "secondary_link" => (RoadClass::Secondary, 40.0, Allowed),
        "tertiary" => (RoadClass::Tertiary, 48.0, Allowed),
        "tertiary_link" => (RoadClass::Tertiary, 32.0, Allowed),
        "unclassified" | "road" => (RoadClass::Local, 40.0, Allowed),
        "residential" => (RoadClass::Local, 32.0, Allowed),
        "living_street" => (RoadClass::Local, 16.0, Allowed),
        "service" => (RoadClass::Service, 20.0, Allowed),
        "track" => (RoadClass::Service, 10.0, Restricted),
        "pedestrian" | "busway" => (RoadClass::Service, 10.0, Forbidden),
        _ => return None,
    })
}

/// Drivers prefer major roads to a slightly faster route through side streets and car parks.
fn get_cost_factor(class: RoadClass) -> f32 {
    match class {
        RoadClass::Service => 1.6,
        RoadClass::Local => 1.2,
        RoadClass::Tertiary => 1.1,
        RoadClass::Secondary => 1.05,
        RoadClass::Primary | RoadClass::Trunk | RoadClass::Motorway => 1.0,
    }
}

fn is_roundabout(tags: &Tags) -> bool {
    tags.has_value("junction", &["roundabout", "circular"])
}

fn get_speed_cap_kmh(tags: &Tags) -> f32 {
    if tags.has_value("service", &["parking_aisle", "driveway", "drive-through"]) {
        PARKING_SPEED_KMH
    } else if tags.has_value("surface", UNPAVED_SURFACES) {
        UNPAVED_SPEED_KMH
    } else if is_roundabout(tags) {
        ROUNDABOUT_SPEED_KMH
    } else {
        f32::INFINITY
    }
}

/// Returns whether the forward and the backward direction are open.
fn get_open_directions(tags: &Tags) -> (bool, bool) {
    match tags.get_first(&["oneway:motorcar", "oneway:motor_vehicle", "oneway"]) {
        Some("yes" | "true" | "1") => (true, false),
        Some("-1" | "reverse") => (false, true),
        // The open direction depends on the time of day, which the graph does not model.
        Some("reversible") => (false, false),
        Some(_) => (true, true),
        None => {
            let is_implied_oneway = is_roundabout(tags) || tags.has_value("highway", &["motorway"]);
            (true, !is_implied_oneway)
        }
    }
}

pub fn get_way_rules(tags: &Tags) -> Option<WayRules> {
    let (class, default_speed_kmh, default_access) = get_highway_defaults(tags.get("highway")?)?;
    let access = get_access(TravelMode::Drive, tags, default_access);
    if access == Access::Forbidden
        || tags.has_value("area", &["yes"])
        || tags.has_value("service", &["emergency_access"])
    {
        return None;
    }

    let get_speed_kmh = |is_open: bool, maxspeed_key: &str, access_key: &str| {
        let is_forbidden = get_key_access(tags, access_key) == Some(Access::Forbidden);
        let speed_kmh = tags
            .get_first(&[maxspeed_key, "maxspeed"])
            .and_then(parse_maxspeed)
            .unwrap_or(default_speed_kmh);
        (is_open && !is_forbidden).then(|| speed_kmh.min(get_speed_cap_kmh(tags)))
    };
    let (is_forward_open, is_backward_open) = get_open_directions(tags);
    let rules = WayRules {
        forward_speed_kmh: get_speed_kmh(
            is_forward_open,
            "maxspeed:forward",
            "motor_vehicle:forward",
        ),
        backward_speed_kmh: get_speed_kmh(
            is_backward_open,
            "maxspeed:backward",
            "motor_vehicle:backward",
        ),
        cost_factor: get_cost_factor(class),
        class,
        is_restricted: access == Access::Restricted,
        is_step_free: true,
    };
    (rules.forward_speed_kmh.is_some() || rules.backward_speed_kmh.is_some()).then_some(rules)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_speeds(tags: &str) -> Option<(Option<f32>, Option<f32>)> {
        get_way_rules(&Tags::parse(tags))
            .map(|rules| (rules.forward_speed_kmh, rules.backward_speed_kmh))
    }

    #[test]
    fn the_road_class_gives_the_default_speed() {
        assert_eq!(
            get_speeds("highway=residential"),
            Some((Some(32.0), Some(32.0)))
        );
    }

    #[test]
    fn directional_maxspeed_overrides_maxspeed() {
        assert_eq!(
            get_speeds("highway=primary maxspeed=70 maxspeed:backward=50"),
            Some((Some(70.0), Some(50.0)))
        );
    }

    #[test]
    fn motorways_and_roundabouts_are_oneway_by_default() {
        assert_eq!(get_speeds("highway=motorway"), Some((Some(97.0), None)));
        assert_eq!(
            get_speeds("highway=primary junction=roundabout"),
            Some((Some(30.0), None))
        );
    }

    #[test]
    fn a_reversed_oneway_opens_the_backward_direction_only() {
        assert_eq!(
            get_speeds("highway=residential oneway=-1"),
            Some((None, Some(32.0)))
        );
    }

    #[test]
    fn ways_that_cars_cannot_use_have_no_rules() {
        for tags in [
            "highway=footway",
            "highway=construction",
            "highway=pedestrian",
            "highway=primary motor_vehicle=no",
            "highway=primary oneway=reversible",
            "highway=service service=emergency_access",
        ] {
            assert_eq!(get_speeds(tags), None, "{tags}");
        }
    }
}
