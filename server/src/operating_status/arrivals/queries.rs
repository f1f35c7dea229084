use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{ArrivalCount, ArrivalInput, ArrivalOutcome};

const LIFETIME_HOURS: i32 = 6;

pub async fn count_arrivals(
    pool: &PgPool,
    shelter_id: Uuid,
    viewer_id: Option<Uuid>,
) -> sqlx::Result<Vec<ArrivalCount>> {
    sqlx::query_as!(
        ArrivalCount,
        r#"SELECT outcome AS "outcome: _", count(*) AS "count!", max(reported_at) AS "last_reported_at!",
               coalesce(bool_or(user_id = $2), false) AS "includes_caller!"
           FROM arrival_reports JOIN users ON users.id = user_id
           WHERE shelter_id = $1 AND reported_at > now() - make_interval(hours => $3) AND suspended_at IS NULL
           GROUP BY outcome ORDER BY max(reported_at) DESC"#,
        shelter_id,
        viewer_id,
        LIFETIME_HOURS,
    )
    .fetch_all(pool)
    .await
}

pub async fn get_distance_meters(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    input: &ArrivalInput,
) -> sqlx::Result<f64> {
    sqlx::query_scalar!(
        r#"SELECT ST_Distance(location, ST_Point($3, $2, 4326)::geography, false) AS "distance_meters!"
           FROM shelters WHERE id = $1"#,
        shelter_id,
        input.lat.degrees(),
        input.lon.degrees(),
    )
    .fetch_one(transaction)
    .await
}

pub async fn upsert_report(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    user_id: Uuid,
    outcome: ArrivalOutcome,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO arrival_reports (shelter_id, user_id, outcome) VALUES ($1, $2, $3)
         ON CONFLICT (shelter_id, user_id) DO UPDATE SET outcome = $3, reported_at = now()",
        shelter_id,
        user_id,
        outcome as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_expired_reports(pool: PgPool) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM arrival_reports WHERE reported_at <= now() - make_interval(hours => $1)",
        LIFETIME_HOURS
    )
    .execute(&pool)
    .await?;
    Ok(())
}
