use chrono::Utc;
use nearhaven_server::shelters::model::OperatingStatus;
use reqwest::RequestBuilder;
use serde_json::json;

use crate::contributions::scenario::{Scenario, collect_field};
use crate::support::accounts::TestUser;
use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON, ShelterBuilder};
use crate::support::{RequestExt, wait_until};

const DEGREES_PER_METER: f64 = 1.0 / 111_195.0;

fn report_arrival(
    scenario: &Scenario,
    user: &TestUser,
    outcome: &str,
    distance_meters: f64,
) -> RequestBuilder {
    let body = json!({"outcome": outcome, "lat": DEFAULT_LAT + distance_meters * DEGREES_PER_METER, "lon": DEFAULT_LON});
    scenario.post_json(user, &scenario.get_shelter_path("/arrivals"), body)
}

#[tokio::test]
async fn the_latest_report_of_each_user_is_counted_by_outcome() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = scenario.create_users(3).await;
    for (user_index, outcome) in [(0, "full"), (0, "got_in"), (1, "locked"), (2, "locked")] {
        report_arrival(&scenario, &users[user_index], outcome, 0.0)
            .expect_status(200)
            .await;
    }

    let summary = scenario
        .get_json(&users[0], &scenario.get_shelter_path("/arrivals"))
        .await;

    assert_eq!(collect_field(&summary, "outcome"), ["locked", "got_in"]);
    assert_eq!(collect_field(&summary, "count"), [2, 1]);
    assert_eq!(collect_field(&summary, "includesCaller"), [false, true]);
}

#[tokio::test]
async fn the_reporter_must_be_within_500_meters() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;

    report_arrival(&scenario, &user, "got_in", 510.0)
        .expect_problem(422, "too_far_from_shelter")
        .await;
    report_arrival(&scenario, &user, "got_in", 490.0)
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn reports_never_change_the_official_status() {
    let scenario = Scenario::with_shelter(
        ShelterBuilder::new().operating_status(OperatingStatus::Open, Utc::now()),
    )
    .await;
    let expected_shelter = scenario.get_shelter().await;

    for user in scenario.create_users(4).await {
        report_arrival(&scenario, &user, "locked", 0.0)
            .expect_status(200)
            .await;
    }

    assert_eq!(scenario.get_shelter().await, expected_shelter);
}

#[tokio::test]
async fn a_report_expires_after_6_hours_and_is_then_deleted() {
    let scenario = Scenario::with_verified_shelter().await;
    let path = scenario.get_shelter_path("/arrivals");
    report_arrival(&scenario, &scenario.owner, "full", 0.0)
        .expect_status(200)
        .await;

    scenario
        .execute_sql(
            "UPDATE arrival_reports SET reported_at = now() - interval '5 hours 55 minutes'",
        )
        .await;
    assert_eq!(
        scenario.list_field(&scenario.owner, &path, "count").await,
        [1]
    );

    scenario
        .execute_sql("UPDATE arrival_reports SET reported_at = now() - interval '6 hours'")
        .await;
    assert_eq!(
        scenario.get_json(&scenario.owner, &path).await["items"],
        json!([])
    );

    scenario
        .execute_sql("DELETE FROM job_schedules WHERE queue = 'purge_arrival_reports'")
        .await;
    wait_until("the purge of expired arrival reports", async || {
        sqlx::query("SELECT FROM arrival_reports")
            .fetch_optional(&scenario.pool)
            .await
            .unwrap()
            .is_none()
    })
    .await;
}
