//! Imports test extracts and requests routes between grid points.

use std::process::Output;

use reqwest::RequestBuilder;
use serde_json::Value;

use super::extract::{GridPoint, TestExtract, get_grid_point, get_lat, get_lon};
use crate::support::{Deployment, RequestExt, TestApp, wait_for};

pub const DRIVE: &str = "mode=drive";
pub const WALK: &str = "mode=walk";
pub const STEP_FREE_WALK: &str = "mode=walk&stepFree=true";

pub async fn run_import(deployment: &Deployment, content: &[u8]) -> Output {
    let path = deployment.data_directory.path().join("extract.osm.pbf");
    std::fs::write(&path, content).unwrap();
    deployment
        .run_command(&["import-roads", path.to_str().unwrap()])
        .await
}

pub async fn import_extract(deployment: &Deployment, extract: &TestExtract) {
    let output = run_import(deployment, &extract.encode()).await;
    assert!(output.status.success(), "{output:?}");
}

pub async fn spawn_app_with_settings(extract: &TestExtract, settings: &[(&str, &str)]) -> TestApp {
    let deployment = Deployment::create(settings).await;
    import_extract(&deployment, extract).await;
    deployment.spawn_app().await
}

pub async fn spawn_app(extract: &TestExtract) -> TestApp {
    spawn_app_with_settings(extract, &[]).await
}

pub fn request_route(
    app: &TestApp,
    options: &str,
    from: GridPoint,
    to: GridPoint,
) -> RequestBuilder {
    app.get(&format!(
        "/route?{options}&fromLat={}&fromLon={}&toLat={}&toLon={}",
        get_lat(from.1),
        get_lon(from.0),
        get_lat(to.1),
        get_lon(to.0),
    ))
}

pub async fn get_route(app: &TestApp, options: &str, from: GridPoint, to: GridPoint) -> Value {
    request_route(app, options, from, to)
        .expect_status(200)
        .await
}

/// Requests the route from (0, 0) to (6, 0), the ends of the bypass extract.
pub async fn get_eastward_route(app: &TestApp, options: &str) -> Value {
    get_route(app, options, (0, 0), (6, 0)).await
}

/// Polls the route from (0, 0) to (6, 0) until the response body satisfies `is_expected`.
pub async fn wait_for_eastward_route(
    app: &TestApp,
    options: &str,
    is_expected: impl Fn(&Value) -> bool,
) -> Value {
    wait_for("the route to change", async || {
        let response = request_route(app, options, (0, 0), (6, 0)).send().await;
        let body: Value = response.unwrap().json().await.unwrap();
        is_expected(&body).then_some(body)
    })
    .await
}

pub fn decode_points(route: &Value) -> Vec<GridPoint> {
    polyline::decode_polyline(route["polyline"].as_str().unwrap(), 5)
        .unwrap()
        .coords()
        .map(|coord| get_grid_point(coord.y, coord.x))
        .collect()
}

#[track_caller]
pub fn assert_near(actual: &Value, expected: i64) {
    let difference = actual.as_i64().unwrap().abs_diff(expected);
    assert!(difference <= 2, "expected {expected} ± 2, got {actual}");
}
