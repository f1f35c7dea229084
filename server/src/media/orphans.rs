//! Deletes stored files that no `media` row references.

use sqlx::{PgExecutor, PgPool};

use super::storage::MediaStorage;

/// Lists files that are about to be stored, so that they are deleted if the process dies before
/// the upload commits. The delay is far longer than storing a file can take.
pub async fn insert_pending_files(pool: &PgPool, paths: &[String]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO orphaned_media_files (storage_path, delete_after)
         SELECT unnest($1::text[]), now() + interval '1 hour'",
        paths,
    )
    .execute(pool)
    .await
    .map(drop)
}

/// Makes the files of a failed upload due at once. Files of a committed upload are not listed.
pub async fn expire_pending_files(pool: &PgPool, paths: &[String]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE orphaned_media_files SET delete_after = now() WHERE storage_path = ANY($1)",
        paths
    )
    .execute(pool)
    .await
    .map(drop)
}

pub async fn delete_orphan_records(
    executor: impl PgExecutor<'_>,
    paths: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM orphaned_media_files WHERE storage_path = ANY($1)",
        paths
    )
    .execute(executor)
    .await
    .map(drop)
}

/// Stops at the first failure. The remaining files stay listed for the next run.
pub async fn delete_orphaned_files(
    pool: &PgPool,
    storage: &dyn MediaStorage,
) -> anyhow::Result<()> {
    while let Some(path) = claim_due_file(pool).await? {
        storage.delete_file(&path).await?;
        delete_orphan_records(pool, &[path]).await?;
    }
    Ok(())
}

/// Moves the oldest due file to the end of the queue, so that a file whose deletion always fails
/// does not block the others.
async fn claim_due_file(pool: &PgPool) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "UPDATE orphaned_media_files SET delete_after = now()
         WHERE storage_path = (
             SELECT storage_path FROM orphaned_media_files WHERE delete_after <= now()
             ORDER BY delete_after LIMIT 1)
         RETURNING storage_path"
    )
    .fetch_optional(pool)
    .await
}
