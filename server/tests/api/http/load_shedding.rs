use sqlx::Postgres;
use sqlx::pool::PoolConnection;

use crate::support::shelters::ShelterBuilder;
use crate::support::stalled_request::StalledRequest;
use crate::support::{RequestExt, TestApp, wait_until};

/// Returns a server whose only ordinary permit is held by the returned request.
async fn spawn_saturated_app() -> (TestApp, StalledRequest) {
    let app = TestApp::spawn_with(&[("MAX_CONCURRENT_REQUESTS", "1")]).await;
    let request = StalledRequest::start(app.address).await;
    (app, request)
}

/// The pools stay exhausted until the returned connections are dropped.
async fn exhaust_request_and_job_pools(app: &TestApp) -> Vec<PoolConnection<Postgres>> {
    let mut connections = Vec::new();
    for pool in [&app.context.pools.requests, &app.context.pools.jobs] {
        for _ in 0..pool.options().get_max_connections() {
            connections.push(pool.acquire().await.unwrap());
        }
    }
    connections
}

async fn assert_priority_reads_succeed(app: &TestApp) {
    for path in ["/shelters", "/alerts"] {
        app.get(&format!("{path}?lat=29.76&lon=-95.37"))
            .expect_status(200)
            .await;
    }
}

#[tokio::test]
async fn saturated_server_answers_503_with_retry_after() {
    let (app, _request) = spawn_saturated_app().await;

    let response = app.get("/tips").send().await.unwrap();

    assert_eq!(response.status(), 503);
    assert!(response.headers().contains_key("retry-after"));
}

#[tokio::test]
async fn saturated_server_still_answers_nearest_shelter_and_alert_reads() {
    let (app, _request) = spawn_saturated_app().await;

    assert_priority_reads_succeed(&app).await;
}

#[tokio::test]
async fn disconnected_client_releases_its_permit() {
    let (app, request) = spawn_saturated_app().await;

    drop(request);

    wait_until("a free permit", async || {
        app.get("/tips").send().await.unwrap().status() == 200
    })
    .await;
}

#[tokio::test]
async fn exhausted_request_and_job_pools_leave_nearest_shelter_and_alert_reads_available() {
    let app = TestApp::spawn().await;
    let _connections = exhaust_request_and_job_pools(&app).await;

    assert_priority_reads_succeed(&app).await;
}

#[tokio::test]
async fn exhausted_request_and_job_pools_leave_shelter_details_available() {
    let app = TestApp::spawn().await;
    let shelter_id = ShelterBuilder::new().insert(&app.pool).await;
    let _connections = exhaust_request_and_job_pools(&app).await;

    app.get(&format!("/shelters/{shelter_id}"))
        .expect_status(200)
        .await;
}
