use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde_json::{Value, json};

use super::authenticator::{Authenticator, request_challenge, verify_passkey};
use crate::support::{RequestExt, TestApp};

const FINGERPRINT: [u8; 32] = [0xFB; 32];

/// Rewrites the origin of a registration and drops its attestation, which would no longer match.
/// Phones send no attestation either.
fn replace_origin(registration: &mut Value, origin: &str) {
    let response = &mut registration["credential"]["response"];
    let decode_field = |name: &str| {
        BASE64_URL_SAFE_NO_PAD
            .decode(response[name].as_str().unwrap())
            .unwrap()
    };
    let mut client_data: Value = serde_json::from_slice(&decode_field("clientDataJSON")).unwrap();
    client_data["origin"] = json!(origin);
    let mut attestation = decode_field("attestationObject");
    // In CBOR, 0x66 and 0x64 start strings of 6 and 4 bytes.
    let index = attestation
        .windows(7)
        .position(|window| window == b"\x66packed")
        .unwrap();
    attestation.splice(index..index + 7, *b"\x64none");
    response["clientDataJSON"] = json!(BASE64_URL_SAFE_NO_PAD.encode(client_data.to_string()));
    response["attestationObject"] = json!(BASE64_URL_SAFE_NO_PAD.encode(attestation));
}

#[tokio::test]
async fn registration_creates_a_signed_in_account() {
    let app = TestApp::spawn().await;

    let session = Authenticator::new().register_account(&app).await;

    let account = app
        .get("/account")
        .bearer_auth(session["token"].as_str().unwrap())
        .expect_status(200)
        .await;
    assert_eq!(account, session["user"]);
    assert_eq!(
        (&account["displayName"], &account["role"]),
        (&json!("Test user 1"), &json!("user"))
    );
}

#[tokio::test]
async fn registration_requires_a_discoverable_credential() {
    let app = TestApp::spawn().await;

    let challenge = request_challenge(&app, json!({"displayName": "Test user 1"})).await;

    assert_eq!(
        challenge["options"]["authenticatorSelection"]["residentKey"],
        "required"
    );
}

#[tokio::test]
async fn sign_in_started_on_one_replica_finishes_on_another() {
    let first = TestApp::spawn().await;
    let second = first.deployment.spawn_app().await;
    let mut authenticator = Authenticator::new();
    let registration = authenticator.answer_registration(&first).await;
    let registered = verify_passkey(&second, &registration)
        .expect_status(200)
        .await;

    let assertion = authenticator.answer_sign_in(&second).await;
    let session = verify_passkey(&first, &assertion).expect_status(200).await;

    let account = second
        .get("/account")
        .bearer_auth(session["token"].as_str().unwrap())
        .expect_status(200)
        .await;
    assert_eq!(account, registered["user"]);
}

#[tokio::test]
async fn a_challenge_works_once() {
    let app = TestApp::spawn().await;
    let mut authenticator = Authenticator::new();
    authenticator.register_account(&app).await;
    let assertion = authenticator.answer_sign_in(&app).await;

    verify_passkey(&app, &assertion).expect_status(200).await;

    verify_passkey(&app, &assertion)
        .expect_problem(401, "challenge_expired")
        .await;
}

#[tokio::test]
async fn an_expired_challenge_is_refused() {
    let app = TestApp::spawn().await;
    let registration = Authenticator::new().answer_registration(&app).await;

    sqlx::query("UPDATE sign_in_challenges SET expires_at = now()")
        .execute(&app.pool)
        .await
        .unwrap();

    verify_passkey(&app, &registration)
        .expect_problem(401, "challenge_expired")
        .await;
}

#[tokio::test]
async fn an_assertion_for_another_challenge_is_refused() {
    let app = TestApp::spawn().await;
    let mut authenticator = Authenticator::new();
    authenticator.register_account(&app).await;
    let mut assertion = authenticator.answer_sign_in(&app).await;

    assertion["challengeId"] = request_challenge(&app, json!({})).await["challengeId"].take();

    verify_passkey(&app, &assertion)
        .expect_problem(401, "credential_rejected")
        .await;
}

