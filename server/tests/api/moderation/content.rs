use reqwest::RequestBuilder;
use serde_json::{Value, json};
use uuid::Uuid;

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

async fn remove_media(scenario: &Scenario, media_id: Uuid) {
    let path = format!("/moderation/media/{media_id}/remove");
    scenario
        .post_json(&scenario.moderator, &path, json!({"reason": "Shows faces"}))
        .expect_status(204)
        .await;
}

fn remove_comment(scenario: &Scenario, rating: &Value) -> RequestBuilder {
    let path = format!("/moderation/ratings/{}/remove-comment", get_id(rating));
    scenario.post_json(&scenario.moderator, &path, json!({}))
}

#[tokio::test]
async fn removing_a_photo_keeps_the_others() {
    let scenario = Scenario::with_verified_shelter().await;
    let removed_id = scenario.insert_photo(&scenario.owner).await;
    let kept_id = scenario.insert_photo(&scenario.owner).await;

    remove_media(&scenario, removed_id).await;

    let path = scenario.get_shelter_path("/media");
    assert_eq!(
        scenario.list_field(&scenario.owner, &path, "id").await,
        [json!(kept_id)]
    );
}

#[tokio::test]
async fn removing_a_photo_resolves_media_reports() {
    let scenario = Scenario::with_verified_shelter().await;
    let reporter = scenario.create_user().await;
    let media_id = scenario.insert_photo(&scenario.owner).await;
    scenario
        .report_shelter(&reporter, "inappropriate_media")
        .expect_status(201)
        .await;

    remove_media(&scenario, media_id).await;

    assert_eq!(
        scenario
            .list_field(&reporter, "/contributions/reports", "state")
            .await,
        ["resolved"]
    );
}

#[tokio::test]
async fn the_uploader_of_a_removed_photo_sees_the_reason() {
    let scenario = Scenario::with_verified_shelter().await;
    let uploader = scenario.create_user().await;

    remove_media(&scenario, scenario.insert_photo(&uploader).await).await;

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

    remove_comment(&scenario, &saved).expect_status(204).await;

    let rating = &scenario
        .get_json(&user, &scenario.get_shelter_path("/ratings"))
        .await["items"][0];
    assert_eq!(
        (&rating["stars"], &rating["comment"]),
        (&json!(2), &Value::Null)
    );
}

#[tokio::test]
async fn removing_an_absent_comment_conflicts() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    let saved = scenario
        .rate_shelter(&user, json!({"stars": 2}))
        .expect_status(200)
        .await;

    remove_comment(&scenario, &saved)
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
async fn a_suspension_dismisses_open_reports() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario
        .report_shelter(&user, "closed")
        .expect_status(201)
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
}

#[tokio::test]
async fn the_rating_of_a_suspended_user_is_not_listed() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario
        .rate_shelter(&user, json!({"stars": 1, "comment": "Advertisement"}))
        .expect_status(200)
        .await;

    moderate_user(&scenario, &user, "suspend")
        .expect_status(204)
        .await;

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
async fn the_stars_of_a_suspended_user_do_not_count_until_reinstated() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = scenario.create_users(2).await;
    for (user, stars) in users.iter().zip([1, 5]) {
        scenario
            .rate_shelter(user, json!({"stars": stars}))
            .expect_status(200)
            .await;
    }

    for (action, expected_average, expected_count) in [("suspend", 5.0, 1), ("reinstate", 3.0, 2)] {
        moderate_user(&scenario, &users[0], action)
            .expect_status(204)
            .await;

        let shelter = scenario.get_shelter().await;
        assert_eq!(shelter["ratingAvg"], expected_average, "{action}");
        assert_eq!(shelter["ratingCount"], expected_count, "{action}");
    }
}

#[tokio::test]
async fn a_moderator_cannot_be_suspended() {
    let scenario = Scenario::with_verified_shelter().await;
    moderate_user(&scenario, &scenario.moderator, "suspend")
        .expect_problem(409, "cannot_suspend_moderator")
        .await;
}
