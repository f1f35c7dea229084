//! The fields of a shelter that a contributor writes, and their rules.

use std::collections::BTreeSet;

use itertools::Itertools;
use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::contributions::text::{deserialize_optional, deserialize_trimmed, validate_single_line};
use crate::shelters::model::{Accommodation, Category, Hazard, MAX_TAG_LENGTH};

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct NewShelter {
    #[serde(deserialize_with = "deserialize_trimmed")]
    #[validate(length(min = 3, max = 80), custom(function = validate_single_line))]
    #[schema(min_length = 3, max_length = 80)]
    pub name: String,
    #[serde(default, deserialize_with = "deserialize_trimmed")]
    #[validate(length(max = 2000))]
    #[schema(max_length = 2000)]
    pub description: String,
    #[validate(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[validate(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub lon: f64,
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 200))]
    #[schema(max_length = 200)]
    pub address: Option<String>,
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 40), custom(function = validate_single_line))]
    #[schema(max_length = 40)]
    pub phone: Option<String>,
    pub category: Category,
    /// At most 30 characters each. Stored in lower case, without repeats.
    #[serde(default, deserialize_with = "deserialize_tags")]
    #[validate(length(max = 8), custom(function = validate_tags))]
    #[schema(max_items = 8)]
    pub tags: Vec<String>,
    #[serde(default)]
    #[schema(value_type = Vec<Hazard>)]
    pub hazards: BTreeSet<Hazard>,
    #[validate(range(min = 1, max = 1_000_000))]
    #[schema(minimum = 1, maximum = 1_000_000)]
    pub capacity: Option<i32>,
    #[serde(default)]
    pub accommodation: Accommodation,
    /// A request that repeats a key updates the shelter that the first request created.
    pub idempotency_key: Option<Uuid>,
    /// The user saw the possible duplicates and states that this is another shelter.
    #[serde(default)]
    pub duplicate_confirmed: bool,
}

/// The stored values of the writable fields.
#[derive(Clone, Debug, PartialEq)]
pub struct ShelterFields {
    pub name: String,
    pub description: String,
    pub lat: f64,
    pub lon: f64,
    pub address: Option<String>,
    pub phone: Option<String>,
    pub category: Category,
    pub tags: Vec<String>,
    pub hazards: BTreeSet<Hazard>,
    pub capacity: Option<i32>,
    pub accommodation: Accommodation,
}

impl From<NewShelter> for ShelterFields {
    fn from(shelter: NewShelter) -> Self {
        Self {
            name: shelter.name,
            description: shelter.description,
            lat: shelter.lat,
            lon: shelter.lon,
            address: shelter.address,
            phone: shelter.phone,
            category: shelter.category,
            tags: shelter.tags,
            hazards: shelter.hazards,
            capacity: shelter.capacity,
            accommodation: shelter.accommodation,
        }
    }
}

impl ShelterFields {
    /// Ignores differences of about a centimetre, which a JSON round trip can introduce.
    pub fn has_same_location(&self, other: &Self) -> bool {
        const TOLERANCE_DEGREES: f64 = 1e-7;
        (self.lat - other.lat).abs() < TOLERANCE_DEGREES
            && (self.lon - other.lon).abs() < TOLERANCE_DEGREES
    }
}

pub fn deserialize_tags<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Vec<String>, D::Error> {
    Ok(Vec::<String>::deserialize(deserializer)?
        .iter()
        .map(|tag| tag.split_whitespace().join(" ").to_lowercase())
        .filter(|tag| !tag.is_empty())
        .unique()
        .collect())
}

pub fn validate_tags(tags: &[String]) -> Result<(), ValidationError> {
    if tags.iter().any(|tag| tag.chars().count() > MAX_TAG_LENGTH) {
        return Err(ValidationError::new("tag_length")
            .with_message(format!("the length of a tag must be at most {MAX_TAG_LENGTH}").into()));
    }
    Ok(())
}
