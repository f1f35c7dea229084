//! The event bus between replicas, on PostgreSQL's `LISTEN`/`NOTIFY`.
//!
//! An event is a JSON object with a `type` field. It says that something changed; the data itself
//! stays in tables, so a subscriber that missed events recovers by reading them again.

use std::sync::Arc;
use std::time::Duration;

use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool};
use tokio::sync::broadcast;

const CHANNEL: &str = "nearhaven_events";
const SUBSCRIBER_CAPACITY: usize = 1024;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);

/// Publishes `event` to all replicas when the executor's transaction commits. The limit is 8,000 bytes.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    event: &(impl Serialize + Sync),
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_notify($1, $2::jsonb::text)",
        CHANNEL,
        Json(event) as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

#[derive(Clone, Debug)]
pub enum Received<E> {
    Event(E),
    /// Events may have been lost, because the connection broke or the subscriber lagged.
    Gap,
}

#[derive(Clone)]
pub struct EventBus {
    sender: broadcast::Sender<Received<Arc<str>>>,
}

impl EventBus {
    /// Starts listening on a dedicated connection. The returned future forwards events while it is polled.
    pub async fn connect(pool: &PgPool) -> sqlx::Result<(Self, impl Future<Output = ()> + use<>)> {
        let dedicated_pool = PgPoolOptions::new()
            .max_connections(1)
            .connect_lazy_with((*pool.connect_options()).clone());
        let listener = open_listener(&dedicated_pool).await?;
        let bus = Self {
            sender: broadcast::Sender::new(SUBSCRIBER_CAPACITY),
        };
        Ok((bus.clone(), bus.forward_events(dedicated_pool, listener)))
    }

    pub fn subscribe(&self) -> Subscription {
        Subscription {
            receiver: self.sender.subscribe(),
        }
    }

    async fn forward_events(self, pool: PgPool, mut listener: PgListener) {
        loop {
            while let Ok(Some(notification)) = listener.try_recv().await {
                self.broadcast(Received::Event(notification.payload().into()));
            }
            tracing::warn!("event bus connection lost");
            drop(listener);
            listener = reopen_listener(&pool).await;
            self.broadcast(Received::Gap);
        }
    }

    fn broadcast(&self, message: Received<Arc<str>>) {
        // Sending fails only while there is no subscriber.
        self.sender.send(message).ok();
    }
}

async fn open_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    Ok(listener)
}

async fn reopen_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = open_listener(pool).await {
            return listener;
        }
    }
}

pub struct Subscription {
    receiver: broadcast::Receiver<Received<Arc<str>>>,
}

impl Subscription {
    /// Returns the next event that deserializes as `E`, an enum with `#[serde(tag = "type")]`.
    pub async fn receive<E: DeserializeOwned>(&mut self) -> Received<E> {
        loop {
            match self.receiver.recv().await {
                Ok(Received::Event(json)) => {
                    if let Ok(event) = serde_json::from_str(&json) {
                        return Received::Event(event);
                    }
                }
                Ok(Received::Gap) | Err(broadcast::error::RecvError::Lagged(_)) => {
                    return Received::Gap;
                }
                Err(broadcast::error::RecvError::Closed) => std::future::pending().await,
            }
        }
    }
}
