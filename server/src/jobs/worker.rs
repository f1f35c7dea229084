//! Workers that retry with backoff and outlive a database restart.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::PgPool;
use uuid::Uuid;

use super::queue::{Envelope, Job, enqueue_envelope};
use crate::context::Context;

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const CONCURRENCY: usize = 2;
/// The jobs of a worker that misses this many heartbeats run again elsewhere.
const MISSED_HEARTBEAT_LIMIT: usize = 5;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(2);
const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(15 * 60);
/// About three days of retries at `MAX_RETRY_DELAY`.
const MAX_FAILURE_COUNT: u32 = 300;

/// Runs `handler` for each enqueued `J`. A failed job is retried with exponential backoff.
pub fn spawn_worker<J, F, Fut>(context: &Context, handler: F)
where
    J: Job,
    F: Fn(J) -> Fut + Clone + Send + Sync + 'static,
    Fut: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let pool = context.pools.jobs.clone();
    spawn_queue_worker(context, J::QUEUE, move |envelope: Envelope<J>| {
        let run = handler(envelope.payload.clone());
        let pool = pool.clone();
        async move {
            match run.await {
                Ok(()) => Ok(()),
                Err(error) => {
                    record_failure(J::QUEUE, &error);
                    schedule_retry(&pool, envelope).await
                }
            }
        }
    });
}

pub(super) fn record_failure(queue: &'static str, error: &anyhow::Error) {
    tracing::warn!(queue, "job failed: {error:#}");
    metrics::counter!("nearhaven_job_failures_total", "queue" => queue).increment(1);
}

/// apalis retries without a delay, so a retry is a new, delayed job.
async fn schedule_retry<J: Job>(pool: &PgPool, mut envelope: Envelope<J>) -> anyhow::Result<()> {
    let delay =
        Duration::from_secs(2u64.saturating_pow(envelope.failure_count)).min(MAX_RETRY_DELAY);
    envelope.failure_count += 1;
    if envelope.failure_count >= MAX_FAILURE_COUNT {
        tracing::error!(
            queue = J::QUEUE,
            "job abandoned after {MAX_FAILURE_COUNT} failures"
        );
        return Ok(());
    }
    enqueue_envelope(&mut *pool.acquire().await?, J::QUEUE, &envelope, delay).await
}

pub(super) fn spawn_queue_worker<P, F, Fut>(context: &Context, queue: &'static str, handler: F)
where
    P: Serialize + DeserializeOwned + Clone + Send + Sync + Unpin + 'static,
    F: Fn(Envelope<P>) -> Fut + Clone + Send + Sync + 'static,
    Fut: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    let pool = context.pools.jobs.clone();
    let shutdown = context.shutdown.clone();
    let config = Config::default()
        .queue(queue)
        .batch_size(CONCURRENCY)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);

    context.tasks.spawn(async move {
        // An apalis worker exits when its connection breaks, and its name cannot be reused at once.
        while !shutdown.is_cancelled() {
            let storage = PostgresStorage::<Envelope<P>>::new(&pool)
                .with_config(config.clone())
                .poll_with_interval(POLL_INTERVAL);
            let worker = WorkerBuilder::new(format!("{queue}-{}", Uuid::new_v4()))
                .backend(storage)
                .concurrency(CONCURRENCY)
                .build(handler.clone());
            let shutdown_signal = shutdown.clone().cancelled_owned();
            let result = worker
                .run_until(async move {
                    shutdown_signal.await;
                    Ok::<(), WorkerError>(())
                })
                .await;
            if let Err(error) = result {
                tracing::warn!(queue, "worker stopped and will restart: {error}");
                tokio::time::sleep(RESTART_DELAY).await;
            }
        }
    });
}
