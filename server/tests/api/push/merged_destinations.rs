use serde_json::{Value, json};
use uuid::Uuid;

use super::device::Device;
use crate::alerts::fixtures::DALLAS;
use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

async fn register_traveller(scenario: &Scenario, shelter_id: Uuid) -> Device {
    let mut device = Device::register(scenario, DALLAS).await;
    device
        .update_registration("destinationShelterId", json!(shelter_id))
        .await;
    device
}

/// Merges the scenario's shelter into `target`, which then becomes the scenario's shelter.
async fn merge_into(scenario: &mut Scenario, target: ShelterBuilder) {
    let target_id = target.insert(&scenario.pool).await;
    scenario
        .moderate_shelter("merge", json!({"targetId": target_id}))
        .expect_status(204)
        .await;
    scenario.shelter_id = target_id;
}

async fn receive_destinations(device: &Device) -> Vec<Value> {
    let deliveries = device.receive_deliveries().await;
    deliveries
        .iter()
        .map(|delivery| delivery["destination"].clone())
        .collect()
}

#[tokio::test]
async fn registering_the_duplicate_again_reports_no_problem() {
    let mut scenario = Scenario::with_verified_shelter().await;
    let mut device = register_traveller(&scenario, scenario.shelter_id).await;
    merge_into(&mut scenario, ShelterBuilder::new()).await;

    device.update_registration("locale", json!("es")).await;

    assert!(device.list_deliveries().await.is_empty());
}

#[tokio::test]
async fn choosing_a_shelter_that_was_merged_twice_follows_the_last_survivor() {
    let mut scenario = Scenario::with_verified_shelter().await;
    let duplicate_id = scenario.shelter_id;
    merge_into(&mut scenario, ShelterBuilder::new()).await;
    merge_into(&mut scenario, ShelterBuilder::new()).await;

    let device = register_traveller(&scenario, duplicate_id).await;
    scenario
        .execute_sql("UPDATE shelters SET operating_status = 'closed'")
        .await;

    assert_eq!(
        receive_destinations(&device).await,
        [json!({"shelterId": scenario.shelter_id, "reason": "closed"})]
    );
}

#[tokio::test]
async fn a_merge_into_a_closed_shelter_is_reported_once() {
    let mut scenario = Scenario::with_verified_shelter().await;
    let mut device = register_traveller(&scenario, scenario.shelter_id).await;

    merge_into(
        &mut scenario,
        ShelterBuilder::new().set("operating_status", "closed"),
    )
    .await;

    assert_eq!(
        receive_destinations(&device).await,
        [json!({"shelterId": scenario.shelter_id, "reason": "closed"})]
    );
    device.update_registration("locale", json!("es")).await;
    assert!(device.list_deliveries().await.is_empty());
}
