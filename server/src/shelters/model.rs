//! The value types and limits of a shelter, shared by every feature.

use serde::{Deserialize, Serialize};
use strum::{Display, EnumString, VariantArray};
use utoipa::ToSchema;

pub const MIN_NAME_LENGTH: usize = 3;
pub const MAX_NAME_LENGTH: usize = 80;
pub const MAX_DESCRIPTION_LENGTH: usize = 2000;
pub const MAX_TAG_LENGTH: usize = 30;
pub const MAX_TAG_COUNT: usize = 8;

/// A kind of emergency.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "hazard", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Hazard {
    Earthquake,
    Flood,
    Hurricane,
    Tornado,
    Storm,
    Wildfire,
    Chemical,
    Radiation,
    CivilUnrest,
    War,
    Nuclear,
    Pandemic,
    Terrorism,
}

/// The kind of building.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shelter_category", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Category {
    PublicBuilding,
    School,
    Basement,
    Bunker,
    CommunityCenter,
    Religious,
    Hospital,
    Other,
}

/// Whether the record is trusted.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "shelter_status", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ShelterStatus {
    Pending,
    Verified,
    Hidden,
}

/// Whether the shelter admits people now. `standby` opens when activated.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "operating_status", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum OperatingStatus {
    Open,
    Full,
    Closed,
    Standby,
    Unknown,
}

/// Who last reported the operating status.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    Display,
    EnumString,
    VariantArray,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "operating_status_source", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum OperatingStatusSource {
    Registry,
    Feed,
    Owner,
    Moderator,
}

/// What a shelter offers. Null means unknown, which is never the same as false.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Accommodation {
    #[schema(required)]
    pub water: Option<bool>,
    #[schema(required)]
    pub food: Option<bool>,
    #[schema(required)]
    pub beds: Option<bool>,
    #[schema(required)]
    pub accessible: Option<bool>,
    #[schema(required)]
    pub pets: Option<bool>,
    #[schema(required)]
    pub medical: Option<bool>,
    #[schema(required)]
    pub power: Option<bool>,
}
