use crate::support::{Deployment, TestDatabase};

async fn read_startup_error(overrides: &[(&str, &str)]) -> String {
    let output = Deployment::create(overrides)
        .await
        .run_command(&["serve"])
        .await;
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn unmigrated_database_error_names_the_migrate_command() {
    let database = TestDatabase::create_empty().await;

    let error = read_startup_error(&[("DATABASE_URL", &database.url)]).await;

    assert!(error.contains("nearhaven-server migrate"), "{error}");
}

#[tokio::test]
async fn unreachable_database_error_names_the_variable_without_the_password() {
    let error = read_startup_error(&[(
        "DATABASE_URL",
        "postgres://user:secret-value@127.0.0.1:9/db",
    )])
    .await;

    assert!(
        error.contains("DATABASE_URL") && !error.contains("secret-value"),
        "{error}"
    );
}
