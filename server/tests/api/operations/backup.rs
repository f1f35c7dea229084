//! The backup and restore procedure of docs/operations.md.

use std::ffi::OsStr;
use std::process::Command;

use tempfile::TempDir;

use super::files::copy_directory;
use super::postgres_cluster::find_postgres_program;
use crate::support::accounts::create_user;
use crate::support::media::upload_image;
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, RequestExt, TestApp, TestDatabase};

fn run_program(program: impl AsRef<OsStr>, arguments: &[&str]) {
    let output = Command::new(program).args(arguments).output().unwrap();
    assert!(output.status.success(), "{output:?}");
}

#[tokio::test(flavor = "multi_thread")]
async fn restored_backup_serves_the_same_shelter_account_and_media() {
    let original = TestApp::spawn().await;
    let user = create_user(&original.pool).await;
    let shelter_id = ShelterBuilder::new().insert(&original.pool).await;
    let media = upload_image(&original, &user, shelter_id).await;
    let backup_directory = TempDir::new().unwrap();
    let dump_path = format!("{}/nearhaven.dump", backup_directory.path().display());
    let database = TestDatabase::create_empty().await;
    let deployment = Deployment::create(&[("DATABASE_URL", &database.url)]).await;

    let original_url = &original.deployment.database.url;
    run_program(
        find_postgres_program("pg_dump"),
        &["--format=custom", "--file", &dump_path, original_url],
    );
    run_program(
        find_postgres_program("pg_restore"),
        &[
            "--no-owner",
            "--exit-on-error",
            "--dbname",
            &database.url,
            &dump_path,
        ],
    );
    copy_directory(
        original.deployment.data_directory.path(),
        deployment.data_directory.path(),
    );
    let restored = deployment.spawn_app().await;

    let media_url = reqwest::Url::parse(media["url"].as_str().unwrap()).unwrap();
    for path in [
        &format!("/shelters/{shelter_id}"),
        "/account",
        media_url.path(),
    ] {
        let read_body = async |app: &TestApp| {
            let response = app.get(path).bearer_auth(&user.token).send().await.unwrap();
            response.error_for_status().unwrap().bytes().await.unwrap()
        };
        assert_eq!(
            read_body(&restored).await,
            read_body(&original).await,
            "{path}"
        );
    }
    restored.get("/health").expect_status(200).await;
}
