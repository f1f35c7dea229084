use futures_util::future::join_all;
use serde_json::json;

use super::authenticator::Authenticator;
use super::issuer::TestIssuer;
use crate::support::{RequestExt, TestApp};

async fn spawn_limited_app(issuer: &TestIssuer, limit: &str) -> TestApp {
    TestApp::spawn_with(&[
        ("OIDC_ISSUERS", &json!([issuer.get_config()]).to_string()),
        ("SIGN_UP_LIMIT_PER_HOUR", limit),
        ("TRUSTED_PROXIES", "127.0.0.1/32"),
    ])
    .await
}

#[tokio::test]
async fn concurrent_sign_ups_stop_at_the_limit() {
    let issuer = TestIssuer::start().await;
    let app = spawn_limited_app(&issuer, "3").await;

    let mut statuses = join_all((0..6).map(async |index| {
        let request = issuer
            .prepare_sign_in(&app, json!({"sub": format!("subject-{index}")}))
            .await;
        request.send().await.unwrap().status().as_u16()
    }))
    .await;

    statuses.sort();
    assert_eq!(statuses, [200, 200, 200, 429, 429, 429]);
}

#[tokio::test]
async fn deleting_an_account_does_not_reset_the_limit() {
    let app = TestApp::spawn_with(&[("SIGN_UP_LIMIT_PER_HOUR", "1")]).await;
    let session = Authenticator::new().register_account(&app).await;

    app.delete("/account")
        .bearer_auth(session["token"].as_str().unwrap())
        .expect_status(204)
        .await;

    let request = app
        .post("/auth/passkey/challenge")
        .json(&json!({"displayName": "Test user 2"}));
    request.expect_problem(429, "sign_up_limit_reached").await;
}

#[tokio::test]
async fn an_existing_account_signs_in_at_the_limit() {
    let issuer = TestIssuer::start().await;
    let app = spawn_limited_app(&issuer, "1").await;

    assert_eq!(
        issuer.sign_in(&app, json!({})).await,
        issuer.sign_in(&app, json!({})).await
    );
}

#[tokio::test]
async fn each_address_has_its_own_limit() {
    let issuer = TestIssuer::start().await;
    let app = spawn_limited_app(&issuer, "1").await;
    issuer.sign_in(&app, json!({})).await;

    let request = issuer
        .prepare_sign_in(&app, json!({"sub": "subject-2"}))
        .await;

    request
        .header("X-Forwarded-For", "192.0.2.1")
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn the_limit_counts_only_the_last_hour() {
    let issuer = TestIssuer::start().await;
    let app = spawn_limited_app(&issuer, "1").await;
    issuer.sign_in(&app, json!({})).await;

    sqlx::query("UPDATE sign_ups SET created_at = now() - interval '1 hour'")
        .execute(&app.pool)
        .await
        .unwrap();

    issuer
        .prepare_sign_in(&app, json!({"sub": "subject-2"}))
        .await
        .expect_status(200)
        .await;
}
