use serde_json::json;
use uuid::Uuid;

use crate::support::accounts::create_user;
use crate::support::shelters::ShelterBuilder;
use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn renames_the_account() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;

    app.patch("/account")
        .bearer_auth(&user.token)
        .json(&json!({"displayName": " Señal  2 "}))
        .expect_status(200)
        .await;

    let account = app
        .get("/account")
        .bearer_auth(&user.token)
        .expect_status(200)
        .await;
    assert_eq!(account["displayName"], "Señal 2");
}

#[tokio::test]
async fn a_name_outside_the_length_limits_is_a_field_error() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;

    for name in ["a", "   ", &"a".repeat(41)] {
        let request = app
            .patch("/account")
            .bearer_auth(&user.token)
            .json(&json!({"displayName": name}));
        let problem = request.expect_problem(422, "invalid_request").await;
        assert_eq!(problem["errors"][0]["field"], "displayName");
    }
}

#[tokio::test]
async fn deletion_ends_the_session_at_once() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;

    app.delete("/account")
        .bearer_auth(&user.token)
        .expect_status(204)
        .await;

    app.get("/account")
        .bearer_auth(&user.token)
        .expect_problem(401, "sign_in_required")
        .await;
}

#[tokio::test]
async fn deletion_keeps_the_shelters_without_an_owner() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;
    let shelter_id = ShelterBuilder::new().owner(user.id).insert(&app.pool).await;

    app.delete("/account")
        .bearer_auth(&user.token)
        .expect_status(204)
        .await;

    app.get(&format!("/shelters/{shelter_id}"))
        .expect_status(200)
        .await;
    let owner_id: Option<Uuid> = sqlx::query_scalar("SELECT owner_id FROM shelters")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(owner_id, None);
}

#[tokio::test]
async fn deletion_removes_ratings_and_reports_and_recomputes_the_average() {
    let app = TestApp::spawn().await;
    let (deleted_user, other_user) = (create_user(&app.pool).await, create_user(&app.pool).await);
    let shelter_id = ShelterBuilder::new().insert(&app.pool).await;
    sqlx::query(
        "WITH report AS (INSERT INTO reports (shelter_id, user_id, reason) VALUES ($1, $2, 'closed'))
         INSERT INTO ratings (shelter_id, user_id, stars) VALUES ($1, $2, 1), ($1, $3, 4)",
    )
    .bind(shelter_id)
    .bind(deleted_user.id)
    .bind(other_user.id)
    .execute(&app.pool)
    .await
    .unwrap();

    app.delete("/account")
        .bearer_auth(&deleted_user.token)
        .expect_status(204)
        .await;

    let shelter = app
        .get(&format!("/shelters/{shelter_id}"))
        .expect_status(200)
        .await;
    assert_eq!(
        (&shelter["ratingAvg"], &shelter["ratingCount"]),
        (&json!(4.0), &json!(1))
    );
    let report_count: i64 = sqlx::query_scalar("SELECT count(*) FROM reports")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(report_count, 0);
}
