use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::SpeedDocument;

pub async fn get_version(pool: &PgPool) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT version FROM traffic_speeds")
        .fetch_optional(pool)
        .await
}

/// A timestamp in the future is stored as the current time, so that the speeds still expire.
pub async fn store_document(pool: &PgPool, document: &SpeedDocument) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO traffic_speeds (version, content, updated_at) VALUES ($1, $2, least($3, now()))
         ON CONFLICT (is_singleton) DO UPDATE
         SET version = excluded.version, content = excluded.content, updated_at = excluded.updated_at",
        document.version,
        &document.content[..],
        document.updated_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn get_changed_document(
    pool: &PgPool,
    loaded_version: Option<&str>,
    expiry_cutoff: DateTime<Utc>,
) -> sqlx::Result<Option<SpeedDocument>> {
    sqlx::query_as!(
        SpeedDocument,
        "SELECT version, content, updated_at FROM traffic_speeds
         WHERE version IS DISTINCT FROM $1 AND updated_at > $2",
        loaded_version,
        expiry_cutoff,
    )
    .fetch_optional(pool)
    .await
}
