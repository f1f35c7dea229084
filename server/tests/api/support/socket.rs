//! A WebSocket client of the server under test.

use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{self, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::ApiClient;

const TIMEOUT: Duration = Duration::from_secs(60);

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn connect(client: &ApiClient) -> Result<Self, tungstenite::Error> {
        Ok(Self(
            connect_async(format!("ws://{}/ws", client.address))
                .await?
                .0,
        ))
    }

    pub async fn connect_subscribed(client: &ApiClient, device_token: &str) -> Self {
        let mut socket = Self::connect(client).await.unwrap();
        socket
            .send_message(json!({ "type": "subscribe", "deviceToken": device_token }))
            .await;
        socket.receive_message("subscribed").await;
        socket
    }

    pub async fn send_message(&mut self, message: Value) {
        self.0
            .send(Message::text(message.to_string()))
            .await
            .unwrap();
    }

    /// Skips messages of other types.
    pub async fn receive_message(&mut self, expected_type: &str) -> Value {
        self.receive_frame(|frame| {
            let message: Value = serde_json::from_str(frame.to_text().ok()?).ok()?;
            (message["type"] == expected_type).then_some(message)
        })
        .await
    }

    pub async fn receive_delivery(&mut self) -> Value {
        self.receive_message("delivery").await["delivery"].take()
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        self.receive_frame(|frame| match frame {
            Message::Close(reason) => Some(reason.unwrap().code.into()),
            _ => None,
        })
        .await
    }

    async fn receive_frame<T>(&mut self, select: impl Fn(Message) -> Option<T>) -> T {
        let read_frames = async {
            loop {
                let frame = self.0.next().await.expect("the socket is closed").unwrap();
                if let Some(value) = select(frame) {
                    return value;
                }
            }
        };
        tokio::time::timeout(TIMEOUT, read_frames)
            .await
            .expect("the expected frame did not arrive")
    }
}
