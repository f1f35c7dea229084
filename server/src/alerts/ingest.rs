//! Stores new messages together with their effects on earlier ones.

use std::collections::HashSet;

use itertools::Itertools;
use sqlx::PgConnection;

use super::AlertEvent;
use super::areas::rebuild_areas;
use super::geometry::format_area;
use super::message::Message;
use super::tracking::{TrackedMessage, track_message};
use crate::events::publish_event;

/// Serializes the writers of alerts and their areas until the end of the transaction.
pub async fn lock_alerts(transaction: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext('alerts'))")
        .execute(transaction)
        .await?;
    Ok(())
}

/// Messages are immutable, so those already stored are skipped.
pub async fn store_messages(
    transaction: &mut PgConnection,
    messages: &[Message],
) -> anyhow::Result<()> {
    lock_alerts(transaction).await?;
    let new_messages = select_new_messages(transaction, messages).await?;
    if new_messages.is_empty() {
        return Ok(());
    }

    let stored = list_related_messages(transaction, &new_messages).await?;
    let mut tracked = stored.clone();
    for message in &new_messages {
        track_message(&mut tracked, message);
    }

    let (updated, added) = tracked.split_at(stored.len());
    let mut changed_ids = Vec::new();
    for (before, after) in stored.iter().zip(updated) {
        if before != after {
            update_ended_state(transaction, after).await?;
            changed_ids.push(after.id.clone());
        }
    }
    for (message, state) in new_messages.iter().zip(added) {
        insert_message(transaction, message, state).await?;
        changed_ids.push(message.id.clone());
    }
    rebuild_areas(transaction, &changed_ids).await?;
    Ok(publish_event(transaction, &AlertEvent::AlertsChanged).await?)
}

/// Returns the messages that are not stored yet, oldest first.
async fn select_new_messages<'a>(
    connection: &mut PgConnection,
    messages: &'a [Message],
) -> sqlx::Result<Vec<&'a Message>> {
    let ids = messages
        .iter()
        .map(|message| message.id.clone())
        .collect_vec();
    let stored_ids = sqlx::query_scalar!("SELECT id FROM alerts WHERE id = ANY ($1)", &ids)
        .fetch_all(connection)
        .await?;
    let stored_ids: HashSet<String> = stored_ids.into_iter().collect();
    Ok(messages
        .iter()
        .filter(|message| !stored_ids.contains(&message.id))
        .unique_by(|message| &message.id)
        .sorted_by_key(|message| message.sent_at)
        .collect())
}

async fn list_related_messages(
    connection: &mut PgConnection,
    messages: &[&Message],
) -> sqlx::Result<Vec<TrackedMessage>> {
    let ids = messages
        .iter()
        .map(|message| message.id.clone())
        .collect_vec();
    let reference_ids = messages
        .iter()
        .flat_map(|message| message.reference_ids.clone())
        .collect_vec();
    let vtec_keys = messages
        .iter()
        .filter_map(|message| message.vtec_key.clone())
        .collect_vec();
    sqlx::query_as!(
        TrackedMessage,
        r#"SELECT id, event_id, kind AS "kind: _", vtec_key, event_type, reference_ids, sent_at,
                  expires_at, zone_keys, ended_zone_keys, is_ended
           FROM alerts
           WHERE reference_ids && $1 OR id = ANY ($2) OR vtec_key = ANY ($3)"#,
        &ids,
        &reference_ids,
        &vtec_keys,
    )
    .fetch_all(connection)
    .await
}

async fn update_ended_state(
    connection: &mut PgConnection,
    state: &TrackedMessage,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE alerts SET is_ended = $2, ended_zone_keys = $3 WHERE id = $1",
        state.id,
        state.is_ended,
        &state.ended_zone_keys,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn insert_message(
    connection: &mut PgConnection,
    message: &Message,
    state: &TrackedMessage,
) -> sqlx::Result<()> {
    let classification = &message.classification;
    sqlx::query!(
        "INSERT INTO alerts (
             id, event_id, kind, vtec_key, reference_ids, event, severity, headline, description,
             instruction, area_desc, sender_name, language, sent_at, effective_at, onset_at,
             expires_at, event_type, hazard, protective_action, urgency, rank, threat_level,
             is_emergency, bypasses_hazard_filter, polygon, zone_keys, county_keys, is_ended,
             ended_zone_keys
         ) VALUES (
             $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19,
             $20, $21, $22, $23, $24, $25, make_valid_area($26), $27, $28, $29, $30
         )",
        message.id,
        state.event_id,
        message.kind as _,
        message.vtec_key,
        &message.reference_ids,
        message.event,
        message.severity as _,
        message.headline,
        message.description,
        message.instruction,
        message.area_desc,
        message.sender_name,
        message.language,
        message.sent_at,
        message.effective_at,
        message.onset_at,
        message.expires_at,
        classification.event_type,
        classification.hazard as _,
        classification.protective_action as _,
        classification.urgency as _,
        classification.rank,
        classification.threat_level,
        classification.is_emergency,
        classification.bypasses_hazard_filter,
        message.polygon.as_ref().map(format_area),
        &message.zone_keys,
        &message.county_keys,
        state.is_ended,
        &state.ended_zone_keys,
    )
    .execute(connection)
    .await?;
    Ok(())
}
