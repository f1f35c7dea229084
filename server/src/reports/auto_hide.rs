//! Three open reports from distinct users hide a shelter until a moderator reviews it.

use sqlx::PgConnection;

use super::{exclude_reporters, queries};
use crate::contributions::LockedShelter;
use crate::error::ApiResult;
use crate::moderation::{LogEntry, ModerationAction, mail_moderators, record_action};

const REPORTER_THRESHOLD: i64 = 3;

/// Runs after each report on a public shelter. The row lock makes the count exact under concurrency.
pub async fn apply_report_threshold(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
) -> ApiResult<()> {
    let has_reached_threshold = shelter.is_flagged
        || queries::count_eligible_reporters(transaction, shelter.id).await? >= REPORTER_THRESHOLD;

    let action = match (has_reached_threshold, shelter.is_open_in_feed) {
        (false, _) => return Ok(()),
        (true, true) if shelter.is_flagged => return Ok(()),
        // Three free accounts must not remove a shelter that an official source lists as open.
        (true, true) => {
            queries::flag_as_disputed(transaction, shelter.id).await?;
            ModerationAction::Dispute
        }
        (true, false) => {
            queries::flag_as_hidden(transaction, shelter.id).await?;
            ModerationAction::AutoHide
        }
    };

    // Recorded now, because a reporter can delete the report before a moderator restores the shelter.
    exclude_reporters(transaction, shelter.id).await?;
    let entry = LogEntry::for_shelter(action, shelter);
    record_action(transaction, &entry).await?;
    mail_moderators(transaction, &entry).await
}
