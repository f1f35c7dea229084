use serde_json::json;
use uuid::Uuid;

use super::scenario::Scenario;
use crate::support::RequestExt;

#[tokio::test]
async fn a_block_filters_the_feed_and_ratings_of_the_blocker_only() {
    let scenario = Scenario::with_verified_shelter().await;
    let (blocker, rater) = (scenario.create_user().await, scenario.create_user().await);
    scenario
        .rate_shelter(&rater, json!({"stars": 1}))
        .expect_status(200)
        .await;

    scenario
        .put(&format!("/blocks/{}", rater.id))
        .bearer_auth(&blocker.token)
        .expect_status(204)
        .await;

    assert_eq!(
        scenario.list_field(&blocker, "/blocks", "id").await,
        [json!(rater.id)]
    );
    assert_eq!(
        scenario.list_field(&blocker, "/feed", "kind").await,
        ["shelter"]
    );
    assert_eq!(
        scenario
            .get_json(&blocker, &scenario.get_shelter_path("/ratings"))
            .await["items"],
        json!([])
    );
    assert_eq!(
        scenario.list_field(&scenario.owner, "/feed", "kind").await,
        ["rating", "shelter"]
    );
}

#[tokio::test]
async fn unblocking_restores_the_entries() {
    let scenario = Scenario::with_verified_shelter().await;
    let blocker = scenario.create_user().await;
    let path = format!("/blocks/{}", scenario.owner.id);
    scenario
        .put(&path)
        .bearer_auth(&blocker.token)
        .expect_status(204)
        .await;

    scenario
        .delete(&path)
        .bearer_auth(&blocker.token)
        .expect_status(204)
        .await;

    assert_eq!(
        scenario.list_field(&blocker, "/feed", "kind").await,
        ["shelter"]
    );
}

#[tokio::test]
async fn only_another_existing_user_can_be_blocked() {
    let scenario = Scenario::with_verified_shelter().await;
    for (user_id, expected_status) in [(scenario.owner.id, 422), (Uuid::new_v4(), 404)] {
        scenario
            .put(&format!("/blocks/{user_id}"))
            .bearer_auth(&scenario.owner.token)
            .expect_status(expected_status)
            .await;
    }
}
