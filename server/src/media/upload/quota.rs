//! The limits on what one account uploads.

use std::time::Duration;

use sqlx::PgExecutor;

use super::UploadRequest;
use crate::error::ApiResult;
use crate::media::limits::{IMPLICIT_SESSION_MINUTES, MAX_ITEMS_PER_UPLOAD_SESSION};
use crate::media::{MediaConfig, errors};

pub struct UploadQuota {
    items_per_day: i64,
    bytes_per_day: i64,
}

impl UploadQuota {
    pub fn new(config: &MediaConfig) -> Self {
        Self {
            items_per_day: config.upload_limit_per_day.into(),
            bytes_per_day: i64::from(config.upload_megabytes_per_day) * 1024 * 1024,
        }
    }

    /// Fails when the owner cannot store one more item of `byte_count` bytes.
    pub async fn check_upload(
        &self,
        executor: impl PgExecutor<'_>,
        request: &UploadRequest,
        byte_count: u64,
    ) -> ApiResult<()> {
        let usage = sqlx::query!(
            r#"SELECT count(*) AS "item_count!",
                      count(*) FILTER (WHERE CASE
                          WHEN $2::uuid IS NOT NULL THEN upload_session_id = $2
                          ELSE upload_session_id IS NULL AND shelter_id = $3
                              AND created_at > now() - make_interval(mins => $4)
                      END) AS "session_item_count!",
                      coalesce(sum(byte_count), 0)::bigint AS "byte_count!",
                      extract(epoch FROM coalesce(min(created_at), now()) + interval '24 hours' - now())::float8 AS "retry_seconds!"
               FROM media WHERE owner_id = $1 AND created_at > now() - interval '24 hours'"#,
            request.owner_id,
            request.upload_session_id,
            request.shelter_id,
            IMPLICIT_SESSION_MINUTES,
        )
        .fetch_one(executor)
        .await?;
        if usage.session_item_count >= MAX_ITEMS_PER_UPLOAD_SESSION {
            return Err(errors::too_many_media_items());
        }
        if usage.item_count >= self.items_per_day
            || usage.byte_count + byte_count as i64 > self.bytes_per_day
        {
            return Err(errors::upload_limit_reached(Duration::from_secs_f64(
                usage.retry_seconds,
            )));
        }
        Ok(())
    }
}
