use crate::support::stalled_request::StalledRequest;
use crate::support::{Deployment, wait_until};

#[tokio::test]
async fn sigterm_finishes_the_request_in_progress_before_exiting() {
    let deployment = Deployment::create(&[]).await;
    let mut server = deployment.spawn_process().await;
    let expected_status = StalledRequest::start(server.address).await.finish().await;
    let request = StalledRequest::start(server.address).await;

    server.send_sigterm().await;
    wait_until("the readiness check to fail", async || {
        server.get("/health").send().await.unwrap().status() == 503
    })
    .await;

    assert_eq!(request.finish().await, expected_status);
    assert!(server.wait_for_exit().await.success());
}
