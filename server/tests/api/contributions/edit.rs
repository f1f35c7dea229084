use nearhaven_server::shelters::model::{Hazard, ShelterStatus};
use serde_json::{Value, json};

use super::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::shelters::{DEFAULT_LAT, ShelterBuilder};

#[tokio::test]
async fn an_edit_changes_only_the_given_fields_and_null_clears() {
    let shelter = ShelterBuilder::new()
        .set("capacity", 100)
        .set("address", "1 Main St");
    let scenario = Scenario::with_shelter(shelter).await;

    scenario
        .edit_shelter(
            &scenario.owner,
            json!({"name": "Civic Annex", "capacity": null}),
        )
        .expect_status(200)
        .await;

    let shelter = scenario.get_shelter().await;
    assert_eq!(shelter["name"], "Civic Annex");
    assert_eq!(shelter["capacity"], Value::Null);
    assert_eq!(shelter["address"], "1 Main St");
}

#[tokio::test]
async fn changing_the_location_or_hazards_returns_a_verified_shelter_to_pending() {
    let scenario = Scenario::with_verified_shelter().await;
    for patch in [json!({"lat": 30.0}), json!({"hazards": ["flood"]})] {
        scenario
            .edit_shelter(&scenario.owner, patch)
            .expect_status(200)
            .await;

        assert_eq!(scenario.get_shelter().await["status"], "pending");
        scenario
            .moderate_shelter("approve", json!({}))
            .expect_status(200)
            .await;
    }
}

#[tokio::test]
async fn resending_the_same_location_and_hazards_keeps_the_verification() {
    let scenario =
        Scenario::with_shelter(ShelterBuilder::new().hazards(&[Hazard::Storm, Hazard::Flood]))
            .await;
    let patch = json!({"name": "Civic Annex", "lat": DEFAULT_LAT, "hazards": ["flood", "storm"]});

    let saved = scenario
        .edit_shelter(&scenario.owner, patch)
        .expect_status(200)
        .await;

    assert_eq!(saved["status"], "verified");
}

#[tokio::test]
async fn a_shelter_moved_while_hidden_stays_hidden_and_is_restored_as_pending() {
    let scenario = Scenario::with_verified_shelter().await;
    scenario
        .moderate_shelter("hide", json!({}))
        .expect_status(200)
        .await;

    let saved = scenario
        .edit_shelter(&scenario.owner, json!({"lat": 30.0}))
        .expect_status(200)
        .await;
    let restored = scenario
        .moderate_shelter("restore", json!({}))
        .expect_status(200)
        .await;

    assert_eq!(saved["status"], "hidden");
    assert_eq!(restored["status"], "pending");
}

#[tokio::test]
async fn deleting_a_shelter_removes_it_and_its_media_from_the_feed() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario.insert_photo(&user).await;
    scenario
        .rate_shelter(&user, json!({"stars": 4}))
        .expect_status(200)
        .await;

    let path = scenario.get_shelter_path("");
    scenario
        .delete(&path)
        .bearer_auth(&scenario.owner.token)
        .expect_status(204)
        .await;

    scenario.get(&path).expect_status(404).await;
    assert_eq!(scenario.get_json(&user, "/feed").await["items"], json!([]));
    assert_eq!(
        scenario.get_json(&user, "/contributions/media").await["items"],
        json!([])
    );
}

#[tokio::test]
async fn a_hidden_shelter_does_not_exist_for_other_users() {
    let scenario =
        Scenario::with_shelter(ShelterBuilder::new().status(ShelterStatus::Hidden)).await;
    let user = scenario.create_user().await;
    let arrival = json!({"outcome": "locked", "lat": 0, "lon": 0});

    for request in [
        scenario.edit_shelter(&user, json!({})),
        scenario
            .delete(&scenario.get_shelter_path(""))
            .bearer_auth(&user.token),
        scenario.rate_shelter(&user, json!({"stars": 1})),
        scenario.report_shelter(&user, "closed"),
        scenario.post_json(&user, &scenario.get_shelter_path("/arrivals"), arrival),
        scenario.post_json(
            &user,
            &scenario.get_shelter_path("/operating-status/confirm"),
            json!({}),
        ),
        scenario
            .get(&scenario.get_shelter_path("/ratings"))
            .bearer_auth(&user.token),
        scenario.get(&scenario.get_shelter_path("/arrivals")),
    ] {
        request.expect_problem(404, "shelter_not_found").await;
    }
}
