use futures_util::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::issuer::TestIssuer;
use crate::support::{RequestExt, TestApp, wait_until};

#[tokio::test]
async fn lists_the_configured_issuers() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    let methods = app.get("/auth/methods").expect_status(200).await;

    assert_eq!(
        methods,
        json!({"isPasskeyEnabled": true, "issuers": [issuer.get_config()]})
    );
}

#[tokio::test]
async fn one_subject_is_one_account_on_both_platforms() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    let on_android = issuer.sign_in(&app, json!({})).await;
    let on_ios = issuer
        .sign_in(&app, json!({"aud": "ios-app", "email": "new@example.org"}))
        .await;

    assert_eq!(on_android["displayName"], "Test user 1");
    assert_eq!(on_ios, on_android);
}

#[tokio::test]
async fn the_same_subject_and_address_at_another_issuer_is_another_account() {
    let (first, second) = (TestIssuer::start().await, TestIssuer::start().await);
    let issuers = json!([first.get_config(), second.get_config()]).to_string();
    let app = TestApp::spawn_with(&[("OIDC_ISSUERS", &issuers)]).await;

    assert_ne!(
        first.sign_in(&app, json!({})).await["id"],
        second.sign_in(&app, json!({})).await["id"]
    );
}

#[tokio::test]
async fn concurrent_first_sign_ins_create_one_account() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    let accounts = join_all((0..8).map(|_| issuer.sign_in(&app, json!({})))).await;

    assert!(accounts.iter().all_equal());
}

#[tokio::test]
async fn sign_in_started_on_one_replica_finishes_on_another_once() {
    let issuer = TestIssuer::start().await;
    let first = issuer.spawn_app().await;
    let second = first.deployment.spawn_app().await;
    let body = issuer.answer_challenge(&first, json!({})).await;

    second
        .post("/auth/federated")
        .json(&body)
        .expect_status(200)
        .await;

    first
        .post("/auth/federated")
        .json(&body)
        .expect_problem(401, "challenge_expired")
        .await;
}

#[tokio::test]
async fn a_token_with_an_invalid_claim_is_refused() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    for claim in [
        json!({"iss": "https://other.test"}),
        json!({"aud": "other-app"}),
        json!({"exp": 1_700_000_000}),
        json!({"nonce": "other"}),
        json!({"nonce": null}),
    ] {
        issuer
            .prepare_sign_in(&app, claim)
            .await
            .expect_problem(401, "credential_rejected")
            .await;
    }
}

#[tokio::test]
async fn a_token_signed_with_another_key_is_refused() {
    let mut issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    issuer.replace_signing_key();

    issuer
        .prepare_sign_in(&app, json!({}))
        .await
        .expect_problem(401, "credential_rejected")
        .await;
}

#[tokio::test]
async fn a_rotated_key_is_fetched() {
    let mut issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;
    issuer.sign_in(&app, json!({})).await;

    issuer.publish_new_key().await;

    wait_until("a sign-in with the new key", async || {
        issuer
            .prepare_sign_in(&app, json!({}))
            .await
            .send()
            .await
            .unwrap()
            .status()
            == 200
    })
    .await;
}

#[tokio::test]
async fn sign_in_recovers_after_an_issuer_outage() {
    let mut issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;
    issuer.server.reset().await;
    issuer
        .prepare_sign_in(&app, json!({}))
        .await
        .expect_problem(503, "unavailable")
        .await;

    issuer.publish_new_key().await;

    issuer
        .prepare_sign_in(&app, json!({}))
        .await
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn only_a_verified_address_is_stored() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    for (is_verified, expected) in [(true, Some("user@example.org")), (false, None)] {
        issuer
            .sign_in(&app, json!({"email_verified": is_verified}))
            .await;
        let email: Option<String> = sqlx::query_scalar("SELECT email FROM users")
            .fetch_one(&app.pool)
            .await
            .unwrap();
        assert_eq!(email.as_deref(), expected);
    }
}

#[tokio::test]
async fn an_address_in_the_name_claim_is_not_published() {
    let issuer = TestIssuer::start().await;
    let app = issuer.spawn_app().await;

    let account = issuer
        .sign_in(&app, json!({"name": "user@example.org"}))
        .await;

    assert_eq!(account["displayName"], "Contributor");
}
