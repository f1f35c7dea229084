//! Parsers for single cells. `Ok(None)` means unknown; an error says what was expected.

use std::sync::LazyLock;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use regex::Regex;
use strum::VariantArray;

use super::field::normalize_key;
use crate::shelters::model::{OperatingStatus, ShelterStatus};

pub type Parsed<T> = Result<Option<T>, &'static str>;

/// A whole number, with optional thousands separators and an optional zero fraction.
static WHOLE_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^([0-9]{1,3}(?:[,.' ][0-9]{3})+|[0-9]+)(?:[.,]0+)?$")
        .expect("the pattern is valid")
});

/// Trims `text` and replaces each run of whitespace or control characters with one space.
pub fn clean_text(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .join(" ")
}

/// Whether `text` is blank or one of the placeholders that exports use for a missing value.
pub fn is_unknown(text: &str) -> bool {
    matches!(
        normalize_key(text).as_str(),
        "" | "unk" | "unknown" | "na" | "nan" | "null" | "tbd"
    )
}

pub fn parse_boolean(text: &str) -> Parsed<bool> {
    match normalize_key(text).as_str() {
        "yes" | "y" | "true" | "t" | "1" | "x" => Ok(Some(true)),
        "no" | "n" | "false" | "f" | "0" => Ok(Some(false)),
        "none" => Ok(None),
        _ => Err("yes or no"),
    }
}

/// Also reads FEMA's pet accommodation codes, and the `P` that Hawaii's lists use.
pub fn parse_pets(text: &str) -> Parsed<bool> {
    match normalize_key(text).as_str() {
        "cohabit" | "onsite" | "p" => Ok(Some(true)),
        "none" => Ok(Some(false)),
        _ => parse_boolean(text),
    }
}

/// Also reads the `S` that Hawaii's lists use.
pub fn parse_special_needs(text: &str) -> Parsed<bool> {
    if normalize_key(text) == "s" {
        Ok(Some(true))
    } else {
        parse_boolean(text)
    }
}

pub fn parse_count(text: &str) -> Parsed<i32> {
    WHOLE_NUMBER
        .captures(text)
        .and_then(|captures| normalize_key(&captures[1]).parse().ok())
        .map(Some)
        .ok_or("a whole number")
}

/// Registries write 0 and 1 for an unknown capacity.
pub fn parse_capacity(text: &str) -> Parsed<i32> {
    Ok(parse_count(text)?.filter(|&capacity| capacity > 1))
}

/// Drops the zero fraction that spreadsheets add to a numeric id or ZIP code.
pub fn trim_zero_fraction(text: &str) -> &str {
    match text.split_once(['.', ',']) {
        Some((whole, "0" | "00")) if whole.bytes().all(|byte| byte.is_ascii_digit()) => whole,
        _ => text,
    }
}

pub fn parse_operating_status(text: &str) -> Parsed<OperatingStatus> {
    match normalize_key(text).as_str() {
        "alert" | "candidate" => Ok(Some(OperatingStatus::Standby)),
        "inactive" => Ok(Some(OperatingStatus::Closed)),
        // A `status` column may hold the verification status instead.
        _ if find_variant::<ShelterStatus>(text).is_some() => Ok(None),
        _ => find_variant(text)
            .map(Some)
            .ok_or("open, full, closed or standby"),
    }
}

pub fn parse_time(text: &str) -> Parsed<DateTime<Utc>> {
    text.parse()
        .map(Some)
        .map_err(|_| "an RFC 3339 time, such as 2025-09-11T14:00:00Z")
}

/// The variant whose name equals `text`, ignoring letter case, spaces and punctuation.
pub fn find_variant<T: VariantArray + ToString + Copy>(text: &str) -> Option<T> {
    let key = normalize_key(text);
    T::VARIANTS
        .iter()
        .copied()
        .find(|variant| normalize_key(&variant.to_string()) == key)
}

pub fn split_list(text: &str) -> impl Iterator<Item = &str> {
    text.split([',', ';', '|'])
        .map(str::trim)
        .filter(|item| !item.is_empty())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn counts_accept_the_number_formats_of_spreadsheets() {
        for text in [
            "1200", "1,200", "1.200", "1 200", "1'200", "1200.0", "1,200.00", "1200,0",
        ] {
            assert_eq!(parse_count(text), Ok(Some(1200)), "{text}");
        }
    }

    #[test]
    fn counts_reject_fractions_ranges_negatives_and_overflow() {
        for text in ["12.5", "100-200", "-4", "99999999999"] {
            assert!(parse_count(text).is_err(), "{text}");
        }
    }

    #[test]
    fn none_means_no_for_pets_and_unknown_elsewhere() {
        assert_eq!(parse_pets("NONE"), Ok(Some(false)));
        assert_eq!(parse_boolean("None"), Ok(None));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(20), ..ProptestConfig::default() })]

        #[test]
        fn counts_round_trip(count in 0..i32::MAX) {
            prop_assert_eq!(parse_count(&count.to_string()), Ok(Some(count)));
        }

        #[test]
        fn clean_text_is_idempotent_and_has_no_control_characters(text in any::<Vec<char>>()) {
            let cleaned = clean_text(&String::from_iter(text));
            prop_assert!(!cleaned.contains(char::is_control));
            prop_assert_eq!(clean_text(&cleaned), cleaned);
        }
    }
}
