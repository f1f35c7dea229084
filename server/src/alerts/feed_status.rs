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
    /// The last successful poll for which every zone shape was also stored.
    pub checked_at: Option<DateTime<Utc>>,
    pub is_stale: bool,
    /// Routine for a few seconds after an alert names a new zone.
    pub has_pending_zones: bool,
}

pub async fn get_feed_status(pool: &PgPool, poll_interval: Duration) -> sqlx::Result<FeedStatus> {
    let max_age = poll_interval * STALE_INTERVAL_COUNT + STALE_AGE_MARGIN;
    sqlx::query_as!(
        FeedStatus,
        r#"SELECT checked_at,
                  coalesce(checked_at < now() - make_interval(secs => $1), true)
                      OR failure_count >= $2 AS "is_stale!",
                  checked_at IS DISTINCT FROM polled_at AS "has_pending_zones!"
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

pub async fn record_poll_success(transaction: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("UPDATE alert_feed SET polled_at = now(), failure_count = 0")
        .execute(&mut *transaction)
        .await?;
    advance_check_time(transaction).await
}

/// Counts the last poll as a complete check unless a zone shape is still missing.
pub async fn advance_check_time(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE alert_feed SET checked_at = polled_at
         WHERE NOT EXISTS (SELECT FROM active_alerts WHERE has_pending_zones)"
    )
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
