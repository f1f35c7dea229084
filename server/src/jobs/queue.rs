//! Enqueueing.

use std::time::Duration;

use apalis::prelude::TaskBuilder;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

pub trait Job: Serialize + DeserializeOwned + Clone + Send + Sync + Unpin + 'static {
    /// The stored queue name. Changing it leaves enqueued jobs unprocessed.
    const QUEUE: &'static str;
}

/// The stored form of a job.
#[derive(Clone, Serialize, Deserialize)]
pub(super) struct Envelope<P> {
    pub payload: P,
    pub failure_count: u32,
}

/// Enqueues `job`. Pass the transaction of the write that causes it, so that both commit or neither.
pub async fn enqueue_job<J: Job>(connection: &mut PgConnection, job: &J) -> anyhow::Result<()> {
    let envelope = Envelope {
        payload: job,
        failure_count: 0,
    };
    enqueue_envelope(connection, J::QUEUE, &envelope, Duration::ZERO).await
}

pub(super) async fn enqueue_envelope(
    connection: &mut PgConnection,
    queue: &str,
    envelope: &Envelope<impl Serialize>,
    delay: Duration,
) -> anyhow::Result<()> {
    let task = TaskBuilder::new(serde_json::to_vec(envelope)?)
        .run_after(delay)
        .build();
    apalis_postgres::queries::push_tasks(connection, queue, vec![task]).await?;
    Ok(())
}
