use std::fs::File;
use std::time::{Duration, SystemTime};

use itertools::Itertools;
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use wiremock::matchers::method;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::extract::{BYPASS, DIRECT, GridPoint, STREET, create_bypass_extract, get_node_id};
use super::requests::*;
use crate::support::{RequestExt, TestApp, wait_until};

/// Formats one line for each segment along `points`, in that direction.
fn format_speeds(points: &[GridPoint], speed_kmh: u32) -> String {
    let node_ids = points.iter().copied().map(get_node_id);
    node_ids
        .tuple_windows()
        .map(|(from_id, to_id)| format!("{from_id},{to_id},{speed_kmh}\n"))
        .join("")
}

async fn spawn_app_with_source(source: &str) -> TestApp {
    spawn_app_with_settings(
        &create_bypass_extract(STREET),
        &[("TRAFFIC_SPEEDS_SOURCE", source)],
    )
    .await
}

async fn spawn_app_with_speeds(content: &str) -> (TestApp, NamedTempFile) {
    let speed_file = NamedTempFile::new().unwrap();
    std::fs::write(&speed_file, content).unwrap();
    let app = spawn_app_with_source(speed_file.path().to_str().unwrap()).await;
    (app, speed_file)
}

async fn wait_for_traffic(app: &TestApp) -> Value {
    wait_for_eastward_route(app, DRIVE, |route| route["traffic"].is_object()).await
}

#[tokio::test]
async fn without_a_source_the_route_has_no_traffic() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;

    let route = get_eastward_route(&app, DRIVE).await;

    assert_eq!(route.get("traffic"), Some(&Value::Null));
}

#[tokio::test]
async fn congestion_on_the_route_gives_its_delay_and_stretch() {
    let (app, _file) = spawn_app_with_speeds(&format_speeds(&DIRECT[1..4], 16)).await;

    let route = wait_for_traffic(&app).await;

    assert_eq!(decode_points(&route), DIRECT);
    assert_near(&route["traffic"]["delaySeconds"], 45);
    assert_near(&route["durationSeconds"], 116);
    assert_eq!(
        route["traffic"]["congestedStretches"],
        json!([{ "startIndex": 1, "endIndex": 3, "level": "slow" }])
    );
}

#[tokio::test]
async fn a_changed_file_changes_the_route_without_a_restart() {
    let (app, file) = spawn_app_with_speeds(&format_speeds(&DIRECT[1..4], 30)).await;
    assert_eq!(decode_points(&wait_for_traffic(&app).await), DIRECT);

    std::fs::write(&file, format_speeds(&DIRECT[1..4], 3)).unwrap();

    wait_for_eastward_route(&app, DRIVE, |route| decode_points(route) == BYPASS).await;
}

#[tokio::test]
async fn speed_zero_closes_one_direction_for_cars() {
    let (app, _file) = spawn_app_with_speeds(&format_speeds(&[(1, 0), (3, 0)], 0)).await;

    assert_eq!(decode_points(&wait_for_traffic(&app).await), BYPASS);
    assert_near(
        &get_route(&app, DRIVE, (6, 0), (0, 0)).await["distanceMeters"],
        600,
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), DIRECT);
}

#[tokio::test]
async fn a_closure_in_both_directions_also_stops_pedestrians() {
    let (app, _file) = spawn_app_with_speeds(&format_speeds(&[(1, 0), (3, 0), (1, 0)], 0)).await;
    wait_for_traffic(&app).await;

    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), BYPASS);
}

#[tokio::test]
async fn the_open_part_of_a_closed_street_is_reached_from_its_own_side() {
    let (app, _file) = spawn_app_with_speeds(&format_speeds(&[(1, 0), (3, 0), (1, 0)], 0)).await;
    wait_for_traffic(&app).await;

    let route = get_route(&app, DRIVE, (0, 0), (4, 0)).await;

    assert_eq!(
        decode_points(&route),
        [(0, 0), (1, 0), (1, 2), (5, 2), (5, 0), (4, 0)]
    );
}

#[tokio::test]
async fn closing_every_connection_gives_no_route() {
    let content = format_speeds(&DIRECT[1..4], 0) + &format_speeds(&BYPASS[1..5], 0);
    let (app, _file) = spawn_app_with_speeds(&content).await;

    wait_for_eastward_route(&app, DRIVE, |body| body["code"] == "no_route").await;

    request_route(&app, DRIVE, (6, 0), (0, 0))
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn the_age_is_that_of_the_file() {
    let (app, file) = spawn_app_with_speeds(&format_speeds(&DIRECT, 30)).await;

    let modified_at = SystemTime::now() - Duration::from_secs(600);
    File::open(&file)
        .unwrap()
        .set_modified(modified_at)
        .unwrap();

    wait_for_eastward_route(&app, DRIVE, |route| {
        let age_seconds = route["traffic"]["ageSeconds"].as_u64();
        age_seconds.is_some_and(|seconds| (600..700).contains(&seconds))
    })
    .await;
}

#[tokio::test]
async fn speeds_expire() {
    let (app, file) = spawn_app_with_speeds(&format_speeds(&DIRECT[1..4], 0)).await;
    wait_for_traffic(&app).await;

    let modified_at = SystemTime::now() - Duration::from_secs(895);
    File::open(&file)
        .unwrap()
        .set_modified(modified_at)
        .unwrap();

    let route = wait_for_eastward_route(&app, DRIVE, |route| route["traffic"].is_null()).await;
    assert_eq!(decode_points(&route), DIRECT);
}

#[tokio::test]
async fn a_replica_without_the_file_gets_the_speeds() {
    let (app, _file) = spawn_app_with_speeds(&format_speeds(&DIRECT[1..4], 0)).await;
    let mut deployment = app.deployment.clone();
    deployment.settings.0.remove("TRAFFIC_SPEEDS_SOURCE");

    let replica = deployment.spawn_app().await;

    assert_eq!(decode_points(&wait_for_traffic(&replica).await), BYPASS);
}

async fn start_speed_server() -> MockServer {
    let server = MockServer::start().await;
    let response = ResponseTemplate::new(200)
        .insert_header("ETag", "\"v1\"")
        .set_body_string(format_speeds(&DIRECT[1..4], 0));
    Mock::given(method("GET"))
        .respond_with(response)
        .mount(&server)
        .await;
    server
}

#[tokio::test]
async fn speeds_come_from_a_url() {
    let server = start_speed_server().await;

    let app = spawn_app_with_source(&server.uri()).await;

    assert_eq!(decode_points(&wait_for_traffic(&app).await), BYPASS);
}

#[tokio::test]
async fn an_invalid_download_keeps_the_previous_speeds() {
    let server = start_speed_server().await;
    let app = spawn_app_with_source(&server.uri()).await;
    wait_for_traffic(&app).await;

    server.reset().await;
    Mock::given(method("GET"))
        .respond_with(ResponseTemplate::new(200).set_body_string("<html>Maintenance</html>"))
        .mount(&server)
        .await;
    wait_until("three further downloads", async || {
        server.received_requests().await.unwrap().len() >= 3
    })
    .await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
}
