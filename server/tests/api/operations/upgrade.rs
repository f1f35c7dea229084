//! Data stored at an earlier schema version opens after `migrate`.

use apalis_postgres::PostgresStorage;
use chrono::{TimeDelta, Utc};
use nearhaven_server::accounts::{SESSION_AUDIENCE, TokenSigner};
use serde_json::{Value, json};

use super::files::copy_directory;
use crate::support::{Deployment, RequestExt, SESSION_SECRET, TestApp, TestDatabase};

const FIXTURE_VERSION: i64 = 90;
const FIXTURE_SCRIPTS: [&str; 2] = [
    include_str!("../../fixtures/database_0090.sql"),
    include_str!("../../fixtures/database_0090_supplement.sql"),
];
const PASSKEY_ASSERTION: &str = include_str!("../../fixtures/passkey_assertion_0090.json");
const DATA_DIRECTORY: &str = concat!(
    env!("CARGO_MANIFEST_DIR"),
    "/tests/fixtures/data_directory_0090"
);
const MEDIA_ID: &str = "2db4bf23-eca9-4c9e-bc2f-8d599dbef8e0";
const CONTRIBUTOR_ID: &str = "00000000-0000-4000-8000-000000000002";
const MODERATOR_ID: &str = "00000000-0000-4000-8000-000000000003";
const DEVICE_TOKEN: &str = "fixture-device-token-of-32-characters";
const SHELTER_PATH: &str = "/shelters/00000000-0000-4000-8000-000000000011";
const HIDDEN_SHELTER_PATH: &str = "/shelters/00000000-0000-4000-8000-000000000012";

fn sign_session_token(session_id: &str) -> String {
    let signer = TokenSigner::new(SESSION_SECRET.as_bytes(), SESSION_AUDIENCE).unwrap();
    signer.sign_token(session_id.parse().unwrap(), Utc::now() + TimeDelta::days(1))
}

/// Returns a server on the migrated fixture, and its database, which must outlive it.
async fn spawn_upgraded_app() -> (TestApp, TestDatabase) {
    let database = TestDatabase::create_empty().await;
    PostgresStorage::setup(&database.pool).await.unwrap();
    sqlx::migrate!()
        .run_to(FIXTURE_VERSION, &database.pool)
        .await
        .unwrap();
    for script in FIXTURE_SCRIPTS {
        sqlx::raw_sql(script).execute(&database.pool).await.unwrap();
    }

    let deployment = Deployment::create(&[("DATABASE_URL", &database.url)]).await;
    copy_directory(DATA_DIRECTORY.as_ref(), deployment.data_directory.path());
    assert!(deployment.run_command(&["migrate"]).await.status.success());
    (deployment.spawn_app().await, database)
}

#[tokio::test]
async fn fixture_data_is_served_after_migration() {
    let (app, _database) = spawn_upgraded_app().await;

    let expected_values = [
        (
            CONTRIBUTOR_ID,
            SHELTER_PATH,
            "/name",
            json!("Salón comunitario"),
        ),
        (
            CONTRIBUTOR_ID,
            SHELTER_PATH,
            "/hazards",
            json!(["flood", "storm"]),
        ),
        (
            CONTRIBUTOR_ID,
            SHELTER_PATH,
            "/accommodation/pets",
            json!(false),
        ),
        (CONTRIBUTOR_ID, SHELTER_PATH, "/ratingAvg", json!(4.0)),
        (
            CONTRIBUTOR_ID,
            "/account",
            "/displayName",
            json!("Test user 2"),
        ),
        (
            CONTRIBUTOR_ID,
            "/contributions/media",
            "/items/0/media/width",
            json!(640),
        ),
        (
            CONTRIBUTOR_ID,
            "/contributions/ratings",
            "/items/0/comment",
            json!("Dry and calm."),
        ),
        (
            CONTRIBUTOR_ID,
            "/contributions/reports",
            "/items/0/note",
            json!("One block north."),
        ),
        (
            CONTRIBUTOR_ID,
            "/blocks",
            "/items/0/displayName",
            json!("Test user 1"),
        ),
        (
            CONTRIBUTOR_ID,
            "/push/registration",
            "/savedPlaces/0/lat",
            json!(29.76),
        ),
        (
            MODERATOR_ID,
            HIDDEN_SHELTER_PATH,
            "/status",
            json!("hidden"),
        ),
        (
            MODERATOR_ID,
            "/moderation/log",
            "/items/0/reason",
            json!("Demolished."),
        ),
        (
            MODERATOR_ID,
            "/moderation/queue",
            "/items/0/queueCategory",
            json!("reported"),
        ),
    ];
    for (user_id, path, pointer, expected) in expected_values {
        let request = app
            .get(path)
            .bearer_auth(sign_session_token(user_id))
            .header("x-device-token", DEVICE_TOKEN);
        let body = request.expect_status(200).await;
        assert_eq!(
            body.pointer(pointer),
            Some(&expected),
            "{path}{pointer} in {body}"
        );
    }
}

#[tokio::test]
async fn a_stored_passkey_signs_in_after_migration() {
    let (app, database) = spawn_upgraded_app().await;
    let assertion: Value = serde_json::from_str(PASSKEY_ASSERTION).unwrap();
    let challenge = app
        .post("/auth/passkey/challenge")
        .json(&json!({}))
        .expect_status(200)
        .await;
    // The recorded signature is valid only for the recorded challenge.
    sqlx::query("UPDATE sign_in_challenges SET state = jsonb_set(state, '{Authentication,ast,challenge}', $1)")
        .bind(&assertion["challenge"])
        .execute(&database.pool)
        .await
        .unwrap();

    let session = app
        .post("/auth/passkey/verify")
        .json(&json!({"challengeId": challenge["challengeId"], "credential": assertion["credential"]}))
        .expect_status(200)
        .await;

    assert_eq!(session["user"]["id"], CONTRIBUTOR_ID);
}

#[tokio::test]
async fn stored_media_files_are_served_after_migration() {
    let (app, _database) = spawn_upgraded_app().await;

    for (variant, extension) in [("file", "jpg"), ("thumbnail", "thumbnail.jpg")] {
        let response = app
            .get(&format!("/media/{MEDIA_ID}/{variant}"))
            .send()
            .await
            .unwrap();

        let expected_bytes =
            std::fs::read(format!("{DATA_DIRECTORY}/media/2d/{MEDIA_ID}.{extension}")).unwrap();
        assert_eq!(response.bytes().await.unwrap(), expected_bytes, "{variant}");
    }
}
