use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::json;
use uuid::Uuid;

use crate::support::accounts::{create_moderator, create_user};
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, RequestExt, TestApp};

/// Returns a path that only moderators can read.
async fn create_restricted_path(app: &TestApp) -> String {
    let shelter_id = ShelterBuilder::new()
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;
    format!("/shelters/{shelter_id}/media")
}

#[tokio::test]
async fn set_role_applies_to_an_open_session() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;
    let path = create_restricted_path(&app).await;

    for (role, expected_status) in [("moderator", 200), ("user", 404)] {
        let output = app
            .deployment
            .run_command(&["set-role", &user.id.to_string(), role])
            .await;
        assert!(output.status.success());
        app.get(&path)
            .bearer_auth(&user.token)
            .expect_status(expected_status)
            .await;
    }
}

#[tokio::test]
async fn set_role_names_an_unknown_account() {
    let id = Uuid::new_v4().to_string();

    let output = Deployment::create(&[])
        .await
        .run_command(&["set-role", &id, "moderator"])
        .await;

    assert!(!output.status.success());
    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains(&format!("no account has the id {id}"))
    );
}

#[tokio::test]
async fn a_suspended_user_can_read_but_not_write() {
    let app = TestApp::spawn().await;
    let user = create_user(&app.pool).await;

    user.suspend(&app.pool).await;

    let account = app
        .get("/account")
        .bearer_auth(&user.token)
        .expect_status(200)
        .await;
    assert_eq!(account["isSuspended"], true);
    let rename = app
        .patch("/account")
        .bearer_auth(&user.token)
        .json(&json!({"displayName": "Renamed"}));
    rename.expect_problem(403, "account_suspended").await;
}

#[tokio::test]
async fn a_suspended_user_can_sign_out_or_delete_the_account() {
    let app = TestApp::spawn().await;

    for request in [app.post("/auth/sign-out"), app.delete("/account")] {
        let user = create_user(&app.pool).await;
        user.suspend(&app.pool).await;
        request.bearer_auth(&user.token).expect_status(204).await;
    }
}

#[tokio::test]
async fn a_suspended_moderator_has_no_moderator_rights() {
    let app = TestApp::spawn().await;
    let moderator = create_moderator(&app.pool).await;
    let path = create_restricted_path(&app).await;

    moderator.suspend(&app.pool).await;

    app.get(&path)
        .bearer_auth(&moderator.token)
        .expect_status(404)
        .await;
}
