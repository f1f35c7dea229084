//! The consequences of an edit, which depend on who makes it.

use sqlx::PgConnection;

use super::fields::ShelterFields;
use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::LockedShelter;
use crate::error::ApiResult;
use crate::moderation::{LogEntry, ModerationAction, record_action};
use crate::reports::{ReportReason, resolve_reports_with_reason};
use crate::shelters::model::ShelterStatus;

/// Saves an owner's edit and returns the new status. Verification covers the location and the
/// hazards, so a change to either revokes it.
pub async fn save_owner_edit(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
    current: &ShelterFields,
    edited: &ShelterFields,
) -> ApiResult<ShelterStatus> {
    if edited == current {
        return Ok(shelter.status);
    }
    queries::update_fields(transaction, shelter.id, edited).await?;
    if edited.has_same_location(current) && edited.hazards == current.hazards {
        return Ok(shelter.status);
    }
    Ok(queries::revoke_verification(transaction, shelter.id).await?)
}

/// Saves a moderator's correction, which keeps the status.
pub async fn save_correction(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
    current: &ShelterFields,
    edited: &ShelterFields,
    moderator: &CurrentUser,
    reason: Option<&str>,
) -> ApiResult<()> {
    if edited == current {
        return Ok(());
    }
    queries::update_fields(transaction, shelter.id, edited).await?;
    queries::mark_corrected(transaction, shelter.id).await?;
    if !edited.has_same_location(current) {
        resolve_reports_with_reason(transaction, shelter.id, ReportReason::WrongLocation).await?;
    }
    let entry =
        LogEntry::for_shelter(ModerationAction::Correct, shelter).with_moderator(moderator, reason);
    record_action(transaction, &entry).await
}
