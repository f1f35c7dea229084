use std::time::Duration;

use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::fixtures::*;
use super::scenario::{Scenario, create_deployment, get_alert_list, query_count, set_alerts};
use crate::support::nws::build_feed_response;
use crate::support::socket::TestSocket;
use crate::support::{ApiClient, Deployment, TestApp, find_free_address, wait_for, wait_until};

async fn wait_for_list(client: &ApiClient, is_stale: bool) -> Value {
    wait_for("the expected staleness", async || {
        Some(get_alert_list(client, HOUSTON).await).filter(|list| list["stale"] == is_stale)
    })
    .await
}

/// After an empty feed, `failure` must read as stale, and the next good feed must clear that.
async fn assert_outage_is_reported(failure: ResponseTemplate) {
    let scenario = Scenario::start_with(&[("NWS_TIMEOUT_SECONDS", "2")]).await;
    wait_for_list(&scenario.app, false).await;

    scenario.nws.lock_state().national = failure.clone();
    scenario.nws.lock_state().point = failure;
    let failure_index = scenario.nws.lock_state().poll_times.len();

    let list = wait_for_list(&scenario.app, true).await;
    let checked_at: DateTime<Utc> = serde_json::from_value(list["checkedAt"].clone()).unwrap();
    assert!(checked_at < scenario.nws.lock_state().poll_times[failure_index]);

    set_alerts(
        &scenario.nws,
        &[&AlertBuilder::new("Flood Warning").polygon(DOWNTOWN_BOUNDS)],
    );
    let list = wait_for_list(&scenario.app, false).await;
    assert_eq!(list["items"][0]["event"], "Flood Warning");
}

#[tokio::test]
async fn status_503_is_reported_as_an_outage() {
    assert_outage_is_reported(ResponseTemplate::new(503)).await;
}

#[tokio::test]
async fn a_problem_document_with_status_200_is_reported_as_an_outage() {
    let problem =
        json!({ "type": "https://api.weather.gov/problems/UnexpectedProblem", "status": 500 });
    assert_outage_is_reported(ResponseTemplate::new(200).set_body_json(problem)).await;
}

#[tokio::test]
async fn an_html_page_is_reported_as_an_outage() {
    assert_outage_is_reported(
        ResponseTemplate::new(200).set_body_raw("<h1>Maintenance</h1>", "text/html"),
    )
    .await;
}

#[tokio::test]
async fn a_truncated_feed_is_reported_as_an_outage() {
    let body = r#"{"type": "FeatureCollection", "features": ["#;
    assert_outage_is_reported(ResponseTemplate::new(200).set_body_string(body)).await;
}

#[tokio::test]
async fn a_feed_slower_than_the_timeout_is_reported_as_an_outage() {
    assert_outage_is_reported(build_feed_response(&[]).set_delay(Duration::from_secs(60))).await;
}

#[tokio::test]
async fn a_server_that_has_never_reached_nws_reports_no_check_time() {
    let app = TestApp::spawn().await;

    let list = get_alert_list(&app, HOUSTON).await;

    assert_eq!(
        list,
        json!({ "items": [], "checkedAt": null, "stale": true })
    );
}

#[tokio::test]
async fn known_alerts_stay_listed_during_an_outage() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Flood Warning").polygon(DOWNTOWN_BOUNDS);
    scenario.publish_alerts(&[&warning]).await;

    scenario.nws.lock_state().national = ResponseTemplate::new(503);

    assert_eq!(
        wait_for_list(&scenario.app, true).await["items"][0]["id"],
        warning.get_id()
    );
}

#[tokio::test]
async fn the_cached_point_query_answers_while_the_national_feed_fails() {
    let (deployment, nws) = create_deployment(&[("ALERT_POLL_SECONDS", "300")]).await;
    let watch = AlertBuilder::new("Flood Watch").zones(&["forecast/TXZ999"]);
    nws.lock_state().national = ResponseTemplate::new(503);
    nws.lock_state().point = build_feed_response(&[&watch.0]);
    let app = deployment.spawn_app().await;

    for _ in 0..3 {
        let list = wait_for_list(&app, false).await;
        assert_eq!(list["items"][0]["id"], watch.get_id());
    }

    assert_eq!(nws.lock_state().point_query_count, 1);
}

