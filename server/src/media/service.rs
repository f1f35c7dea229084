use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use sqlx::PgPool;
use uuid::Uuid;

use super::model::MediaItem;
use super::storage::{DiskStorage, MediaStorage, S3Storage};
use super::upload::Uploader;
use super::urls::MediaUrls;
use super::{orphans, queries};
use crate::config::Config;
use crate::context::Context;
use crate::jobs::spawn_recurring_job;

const ORPHAN_SWEEP_INTERVAL: Duration = Duration::from_secs(5);

pub struct MediaService {
    pub(super) pool: PgPool,
    pub(super) storage: Arc<dyn MediaStorage>,
    pub(super) uploader: Uploader,
    pub(super) urls: MediaUrls,
}

impl MediaService {
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let pool = context.pools.requests.clone();
        let storage = create_storage(&context.config)?;
        let service = Self {
            uploader: Uploader::new(&context.config, pool.clone(), storage.clone())?,
            urls: MediaUrls::new(&context.config)?,
            storage: storage.clone(),
            pool,
        };

        let pool = context.pools.jobs.clone();
        spawn_recurring_job(
            context,
            "delete_orphaned_media",
            ORPHAN_SWEEP_INTERVAL,
            move || {
                let (pool, storage) = (pool.clone(), storage.clone());
                async move { orphans::delete_orphaned_files(&pool, &*storage).await }
            },
        );
        Ok(web::Data::new(service))
    }

    /// Returns the items in the order of `ids`. Their URLs work even for a hidden shelter, so the
    /// caller must pass only ids that the requesting user may see.
    pub async fn find_media_by_ids(&self, ids: &[Uuid]) -> sqlx::Result<Vec<MediaItem>> {
        let rows = queries::find_rows(&self.pool, ids).await?;
        Ok(rows
            .into_iter()
            .map(|row| self.urls.create_item(row))
            .collect())
    }
}

fn create_storage(config: &Config) -> anyhow::Result<Arc<dyn MediaStorage>> {
    Ok(match &config.media.s3.s3_bucket {
        Some(bucket) => Arc::new(S3Storage::new(bucket, &config.media.s3)?),
        None => Arc::new(DiskStorage::new(config.data_directory.join("media"))),
    })
}
