use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{Rating, RatingInput, SavedRating};
use crate::error::ApiResult;
use crate::pagination::{PageQuery, SortKey};

/// Leaves out the ratings of suspended users and of users that `viewer_id` has blocked.
pub async fn list_ratings(
    pool: &PgPool,
    shelter_id: Uuid,
    viewer_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<Rating>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        Rating,
        "SELECT ratings.id, shelter_id, user_id, display_name, stars, comment, ratings.created_at
         FROM ratings JOIN users ON users.id = user_id
         WHERE shelter_id = $1 AND (ratings.created_at, ratings.id) < ($3, $4) AND suspended_at IS NULL
           AND user_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $2)
         ORDER BY ratings.created_at DESC, ratings.id DESC LIMIT $5",
        shelter_id,
        viewer_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}

pub async fn find_user_rating(
    pool: &PgPool,
    shelter_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<Rating>> {
    sqlx::query_as!(
        Rating,
        "SELECT ratings.id, shelter_id, user_id, display_name, stars, comment, ratings.created_at
         FROM ratings JOIN users ON users.id = user_id WHERE shelter_id = $1 AND user_id = $2",
        shelter_id,
        user_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn upsert_rating(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    user_id: Uuid,
    rating: &RatingInput,
) -> sqlx::Result<SavedRating> {
    let id = sqlx::query_scalar!(
        "INSERT INTO ratings (shelter_id, user_id, stars, comment) VALUES ($1, $2, $3, $4)
         ON CONFLICT (shelter_id, user_id) DO UPDATE SET stars = $3, comment = $4 RETURNING id",
        shelter_id,
        user_id,
        rating.stars,
        rating.comment,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let totals = sqlx::query!(
        "SELECT rating_avg, rating_count FROM shelters WHERE id = $1",
        shelter_id
    )
    .fetch_one(transaction)
    .await?;
    Ok(SavedRating {
        id,
        rating_avg: totals.rating_avg,
        rating_count: totals.rating_count,
    })
}

pub async fn find_rated_shelter_id(
    transaction: &mut PgConnection,
    rating_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT shelter_id FROM ratings WHERE id = $1 AND user_id = $2",
        rating_id,
        user_id
    )
    .fetch_optional(transaction)
    .await
}

pub async fn delete_rating(transaction: &mut PgConnection, rating_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM ratings WHERE id = $1", rating_id)
        .execute(transaction)
        .await?;
    Ok(())
}
