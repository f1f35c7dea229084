//! The NWS event types and the lookup of free-text event names among them.

use std::collections::HashMap;
use std::sync::LazyLock;

use itertools::Itertools;
use serde::Deserialize;

use super::model::{ProtectiveAction, Urgency};
use crate::shelters::model::Hazard;

/// Which devices in the area are notified.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Scope {
    /// Those whose hazard filter passes the event.
    Filtered,
    /// All: the event is urgent and fits no single hazard.
    Unfiltered,
    /// All, and the event ranks above weather warnings of the same urgency.
    CivilOrder,
}

#[derive(Clone, Debug, PartialEq, Deserialize)]
pub struct EventType {
    pub name: String,
    pub hazard: Option<Hazard>,
    pub protective_action: ProtectiveAction,
    pub urgency: Urgency,
    pub scope: Scope,
}

impl EventType {
    /// Returns the stable key by which the app translates the event name.
    pub fn get_key(&self) -> String {
        normalize_name(&self.name)
    }
}

static EVENT_TYPES: LazyLock<HashMap<String, EventType>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("event_types.csv").as_bytes())
        .deserialize::<EventType>()
        .map_ok(|event_type| (event_type.get_key(), event_type))
        .try_collect()
        .expect("every row of event_types.csv is an EventType")
});

/// Former and variant names, as a substring of the normalized name and its canonical form.
const ALIASES: [(&str, &str); 9] = [
    ("excessive_heat", "extreme_heat"),
    ("wind_chill_advisory", "cold_weather_advisory"),
    ("wind_chill", "extreme_cold"),
    ("hard_freeze", "freeze"),
    ("areal_flood", "flood"),
    (
        "tropical_cyclone_statement",
        "tropical_cyclone_local_statement",
    ),
    (
        "hurricane_local_statement",
        "tropical_cyclone_local_statement",
    ),
    ("amber_alert", "child_abduction_emergency"),
    ("911_telephone_outage_emergency", "911_telephone_outage"),
];

/// Local authorities word these names freely, so any name that contains the phrase is the type.
const PHRASES: [(&str, &str); 5] = [
    ("evacuat", "evacuation_immediate"),
    ("shelter_in_place", "shelter_in_place_warning"),
    ("civil_emergency", "civil_emergency_message"),
    ("local_area_emergency", "local_area_emergency"),
    ("hazardous_material", "hazardous_materials_warning"),
];

fn normalize_name(name: &str) -> String {
    name.to_lowercase()
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .join("_")
}

/// Returns the type that `event_name` denotes, or a type named `Other`.
pub fn resolve_event_type(event_name: &str) -> EventType {
    let name = normalize_name(event_name);
    let find_by_alias = || {
        let (alias, canonical) = ALIASES.iter().find(|(alias, _)| name.contains(alias))?;
        EVENT_TYPES.get(&name.replace(alias, canonical))
    };
    let find_by_phrase = || {
        let (_, key) = PHRASES.iter().find(|(phrase, _)| name.contains(phrase))?;
        EVENT_TYPES.get(*key)
    };
    EVENT_TYPES
        .get(&name)
        .or_else(find_by_alias)
        .or_else(find_by_phrase)
        .cloned()
        .unwrap_or_else(|| infer_event_type(&name))
}

/// An unknown warning or emergency reaches everyone, since no hazard filter can select it.
fn infer_event_type(name: &str) -> EventType {
    let (urgency, scope) = if name.contains("warning") || name.contains("emergency") {
        (Urgency::High, Scope::Unfiltered)
    } else if name.contains("watch") {
        (Urgency::Moderate, Scope::Filtered)
    } else {
        (Urgency::Low, Scope::Filtered)
    };
    EventType {
        name: "Other".to_owned(),
        hazard: None,
        protective_action: ProtectiveAction::FollowInstructions,
        urgency,
        scope,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_table_has_111_distinct_types() {
        assert_eq!(EVENT_TYPES.len(), 111);
    }

    #[test]
    fn variant_spellings_resolve_to_their_canonical_type() {
        for (name, expected_key) in [
            ("Evacuation - Immediate", "evacuation_immediate"),
            ("Evacuation Immediate Warning", "evacuation_immediate"),
            ("Mandatory Evacuation Order", "evacuation_immediate"),
            ("Shelter-in-Place", "shelter_in_place_warning"),
            ("Local Area Emergency Warning", "local_area_emergency"),
            (
                "Tropical Cyclone Statement",
                "tropical_cyclone_local_statement",
            ),
            ("Excessive Heat Warning", "extreme_heat_warning"),
            ("Wind Chill Advisory", "cold_weather_advisory"),
            ("Wind Chill Watch", "extreme_cold_watch"),
            (" TORNADO  WARNING ", "tornado_warning"),
        ] {
            assert_eq!(resolve_event_type(name).get_key(), expected_key, "{name}");
        }
    }

    #[test]
    fn an_unknown_warning_bypasses_the_hazard_filter() {
        let event_type = resolve_event_type("Dam Break Warning");

        assert_eq!(event_type.get_key(), "other");
        assert_eq!(event_type.scope, Scope::Unfiltered);
    }

    #[test]
    fn every_urgent_type_without_a_hazard_bypasses_the_hazard_filter() {
        for event_type in EVENT_TYPES.values() {
            if event_type.hazard.is_none() && event_type.urgency >= Urgency::High {
                assert_ne!(event_type.scope, Scope::Filtered, "{}", event_type.name);
            }
        }
    }
}
