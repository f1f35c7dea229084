//! SQL for reading and deleting media.

use sqlx::PgPool;
use uuid::Uuid;

use super::model::{MediaKind, MediaRow};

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

/// The sort key of a list: `created_at` in microseconds since 1970, then the id.
pub type SortKey = (i64, Uuid);

/// Lists sort keys from newest to oldest, without the media of users whom `viewer_id` blocked.
pub async fn list_sort_keys(
    pool: &PgPool,
    shelter_id: Uuid,
    viewer_id: Option<Uuid>,
    before: Option<(chrono::DateTime<chrono::Utc>, Uuid)>,
    limit: i64,
) -> sqlx::Result<Vec<SortKey>> {
    let (before_time, before_id) = before.unzip();
    sqlx::query!(
        "SELECT id, created_at FROM media
         WHERE shelter_id = $1
           AND (created_at, id) < (coalesce($2::timestamptz, 'infinity'), $3::uuid)
           AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $4 AND blocked_id = media.owner_id)
         ORDER BY created_at DESC, id DESC LIMIT $5",
        shelter_id,
        before_time,
        before_id,
        viewer_id,
        limit,
    )
    .map(|row| (row.created_at.timestamp_micros(), row.id))
    .fetch_all(pool)
    .await
}

/// A trigger lists the row's files as orphaned.
pub async fn delete_row(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM media WHERE id = $1", id)
        .execute(pool)
        .await
        .map(drop)
}
