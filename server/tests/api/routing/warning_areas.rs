use serde_json::{Value, json};

use super::extract::*;
use super::requests::*;
use crate::alerts::fixtures::{AlertBuilder, Bounds, build_rectangle};
use crate::alerts::scenario::Scenario;

const FLOOD_WARNING: &str = "Flash Flood Warning";

/// The rectangle between two grid points, with a margin of half a unit.
fn get_bounds((west, south): GridPoint, (east, north): GridPoint) -> Bounds {
    [
        get_lon(f64::from(west) - 0.5),
        get_lat(f64::from(south) - 0.5),
        get_lon(f64::from(east) + 0.5),
        get_lat(f64::from(north) + 0.5),
    ]
}

fn create_warning(event: &str, southwest: GridPoint, northeast: GridPoint) -> AlertBuilder {
    AlertBuilder::new(event).polygon(get_bounds(southwest, northeast))
}

async fn start_scenario() -> Scenario {
    let scenario = Scenario::start().await;
    import_extract(&scenario.app.deployment, &create_bypass_extract(STREET)).await;
    scenario
}

async fn wait_for_crossing(scenario: &Scenario) -> Value {
    wait_for_eastward_route(&scenario.app, DRIVE, |route| {
        route["crossedWarnings"][0].is_object()
    })
    .await
}

async fn wait_for_avoidance(scenario: &Scenario) -> Value {
    wait_for_eastward_route(&scenario.app, DRIVE, |route| {
        route["avoidedWarnings"][0].is_object()
    })
    .await
}

async fn assert_routes_avoid(event: &str) {
    let scenario = start_scenario().await;

    scenario
        .publish_alerts(&[&create_warning(event, (3, 0), (3, 0))])
        .await;

    wait_for_avoidance(&scenario).await;
    for options in [DRIVE, WALK, STEP_FREE_WALK] {
        let route = get_eastward_route(&scenario.app, options).await;
        assert_eq!(decode_points(&route), BYPASS, "{options}");
        assert_eq!(route["crossedWarnings"], json!([]), "{options}");
    }
}

#[tokio::test]
async fn routes_avoid_a_flood_warning() {
    assert_routes_avoid(FLOOD_WARNING).await;
}

#[tokio::test]
async fn routes_avoid_a_fire_warning() {
    assert_routes_avoid("Fire Warning").await;
}

#[tokio::test]
async fn routes_avoid_a_hazardous_materials_warning() {
    assert_routes_avoid("Hazardous Materials Warning").await;
}

#[tokio::test]
async fn an_unavoidable_warning_is_reported_and_adds_no_time() {
    let scenario = start_scenario().await;
    let warning = create_warning(FLOOD_WARNING, (3, 0), (3, 2));

    scenario.publish_alerts(&[&warning]).await;

    let route = wait_for_crossing(&scenario).await;
    let alerts = scenario.list_alerts((get_lat(1), get_lon(3))).await;
    let expected_warning = json!({
        "area": alerts[0]["area"],
        "alertId": warning.get_id(),
        "event": FLOOD_WARNING,
        "hazard": "flood",
        "containsOrigin": false,
        "containsDestination": false,
    });
    assert_eq!(route["crossedWarnings"], json!([expected_warning]));
    assert_eq!(route["avoidedWarnings"], json!([]));
    assert_near(&route["durationSeconds"], 71);
}

#[tokio::test]
async fn a_route_from_inside_takes_the_quickest_exit() {
    let scenario = start_scenario().await;

    scenario
        .publish_alerts(&[&create_warning(FLOOD_WARNING, (0, 0), (4, 0))])
        .await;

    let route = wait_for_crossing(&scenario).await;
    assert_eq!(decode_points(&route), BYPASS);
    assert_eq!(route["crossedWarnings"][0]["containsOrigin"], true);
}

#[tokio::test]
async fn watches_and_other_hazards_change_nothing() {
    let scenario = start_scenario().await;
    let county = build_rectangle(get_bounds((2, -9), (4, 0)));
    scenario.nws.lock_state().set_zone("county/LAC071", &county);
    let watch = AlertBuilder::new("Flood Watch").zones(&["county/LAC071"]);
    let tornado_warning = create_warning("Tornado Warning", (3, 0), (3, 0));
    // Every route ends in this one, so its report shows that the poll has been applied.
    let destination_warning = create_warning(FLOOD_WARNING, (6, 0), (6, 0));

    scenario
        .publish_alerts(&[&watch, &tornado_warning, &destination_warning])
        .await;

    let route = wait_for_crossing(&scenario).await;
    assert_eq!(decode_points(&route), DIRECT);
    assert_eq!(route["crossedWarnings"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn the_usual_route_returns_when_the_warning_is_cancelled() {
    let scenario = start_scenario().await;
    let warning = create_warning(FLOOD_WARNING, (3, 0), (3, 0)).vtec_action("NEW");
    scenario.publish_alerts(&[&warning]).await;
    wait_for_avoidance(&scenario).await;

    scenario
        .publish_alerts(&[&warning.build_cancellation()])
        .await;

    wait_for_eastward_route(&scenario.app, DRIVE, |route| decode_points(route) == DIRECT).await;
}
