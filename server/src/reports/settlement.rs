//! What moderation does to reports. Callers hold the shelter's lock.

use sqlx::PgConnection;
use uuid::Uuid;

use super::model::{ReportReason, ReportState};

/// Moves all open reports of the shelter to `state`.
pub async fn settle_reports(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    state: ReportState,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET state = $2 WHERE shelter_id = $1 AND state = 'open'",
        shelter_id,
        state as _
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Resolves the open reports whose cause a moderator has removed.
pub async fn resolve_reports_with_reason(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    reason: ReportReason,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE reports SET state = 'resolved' WHERE shelter_id = $1 AND state = 'open' AND reason = $2",
        shelter_id,
        reason as _,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Stops everyone who has reported the shelter from counting toward hiding it again.
pub async fn exclude_reporters(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO excluded_reporters (shelter_id, user_id)
         SELECT shelter_id, user_id FROM reports WHERE shelter_id = $1 ON CONFLICT DO NOTHING",
        shelter_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
