use serde_json::json;

use crate::contributions::scenario::{Scenario, get_id};
use crate::support::RequestExt;
use crate::support::accounts::TestUser;

/// Returns the reporter and the report's path.
async fn file_report(scenario: &Scenario) -> (TestUser, String) {
    let user = scenario.create_user().await;
    let report = scenario
        .report_shelter(&user, "closed")
        .expect_status(201)
        .await;
    (user, format!("/reports/{}", get_id(&report)))
}

#[tokio::test]
async fn the_author_edits_an_open_report() {
    let scenario = Scenario::with_verified_shelter().await;
    let (user, path) = file_report(&scenario).await;

    let edit = json!({"reason": "unsafe", "note": "Roof leaks"});
    scenario
        .patch(&path)
        .bearer_auth(&user.token)
        .json(&edit)
        .expect_status(200)
        .await;

    let report = &scenario.get_review_item().await["reports"][0];
    assert_eq!(report["reason"], "unsafe");
    assert_eq!(report["note"], "Roof leaks");
}

#[tokio::test]
async fn a_settled_report_cannot_be_edited() {
    let scenario = Scenario::with_verified_shelter().await;
    let (user, path) = file_report(&scenario).await;
    scenario
        .moderate_shelter("dismiss", json!({}))
        .expect_status(200)
        .await;

    let request = scenario
        .patch(&path)
        .bearer_auth(&user.token)
        .json(&json!({"reason": "unsafe"}));

    request.expect_problem(409, "report_settled").await;
}

#[tokio::test]
async fn a_deleted_report_leaves_the_queue() {
    let scenario = Scenario::with_verified_shelter().await;
    let (user, path) = file_report(&scenario).await;

    scenario
        .delete(&path)
        .bearer_auth(&user.token)
        .expect_status(204)
        .await;

    assert_eq!(
        scenario
            .get_json(&scenario.moderator, "/moderation/queue")
            .await["items"],
        json!([])
    );
}

#[tokio::test]
async fn deleting_reports_does_not_restore_the_daily_quota() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    for _ in 0..20 {
        let report = scenario
            .report_shelter(&user, "closed")
            .expect_status(201)
            .await;
        scenario
            .delete(&format!("/reports/{}", get_id(&report)))
            .bearer_auth(&user.token)
            .expect_status(204)
            .await;
    }

    scenario
        .report_shelter(&user, "closed")
        .expect_problem(429, "daily_limit_reached")
        .await;
}
