//! The private Prometheus listener.

use std::net::SocketAddr;
use std::time::Duration;

use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::Context as _;
use metrics_exporter_prometheus::{PrometheusBuilder, PrometheusHandle};
use sqlx::PgPool;

use crate::context::Context;

const DURATION_BUCKETS_SECONDS: [f64; 12] = [
    0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.25, 1.0, 2.5, 10.0, 60.0, 600.0,
];
/// Histogram samples are buffered until upkeep or a scrape.
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

pub fn start_metrics_listener(context: &Context, address: SocketAddr) -> anyhow::Result<()> {
    let recorder = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS_SECONDS)?
        .install_recorder()?;
    let recorder = web::Data::new(recorder);
    let pool = web::Data::new(context.pools.jobs.clone());

    let upkeep_recorder = recorder.clone();
    context.spawn_until_shutdown(async move {
        loop {
            tokio::time::sleep(UPKEEP_INTERVAL).await;
            upkeep_recorder.run_upkeep();
        }
    });

    let server = HttpServer::new(move || {
        App::new()
            .app_data(recorder.clone())
            .app_data(pool.clone())
            .route("/metrics", web::get().to(render_metrics))
    })
    .workers(1)
    .shutdown_signal(context.shutdown.clone().cancelled_owned())
    .shutdown_timeout(0)
    .bind(address)
    .with_context(|| format!("cannot listen on METRICS_BIND_ADDRESS {address}"))?;
    context.tasks.spawn(server.run());
    Ok(())
}

async fn render_metrics(
    recorder: web::Data<PrometheusHandle>,
    pool: web::Data<PgPool>,
) -> HttpResponse {
    // The other metrics matter most while the database is down, so a failure here does not fail the scrape.
    let measurement =
        tokio::time::timeout(Duration::from_secs(2), measure_queue_depth(&pool)).await;
    metrics::gauge!("nearhaven_database_up").set(f64::from(matches!(measurement, Ok(Ok(())))));
    HttpResponse::Ok()
        .content_type("text/plain; version=0.0.4")
        .body(recorder.render())
}

async fn measure_queue_depth(pool: &PgPool) -> sqlx::Result<()> {
    let rows = sqlx::query!(
        r#"SELECT queues.worker_type AS "queue!", count(jobs.id)::float8 AS "depth!"
           FROM (SELECT DISTINCT worker_type FROM apalis.workers) queues
           LEFT JOIN apalis.jobs ON jobs.job_type = queues.worker_type AND jobs.status IN ('Pending', 'Queued', 'Running')
           GROUP BY 1"#
    )
    .fetch_all(pool)
    .await?;
    for row in rows {
        metrics::gauge!("nearhaven_queue_depth", "queue" => row.queue).set(row.depth);
    }
    Ok(())
}
