//! Plain-text mail about moderation. Only users with a verified address receive any.

use sqlx::PgConnection;

use super::{LogEntry, ModerationAction, queries};
use crate::error::ApiResult;
use crate::mail::{Mail, enqueue_mail};

pub async fn mail_affected_user(
    transaction: &mut PgConnection,
    entry: &LogEntry<'_>,
) -> ApiResult<()> {
    let (Some(user_id), Some(subject)) = (entry.affected_user_id, describe_outcome(entry)) else {
        return Ok(());
    };
    let Some(to) = queries::find_user_email(transaction, user_id).await? else {
        return Ok(());
    };
    let reason = entry
        .reason
        .map(|reason| format!("The moderator wrote: {reason}\n\n"))
        .unwrap_or_default();
    let body = format!(
        "{subject}.\n\n{reason}You can see the details in Nearhaven under My Contributions.\n"
    );
    Ok(enqueue_mail(transaction, &Mail { to, subject, body }).await?)
}

/// Tells every moderator that reports hid or disputed a shelter.
pub async fn mail_moderators(
    transaction: &mut PgConnection,
    entry: &LogEntry<'_>,
) -> ApiResult<()> {
    let name = entry.shelter_name.unwrap_or_default();
    let consequence = match entry.action {
        ModerationAction::Dispute => {
            "An official feed lists it as open, so it stays on the map, marked as disputed."
        }
        _ => "It is hidden from the map until a moderator reviews it.",
    };
    for to in queries::list_moderator_emails(transaction).await? {
        let subject = format!("Review needed: {name}");
        let body = format!(
            "Three people reported {name}. {consequence}\n\nIt is at the top of the Moderation Queue in Nearhaven.\n"
        );
        enqueue_mail(transaction, &Mail { to, subject, body }).await?;
    }
    Ok(())
}

/// Returns `None` for routine actions that do not warrant mail.
fn describe_outcome(entry: &LogEntry<'_>) -> Option<String> {
    let name = entry.shelter_name.unwrap_or_default();
    Some(match entry.action {
        ModerationAction::Approve => format!("{name} is now verified"),
        ModerationAction::Hide => format!("{name} was hidden by a moderator"),
        ModerationAction::Dismiss => format!("The reports about {name} were dismissed"),
        ModerationAction::Restore => format!("{name} is back on the map"),
        ModerationAction::Correct => format!("{name} was corrected by a moderator"),
        ModerationAction::Merge => {
            format!("{name} was merged with another listing of the same shelter")
        }
        ModerationAction::RemoveMedia => format!("Your photo or video of {name} was removed"),
        ModerationAction::RemoveComment => format!("Your comment on {name} was removed"),
        ModerationAction::Suspend => "Your Nearhaven account was suspended".to_owned(),
        ModerationAction::Reinstate => "Your Nearhaven account is active again".to_owned(),
        ModerationAction::AutoHide => {
            format!("{name} is hidden until a moderator reviews reports about it")
        }
        ModerationAction::SetOperatingStatus
        | ModerationAction::Close
        | ModerationAction::Dispute => return None,
    })
}
