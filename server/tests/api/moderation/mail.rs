use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::json;

use crate::contributions::scenario::Scenario;
use crate::mail::listener::{ReceivedMail, SmtpListener};
use crate::support::accounts::TestUser;
use crate::support::shelters::ShelterBuilder;
use crate::support::{RequestExt, TestApp, wait_for};

async fn create_scenario(smtp: &SmtpListener) -> Scenario {
    let app = TestApp::spawn_with(&smtp.get_settings()).await;
    Scenario::on_app(app, ShelterBuilder::new().status(ShelterStatus::Pending)).await
}

async fn set_verified_email(scenario: &Scenario, user: &TestUser, email: &str) {
    let statement = sqlx::query("UPDATE users SET email = $2 WHERE id = $1")
        .bind(user.id)
        .bind(email);
    statement.execute(&scenario.pool).await.unwrap();
}

async fn wait_for_mail(smtp: &SmtpListener) -> ReceivedMail {
    wait_for("a message", async || smtp.get_messages().pop()).await
}

async fn count_mail_jobs(scenario: &Scenario) -> i64 {
    let query = sqlx::query_scalar("SELECT count(*) FROM apalis.jobs WHERE job_type = 'send_mail'");
    query.fetch_one(&scenario.pool).await.unwrap()
}

#[tokio::test]
async fn the_owner_receives_the_outcome_and_the_reason() {
    let smtp = SmtpListener::start().await;
    let scenario = create_scenario(&smtp).await;
    set_verified_email(&scenario, &scenario.owner, "owner@example.org").await;

    scenario
        .moderate_shelter("hide", json!({"reason": "Private home"}))
        .expect_status(200)
        .await;

    let mail = wait_for_mail(&smtp).await;
    assert_eq!(mail.recipients, ["owner@example.org"]);
    assert!(
        mail.source
            .contains("Subject: Test shelter was hidden by a moderator"),
        "{}",
        mail.source
    );
    assert!(mail.source.contains("Private home"), "{}", mail.source);
}

#[tokio::test]
async fn an_automatic_hide_is_mailed_to_moderators_with_a_verified_address_only() {
    let smtp = SmtpListener::start().await;
    let scenario = create_scenario(&smtp).await;
    set_verified_email(&scenario, &scenario.moderator, "moderator@example.org").await;

    scenario.report_three_times().await;

    let mail = wait_for_mail(&smtp).await;
    assert_eq!(mail.recipients, ["moderator@example.org"]);
    assert!(
        mail.source.contains("Subject: Review needed: Test shelter"),
        "{}",
        mail.source
    );
    assert_eq!(count_mail_jobs(&scenario).await, 1);
}

#[tokio::test]
async fn a_conflicting_decision_queues_no_mail() {
    let scenario = Scenario::with_pending_shelter().await;
    set_verified_email(&scenario, &scenario.owner, "owner@example.org").await;

    scenario
        .moderate_shelter("approve", json!({"reviewVersion": 99}))
        .expect_status(409)
        .await;

    assert_eq!(count_mail_jobs(&scenario).await, 0);
}
