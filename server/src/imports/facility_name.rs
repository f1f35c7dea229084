//! What a facility's name states about it.

use itertools::Itertools;

use crate::shelters::model::Category;

#[rustfmt::skip]
const CATEGORY_PHRASES: [(Category, &[&str]); 5] = [
    (Category::School, &["school", "elementary", "elem", "college", "escuela"]),
    (Category::Religious, &["church", "synagogue", "mosque", "iglesia"]),
    (Category::Hospital, &["hospital", "medical center"]),
    (Category::CommunityCenter, &["community center", "recreation center", "rec center", "senior center", "ymca"]),
    (Category::PublicBuilding, &["city hall", "town hall", "library", "courthouse", "armory", "civic center", "fire station"]),
];

const RETIRED_PHRASES: [&str; 3] = ["inactive", "do not use", "closed"];

/// The category that `name` states, unless it states none or several.
pub fn infer_category(name: &str) -> Option<Category> {
    let words = pad_words(name);
    CATEGORY_PHRASES
        .iter()
        .filter(|(_, phrases)| contains_any_phrase(&words, phrases))
        .map(|&(category, _)| category)
        .exactly_one()
        .ok()
}

/// Registry clerks retire a facility by adding a note such as "DO NOT USE" to its name.
pub fn is_marked_retired(name: &str) -> bool {
    contains_any_phrase(&pad_words(name), &RETIRED_PHRASES)
}

/// The lowercase words of `name`, each with a space on both sides.
fn pad_words(name: &str) -> String {
    format!(
        " {} ",
        name.to_lowercase()
            .replace(|character: char| !character.is_alphanumeric(), " ")
    )
}

fn contains_any_phrase(padded_words: &str, phrases: &[&str]) -> bool {
    phrases
        .iter()
        .any(|phrase| padded_words.contains(&format!(" {phrase} ")))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_name_that_states_one_category_has_it() {
        assert_eq!(infer_category("HERON ELEM. SCHOOL"), Some(Category::School));
    }

    #[test]
    fn a_name_that_states_two_categories_has_none() {
        assert_eq!(infer_category("Old School Baptist Church"), None);
    }

    #[test]
    fn phrases_match_whole_words_only() {
        assert_eq!(infer_category("Churchill Hall"), None);
        assert!(!is_marked_retired("Enclosed Pavilion"));
    }
}
