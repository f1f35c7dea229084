use serde_json::json;

use super::device::{Device, build_place};
use crate::alerts::fixtures::*;
use crate::alerts::scenario::Scenario;

#[tokio::test]
async fn a_device_with_two_places_in_one_alert_is_notified_once() {
    let scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, HOUSTON).await;
    device
        .update_registration("savedPlaces", json!([build_place(HOUSTON_SUBURB)]))
        .await;

    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Warning")])
        .await;

    let deliveries = device.receive_deliveries().await;
    assert_eq!(deliveries.len(), 1);
    assert_eq!(deliveries[0]["savedPlaceIndex"], json!(null));
}

#[tokio::test]
async fn a_delivery_names_the_saved_place_that_matched() {
    let scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, DALLAS).await;
    device
        .update_registration(
            "savedPlaces",
            json!([build_place(HOUSTON_SUBURB), build_place(HOUSTON)]),
        )
        .await;

    scenario
        .publish_alerts(&[&AlertBuilder::new("Tornado Warning").polygon(DOWNTOWN_BOUNDS)])
        .await;

    assert_eq!(device.receive_deliveries().await[0]["savedPlaceIndex"], 1);
}

#[tokio::test]
async fn ten_polls_a_restart_and_an_update_notify_once() {
    let mut scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, HOUSTON).await;
    let warning = AlertBuilder::new("Flash Flood Warning").vtec_action("NEW");
    let mut kinds = Vec::new();

    for _ in 0..10 {
        scenario.publish_alerts(&[&warning]).await;
        kinds.extend(device.receive_kinds().await);
    }
    scenario.app.context.shutdown.cancel();
    scenario.app = scenario.app.deployment.spawn_app().await;
    device.client = scenario.app.client.clone();
    let update = warning.build_update().vtec_action("CON");
    scenario.publish_alerts(&[&update]).await;
    kinds.extend(device.receive_kinds().await);

    assert_eq!(kinds, ["alert"]);
    assert_eq!(scenario.list_alert_ids(HOUSTON).await, [update.get_id()]);
}

#[tokio::test]
async fn a_catastrophic_damage_threat_notifies_again_as_an_emergency() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    let warning = AlertBuilder::new("Flash Flood Warning");
    scenario.publish_alerts(&[&warning]).await;
    assert_eq!(device.receive_kinds().await, ["alert"]);

    let update = warning
        .build_update()
        .parameter("flashFloodDamageThreat", "CATASTROPHIC");
    scenario.publish_alerts(&[&update]).await;

    let deliveries = device.receive_deliveries().await;
    assert_eq!(deliveries.len(), 1);
    assert_eq!(deliveries[0]["kind"], "escalation");
    assert_eq!(deliveries[0]["alert"]["isEmergency"], true);
    assert_eq!(scenario.list_alerts(HOUSTON).await[0]["isEmergency"], true);
}

#[tokio::test]
async fn a_lowered_threat_does_not_notify() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    let warning = AlertBuilder::new("Flash Flood Warning");
    scenario.publish_alerts(&[&warning]).await;
    device.receive_deliveries().await;

    scenario
        .publish_alerts(&[&warning.build_update().set("severity", "Moderate")])
        .await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn an_unacknowledged_delivery_keeps_its_id_and_follows_the_update() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    let warning = AlertBuilder::new("Flood Warning");
    scenario.publish_alerts(&[&warning]).await;
    let original_delivery = device.list_deliveries().await.remove(0);

    let update = warning.build_update();
    scenario.publish_alerts(&[&update]).await;

    let deliveries = device.list_deliveries().await;
    assert_eq!(deliveries.len(), 1);
    assert_eq!(deliveries[0]["id"], original_delivery["id"]);
    assert_eq!(deliveries[0]["alert"]["id"], update.get_id());
}

#[tokio::test]
async fn an_update_that_extends_the_area_notifies_only_the_added_devices() {
    let scenario = Scenario::start().await;
    let houston_device = Device::register(&scenario.app, HOUSTON).await;
    let dallas_device = Device::register(&scenario.app, DALLAS).await;
    let watch = AlertBuilder::new("Flood Watch");
    scenario.publish_alerts(&[&watch]).await;
    houston_device.receive_deliveries().await;

    scenario
        .publish_alerts(&[&watch.build_update().zones(&[HARRIS_COUNTY, DALLAS_COUNTY])])
        .await;

    assert!(houston_device.list_deliveries().await.is_empty());
    assert_eq!(dallas_device.receive_kinds().await, ["alert"]);
}

#[tokio::test]
async fn a_device_that_moves_into_an_active_alert_is_notified_once() {
    let scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, DALLAS).await;
    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Warning")])
        .await;
    assert!(device.list_deliveries().await.is_empty());

    device
        .update_registration("currentLocation", build_place(HOUSTON_SUBURB))
        .await;
    assert_eq!(device.receive_kinds().await, ["alert"]);

    device
        .update_registration("currentLocation", build_place(HOUSTON))
        .await;
    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn the_hazard_filter_passes_chosen_hazards_and_urgent_alerts_without_one() {
    let scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, HOUSTON).await;
    device
        .update_registration("hazards", json!(["tornado"]))
        .await;
    let alerts = [
        "Tornado Watch",
        "Tsunami Warning",
        "Flood Warning",
        "Frost Advisory",
    ]
    .map(AlertBuilder::new);

    scenario.publish_alerts(&alerts.each_ref()).await;

    let deliveries = device.receive_deliveries().await;
    let mut events: Vec<_> = deliveries
        .iter()
        .map(|delivery| delivery["alert"]["event"].as_str().unwrap())
        .collect();
    events.sort_unstable();
    assert_eq!(events, ["Tornado Watch", "Tsunami Warning"]);
}

#[tokio::test]
async fn a_civil_emergency_with_only_a_same_code_is_listed_first_and_bypasses_the_filter() {
    let scenario = Scenario::start().await;
    let mut device = Device::register(&scenario.app, HOUSTON).await;
    device
        .update_registration("hazards", json!(["tornado"]))
        .await;
    let flood = AlertBuilder::new("Flash Flood Warning").set("severity", "Extreme");
    let emergency = AlertBuilder::new("Civil Emergency Message")
        .zones(&[])
        .same_code("048201");

    scenario.publish_alerts(&[&flood, &emergency]).await;

    assert_eq!(
        scenario.list_alert_ids(HOUSTON).await,
        [emergency.get_id(), flood.get_id()]
    );
    assert_eq!(
        device.receive_deliveries().await[0]["alert"]["id"],
        emergency.get_id()
    );
}

#[tokio::test]
async fn a_tornado_warning_uses_the_critical_channel_and_a_frost_advisory_the_silent_one() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;

    scenario
        .publish_alerts(&[
            &AlertBuilder::new("Frost Advisory"),
            &AlertBuilder::new("Tornado Warning"),
        ])
        .await;

    let deliveries = device.receive_deliveries().await;
    let get_urgency = |event: &str| {
        let delivery = deliveries
            .iter()
            .find(|delivery| delivery["alert"]["event"] == event)
            .unwrap();
        &delivery["alert"]["urgency"]
    };
    assert_eq!(get_urgency("Tornado Warning"), "critical");
    assert_eq!(get_urgency("Frost Advisory"), "low");
}
