//! The consequences of an edit, which depend on who makes it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;

use super::fields::ShelterFields;
use super::patch::ShelterPatch;
use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::LockedShelter;
use crate::error::ApiResult;
use crate::moderation::{LogEntry, ModerationAction, record_action, review_conflict};
use crate::reports::{ReportReason, resolve_reports_with_reason};
use crate::shelters::model::ShelterStatus;

/// Saves `patch` as the owner's edit or else as a moderator's correction, and returns the new status.
pub async fn save_patch(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
    editor: &CurrentUser,
    mut patch: ShelterPatch,
) -> ApiResult<ShelterStatus> {
    let (reason, expected_updated_at) = (patch.reason.take(), patch.expected_updated_at);
    let current = queries::get_fields(transaction, shelter.id).await?;
    let edited = patch.apply_to(current.clone());
    // Before the conflict check, so that a retry after a lost response succeeds.
    if edited == current {
        return Ok(shelter.status);
    }
    check_updated_at(shelter, expected_updated_at)?;

    if shelter.is_owned_by(editor) {
        return save_owner_edit(transaction, shelter, &current, &edited).await;
    }
    save_correction(
        transaction,
        shelter,
        &current,
        &edited,
        editor,
        reason.as_deref(),
    )
    .await?;
    Ok(shelter.status)
}

fn check_updated_at(shelter: &LockedShelter, expected: Option<DateTime<Utc>>) -> ApiResult<()> {
    match expected {
        Some(expected) if expected != shelter.updated_at => Err(review_conflict(format!(
            "expectedUpdatedAt is {expected:?}, but shelter {} was updated at {:?}",
            shelter.id, shelter.updated_at
        ))),
        _ => Ok(()),
    }
}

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
async fn save_correction(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
    current: &ShelterFields,
    edited: &ShelterFields,
    moderator: &CurrentUser,
    reason: Option<&str>,
) -> ApiResult<()> {
    queries::update_fields(transaction, shelter.id, edited).await?;
    queries::mark_corrected(transaction, shelter.id).await?;
    if !edited.has_same_location(current) {
        resolve_reports_with_reason(transaction, shelter.id, ReportReason::WrongLocation).await?;
    }
    let entry =
        LogEntry::for_shelter(ModerationAction::Correct, shelter).with_moderator(moderator, reason);
    record_action(transaction, &entry).await
}
