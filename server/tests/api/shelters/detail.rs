use chrono::{TimeDelta, Utc};
use nearhaven_server::shelters::model::{OperatingStatus, ShelterStatus};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::accounts::{create_moderator, create_user};
use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON, ShelterBuilder};
use crate::support::{RequestExt, TestApp};

async fn insert_and_get(app: &TestApp, builder: ShelterBuilder) -> Value {
    let id = builder.insert(&app.pool).await;
    app.get(&format!("/shelters/{id}")).expect_status(200).await
}

#[tokio::test]
async fn accommodation_is_yes_no_or_unknown() {
    let app = TestApp::spawn().await;

    let shelter = insert_and_get(
        &app,
        ShelterBuilder::new().set("water", true).set("pets", false),
    )
    .await;

    assert_eq!(
        shelter["accommodation"],
        json!({"water": true, "food": null, "beds": null, "accessible": null, "pets": false, "medical": null, "power": null})
    );
}

#[tokio::test]
async fn an_area_page_holds_the_whole_detail() {
    let app = TestApp::spawn().await;
    let shelter = insert_and_get(
        &app,
        ShelterBuilder::new().set("description", "Use the side door."),
    )
    .await;

    let page = app
        .get(&format!(
            "/shelters/area?lat={DEFAULT_LAT}&lon={DEFAULT_LON}"
        ))
        .expect_status(200)
        .await;

    assert_eq!(page["items"], json!([shelter]));
}

#[tokio::test]
async fn open_confirmed_30_hours_ago_is_unconfirmed() {
    let app = TestApp::spawn().await;
    let builder = ShelterBuilder::new()
        .operating_status(OperatingStatus::Open, Utc::now() - TimeDelta::hours(30));

    let shelter = insert_and_get(&app, builder).await;

    assert_eq!(shelter["operatingStatus"], "unknown");
    assert_eq!(shelter["reportedOperatingStatus"], "open");
}

#[tokio::test]
async fn closed_never_lapses() {
    let app = TestApp::spawn().await;
    let builder = ShelterBuilder::new()
        .operating_status(OperatingStatus::Closed, Utc::now() - TimeDelta::days(30));

    assert_eq!(
        insert_and_get(&app, builder).await["operatingStatus"],
        "closed"
    );
}

#[tokio::test]
async fn occupancy_120_of_100_is_full() {
    let app = TestApp::spawn().await;
    let builder = ShelterBuilder::new()
        .operating_status(OperatingStatus::Open, Utc::now())
        .set("capacity", 100)
        .set("occupancy", 120);

    assert_eq!(
        insert_and_get(&app, builder).await["operatingStatus"],
        "full"
    );
}

#[tokio::test]
async fn only_the_owner_and_moderators_see_a_hidden_shelter() {
    let app = TestApp::spawn().await;
    let owner = create_user(&app.pool).await;
    let other_user = create_user(&app.pool).await;
    let moderator = create_moderator(&app.pool).await;
    let id = ShelterBuilder::new()
        .owner(owner.id)
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;
    let request = || app.get(&format!("/shelters/{id}"));

    request().expect_problem(404, "shelter_not_found").await;
    request()
        .bearer_auth(&other_user.token)
        .expect_problem(404, "shelter_not_found")
        .await;
    request().bearer_auth(&owner.token).expect_status(200).await;
    request()
        .bearer_auth(&moderator.token)
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn a_hidden_shelter_is_indistinguishable_from_a_missing_one() {
    let app = TestApp::spawn().await;
    let id = ShelterBuilder::new()
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;

    let hidden = app.get(&format!("/shelters/{id}")).expect_status(404).await;
    let missing = app
        .get(&format!("/shelters/{}", Uuid::new_v4()))
        .expect_status(404)
        .await;

    assert_eq!(hidden, missing);
}
