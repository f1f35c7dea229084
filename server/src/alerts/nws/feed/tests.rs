use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::json;

use super::*;

/// A feature with only the fields that a message needs, plus `overrides`.
fn build_feature(overrides: Value) -> Value {
    let mut properties = json!({
        "id": "urn:oid:1",
        "event": "Flood Warning",
        "effective": "2027-01-01T12:00:00-06:00",
        "expires": "2027-01-01T18:00:00-06:00",
    });
    for (name, value) in overrides.as_object().expect("overrides is an object") {
        properties[name] = value.clone();
    }
    json!({ "geometry": null, "properties": properties })
}

fn build_body(features: &[Value]) -> Vec<u8> {
    json!({ "type": "FeatureCollection", "features": features })
        .to_string()
        .into_bytes()
}

fn parse_single_message(overrides: Value) -> Message {
    let feed = parse_feed(&build_body(&[build_feature(overrides)])).expect("the feed is valid");
    feed.messages
        .into_iter()
        .next()
        .expect("the feed has a message")
}

#[test]
fn a_null_headline_falls_back_to_the_event_name() {
    assert_eq!(
        parse_single_message(json!({ "headline": null })).headline,
        "Flood Warning"
    );
}

#[test]
fn a_numeric_id_is_accepted() {
    assert_eq!(
        parse_single_message(json!({ "id": 20270101 })).id,
        "20270101"
    );
}

#[test]
fn an_unrecognized_severity_is_unknown() {
    assert_eq!(
        parse_single_message(json!({ "severity": "Grave" })).severity,
        Severity::Unknown
    );
}

#[test]
fn nul_characters_are_removed() {
    assert_eq!(
        parse_single_message(json!({ "description": "Ri\0ver" })).description,
        "River"
    );
}

#[test]
fn the_vtec_action_decides_the_kind_before_the_message_type() {
    for (action, message_type, expected_kind) in [
        ("CON", "Update", MessageKind::Active),
        ("CAN", "Alert", MessageKind::AllClear),
        ("EXP", "Update", MessageKind::AllClear),
        ("UPG", "Cancel", MessageKind::Upgrade),
    ] {
        let vtec = format!("/O.{action}.KHGX.FL.W.0001.000000T0000Z-270102T0000Z/");

        let message = parse_single_message(
            json!({ "messageType": message_type, "parameters": { "VTEC": [vtec] } }),
        );

        assert_eq!(message.kind, expected_kind, "{action}");
    }
}

#[test]
fn a_test_message_is_skipped_without_counting_as_malformed() {
    let body = build_body(&[build_feature(json!({ "status": "Test" }))]);

    let feed = parse_feed(&body).expect("the feed is valid");

    assert_eq!((feed.messages.len(), feed.malformed_count), (0, 0));
}

#[test]
fn a_feed_of_only_malformed_alerts_is_an_error() {
    assert!(parse_feed(&build_body(&[build_feature(json!({ "expires": "soon" }))])).is_err());
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(3), ..ProptestConfig::default() })]

    #[test]
    fn a_truncated_body_is_an_error(cut in any::<prop::sample::Index>()) {
        let body = build_body(&[build_feature(json!({})), build_feature(json!({ "id": "urn:oid:2" }))]);

        prop_assert!(parse_feed(&body[..cut.index(body.len())]).is_err());
    }

    #[test]
    fn any_value_in_one_alert_leaves_the_other_alert_intact(
        field in prop::sample::select(vec![
            "id", "event", "severity", "sent", "ends", "references", "affectedZones", "geocode", "parameters",
        ]),
        value in prop_oneof![
            Just(Value::Null),
            any::<i64>().prop_map(Value::from),
            ".*".prop_map(Value::from),
            ".*".prop_map(|text| json!([text])),
            ".*".prop_map(|text| json!({ "VTEC": [text], "SAME": [text] })),
        ],
    ) {
        let body = build_body(&[build_feature(json!({ field: value })), build_feature(json!({ "id": "intact" }))]);

        let feed = parse_feed(&body).expect("the feed is valid");

        prop_assert_eq!(feed.messages.last().map(|message| message.id.as_str()), Some("intact"));
        prop_assert_eq!(feed.messages.len() + feed.malformed_count, 2);
    }
}
