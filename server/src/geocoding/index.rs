//! An inverted index from words to places.

use std::collections::{BTreeMap, HashMap};
use std::ops::Bound;
use std::sync::Arc;

use geo::Point;
use itertools::Itertools;
use uuid::Uuid;

use super::model::{Match, Place, PlaceKind};
use super::ranking::{Pattern, TYPO_PENALTY, score_match, score_proximity};
use super::typos::list_corrected_queries;
use super::words::split_words;

/// A shorter query has too many neighbors for a typo to be guessed.
const MIN_TYPO_QUERY_LENGTH: usize = 4;

#[derive(Clone, Copy)]
pub struct IndexLimits {
    pub min_prefix_length: usize,
    /// Of more places that contain a word, only this many nearest ones are scored.
    pub max_candidate_count: usize,
}

/// The city, state and country of an entry, shared by all entries there.
struct Locality {
    label: String,
    words: String,
}

struct Entry {
    kind: PlaceKind,
    name: Box<str>,
    name_words: Box<str>,
    locality: Arc<Locality>,
    importance: f32,
    shelter_id: Option<Uuid>,
}

/// Indexes into `PlaceIndex::entries`.
#[derive(Default)]
struct Postings {
    in_name: Vec<u32>,
    in_locality: Vec<u32>,
}

pub struct PlaceIndex {
    limits: IndexLimits,
    /// A removed entry leaves `None`, so that postings stay valid.
    entries: Vec<Option<Entry>>,
    /// Parallel to `entries`, and compact enough to scan for the nearest candidates.
    positions: Vec<Point>,
    postings: BTreeMap<String, Postings>,
    localities: HashMap<(String, String), Arc<Locality>>,
}

impl PlaceIndex {
    pub fn new(limits: IndexLimits) -> Self {
        Self {
            limits,
            entries: Vec::new(),
            positions: Vec::new(),
            postings: BTreeMap::new(),
            localities: HashMap::new(),
        }
    }

    /// `keywords` may follow the name in a query, as the locality may. Returns the entry's index.
    pub fn insert(&mut self, place: Place, keywords: &str, importance: f32) -> u32 {
        let entry_index = self.entries.len() as u32;
        let locality = self
            .localities
            .entry((place.locality, keywords.to_owned()))
            .or_insert_with_key(|(label, _)| {
                let words = split_words(&format!("{keywords} {label}"))
                    .into_iter()
                    .unique()
                    .join(" ");
                Arc::new(Locality {
                    label: label.clone(),
                    words,
                })
            });
        let name_words = split_words(&place.name);
        for word in &name_words {
            self.postings
                .entry(word.clone())
                .or_default()
                .in_name
                .push(entry_index);
        }
        for word in locality.words.split_ascii_whitespace() {
            self.postings
                .entry(word.to_owned())
                .or_default()
                .in_locality
                .push(entry_index);
        }
        self.positions.push(place.position);
        self.entries.push(Some(Entry {
            kind: place.kind,
            name: place.name.into(),
            name_words: name_words.join(" ").into(),
            locality: locality.clone(),
            importance,
            shelter_id: place.shelter_id,
        }));
        entry_index
    }

    pub fn remove(&mut self, entry_index: u32) {
        self.entries[entry_index as usize] = None;
    }

    pub fn get_place(&self, entry_index: u32) -> Option<Place> {
        let entry = self.entries[entry_index as usize].as_ref()?;
        Some(Place {
            kind: entry.kind,
            name: entry.name.to_string(),
            locality: entry.locality.label.clone(),
            position: self.positions[entry_index as usize],
            shelter_id: entry.shelter_id,
        })
    }

    /// The best `limit` matches, best first. One typo is allowed when too few match exactly.
    pub fn search(&self, words: &[String], origin: Option<Point>, limit: usize) -> Vec<Match> {
        let query_length: usize = words.iter().map(String::len).sum();
        let mut patterns = words
            .iter()
            .map(|word| Pattern::from_word(word))
            .collect_vec();
        if let (Some(pattern), Some(word)) = (patterns.last_mut(), words.last()) {
            pattern.prefix = (query_length >= self.limits.min_prefix_length).then_some(word);
        }

        let mut scores = self.score_entries(&patterns, origin);
        if scores.len() < limit && query_length >= MIN_TYPO_QUERY_LENGTH {
            let find_word = |word: &str| Some(self.postings.get_key_value(word)?.0.as_str());
            for corrected in list_corrected_queries(words, &patterns, find_word) {
                let corrected_scores = self.score_entries(&corrected, origin).into_iter();
                scores.extend(corrected_scores.map(|(score, index)| (score - TYPO_PENALTY, index)));
            }
        }

        scores
            .into_iter()
            .k_smallest_by(limit, |left, right| {
                right.0.total_cmp(&left.0).then(left.1.cmp(&right.1))
            })
            .unique_by(|&(_, entry_index)| entry_index)
            .filter_map(|(score, entry_index)| {
                Some(Match {
                    score,
                    place: self.get_place(entry_index)?,
                })
            })
            .collect()
    }

    fn score_entries(&self, patterns: &[Pattern], origin: Option<Point>) -> Vec<(f32, u32)> {
        self.list_candidates(patterns, origin)
            .into_iter()
            .filter_map(|entry_index| {
                let entry = self.entries[entry_index as usize].as_ref()?;
                let score = score_match(patterns, &entry.name_words, &entry.locality.words)?;
                let position = self.positions[entry_index as usize];
                let proximity = origin.map_or(0.0, |origin| score_proximity(origin, position));
                Some((score + entry.importance + proximity, entry_index))
            })
            .collect()
    }

    /// The entries that contain the query's rarest word. The first word must be in the name.
    fn list_candidates(&self, patterns: &[Pattern], origin: Option<Point>) -> Vec<u32> {
        let rarest = patterns
            .iter()
            .enumerate()
            .map(|(word_index, pattern)| self.list_postings(pattern, word_index > 0))
            .min_by_key(|lists| lists.iter().map(|list| list.len()).sum::<usize>());
        let mut candidates = rarest.unwrap_or_default().concat();

        let max_count = self.limits.max_candidate_count;
        if let Some(origin) = origin.filter(|_| candidates.len() > max_count) {
            let mut by_distance = candidates
                .iter()
                .map(|&entry_index| {
                    let offset = self.positions[entry_index as usize] - origin;
                    (offset.dot(offset) as f32, entry_index)
                })
                .collect_vec();
            by_distance.select_nth_unstable_by(max_count, |left, right| left.0.total_cmp(&right.0));
            candidates = by_distance
                .into_iter()
                .take(max_count)
                .map(|(_, entry_index)| entry_index)
                .collect();
        }
        candidates.truncate(max_count);
        candidates.sort_unstable();
        candidates.dedup();
        candidates
    }

    fn list_postings(&self, pattern: &Pattern, include_locality: bool) -> Vec<&[u32]> {
        let completions = pattern.prefix.into_iter().flat_map(|prefix| {
            self.postings
                .range::<str, _>((Bound::Excluded(prefix), Bound::Unbounded))
                .take_while(move |(word, _)| word.starts_with(prefix))
                .map(|(_, postings)| postings)
        });
        let mut lists = Vec::new();
        for postings in pattern
            .words
            .iter()
            .filter_map(|&word| self.postings.get(word))
            .chain(completions)
        {
            lists.push(postings.in_name.as_slice());
            if include_locality {
                lists.push(&postings.in_locality);
            }
        }
        lists
    }
}
