use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::contributions::Author;

pub async fn list_blocked_users(pool: &PgPool, blocker_id: Uuid) -> sqlx::Result<Vec<Author>> {
    sqlx::query_as!(
        Author,
        "SELECT users.id, users.display_name FROM blocks JOIN users ON users.id = blocked_id
         WHERE blocker_id = $1 ORDER BY blocks.created_at DESC",
        blocker_id,
    )
    .fetch_all(pool)
    .await
}

/// Returns false if no user has the id `blocked_id`.
pub async fn upsert_block(
    transaction: &mut PgConnection,
    blocker_id: Uuid,
    blocked_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO blocks (blocker_id, blocked_id) SELECT $1, id FROM users WHERE id = $2 FOR KEY SHARE
         ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = now()",
        blocker_id,
        blocked_id,
    )
    .execute(transaction)
    .await?;
    Ok(result.rows_affected() > 0)
}

pub async fn delete_block(pool: &PgPool, blocker_id: Uuid, blocked_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2",
        blocker_id,
        blocked_id
    )
    .execute(pool)
    .await?;
    Ok(())
}
