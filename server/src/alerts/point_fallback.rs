//! The cached `?point=` query, which stands in while the national data is incomplete.

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use geo::Point;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use moka::future::Cache;
use sqlx::PgPool;

use super::ingest::store_messages;
use super::nws::NwsClient;

/// A request is waiting for the answer, so this is far shorter than the poll's timeout.
const TIMEOUT: Duration = Duration::from_secs(3);
const MAX_CACHE_ENTRY_COUNT: u64 = 10_000;
/// Keeps the load on a struggling NWS independent of the number of users.
const QUERIES_PER_SECOND: NonZeroU32 = NonZeroU32::new(5).expect("5 is not zero");
const QUERY_BURST: NonZeroU32 = NonZeroU32::new(20).expect("20 is not zero");

pub struct PointAnswer {
    pub alert_ids: Vec<String>,
    pub checked_at: DateTime<Utc>,
}

pub struct PointFallback {
    client: NwsClient,
    pool: PgPool,
    /// Keyed by the `point` parameter. A failed query is cached as `None`.
    cache: Cache<String, Option<Arc<PointAnswer>>>,
    limiter: DefaultDirectRateLimiter,
}

impl PointFallback {
    pub fn new(client: NwsClient, pool: PgPool, cache_duration: Duration) -> Self {
        Self {
            client,
            pool,
            cache: Cache::builder()
                .max_capacity(MAX_CACHE_ENTRY_COUNT)
                .time_to_live(cache_duration)
                .build(),
            limiter: RateLimiter::direct(
                Quota::per_second(QUERIES_PER_SECOND).allow_burst(QUERY_BURST),
            ),
        }
    }

    /// Returns `None` if NWS fails or the query rate is exhausted.
    pub async fn query_point(&self, point: Point) -> Option<Arc<PointAnswer>> {
        // Three decimals are about 100 m.
        let lat_lon = format!("{:.3},{:.3}", point.y(), point.x());
        let load_answer = async {
            self.limiter.check().ok()?;
            let result = self.fetch_answer(&lat_lon).await;
            Some(
                result
                    .inspect_err(|error| tracing::warn!("point query failed: {error:#}"))
                    .ok(),
            )
        };
        self.cache
            .optionally_get_with_by_ref(&lat_lon, load_answer)
            .await
            .flatten()
    }

    /// Stores the messages, so that tracking, details and notifications work as they do for a poll.
    async fn fetch_answer(&self, lat_lon: &str) -> anyhow::Result<Arc<PointAnswer>> {
        let fetch_and_store = async {
            let feed = self.client.fetch_point_alerts(lat_lon).await?;
            let mut transaction = self.pool.begin().await?;
            store_messages(&mut transaction, &feed.messages).await?;
            transaction.commit().await?;
            Ok(Arc::new(PointAnswer {
                alert_ids: feed
                    .messages
                    .into_iter()
                    .map(|message| message.id)
                    .collect(),
                checked_at: Utc::now(),
            }))
        };
        tokio::time::timeout(TIMEOUT, fetch_and_store).await?
    }
}
