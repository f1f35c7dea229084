use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{Report, ReportInput};

/// A user has at most one open report per shelter; reporting again replaces it.
pub async fn upsert_report(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    user_id: Uuid,
    report: &ReportInput,
) -> sqlx::Result<Report> {
    sqlx::query_as!(
        Report,
        r#"INSERT INTO reports (shelter_id, user_id, reason, note) VALUES ($1, $2, $3, $4)
           ON CONFLICT (shelter_id, user_id) WHERE state = 'open' DO UPDATE SET reason = $3, note = $4
           RETURNING id, shelter_id, reason AS "reason: _", note, state AS "state: _", created_at"#,
        shelter_id,
        user_id,
        report.reason as _,
        report.note,
    )
    .fetch_one(transaction)
    .await
}

pub async fn find_reported_shelter_id(
    transaction: &mut PgConnection,
    report_id: Uuid,
    user_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT shelter_id FROM reports WHERE id = $1 AND user_id = $2",
        report_id,
        user_id
    )
    .fetch_optional(transaction)
    .await
}

/// Returns `None` if the report is no longer open.
pub async fn update_open_report(
    transaction: &mut PgConnection,
    report_id: Uuid,
    report: &ReportInput,
) -> sqlx::Result<Option<Report>> {
    sqlx::query_as!(
        Report,
        r#"UPDATE reports SET reason = $2, note = $3 WHERE id = $1 AND state = 'open'
           RETURNING id, shelter_id, reason AS "reason: _", note, state AS "state: _", created_at"#,
        report_id,
        report.reason as _,
        report.note,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn delete_report(transaction: &mut PgConnection, report_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM reports WHERE id = $1", report_id)
        .execute(transaction)
        .await?;
    Ok(())
}

/// Counts the distinct users whose open report counts toward hiding the shelter.
pub async fn count_eligible_reporters(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "reporter_count!" FROM reports
           WHERE shelter_id = $1 AND state = 'open'
             AND user_id NOT IN (SELECT user_id FROM excluded_reporters WHERE shelter_id = $1)"#,
        shelter_id,
    )
    .fetch_one(transaction)
    .await
}

pub async fn flag_as_hidden(transaction: &mut PgConnection, shelter_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET restored_status = status, status = 'hidden', disputed = false, flagged_at = now()
         WHERE id = $1",
        shelter_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn flag_as_disputed(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET disputed = true, flagged_at = now() WHERE id = $1",
        shelter_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}
