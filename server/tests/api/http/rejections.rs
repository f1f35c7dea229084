use serde_json::json;

use crate::support::accounts::create_user;
use crate::support::{RequestExt, TestApp};

async fn prepare_account_update(app: &TestApp) -> reqwest::RequestBuilder {
    app.patch("/account")
        .bearer_auth(create_user(&app.pool).await.token)
}

#[tokio::test]
async fn unknown_path_gets_a_problem_document() {
    let app = TestApp::spawn().await;

    let response = app.get("/unknown").send().await.unwrap();

    assert_eq!(response.status(), 404);
    assert_eq!(
        response.headers()["content-type"],
        "application/problem+json"
    );
}

#[tokio::test]
async fn invalid_query_parameter_is_named() {
    let app = TestApp::spawn().await;

    let problem = app
        .get("/shelters?lat=0&lon=NaN")
        .expect_problem(422, "invalid_request")
        .await;

    assert_eq!(problem["errors"][0]["field"], "lon");
}

#[tokio::test]
async fn invalid_body_field_is_named_in_camel_case() {
    let app = TestApp::spawn().await;

    let request = prepare_account_update(&app)
        .await
        .json(&json!({"displayName": "A"}));

    let problem = request.expect_problem(422, "invalid_request").await;
    assert_eq!(problem["errors"][0]["field"], "displayName");
}

#[tokio::test]
async fn nul_character_in_a_body_is_refused() {
    let app = TestApp::spawn().await;

    let request = prepare_account_update(&app)
        .await
        .json(&json!({"displayName": "Test\0user"}));

    request.expect_problem(422, "invalid_request").await;
}

#[tokio::test]
async fn oversized_body_is_refused() {
    let app = TestApp::spawn().await;

    let request = prepare_account_update(&app)
        .await
        .json(&json!({"displayName": "a".repeat(70_000)}));

    request.expect_problem(413, "body_too_large").await;
}

#[tokio::test]
async fn oversized_url_is_refused() {
    let app = TestApp::spawn().await;

    app.get(&format!("/geocode?q={}", "a".repeat(3000)))
        .expect_problem(414, "url_too_long")
        .await;
}
