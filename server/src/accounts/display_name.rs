//! The only part of an account that other users see.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MIN_LENGTH: usize = 2;
const MAX_LENGTH: usize = 40;
const DEFAULT_NAME: &str = "Contributor";

/// 2 to 40 characters on one line, without surrounding or repeated white space.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(min_length = 2, max_length = 40)]
pub struct DisplayName(String);

impl DisplayName {
    /// Fits the name that an issuer supplied, which the user had no chance to correct.
    pub fn from_claim(name: Option<&str>) -> Self {
        let truncated: String = normalize_name(name.unwrap_or_default())
            .chars()
            .take(MAX_LENGTH)
            .collect();
        truncated
            .try_into()
            .unwrap_or_else(|_| Self(DEFAULT_NAME.to_owned()))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for DisplayName {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        let name = normalize_name(&name);
        if (MIN_LENGTH..=MAX_LENGTH).contains(&name.chars().count()) {
            Ok(Self(name))
        } else {
            Err(format!(
                "length must be between {MIN_LENGTH} and {MAX_LENGTH}"
            ))
        }
    }
}

fn normalize_name(name: &str) -> String {
    name.split(is_separator)
        .filter(|word| !word.is_empty())
        .join(" ")
}

/// Includes zero-width spaces and the bidirectional overrides that reorder neighbouring text.
fn is_separator(character: char) -> bool {
    character.is_whitespace()
        || character.is_control()
        || matches!(character, '\u{200B}' | '\u{FEFF}' | '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn collapses_white_space_and_control_characters() {
        let name = DisplayName::try_from(" Test\n\u{202E}user  1 ".to_owned());
        assert_eq!(name.as_ref().map(DisplayName::as_str), Ok("Test user 1"));
    }

    #[test]
    fn counts_characters_rather_than_bytes() {
        assert!(DisplayName::try_from("ñ".repeat(40)).is_ok());
        assert!(DisplayName::try_from("ñ".repeat(41)).is_err());
    }

    #[test]
    fn a_missing_claim_gives_the_default_name() {
        assert_eq!(DisplayName::from_claim(None).as_str(), DEFAULT_NAME);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn every_claim_gives_a_valid_name(claim in "(?s).{0,60}") {
            let name = DisplayName::from_claim(Some(&claim));
            prop_assert_eq!(DisplayName::try_from(name.0.clone()), Ok(name));
        }
    }
}
