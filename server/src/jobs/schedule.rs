//! Recurring jobs, run by one replica at a time.

use std::time::Duration;

use sqlx::PgPool;

use super::queue::{Envelope, enqueue_envelope};
use super::worker::{record_failure, spawn_queue_worker};
use crate::context::Context;

const DUE_CHECK_INTERVAL: Duration = Duration::from_secs(1);

/// Runs `handler` once per `interval` across all replicas, the first time at once.
/// Runs do not overlap, and a failed run is not retried before the next interval.
pub fn spawn_recurring_job<F, Fut>(
    context: &Context,
    queue: &'static str,
    interval: Duration,
    handler: F,
) where
    F: Fn() -> Fut + Clone + Send + Sync + 'static,
    Fut: Future<Output = anyhow::Result<()>> + Send + 'static,
{
    spawn_queue_worker(context, queue, move |_: Envelope<()>| {
        let run = handler();
        async move {
            if let Err(error) = run.await {
                record_failure(queue, &error);
            }
            Ok(())
        }
    });

    let pool = context.pools.jobs.clone();
    context.spawn_until_shutdown(async move {
        loop {
            if let Err(error) = enqueue_if_due(&pool, queue, interval).await {
                tracing::warn!(queue, "cannot schedule job: {error:#}");
            }
            tokio::time::sleep(DUE_CHECK_INTERVAL).await;
        }
    });
}

async fn enqueue_if_due(pool: &PgPool, queue: &str, interval: Duration) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    let claimed_row_count = sqlx::query!(
        "INSERT INTO job_schedules (queue, last_enqueued_at) VALUES ($1, now())
         ON CONFLICT (queue) DO UPDATE SET last_enqueued_at = now()
         WHERE job_schedules.last_enqueued_at <= now() - make_interval(secs => $2)
           AND NOT EXISTS (
               SELECT FROM apalis.jobs
               WHERE job_type = $1 AND status IN ('Pending', 'Queued', 'Running'))",
        queue,
        interval.as_secs_f64(),
    )
    .execute(&mut *transaction)
    .await?
    .rows_affected();
    if claimed_row_count == 0 {
        return Ok(transaction.rollback().await?);
    }
    let envelope = Envelope {
        payload: (),
        failure_count: 0,
    };
    enqueue_envelope(&mut transaction, queue, &envelope, Duration::ZERO).await?;
    Ok(transaction.commit().await?)
}
