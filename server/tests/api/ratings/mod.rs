use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::contributions::scenario::{Scenario, collect_field, get_id};
use crate::support::RequestExt;
use crate::support::accounts::TestUser;

async fn rate_as_new_users(scenario: &Scenario, star_counts: &[u8]) -> Vec<TestUser> {
    let users = scenario.create_users(star_counts.len()).await;
    for (user, stars) in users.iter().zip(star_counts) {
        scenario
            .rate_shelter(user, json!({"stars": stars}))
            .expect_status(200)
            .await;
    }
    users
}

async fn get_totals(scenario: &Scenario) -> (f64, u64) {
    let shelter = scenario.get_shelter().await;
    (
        shelter["ratingAvg"].as_f64().unwrap(),
        shelter["ratingCount"].as_u64().unwrap(),
    )
}

#[tokio::test]
async fn the_average_is_rounded_to_one_decimal() {
    let scenario = Scenario::with_verified_shelter().await;

    rate_as_new_users(&scenario, &[4, 5, 5]).await;

    assert_eq!(get_totals(&scenario).await, (4.7, 3));
}

#[tokio::test]
async fn rating_again_updates_the_average_and_keeps_the_count() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = rate_as_new_users(&scenario, &[4, 5, 3]).await;

    scenario
        .rate_shelter(&users[2], json!({"stars": 1}))
        .expect_status(200)
        .await;

    assert_eq!(get_totals(&scenario).await, (3.3, 3));
}

#[tokio::test]
async fn fifty_concurrent_ratings_through_two_replicas_give_the_exact_totals() {
    let scenario = Scenario::with_verified_shelter().await;
    let second_replica = scenario.deployment.spawn_app().await;
    let users = scenario.create_users(50).await;

    join_all(users.iter().enumerate().map(|(index, user)| {
        let replica = if index % 2 == 0 {
            &scenario.app
        } else {
            &second_replica
        };
        let rating = json!({"stars": if index < 35 { 5 } else { 2 }});
        replica
            .post(&scenario.get_shelter_path("/ratings"))
            .bearer_auth(&user.token)
            .json(&rating)
            .expect_status(200)
    }))
    .await;

    assert_eq!(get_totals(&scenario).await, (4.1, 50));
}

#[tokio::test]
async fn the_owner_cannot_rate() {
    let scenario = Scenario::with_verified_shelter().await;
    scenario
        .rate_shelter(&scenario.owner, json!({"stars": 5}))
        .expect_problem(403, "own_shelter")
        .await;
}

#[tokio::test]
async fn stars_and_comment_length_are_limited() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    for rating in [
        json!({"stars": 0}),
        json!({"stars": 6}),
        json!({"stars": 3, "comment": "a".repeat(501)}),
    ] {
        scenario
            .rate_shelter(&user, rating)
            .expect_problem(422, "invalid_request")
            .await;
    }
    scenario
        .rate_shelter(&user, json!({"stars": 3, "comment": "é".repeat(500)}))
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn the_list_is_newest_first_and_includes_the_own_rating_from_any_page() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = rate_as_new_users(&scenario, &[1, 2, 3]).await;

    let page = scenario
        .get_json(&users[0], &scenario.get_shelter_path("/ratings?limit=2"))
        .await;

    assert_eq!(collect_field(&page, "stars"), [3, 2]);
    assert_eq!(page["ownRating"]["stars"], 1);
    assert_ne!(page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn deleting_the_last_rating_resets_the_totals() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    let rating = scenario
        .rate_shelter(&user, json!({"stars": 5}))
        .expect_status(200)
        .await;

    scenario
        .delete(&format!("/ratings/{}", get_id(&rating)))
        .bearer_auth(&user.token)
        .expect_status(204)
        .await;

    assert_eq!(get_totals(&scenario).await, (0.0, 0));
}

#[tokio::test]
async fn deleting_an_account_recomputes_the_totals() {
    let scenario = Scenario::with_verified_shelter().await;
    let users = rate_as_new_users(&scenario, &[1, 4, 5]).await;

    scenario
        .delete("/account")
        .bearer_auth(&users[0].token)
        .expect_status(204)
        .await;

    assert_eq!(get_totals(&scenario).await, (4.5, 2));
}
