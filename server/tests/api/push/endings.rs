use super::device::{Device, build_place};
use crate::alerts::fixtures::*;
use crate::alerts::scenario::Scenario;

/// Returns a scenario in which a device in Houston has received `alert`.
async fn start_with_notified_device(alert: &AlertBuilder) -> (Scenario, Device) {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    scenario.publish_alerts(&[alert]).await;
    assert_eq!(device.receive_kinds().await, ["alert"]);
    (scenario, device)
}

fn build_warning() -> AlertBuilder {
    AlertBuilder::new("Flood Warning").vtec_action("NEW")
}

#[tokio::test]
async fn a_cancellation_ends_the_alert_in_its_area_with_one_all_clear_to_its_recipients() {
    let warning = build_warning().zones(&[HARRIS_COUNTY, DALLAS_COUNTY]);
    let (scenario, houston_device) = start_with_notified_device(&warning).await;
    let dallas_device = Device::register(&scenario.app, DALLAS).await;
    let mut filtering_device = Device::register(&scenario.app, (40.0, -100.0)).await;
    filtering_device
        .update_registration("hazards", serde_json::json!(["tornado"]))
        .await;
    filtering_device
        .update_registration("currentLocation", build_place(HOUSTON))
        .await;
    dallas_device.receive_deliveries().await;

    let cancellation = warning.build_cancellation().zones(&[HARRIS_COUNTY]);
    scenario
        .publish_alerts(&[&warning, &cancellation, &cancellation.reissue()])
        .await;

    assert!(scenario.list_alerts(HOUSTON).await.is_empty());
    assert_eq!(scenario.list_alert_ids(DALLAS).await, [warning.get_id()]);
    assert_eq!(houston_device.receive_kinds().await, ["all_clear"]);
    assert!(dallas_device.list_deliveries().await.is_empty());
    assert!(filtering_device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn one_missed_poll_ends_nothing_and_repeats_nothing() {
    let warning = build_warning();
    let (scenario, device) = start_with_notified_device(&warning).await;
    let unrelated = AlertBuilder::new("Wind Advisory").zones(&[DALLAS_COUNTY]);

    scenario.publish_alerts(&[&unrelated]).await;
    assert_eq!(scenario.list_alert_ids(HOUSTON).await, [warning.get_id()]);
    scenario.publish_alerts(&[&warning, &unrelated]).await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn a_device_offline_until_after_a_cancellation_receives_nothing() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    let warning = build_warning();

    scenario.publish_alerts(&[&warning]).await;
    scenario
        .publish_alerts(&[&warning.build_cancellation()])
        .await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn a_device_offline_until_after_the_expiry_receives_nothing() {
    let scenario = Scenario::start().await;
    let device = Device::register(&scenario.app, HOUSTON).await;
    scenario.publish_alerts(&[&build_warning()]).await;
    assert_eq!(device.list_deliveries().await.len(), 1);

    sqlx::query("UPDATE alerts SET expires_at = now()")
        .execute(&scenario.app.pool)
        .await
        .unwrap();

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn an_upgrade_sends_no_all_clear() {
    let watch = AlertBuilder::new("Flood Watch").vtec_action("NEW");
    let (scenario, device) = start_with_notified_device(&watch).await;

    scenario
        .publish_alerts(&[&watch.reissue().vtec_action("UPG")])
        .await;

    assert!(scenario.list_alerts(HOUSTON).await.is_empty());
    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn no_all_clear_is_sent_while_another_warning_of_the_hazard_covers_the_device() {
    let warning = build_warning();
    let (scenario, device) = start_with_notified_device(&warning).await;

    scenario
        .publish_alerts(&[
            &warning.build_cancellation(),
            &AlertBuilder::new("Flash Flood Warning"),
        ])
        .await;

    assert_eq!(device.receive_kinds().await, ["alert"]);
}

#[tokio::test]
async fn a_device_that_left_the_area_gets_the_all_clear_only_when_the_whole_event_ends() {
    let warning = build_warning().zones(&[HARRIS_COUNTY, DALLAS_COUNTY]);
    let (scenario, mut device) = start_with_notified_device(&warning).await;
    device
        .update_registration("currentLocation", build_place((30.27, -97.74)))
        .await;

    scenario
        .publish_alerts(&[
            &warning,
            &warning.build_cancellation().zones(&[DALLAS_COUNTY]),
        ])
        .await;
    assert!(device.list_deliveries().await.is_empty());

    scenario
        .publish_alerts(&[&warning.build_cancellation()])
        .await;
    assert_eq!(device.receive_kinds().await, ["all_clear"]);
}

#[tokio::test]
async fn an_event_that_returns_after_its_all_clear_notifies_again() {
    let warning = build_warning();
    let (scenario, device) = start_with_notified_device(&warning).await;
    scenario
        .publish_alerts(&[&warning.build_cancellation()])
        .await;
    assert_eq!(device.receive_kinds().await, ["all_clear"]);

    scenario
        .publish_alerts(&[&warning.reissue().vtec_action("EXA")])
        .await;

    assert_eq!(device.receive_kinds().await, ["alert"]);
}
