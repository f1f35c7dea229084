use super::extract::{STREET, TestExtract, create_bypass_extract};
use super::requests::*;
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn without_a_graph_the_code_is_no_road_graph() {
    let app = TestApp::spawn().await;

    request_route(&app, DRIVE, (0, 0), (6, 0))
        .expect_problem(422, "no_road_graph")
        .await;
}

#[tokio::test]
async fn a_point_far_from_any_road_is_outside_the_graph() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;

    let problem = request_route(&app, WALK, (0, 0), (6, -11))
        .expect_problem(422, "outside_road_graph")
        .await;

    assert!(problem["detail"].as_str().unwrap().contains("toLat,toLon"));
}

#[tokio::test]
async fn the_poles_and_the_antimeridian_are_outside_the_graph() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;

    app.get("/route?mode=walk&fromLat=90&fromLon=180&toLat=-90&toLon=-180")
        .expect_problem(422, "outside_road_graph")
        .await;
}

#[tokio::test]
async fn a_mode_without_roads_is_outside_the_graph() {
    let mut extract = TestExtract::default();
    extract.add_way(&[(0, 0), (6, 0)], "highway=footway");
    let app = spawn_app(&extract).await;

    request_route(&app, DRIVE, (0, 0), (6, 0))
        .expect_problem(422, "outside_road_graph")
        .await;
}

#[tokio::test]
async fn two_unconnected_networks_have_no_route() {
    let mut extract = TestExtract::default();
    extract.add_way(&[(0, 0), (5, 0)], STREET);
    extract.add_way(&[(0, 30), (5, 30)], STREET);
    let app = spawn_app(&extract).await;

    request_route(&app, DRIVE, (0, 0), (0, 30))
        .expect_problem(422, "no_route")
        .await;
}

#[tokio::test]
async fn invalid_parameters_are_rejected() {
    let app = TestApp::spawn().await;

    for query in [
        "mode=fly&fromLat=0&fromLon=0&toLat=0&toLon=0",
        "mode=walk&fromLat=NaN&fromLon=0&toLat=0&toLon=0",
        "mode=walk&fromLat=0&fromLon=0",
    ] {
        app.get(&format!("/route?{query}"))
            .expect_problem(422, "invalid_request")
            .await;
    }
}
