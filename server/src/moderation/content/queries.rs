use sqlx::PgConnection;
use uuid::Uuid;

pub struct LockedUser {
    pub is_moderator: bool,
    pub is_suspended: bool,
}

pub async fn find_media_shelter_id(
    transaction: &mut PgConnection,
    media_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT shelter_id FROM media WHERE id = $1", media_id)
        .fetch_optional(transaction)
        .await
}

/// Returns the id of the uploader. A trigger schedules the deletion of the files.
pub async fn delete_media(
    transaction: &mut PgConnection,
    media_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM media WHERE id = $1 RETURNING owner_id",
        media_id
    )
    .fetch_optional(transaction)
    .await
}

pub async fn find_rating_shelter_id(
    transaction: &mut PgConnection,
    rating_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT shelter_id FROM ratings WHERE id = $1", rating_id)
        .fetch_optional(transaction)
        .await
}

/// Returns the id of the author, or `None` if the rating has no comment.
pub async fn clear_comment(
    transaction: &mut PgConnection,
    rating_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE ratings SET comment = NULL WHERE id = $1 AND comment IS NOT NULL RETURNING user_id",
        rating_id,
    )
    .fetch_optional(transaction)
    .await
}

/// `FOR UPDATE` waits for a rating that the user is inserting, so that the averages exclude it.
pub async fn lock_user(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<LockedUser>> {
    sqlx::query_as!(
        LockedUser,
        r#"SELECT role = 'moderator' AS "is_moderator!", suspended_at IS NOT NULL AS "is_suspended!"
           FROM users WHERE id = $1 FOR UPDATE"#,
        user_id,
    )
    .fetch_optional(transaction)
    .await
}

/// A trigger recomputes the averages of the shelters that the user has rated.
pub async fn set_suspension(
    transaction: &mut PgConnection,
    user_id: Uuid,
    is_suspended: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET suspended_at = CASE WHEN $2 THEN now() END WHERE id = $1",
        user_id,
        is_suspended
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn dismiss_user_reports(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET state = 'dismissed' WHERE user_id = $1 AND state = 'open'",
        user_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}
