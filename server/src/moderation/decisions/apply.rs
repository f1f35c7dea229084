use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::{Decision, ReviewState, queries};
use crate::accounts::CurrentUser;
use crate::contributions::text::deserialize_optional;
use crate::contributions::{LockedShelter, lock_shelter};
use crate::error::ApiResult;
use crate::moderation::errors::review_conflict;
use crate::moderation::{LogEntry, record_action};
use crate::reports::{exclude_reporters, settle_reports};
use crate::shelters::model::ShelterStatus;

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DecisionInput {
    /// The version that the moderator reviewed. Any other current version is a `review_conflict`.
    pub review_version: Option<i32>,
    /// Shown to the owner.
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    pub reason: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DecisionResult {
    pub status: ShelterStatus,
}

pub async fn apply_decision(
    pool: &PgPool,
    moderator: &CurrentUser,
    shelter_id: Uuid,
    decision: Decision,
    input: &DecisionInput,
) -> ApiResult<DecisionResult> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_shelter(&mut transaction, shelter_id).await?;
    check_review_version(&shelter, input.review_version)?;

    let state = ReviewState {
        status: shelter.status,
        restored_status: shelter.restored_status,
        is_flagged: shelter.is_flagged,
        has_open_reports: queries::has_open_reports(&mut transaction, shelter_id).await?,
    };
    let status = state.get_status_after(decision).ok_or_else(|| {
        review_conflict(format!(
            "{decision} does not apply to shelter {shelter_id} with status {}",
            shelter.status
        ))
    })?;

    queries::save_decision(&mut transaction, shelter_id, status).await?;
    settle_reports(&mut transaction, shelter_id, decision.get_report_state()).await?;
    if state.is_overruled_by(decision) {
        exclude_reporters(&mut transaction, shelter_id).await?;
    }
    let entry = LogEntry::for_shelter(decision.into(), &shelter)
        .with_moderator(moderator, input.reason.as_deref());
    record_action(&mut transaction, &entry).await?;
    transaction.commit().await?;
    Ok(DecisionResult { status })
}

pub fn check_review_version(
    shelter: &LockedShelter,
    reviewed_version: Option<i32>,
) -> ApiResult<()> {
    match reviewed_version {
        Some(version) if version != shelter.review_version => Err(review_conflict(format!(
            "reviewVersion is {version}, but shelter {} is at version {}",
            shelter.id, shelter.review_version
        ))),
        _ => Ok(()),
    }
}
