//! Upkeep of the queue itself: apalis deletes neither finished jobs nor stopped workers.

use std::time::Duration;

use sqlx::PgPool;

use super::spawn_recurring_job;
use crate::context::Context;

const PURGE_INTERVAL: Duration = Duration::from_secs(10 * 60);

pub fn start_jobs(context: &Context) {
    let pool = context.pools.jobs.clone();
    spawn_recurring_job(context, "purge_jobs", PURGE_INTERVAL, move || {
        purge_jobs(pool.clone())
    });
}

async fn purge_jobs(pool: PgPool) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed') AND done_at < now() - interval '10 minutes'")
        .execute(&pool)
        .await?;
    sqlx::query!(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)"
    )
    .execute(&pool)
    .await?;
    Ok(())
}
