use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::device::Device;
use crate::alerts::fixtures::*;
use crate::alerts::scenario::Scenario;
use crate::support::TestApp;
use crate::support::shelters::ShelterBuilder;

const FILL_SHELTER: &str =
    "UPDATE shelters SET operating_status = 'open', operating_status_confirmed_at = now(),
                            capacity = 100, occupancy = 120 WHERE id = $1";
const CLOSE_SHELTER: &str = "UPDATE shelters SET operating_status = 'closed' WHERE id = $1";
const REOPEN_SHELTER: &str = "UPDATE shelters SET operating_status = 'standby' WHERE id = $1";
const HIDE_SHELTER: &str = "UPDATE shelters SET status = 'hidden' WHERE id = $1";
const DELETE_SHELTER: &str = "DELETE FROM shelters WHERE id = $1";

async fn change_shelter(pool: &PgPool, statement: &'static str, shelter_id: Uuid) {
    sqlx::query(statement)
        .bind(shelter_id)
        .execute(pool)
        .await
        .unwrap();
}

/// Returns a device in Dallas and the shelter in Houston that it is travelling to.
async fn start_journey(app: &TestApp) -> (Device, Uuid) {
    let shelter_id = ShelterBuilder::new()
        .at(HOUSTON.0, HOUSTON.1)
        .insert(&app.pool)
        .await;
    let mut device = Device::register(app, DALLAS).await;
    device
        .update_registration("destinationShelterId", json!(shelter_id))
        .await;
    (device, shelter_id)
}

async fn receive_reasons(device: &Device) -> Vec<Value> {
    let deliveries = device.receive_deliveries().await;
    deliveries
        .iter()
        .map(|delivery| delivery["destination"]["reason"].clone())
        .collect()
}

#[tokio::test]
async fn each_problem_at_the_destination_notifies_once() {
    let app = TestApp::spawn().await;

    for (statement, expected_reason) in [
        (FILL_SHELTER, "full"),
        (CLOSE_SHELTER, "closed"),
        (HIDE_SHELTER, "unavailable"),
        (DELETE_SHELTER, "unavailable"),
    ] {
        let (device, shelter_id) = start_journey(&app).await;

        change_shelter(&app.pool, statement, shelter_id).await;
        let deliveries = device.receive_deliveries().await;
        change_shelter(&app.pool, statement, shelter_id).await;

        assert_eq!(deliveries.len(), 1, "{statement}");
        assert_eq!(deliveries[0]["kind"], "destination");
        assert_eq!(
            deliveries[0]["destination"],
            json!({ "shelterId": shelter_id, "reason": expected_reason })
        );
        assert!(device.list_deliveries().await.is_empty(), "{statement}");
    }
}

#[tokio::test]
async fn a_closure_that_is_reversed_before_delivery_is_not_reported() {
    let app = TestApp::spawn().await;
    let (device, shelter_id) = start_journey(&app).await;

    change_shelter(&app.pool, CLOSE_SHELTER, shelter_id).await;
    change_shelter(&app.pool, REOPEN_SHELTER, shelter_id).await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn ending_the_journey_drops_its_pending_delivery() {
    let app = TestApp::spawn().await;
    let (mut device, shelter_id) = start_journey(&app).await;
    change_shelter(&app.pool, CLOSE_SHELTER, shelter_id).await;

    device
        .update_registration("destinationShelterId", json!(null))
        .await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn choosing_a_shelter_that_no_longer_exists_is_reported_once() {
    let app = TestApp::spawn().await;
    let mut device = Device::register(&app, DALLAS).await;

    device
        .update_registration("destinationShelterId", json!(Uuid::new_v4()))
        .await;
    assert_eq!(receive_reasons(&device).await, ["unavailable"]);

    device.update_registration("locale", json!("es")).await;
    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn a_new_warning_over_the_destination_notifies_once_and_a_watch_does_not() {
    let scenario = Scenario::start().await;
    let (device, _) = start_journey(&scenario.app).await;
    let warning = AlertBuilder::new("Flash Flood Warning").polygon(DOWNTOWN_BOUNDS);

    scenario
        .publish_alerts(&[&warning, &AlertBuilder::new("Flood Watch")])
        .await;
    assert_eq!(receive_reasons(&device).await, ["in_warning_area"]);

    scenario.publish_alerts(&[&warning.build_update()]).await;
    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn an_update_of_a_warning_that_preceded_the_choice_does_not_notify() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Hurricane Warning");
    scenario.publish_alerts(&[&warning]).await;
    let (device, _) = start_journey(&scenario.app).await;

    scenario.publish_alerts(&[&warning.build_update()]).await;

    assert!(device.list_deliveries().await.is_empty());
}
