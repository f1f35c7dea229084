//! The background work of the alerts feature.

use std::time::Duration;

use chrono::Utc;
use sqlx::PgPool;

use super::feed_status::get_feed_status;
use super::nws::NwsClient;
use super::poll::poll_alerts;
use super::zones::load_zones;
use crate::context::Context;
use crate::jobs::spawn_recurring_job;

const PURGE_INTERVAL: Duration = Duration::from_secs(60 * 60);

pub fn start_jobs(context: &Context, client: &NwsClient) {
    let poll_interval = context.config.alerts.get_poll_interval();
    let follow_up_interval = context.config.alerts.get_follow_up_interval();

    let resources = (client.clone(), context.pools.jobs.clone());
    spawn_recurring_job(context, "poll_alerts", poll_interval, move || {
        let (client, pool) = resources.clone();
        async move { poll_alerts(&client, &pool, poll_interval).await }
    });

    let resources = (client.clone(), context.pools.jobs.clone());
    spawn_recurring_job(context, "load_alert_zones", follow_up_interval, move || {
        let (client, pool) = resources.clone();
        async move { load_zones(&client, &pool).await }
    });

    let pool = context.pools.jobs.clone();
    spawn_recurring_job(context, "purge_alerts", PURGE_INTERVAL, move || {
        purge_alerts(pool.clone())
    });

    context.spawn_until_shutdown(report_feed_age(
        context.pools.jobs.clone(),
        poll_interval,
        follow_up_interval,
    ));
}

/// Ended messages stay for two days, so that late follow-ups still find their event.
async fn purge_alerts(pool: PgPool) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM alerts WHERE expires_at < now() - interval '2 days'")
        .execute(&pool)
        .await?;
    Ok(())
}

/// Runs in every replica, since any of them may be scraped.
async fn report_feed_age(pool: PgPool, poll_interval: Duration, report_interval: Duration) {
    let mut checked_at = Utc::now();
    loop {
        if let Ok(status) = get_feed_status(&pool, poll_interval).await {
            checked_at = status.checked_at.unwrap_or(checked_at);
        }
        metrics::gauge!("nearhaven_alert_feed_age_seconds")
            .set((Utc::now() - checked_at).as_seconds_f64());
        tokio::time::sleep(report_interval).await;
    }
}