#[tokio::test]
async fn a_signature_counter_that_goes_backwards_is_refused() {
    let app = TestApp::spawn().await;
    let mut authenticator = Authenticator::new();
    authenticator.register_account(&app).await;
    let earlier = authenticator.answer_sign_in(&app).await;
    let later = authenticator.answer_sign_in(&app).await;

    verify_passkey(&app, &later).expect_status(200).await;

    verify_passkey(&app, &earlier)
        .expect_problem(401, "credential_rejected")
        .await;
}

#[tokio::test]
async fn a_registration_from_another_origin_creates_no_account() {
    let app = TestApp::spawn().await;
    let registration = Authenticator::with_origin("http://localhost:1234")
        .answer_registration(&app)
        .await;

    verify_passkey(&app, &registration)
        .expect_problem(401, "credential_rejected")
        .await;

    let user_count: i64 = sqlx::query_scalar("SELECT count(*) FROM users")
        .fetch_one(&app.pool)
        .await
        .unwrap();
    assert_eq!(user_count, 0);
}

#[tokio::test]
async fn the_ios_origin_is_accepted() {
    let app = TestApp::spawn_with(&[("PUBLIC_URL", "https://nearhaven.test:8443")]).await;

    let session = Authenticator::with_origin("https://nearhaven.test")
        .register_account(&app)
        .await;

    assert!(session["token"].is_string());
}

#[tokio::test]
async fn only_a_configured_android_certificate_is_accepted() {
    let app = TestApp::spawn_with(&[(
        "ANDROID_CERTIFICATE_FINGERPRINTS",
        &hex::encode(FINGERPRINT),
    )])
    .await;

    for (fingerprint, expected_status) in [(FINGERPRINT, 200), ([0; 32], 401)] {
        let mut registration = Authenticator::new().answer_registration(&app).await;
        let origin = format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(fingerprint)
        );
        replace_origin(&mut registration, &origin);
        verify_passkey(&app, &registration)
            .expect_status(expected_status)
            .await;
    }
}

#[tokio::test]
async fn the_association_files_name_the_configured_apps() {
    let fingerprint = ["FB"; 32].join(":");
    let app = TestApp::spawn_with(&[
        ("ANDROID_CERTIFICATE_FINGERPRINTS", &fingerprint),
        ("IOS_APP_IDS", "TEAMID1234.org.nearhaven.app"),
    ])
    .await;

    let android = app
        .get("/.well-known/assetlinks.json")
        .expect_status(200)
        .await;
    let apple = app
        .get("/.well-known/apple-app-site-association")
        .expect_status(200)
        .await;

    let expected_target = json!({
        "namespace": "android_app",
        "package_name": "org.nearhaven.app",
        "sha256_cert_fingerprints": [fingerprint],
    });
    assert_eq!(android[0]["target"], expected_target);
    assert_eq!(
        apple,
        json!({"webcredentials": {"apps": ["TEAMID1234.org.nearhaven.app"]}})
    );
}

#[tokio::test]
async fn the_passkey_of_a_deleted_account_is_refused() {
    let app = TestApp::spawn().await;
    let mut authenticator = Authenticator::new();
    let session = authenticator.register_account(&app).await;

    app.delete("/account")
        .bearer_auth(session["token"].as_str().unwrap())
        .expect_status(204)
        .await;

    let assertion = authenticator.answer_sign_in(&app).await;
    verify_passkey(&app, &assertion)
        .expect_problem(401, "passkey_not_registered")
        .await;
}

#[tokio::test]
async fn passkeys_are_not_offered_without_a_domain_name() {
    let app = TestApp::spawn_with(&[("PUBLIC_URL", "http://127.0.0.1")]).await;

    let methods = app.get("/auth/methods").expect_status(200).await;

    assert_eq!(methods["isPasskeyEnabled"], false);
}