#[tokio::test]
async fn the_list_is_stale_until_a_failing_zone_loads() {
    let (deployment, nws) = create_deployment(&[]).await;
    let watch = AlertBuilder::new("Flood Watch");
    set_alerts(&nws, &[&watch]);
    nws.lock_state().resources.insert(
        format!("/zones/{HARRIS_COUNTY}"),
        ResponseTemplate::new(500),
    );
    let app = deployment.spawn_app().await;

    let pool = &app.pool;
    wait_until("the alert", async || {
        query_count(pool, "SELECT count(*) FROM alerts").await == 1
    })
    .await;
    assert_eq!(get_alert_list(&app, HOUSTON).await["stale"], true);

    nws.lock_state()
        .set_zone(HARRIS_COUNTY, &build_rectangle(HARRIS_BOUNDS));
    assert_eq!(
        wait_for_list(&app, false).await["items"][0]["id"],
        watch.get_id()
    );
}

#[tokio::test]
async fn a_zone_that_keeps_failing_makes_a_current_list_stale() {
    let scenario = Scenario::start().await;
    wait_for_list(&scenario.app, false).await;
    let zone_path = format!("/zones/{HARRIS_COUNTY}");

    scenario
        .nws
        .lock_state()
        .resources
        .insert(zone_path, ResponseTemplate::new(500));
    set_alerts(&scenario.nws, &[&AlertBuilder::new("Flood Watch")]);

    assert_eq!(wait_for_list(&scenario.app, true).await["items"], json!([]));
}

#[tokio::test]
async fn sockets_are_told_when_an_outage_begins_and_when_it_ends() {
    let scenario = Scenario::start().await;
    scenario.wait_for_poll().await;
    let mut socket = TestSocket::connect(&scenario.app).await.unwrap();

    for (response, is_stale) in [
        (ResponseTemplate::new(503), true),
        (build_feed_response(&[]), false),
    ] {
        scenario.nws.lock_state().national = response;

        wait_until("a hint with the new state", async || {
            socket.receive_message("alertsChanged").await;
            get_alert_list(&scenario.app, HOUSTON).await["stale"] == is_stale
        })
        .await;
    }
}

#[tokio::test]
async fn one_malformed_alert_in_600_is_logged_and_counted_and_the_rest_are_stored() {
    let metrics_address = find_free_address();
    let (deployment, nws) =
        create_deployment(&[("METRICS_BIND_ADDRESS", &metrics_address.to_string())]).await;
    let mut alerts: Vec<_> = (0..599)
        .map(|_| AlertBuilder::new("Flood Warning").polygon(DOWNTOWN_BOUNDS))
        .collect();
    alerts.insert(
        300,
        AlertBuilder::new("Flood Warning").set("expires", "tomorrow"),
    );
    set_alerts(&nws, &Vec::from_iter(&alerts));

    let process = deployment.spawn_process().await;

    let pool = &deployment.database.pool;
    wait_until("599 alerts", async || {
        query_count(pool, "SELECT count(*) FROM alerts").await == 599
    })
    .await;
    assert!(process.read_log().contains("skipped a malformed alert"));
    let metrics = ApiClient::new(metrics_address)
        .get("/metrics")
        .send()
        .await
        .unwrap()
        .text()
        .await
        .unwrap();
    let malformed_count = metrics
        .lines()
        .find_map(|line| line.strip_prefix("nearhaven_malformed_alerts_total "));
    assert!(malformed_count.unwrap().parse::<u32>().unwrap() >= 1);
    assert!(metrics.contains("nearhaven_alert_feed_age_seconds"));
}

#[tokio::test]
async fn a_failed_point_query_logs_no_coordinates() {
    let deployment = Deployment::create(&[]).await;
    let process = deployment.spawn_process().await;

    get_alert_list(&process, HOUSTON).await;

    let log = process.read_log();
    assert!(log.contains("point query failed"), "{log}");
    assert!(!log.contains("-95.37"), "{log}");
}
