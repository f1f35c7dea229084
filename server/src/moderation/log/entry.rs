use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::accounts::CurrentUser;
use crate::contributions::LockedShelter;
use crate::shelters::model::OperatingStatus;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "moderation_action", rename_all = "snake_case")]
pub enum ModerationAction {
    Approve,
    Hide,
    Dismiss,
    Restore,
    Correct,
    Merge,
    RemoveMedia,
    RemoveComment,
    Suspend,
    Reinstate,
    SetOperatingStatus,
    Close,
    AutoHide,
    Dispute,
}

/// An action that is about to be logged.
#[derive(Debug)]
pub struct LogEntry<'a> {
    pub action: ModerationAction,
    pub moderator_id: Option<Uuid>,
    pub shelter_id: Option<Uuid>,
    pub shelter_name: Option<&'a str>,
    pub affected_user_id: Option<Uuid>,
    pub reason: Option<&'a str>,
    pub operating_status: Option<OperatingStatus>,
}

impl<'a> LogEntry<'a> {
    /// An action that affects the shelter's owner.
    pub fn for_shelter(action: ModerationAction, shelter: &'a LockedShelter) -> Self {
        Self {
            action,
            moderator_id: None,
            shelter_id: Some(shelter.id),
            shelter_name: Some(&shelter.name),
            affected_user_id: shelter.owner_id,
            reason: None,
            operating_status: None,
        }
    }

    /// An action on a photo, video or comment that `author_id` added to the shelter.
    pub fn for_content(
        action: ModerationAction,
        shelter: &'a LockedShelter,
        author_id: Uuid,
    ) -> Self {
        Self {
            affected_user_id: Some(author_id),
            ..Self::for_shelter(action, shelter)
        }
    }

    pub fn for_account(action: ModerationAction, user_id: Uuid) -> Self {
        Self {
            action,
            moderator_id: None,
            shelter_id: None,
            shelter_name: None,
            affected_user_id: Some(user_id),
            reason: None,
            operating_status: None,
        }
    }

    /// Attributes the action to a moderator. Without this, it is automatic.
    pub fn with_moderator(self, moderator: &CurrentUser, reason: Option<&'a str>) -> Self {
        Self {
            moderator_id: Some(moderator.id),
            reason,
            ..self
        }
    }
}
