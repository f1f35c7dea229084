use futures_util::future::join_all;
use serde_json::json;

use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::accounts::create_moderator;

#[tokio::test]
async fn approval_verifies_the_shelter_for_visitors() {
    let scenario = Scenario::with_pending_shelter().await;

    scenario
        .moderate_shelter("approve", json!({}))
        .expect_status(200)
        .await;

    let shelter = scenario
        .get(&scenario.get_shelter_path(""))
        .expect_status(200)
        .await;
    assert_eq!(shelter["status"], "verified");
}

#[tokio::test]
async fn a_decision_is_logged_with_its_moderator_and_reason() {
    let scenario = Scenario::with_pending_shelter().await;

    scenario
        .moderate_shelter("approve", json!({"reason": "Called the office"}))
        .expect_status(200)
        .await;

    let entry = &scenario
        .get_json(&scenario.moderator, "/moderation/log")
        .await["items"][0];
    assert_eq!(entry["action"], "approve");
    assert_eq!(entry["reason"], "Called the office");
    assert_eq!(entry["moderator"]["id"], json!(scenario.moderator.id));
}

#[tokio::test]
async fn every_decision_on_an_automatically_hidden_shelter_settles_its_reports() {
    for (decision, expected_status, expected_state) in [
        ("approve", "verified", "dismissed"),
        ("hide", "hidden", "resolved"),
        ("dismiss", "pending", "dismissed"),
        ("restore", "pending", "dismissed"),
    ] {
        let scenario = Scenario::with_pending_shelter().await;
        let reporters = scenario.report_three_times().await;

        scenario
            .moderate_shelter(decision, json!({}))
            .expect_status(200)
            .await;

        assert_eq!(
            scenario.get_shelter().await["status"],
            expected_status,
            "{decision}"
        );
        assert_eq!(
            scenario
                .list_field(&reporters[0], "/contributions/reports", "state")
                .await,
            [expected_state]
        );
        assert_eq!(
            scenario
                .get_json(&scenario.moderator, "/moderation/queue")
                .await["counts"]["reported"],
            0
        );
    }
}

#[tokio::test]
async fn of_two_concurrent_decisions_on_one_version_the_second_conflicts() {
    let scenario = Scenario::with_pending_shelter().await;
    let body = json!({"reviewVersion": scenario.get_review_item().await["reviewVersion"]});

    let responses = join_all(
        ["approve", "hide"]
            .map(|decision| scenario.moderate_shelter(decision, body.clone()).send()),
    )
    .await;

    let mut statuses: Vec<u16> = responses
        .into_iter()
        .map(|response| response.unwrap().status().as_u16())
        .collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 409]);
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/log", "id")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn a_repeated_decision_conflicts_without_a_version() {
    let scenario = Scenario::with_pending_shelter().await;
    scenario
        .moderate_shelter("approve", json!({}))
        .expect_status(200)
        .await;

    scenario
        .moderate_shelter("approve", json!({}))
        .expect_problem(409, "review_conflict")
        .await;
}

#[tokio::test]
async fn an_edit_after_the_review_prevents_approval() {
    let scenario = Scenario::with_pending_shelter().await;
    let body = json!({"reviewVersion": scenario.get_review_item().await["reviewVersion"]});

    scenario
        .edit_shelter(&scenario.owner, json!({"lat": 30.0}))
        .expect_status(200)
        .await;

    scenario
        .moderate_shelter("approve", body)
        .expect_problem(409, "review_conflict")
        .await;
}

#[tokio::test]
async fn a_correction_keeps_the_verification_and_resolves_location_reports() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = scenario.create_users(2).await;
    scenario
        .report_shelter(&users[0], "wrong_location")
        .expect_status(201)
        .await;
    scenario
        .report_shelter(&users[1], "unsafe")
        .expect_status(201)
        .await;

    let patch = json!({"lat": 30.0, "reason": "The pin was on the highway"});
    let saved = scenario
        .edit_shelter(&scenario.moderator, patch)
        .expect_status(200)
        .await;

    assert_eq!(saved["status"], "verified");
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/queue", "reportReasons")
            .await,
        [json!(["unsafe"])]
    );
    assert_eq!(
        scenario
            .list_field(&scenario.owner, "/contributions/notices", "reason")
            .await,
        ["The pin was on the highway"]
    );
}

#[tokio::test]
async fn a_correction_based_on_an_outdated_shelter_conflicts_and_keeps_the_earlier_one() {
    let scenario = Scenario::with_verified_shelter().await;
    let other_moderator = create_moderator(&scenario.pool).await;
    let updated_at = scenario.get_shelter().await["updatedAt"].take();
    let build_patch =
        |capacity: u32| json!({"capacity": capacity, "expectedUpdatedAt": updated_at});
    scenario
        .edit_shelter(&scenario.moderator, build_patch(100))
        .expect_status(200)
        .await;

    scenario
        .edit_shelter(&other_moderator, build_patch(200))
        .expect_problem(409, "review_conflict")
        .await;

    assert_eq!(scenario.get_shelter().await["capacity"], 100);
}

#[tokio::test]
async fn a_retried_correction_does_not_conflict_with_itself() {
    let scenario = Scenario::with_verified_shelter().await;
    let patch =
        json!({"capacity": 100, "expectedUpdatedAt": scenario.get_shelter().await["updatedAt"]});
    scenario
        .edit_shelter(&scenario.moderator, patch.clone())
        .expect_status(200)
        .await;

    scenario
        .edit_shelter(&scenario.moderator, patch)
        .expect_status(200)
        .await;
}
