//! Writes acknowledgements in batches, since thousands of sockets answer one alert at once.

use std::time::Duration;

use sqlx::PgPool;
use tokio::sync::mpsc;
use tokio_util::sync::CancellationToken;

use crate::context::Context;
use crate::push::{Acknowledgement, acknowledge_deliveries};

const QUEUE_CAPACITY: usize = 20_000;
const BATCH_SIZE: usize = 1000;
const RETRY_DELAY: Duration = Duration::from_secs(1);

pub fn start_acknowledgement_writer(context: &Context) -> mpsc::Sender<Acknowledgement> {
    let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
    context.tasks.spawn(write_acknowledgements(
        context.pools.jobs.clone(),
        receiver,
        context.shutdown.clone(),
    ));
    sender
}

/// Drains the queue at shutdown. A lost acknowledgement causes only a repeated delivery.
async fn write_acknowledgements(
    pool: PgPool,
    mut receiver: mpsc::Receiver<Acknowledgement>,
    shutdown: CancellationToken,
) {
    loop {
        let mut batch = Vec::new();
        tokio::select! {
            biased;
            _ = receiver.recv_many(&mut batch, BATCH_SIZE) => {}
            () = shutdown.cancelled() => {}
        }
        if batch.is_empty() {
            return;
        }
        while let Err(error) = acknowledge_deliveries(&pool, &batch).await {
            tracing::warn!("cannot store acknowledgements: {error}");
            if shutdown.is_cancelled() {
                return;
            }
            tokio::time::sleep(RETRY_DELAY).await;
        }
    }
}
