use serde_json::json;
use tokio_tungstenite::tungstenite::Error;

use crate::support::socket::TestSocket;
use crate::support::{Deployment, RequestExt, TestApp, wait_until};

#[tokio::test]
async fn a_client_that_answers_pings_keeps_receiving_heartbeats() {
    let app = TestApp::spawn_with(&[("SOCKET_HEARTBEAT_SECONDS", "2")]).await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    for _ in 0..2 {
        assert_eq!(
            socket.receive_message("heartbeat").await,
            json!({ "type": "heartbeat" })
        );
    }
}

#[tokio::test]
async fn a_socket_past_the_limit_is_refused_with_retry_after() {
    let app = TestApp::spawn_with(&[("MAX_SOCKETS", "1")]).await;
    let _open_socket = TestSocket::connect(&app).await.unwrap();

    let Err(Error::Http(response)) = TestSocket::connect(&app).await else {
        panic!("the handshake was not refused");
    };

    assert_eq!(response.status(), 503);
    assert!(response.headers().contains_key("retry-after"));
}

#[tokio::test]
async fn a_client_that_never_reads_is_disconnected_and_releases_its_permit() {
    let app = TestApp::spawn_with(&[("MAX_SOCKETS", "1"), ("SOCKET_HEARTBEAT_SECONDS", "1")]).await;
    let _stalled_socket = TestSocket::connect(&app).await.unwrap();

    wait_until("a second socket to be admitted", async || {
        TestSocket::connect(&app).await.is_ok()
    })
    .await;
}

#[tokio::test]
async fn an_invalid_message_is_reported() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    for message in [
        json!("subscribe"),
        json!({ "type": "subscribe", "deviceToken": "short" }),
        json!({ "type": "acknowledge", "ids": [1] }),
    ] {
        socket.send_message(message).await;

        assert_eq!(
            socket.receive_message("error").await["code"],
            "invalid_message"
        );
    }
}

#[tokio::test]
async fn an_oversized_frame_closes_the_socket() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    socket.send_message(json!("x".repeat(9000))).await;

    assert_eq!(socket.receive_close_code().await, 1009);
}

#[tokio::test]
async fn too_many_frames_close_the_socket() {
    let app = TestApp::spawn().await;
    let mut socket = TestSocket::connect(&app).await.unwrap();

    for _ in 0..301 {
        socket.send_message(json!({})).await;
    }

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[tokio::test]
async fn a_plain_request_to_the_socket_path_is_refused() {
    let app = TestApp::spawn().await;

    app.get("/ws").expect_problem(422, "invalid_request").await;
}

#[tokio::test]
async fn sigterm_closes_sockets_with_going_away() {
    let deployment = Deployment::create(&[]).await;
    let mut process = deployment.spawn_process().await;
    let mut socket = TestSocket::connect(&process).await.unwrap();

    process.send_sigterm().await;

    assert_eq!(socket.receive_close_code().await, 1001);
    assert!(process.wait_for_exit().await.success());
}
