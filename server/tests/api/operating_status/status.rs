use chrono::{TimeDelta, Utc};
use nearhaven_server::shelters::model::OperatingStatus;
use reqwest::RequestBuilder;
use serde_json::{Value, json};

use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::accounts::TestUser;
use crate::support::shelters::ShelterBuilder;

fn set_status(scenario: &Scenario, user: &TestUser, body: Value) -> RequestBuilder {
    scenario
        .put(&scenario.get_shelter_path("/operating-status"))
        .bearer_auth(&user.token)
        .json(&body)
}

fn confirm_status(scenario: &Scenario) -> RequestBuilder {
    scenario
        .post(&scenario.get_shelter_path("/operating-status/confirm"))
        .bearer_auth(&scenario.owner.token)
}

async fn create_scenario_open_30_hours_ago() -> Scenario {
    Scenario::with_shelter(
        ShelterBuilder::new()
            .operating_status(OperatingStatus::Open, Utc::now() - TimeDelta::hours(30)),
    )
    .await
}

#[tokio::test]
async fn the_status_is_stored_with_its_source() {
    let scenario = Scenario::with_verified_shelter().await;
    for (user, status, expected_source) in [
        (&scenario.owner, "open", "owner"),
        (&scenario.moderator, "full", "moderator"),
    ] {
        set_status(
            &scenario,
            user,
            json!({"operatingStatus": status, "occupancy": 40}),
        )
        .expect_status(200)
        .await;

        let shelter = scenario.get_shelter().await;
        assert_eq!(shelter["operatingStatus"], status);
        assert_eq!(shelter["occupancy"], 40);
        assert_eq!(shelter["operatingStatusSource"], expected_source);
    }
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/log", "operatingStatus")
            .await,
        ["full"]
    );
}

#[tokio::test]
async fn an_occupancy_over_capacity_is_accepted_and_shown_as_full() {
    let scenario = Scenario::with_shelter(ShelterBuilder::new().set("capacity", 100)).await;

    set_status(
        &scenario,
        &scenario.owner,
        json!({"operatingStatus": "open", "occupancy": 120}),
    )
    .expect_status(200)
    .await;

    let shelter = scenario.get_shelter().await;
    assert_eq!(
        (&shelter["operatingStatus"], &shelter["occupancy"]),
        (&json!("full"), &json!(120))
    );
}

#[tokio::test]
async fn a_closed_shelter_has_no_occupancy() {
    let scenario = Scenario::with_verified_shelter().await;

    set_status(
        &scenario,
        &scenario.owner,
        json!({"operatingStatus": "closed", "occupancy": 40}),
    )
    .expect_status(200)
    .await;

    assert_eq!(scenario.get_shelter().await["occupancy"], Value::Null);
}

#[tokio::test]
async fn a_confirmation_renews_a_lapsed_status() {
    let scenario = create_scenario_open_30_hours_ago().await;

    confirm_status(&scenario).expect_status(200).await;

    assert_eq!(scenario.get_shelter().await["operatingStatus"], "open");
}

#[tokio::test]
async fn a_rating_or_an_edit_does_not_renew_a_lapsed_status() {
    let scenario = create_scenario_open_30_hours_ago().await;

    scenario
        .rate_shelter(&scenario.create_user().await, json!({"stars": 5}))
        .expect_status(200)
        .await;
    scenario
        .edit_shelter(&scenario.owner, json!({"name": "Test Shelter"}))
        .expect_status(200)
        .await;

    assert_eq!(scenario.get_shelter().await["operatingStatus"], "unknown");
}

#[tokio::test]
async fn a_status_that_was_never_reported_cannot_be_confirmed() {
    let scenario = Scenario::with_verified_shelter().await;
    confirm_status(&scenario)
        .expect_problem(409, "no_status_to_confirm")
        .await;
}
