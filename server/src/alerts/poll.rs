//! One national poll.

use std::time::Duration;

use chrono::{TimeDelta, Utc};
use itertools::Itertools;
use sqlx::{PgConnection, PgPool};

use super::ingest::store_messages;
use super::message::{Message, MessageKind};
use super::nws::NwsClient;
use super::{AlertEvent, feed_status};
use crate::events::publish_event;

/// A message that this many polls in a row omit is withdrawn, without an all-clear.
const WITHDRAWAL_POLL_COUNT: i32 = 10;
const CANCELLATION_LOOKBACK: TimeDelta = TimeDelta::hours(3);

pub async fn poll_alerts(
    client: &NwsClient,
    pool: &PgPool,
    poll_interval: Duration,
) -> anyhow::Result<()> {
    if !feed_status::is_poll_due(pool).await? {
        return Ok(());
    }
    let was_stale = feed_status::get_feed_status(pool, poll_interval)
        .await?
        .is_stale;
    let result = ingest_national_feed(client, pool).await;
    if result.is_err() {
        feed_status::record_poll_failure(pool, poll_interval).await?;
    }
    // Open apps must learn of an outage and of its end without waiting for their next refresh.
    if was_stale
        || feed_status::get_feed_status(pool, poll_interval)
            .await?
            .is_stale
    {
        publish_event(pool, &AlertEvent::AlertsChanged).await?;
    }

    let listed_ids = result?;
    if has_unlisted_alert(pool, &listed_ids).await? {
        ingest_cancellations(client, pool).await?;
    }
    Ok(())
}

/// Returns the ids of the listed messages.
async fn ingest_national_feed(client: &NwsClient, pool: &PgPool) -> anyhow::Result<Vec<String>> {
    let feed = client.fetch_national_alerts().await?;
    let listed_ids = feed
        .messages
        .iter()
        .map(|message| message.id.clone())
        .collect_vec();

    let mut transaction = pool.begin().await?;
    store_messages(&mut transaction, &feed.messages).await?;
    // The nation always has alerts, so an empty feed is no evidence that any has ended.
    if !listed_ids.is_empty() {
        update_withdrawals(&mut transaction, &listed_ids).await?;
    }
    feed_status::record_poll_success(&mut transaction).await?;
    transaction.commit().await?;
    Ok(listed_ids)
}

async fn update_withdrawals(
    transaction: &mut PgConnection,
    listed_ids: &[String],
) -> sqlx::Result<()> {
    let restored_count = sqlx::query!(
        "UPDATE alerts
         SET missed_poll_count = 0, is_withdrawn = false, needs_fan_out = needs_fan_out OR is_withdrawn
         WHERE missed_poll_count > 0 AND id = ANY ($1)",
        listed_ids,
    )
    .execute(&mut *transaction)
    .await?
    .rows_affected();
    let withdrawal_flags = sqlx::query_scalar!(
        "UPDATE alerts
         SET missed_poll_count = missed_poll_count + 1, is_withdrawn = missed_poll_count + 1 >= $2
         WHERE id IN (SELECT id FROM active_alerts WHERE id <> ALL ($1))
         RETURNING is_withdrawn",
        listed_ids,
        WITHDRAWAL_POLL_COUNT,
    )
    .fetch_all(&mut *transaction)
    .await?;

    if restored_count > 0 || withdrawal_flags.contains(&true) {
        publish_event(transaction, &AlertEvent::AlertsChanged).await?;
    }
    Ok(())
}

async fn has_unlisted_alert(pool: &PgPool, listed_ids: &[String]) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM active_alerts WHERE id <> ALL ($1)) AS "exists!""#,
        listed_ids
    )
    .fetch_one(pool)
    .await
}

/// Most cancelled alerts simply leave the active feed. The history says whether that is the reason.
async fn ingest_cancellations(client: &NwsClient, pool: &PgPool) -> anyhow::Result<()> {
    let feed = client
        .fetch_cancellations(Utc::now() - CANCELLATION_LOOKBACK)
        .await?;
    let cancellations: Vec<Message> = feed
        .messages
        .into_iter()
        .filter(|message| message.kind != MessageKind::Active)
        .collect();
    let mut transaction = pool.begin().await?;
    store_messages(&mut transaction, &cancellations).await?;
    Ok(transaction.commit().await?)
}
