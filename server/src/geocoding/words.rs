//! Splits names and queries into comparable words.

/// Words in one group match each other.
#[rustfmt::skip]
const ABBREVIATIONS: [&[&str]; 20] = [
    &["st", "saint", "street"], &["ste", "sainte"], &["ft", "fort"], &["mt", "mount"],
    &["n", "north"], &["s", "south"], &["e", "east"], &["w", "west"],
    &["ave", "avenue"], &["blvd", "boulevard"], &["rd", "road"], &["dr", "drive"],
    &["hwy", "highway"], &["ln", "lane"], &["pl", "place"], &["pkwy", "parkway"],
    &["elem", "elementary"], &["sch", "school"], &["ctr", "center", "centre"], &["hts", "heights"],
];

/// Lowercase ASCII words. Accents, apostrophes and periods are dropped.
pub fn split_words(text: &str) -> Vec<String> {
    deunicode::deunicode_with_tofu(text, " ")
        .to_ascii_lowercase()
        .replace(['\'', '`', '.'], "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// The word itself and its abbreviated or spelled-out forms.
pub fn list_equivalents(word: &str) -> Vec<&str> {
    let group = ABBREVIATIONS.iter().find(|group| group.contains(&word));
    group.map_or_else(|| vec![word], |group| group.to_vec())
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn accents_case_and_unicode_form_do_not_matter() {
        for text in ["Mayagüez", "MAYAGUEZ", "Mayague\u{308}z"] {
            assert_eq!(split_words(text), ["mayaguez"], "{text}");
        }
    }

    #[test]
    fn apostrophes_and_the_okina_join_a_word() {
        assert_eq!(
            split_words("O’Fallon Kāneʻohe Wai‘anae"),
            ["ofallon", "kaneohe", "waianae"]
        );
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(23), ..ProptestConfig::default() })]

        #[test]
        fn words_are_lowercase_ascii(text in ".*") {
            let is_plain = |byte: u8| byte.is_ascii_lowercase() || byte.is_ascii_digit();
            prop_assert!(split_words(&text).concat().bytes().all(is_plain));
        }
    }
}
