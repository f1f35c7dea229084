//! SQL for reading and deleting media.

use sqlx::PgPool;
use uuid::Uuid;

use super::model::{MediaKind, MediaRow};
use crate::error::ApiResult;
use crate::pagination::{PageQuery, SortKey};

/// Returns the rows in the order of `ids`, skipping ids that do not exist.
pub async fn find_rows(pool: &PgPool, ids: &[Uuid]) -> sqlx::Result<Vec<MediaRow>> {
    sqlx::query_as!(
        MediaRow,
        r#"SELECT media.id, shelter_id, media.owner_id, kind AS "kind: MediaKind", content_type,
                  storage_path, byte_count, thumbnail_path, thumbnail_byte_count, width, height,
                  duration_sec, media.created_at, shelters.status = 'hidden' AS "is_shelter_hidden!"
           FROM media JOIN shelters ON shelters.id = media.shelter_id
           WHERE media.id = ANY($1)
           ORDER BY array_position($1, media.id)"#,
        ids,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_row(pool: &PgPool, id: Uuid) -> sqlx::Result<Option<MediaRow>> {
    Ok(find_rows(pool, &[id]).await?.pop())
}

/// Lists sort keys from newest to oldest, without the media of users whom `viewer_id` blocked.
pub async fn list_sort_keys(
    pool: &PgPool,
    shelter_id: Uuid,
    viewer_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<SortKey>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query!(
        "SELECT id, created_at FROM media
         WHERE shelter_id = $1 AND (created_at, id) < ($2, $3)
           AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $4 AND blocked_id = media.owner_id)
         ORDER BY created_at DESC, id DESC LIMIT $5",
        shelter_id,
        before_time,
        before_id,
        viewer_id,
        page.get_row_limit(),
    )
    .map(|row| SortKey(row.created_at, row.id));
    Ok(rows.fetch_all(pool).await?)
}

/// A trigger lists the row's files as orphaned.
pub async fn delete_row(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM media WHERE id = $1", id)
        .execute(pool)
        .await
        .map(drop)
}
