//! An upload is received, prepared, stored and then committed. It holds no database connection
//! while bytes move, and it becomes visible only with the commit.

pub mod handler;
mod prepare;
mod queries;
mod quota;
mod receive;
mod slots;

use std::path::PathBuf;
use std::sync::Arc;

use actix_multipart::Multipart;
use anyhow::Context as _;
use sqlx::PgPool;
use tokio::sync::Semaphore;
use uuid::Uuid;

use self::prepare::{PreparedMedia, prepare_media};
use self::queries::{EarlierUpload, NewMedia};
use self::quota::UploadQuota;
use self::receive::{ReceivedUpload, receive_upload};
use self::slots::UploadSlots;
use super::storage::{Content, MediaStorage};
use super::{errors, orphans};
use crate::accounts::sign_in_required;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::shelters::errors::shelter_not_found;

const MAX_PREPARATION_THREADS: usize = 4;

pub struct UploadRequest {
    pub owner_id: Uuid,
    pub shelter_id: Uuid,
    pub idempotency_key: Option<Uuid>,
    pub upload_session_id: Option<Uuid>,
}

pub struct Uploader {
    pool: PgPool,
    storage: Arc<dyn MediaStorage>,
    temporary_directory: PathBuf,
    quota: UploadQuota,
    slots: UploadSlots,
    /// At most half of the cores, so that decoding images cannot starve reads.
    preparation_permits: Arc<Semaphore>,
}

impl Uploader {
    pub fn new(
        config: &Config,
        pool: PgPool,
        storage: Arc<dyn MediaStorage>,
    ) -> anyhow::Result<Self> {
        // Not the system's temporary directory, which is often memory-backed.
        let temporary_directory = config.data_directory.join("uploads");
        std::fs::create_dir_all(&temporary_directory).context("cannot write to DATA_DIRECTORY")?;
        let thread_count =
            (std::thread::available_parallelism()?.get() / 2).clamp(1, MAX_PREPARATION_THREADS);
        Ok(Self {
            pool,
            storage,
            temporary_directory,
            quota: UploadQuota::new(&config.media),
            slots: UploadSlots::new(config.media.max_concurrent_uploads),
            preparation_permits: Arc::new(Semaphore::new(thread_count)),
        })
    }

    /// Returns the id of the new media item, or of the item that an earlier attempt created.
    pub async fn process_upload(
        &self,
        request: &UploadRequest,
        body: Multipart,
    ) -> ApiResult<Uuid> {
        let _slot = self
            .slots
            .try_acquire(request.owner_id)
            .ok_or_else(errors::uploads_busy)?;
        if let Some(earlier) = queries::find_earlier_upload(&self.pool, request).await? {
            // Mobile HTTP clients report a network error when a response interrupts their upload.
            receive_upload(body, &self.temporary_directory).await?;
            return confirm_retry(request, earlier);
        }
        self.quota.check_upload(&self.pool, request, 0).await?;
        let upload = receive_upload(body, &self.temporary_directory).await?;
        self.save_media(request, self.prepare_upload(upload).await?)
            .await
    }

    async fn prepare_upload(&self, upload: ReceivedUpload) -> ApiResult<PreparedMedia> {
        let permit = self
            .preparation_permits
            .clone()
            .acquire_owned()
            .await
            .map_err(ApiError::internal)?;
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            prepare_media(upload)
        });
        Ok(task.await.map_err(ApiError::internal)??)
    }

    async fn save_media(
        &self,
        request: &UploadRequest,
        prepared: PreparedMedia,
    ) -> ApiResult<Uuid> {
        let id = Uuid::new_v4();
        // The prefix spreads files over 256 directories.
        let path_stem = format!("{:02x}/{id}", id.as_bytes()[0]);
        let storage_path = format!("{path_stem}.{}", prepared.properties.extension);
        let thumbnail_path = format!("{path_stem}.thumbnail.jpg");
        let media = NewMedia {
            id,
            properties: &prepared.properties,
            storage_path: &storage_path,
            thumbnail_path: prepared.thumbnail.is_some().then_some(&thumbnail_path),
        };
        let paths = [storage_path.clone(), thumbnail_path.clone()];

        orphans::insert_pending_files(&self.pool, &paths).await?;
        let put_thumbnail = async {
            match prepared.thumbnail {
                Some(jpeg) => {
                    self.storage
                        .put_file(&thumbnail_path, "image/jpeg", Content::Memory(jpeg))
                        .await
                }
                None => Ok(()),
            }
        };
        let put_content = self.storage.put_file(
            &storage_path,
            media.properties.content_type,
            prepared.content,
        );
        // Both must finish before cleanup, or a late write would recreate a deleted file.
        let result = match tokio::join!(put_content, put_thumbnail) {
            (Ok(()), Ok(())) => self.commit_media(request, &media, &paths).await,
            (Err(error), _) | (_, Err(error)) => Err(errors::storage_unavailable(error)),
        };
        if !matches!(result, Ok(committed_id) if committed_id == id) {
            orphans::expire_pending_files(&self.pool, &paths).await?;
        }
        result
    }

    /// Repeats the checks of `process_upload` under a lock, since uploads run concurrently.
    async fn commit_media(
        &self,
        request: &UploadRequest,
        media: &NewMedia<'_>,
        paths: &[String],
    ) -> ApiResult<Uuid> {
        let mut transaction = self.pool.begin().await?;
        if !queries::lock_owner(&mut transaction, request.owner_id).await? {
            return Err(sign_in_required());
        }
        if let Some(earlier) = queries::find_earlier_upload(&mut *transaction, request).await? {
            return confirm_retry(request, earlier);
        }
        self.quota
            .check_upload(&mut *transaction, request, media.properties.byte_count)
            .await?;
        if !queries::insert_media(&mut transaction, request, media).await? {
            return Err(shelter_not_found());
        }
        orphans::delete_orphan_records(&mut *transaction, paths).await?;
        transaction.commit().await?;
        Ok(media.id)
    }
}

fn confirm_retry(request: &UploadRequest, earlier: EarlierUpload) -> ApiResult<Uuid> {
    if earlier.shelter_id == request.shelter_id {
        Ok(earlier.id)
    } else {
        Err(errors::idempotency_key_reused())
    }
}
