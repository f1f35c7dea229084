use serde_json::json;
use uuid::Uuid;

use crate::alerts::fixtures::{AlertBuilder, HOUSTON};
use crate::alerts::scenario::{Scenario, query_count};
use crate::push::device::Device;
use crate::support::shelters::ShelterBuilder;
use crate::support::socket::TestSocket;
use crate::support::{TestApp, wait_until};

#[tokio::test]
async fn an_unacknowledged_delivery_is_sent_again_on_reconnect() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;
    let mut socket = TestSocket::connect_subscribed(&app, &device.token).await;
    device.request_test_notification().await;
    let delivery = socket.receive_delivery().await;

    drop(socket);
    let mut socket = TestSocket::connect_subscribed(&app, &device.token).await;

    assert_eq!(socket.receive_delivery().await, delivery);
}

#[tokio::test]
async fn an_acknowledgement_over_the_socket_completes_the_delivery() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;
    device.request_test_notification().await;
    let mut socket = TestSocket::connect_subscribed(&app, &device.token).await;
    let delivery = socket.receive_delivery().await;

    socket
        .send_message(json!({ "type": "acknowledge", "ids": [delivery["id"]] }))
        .await;

    wait_until("no pending delivery", async || {
        device.list_deliveries().await.is_empty()
    })
    .await;
}

#[tokio::test]
async fn a_closed_destination_reaches_the_socket() {
    let app = TestApp::spawn().await;
    let shelter_id = ShelterBuilder::new().insert(&app.pool).await;
    let mut device = Device::register(&app, HOUSTON).await;
    device
        .update_registration("destinationShelterId", json!(shelter_id))
        .await;
    let mut socket = TestSocket::connect_subscribed(&app, &device.token).await;

    sqlx::query("UPDATE shelters SET operating_status = 'closed'")
        .execute(&app.pool)
        .await
        .unwrap();

    assert_eq!(
        socket.receive_delivery().await["destination"]["reason"],
        "closed"
    );
}

#[tokio::test]
async fn a_delivery_queued_while_the_event_bus_is_down_arrives_after_it_reconnects() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;
    let mut socket = TestSocket::connect_subscribed(&app, &device.token).await;
    device.request_test_notification().await;
    let first_delivery = socket.receive_delivery().await;

    // A plain insert publishes no event, which is how a lost one looks to the server.
    sqlx::query("INSERT INTO push_deliveries (registration_id, kind, expires_at) VALUES (1, 'test', now() + '1 hour')")
        .execute(&app.pool)
        .await
        .unwrap();
    let terminate_listener = "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
                              WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    assert_eq!(query_count(&app.pool, terminate_listener).await, 1);

    assert_ne!(socket.receive_delivery().await["id"], first_delivery["id"]);
}

#[tokio::test]
async fn an_unknown_token_is_reported() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    socket
        .send_message(json!({ "type": "subscribe", "deviceToken": Uuid::new_v4() }))
        .await;

    assert_eq!(
        socket.receive_message("error").await["code"],
        "registration_not_found"
    );
}

#[tokio::test]
async fn a_socket_without_a_registration_is_told_of_alert_changes() {
    let scenario = Scenario::start().await;
    let mut socket = TestSocket::connect(&scenario.app).await.unwrap();

    scenario
        .publish_alerts(&[&AlertBuilder::new("Flood Watch")])
        .await;

    assert_eq!(
        socket.receive_message("alertsChanged").await,
        json!({ "type": "alertsChanged" })
    );
}

#[tokio::test]
async fn a_shelter_hint_carries_no_shelter_data() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    ShelterBuilder::new().insert(&app.pool).await;

    assert_eq!(
        socket.receive_message("sheltersChanged").await,
        json!({ "type": "sheltersChanged" })
    );
}
