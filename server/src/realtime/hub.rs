//! What the sockets of one replica share.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use sqlx::PgPool;
use tokio::sync::{Semaphore, mpsc};
use tokio_util::sync::CancellationToken;

use super::acknowledgements::start_acknowledgement_writer;
use super::connections::Connections;
use super::hints::start_hint_forwarding;
use crate::context::Context;
use crate::push::{Acknowledgement, Dispatcher};

pub struct SocketHub {
    pub(super) pool: PgPool,
    pub(super) connections: Arc<Connections>,
    pub(super) dispatcher: Arc<Dispatcher>,
    pub(super) acknowledgements: mpsc::Sender<Acknowledgement>,
    pub(super) socket_permits: Arc<Semaphore>,
    pub(super) heartbeat_interval: Duration,
    pub(super) shutdown: CancellationToken,
}

impl SocketHub {
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let config = &context.config.realtime;
        let connections = Arc::new(Connections::default());
        start_hint_forwarding(context, &connections);
        Ok(web::Data::new(Self {
            pool: context.pools.requests.clone(),
            dispatcher: Dispatcher::start(context, connections.clone()),
            connections,
            acknowledgements: start_acknowledgement_writer(context),
            socket_permits: Arc::new(Semaphore::new(config.max_sockets.try_into()?)),
            heartbeat_interval: Duration::from_secs(config.socket_heartbeat_seconds),
            shutdown: context.shutdown.clone(),
        }))
    }
}
