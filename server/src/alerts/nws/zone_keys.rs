//! Zone keys: paths under `/zones`, such as `county/TXC201`. Only keys that match the patterns
//! here are ever requested, and always from the configured base URL.

use std::sync::LazyLock;

use regex::Regex;

/// State and territory FIPS codes with their postal abbreviations.
#[rustfmt::skip]
const STATES: [(&str, &str); 59] = [
    ("01", "AL"), ("02", "AK"), ("04", "AZ"), ("05", "AR"), ("06", "CA"), ("08", "CO"),
    ("09", "CT"), ("10", "DE"), ("11", "DC"), ("12", "FL"), ("13", "GA"), ("15", "HI"),
    ("16", "ID"), ("17", "IL"), ("18", "IN"), ("19", "IA"), ("20", "KS"), ("21", "KY"),
    ("22", "LA"), ("23", "ME"), ("24", "MD"), ("25", "MA"), ("26", "MI"), ("27", "MN"),
    ("28", "MS"), ("29", "MO"), ("30", "MT"), ("31", "NE"), ("32", "NV"), ("33", "NH"),
    ("34", "NJ"), ("35", "NM"), ("36", "NY"), ("37", "NC"), ("38", "ND"), ("39", "OH"),
    ("40", "OK"), ("41", "OR"), ("42", "PA"), ("44", "RI"), ("45", "SC"), ("46", "SD"),
    ("47", "TN"), ("48", "TX"), ("49", "UT"), ("50", "VT"), ("51", "VA"), ("53", "WA"),
    ("54", "WV"), ("55", "WI"), ("56", "WY"), ("60", "AS"), ("64", "FM"), ("66", "GU"),
    ("68", "MH"), ("69", "MP"), ("70", "PW"), ("72", "PR"), ("78", "VI"),
];

static ZONE_URL: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new("/zones/([a-z]{1,16}/[A-Z]{2}[CZ][0-9]{3})$").expect("the pattern is valid")
});
static SAME_CODE: LazyLock<Regex> =
    LazyLock::new(|| Regex::new("^[0-9]([0-9]{2})([0-9]{3})$").expect("the pattern is valid"));

pub fn parse_zone_url(url: &str) -> Option<String> {
    Some(ZONE_URL.captures(url)?[1].to_owned())
}

/// Returns the county zone of a SAME code. County 000 denotes the whole state. Marine codes have
/// no county.
pub fn parse_same_code(code: &str) -> Option<String> {
    let (_, [state_code, county_code]) = SAME_CODE.captures(code)?.extract();
    let (_, state) = STATES
        .iter()
        .find(|(fips_code, _)| *fips_code == state_code)?;
    Some(format!("county/{state}C{county_code}"))
}

/// Returns the postal abbreviation if `zone_key` denotes a whole state.
pub fn get_statewide_area(zone_key: &str) -> Option<&str> {
    zone_key.strip_prefix("county/")?.strip_suffix("C000")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_zone_url_keeps_its_type_and_drops_its_host() {
        assert_eq!(
            parse_zone_url("https://example.test/zones/fire/FLZ173").as_deref(),
            Some("fire/FLZ173")
        );
    }

    #[test]
    fn a_url_with_another_path_is_no_zone() {
        assert_eq!(
            parse_zone_url("https://example.test/zones/../alerts/FLZ173"),
            None
        );
    }

    #[test]
    fn a_same_code_for_part_of_a_county_maps_to_the_county() {
        assert_eq!(parse_same_code("348201").as_deref(), Some("county/TXC201"));
    }

    #[test]
    fn a_marine_same_code_has_no_county() {
        assert_eq!(parse_same_code("077330"), None);
    }
}
