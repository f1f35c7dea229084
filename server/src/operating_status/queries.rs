use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{OpenShelter, OperatingStatusInput, SavedOperatingStatus};
use crate::shelters::model::OperatingStatusSource;

pub async fn update_status(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    input: &OperatingStatusInput,
    source: OperatingStatusSource,
) -> sqlx::Result<SavedOperatingStatus> {
    sqlx::query_as!(
        SavedOperatingStatus,
        r#"UPDATE shelters SET operating_status = $2, occupancy = $3, operating_status_source = $4,
               operating_status_confirmed_at = now()
           WHERE id = $1
           RETURNING occupancy, now() AS "confirmed_at!",
               get_effective_operating_status(operating_status, now(), occupancy, capacity) AS "operating_status!: _""#,
        shelter_id,
        input.operating_status as _,
        input.get_effective_occupancy(),
        source as _,
    )
    .fetch_one(transaction)
    .await
}

/// Returns `None` if no status was ever reported.
pub async fn renew_status(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    source: OperatingStatusSource,
) -> sqlx::Result<Option<SavedOperatingStatus>> {
    sqlx::query_as!(
        SavedOperatingStatus,
        r#"UPDATE shelters SET operating_status_source = $2, operating_status_confirmed_at = now()
           WHERE id = $1 AND operating_status <> 'unknown'
           RETURNING occupancy, now() AS "confirmed_at!",
               get_effective_operating_status(operating_status, now(), occupancy, capacity) AS "operating_status!: _""#,
        shelter_id,
        source as _,
    )
    .fetch_optional(transaction)
    .await
}

/// Sorted by distance from the point when one is given, otherwise by name.
pub async fn list_open_shelters(
    pool: &PgPool,
    lat: Option<f64>,
    lon: Option<f64>,
    row_limit: i64,
) -> sqlx::Result<Vec<OpenShelter>> {
    sqlx::query_as!(
        OpenShelter,
        r#"SELECT id, name, address, operating_status_confirmed_at AS confirmed_at,
               get_effective_operating_status(operating_status, operating_status_confirmed_at, occupancy, capacity)
                   AS "operating_status!: _",
               ST_Distance(location, ST_Point($2, $1, 4326)::geography, false) AS distance_meters
           FROM shelters WHERE operating_status IN ('open', 'full')
           ORDER BY distance_meters, name, id LIMIT $3"#,
        lat,
        lon,
        row_limit,
    )
    .fetch_all(pool)
    .await
}

/// Closes and logs each of the shelters that is not closed yet, and returns their number.
pub async fn close_shelters(
    pool: &PgPool,
    shelter_ids: &[Uuid],
    moderator_id: Uuid,
    reason: Option<&str>,
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "WITH closed AS (
             UPDATE shelters SET operating_status = 'closed', occupancy = NULL,
                 operating_status_source = 'moderator', operating_status_confirmed_at = now()
             WHERE id IN (
                 SELECT id FROM shelters WHERE id = ANY ($1) AND operating_status <> 'closed'
                 ORDER BY id FOR NO KEY UPDATE)
             RETURNING id, name, owner_id)
         INSERT INTO moderation_log (action, moderator_id, shelter_id, shelter_name, affected_user_id, reason)
         SELECT 'close', $2, id, name, owner_id, $3 FROM closed",
        shelter_ids,
        moderator_id,
        reason,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}
