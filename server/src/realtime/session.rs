//! One socket.

use std::collections::VecDeque;
use std::sync::Arc;
use std::time::Duration;

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web_actors::ws::{self, CloseCode, WebsocketContext};
use rand::Rng;
use tokio::sync::{OwnedSemaphorePermit, mpsc};

use super::SocketHub;
use super::connections::{ConnectionId, Outbound};
use super::hints::Hint;
use super::messages::{ClientMessage, ServerMessage, SocketErrorCode};
use crate::push::{
    Acknowledgement, Delivery, DeviceToken, MAX_ACKNOWLEDGEMENT_COUNT, RegistrationId,
    find_registration_id,
};

const MAX_FRAMES_PER_HEARTBEAT: u32 = 300;
/// Far more than a device can have pending.
const SENT_HISTORY_LENGTH: usize = 256;

type Socket = WebsocketContext<Session>;

pub struct Session {
    hub: Arc<SocketHub>,
    connection_id: ConnectionId,
    /// Taken when the actor starts.
    outbound: Option<mpsc::Receiver<Outbound>>,
    registration_id: Option<RegistrationId>,
    sent_delivery_ids: VecDeque<i64>,
    is_awaiting_pong: bool,
    received_frame_count: u32,
    _permit: OwnedSemaphorePermit,
}

impl Session {
    /// Returns `None` at the socket limit.
    pub fn open(hub: Arc<SocketHub>) -> Option<Self> {
        let permit = hub.socket_permits.clone().try_acquire_owned().ok()?;
        let (connection_id, outbound) = hub.connections.add();
        metrics::gauge!("nearhaven_open_sockets").increment(1);
        Some(Self {
            hub,
            connection_id,
            outbound: Some(outbound),
            registration_id: None,
            sent_delivery_ids: VecDeque::new(),
            is_awaiting_pong: false,
            received_frame_count: 0,
            _permit: permit,
        })
    }

    fn send_heartbeat(&mut self, socket: &mut Socket) {
        if self.is_awaiting_pong {
            return close_socket(socket, CloseCode::Policy);
        }
        self.is_awaiting_pong = true;
        self.received_frame_count = 0;
        socket.ping(b"");
        send_message(socket, &ServerMessage::Heartbeat);
    }

    fn handle_text(&mut self, text: &str, socket: &mut Socket) {
        match (serde_json::from_str(text), self.registration_id) {
            (Ok(ClientMessage::Subscribe { device_token }), _) => {
                self.subscribe(&device_token, socket)
            }
            (Ok(ClientMessage::Acknowledge { ids }), Some(registration_id))
                if ids.len() as u64 <= MAX_ACKNOWLEDGEMENT_COUNT =>
            {
                let acknowledgement = Acknowledgement {
                    registration_id,
                    delivery_ids: ids,
                };
                if self.hub.acknowledgements.try_send(acknowledgement).is_err() {
                    close_socket(socket, CloseCode::Again);
                }
            }
            _ => send_error(socket, SocketErrorCode::InvalidMessage),
        }
    }

    fn subscribe(&mut self, device_token: &str, socket: &mut Socket) {
        let Some(token) = DeviceToken::parse(device_token.as_bytes()) else {
            return send_error(socket, SocketErrorCode::InvalidMessage);
        };
        let pool = self.hub.pool.clone();
        let lookup = async move { find_registration_id(&pool, &token).await };
        // `wait` holds back later frames, so an acknowledgement cannot overtake its subscription.
        socket.wait(
            lookup
                .into_actor(self)
                .map(|result, session, socket| match result {
                    Ok(Some(registration_id)) => {
                        session.registration_id = Some(registration_id);
                        session
                            .hub
                            .connections
                            .subscribe(session.connection_id, registration_id);
                        session.hub.dispatcher.request_dispatch(registration_id);
                        send_message(socket, &ServerMessage::Subscribed);
                    }
                    Ok(None) => send_error(socket, SocketErrorCode::RegistrationNotFound),
                    Err(error) => {
                        tracing::warn!("cannot subscribe a socket: {error}");
                        close_socket(socket, CloseCode::Again);
                    }
                }),
        );
    }

    fn send_delivery_once(&mut self, delivery: Delivery, socket: &mut Socket) {
        if self.sent_delivery_ids.contains(&delivery.id) {
            return;
        }
        self.sent_delivery_ids.push_front(delivery.id);
        self.sent_delivery_ids.truncate(SENT_HISTORY_LENGTH);
        send_message(
            socket,
            &ServerMessage::Delivery {
                delivery: Box::new(delivery),
            },
        );
    }
}

