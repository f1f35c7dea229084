//! Groups messages into events and decides which messages later ones have ended.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::message::{Message, MessageKind};

/// The part of a message that event tracking reads and changes.
#[derive(Clone, Debug, PartialEq)]
pub struct TrackedMessage {
    pub id: String,
    pub event_id: Uuid,
    pub kind: MessageKind,
    pub vtec_key: Option<String>,
    pub event_type: String,
    pub reference_ids: Vec<String>,
    pub sent_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub zone_keys: Vec<String>,
    pub ended_zone_keys: Vec<String>,
    pub is_ended: bool,
}

/// Appends `message` to `tracked` and applies the effects in both directions, since messages can
/// arrive out of order.
pub fn track_message(tracked: &mut Vec<TrackedMessage>, message: &Message) {
    let event_id = tracked
        .iter()
        .filter(|other| is_same_event(message, other))
        .max_by_key(|other| other.sent_at)
        .map_or_else(Uuid::now_v7, |other| other.event_id);
    let mut added = TrackedMessage {
        id: message.id.clone(),
        event_id,
        kind: message.kind,
        vtec_key: message.vtec_key.clone(),
        event_type: message.classification.event_type.clone(),
        reference_ids: message.reference_ids.clone(),
        sent_at: message.sent_at,
        expires_at: message.expires_at,
        zone_keys: message.zone_keys.clone(),
        ended_zone_keys: Vec::new(),
        is_ended: false,
    };
    for other in tracked.iter_mut() {
        apply_message(&added, other);
        apply_message(other, &mut added);
    }
    tracked.push(added);
}

fn is_same_event(message: &Message, other: &TrackedMessage) -> bool {
    if let (Some(key), Some(other_key)) = (&message.vtec_key, &other.vtec_key) {
        // Event numbers restart each year, so NEW after the previous end is a different event.
        let is_number_reused = message.starts_event && other.expires_at < message.sent_at;
        return key == other_key && !is_number_reused;
    }
    let is_linked =
        message.reference_ids.contains(&other.id) || other.reference_ids.contains(&message.id);
    let is_same_type = message.classification.event_type == other.event_type;
    is_linked && (is_same_type || message.kind != MessageKind::Active)
}

/// Ends `target`, wholly or in some zones, if `source` replaces or cancels it.
fn apply_message(source: &TrackedMessage, target: &mut TrackedMessage) {
    if target.kind != MessageKind::Active || target.is_ended {
        return;
    }
    let is_terminal = source.kind != MessageKind::Active;
    let is_referenced = source.reference_ids.contains(&target.id);
    // Segments of one product share a send time and must not end each other.
    let is_later =
        source.sent_at > target.sent_at || (is_terminal && source.sent_at == target.sent_at);
    let is_follow_up = source.vtec_key.is_some() && source.event_id == target.event_id && is_later;
    if !is_referenced && !is_follow_up {
        return;
    }

    let has_zones = !source.zone_keys.is_empty() && !target.zone_keys.is_empty();
    if !has_zones || (is_referenced && !is_terminal) {
        target.is_ended = true;
        return;
    }
    target.ended_zone_keys = target
        .zone_keys
        .iter()
        .filter(|key| source.zone_keys.contains(key) || target.ended_zone_keys.contains(key))
        .cloned()
        .collect();
    target.is_ended = target.ended_zone_keys.len() == target.zone_keys.len();
}

#[cfg(test)]
mod tests;
