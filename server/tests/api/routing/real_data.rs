use itertools::Itertools;
use serde::Deserialize;

use crate::support::{Deployment, RequestExt, TestApp, get_real_data_path, wait_until};

#[derive(Deserialize)]
struct ReferenceRoute {
    origin_lat: f64,
    origin_lon: f64,
    destination_lat: f64,
    destination_lon: f64,
    mode: String,
    distance_m: f64,
    duration_s: f64,
}

/// Relative differences from the reference, one per route.
#[derive(Default)]
struct RelativeErrors {
    distances: Vec<f64>,
    durations: Vec<f64>,
}

/// Fails when a pair has no route.
async fn compare_routes(app: &TestApp, reference_mode: &str, mode: &str) -> RelativeErrors {
    let path = get_real_data_path("routes/honolulu_valhalla.csv");
    let mut reader = csv::Reader::from_path(path).unwrap();
    let references: Vec<ReferenceRoute> = reader.deserialize().try_collect().unwrap();
    let mut errors = RelativeErrors::default();
    for reference in references
        .iter()
        .filter(|route| route.mode == reference_mode)
    {
        let path = format!(
            "/route?mode={mode}&fromLat={}&fromLon={}&toLat={}&toLon={}",
            reference.origin_lat,
            reference.origin_lon,
            reference.destination_lat,
            reference.destination_lon
        );
        let route = app.get(&path).expect_status(200).await;
        let get_error =
            |field, expected: f64| (route[field].as_f64().unwrap() / expected - 1.0).abs();
        errors
            .distances
            .push(get_error("distanceMeters", reference.distance_m));
        errors
            .durations
            .push(get_error("durationSeconds", reference.duration_s));
    }
    errors
}

#[track_caller]
fn assert_share_within(errors: &[f64], tolerance: f64, expected_share: f64) {
    let share =
        errors.iter().filter(|&&error| error <= tolerance).count() as f64 / errors.len() as f64;
    assert!(
        share >= expected_share,
        "{share} of the routes are within {tolerance}"
    );
}

/// One test, because importing Oahu dominates its run time.
#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_oahu_import_agrees_with_valhalla_and_finds_waikiki() {
    let deployment = Deployment::create(&[]).await;
    let extract_path = get_real_data_path("osm/honolulu.osm.pbf");
    let output = deployment
        .run_command(&["import-roads", extract_path.to_str().unwrap()])
        .await;
    assert!(output.status.success(), "{output:?}");
    let app = deployment.spawn_app().await;
    wait_until("the graph to load", async || {
        let request = app.get("/route?mode=walk&fromLat=0&fromLon=0&toLat=0&toLon=0");
        request.send().await.unwrap().status() != 503
    })
    .await;

    let walking = compare_routes(&app, "foot", "walk").await;
    let driving = compare_routes(&app, "car", "drive").await;
    let places = app.get("/geocode?q=Waikiki").expect_status(200).await;

    assert_share_within(&walking.distances, 0.10, 0.90);
    assert_share_within(&driving.distances, 0.15, 0.85);
    assert_share_within(&driving.durations, 0.25, 0.80);
    let waikiki = &places["items"][0];
    assert!(
        (waikiki["lat"].as_f64().unwrap() - 21.28).abs() < 0.02,
        "{places}"
    );
    assert!(
        (waikiki["lon"].as_f64().unwrap() + 157.83).abs() < 0.02,
        "{places}"
    );
}
