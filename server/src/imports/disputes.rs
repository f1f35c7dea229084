//! Mail about disputed shelters that a trigger hid because an import no longer lists them as open.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::contributions::lock_shelter;
use crate::moderation::{LogEntry, ModerationAction, mail_moderators};
use crate::shelters::model::ShelterStatus;

/// Call before the import. The lock keeps moderators from deciding on them in the meantime.
pub async fn lock_disputed_shelters(transaction: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM shelters WHERE disputed AND flagged_at IS NOT NULL ORDER BY id FOR NO KEY UPDATE"
    )
    .fetch_all(transaction)
    .await
}

pub async fn mail_automatic_hides(
    transaction: &mut PgConnection,
    disputed_ids: &[Uuid],
) -> anyhow::Result<()> {
    for &id in disputed_ids {
        let shelter = lock_shelter(transaction, id).await?;
        if shelter.status == ShelterStatus::Hidden {
            let entry = LogEntry::for_shelter(ModerationAction::AutoHide, &shelter);
            mail_moderators(transaction, &entry).await?;
        }
    }
    Ok(())
}
