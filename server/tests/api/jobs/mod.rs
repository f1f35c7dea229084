use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use nearhaven_server::jobs::{Job, enqueue_job, spawn_recurring_job, spawn_worker};
use serde::{Deserialize, Serialize};

use crate::support::{TestApp, wait_until};

#[derive(Clone, Serialize, Deserialize)]
struct CountedJob {
    /// The job fails until it has run this many times.
    required_run_count: usize,
}

impl Job for CountedJob {
    const QUEUE: &'static str = "counted";
}

fn spawn_counting_worker(app: &TestApp) -> Arc<AtomicUsize> {
    let run_count = Arc::new(AtomicUsize::new(0));
    let worker_run_count = run_count.clone();
    spawn_worker(&app.context, move |job: CountedJob| {
        let current_count = worker_run_count.fetch_add(1, Ordering::SeqCst) + 1;
        async move {
            anyhow::ensure!(
                current_count >= job.required_run_count,
                "run {current_count} fails"
            );
            Ok(())
        }
    });
    run_count
}

async fn count_jobs(app: &TestApp, queue: &str, status_pattern: &str) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM apalis.jobs WHERE job_type = $1 AND status LIKE $2")
        .bind(queue)
        .bind(status_pattern)
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn failed_job_is_retried_until_it_succeeds() {
    let app = TestApp::spawn().await;
    let run_count = spawn_counting_worker(&app);

    let mut connection = app.pool.acquire().await.unwrap();
    enqueue_job(
        &mut connection,
        &CountedJob {
            required_run_count: 2,
        },
    )
    .await
    .unwrap();

    wait_until("both runs", async || {
        count_jobs(&app, "counted", "Done").await == 2
    })
    .await;
    assert_eq!(run_count.load(Ordering::SeqCst), 2);
}

#[tokio::test]
async fn rolled_back_transaction_enqueues_nothing() {
    let app = TestApp::spawn().await;

    let mut transaction = app.pool.begin().await.unwrap();
    enqueue_job(
        &mut transaction,
        &CountedJob {
            required_run_count: 1,
        },
    )
    .await
    .unwrap();
    transaction.rollback().await.unwrap();

    assert_eq!(count_jobs(&app, "counted", "%").await, 0);
}

#[tokio::test]
async fn recurring_job_is_enqueued_once_per_interval_across_replicas() {
    let first = TestApp::spawn().await;
    let second = first.deployment.spawn_app().await;

    for replica in [&first, &second] {
        spawn_recurring_job(
            &replica.context,
            "hourly",
            Duration::from_secs(3600),
            || async { Ok(()) },
        );
    }

    wait_until("the first run", async || {
        count_jobs(&first, "hourly", "Done").await == 1
    })
    .await;
    assert_eq!(count_jobs(&first, "hourly", "%").await, 1);
}
