//! Scores a place by how well it matches, how important it is and how near it is.

use geo::{Distance, Haversine, Point};

use super::words::list_equivalents;

const COVERAGE_WEIGHT: f32 = 20.0;
const WHOLE_NAME_BONUS: f32 = 20.0;
const FIRST_WORD_BONUS: f32 = 10.0;
/// Separates "Bluefield, Virginia" from Bluefield in West Virginia.
const REGION_BONUS: f32 = 10.0;
/// The state's code and the first word of its name.
const REGION_WORD_COUNT: usize = 2;
/// Separates "Springfield, MI" from Springfield in Missouri.
const CONTEXT_PREFIX_PENALTY: f32 = 15.0;
pub const TYPO_PENALTY: f32 = 30.0;

const IMPORTANCE_PER_POPULATION_DIGIT: f32 = 6.0;
const USA_IMPORTANCE: f32 = 8.0;
pub const NEIGHBORHOOD_IMPORTANCE: f32 = 33.0;
pub const STREET_IMPORTANCE: f32 = 20.0;
pub const SHELTER_IMPORTANCE: f32 = 20.0;

const PROXIMITY_WEIGHT: f32 = 20.0;
const HALF_PROXIMITY_METERS: f32 = 75_000.0;

/// What one word of a query accepts.
#[derive(Clone)]
pub struct Pattern<'a> {
    pub words: Vec<&'a str>,
    /// Set for the last word, which the user may still be typing.
    pub prefix: Option<&'a str>,
}

impl<'a> Pattern<'a> {
    pub fn from_word(word: &'a str) -> Self {
        Self {
            words: list_equivalents(word),
            prefix: None,
        }
    }

    fn equals(&self, word: &str) -> bool {
        self.words.contains(&word)
    }

    fn is_prefix_of(&self, word: &str) -> bool {
        self.prefix.is_some_and(|prefix| word.starts_with(prefix))
    }
}

/// `None` unless every pattern matches a word of the name, each word once, or else a word of the
/// context: the city, state and country. The first pattern must match the name. Both texts are
/// space-separated normalized words.
pub fn score_match(patterns: &[Pattern], name: &str, context: &str) -> Option<f32> {
    let mut matched_words = 0_u64;
    let mut matched_length = 0;
    let mut score = 0.0;

    for (pattern_index, pattern) in patterns.iter().enumerate() {
        let mut unmatched_words = name
            .split_ascii_whitespace()
            .zip(0..u64::BITS)
            .filter(move |(_, index)| matched_words & (1 << index) == 0);
        let mut context_words =
            if pattern_index == 0 { "" } else { context }.split_ascii_whitespace();

        if let Some((word, index)) = unmatched_words
            .clone()
            .find(|(word, _)| pattern.equals(word))
        {
            matched_words |= 1 << index;
            matched_length += word.len();
        } else if let Some(index) = context_words.clone().position(|word| pattern.equals(word)) {
            score = if index < REGION_WORD_COUNT {
                REGION_BONUS
            } else {
                score
            };
        } else if let Some((_, index)) =
            unmatched_words.find(|(word, _)| pattern.is_prefix_of(word))
        {
            matched_words |= 1 << index;
            matched_length += pattern.prefix.map_or(0, str::len);
        } else if context_words.any(|word| pattern.is_prefix_of(word)) {
            score -= CONTEXT_PREFIX_PENALTY;
        } else {
            return None;
        }
    }

    let name_length = name.bytes().filter(|&byte| byte != b' ').count();
    score += COVERAGE_WEIGHT * matched_length as f32 / name_length as f32;
    if matched_length == name_length {
        score += WHOLE_NAME_BONUS;
    }
    if matched_words & 1 == 1 {
        score += FIRST_WORD_BONUS;
    }
    Some(score)
}

pub fn score_population(population: u32, in_usa: bool) -> f32 {
    let digits = (population.max(1) as f32).log10();
    IMPORTANCE_PER_POPULATION_DIGIT * digits + if in_usa { USA_IMPORTANCE } else { 0.0 }
}

pub fn score_proximity(origin: Point, position: Point) -> f32 {
    PROXIMITY_WEIGHT / (1.0 + Haversine.distance(origin, position) as f32 / HALF_PROXIMITY_METERS)
}
