//! Fetches and stores the shapes of the zones that active alerts name.

use anyhow::Context as _;
use futures_util::{StreamExt, stream};
use geo::MultiPolygon;
use itertools::Itertools;
use sqlx::PgPool;

use super::AlertEvent;
use super::areas::rebuild_areas;
use super::feed_status::advance_check_time;
use super::geometry::format_area;
use super::ingest::lock_alerts;
use super::nws::NwsClient;
use crate::events::publish_event;

/// Bounds one run, so that the zones of a new urgent alert do not wait behind a long backlog.
const MAX_ZONES_PER_RUN: i64 = 400;
const BATCH_SIZE: usize = 50;
const CONCURRENT_REQUEST_COUNT: usize = 4;
/// About 200 m, added around each zone. It closes gaps between zones and covers shorelines and
/// the rounding of registered coordinates.
const ZONE_MARGIN_DEGREES: f64 = 0.002;

pub async fn load_zones(client: &NwsClient, pool: &PgPool) -> anyhow::Result<()> {
    for zone_keys in list_due_zone_keys(pool).await?.chunks(BATCH_SIZE) {
        let results: Vec<_> = stream::iter(zone_keys.to_vec())
            .map(|key| async move {
                let area = client
                    .fetch_zone_area(&key)
                    .await
                    .with_context(|| format!("cannot fetch zone {key}"))?;
                anyhow::Ok((key, area))
            })
            .buffer_unordered(CONCURRENT_REQUEST_COUNT)
            .collect()
            .await;
        let (zones, errors): (Vec<_>, Vec<_>) = results.into_iter().partition_result();
        if !zones.is_empty() {
            store_zones(pool, &zones).await?;
        }
        // A few failures are retried in the next run. Many mean that NWS needs a pause.
        if let Some(error) = errors.first() {
            tracing::warn!(failure_count = errors.len(), "{error:#}");
        }
        if errors.len() > zones.len() {
            break;
        }
    }
    Ok(())
}

/// Zones that were never fetched come first, the most urgent alert's before the others.
async fn list_due_zone_keys(pool: &PgPool) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!(
        r#"SELECT zone_key AS "zone_key!"
           FROM alert_required_zones LEFT JOIN alert_zones zone ON key = zone_key
           WHERE alert_id IN (SELECT id FROM active_alerts) AND (
               key IS NULL
               OR zone.fetched_at < now() - interval '30 days'
               OR (geometry IS NULL AND zone.fetched_at < now() - interval '1 hour')
           )
           GROUP BY zone_key, key
           ORDER BY key IS NULL DESC, max(rank) DESC, min(alert_id)
           LIMIT $1"#,
        MAX_ZONES_PER_RUN,
    )
    .fetch_all(pool)
    .await
}

async fn store_zones(
    pool: &PgPool,
    zones: &[(String, Option<MultiPolygon>)],
) -> anyhow::Result<()> {
    let (keys, areas): (Vec<_>, Vec<_>) = zones
        .iter()
        .map(|(key, area)| (key.clone(), area.as_ref().map(format_area)))
        .unzip();

    let mut transaction = pool.begin().await?;
    // A stored shape outlasts a later 404. Buffering is slow, so it precedes the lock.
    sqlx::query!(
        "INSERT INTO alert_zones (key, geometry)
         SELECT key, ST_Multi(ST_Intersection(
             ST_Buffer(make_valid_area(area), $3::float8),
             ST_MakeEnvelope(-180, -90, 180, 90, 4326)
         ))
         FROM unnest($1::text[], $2::text[]) zone (key, area)
         ON CONFLICT (key) DO UPDATE
         SET geometry = coalesce(excluded.geometry, alert_zones.geometry), fetched_at = now()",
        &keys,
        &areas as _,
        ZONE_MARGIN_DEGREES,
    )
    .execute(&mut *transaction)
    .await?;

    lock_alerts(&mut transaction).await?;
    let alert_ids = sqlx::query_scalar!(
        "SELECT id FROM alerts
         WHERE polygon IS NULL AND expires_at > now() AND (zone_keys && $1 OR county_keys && $1)",
        &keys,
    )
    .fetch_all(&mut *transaction)
    .await?;
    rebuild_areas(&mut transaction, &alert_ids).await?;
    advance_check_time(&mut transaction).await?;
    publish_event(&mut *transaction, &AlertEvent::AlertsChanged).await?;
    Ok(transaction.commit().await?)
}
