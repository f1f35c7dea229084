//! Operator-supplied segment speeds. A job copies the source into PostgreSQL, where every replica
//! reads it.

mod repository;
mod source;
mod speed_file;

use std::time::Duration;

use anyhow::Context as _;
use bytes::Bytes;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio::task::spawn_blocking;

pub use self::source::SpeedSource;
pub use self::speed_file::SegmentSpeeds;
use self::speed_file::{SpeedFile, parse_speed_file};
use crate::context::Context;
use crate::jobs::spawn_recurring_job;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// One version of the speed file, unparsed.
pub struct SpeedDocument {
    version: String,
    content: Bytes,
    updated_at: DateTime<Utc>,
}

pub struct Traffic {
    pub version: String,
    pub speeds: SegmentSpeeds,
    pub updated_at: DateTime<Utc>,
}

pub fn spawn_traffic_job(context: &Context) -> anyhow::Result<()> {
    let config = &context.config.routing;
    let Some(source) = config.traffic_speeds_source.clone() else {
        return Ok(());
    };
    let client = reqwest::Client::builder()
        .timeout(REQUEST_TIMEOUT)
        .build()?;
    let pool = context.pools.jobs.clone();
    let interval = Duration::from_secs(config.traffic_poll_seconds.into());
    spawn_recurring_job(context, "refresh_traffic_speeds", interval, move || {
        let (pool, client, source) = (pool.clone(), client.clone(), source.clone());
        async move {
            refresh_speeds(&pool, &client, &source)
                .await
                .context("cannot refresh speeds from TRAFFIC_SPEEDS_SOURCE")
        }
    });
    Ok(())
}

async fn parse_in_background(content: Bytes) -> anyhow::Result<SpeedFile> {
    spawn_blocking(move || parse_speed_file(&content)).await?
}

/// An unreadable or invalid source leaves the stored speeds in effect until they expire.
async fn refresh_speeds(
    pool: &PgPool,
    client: &reqwest::Client,
    source: &SpeedSource,
) -> anyhow::Result<()> {
    let stored_version = repository::get_version(pool).await?;
    let Some(document) = source
        .fetch_if_changed(client, stored_version.as_deref())
        .await?
    else {
        return Ok(());
    };
    let file = parse_in_background(document.content.clone()).await?;
    repository::store_document(pool, &document).await?;
    tracing::info!(
        segment_count = file.speeds.len(),
        invalid_line_count = file.invalid_line_count,
        "stored traffic speeds"
    );
    Ok(())
}

/// Returns the stored speeds if they were updated after `expiry_cutoff` and their version is not
/// `loaded_version`.
pub async fn load_changed_traffic(
    pool: &PgPool,
    loaded_version: Option<&str>,
    expiry_cutoff: DateTime<Utc>,
) -> anyhow::Result<Option<Traffic>> {
    let Some(document) =
        repository::get_changed_document(pool, loaded_version, expiry_cutoff).await?
    else {
        return Ok(None);
    };
    Ok(Some(Traffic {
        speeds: parse_in_background(document.content).await?.speeds,
        version: document.version,
        updated_at: document.updated_at,
    }))
}
