use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::UploadRequest;
use super::prepare::MediaProperties;
use crate::media::model::MediaKind;

pub struct EarlierUpload {
    pub id: Uuid,
    pub shelter_id: Uuid,
}

/// Finds the upload that an earlier attempt of `request` committed.
pub async fn find_earlier_upload(
    executor: impl PgExecutor<'_>,
    request: &UploadRequest,
) -> sqlx::Result<Option<EarlierUpload>> {
    sqlx::query_as!(
        EarlierUpload,
        "SELECT id, shelter_id FROM media WHERE owner_id = $1 AND idempotency_key = $2",
        request.owner_id,
        request.idempotency_key,
    )
    .fetch_optional(executor)
    .await
}

/// Serializes the commits of one user's uploads. Returns false when the account is deleted.
pub async fn lock_owner(transaction: &mut PgConnection, owner_id: Uuid) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        owner_id
    )
    .fetch_optional(transaction)
    .await?;
    Ok(row.is_some())
}

pub struct NewMedia<'a> {
    pub id: Uuid,
    pub properties: &'a MediaProperties,
    pub storage_path: &'a str,
    pub thumbnail_path: Option<&'a str>,
}

/// Returns false when the shelter is deleted.
pub async fn insert_media(
    transaction: &mut PgConnection,
    request: &UploadRequest,
    media: &NewMedia<'_>,
) -> sqlx::Result<bool> {
    let properties = media.properties;
    let result = sqlx::query!(
        "INSERT INTO media (
             id, shelter_id, owner_id, idempotency_key, upload_session_id, kind, content_type,
             storage_path, byte_count, thumbnail_path, thumbnail_byte_count, width, height, duration_sec)
         SELECT $1, id, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14
         FROM shelters WHERE id = $2 FOR KEY SHARE",
        media.id,
        request.shelter_id,
        request.owner_id,
        request.idempotency_key,
        request.upload_session_id,
        properties.kind as MediaKind,
        properties.content_type,
        media.storage_path,
        properties.byte_count as i64,
        media.thumbnail_path,
        properties.thumbnail_byte_count.map(|count| count as i64),
        properties.width as i32,
        properties.height as i32,
        properties.duration_seconds.map(|seconds| seconds as i32),
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() == 1)
}
