use chrono::{SubsecRound, TimeDelta, Utc};
use serde_json::json;

use super::fixtures::*;
use super::scenario::{Scenario, query_count, set_alerts};
use crate::support::nws::build_feed_response;
use crate::support::{RequestExt, wait_until};

#[tokio::test]
async fn an_alert_past_its_expires_is_listed_until_its_ends() {
    let scenario = Scenario::start().await;
    let now = Utc::now().trunc_subsecs(0);
    let warning = AlertBuilder::new("Red Flag Warning")
        .set("expires", now - TimeDelta::minutes(495))
        .set("onset", now - TimeDelta::hours(1))
        .set("ends", now + TimeDelta::hours(6));

    scenario.publish_alerts(&[&warning]).await;

    assert_eq!(
        scenario.list_alerts(HOUSTON).await[0]["expires"],
        json!(now + TimeDelta::hours(6))
    );
}

#[tokio::test]
async fn an_alert_past_its_ends_is_not_listed() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Flood Warning")
        .polygon(DOWNTOWN_BOUNDS)
        .set("ends", Utc::now());

    scenario.publish_alerts(&[&warning]).await;

    assert!(scenario.list_alerts(HOUSTON).await.is_empty());
}

#[tokio::test]
async fn a_cached_alert_is_dropped_when_it_ends() {
    let scenario = Scenario::start().await;
    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Warning")])
        .await;
    sqlx::query("UPDATE alerts SET expires_at = now() + interval '3 seconds'")
        .execute(&scenario.app.pool)
        .await
        .unwrap();
    scenario.list_alerts(HOUSTON).await;

    let pool = &scenario.app.pool;
    wait_until("the end", async || {
        query_count(pool, "SELECT count(*) FROM active_alerts").await == 0
    })
    .await;

    assert!(scenario.list_alerts(HOUSTON).await.is_empty());
}

#[tokio::test]
async fn the_detail_of_a_replaced_alert_is_its_update() {
    let scenario = Scenario::start().await;
    let original = AlertBuilder::new("Flood Warning");
    let first_update = original.build_update();
    let second_update = first_update.build_update();

    scenario
        .publish_alerts(&[&original, &first_update, &second_update])
        .await;

    let detail = scenario
        .app
        .get(&format!("/alerts/{}", original.get_id()))
        .expect_status(200)
        .await;
    assert_eq!(detail["alert"]["id"], second_update.get_id());
    assert_eq!(detail["isActive"], true);
}

#[tokio::test]
async fn an_alert_that_leaves_the_feed_ends_when_the_history_shows_its_cancellation() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Flood Warning");
    scenario.publish_alerts(&[&warning]).await;

    let cancellation = warning.build_update().set("messageType", "Cancel");
    scenario.nws.lock_state().history = build_feed_response(&[&cancellation.0]);
    set_alerts(&scenario.nws, &[]);

    wait_until("the alert to end", async || {
        scenario.list_alerts(HOUSTON).await.is_empty()
    })
    .await;
    let detail = scenario
        .app
        .get(&format!("/alerts/{}", warning.get_id()))
        .expect_status(200)
        .await;
    assert_eq!(detail["isActive"], false);
}

#[tokio::test]
async fn an_alert_is_withdrawn_at_its_tenth_missed_poll_and_restored_when_listed_again() {
    let scenario = Scenario::start().await;
    let warning = AlertBuilder::new("Flood Warning");
    let unrelated = AlertBuilder::new("Wind Advisory").zones(&[DALLAS_COUNTY]);
    scenario.publish_alerts(&[&warning, &unrelated]).await;
    scenario.publish_alerts(&[&unrelated]).await;
    sqlx::query("UPDATE alerts SET missed_poll_count = 9 WHERE missed_poll_count > 0")
        .execute(&scenario.app.pool)
        .await
        .unwrap();

    wait_until("the withdrawal", async || {
        scenario.list_alerts(HOUSTON).await.is_empty()
    })
    .await;

    scenario.publish_alerts(&[&warning, &unrelated]).await;
    assert_eq!(scenario.list_alert_ids(HOUSTON).await, [warning.get_id()]);
}

#[tokio::test]
async fn the_purge_deletes_only_alerts_that_ended_over_two_days_ago() {
    let scenario = Scenario::start().await;
    let old = AlertBuilder::new("Flood Warning").set("ends", Utc::now() - TimeDelta::hours(49));
    let recent = AlertBuilder::new("Flood Warning").set("ends", Utc::now() - TimeDelta::hours(47));
    scenario.publish_alerts(&[&old, &recent]).await;
    scenario.publish_alerts(&[]).await;

    sqlx::query("DELETE FROM job_schedules")
        .execute(&scenario.app.pool)
        .await
        .unwrap();

    wait_until("the purge", async || {
        query_count(&scenario.app.pool, "SELECT count(*) FROM alerts").await == 1
    })
    .await;
    scenario
        .app
        .get(&format!("/alerts/{}", recent.get_id()))
        .expect_status(200)
        .await;
}
