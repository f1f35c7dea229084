//! Answers "which alerts cover this point?" from the national data, or from NWS while that data is
//! incomplete.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use geo::Point;
use moka::future::Cache;
use sqlx::PgPool;

use super::feed_status::{FeedStatus, get_feed_status};
use super::model::AlertList;
use super::nws::NwsClient;
use super::point_fallback::PointFallback;
use super::{AlertEvent, jobs, queries};
use crate::context::Context;
use crate::error::{ApiError, ApiResult};
use crate::events::Subscription;

const STATUS_CACHE_DURATION: Duration = Duration::from_secs(1);

pub struct AlertService {
    pool: PgPool,
    poll_interval: Duration,
    status_cache: Cache<(), FeedStatus>,
    fallback: PointFallback,
}

impl AlertService {
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let client = NwsClient::new(&context.config.alerts)?;
        let poll_interval = context.config.alerts.get_poll_interval();
        jobs::start_jobs(context, &client);
        let status_cache = Cache::builder().time_to_live(STATUS_CACHE_DURATION).build();
        context.spawn_until_shutdown(invalidate_on_change(
            context.events.subscribe(),
            status_cache.clone(),
        ));
        Ok(web::Data::new(Self {
            pool: context.pools.priority_reads.clone(),
            poll_interval,
            status_cache,
            fallback: PointFallback::new(client, context.pools.jobs.clone(), poll_interval),
        }))
    }

    pub(super) async fn list_alerts(&self, point: Point) -> ApiResult<AlertList> {
        let status = self.get_status().await?;
        let answer = if status.is_stale || status.has_pending_zones {
            self.fallback.query_point(point).await
        } else {
            None
        };
        let extra_ids = answer.as_ref().map_or(&[][..], |answer| &answer.alert_ids);
        let ids = queries::list_active_ids(&self.pool, point, extra_ids).await?;
        Ok(AlertList {
            items: queries::list_alerts_by_id(&self.pool, &ids).await?,
            checked_at: answer
                .as_ref()
                .map(|answer| answer.checked_at)
                .or(status.checked_at),
            stale: status.is_stale && answer.is_none(),
        })
    }

    async fn get_status(&self) -> ApiResult<FeedStatus> {
        let load_status = get_feed_status(&self.pool, self.poll_interval);
        self.status_cache
            .try_get_with((), load_status)
            .await
            .map_err(|error: Arc<sqlx::Error>| {
                tracing::warn!("cannot read the feed status: {error}");
                ApiError::unavailable("the database is unavailable")
            })
    }
}

async fn invalidate_on_change(mut events: Subscription, status_cache: Cache<(), FeedStatus>) {
    loop {
        events.receive::<AlertEvent>().await;
        status_cache.invalidate_all();
    }
}
