use futures_util::future::try_join_all;

use super::extract::{STREET, create_bypass_extract};
use super::requests::*;
use crate::support::wait_for;

const BURST_REQUEST_COUNT: usize = 64;

#[tokio::test]
async fn a_full_route_queue_answers_503_with_retry_after_until_it_drains() {
    let settings = [("ROUTE_WORKER_COUNT", "1"), ("ROUTE_QUEUE_CAPACITY", "1")];
    let app = spawn_app_with_settings(&create_bypass_extract(STREET), &settings).await;
    get_eastward_route(&app, DRIVE).await;

    let refusal = wait_for("a burst to fill the queue", async || {
        let burst =
            (0..BURST_REQUEST_COUNT).map(|_| request_route(&app, DRIVE, (0, 0), (6, 0)).send());
        let responses = try_join_all(burst).await.unwrap();
        responses
            .into_iter()
            .find(|response| response.status() != 200)
    })
    .await;

    assert_eq!(refusal.status(), 503);
    assert!(refusal.headers().contains_key("retry-after"));
    assert!(
        refusal
            .text()
            .await
            .unwrap()
            .contains("the route queue is full")
    );
    get_eastward_route(&app, DRIVE).await;
}
