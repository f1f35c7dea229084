use reqwest::RequestBuilder;
use serde_json::{Value, json};

use crate::contributions::scenario::{Scenario, get_id};
use crate::support::RequestExt;
use crate::support::accounts::TestUser;

fn moderate_user(scenario: &Scenario, user: &TestUser, action: &str) -> RequestBuilder {
    scenario.post_json(
        &scenario.moderator,
        &format!("/moderation/users/{}/{action}", user.id),
        json!({"reason": "Spam"}),
    )
}

#[tokio::test]
async fn removing_a_photo_resolves_media_reports_and_tells_the_uploader() {
    let scenario = Scenario::with_verified_shelter().await;
    let (uploader, reporter) = (scenario.create_user().await, scenario.create_user().await);
    let removed_id = scenario.insert_photo(&uploader).await;
    let kept_id = scenario.insert_photo(&uploader).await;
    scenario
        .report_shelter(&reporter, "inappropriate_media")
        .expect_status(201)
        .await;

    let path = format!("/moderation/media/{removed_id}/remove");
    scenario
        .post_json(&scenario.moderator, &path, json!({"reason": "Shows faces"}))
        .expect_status(204)
        .await;

    assert_eq!(
        scenario
            .list_field(&uploader, &scenario.get_shelter_path("/media"), "id")
            .await,
        [json!(kept_id)]
    );
    assert_eq!(
        scenario
            .list_field(&reporter, "/contributions/reports", "state")
            .await,
        ["resolved"]
    );
    assert_eq!(
        scenario
            .list_field(&uploader, "/contributions/notices", "reason")
            .await,
        ["Shows faces"]
    );
}

#[tokio::test]
async fn removing_a_comment_keeps_the_stars() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    let saved = scenario
        .rate_shelter(&user, json!({"stars": 2, "comment": "Advertisement"}))
        .expect_status(200)
        .await;

    let path = format!("/moderation/ratings/{}/remove-comment", get_id(&saved));
    scenario
        .post_json(&scenario.moderator, &path, json!({}))
        .expect_status(204)
        .await;

    let rating = &scenario
        .get_json(&user, &scenario.get_shelter_path("/ratings"))
        .await["items"][0];
    assert_eq!(
        (&rating["stars"], &rating["comment"]),
        (&json!(2), &Value::Null)
    );
    scenario
        .post_json(&scenario.moderator, &path, json!({}))
        .expect_problem(409, "review_conflict")
        .await;
}

#[tokio::test]
async fn a_suspended_user_cannot_contribute_until_reinstated() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;

    moderate_user(&scenario, &user, "suspend")
        .expect_status(204)
        .await;
    scenario
        .rate_shelter(&user, json!({"stars": 1}))
        .expect_problem(403, "account_suspended")
        .await;

    moderate_user(&scenario, &user, "reinstate")
        .expect_status(204)
        .await;
    scenario
        .rate_shelter(&user, json!({"stars": 1}))
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn a_suspension_dismisses_open_reports_and_unlists_entries() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario
        .report_shelter(&user, "closed")
        .expect_status(201)
        .await;
    scenario
        .rate_shelter(&user, json!({"stars": 1, "comment": "Advertisement"}))
        .expect_status(200)
        .await;

    moderate_user(&scenario, &user, "suspend")
        .expect_status(204)
        .await;

    assert_eq!(
        scenario
            .list_field(&user, "/contributions/reports", "state")
            .await,
        ["dismissed"]
    );
    assert_eq!(
        scenario.list_field(&scenario.owner, "/feed", "kind").await,
        ["shelter"]
    );
    assert_eq!(
        scenario
            .get_json(&scenario.owner, &scenario.get_shelter_path("/ratings"))
            .await["items"],
        json!([])
    );
}

#[tokio::test]
async fn a_moderator_cannot_be_suspended() {
    let scenario = Scenario::with_verified_shelter().await;
    moderate_user(&scenario, &scenario.moderator, "suspend")
        .expect_problem(409, "cannot_suspend_moderator")
        .await;
}
