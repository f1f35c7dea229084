use std::ops::RangeInclusive;

const KILOMETERS_PER_MILE: f32 = 1.609_344;
const PLAUSIBLE_SPEEDS_KMH: RangeInclusive<f32> = 3.0..=150.0;

/// Parses a `maxspeed` value to km/h. Of a semicolon-separated list, the lowest speed applies.
/// Returns `None` for symbolic values such as `signals` and for implausible numbers.
pub fn parse_maxspeed(value: &str) -> Option<f32> {
    value
        .split(';')
        .filter_map(parse_speed)
        .min_by(f32::total_cmp)
}

fn parse_speed(text: &str) -> Option<f32> {
    let text = text.trim();
    let unit_index = text.find(char::is_alphabetic).unwrap_or(text.len());
    let (number, unit) = text.split_at(unit_index);
    let unit_factor = match unit.to_ascii_lowercase().as_str() {
        "" | "km/h" | "kmh" | "kph" => 1.0,
        "mph" => KILOMETERS_PER_MILE,
        _ => return None,
    };
    let speed_kmh = number.trim().parse::<f32>().ok()? * unit_factor;
    PLAUSIBLE_SPEEDS_KMH
        .contains(&speed_kmh)
        .then_some(speed_kmh)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn a_number_without_a_unit_is_kmh() {
        assert_eq!(parse_maxspeed("50"), Some(50.0));
        assert_eq!(parse_maxspeed("50 km/h"), Some(50.0));
    }

    #[test]
    fn mph_is_converted() {
        for value in ["25 mph", "25mph", "25 MPH"] {
            assert_eq!(parse_maxspeed(value).map(f32::round), Some(40.0), "{value}");
        }
    }

    #[test]
    fn a_list_takes_its_lowest_speed() {
        assert_eq!(parse_maxspeed("60;40"), Some(40.0));
    }

    #[test]
    fn symbolic_and_implausible_values_are_ignored() {
        for value in ["none", "signals", "US:urban", "0", "-30", "900", "NaN", ""] {
            assert_eq!(parse_maxspeed(value), None, "{value}");
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn any_text_gives_a_plausible_speed_or_none(value in "[0-9 .;-]{0,6}(mph|\\PC{0,4})") {
            prop_assert!(parse_maxspeed(&value).is_none_or(|speed| PLAUSIBLE_SPEEDS_KMH.contains(&speed)));
        }
    }
}
