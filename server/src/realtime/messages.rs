//! The JSON text frames of the WebSocket.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::push::Delivery;

/// The frames in each direction. OpenAPI has no other way to attach them to the operation.
#[derive(ToSchema)]
#[expect(dead_code, reason = "only the schema is used")]
pub struct SocketMessages {
    client: ClientMessage,
    server: ServerMessage,
}

/// A text frame that a client sends on `GET /ws`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ClientMessage {
    /// Requests the deliveries of a push registration. Hints need no subscription.
    #[serde(rename_all = "camelCase")]
    Subscribe { device_token: String },
    Acknowledge {
        #[schema(max_items = 200)]
        ids: Vec<i64>,
    },
}

/// A text frame that the server sends on `GET /ws`.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerMessage {
    /// The pending deliveries follow.
    Subscribed,
    Delivery {
        delivery: Box<Delivery>,
    },
    AlertsChanged,
    SheltersChanged,
    /// For clients that cannot observe protocol pings. It needs no reply.
    Heartbeat,
    Error {
        code: SocketErrorCode,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SocketErrorCode {
    RegistrationNotFound,
    InvalidMessage,
}
