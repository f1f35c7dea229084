use chrono::{TimeDelta, Utc};

use super::device::Device;
use crate::alerts::fixtures::*;
use crate::alerts::scenario::{Scenario, create_deployment, query_count, set_alerts};
use crate::support::socket::TestSocket;
use crate::support::wait_until;

#[tokio::test]
async fn two_replicas_poll_at_the_rate_of_one() {
    let started_at = Utc::now();
    let scenario = Scenario::start_with(&[("ALERT_POLL_SECONDS", "2")]).await;
    let _second_replica = scenario.app.deployment.spawn_app().await;

    wait_until("six polls", async || {
        scenario.nws.lock_state().poll_times.len() >= 6
    })
    .await;

    assert!(Utc::now() - started_at >= TimeDelta::seconds(10));
}

#[tokio::test]
async fn sockets_on_two_replicas_each_receive_an_alert_once() {
    let scenario = Scenario::start().await;
    let second_replica = scenario.app.deployment.spawn_app().await;
    let mut clients = Vec::new();
    for replica in [&scenario.app, &second_replica] {
        let device = Device::register(&scenario.app, HOUSTON).await;
        clients.push((
            TestSocket::connect_subscribed(replica, &device.token).await,
            device,
        ));
    }

    scenario
        .publish_alerts(&[&AlertBuilder::new("Tornado Warning").polygon(DOWNTOWN_BOUNDS)])
        .await;

    for (socket, device) in &mut clients {
        assert_eq!(socket.receive_delivery().await["kind"], "alert");
        // A repeat of the alert would arrive before this.
        device.request_test_notification().await;
        assert_eq!(socket.receive_delivery().await["kind"], "test");
    }
}

#[tokio::test]
async fn a_fan_out_interrupted_by_sigkill_completes_once_after_a_restart() {
    let (deployment, nws) = create_deployment(&[]).await;
    let pool = &deployment.database.pool;
    let mut process = deployment.spawn_process().await;
    let mut devices = Vec::new();
    for _ in 0..20 {
        devices.push(Device::register(&process, HOUSTON).await);
    }
    // The lock holds the fan-out in the middle of its transaction.
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE push_deliveries IN SHARE MODE")
        .execute(&mut *blocker)
        .await
        .unwrap();
    set_alerts(
        &nws,
        &[&AlertBuilder::new("Tornado Warning").polygon(DOWNTOWN_BOUNDS)],
    );
    let blocked_insert_query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()
                                AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO push_deliveries%'";
    wait_until("the fan-out to block", async || {
        query_count(pool, blocked_insert_query).await > 0
    })
    .await;

    process.kill().await;
    blocker.rollback().await.unwrap();
    let restarted = deployment.spawn_app().await;

    wait_until("the deliveries", async || {
        query_count(pool, "SELECT count(*) FROM push_deliveries").await > 0
    })
    .await;
    for device in &mut devices {
        device.client = restarted.client.clone();
        assert_eq!(device.receive_kinds().await, ["alert"]);
    }
}
