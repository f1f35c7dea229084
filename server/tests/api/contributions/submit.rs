use futures_util::future::join_all;
use nearhaven_server::shelters::model::ShelterStatus;
use reqwest::RequestBuilder;
use serde_json::{Value, json};
use uuid::Uuid;

use super::scenario::{Scenario, collect_field, get_id};
use crate::support::RequestExt;
use crate::support::accounts::TestUser;
use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON, ShelterBuilder};

const DEGREES_PER_METER: f64 = 1.0 / 111_195.0;

fn submit_shelter(scenario: &Scenario, user: &TestUser, overrides: Value) -> RequestBuilder {
    let mut body =
        json!({"name": "Harbor Chapel Hall", "lat": 21.3, "lon": -157.8, "category": "religious"});
    body.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    scenario.post_json(user, "/shelters", body)
}

fn create_nearby_fields(name: &str, distance_meters: f64) -> Value {
    json!({"name": name, "lat": DEFAULT_LAT + distance_meters * DEGREES_PER_METER, "lon": DEFAULT_LON})
}

#[tokio::test]
async fn a_submission_is_stored_as_pending_with_normalized_text() {
    let scenario = Scenario::with_verified_shelter().await;
    let fields = json!({
        "name": "  Harbor Chapel Hall ", "address": " ", "tags": ["Cots", " cots ", "Quiet  Room"],
        "hazards": ["storm", "flood", "storm"], "accommodation": {"pets": false}, "status": "verified",
    });

    let saved = submit_shelter(&scenario, &scenario.owner, fields)
        .expect_status(201)
        .await;

    let shelter = scenario
        .get(&format!("/shelters/{}", get_id(&saved)))
        .expect_status(200)
        .await;
    assert_eq!(shelter["status"], "pending");
    assert_eq!(shelter["ownerId"], json!(scenario.owner.id));
    assert_eq!(shelter["name"], "Harbor Chapel Hall");
    assert_eq!(shelter["address"], Value::Null);
    assert_eq!(shelter["tags"], json!(["cots", "quiet room"]));
    assert_eq!(shelter["hazards"], json!(["flood", "storm"]));
    assert_eq!(shelter["accommodation"]["pets"], false);
    assert_eq!(shelter["accommodation"]["water"], Value::Null);
}

#[tokio::test]
async fn an_invalid_field_is_named_by_submissions_and_edits() {
    let scenario = Scenario::with_verified_shelter().await;
    for (field, value) in [
        ("name", json!(" ab ")),
        ("name", json!("a".repeat(81))),
        ("name", json!("Hall\r\nBcc: someone")),
        ("description", json!("a".repeat(2001))),
        ("lat", json!(90.5)),
        ("lon", json!(-181)),
        ("address", json!("a".repeat(201))),
        ("phone", json!("5".repeat(41))),
        ("category", json!("castle")),
        ("tags", json!(["1", "2", "3", "4", "5", "6", "7", "8", "9"])),
        ("tags", json!(["a".repeat(31)])),
        ("capacity", json!(0)),
    ] {
        for request in [
            submit_shelter(&scenario, &scenario.owner, json!({field: value})),
            scenario.edit_shelter(&scenario.owner, json!({field: value})),
        ] {
            let problem = request.expect_problem(422, "invalid_request").await;
            assert_eq!(problem["errors"][0]["field"], field, "value: {value}");
        }
    }
}

#[tokio::test]
async fn five_concurrent_requests_with_one_key_create_one_shelter() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    let fields = json!({"idempotencyKey": Uuid::new_v4()});

    let responses = join_all(
        (0..5).map(|_| submit_shelter(&scenario, &user, fields.clone()).expect_status(201)),
    )
    .await;

    let ids = scenario
        .list_field(&user, "/contributions/shelters", "id")
        .await;
    assert_eq!(ids.len(), 1);
    assert!(responses.iter().all(|response| response["id"] == ids[0]));
}

#[tokio::test]
async fn a_retry_keeps_changes_made_after_the_lost_response() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    let key = Uuid::new_v4();

    for name in ["Harbor Chapel", "Harbor Chapel Annex"] {
        submit_shelter(
            &scenario,
            &user,
            json!({"idempotencyKey": key, "name": name}),
        )
        .expect_status(201)
        .await;
    }

    assert_eq!(
        scenario
            .list_field(&user, "/contributions/shelters", "name")
            .await,
        ["Harbor Chapel Annex"]
    );
}

#[tokio::test]
async fn an_idempotency_key_is_scoped_to_its_user() {
    let scenario = Scenario::with_verified_shelter().await;
    let fields = json!({"idempotencyKey": Uuid::new_v4(), "duplicateConfirmed": true});

    let first = submit_shelter(&scenario, &scenario.owner, fields.clone())
        .expect_status(201)
        .await;
    let second = submit_shelter(&scenario, &scenario.create_user().await, fields)
        .expect_status(201)
        .await;

    assert_ne!(first["id"], second["id"]);
}

#[tokio::test]
async fn a_similar_name_within_30_meters_requires_confirmation() {
    let scenario = Scenario::with_verified_shelter().await;
    let mut fields = create_nearby_fields("The Test Shelter", 29.0);

    submit_shelter(&scenario, &scenario.owner, fields.clone())
        .expect_problem(409, "possible_duplicate")
        .await;

    fields["duplicateConfirmed"] = json!(true);
    submit_shelter(&scenario, &scenario.owner, fields)
        .expect_status(201)
        .await;
}

#[tokio::test]
async fn another_name_or_a_greater_distance_is_no_duplicate() {
    let scenario = Scenario::with_verified_shelter().await;
    for fields in [
        create_nearby_fields("Harbor Chapel", 5.0),
        create_nearby_fields("Test shelter", 31.0),
    ] {
        submit_shelter(&scenario, &scenario.owner, fields)
            .expect_status(201)
            .await;
    }
}

#[tokio::test]
async fn the_duplicate_search_does_not_disclose_hidden_shelters() {
    let scenario = Scenario::with_verified_shelter().await;
    ShelterBuilder::new()
        .status(ShelterStatus::Hidden)
        .insert(&scenario.pool)
        .await;

    let path = format!("/shelter-duplicates?name=test+shelter&lat={DEFAULT_LAT}&lon={DEFAULT_LON}");
    let duplicates = scenario.get(&path).expect_status(200).await;

    assert_eq!(
        collect_field(&duplicates, "id"),
        [json!(scenario.shelter_id)]
    );
}

#[tokio::test]
async fn the_daily_limit_holds_under_concurrency_and_resets_after_24_hours() {
    let scenario = Scenario::with_verified_shelter().await;
    let create_request = || {
        submit_shelter(
            &scenario,
            &scenario.owner,
            json!({"duplicateConfirmed": true}),
        )
    };

    let responses = join_all((0..22).map(|_| create_request().send())).await;

    let created_count = responses
        .into_iter()
        .filter(|response| response.as_ref().unwrap().status() == 201)
        .count();
    assert_eq!(created_count, 20);
    create_request()
        .expect_problem(429, "daily_limit_reached")
        .await;
    scenario
        .execute_sql("UPDATE contribution_quotas SET resets_at = resets_at - interval '24 hours'")
        .await;
    create_request().expect_status(201).await;
}
