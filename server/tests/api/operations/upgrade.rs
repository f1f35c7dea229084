//! Data stored at an earlier schema version opens after `migrate`.

use apalis_postgres::PostgresStorage;
use chrono::{TimeDelta, Utc};
use nearhaven_server::accounts::{SESSION_AUDIENCE, TokenSigner};
use serde_json::json;

use crate::support::{Deployment, RequestExt, SESSION_SECRET, TestDatabase};

const FIXTURE_VERSION: i64 = 90;
const FIXTURE: &str = include_str!("../../fixtures/database_0090.sql");
const CONTRIBUTOR_ID: &str = "00000000-0000-4000-8000-000000000002";
const MODERATOR_ID: &str = "00000000-0000-4000-8000-000000000003";
const DEVICE_TOKEN: &str = "fixture-device-token-of-32-characters";
const SHELTER_PATH: &str = "/shelters/00000000-0000-4000-8000-000000000011";
const HIDDEN_SHELTER_PATH: &str = "/shelters/00000000-0000-4000-8000-000000000012";

fn sign_session_token(session_id: &str) -> String {
    let signer = TokenSigner::new(SESSION_SECRET.as_bytes(), SESSION_AUDIENCE).unwrap();
    signer.sign_token(session_id.parse().unwrap(), Utc::now() + TimeDelta::days(1))
}

#[tokio::test]
async fn fixture_data_is_served_after_migration() {
    let database = TestDatabase::create_empty().await;
    PostgresStorage::setup(&database.pool).await.unwrap();
    sqlx::migrate!()
        .run_to(FIXTURE_VERSION, &database.pool)
        .await
        .unwrap();
    sqlx::raw_sql(FIXTURE)
        .execute(&database.pool)
        .await
        .unwrap();

    let deployment = Deployment::create(&[("DATABASE_URL", &database.url)]).await;
    assert!(deployment.run_command(&["migrate"]).await.status.success());
    let app = deployment.spawn_app().await;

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
