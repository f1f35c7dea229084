use serde_json::json;
use wiremock::ResponseTemplate;

use super::fixtures::*;
use super::scenario::Scenario;
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn an_alert_is_listed_with_its_text_classification_and_polygon() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Tornado Warning").polygon(DOWNTOWN_BOUNDS);

    scenario.publish_alerts(&[&warning]).await;

    let alert = scenario.list_alerts(HOUSTON).await.remove(0);
    for (field, expected) in [
        ("id", warning.get_id()),
        ("event", "Tornado Warning"),
        ("eventType", "tornado_warning"),
        ("severity", "Severe"),
        ("headline", "Tornado Warning for Harris County"),
        ("description", "Synthetic description."),
        ("instruction", "Synthetic instruction."),
        ("areaDesc", "Harris, TX"),
        ("language", "en-US"),
        ("hazard", "tornado"),
        ("protectiveAction", "take_cover"),
        ("urgency", "critical"),
        ("areaSource", "polygon"),
    ] {
        assert_eq!(alert[field], expected, "{field}");
    }
    let ring = polyline::decode_polyline(alert["area"][0][0].as_str().unwrap(), 5).unwrap();
    let bounds = geo::BoundingRect::bounding_rect(&ring).unwrap();
    assert_eq!(
        [
            bounds.min().x,
            bounds.min().y,
            bounds.max().x,
            bounds.max().y
        ],
        DOWNTOWN_BOUNDS
    );
}

#[tokio::test]
async fn an_alert_without_geometry_matches_in_its_county_only() {
    let scenario = Scenario::start().await;

    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Watch")])
        .await;

    let alerts = scenario.list_alerts(HOUSTON).await;
    assert_eq!(alerts[0]["areaSource"], "zones");
    assert_eq!(alerts[0]["area"].as_array().unwrap().len(), 1);
    assert!(scenario.list_alerts(DALLAS).await.is_empty());
}

#[tokio::test]
async fn a_polygon_warning_does_not_match_the_rest_of_its_county() {
    let scenario = Scenario::start().await;
    let watch = AlertBuilder::new("Tornado Watch");
    let warning = AlertBuilder::new("Tornado Warning").polygon(DOWNTOWN_BOUNDS);

    scenario.publish_alerts(&[&watch, &warning]).await;

    assert_eq!(
        scenario.list_alert_ids(HOUSTON).await,
        [warning.get_id(), watch.get_id()]
    );
    assert_eq!(
        scenario.list_alert_ids(HOUSTON_SUBURB).await,
        [watch.get_id()]
    );
}

#[tokio::test]
async fn fire_and_forecast_zones_with_one_code_are_different_areas() {
    let scenario = Scenario::start().await;
    scenario
        .nws
        .lock_state()
        .set_zone("fire/TXZ213", &build_rectangle(DOWNTOWN_BOUNDS));
    scenario
        .nws
        .lock_state()
        .set_zone("forecast/TXZ213", &build_rectangle(DALLAS_BOUNDS));
    let red_flag = AlertBuilder::new("Red Flag Warning").zones(&["fire/TXZ213"]);
    let wind = AlertBuilder::new("Wind Advisory").zones(&["forecast/TXZ213"]);

    scenario.publish_alerts(&[&red_flag, &wind]).await;

    assert_eq!(scenario.list_alert_ids(HOUSTON).await, [red_flag.get_id()]);
    assert_eq!(scenario.list_alert_ids(DALLAS).await, [wind.get_id()]);
}

#[tokio::test]
async fn an_alert_whose_zones_do_not_exist_matches_by_its_same_code() {
    let scenario = Scenario::start().await;
    let watch = AlertBuilder::new("Flood Watch")
        .zones(&["forecast/TXZ999"])
        .same_code("048113");

    scenario.publish_alerts(&[&watch]).await;

    assert_eq!(scenario.list_alert_ids(DALLAS).await, [watch.get_id()]);
}

#[tokio::test]
async fn a_statewide_same_code_matches_in_every_county() {
    let scenario = Scenario::start().await;
    let counties = [HARRIS_COUNTY, DALLAS_COUNTY]
        .map(|key| json!({ "id": format!("https://api.weather.gov/zones/{key}") }));
    let county_list = ResponseTemplate::new(200).set_body_json(json!({ "features": counties }));
    scenario
        .nws
        .lock_state()
        .resources
        .insert("/zones".to_owned(), county_list);
    let message = AlertBuilder::new("Civil Emergency Message")
        .zones(&[])
        .same_code("048000");

    scenario.publish_alerts(&[&message]).await;

    assert_eq!(scenario.list_alert_ids(HOUSTON).await, [message.get_id()]);
    assert_eq!(scenario.list_alert_ids(DALLAS).await, [message.get_id()]);
}

#[tokio::test]
async fn a_self_intersecting_polygon_matches_in_both_halves() {
    let scenario = Scenario::start().await;
    let mut warning = AlertBuilder::new("Tornado Warning");
    let ring = [[-96, 29], [-95, 29], [-96, 31], [-95, 31], [-96, 29]];
    warning.0["geometry"] = json!({ "type": "Polygon", "coordinates": [ring] });

    scenario.publish_alerts(&[&warning]).await;

    assert_eq!(
        scenario.list_alert_ids((29.5, -95.5)).await,
        [warning.get_id()]
    );
    assert_eq!(
        scenario.list_alert_ids((30.5, -95.5)).await,
        [warning.get_id()]
    );
}

#[tokio::test]
async fn a_zone_is_fetched_once_with_the_operator_contact() {
    let scenario = Scenario::start().await;

    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Watch")])
        .await;
    scenario
        .publish_alerts(&[&AlertBuilder::new("Wind Advisory")])
        .await;

    let mut requests = scenario.nws.server.received_requests().await.unwrap();
    requests.retain(|request| request.url.path().starts_with("/zones"));
    assert_eq!(requests.len(), 1);
    assert!(
        requests[0].headers["user-agent"]
            .to_str()
            .unwrap()
            .contains("operator@example.org")
    );
}

#[tokio::test]
async fn a_point_outside_the_usa_is_refused() {
    let app = TestApp::spawn().await;

    app.get("/alerts?lat=25.05&lon=-77.35")
        .expect_problem(422, "outside_coverage")
        .await;
}

#[tokio::test]
async fn an_unknown_alert_id_is_not_found() {
    let app = TestApp::spawn().await;

    app.get("/alerts/urn:oid:0")
        .expect_problem(404, "alert_not_found")
        .await;
}
