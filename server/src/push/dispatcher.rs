//! Hands pending deliveries to a transport whenever any replica queues some.

use std::collections::HashSet;
use std::sync::Arc;
use std::time::Duration;

use async_trait::async_trait;
use parking_lot::Mutex;
use sqlx::PgPool;
use tokio::sync::Notify;

use super::deliveries::list_pending_deliveries;
use super::{Delivery, PushEvent, RegistrationId};
use crate::context::Context;
use crate::events::{Received, Subscription};

/// Bounds the memory of one query.
const BATCH_SIZE: usize = 5000;
const RETRY_DELAY: Duration = Duration::from_secs(1);

/// A way to reach devices. The WebSocket is the built-in one.
#[async_trait]
pub trait DeliveryTransport: Send + Sync + 'static {
    fn list_reachable_registrations(&self) -> Vec<RegistrationId>;

    fn is_reachable(&self, registration_id: RegistrationId) -> bool;

    /// Receives all pending deliveries of a registration, including those passed before.
    async fn send_deliveries(&self, registration_id: RegistrationId, deliveries: Vec<Delivery>);
}

/// Requests that arrive during a dispatch are merged into the next one.
#[derive(Default)]
struct Backlog {
    includes_all: bool,
    registration_ids: HashSet<RegistrationId>,
}

pub struct Dispatcher {
    pool: PgPool,
    transport: Arc<dyn DeliveryTransport>,
    backlog: Mutex<Backlog>,
    backlog_changed: Notify,
}

impl Dispatcher {
    pub fn start(context: &Context, transport: Arc<dyn DeliveryTransport>) -> Arc<Self> {
        let dispatcher = Arc::new(Self {
            pool: context.pools.jobs.clone(),
            transport,
            backlog: Mutex::default(),
            backlog_changed: Notify::new(),
        });
        context.spawn_until_shutdown(dispatcher.clone().watch_events(context.events.subscribe()));
        context.spawn_until_shutdown(dispatcher.clone().process_backlog());
        dispatcher
    }

    /// Sends a registration's pending deliveries, as when its device reconnects.
    pub fn request_dispatch(&self, registration_id: RegistrationId) {
        if self.transport.is_reachable(registration_id) {
            self.backlog.lock().registration_ids.insert(registration_id);
            self.backlog_changed.notify_one();
        }
    }

    fn request_full_dispatch(&self) {
        self.backlog.lock().includes_all = true;
        self.backlog_changed.notify_one();
    }

    async fn watch_events(self: Arc<Self>, mut events: Subscription) {
        loop {
            match events.receive().await {
                Received::Event(PushEvent::DeliveriesQueued {
                    registration_id: Some(id),
                }) => self.request_dispatch(id),
                Received::Event(_) | Received::Gap => self.request_full_dispatch(),
            }
        }
    }

    async fn process_backlog(self: Arc<Self>) {
        loop {
            self.backlog_changed.notified().await;
            let backlog = std::mem::take(&mut *self.backlog.lock());
            let registration_ids = if backlog.includes_all {
                self.transport.list_reachable_registrations()
            } else {
                Vec::from_iter(backlog.registration_ids)
            };
            if let Err(error) = self.dispatch_deliveries(&registration_ids).await {
                tracing::warn!("cannot dispatch deliveries: {error}");
                tokio::time::sleep(RETRY_DELAY).await;
                self.request_full_dispatch();
            }
        }
    }

    async fn dispatch_deliveries(&self, registration_ids: &[RegistrationId]) -> sqlx::Result<()> {
        for batch in registration_ids.chunks(BATCH_SIZE) {
            for (registration_id, deliveries) in list_pending_deliveries(&self.pool, batch).await? {
                self.transport
                    .send_deliveries(registration_id, deliveries)
                    .await;
            }
        }
        Ok(())
    }
}
