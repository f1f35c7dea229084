//! The filter parameters that lists and pins share. The SQL function `matches_shelter_filter`
//! applies them.

use std::str::FromStr;

use itertools::Itertools;
use serde::de::Error;
use serde::{Deserialize, Deserializer};
use strum::{EnumString, IntoStaticStr};
use utoipa::IntoParams;
use validator::Validate;

use super::model::Hazard;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, EnumString, IntoStaticStr)]
#[strum(serialize_all = "snake_case")]
enum AccommodationKind {
    Water,
    Food,
    Beds,
    Accessible,
    Pets,
    Medical,
    Power,
}

/// A shelter must meet every value of every filter.
#[derive(Clone, Debug, Default, PartialEq, Eq, Hash, Deserialize, IntoParams, Validate)]
#[serde(default, rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ShelterFilter {
    /// Comma-separated hazards, such as `flood,hurricane`.
    #[serde(deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    hazards: Vec<Hazard>,
    /// Comma-separated tags, in any letter case; at most 8.
    #[serde(deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    #[validate(length(max = 8))]
    tags: Vec<String>,
    /// Comma-separated keys of `Accommodation`, such as `accessible,pets`.
    #[serde(deserialize_with = "deserialize_list")]
    #[param(value_type = Option<String>)]
    accommodation: Vec<AccommodationKind>,
    /// Also match unknown accommodation and unstated hazards. A known "no" never matches.
    pub include_unknown: bool,
    pub verified_only: bool,
    /// Confirmed open within 24 hours, and not full.
    pub open_now: bool,
}

/// Each getter returns `None` for an unused filter, which lets the planner drop its condition.
impl ShelterFilter {
    pub fn get_hazards(&self) -> Option<&[Hazard]> {
        (!self.hazards.is_empty()).then_some(&self.hazards)
    }

    pub fn get_tags(&self) -> Option<&[String]> {
        (!self.tags.is_empty()).then_some(&self.tags)
    }

    pub fn get_accommodation(&self) -> Option<Vec<&'static str>> {
        (!self.accommodation.is_empty()).then(|| self.accommodation.iter().map_into().collect())
    }
}

fn deserialize_list<'de, D: Deserializer<'de>, T: FromStr>(
    deserializer: D,
) -> Result<Vec<T>, D::Error> {
    String::deserialize(deserializer)?
        .to_lowercase()
        .split(',')
        .map(str::trim)
        .filter(|item| !item.is_empty())
        .map(|item| {
            item.parse()
                .map_err(|_| D::Error::custom(format!("unknown value {item:?}")))
        })
        .collect()
}
