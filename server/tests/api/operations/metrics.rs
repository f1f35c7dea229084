use crate::alerts::fixtures::HOUSTON;
use crate::push::device::Device;
use crate::support::{ApiClient, Deployment, RequestExt, find_free_address, wait_until};

#[tokio::test]
async fn private_listener_reports_feed_age_queue_depth_and_both_latencies() {
    let metrics_address = find_free_address();
    let deployment =
        Deployment::create(&[("METRICS_BIND_ADDRESS", &metrics_address.to_string())]).await;
    let server = deployment.spawn_process().await;
    server.get("/health").expect_status(200).await;
    let device = Device::register(&server, HOUSTON).await;
    device.request_test_notification().await;
    device.receive_deliveries().await;

    let expected_series = [
        "nearhaven_alert_feed_age_seconds",
        "nearhaven_queue_depth{queue=\"purge_jobs\"}",
        "nearhaven_delivery_latency_seconds_count 1",
        "nearhaven_request_duration_seconds_count{operation=\"get_health\",status=\"200\"} 1",
    ];
    let client = ApiClient::new(metrics_address);
    for series in expected_series {
        wait_until(series, async || {
            let response = client.get("/metrics").send().await.unwrap();
            response.text().await.unwrap().contains(series)
        })
        .await;
    }
}

#[tokio::test]
async fn public_listener_has_no_metrics() {
    let deployment = Deployment::create(&[("METRICS_BIND_ADDRESS", "127.0.0.1:0")]).await;
    let server = deployment.spawn_process().await;

    server.get("/metrics").expect_status(404).await;
}
