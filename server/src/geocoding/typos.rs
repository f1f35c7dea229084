//! Rewrites a query in every way that corrects one typo.

use std::iter::once;
use std::ops::{Range, RangeInclusive};

use super::ranking::Pattern;

const CORRECTED_WORD_LENGTHS: RangeInclusive<usize> = 2..=24;

/// `patterns` with one wrong letter, one missing space or one extra space corrected. `find_word`
/// returns a word if it is indexed. Numbers are never corrected.
pub fn list_corrected_queries<'a>(
    words: &[String],
    patterns: &[Pattern<'a>],
    find_word: impl Fn(&str) -> Option<&'a str>,
) -> Vec<Vec<Pattern<'a>>> {
    let mut queries = Vec::new();
    let mut add_query = |replaced: Range<usize>, replacement: &[Pattern<'a>]| {
        queries.push(
            [
                &patterns[..replaced.start],
                replacement,
                &patterns[replaced.end..],
            ]
            .concat(),
        );
    };
    let find_pattern = |word: &str| find_word(word).map(Pattern::from_word);

    for (index, word) in words.iter().enumerate() {
        if word.starts_with(|first: char| first.is_ascii_digit()) {
            continue;
        }
        if let Some(joined) = words
            .get(index + 1)
            .and_then(|next| find_pattern(&format!("{word}{next}")))
        {
            add_query(index..index + 2, &[joined]);
        }
        if !CORRECTED_WORD_LENGTHS.contains(&word.len()) {
            continue;
        }
        let corrections = list_single_edits(word)
            .iter()
            .filter_map(|edit| find_word(edit))
            .collect();
        add_query(
            index..index + 1,
            &[Pattern {
                words: corrections,
                prefix: None,
            }],
        );
        for (head, tail) in (2..word.len() - 1).map(|split_index| word.split_at(split_index)) {
            if let (Some(head), Some(tail)) = (find_pattern(head), find_pattern(tail)) {
                add_query(index..index + 1, &[head, tail]);
            }
        }
    }
    queries
}

/// Every other word that one deleted, swapped, replaced or inserted letter makes of an ASCII word.
fn list_single_edits(word: &str) -> Vec<String> {
    const LETTERS: &str = "abcdefghijklmnopqrstuvwxyz";
    let letters = (0..LETTERS.len()).map(|index| &LETTERS[index..=index]);
    let mut edits = Vec::new();
    for index in 0..=word.len() {
        let (head, tail) = word.split_at(index);
        edits.extend(letters.clone().map(|letter| [head, letter, tail].concat()));
        if let Some((first, rest)) = tail.split_at_checked(1) {
            edits.extend(
                letters
                    .clone()
                    .chain(once(""))
                    .map(|letter| [head, letter, rest].concat()),
            );
            edits.extend(
                rest.split_at_checked(1)
                    .map(|(second, rest)| [head, second, first, rest].concat()),
            );
        }
    }
    edits.retain(|edit| edit != word);
    edits
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(24), ..ProptestConfig::default() })]

        #[test]
        fn single_edits_are_the_words_at_edit_distance_one(word in "[a-c]{1,4}", other in "[a-c]{1,4}") {
            let is_listed = list_single_edits(&word).contains(&other);
            prop_assert_eq!(is_listed, strsim::osa_distance(&word, &other) == 1);
        }
    }
}