impl Actor for Session {
    type Context = Socket;

    fn started(&mut self, socket: &mut Socket) {
        if let Some(mut outbound) = self.outbound.take() {
            socket.add_stream(futures_util::stream::poll_fn(move |task| {
                outbound.poll_recv(task)
            }));
        }
        let interval = self.hub.heartbeat_interval;
        let first_delay = choose_first_heartbeat_delay(interval, &mut rand::rng());
        socket.run_later(first_delay, move |session, socket| {
            session.send_heartbeat(socket);
            socket.run_interval(interval, Self::send_heartbeat);
        });
        let shutdown = self.hub.shutdown.clone().cancelled_owned();
        socket.spawn(
            shutdown
                .into_actor(self)
                .map(|(), _, socket| close_socket(socket, CloseCode::Away)),
        );
    }
}

impl Drop for Session {
    fn drop(&mut self) {
        self.hub.connections.remove(self.connection_id);
        metrics::gauge!("nearhaven_open_sockets").decrement(1);
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for Session {
    fn handle(&mut self, frame: Result<ws::Message, ws::ProtocolError>, socket: &mut Socket) {
        self.received_frame_count += 1;
        if self.received_frame_count > MAX_FRAMES_PER_HEARTBEAT {
            return close_socket(socket, CloseCode::Policy);
        }
        match frame {
            Ok(ws::Message::Text(text)) => self.handle_text(&text, socket),
            Ok(ws::Message::Ping(payload)) => socket.pong(&payload),
            Ok(ws::Message::Pong(_)) => self.is_awaiting_pong = false,
            Ok(ws::Message::Close(_)) => close_socket(socket, CloseCode::Normal),
            Ok(_) => close_socket(socket, CloseCode::Unsupported),
            Err(ws::ProtocolError::Overflow) => close_socket(socket, CloseCode::Size),
            Err(_) => close_socket(socket, CloseCode::Protocol),
        }
    }
}

impl StreamHandler<Outbound> for Session {
    fn handle(&mut self, message: Outbound, socket: &mut Socket) {
        match message {
            Outbound::Hint(Hint::AlertsChanged) => {
                send_message(socket, &ServerMessage::AlertsChanged)
            }
            Outbound::Hint(Hint::SheltersChanged) => {
                send_message(socket, &ServerMessage::SheltersChanged)
            }
            Outbound::Deliveries(deliveries) => {
                for delivery in deliveries {
                    self.send_delivery_once(delivery, socket);
                }
            }
        }
    }

    /// The outbound queue ends when it has overflowed.
    fn finished(&mut self, socket: &mut Socket) {
        close_socket(socket, CloseCode::Again);
    }
}

/// Random, so that sockets that open together, as after a restart, do not send every heartbeat
/// together and delay requests.
fn choose_first_heartbeat_delay(interval: Duration, rng: &mut impl Rng) -> Duration {
    rng.random_range(interval / 4..=interval)
}

fn send_message(socket: &mut Socket, message: &ServerMessage) {
    socket.text(serde_json::to_string(message).expect("a ServerMessage always serializes"));
}

fn send_error(socket: &mut Socket, code: SocketErrorCode) {
    send_message(socket, &ServerMessage::Error { code });
}

fn close_socket(socket: &mut Socket, code: CloseCode) {
    socket.close(Some(code.into()));
    socket.stop();
}

#[cfg(test)]
mod tests {
    use itertools::Itertools;
    use rand::SeedableRng;
    use rand::rngs::StdRng;

    use super::*;

    const INTERVAL: Duration = Duration::from_secs(25);

    fn choose_delays(socket_count: usize) -> Vec<Duration> {
        let mut rng = StdRng::seed_from_u64(1);
        (0..socket_count)
            .map(|_| choose_first_heartbeat_delay(INTERVAL, &mut rng))
            .collect()
    }

    #[test]
    fn the_first_heartbeat_is_due_within_one_interval() {
        assert!(choose_delays(5000).iter().all(|delay| *delay <= INTERVAL));
    }

    #[test]
    fn no_second_has_the_heartbeats_of_a_tenth_of_the_sockets() {
        let counts_by_second = choose_delays(5000).iter().counts_by(Duration::as_secs);

        assert!(counts_by_second.values().all(|&count| count < 500));
    }
}
