//! A partial update. An absent field keeps its value, and null clears a nullable field.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use validator::Validate;

use super::fields::{ShelterFields, deserialize_tags, validate_tags};
use crate::contributions::text::{deserialize_optional, deserialize_trimmed, validate_single_line};
use crate::shelters::model::{Accommodation, Category, Hazard};

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ShelterPatch {
    #[serde(default, deserialize_with = "deserialize_present_text")]
    #[validate(length(min = 3, max = 80), custom(function = validate_single_line))]
    #[schema(nullable = false, min_length = 3, max_length = 80)]
    name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_present_text")]
    #[validate(length(max = 2000))]
    #[schema(nullable = false, max_length = 2000)]
    description: Option<String>,
    #[validate(range(min = -90.0, max = 90.0))]
    #[schema(nullable = false, minimum = -90, maximum = 90)]
    lat: Option<f64>,
    #[validate(range(min = -180.0, max = 180.0))]
    #[schema(nullable = false, minimum = -180, maximum = 180)]
    lon: Option<f64>,
    #[serde(default, deserialize_with = "deserialize_present_nullable_text")]
    #[validate(length(max = 200))]
    #[schema(value_type = Option<String>, max_length = 200)]
    address: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present_nullable_text")]
    #[validate(length(max = 40), custom(function = validate_single_line))]
    #[schema(value_type = Option<String>, max_length = 40)]
    phone: Option<Option<String>>,
    #[schema(nullable = false)]
    category: Option<Category>,
    #[serde(default, deserialize_with = "deserialize_present_tags")]
    #[validate(length(max = 8), custom(function = validate_tags))]
    #[schema(nullable = false, max_items = 8)]
    tags: Option<Vec<String>>,
    #[schema(value_type = Option<Vec<Hazard>>, nullable = false)]
    hazards: Option<BTreeSet<Hazard>>,
    #[serde(default, deserialize_with = "deserialize_present_nullable_number")]
    #[validate(range(min = 1, max = 1_000_000))]
    #[schema(value_type = Option<i32>, minimum = 1, maximum = 1_000_000)]
    capacity: Option<Option<i32>>,
    /// Replaces all seven values.
    #[schema(nullable = false)]
    accommodation: Option<Accommodation>,
    /// Why a moderator corrects the shelter. Shown to the owner.
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    pub reason: Option<String>,
    /// The `updatedAt` of the shelter that the edit is based on. If the shelter has been edited or
    /// reviewed since, a patch that would change it fails with 409 `review_conflict`.
    #[schema(nullable = false)]
    pub expected_updated_at: Option<DateTime<Utc>>,
}

impl ShelterPatch {
    pub fn apply_to(self, current: ShelterFields) -> ShelterFields {
        ShelterFields {
            name: self.name.unwrap_or(current.name),
            description: self.description.unwrap_or(current.description),
            lat: self.lat.unwrap_or(current.lat),
            lon: self.lon.unwrap_or(current.lon),
            address: self.address.unwrap_or(current.address),
            phone: self.phone.unwrap_or(current.phone),
            category: self.category.unwrap_or(current.category),
            tags: self.tags.unwrap_or(current.tags),
            hazards: self.hazards.unwrap_or(current.hazards),
            capacity: self.capacity.unwrap_or(current.capacity),
            accommodation: self.accommodation.unwrap_or(current.accommodation),
        }
    }
}

fn deserialize_present_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    deserialize_trimmed(deserializer).map(Some)
}

fn deserialize_present_nullable_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<String>>, D::Error> {
    deserialize_optional(deserializer).map(Some)
}

fn deserialize_present_nullable_number<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Option<i32>>, D::Error> {
    Option::deserialize(deserializer).map(Some)
}

fn deserialize_present_tags<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<Vec<String>>, D::Error> {
    deserialize_tags(deserializer).map(Some)
}
