use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use serde_json::json;

use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

async fn create_scenario_open_in_feed(listing_age: TimeDelta) -> Scenario {
    Scenario::with_shelter(ShelterBuilder::new().set("feed_open_at", Utc::now() - listing_age))
        .await
}

#[tokio::test]
async fn the_third_distinct_reporter_hides_the_shelter() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = scenario.create_users(3).await;
    scenario.report_as_closed(&users[..2]).await;
    scenario
        .get(&scenario.get_shelter_path(""))
        .expect_status(200)
        .await;

    scenario.report_as_closed(&users[2..]).await;

    scenario
        .get(&scenario.get_shelter_path(""))
        .expect_status(404)
        .await;
    assert_eq!(scenario.get_shelter().await["status"], "hidden");
}

#[tokio::test]
async fn three_reports_by_one_user_count_once() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;

    join_all(
        ["closed", "unsafe", "other"]
            .map(|reason| scenario.report_shelter(&user, reason).expect_status(201)),
    )
    .await;

    let item = scenario.get_review_item().await;
    assert_eq!(item["shelter"]["status"], "verified");
    assert_eq!(item["reports"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn concurrent_reports_hide_the_shelter_exactly_once() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = scenario.create_users(12).await;

    join_all(
        users
            .iter()
            .map(|user| scenario.report_shelter(user, "closed").send()),
    )
    .await;

    let item = scenario.get_review_item().await;
    assert_eq!(item["shelter"]["status"], "hidden");
    assert_eq!(item["reports"].as_array().unwrap().len(), 3);
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/log", "action")
            .await,
        ["auto_hide"]
    );
}

#[tokio::test]
async fn after_a_restore_the_same_reporters_only_queue_the_shelter() {
    let scenario = Scenario::with_verified_shelter().await;
    let reporters = scenario.report_three_times().await;
    scenario
        .moderate_shelter("restore", json!({}))
        .expect_status(200)
        .await;

    scenario.report_as_closed(&reporters).await;

    assert_eq!(scenario.get_shelter().await["status"], "verified");
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/queue", "queueCategory")
            .await,
        ["reported"]
    );
}

#[tokio::test]
async fn deleting_the_reports_does_not_let_the_same_reporters_hide_it_again() {
    let scenario = Scenario::with_verified_shelter().await;
    let reporters = scenario.report_three_times().await;
    scenario.execute_sql("DELETE FROM reports").await;
    scenario
        .moderate_shelter("restore", json!({}))
        .expect_status(200)
        .await;

    scenario.report_as_closed(&reporters).await;

    assert_eq!(scenario.get_shelter().await["status"], "verified");
}

#[tokio::test]
async fn after_a_restore_three_other_reporters_hide_it_again() {
    let scenario = Scenario::with_verified_shelter().await;
    scenario.report_three_times().await;
    scenario
        .moderate_shelter("restore", json!({}))
        .expect_status(200)
        .await;

    scenario.report_three_times().await;

    assert_eq!(scenario.get_shelter().await["status"], "hidden");
}

#[tokio::test]
async fn a_shelter_that_a_feed_lists_as_open_is_disputed_once_and_stays_visible() {
    let scenario = create_scenario_open_in_feed(TimeDelta::minutes(5)).await;

    scenario.report_three_times().await;
    scenario.report_three_times().await;

    let shelter = scenario
        .get(&scenario.get_shelter_path(""))
        .expect_status(200)
        .await;
    assert_eq!(shelter["disputed"], true);
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/log", "action")
            .await,
        ["dispute"]
    );
}

#[tokio::test]
async fn a_lapsed_feed_listing_does_not_prevent_hiding() {
    let scenario = create_scenario_open_in_feed(TimeDelta::hours(25)).await;

    scenario.report_three_times().await;

    assert_eq!(scenario.get_shelter().await["status"], "hidden");
}

#[tokio::test]
async fn a_disputed_shelter_is_hidden_when_it_leaves_the_feed() {
    let scenario = create_scenario_open_in_feed(TimeDelta::minutes(5)).await;
    scenario.report_three_times().await;

    scenario
        .execute_sql("UPDATE shelters SET feed_open_at = NULL")
        .await;

    let item = scenario.get_review_item().await;
    assert_eq!(item["shelter"]["status"], "hidden");
    assert_eq!(item["queueCategory"], "auto_hidden");
}
