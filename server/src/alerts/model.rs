//! The value types of an alert and the shapes that the API returns.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::outline::Outline;
use crate::shelters::model::Hazard;

/// The severity that the issuer states. It does not rank danger across event types.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "alert_severity")]
pub enum Severity {
    Extreme = 4,
    Severe = 3,
    Moderate = 2,
    Minor = 1,
    #[default]
    #[serde(other)]
    Unknown = 0,
}

/// How soon a person must act. Each value has its own notification channel; `low` is silent.
#[derive(
    Clone, Copy, Debug, PartialEq, PartialOrd, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "alert_urgency", rename_all = "snake_case")]
pub enum Urgency {
    Low,
    Moderate,
    High,
    Critical,
}

/// The first thing to do. `leave` means "leave if told" unless the alert is an evacuation order.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "protective_action", rename_all = "snake_case")]
pub enum ProtectiveAction {
    TakeCover,
    StayInside,
    MoveHigher,
    Leave,
    Prepare,
    UseCaution,
    FollowInstructions,
}

/// Whether an area is the issuer's own polygon or the simplified outline of whole zones.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AreaSource {
    Polygon,
    Zones,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    /// The NWS message id. Every update has a new one.
    pub id: String,
    /// Shared by all messages about one event.
    pub event_id: Uuid,
    /// The event name as issued.
    pub event: String,
    /// The canonical NWS event name in snake case, or `other`.
    pub event_type: String,
    pub severity: Severity,
    pub headline: String,
    pub description: String,
    #[schema(required)]
    pub instruction: Option<String>,
    pub area_desc: String,
    #[schema(required)]
    pub sender_name: Option<String>,
    /// The language tag of the official text.
    pub language: String,
    pub effective: DateTime<Utc>,
    #[schema(required)]
    pub onset: Option<DateTime<Utc>>,
    /// The end of the hazard if stated, otherwise the expiry of the message.
    pub expires: DateTime<Utc>,
    pub fetched_at: DateTime<Utc>,
    #[schema(required)]
    pub hazard: Option<Hazard>,
    pub protective_action: ProtectiveAction,
    pub urgency: Urgency,
    /// The sort key; higher is more urgent.
    pub rank: i32,
    /// The issuer tagged the threat as catastrophic, as in a flash flood emergency.
    pub is_emergency: bool,
    pub bypasses_hazard_filter: bool,
    /// Polygons of rings, exterior first, each an encoded polyline with precision 5.
    #[schema(value_type = Vec<Vec<String>>)]
    pub area: Json<Outline>,
    pub area_source: AreaSource,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertList {
    /// Most urgent first.
    #[schema(value_type = Vec<Alert>)]
    pub items: Vec<Arc<Alert>>,
    /// The last successful check with NWS, or null if there has been none.
    #[schema(required)]
    pub checked_at: Option<DateTime<Utc>>,
    /// NWS could not be checked, so `items` may be incomplete.
    pub stale: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertDetail {
    pub alert: Alert,
    /// False once the alert has been cancelled or has expired.
    pub is_active: bool,
}
