use chrono::{TimeDelta, Utc};
use nearhaven_server::shelters::model::{Hazard, OperatingStatus, ShelterStatus};

use super::{build_shelter, get_nearest, list_names};
use crate::support::TestApp;

async fn assert_listed(app: &TestApp, parameters: &str, expected_names: &[&str]) {
    let body = get_nearest(app, parameters).await;
    assert_eq!(list_names(&body["items"]), expected_names, "{parameters}");
}

#[tokio::test]
async fn accommodation_lists_yes_offers_unknown_and_never_lists_no() {
    for kind in [
        "water",
        "food",
        "beds",
        "accessible",
        "pets",
        "medical",
        "power",
    ] {
        let app = TestApp::spawn().await;
        build_shelter("Yes", 1.0)
            .set(kind, true)
            .insert(&app.pool)
            .await;
        build_shelter("Unknown", 2.0).insert(&app.pool).await;
        build_shelter("Not offered", 3.0)
            .set(kind, false)
            .insert(&app.pool)
            .await;

        assert_listed(&app, &format!("&accommodation={kind}"), &["Yes"]).await;
        assert_listed(
            &app,
            &format!("&accommodation={kind}&includeUnknown=true"),
            &["Yes", "Unknown"],
        )
        .await;
    }
}

#[tokio::test]
async fn a_shelter_must_cover_every_hazard() {
    let app = TestApp::spawn().await;
    build_shelter("Both", 1.0)
        .hazards(&[Hazard::Flood, Hazard::CivilUnrest])
        .insert(&app.pool)
        .await;
    build_shelter("Flood only", 2.0)
        .hazards(&[Hazard::Flood])
        .insert(&app.pool)
        .await;

    assert_listed(&app, "&hazards=flood,civil_unrest", &["Both"]).await;
}

#[tokio::test]
async fn unstated_hazards_match_only_on_request() {
    let app = TestApp::spawn().await;
    build_shelter("Unstated", 1.0).insert(&app.pool).await;
    build_shelter("Tornado", 2.0)
        .hazards(&[Hazard::Tornado])
        .insert(&app.pool)
        .await;

    assert_listed(&app, "&hazards=flood", &[]).await;
    assert_listed(&app, "&hazards=flood&includeUnknown=true", &["Unstated"]).await;
}

#[tokio::test]
async fn tags_match_in_any_letter_case() {
    let app = TestApp::spawn().await;
    build_shelter("Tagged", 1.0)
        .set("tags", ["showers", "quiet room"])
        .insert(&app.pool)
        .await;
    build_shelter("Untagged", 2.0).insert(&app.pool).await;

    assert_listed(&app, "&tags=Quiet%20Room", &["Tagged"]).await;
}

#[tokio::test]
async fn verified_only_omits_pending_shelters() {
    let app = TestApp::spawn().await;
    build_shelter("Pending", 1.0)
        .status(ShelterStatus::Pending)
        .insert(&app.pool)
        .await;
    build_shelter("Verified", 2.0).insert(&app.pool).await;

    assert_listed(&app, "&verifiedOnly=true", &["Verified"]).await;
}

#[tokio::test]
async fn open_now_omits_lapsed_full_and_standby_shelters() {
    let app = TestApp::spawn().await;
    let build_open = |name, hours_ago| {
        build_shelter(name, 1.0).operating_status(
            OperatingStatus::Open,
            Utc::now() - TimeDelta::hours(hours_ago),
        )
    };
    build_open("Open", 23).insert(&app.pool).await;
    build_open("Lapsed", 25).insert(&app.pool).await;
    build_open("At capacity", 1)
        .set("capacity", 100)
        .set("occupancy", 100)
        .insert(&app.pool)
        .await;
    build_shelter("Standby", 1.0)
        .set("operating_status", "standby")
        .insert(&app.pool)
        .await;

    assert_listed(&app, "&openNow=true", &["Open"]).await;
}

#[tokio::test]
async fn the_search_widens_when_no_near_shelter_meets_the_filter() {
    let app = TestApp::spawn().await;
    build_shelter("Near", 1.0).insert(&app.pool).await;
    build_shelter("Far with pets", 120.0)
        .set("pets", true)
        .insert(&app.pool)
        .await;

    assert_listed(&app, "&accommodation=pets", &["Far with pets"]).await;
}
