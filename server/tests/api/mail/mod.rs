pub mod listener;

use nearhaven_server::mail::{Mail, enqueue_mail};
use sqlx::PgPool;

use self::listener::{ReceivedMail, SmtpListener, UNKNOWN_RECIPIENT};
use crate::support::{Deployment, TestApp, wait_for, wait_until};

fn create_mail(to: &str, subject: &str) -> Mail {
    Mail {
        to: to.to_owned(),
        subject: subject.to_owned(),
        body: "Your shelter is verified.".to_owned(),
    }
}

async fn commit_mail(pool: &PgPool, mail: Mail) {
    enqueue_mail(&mut pool.acquire().await.unwrap(), &mail)
        .await
        .unwrap();
}

async fn wait_for_mail(smtp: &SmtpListener) -> ReceivedMail {
    wait_for("a message", async || smtp.get_messages().pop()).await
}

async fn wait_until_queue_is_empty(pool: &PgPool) {
    let query = "SELECT NOT EXISTS (SELECT FROM apalis.jobs WHERE job_type = 'send_mail' AND status <> 'Done')";
    wait_until("an empty mail queue", async || {
        sqlx::query_scalar(query).fetch_one(pool).await.unwrap()
    })
    .await;
}

#[tokio::test]
async fn delivers_queued_mail() {
    let smtp = SmtpListener::start().await;
    let app = TestApp::spawn_with(&smtp.get_settings()).await;

    commit_mail(&app.pool, create_mail("owner@example.org", "Verified")).await;

    let mail = wait_for_mail(&smtp).await;
    assert_eq!(mail.recipients, ["owner@example.org"]);
    assert!(
        mail.source.contains("Subject: Verified\n"),
        "{}",
        mail.source
    );
    assert!(mail.source.contains("Your shelter is verified."));
}

#[tokio::test]
async fn a_rolled_back_transaction_sends_nothing() {
    let smtp = SmtpListener::start().await;
    let app = TestApp::spawn_with(&smtp.get_settings()).await;

    let mut transaction = app.pool.begin().await.unwrap();
    enqueue_mail(
        &mut transaction,
        &create_mail("owner@example.org", "Verified"),
    )
    .await
    .unwrap();
    transaction.rollback().await.unwrap();

    wait_until_queue_is_empty(&app.pool).await;
    assert!(smtp.get_messages().is_empty());
}

#[tokio::test]
async fn mail_queued_while_the_relay_is_down_is_delivered_once_it_is_back() {
    let smtp = SmtpListener::start().await;
    smtp.set_down(true);
    let app = TestApp::spawn_with(&smtp.get_settings()).await;
    commit_mail(&app.pool, create_mail("owner@example.org", "Verified")).await;
    wait_until("a failed attempt", async || smtp.get_refusal_count() > 0).await;

    smtp.set_down(false);

    wait_until_queue_is_empty(&app.pool).await;
    assert_eq!(smtp.get_messages().len(), 1);
}

#[tokio::test]
async fn a_refused_recipient_is_neither_retried_nor_logged() {
    let smtp = SmtpListener::start().await;
    let deployment = Deployment::create(&smtp.get_settings()).await;
    let server = deployment.spawn_process().await;

    commit_mail(
        &deployment.database.pool,
        create_mail(UNKNOWN_RECIPIENT, "Verified"),
    )
    .await;

    wait_until_queue_is_empty(&deployment.database.pool).await;
    assert_eq!(smtp.get_refusal_count(), 1);
    assert!(server.read_log().contains("mail discarded"));
    assert!(!server.read_log().contains(UNKNOWN_RECIPIENT));
}

#[tokio::test]
async fn a_line_break_in_the_subject_adds_no_header() {
    let smtp = SmtpListener::start().await;
    let app = TestApp::spawn_with(&smtp.get_settings()).await;

    commit_mail(
        &app.pool,
        create_mail("owner@example.org", "Hall\r\nBcc: other@example.org"),
    )
    .await;

    let mail = wait_for_mail(&smtp).await;
    assert_eq!(mail.recipients, ["owner@example.org"]);
    assert!(!mail.source.contains("\nBcc:"), "{}", mail.source);
}
