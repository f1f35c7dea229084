//! The health of the national poll.

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};

/// The data is stale after this many failed polls in a row.
const STALE_FAILURE_COUNT: i32 = 2;
/// It is also stale after this many intervals without a success, as when polls hang.
const STALE_INTERVAL_COUNT: u32 = 3;
/// Allows for job scheduling, which matters only with very short intervals.
const STALE_AGE_MARGIN: Duration = Duration::from_secs(10);
const MAX_BACKOFF_INTERVAL_COUNT: f64 = 3.0;

#[derive(Clone, Copy)]
pub struct FeedStatus {
    pub checked_at: Option<DateTime<Utc>>,
    /// The poll is recent and the shape of every zone that it names is stored.
    pub is_complete: bool,
}

pub async fn get_feed_status(pool: &PgPool, poll_interval: Duration) -> sqlx::Result<FeedStatus> {
    let max_age = poll_interval * STALE_INTERVAL_COUNT + STALE_AGE_MARGIN;
    sqlx::query_as!(
        FeedStatus,
        r#"SELECT checked_at,
                  coalesce(checked_at > now() - make_interval(secs => $1), false)
                      AND failure_count < $2
                      AND NOT EXISTS (SELECT FROM active_alerts WHERE has_pending_zones) AS "is_complete!"
           FROM alert_feed"#,
        max_age.as_secs_f64(),
        STALE_FAILURE_COUNT,
    )
    .fetch_one(pool)
    .await
}

pub async fn is_poll_due(pool: &PgPool) -> sqlx::Result<bool> {
    sqlx::query_scalar!(r#"SELECT next_poll_at <= now() AS "is_due!" FROM alert_feed"#)
        .fetch_one(pool)
        .await
}

pub async fn record_poll_success(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("UPDATE alert_feed SET checked_at = now(), failure_count = 0")
        .execute(connection)
        .await?;
    Ok(())
}

/// Skips one more poll for each earlier failure in a row, up to `MAX_BACKOFF_INTERVAL_COUNT`.
pub async fn record_poll_failure(pool: &PgPool, poll_interval: Duration) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE alert_feed
         SET failure_count = failure_count + 1,
             next_poll_at = now() + make_interval(secs => $1 * least(failure_count, $2::float8))",
        poll_interval.as_secs_f64(),
        MAX_BACKOFF_INTERVAL_COUNT,
    )
    .execute(pool)
    .await?;
    Ok(())
}
