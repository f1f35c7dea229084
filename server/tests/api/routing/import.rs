use super::extract::{BYPASS, DIRECT, STREET, TestExtract, create_bypass_extract};
use super::requests::*;
use crate::support::{Deployment, RequestExt, TestApp, wait_until};

#[tokio::test]
async fn a_running_server_loads_its_first_graph() {
    let app = TestApp::spawn().await;

    import_extract(&app.deployment, &create_bypass_extract(STREET)).await;

    let route = wait_for_eastward_route(&app, DRIVE, |body| body["code"].is_null()).await;
    assert_eq!(decode_points(&route), DIRECT);
}

#[tokio::test]
async fn a_running_server_switches_to_a_new_graph_without_failing_a_request() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;
    get_eastward_route(&app, DRIVE).await;

    import_extract(&app.deployment, &create_bypass_extract("highway=footway")).await;

    wait_until("the new graph to apply", async || {
        decode_points(&get_eastward_route(&app, DRIVE).await) == BYPASS
    })
    .await;
}

#[tokio::test]
async fn an_unusable_file_fails_with_its_cause_and_keeps_the_previous_graph() {
    let deployment = Deployment::create(&[]).await;
    import_extract(&deployment, &create_bypass_extract(STREET)).await;
    let content = create_bypass_extract("highway=footway").encode();

    for (content, expected_cause) in [
        (&b"<?xml version='1.0'?><osm/>"[..], "OpenStreetMap PBF"),
        (&content[..content.len() - 20], "OpenStreetMap PBF"),
        (&TestExtract::default().encode(), "no connected roads"),
    ] {
        let output = run_import(&deployment, content).await;
        let stderr = String::from_utf8_lossy(&output.stderr);
        assert!(!output.status.success());
        assert!(stderr.contains(expected_cause), "{stderr}");
    }

    let app = deployment.spawn_app().await;
    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        DIRECT
    );
}

#[tokio::test]
async fn a_graph_file_of_another_version_is_reported_and_not_loaded() {
    let deployment = Deployment::create(&[]).await;
    let path = deployment.data_directory.path().join("roads.graph");
    std::fs::write(path, "nearhaven road graph, format version 0\n").unwrap();

    let server = deployment.spawn_process().await;

    server
        .get("/route?mode=walk&fromLat=0&fromLon=0&toLat=0&toLon=0")
        .expect_problem(422, "no_road_graph")
        .await;
    assert!(server.read_log().contains("run import-roads again"));
}

#[tokio::test]
async fn a_disconnected_fragment_is_left_out() {
    let mut extract = TestExtract::default();
    for east in 0..10 {
        extract.add_way(&[(east, 0), (east + 1, 0)], STREET);
    }
    extract.add_way(&[(5, 2), (6, 2)], STREET);
    let app = spawn_app(&extract).await;

    let route = get_route(&app, DRIVE, (0, 0), (5, 2)).await;

    assert_eq!(decode_points(&route).last(), Some(&(5, 0)));
}

#[tokio::test]
async fn a_way_is_cut_at_a_node_that_the_extract_omits() {
    let mut extract = create_bypass_extract(STREET);
    extract.remove_node((3, 0));
    let app = spawn_app(&extract).await;

    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), BYPASS);
}

#[tokio::test]
async fn streets_addresses_and_neighborhoods_become_searchable() {
    let mut extract = create_bypass_extract("highway=residential,name=Quillwort Street");
    extract.set_node((2, 1), "addr:housenumber=12,addr:street=Quillwort Street");
    extract.set_node((4, 1), "place=neighbourhood,name=Zephyrgate");
    let app = spawn_app(&extract).await;

    for name in ["Quillwort Street", "12 Quillwort Street", "Zephyrgate"] {
        let results = app
            .get("/geocode")
            .query(&[("q", name)])
            .expect_status(200)
            .await;
        let label = results["items"][0]["label"].as_str().unwrap_or_default();
        assert!(label.starts_with(name), "{name}: {results}");
    }
}
