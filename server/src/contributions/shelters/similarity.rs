//! Decides whether two shelter names probably name the same building.

use std::collections::BTreeSet;

const MIN_BIGRAM_SIMILARITY: f64 = 0.6;

/// True if the words of one name are all in the other, or if the two are spelled almost alike.
/// Case, accents, punctuation and word order are ignored.
pub fn are_names_similar(first_name: &str, second_name: &str) -> bool {
    let first_words = split_words(first_name);
    let second_words = split_words(second_name);
    if first_words.is_empty() || second_words.is_empty() {
        return first_name == second_name;
    }

    first_words.is_subset(&second_words)
        || second_words.is_subset(&first_words)
        || strsim::sorensen_dice(
            &String::from_iter(first_words),
            &String::from_iter(second_words),
        ) >= MIN_BIGRAM_SIMILARITY
}

fn split_words(name: &str) -> BTreeSet<String> {
    deunicode::deunicode(name)
        .to_lowercase()
        .replace(['\'', '`'], "")
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn variants_of_one_name_are_similar() {
        for (first_name, second_name) in [
            ("Kawela Middle School", "KAWELA MIDDLE SCHOOL"),
            ("Kawela Middle School", "Kawela Middle School Gym"),
            ("Kawela Middle School", "Kawela Midle Scool"),
            ("St. Mary's Church", "Saint Marys Church"),
            ("Iglesia San José", "San Jose\u{301} (iglesia)"),
        ] {
            assert!(are_names_similar(first_name, second_name), "{second_name}");
        }
    }

    #[test]
    fn names_of_different_buildings_are_not_similar() {
        for (first_name, second_name) in [
            ("Kawela Middle School", "Harbor Chapel Hall"),
            ("Public Library", "Public Pool"),
            ("???", "Harbor Chapel Hall"),
        ] {
            assert!(!are_names_similar(first_name, second_name), "{second_name}");
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn a_name_is_similar_to_itself(name in "\\PC{3,80}") {
            prop_assert!(are_names_similar(&name, &name));
        }

        #[test]
        fn similarity_is_symmetric(first_name in "[a-d ]{3,12}", second_name in "[a-d ]{3,12}") {
            prop_assert_eq!(
                are_names_similar(&first_name, &second_name),
                are_names_similar(&second_name, &first_name)
            );
        }
    }
}
