//! Answers "which alerts cover this point?" from the national data, and also from NWS while that
//! data is incomplete.

use std::sync::Arc;
use std::sync::atomic::{AtomicU64, Ordering};
use std::time::Duration;

use actix_web::web;
use geo::Point;
use itertools::Itertools;
use moka::future::Cache;
use sqlx::PgPool;

use super::cells::CellCache;
use super::feed_status::{FeedStatus, get_feed_status};
use super::model::AlertList;
use super::nws::NwsClient;
use super::point_fallback::PointFallback;
use super::{AlertEvent, jobs, queries};
use crate::context::Context;
use crate::error::{ApiError, ApiResult};
use crate::events::Subscription;

/// Short, because the status also changes with time and with every successful poll.
const STATUS_CACHE_DURATION: Duration = Duration::from_secs(1);

pub struct AlertService {
    pool: PgPool,
    poll_interval: Duration,
    /// Part of every cache key. It rises when alerts change or events may have been lost.
    revision: AtomicU64,
    status_cache: Cache<u64, FeedStatus>,
    cells: CellCache,
    fallback: PointFallback,
}

impl AlertService {
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let client = NwsClient::new(&context.config.alerts)?;
        let poll_interval = context.config.alerts.get_poll_interval();
        let pool = &context.pools.priority_reads;
        let service = Arc::new(Self {
            pool: pool.clone(),
            poll_interval,
            revision: AtomicU64::new(0),
            status_cache: Cache::builder().time_to_live(STATUS_CACHE_DURATION).build(),
            cells: CellCache::new(pool.clone()),
            fallback: PointFallback::new(client.clone(), context.pools.jobs.clone(), poll_interval),
        });
        context.spawn_until_shutdown(service.clone().track_revision(context.events.subscribe()));
        jobs::start_jobs(context, &client);
        Ok(service.into())
    }

    pub(super) async fn list_alerts(&self, point: Point) -> ApiResult<AlertList> {
        let revision = self.revision.load(Ordering::Relaxed);
        let load_status = get_feed_status(&self.pool, self.poll_interval);
        let status = self
            .status_cache
            .try_get_with(revision, load_status)
            .await
            .map_err(report_unavailable)?;
        let items = self
            .cells
            .list_alerts(revision, status.checked_at, point)
            .await
            .map_err(report_unavailable)?;

        if (status.is_stale || status.has_pending_zones)
            && let Some(answer) = self.fallback.query_point(point).await
        {
            let ids = items
                .iter()
                .map(|alert| &alert.id)
                .chain(&answer.alert_ids)
                .cloned()
                .collect_vec();
            let alerts = queries::list_active_alerts_by_id(&self.pool, &ids).await?;
            return Ok(AlertList {
                items: alerts.into_iter().map(Arc::new).collect(),
                checked_at: Some(answer.checked_at),
                stale: false,
            });
        }
        Ok(AlertList {
            items,
            checked_at: status.checked_at,
            stale: status.is_stale,
        })
    }

    async fn track_revision(self: Arc<Self>, mut events: Subscription) {
        loop {
            events.receive::<AlertEvent>().await;
            self.revision.fetch_add(1, Ordering::Relaxed);
        }
    }
}

/// Concurrent requests share one failed cache load, so its error cannot be converted by value.
fn report_unavailable(error: Arc<sqlx::Error>) -> ApiError {
    tracing::warn!("cannot read alerts: {error}");
    ApiError::unavailable("the database is unavailable")
}
