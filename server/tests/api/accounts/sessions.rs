use chrono::{TimeDelta, Utc};
use nearhaven_server::accounts::{SESSION_AUDIENCE, TokenSigner};

use super::authenticator::{Authenticator, verify_passkey};
use crate::support::accounts::create_user;
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, RequestExt, SESSION_SECRET, TestApp};

#[tokio::test]
async fn sign_out_revokes_the_token_on_every_replica() {
    let first = TestApp::spawn().await;
    let second = first.deployment.spawn_app().await;
    let user = create_user(&first.pool).await;
    second
        .get("/account")
        .bearer_auth(&user.token)
        .expect_status(200)
        .await;

    first
        .post("/auth/sign-out")
        .bearer_auth(&user.token)
        .expect_status(204)
        .await;

    second
        .get("/account")
        .bearer_auth(&user.token)
        .expect_problem(401, "sign_in_required")
        .await;
}

#[tokio::test]
async fn sign_out_keeps_the_sessions_of_other_devices() {
    let app = TestApp::spawn().await;
    let mut authenticator = Authenticator::new();
    let phone = authenticator.register_account(&app).await;
    let tablet = verify_passkey(&app, &authenticator.answer_sign_in(&app).await)
        .expect_status(200)
        .await;

    app.post("/auth/sign-out")
        .bearer_auth(phone["token"].as_str().unwrap())
        .expect_status(204)
        .await;

    app.get("/account")
        .bearer_auth(tablet["token"].as_str().unwrap())
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn an_expired_session_is_refused() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;

    sqlx::query("UPDATE sessions SET expires_at = now()")
        .execute(&app.pool)
        .await
        .unwrap();

    app.get("/account")
        .bearer_auth(&user.token)
        .expect_problem(401, "sign_in_required")
        .await;
}

#[tokio::test]
async fn a_token_of_another_key_or_purpose_is_refused() {
    let app = TestApp::spawn().await;
    create_user(&app.pool).await;
    let session_id = sqlx::query_scalar("SELECT id FROM sessions")
        .fetch_one(&app.pool)
        .await
        .unwrap();

    for (secret, audience) in [
        ("another-secret-of-at-least-32-bytes", SESSION_AUDIENCE),
        (SESSION_SECRET, "media"),
    ] {
        let signer = TokenSigner::new(secret.as_bytes(), audience).unwrap();
        let token = signer.sign_token(session_id, Utc::now() + TimeDelta::days(1));
        app.get("/account")
            .bearer_auth(token)
            .expect_problem(401, "sign_in_required")
            .await;
    }
}

#[tokio::test]
async fn an_invalid_token_does_not_block_a_public_read() {
    let app = TestApp::spawn().await;
    let shelter_id = ShelterBuilder::new().insert(&app.pool).await;

    app.get(&format!("/shelters/{shelter_id}/media"))
        .bearer_auth("invalid")
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn a_short_secret_stops_the_server_without_being_printed() {
    let deployment = Deployment::create(&[("SESSION_SECRET", "tiny-secret")]).await;

    let output = deployment.run_command(&["serve"]).await;

    let message = String::from_utf8(output.stderr).unwrap();
    assert!(
        message.contains("SESSION_SECRET must be at least 32 bytes"),
        "{message}"
    );
    assert!(!message.contains("tiny-secret"));
}
