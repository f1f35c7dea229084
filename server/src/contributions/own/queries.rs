use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{OwnNotice, OwnRating, OwnReport, OwnShelter};
use crate::error::ApiResult;
use crate::pagination::{PageQuery, SortKey};
use crate::shelters::model::ShelterStatus;

pub struct OwnMediaRow {
    pub id: Uuid,
    pub shelter_name: String,
    pub shelter_status: ShelterStatus,
    pub created_at: DateTime<Utc>,
}

pub async fn list_shelters(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Vec<OwnShelter>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        OwnShelter,
        r#"SELECT id, name, address, category AS "category: _", status AS "status: _", created_at,
               get_effective_operating_status(operating_status, operating_status_confirmed_at, occupancy, capacity)
                   AS "operating_status!: _",
               latest.action AS "moderation_action?: _", latest.reason AS "moderation_reason?"
           FROM shelters
           LEFT JOIN LATERAL (
               SELECT action, reason FROM moderation_log
               WHERE shelter_id = shelters.id
                 AND action IN ('approve', 'hide', 'dismiss', 'restore', 'correct', 'auto_hide')
               ORDER BY created_at DESC LIMIT 1
           ) AS latest ON true
           WHERE owner_id = $1 AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}

pub async fn list_media(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Vec<OwnMediaRow>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        OwnMediaRow,
        r#"SELECT media.id, name AS shelter_name, status AS "shelter_status: _", media.created_at
           FROM media JOIN shelters ON shelters.id = shelter_id
           WHERE media.owner_id = $1 AND (media.created_at, media.id) < ($2, $3)
           ORDER BY media.created_at DESC, media.id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}

pub async fn list_ratings(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Vec<OwnRating>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        OwnRating,
        r#"SELECT ratings.id, shelter_id, name AS shelter_name, status AS "shelter_status: _",
               stars, comment, ratings.created_at
           FROM ratings JOIN shelters ON shelters.id = shelter_id
           WHERE user_id = $1 AND (ratings.created_at, ratings.id) < ($2, $3)
           ORDER BY ratings.created_at DESC, ratings.id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}

pub async fn list_reports(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Vec<OwnReport>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        OwnReport,
        r#"SELECT reports.id, shelter_id, name AS shelter_name, status AS "shelter_status: _",
               reason AS "reason: _", note, state AS "state: _", reports.created_at
           FROM reports JOIN shelters ON shelters.id = shelter_id
           WHERE user_id = $1 AND (reports.created_at, reports.id) < ($2, $3)
           ORDER BY reports.created_at DESC, reports.id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}

pub async fn list_notices(
    pool: &PgPool,
    user_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Vec<OwnNotice>> {
    let SortKey(before_time, before_id) = page.decode_upper_bound()?;
    let rows = sqlx::query_as!(
        OwnNotice,
        r#"SELECT id, action AS "action: _", shelter_id, shelter_name, reason, created_at
           FROM moderation_log
           WHERE affected_user_id = $1 AND action <> 'set_operating_status' AND (created_at, id) < ($2, $3)
           ORDER BY created_at DESC, id DESC LIMIT $4"#,
        user_id,
        before_time,
        before_id,
        page.get_row_limit(),
    );
    Ok(rows.fetch_all(pool).await?)
}
