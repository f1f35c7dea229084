use crate::routing::osm::Tags;
use crate::routing::travel_mode::TravelMode;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Access {
    Allowed,
    Restricted,
    Forbidden,
}

/// Keys that name the mode, most specific first.
fn get_mode_keys(mode: TravelMode) -> &'static [&'static str] {
    match mode {
        TravelMode::Walk => &["foot"],
        TravelMode::Drive => &["motorcar", "motor_vehicle", "vehicle"],
    }
}

fn parse_access_value(value: &str) -> Option<Access> {
    match value.trim() {
        "yes" | "designated" | "permissive" | "official" | "public" => Some(Access::Allowed),
        "private" | "destination" | "customers" | "delivery" | "permit" | "residents" => {
            Some(Access::Restricted)
        }
        "no" | "emergency" | "military" | "agricultural" | "forestry" | "psv" | "bus"
        | "use_sidepath" => Some(Access::Forbidden),
        _ => None,
    }
}

/// Of a semicolon-separated list, the most permissive value applies.
pub fn get_key_access(tags: &Tags, key: &str) -> Option<Access> {
    tags.get(key)?
        .split(';')
        .filter_map(parse_access_value)
        .min()
}

/// Returns the access that the tags give to `mode` by name.
pub fn get_mode_access(mode: TravelMode, tags: &Tags) -> Option<Access> {
    get_mode_keys(mode)
        .iter()
        .find_map(|key| get_key_access(tags, key))
}

/// A tag that names `mode` overrides everything. The general `access` tag can only narrow
/// `default_access`: `access=yes` does not open a footway to cars.
pub fn get_access(mode: TravelMode, tags: &Tags, default_access: Access) -> Access {
    get_mode_access(mode, tags).unwrap_or_else(|| {
        let general_access = get_key_access(tags, "access").unwrap_or(Access::Allowed);
        general_access.max(default_access)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_drive_access(tags: &str) -> Access {
        get_access(TravelMode::Drive, &Tags::parse(tags), Access::Allowed)
    }

    #[test]
    fn the_most_specific_key_wins() {
        assert_eq!(
            get_drive_access("access=no vehicle=private motorcar=yes"),
            Access::Allowed
        );
    }

    #[test]
    fn a_list_takes_its_most_permissive_value() {
        assert_eq!(
            get_drive_access("access=agricultural;destination"),
            Access::Restricted
        );
    }

    #[test]
    fn an_unknown_value_falls_through_to_the_next_key() {
        assert_eq!(
            get_drive_access("motorcar=unknown access=no"),
            Access::Forbidden
        );
    }

    #[test]
    fn general_access_does_not_widen_the_default() {
        let tags = Tags::parse("access=yes");
        assert_eq!(
            get_access(TravelMode::Drive, &tags, Access::Forbidden),
            Access::Forbidden
        );
    }
}
