//! Reads a row's position from coordinate columns or from a location cell.

use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::columns::COORDINATE_FIELDS;
use super::field::Field;
use super::row::RowReader;
use super::values::clean_text;

/// `POINT (lon lat)`, `(lat, lon)` after an optional address, or a bare `lat, lon`.
static LOCATION_PATTERNS: LazyLock<[Regex; 3]> = LazyLock::new(|| {
    let number = r"[-+−]?[0-9]+(?:[.,][0-9]+)?°?";
    [
        format!(r"(?i)point\s*\(\s*(?<lon>{number})\s+(?<lat>{number})\s*\)"),
        format!(r"\(\s*(?<lat>{number})\s*[,;]\s*(?<lon>{number})\s*\)"),
        format!(r"^\s*(?<lat>{number})\s*[,;]\s*(?<lon>{number})\s*$"),
    ]
    .map(|pattern| Regex::new(&pattern).expect("the pattern is valid"))
});

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Position {
    pub lat: f64,
    pub lon: f64,
}

/// The first valid position in the row, or the reason why there is none.
pub fn read_position(row: &RowReader) -> Result<Position, String> {
    let column_pairs = COORDINATE_FIELDS
        .iter()
        .filter_map(|&(lat, lon)| Some((row.get_cell(lat)?, row.get_cell(lon)?)));
    let location_pair = row.get_cell(Field::Location).and_then(find_location_pair);

    let mut first_error = None;
    for (lat, lon) in column_pairs.chain(location_pair) {
        match parse_position(lat, lon) {
            Ok(position) => return Ok(position),
            Err(error) => first_error = first_error.or(Some(error)),
        }
    }
    Err(first_error.unwrap_or_else(|| "no coordinates".to_owned()))
}

/// The address lines that precede the coordinates in a location cell, joined with commas.
pub fn read_location_address(row: &RowReader) -> Option<String> {
    let cell = row.get_cell(Field::Location)?;
    let pair = LOCATION_PATTERNS
        .iter()
        .find_map(|pattern| pattern.find(cell))?;
    let lines = cell[..pair.start()].lines().map(clean_text);
    Some(lines.filter(|line| !line.is_empty()).join(", ")).filter(|address| !address.is_empty())
}

fn find_location_pair(cell: &str) -> Option<(&str, &str)> {
    let captures = LOCATION_PATTERNS
        .iter()
        .find_map(|pattern| pattern.captures(cell))?;
    Some((
        captures.name("lat")?.as_str(),
        captures.name("lon")?.as_str(),
    ))
}

fn parse_position(lat_text: &str, lon_text: &str) -> Result<Position, String> {
    let lat = parse_degrees(lat_text, 'N', 'S')
        .ok_or_else(|| format!("latitude \"{lat_text:.40}\" is not in decimal degrees"))?;
    let lon = parse_degrees(lon_text, 'E', 'W')
        .ok_or_else(|| format!("longitude \"{lon_text:.40}\" is not in decimal degrees"))?;

    if lat == 0.0 || lon == 0.0 {
        Err(format!(
            "latitude {lat}, longitude {lon}: 0 is a placeholder for a missing coordinate"
        ))
    } else if lat.abs() <= 90.0 && lon.abs() <= 180.0 {
        Ok(Position { lat, lon })
    } else if lon.abs() <= 90.0 && lat.abs() <= 180.0 {
        Err(format!(
            "latitude {lat} is outside -90 to 90; latitude and longitude may be swapped"
        ))
    } else {
        Err(format!(
            "latitude {lat}, longitude {lon} are not degrees; export in WGS 84 (EPSG:4326)"
        ))
    }
}

/// Accepts a decimal comma, a typographic minus, a degree sign and a hemisphere letter.
fn parse_degrees(text: &str, positive_hemisphere: char, negative_hemisphere: char) -> Option<f64> {
    let text = text
        .trim()
        .to_ascii_uppercase()
        .replace(',', ".")
        .replace(['−', '–'], "-");
    let hemispheres = [positive_hemisphere, negative_hemisphere];
    let number = text
        .trim_matches(hemispheres)
        .trim_matches(['°', ' ', '\'']);
    let degrees = number
        .parse::<f64>()
        .ok()
        .filter(|degrees| degrees.is_finite())?;
    let is_negative = text.starts_with(negative_hemisphere) || text.ends_with(negative_hemisphere);
    Some(if is_negative { -degrees.abs() } else { degrees })
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn hemisphere_letters_set_the_sign() {
        assert_eq!(
            parse_position("14.25° S", "W 170.5"),
            Ok(Position {
                lat: -14.25,
                lon: -170.5
            })
        );
    }

    #[test]
    fn well_known_text_lists_longitude_first() {
        assert_eq!(
            find_location_pair("POINT (-157.8 21.3)"),
            Some(("21.3", "-157.8"))
        );
    }

    #[test]
    fn not_a_number_is_rejected() {
        assert!(parse_position("inf", "-NaN").is_err());
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(21), ..ProptestConfig::default() })]

        #[test]
        fn decimal_commas_give_the_same_position(lat in 0.1..90.0, lon in -180.0..-0.1) {
            let format_degrees = |degrees: f64| degrees.to_string().replace('.', ",");
            let position = parse_position(&format_degrees(lat), &format_degrees(lon));
            prop_assert_eq!(position, Ok(Position { lat, lon }));
        }

        #[test]
        fn a_location_cell_gives_its_pair(address in "[A-Za-z0-9 ,\n]{0,40}", lat in 0.1..90.0f64, lon in -180.0..-0.1f64) {
            let (lat, lon) = (lat.to_string(), lon.to_string());
            let cell = format!("{address}\n({lat}, {lon})");
            prop_assert_eq!(find_location_pair(&cell), Some((lat.as_str(), lon.as_str())));
        }
    }
}
