use sqlx::PgConnection;
use uuid::Uuid;

use crate::contributions::LockedShelter;
use crate::shelters::model::ShelterStatus;

pub async fn has_open_reports(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM reports WHERE shelter_id = $1 AND state = 'open') AS "exists!""#,
        shelter_id,
    )
    .fetch_one(transaction)
    .await
}

pub async fn save_decision(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    status: ShelterStatus,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET
             restored_status = CASE WHEN status = 'hidden' THEN restored_status ELSE status END,
             status = $2, disputed = false, flagged_at = NULL,
             review_version = review_version + 1, updated_at = now()
         WHERE id = $1",
        shelter_id,
        status as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Keeps one rating per user, the newer one, and none by the owner of `target`.
pub async fn move_ratings(
    transaction: &mut PgConnection,
    duplicate_id: Uuid,
    target: &LockedShelter,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM ratings AS older USING ratings AS newer
         WHERE older.shelter_id IN ($1, $2) AND newer.shelter_id IN ($1, $2) AND older.user_id = newer.user_id
           AND (older.created_at, older.id) < (newer.created_at, newer.id)",
        duplicate_id,
        target.id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE ratings SET shelter_id = $2 WHERE shelter_id = $1 AND user_id IS DISTINCT FROM $3",
        duplicate_id,
        target.id,
        target.owner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Moves media, settled reports and import identity to `target_id`.
pub async fn merge_and_delete_duplicate(
    transaction: &mut PgConnection,
    duplicate_id: Uuid,
    target_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH moved_media AS (UPDATE media SET shelter_id = $2 WHERE shelter_id = $1),
              moved_reports AS (UPDATE reports SET shelter_id = $2 WHERE shelter_id = $1)
         SELECT FROM redirect_shelter_source($1, $2)",
        duplicate_id,
        target_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM shelters WHERE id = $1", duplicate_id)
        .execute(transaction)
        .await?;
    Ok(())
}

/// Blocks uploads to the shelter, which the deletion would otherwise remove without moving them.
pub async fn lock_for_deletion(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM shelters WHERE id = $1 FOR UPDATE", shelter_id)
        .execute(transaction)
        .await?;
    Ok(())
}
