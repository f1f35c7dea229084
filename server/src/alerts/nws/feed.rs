//! Parses an alert collection. One malformed alert does not affect the others.

use std::collections::HashMap;

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use super::vtec::parse_vtec;
use super::zone_keys::{parse_same_code, parse_zone_url};
use crate::alerts::classification::{DamageThreat, Threat, classify_threat};
use crate::alerts::geometry::parse_area;
use crate::alerts::message::{Message, MessageKind};
use crate::alerts::model::Severity;

const MAX_ID_LENGTH: usize = 500;
const DAMAGE_THREAT_PARAMETERS: [&str; 3] = [
    "tornadoDamageThreat",
    "thunderstormDamageThreat",
    "flashFloodDamageThreat",
];

#[derive(Debug, Default)]
pub struct Feed {
    /// The messages with status Actual.
    pub messages: Vec<Message>,
    pub malformed_count: usize,
}

#[derive(Deserialize)]
struct Collection<'a> {
    #[serde(rename = "type")]
    kind: String,
    #[serde(borrow)]
    features: Vec<&'a RawValue>,
}

#[derive(Deserialize)]
struct Feature {
    geometry: Option<Box<RawValue>>,
    properties: Properties,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Properties {
    /// A string, or a number in some messages from local authorities.
    id: Value,
    status: Option<String>,
    message_type: Option<String>,
    event: String,
    severity: Option<Severity>,
    response: Option<String>,
    headline: Option<String>,
    description: Option<String>,
    instruction: Option<String>,
    area_desc: Option<String>,
    sender_name: Option<String>,
    language: Option<String>,
    sent: Option<DateTime<Utc>>,
    effective: Option<DateTime<Utc>>,
    onset: Option<DateTime<Utc>>,
    expires: Option<DateTime<Utc>>,
    ends: Option<DateTime<Utc>>,
    references: Option<Vec<Reference>>,
    affected_zones: Option<Vec<String>>,
    geocode: Option<ValueLists>,
    parameters: Option<ValueLists>,
}

#[derive(Deserialize)]
struct Reference {
    identifier: Value,
}

/// CAP's named lists of values, whose types the schema leaves open.
#[derive(Default, Deserialize)]
struct ValueLists(HashMap<String, Value>);

impl ValueLists {
    fn get_strings(&self, name: &str) -> impl Iterator<Item = &str> + use<'_> {
        self.0
            .get(name)
            .and_then(Value::as_array)
            .into_iter()
            .flatten()
            .filter_map(Value::as_str)
    }
}

/// Fails unless `body` is a complete FeatureCollection, so that an error page or a problem
/// document never reads as "no alerts".
pub fn parse_feed(body: &[u8]) -> anyhow::Result<Feed> {
    let collection: Collection =
        serde_json::from_slice(body).context("the body is not an alert collection")?;
    ensure!(
        collection.kind == "FeatureCollection",
        "the body's type is not FeatureCollection"
    );

    let mut feed = Feed::default();
    for (feature_index, feature) in collection.features.iter().enumerate() {
        match parse_message(feature) {
            Ok(message) => feed.messages.extend(message),
            Err(error) => {
                tracing::warn!(feature_index, %error, "skipped a malformed alert");
                feed.malformed_count += 1;
            }
        }
    }
    metrics::counter!("nearhaven_malformed_alerts_total").increment(feed.malformed_count as u64);
    ensure!(
        feed.malformed_count == 0 || !feed.messages.is_empty(),
        "all {} alerts are malformed",
        feed.malformed_count
    );
    Ok(feed)
}

/// Returns `None` for a test, exercise or protocol message.
fn parse_message(feature: &RawValue) -> anyhow::Result<Option<Message>> {
    let Feature {
        geometry,
        properties,
    } = serde_json::from_str(feature.get())?;
    if properties
        .status
        .as_deref()
        .is_some_and(|status| status != "Actual")
        || matches!(properties.message_type.as_deref(), Some("Ack" | "Error"))
    {
        return Ok(None);
    }

    let parameters = properties.parameters.unwrap_or_default();
    let vtec = parameters.get_strings("VTEC").find_map(parse_vtec);
    let vtec_action = vtec.as_ref().map(|vtec| vtec.action);
    let response = properties.response.as_deref();
    let severity = properties.severity.unwrap_or_default();
    let event = clean_text(&properties.event).context("event is blank")?;
    let sent_at = properties
        .sent
        .or(properties.effective)
        .context("sent and effective are both null")?;
    let damage_threat = get_damage_threat(&parameters);
    let clean_field = |field: Option<String>| field.as_deref().and_then(clean_text);

    Ok(Some(Message {
        id: parse_id(&properties.id).context("id is not a usable identifier")?,
        kind: get_message_kind(vtec_action, properties.message_type.as_deref(), response),
        starts_event: vtec_action == Some("NEW"),
        vtec_key: vtec.and_then(|vtec| clean_text(&vtec.key)),
        reference_ids: (properties.references.iter().flatten())
            .filter_map(|reference| parse_id(&reference.identifier))
            .collect(),
        severity,
        headline: clean_field(properties.headline).unwrap_or_else(|| event.clone()),
        description: clean_field(properties.description).unwrap_or_default(),
        instruction: clean_field(properties.instruction),
        area_desc: clean_field(properties.area_desc).unwrap_or_default(),
        sender_name: clean_field(properties.sender_name),
        language: clean_field(properties.language).unwrap_or_else(|| "en-US".to_owned()),
        sent_at,
        effective_at: properties.effective.unwrap_or(sent_at),
        onset_at: properties.onset,
        expires_at: properties
            .ends
            .or(properties.expires)
            .context("ends and expires are both null")?,
        classification: classify_threat(&Threat {
            event: &event,
            severity,
            damage_threat,
            response,
        }),
        event,
        // An unusable polygon leaves the zones to locate the alert.
        polygon: geometry.and_then(|geometry| parse_area(geometry.get())),
        zone_keys: (properties.affected_zones.iter().flatten())
            .filter_map(|url| parse_zone_url(url))
            .unique()
            .collect(),
        county_keys: (properties.geocode.unwrap_or_default().get_strings("SAME"))
            .filter_map(parse_same_code)
            .unique()
            .collect(),
    }))
}

/// The VTEC action comes first because terminal messages also arrive as Alert and Update.
fn get_message_kind(
    vtec_action: Option<&str>,
    message_type: Option<&str>,
    response: Option<&str>,
) -> MessageKind {
    match (vtec_action, message_type, response) {
        (Some("UPG"), _, _) => MessageKind::Upgrade,
        (Some("CAN" | "EXP"), _, _) | (_, Some("Cancel"), _) | (_, _, Some("AllClear")) => {
            MessageKind::AllClear
        }
        _ => MessageKind::Active,
    }
}

fn get_damage_threat(parameters: &ValueLists) -> DamageThreat {
    DAMAGE_THREAT_PARAMETERS
        .iter()
        .flat_map(|name| parameters.get_strings(name))
        .filter_map(|tag| tag.parse().ok())
        .max()
        .unwrap_or_default()
}

fn parse_id(value: &Value) -> Option<String> {
    match value {
        Value::String(id) if id.len() <= MAX_ID_LENGTH => clean_text(id),
        Value::Number(id) => Some(id.to_string()),
        _ => None,
    }
}

/// Removes NUL characters, which PostgreSQL cannot store. Blank text is `None`.
fn clean_text(text: &str) -> Option<String> {
    Some(text.replace('\0', "").trim().to_owned()).filter(|text| !text.is_empty())
}

#[cfg(test)]
mod tests;
