use sqlx::PgPool;
use uuid::Uuid;

use super::model::{OpenReport, QueueCategory, ReviewedAccount};
use crate::reports::ReportReason;
use crate::shelters::model::ShelterStatus;

pub struct ReviewRow {
    pub review_version: i32,
    pub restored_status: ShelterStatus,
    pub is_flagged: bool,
    pub queue_category: Option<QueueCategory>,
}

pub async fn find_review_row(pool: &PgPool, shelter_id: Uuid) -> sqlx::Result<Option<ReviewRow>> {
    sqlx::query_as!(
        ReviewRow,
        r#"SELECT review_version, restored_status AS "restored_status: _", flagged_at IS NOT NULL AS "is_flagged!",
               (SELECT category FROM moderation_queue WHERE shelter_id = $1) AS "queue_category: _"
           FROM shelters WHERE id = $1"#,
        shelter_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_owner(pool: &PgPool, shelter_id: Uuid) -> sqlx::Result<Option<ReviewedAccount>> {
    sqlx::query_as!(
        ReviewedAccount,
        r#"SELECT users.id, display_name, users.created_at, suspended_at IS NOT NULL AS "is_suspended!"
           FROM shelters JOIN users ON users.id = owner_id WHERE shelters.id = $1"#,
        shelter_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn list_open_reports(pool: &PgPool, shelter_id: Uuid) -> sqlx::Result<Vec<OpenReport>> {
    sqlx::query!(
        r#"SELECT reports.id, reason AS "reason: ReportReason", note, reports.created_at, user_id, display_name,
               users.created_at AS joined_at, suspended_at IS NOT NULL AS "is_suspended!"
           FROM reports JOIN users ON users.id = user_id
           WHERE shelter_id = $1 AND state = 'open' ORDER BY reports.created_at LIMIT 100"#,
        shelter_id,
    )
    .map(|row| OpenReport {
        id: row.id,
        reason: row.reason,
        note: row.note,
        created_at: row.created_at,
        reporter: ReviewedAccount {
            id: row.user_id,
            display_name: row.display_name,
            created_at: row.joined_at,
            is_suspended: row.is_suspended,
        },
    })
    .fetch_all(pool)
    .await
}
