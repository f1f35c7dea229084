//! An NWS message after validation and classification.

use chrono::{DateTime, Utc};
use geo::MultiPolygon;

use super::classification::Classification;
use super::model::Severity;

/// What a message does to its event.
#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "alert_message_kind", rename_all = "snake_case")]
pub enum MessageKind {
    /// Starts or continues the event.
    Active,
    /// Ends the event because the threat is over.
    AllClear,
    /// Ends the event because a higher product replaces it.
    Upgrade,
}

#[derive(Clone, Debug)]
pub struct Message {
    pub id: String,
    pub kind: MessageKind,
    pub vtec_key: Option<String>,
    /// Whether the VTEC action is `NEW`.
    pub starts_event: bool,
    pub reference_ids: Vec<String>,
    pub event: String,
    pub severity: Severity,
    pub headline: String,
    pub description: String,
    pub instruction: Option<String>,
    pub area_desc: String,
    pub sender_name: Option<String>,
    pub language: String,
    pub sent_at: DateTime<Utc>,
    pub effective_at: DateTime<Utc>,
    pub onset_at: Option<DateTime<Utc>>,
    /// The message's `ends`, or its `expires` if it has none.
    pub expires_at: DateTime<Utc>,
    pub classification: Classification,
    pub polygon: Option<MultiPolygon>,
    pub zone_keys: Vec<String>,
    /// The county zones of the message's SAME codes.
    pub county_keys: Vec<String>,
}
