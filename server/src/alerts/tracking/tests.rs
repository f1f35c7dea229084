use chrono::{DateTime, TimeDelta};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::alerts::classification::{Threat, classify_threat};
use crate::alerts::model::Severity;

/// A one-hour Flood Watch message sent `minute` minutes after the epoch.
fn build_message(id: &str, minute: i64, kind: MessageKind, zone_keys: &[&str]) -> Message {
    let sent_at = DateTime::UNIX_EPOCH + TimeDelta::minutes(minute);
    Message {
        id: id.to_owned(),
        kind,
        vtec_key: Some("KHGX.FA.A.0001".to_owned()),
        starts_event: false,
        reference_ids: Vec::new(),
        event: "Flood Watch".to_owned(),
        severity: Severity::Severe,
        headline: String::new(),
        description: String::new(),
        instruction: None,
        area_desc: String::new(),
        sender_name: None,
        language: "en-US".to_owned(),
        sent_at,
        effective_at: sent_at,
        onset_at: None,
        expires_at: sent_at + TimeDelta::hours(1),
        classification: classify_threat(&Threat {
            event: "Flood Watch",
            ..Threat::default()
        }),
        polygon: None,
        zone_keys: zone_keys.iter().map(|key| (*key).to_owned()).collect(),
        county_keys: Vec::new(),
    }
}

fn track_messages(messages: &[Message]) -> Vec<TrackedMessage> {
    let mut tracked = Vec::new();
    for message in messages {
        track_message(&mut tracked, message);
    }
    tracked
}

#[test]
fn segments_of_one_product_share_an_event_and_stay_active() {
    let tracked = track_messages(&[
        build_message("north", 0, MessageKind::Active, &["a"]),
        build_message("south", 0, MessageKind::Active, &["b"]),
    ]);

    assert_eq!(tracked[0].event_id, tracked[1].event_id);
    assert!(!tracked[0].is_ended && !tracked[1].is_ended);
}

#[test]
fn a_follow_up_without_references_ends_the_earlier_message() {
    let tracked = track_messages(&[
        build_message("first", 0, MessageKind::Active, &["a"]),
        build_message("second", 5, MessageKind::Active, &["a", "b"]),
    ]);

    assert!(tracked[0].is_ended);
    assert!(!tracked[1].is_ended);
}

#[test]
fn a_cancellation_that_references_the_alert_ends_only_its_own_zones() {
    let mut cancellation = build_message("cancel", 5, MessageKind::AllClear, &["a"]);
    cancellation.reference_ids = vec!["first".to_owned()];

    let tracked = track_messages(&[
        build_message("first", 0, MessageKind::Active, &["a", "b"]),
        cancellation,
    ]);

    assert_eq!(tracked[0].ended_zone_keys, ["a"]);
    assert!(!tracked[0].is_ended);
}

#[test]
fn a_zone_added_again_after_its_cancellation_is_active() {
    let tracked = track_messages(&[
        build_message("cancel", 5, MessageKind::AllClear, &["a"]),
        build_message("extension", 10, MessageKind::Active, &["a"]),
    ]);

    assert!(!tracked[1].is_ended);
}

#[test]
fn a_reused_event_number_starts_a_new_event() {
    let mut next_year = build_message("second", 120, MessageKind::Active, &["a"]);
    next_year.starts_event = true;

    let tracked = track_messages(&[
        build_message("first", 0, MessageKind::Active, &["a"]),
        next_year,
    ]);

    assert_ne!(tracked[0].event_id, tracked[1].event_id);
}

#[test]
fn a_warning_that_references_a_watch_replaces_it_as_a_new_event() {
    let mut warning = build_message("warning", 5, MessageKind::Active, &["a"]);
    warning.vtec_key = Some("KHGX.FA.W.0001".to_owned());
    warning.reference_ids = vec!["watch".to_owned()];

    let tracked = track_messages(&[
        build_message("watch", 0, MessageKind::Active, &["a"]),
        warning,
    ]);

    assert!(tracked[0].is_ended);
    assert_ne!(tracked[0].event_id, tracked[1].event_id);
}

fn generate_history() -> impl Strategy<Value = Vec<Message>> {
    let kind = prop_oneof![Just(MessageKind::Active), Just(MessageKind::AllClear)];
    let zone_keys = prop::sample::subsequence(vec!["a", "b", "c"], 1..=3);
    prop::collection::vec((kind, zone_keys), 1..8).prop_map(|steps| {
        (0..)
            .zip(steps)
            .map(|(minute, (kind, zones))| build_message(&minute.to_string(), minute, kind, &zones))
            .collect()
    })
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(3), ..ProptestConfig::default() })]

    #[test]
    fn only_the_latest_message_is_active_in_a_zone_in_any_arrival_order(
        messages in generate_history().prop_shuffle(),
    ) {
        let tracked = track_messages(&messages);

        for zone_key in ["a", "b", "c"].map(str::to_owned) {
            let expected_id = messages
                .iter()
                .filter(|message| message.zone_keys.contains(&zone_key))
                .max_by_key(|message| message.sent_at)
                .filter(|message| message.kind == MessageKind::Active)
                .map(|message| &message.id);
            let active_ids: Vec<_> = tracked
                .iter()
                .filter(|message| message.kind == MessageKind::Active && !message.is_ended)
                .filter(|message| message.zone_keys.contains(&zone_key))
                .filter(|message| !message.ended_zone_keys.contains(&zone_key))
                .map(|message| &message.id)
                .collect();
            prop_assert_eq!(active_ids, Vec::from_iter(expected_id));
        }
    }
}
