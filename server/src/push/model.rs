use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::alerts::model::{ProtectiveAction, Severity, Urgency};
use crate::coordinates::{Latitude, Longitude};
use crate::shelters::model::Hazard;
use crate::tips::Locale;

/// A point to watch. It is stored rounded to three decimals, about 100 m.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
pub struct PushPlace {
    pub lat: Latitude,
    pub lon: Longitude,
}

#[derive(Debug, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PushRegistration {
    /// Evacuation orders and other urgent alerts that fit no hazard are sent regardless.
    #[validate(length(max = 13))]
    #[schema(max_items = 13)]
    pub hazards: Vec<Hazard>,
    pub locale: Locale,
    #[schema(required)]
    pub current_location: Option<PushPlace>,
    #[validate(length(max = 5))]
    #[schema(max_items = 5)]
    pub saved_places: Vec<PushPlace>,
    /// The shelter that the user is travelling to. The id of a merged shelter is replaced by the
    /// id of the shelter that remains.
    #[schema(required)]
    pub destination_shelter_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "delivery_kind", rename_all = "snake_case")]
pub enum DeliveryKind {
    Alert,
    Escalation,
    AllClear,
    Destination,
    Test,
}

/// `unavailable` means hidden or deleted.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "destination_problem", rename_all = "snake_case")]
pub enum DestinationProblem {
    Full,
    Closed,
    Unavailable,
    InWarningArea,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DestinationChange {
    pub shelter_id: Uuid,
    pub reason: DestinationProblem,
}

/// The fields of an alert that a notification shows.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertSummary {
    pub id: String,
    pub event_id: Uuid,
    pub event: String,
    pub event_type: String,
    pub severity: Severity,
    pub headline: String,
    pub area_desc: String,
    pub expires: DateTime<Utc>,
    #[schema(required)]
    pub hazard: Option<Hazard>,
    pub protective_action: ProtectiveAction,
    pub urgency: Urgency,
    pub is_emergency: bool,
}

/// One notification. It is sent again until acknowledged, so clients deduplicate by `id`.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Delivery {
    pub id: i64,
    pub kind: DeliveryKind,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub alert: Option<AlertSummary>,
    /// The matching entry of `savedPlaces`, or null for the current location.
    #[schema(required)]
    pub saved_place_index: Option<i32>,
    #[schema(required)]
    pub destination: Option<DestinationChange>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DeliveryList {
    /// Oldest first.
    pub items: Vec<Delivery>,
}
