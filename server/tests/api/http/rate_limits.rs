use reqwest::RequestBuilder;

use crate::support::{RequestExt, TestApp};

const ONE_READ_PER_MINUTE: (&str, &str) = ("READ_RATE_LIMIT_PER_MINUTE", "1");
const TRUST_LOOPBACK: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1/32");

fn prepare_forwarded_read(app: &TestApp, forwarded_for: &str) -> RequestBuilder {
    app.get("/tips").header("x-forwarded-for", forwarded_for)
}

#[tokio::test]
async fn read_past_the_limit_gets_429_with_retry_after() {
    let app = TestApp::spawn_with(&[ONE_READ_PER_MINUTE]).await;
    app.get("/tips").expect_status(200).await;

    let response = app.get("/tips").send().await.unwrap();

    assert_eq!(response.status(), 429);
    let delay_seconds: u32 = response.headers()["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=60).contains(&delay_seconds));
}

#[tokio::test]
async fn exhausted_write_limit_leaves_reads_available() {
    let app = TestApp::spawn_with(&[("WRITE_RATE_LIMIT_PER_MINUTE", "1")]).await;
    app.post("/auth/sign-out").expect_status(401).await;

    app.post("/auth/sign-out")
        .expect_problem(429, "rate_limited")
        .await;
    app.get("/tips").expect_status(200).await;
}

#[tokio::test]
async fn forwarded_address_from_an_untrusted_peer_is_ignored() {
    let app = TestApp::spawn_with(&[ONE_READ_PER_MINUTE]).await;
    prepare_forwarded_read(&app, "192.0.2.1")
        .expect_status(200)
        .await;

    prepare_forwarded_read(&app, "192.0.2.2")
        .expect_status(429)
        .await;
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::spawn_with(&[ONE_READ_PER_MINUTE, TRUST_LOOPBACK]).await;
    prepare_forwarded_read(&app, "192.0.2.1")
        .expect_status(200)
        .await;

    prepare_forwarded_read(&app, "192.0.2.2")
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn entries_that_the_client_prepends_are_ignored() {
    let app = TestApp::spawn_with(&[ONE_READ_PER_MINUTE, TRUST_LOOPBACK]).await;
    prepare_forwarded_read(&app, "198.51.100.1, 192.0.2.1")
        .expect_status(200)
        .await;

    prepare_forwarded_read(&app, "198.51.100.2, 192.0.2.1")
        .expect_status(429)
        .await;
}

#[tokio::test]
async fn one_ipv6_network_shares_one_limit() {
    let app = TestApp::spawn_with(&[ONE_READ_PER_MINUTE, TRUST_LOOPBACK]).await;
    prepare_forwarded_read(&app, "2001:db8::1")
        .expect_status(200)
        .await;

    prepare_forwarded_read(&app, "2001:db8::2")
        .expect_status(429)
        .await;
}
