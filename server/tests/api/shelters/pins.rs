use itertools::Itertools;
use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::{Value, json};

use super::{insert_shelters_at, list_names};
use crate::support::shelters::ShelterBuilder;
use crate::support::{RequestExt, TestApp};

const WORLD: &str = "south=-90&west=-180&north=90&east=180";

async fn get_markers(app: &TestApp, query: &str) -> Value {
    app.get(&format!("/shelters/pins?{query}"))
        .expect_status(200)
        .await
}

/// Inserts 400 shelters within half a degree north-east of `(30, -95)`.
async fn insert_crowded_area(app: &TestApp) {
    let offsets = (0..20).map(|index| f64::from(index) / 40.0);
    let positions = offsets
        .clone()
        .cartesian_product(offsets)
        .map(|(north, east)| (30.0 + north, -95.0 + east));
    insert_shelters_at(&app.pool, &positions.collect_vec()).await;
}

#[tokio::test]
async fn a_viewport_has_its_public_shelters() {
    let app = TestApp::spawn().await;
    ShelterBuilder::new()
        .name("Inside")
        .at(30.5, -94.5)
        .insert(&app.pool)
        .await;
    ShelterBuilder::new()
        .name("Outside")
        .at(30.5, -93.9)
        .insert(&app.pool)
        .await;
    ShelterBuilder::new()
        .at(30.5, -94.5)
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;

    let markers = get_markers(&app, "south=30&west=-95&north=31&east=-94").await;

    assert_eq!(list_names(&markers["pins"]), ["Inside"]);
    assert_eq!(markers["clusters"], json!([]));
}

#[tokio::test]
async fn a_viewport_can_cross_the_antimeridian() {
    let app = TestApp::spawn().await;
    insert_shelters_at(&app.pool, &[(52.0, 179.5), (52.0, -179.5), (52.0, 1.0)]).await;

    let markers = get_markers(&app, "south=50&west=179&north=54&east=-179").await;

    assert_eq!(
        list_names(&markers["pins"])
            .into_iter()
            .sorted()
            .collect_vec(),
        ["Shelter 0", "Shelter 1"]
    );
}

#[tokio::test]
async fn clusters_count_every_shelter_at_any_zoom() {
    let app = TestApp::spawn().await;
    insert_crowded_area(&app).await;

    for viewport in [
        WORLD,
        "south=0&west=140&north=60&east=-60",
        "south=29.9&west=-95.1&north=30.6&east=-94.4",
    ] {
        let markers = get_markers(&app, viewport).await;

        let clusters = markers["clusters"].as_array().unwrap();
        let clustered_count: u64 = clusters
            .iter()
            .map(|cluster| cluster["count"].as_u64().unwrap())
            .sum();
        let pin_count = list_names(&markers["pins"]).len();
        assert_eq!(clustered_count as usize + pin_count, 400, "{viewport}");
        assert!(clusters.len() + pin_count <= 121, "{viewport}");
    }
}

#[tokio::test]
async fn a_wide_viewport_has_no_markers_from_outside_it() {
    let app = TestApp::spawn().await;
    insert_crowded_area(&app).await;
    insert_shelters_at(&app.pool, &[(21.3, -157.8), (21.4, -157.9), (61.2, -149.9)]).await;

    let markers = get_markers(&app, "south=24&west=-125&north=50&east=-66").await;

    assert_eq!(markers["pins"], json!([]));
    assert_eq!(markers["clusters"].as_array().unwrap().len(), 1);
    assert_eq!(markers["clusters"][0]["count"], 400);
}

#[tokio::test]
async fn an_isolated_shelter_is_a_pin_beside_clusters_until_it_is_hidden() {
    let app = TestApp::spawn().await;
    insert_crowded_area(&app).await;
    ShelterBuilder::new()
        .name("Isolated")
        .at(13.4731, 144.7519)
        .insert(&app.pool)
        .await;
    assert_eq!(
        list_names(&get_markers(&app, WORLD).await["pins"]),
        ["Isolated"]
    );

    sqlx::query("UPDATE shelters SET status = 'hidden' WHERE name = 'Isolated'")
        .execute(&app.pool)
        .await
        .unwrap();

    assert_eq!(get_markers(&app, WORLD).await["pins"], json!([]));
}

#[tokio::test]
async fn filters_apply_before_aggregation() {
    let app = TestApp::spawn().await;
    insert_crowded_area(&app).await;
    ShelterBuilder::new()
        .name("Pets welcome")
        .set("pets", true)
        .insert(&app.pool)
        .await;

    let markers = get_markers(&app, &format!("{WORLD}&accommodation=pets")).await;

    assert_eq!(list_names(&markers["pins"]), ["Pets welcome"]);
    assert_eq!(markers["clusters"], json!([]));
}

#[tokio::test]
async fn south_above_north_is_rejected() {
    let app = TestApp::spawn().await;

    app.get("/shelters/pins?south=31&west=0&north=30&east=1")
        .expect_problem(422, "invalid_request")
        .await;
}
