use std::sync::Arc;

use nearhaven_server::jobs::{Job, enqueue_job, spawn_worker};
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgPool;
use tokio_util::task::AbortOnDropHandle;

use super::postgres_cluster::PostgresCluster;
use crate::support::accounts::create_user;
use crate::support::{ApiClient, Deployment, RequestExt, TestApp, wait_until};

const WRITER_COUNT: usize = 3;

async fn spawn_app_on_private_cluster() -> (TestApp, PgPool, Arc<PostgresCluster>) {
    let cluster = Arc::new(PostgresCluster::start());
    let deployment = Deployment::create(&[("DATABASE_URL", &cluster.get_url())]).await;
    assert!(deployment.run_command(&["migrate"]).await.status.success());
    (
        deployment.spawn_app().await,
        PgPool::connect_lazy(&cluster.get_url()).unwrap(),
        cluster,
    )
}

async fn restart_cluster(cluster: &Arc<PostgresCluster>) {
    let cluster = cluster.clone();
    tokio::task::spawn_blocking(move || cluster.crash_and_restart())
        .await
        .unwrap();
}

/// Registers new devices without pause and records each response status with its device token.
async fn register_devices(client: ApiClient, responses: Arc<Mutex<Vec<(u16, String)>>>) {
    loop {
        let token = uuid::Uuid::new_v4().simple().to_string();
        let response = client
            .put("/push/registration")
            .header("x-device-token", &token)
            .json(&json!({"hazards": ["flood"], "locale": "en", "currentLocation": null, "savedPlaces": [], "destinationShelterId": null}))
            .send()
            .await
            .unwrap();
        responses.lock().push((response.status().as_u16(), token));
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn restart_under_load_loses_no_acknowledged_write() {
    let (app, _, cluster) = spawn_app_on_private_cluster().await;
    let responses = Arc::new(Mutex::new(Vec::new()));
    let count_successes = || {
        responses
            .lock()
            .iter()
            .filter(|(status, _)| *status == 200)
            .count()
    };
    let writers: Vec<_> = (0..WRITER_COUNT)
        .map(|_| {
            AbortOnDropHandle::new(tokio::spawn(register_devices(
                app.client.clone(),
                responses.clone(),
            )))
        })
        .collect();
    wait_until("writes before the restart", async || {
        count_successes() >= 20
    })
    .await;

    restart_cluster(&cluster).await;
    let expected_count = count_successes() + 20;
    wait_until("writes after the restart", async || {
        count_successes() >= expected_count
    })
    .await;
    drop(writers);

    let responses = responses.lock().clone();
    for (status, token) in responses {
        match status {
            200 => drop(
                app.get("/push/registration")
                    .header("x-device-token", token)
                    .expect_status(200)
                    .await,
            ),
            other => assert_eq!(other, 503),
        }
    }
}

#[derive(Clone, Serialize, Deserialize)]
struct ProbeJob;

impl Job for ProbeJob {
    const QUEUE: &'static str = "probe";
}

#[tokio::test(flavor = "multi_thread")]
async fn job_workers_resume_after_a_restart() {
    let (app, pool, cluster) = spawn_app_on_private_cluster().await;
    let has_run = Arc::new(Mutex::new(false));
    let worker_has_run = has_run.clone();
    spawn_worker(&app.context, move |_: ProbeJob| {
        *worker_has_run.lock() = true;
        async { Ok(()) }
    });

    restart_cluster(&cluster).await;
    enqueue_job(&mut pool.acquire().await.unwrap(), &ProbeJob)
        .await
        .unwrap();

    wait_until("the job to run", async || *has_run.lock()).await;
}

#[tokio::test(flavor = "multi_thread")]
async fn session_stays_valid_after_a_restart() {
    let (app, pool, cluster) = spawn_app_on_private_cluster().await;
    let user = create_user(&pool).await;

    restart_cluster(&cluster).await;

    wait_until("the account read to succeed", async || {
        let status = app
            .get("/account")
            .bearer_auth(&user.token)
            .send()
            .await
            .unwrap()
            .status();
        assert!(status == 200 || status == 503, "status {status}");
        status == 200
    })
    .await;
}
