//! The background work of the push feature.

use std::time::Duration;

use sqlx::PgPool;

use super::fan_out::fan_out_alerts;
use crate::alerts::AlertEvent;
use crate::context::Context;
use crate::events::Subscription;
use crate::jobs::spawn_recurring_job;

const PURGE_INTERVAL: Duration = Duration::from_secs(60 * 60);

pub fn start_jobs(context: &Context) -> anyhow::Result<()> {
    // The event starts a fan-out at once. The recurring job resumes one that was interrupted.
    context.spawn_until_shutdown(fan_out_on_change(
        context.events.subscribe(),
        context.pools.jobs.clone(),
    ));
    let pool = context.pools.jobs.clone();
    spawn_recurring_job(
        context,
        "fan_out_alerts",
        context.config.alerts.get_follow_up_interval(),
        move || {
            let pool = pool.clone();
            async move { Ok(fan_out_alerts(&pool).await?) }
        },
    );

    let pool = context.pools.jobs.clone();
    spawn_recurring_job(context, "purge_push", PURGE_INTERVAL, move || {
        purge_old_rows(pool.clone())
    });
    Ok(())
}

async fn fan_out_on_change(mut events: Subscription, pool: PgPool) {
    loop {
        events.receive::<AlertEvent>().await;
        if let Err(error) = fan_out_alerts(&pool).await {
            tracing::warn!("fan-out failed: {error}");
        }
    }
}

/// An alert delivery is kept as long as its event, since it prevents a second notification.
async fn purge_old_rows(pool: PgPool) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM push_registrations WHERE updated_at < now() - interval '400 days'")
        .execute(&pool)
        .await?;
    sqlx::query!("DELETE FROM push_deliveries WHERE expires_at < now()")
        .execute(&pool)
        .await?;
    sqlx::query!(
        "DELETE FROM push_deliveries delivery
         WHERE event_id IS NOT NULL AND NOT EXISTS (SELECT FROM alerts WHERE event_id = delivery.event_id)"
    )
    .execute(&pool)
    .await?;
    Ok(())
}
