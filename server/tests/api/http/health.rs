use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn health_succeeds_on_a_migrated_database() {
    let app = TestApp::spawn().await;

    let health = app.get("/health").expect_status(200).await;

    assert_eq!(health["version"], env!("CARGO_PKG_VERSION"));
}

#[tokio::test]
async fn health_fails_when_a_migration_is_missing() {
    let app = TestApp::spawn().await;

    sqlx::query("DELETE FROM _sqlx_migrations WHERE version = 1")
        .execute(&app.pool)
        .await
        .unwrap();

    app.get("/health").expect_problem(503, "unavailable").await;
}
