//! Which decisions a shelter's state admits, and what each one does.

use serde::Serialize;
use strum::{Display, VariantArray};
use utoipa::ToSchema;

use crate::moderation::ModerationAction;
use crate::reports::ReportState;
use crate::shelters::model::ShelterStatus;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, Display, VariantArray)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Decision {
    Approve,
    Hide,
    Dismiss,
    Restore,
}

#[derive(Clone, Copy, Debug)]
pub struct ReviewState {
    pub status: ShelterStatus,
    pub restored_status: ShelterStatus,
    pub is_flagged: bool,
    pub has_open_reports: bool,
}

impl ReviewState {
    /// The status after `decision`, or `None` if the decision has nothing to act on.
    pub fn get_status_after(self, decision: Decision) -> Option<ShelterStatus> {
        let is_hidden = self.status == ShelterStatus::Hidden;
        let is_contested = self.is_flagged || self.has_open_reports;
        match decision {
            Decision::Approve => (self.status != ShelterStatus::Verified || is_contested)
                .then_some(ShelterStatus::Verified),
            Decision::Hide => (!is_hidden || is_contested).then_some(ShelterStatus::Hidden),
            Decision::Dismiss if is_hidden => self.is_flagged.then_some(self.restored_status),
            Decision::Dismiss => is_contested.then_some(self.status),
            Decision::Restore => is_hidden.then_some(self.restored_status),
        }
    }

    pub fn list_allowed_decisions(self) -> Vec<Decision> {
        Decision::VARIANTS
            .iter()
            .copied()
            .filter(|&decision| self.get_status_after(decision).is_some())
            .collect()
    }

    /// Whether `decision` rejects reports that hid or disputed the shelter.
    pub fn is_overruled_by(self, decision: Decision) -> bool {
        decision != Decision::Hide && (self.is_flagged || self.status == ShelterStatus::Hidden)
    }
}

impl Decision {
    /// Hiding upholds the open reports; every other decision rejects them.
    pub fn get_report_state(self) -> ReportState {
        match self {
            Self::Hide => ReportState::Resolved,
            Self::Approve | Self::Dismiss | Self::Restore => ReportState::Dismissed,
        }
    }
}

impl From<Decision> for ModerationAction {
    fn from(decision: Decision) -> Self {
        match decision {
            Decision::Approve => Self::Approve,
            Decision::Hide => Self::Hide,
            Decision::Dismiss => Self::Dismiss,
            Decision::Restore => Self::Restore,
        }
    }
}

#[cfg(test)]
mod tests {
    use itertools::iproduct;

    use super::ShelterStatus::{Hidden, Pending, Verified};
    use super::*;

    fn enumerate_states() -> impl Iterator<Item = ReviewState> {
        iproduct!(
            [Pending, Verified, Hidden],
            [Pending, Verified],
            [false, true],
            [false, true]
        )
        .map(
            |(status, restored_status, is_flagged, has_open_reports)| ReviewState {
                status,
                restored_status,
                is_flagged,
                has_open_reports,
            },
        )
    }

    #[test]
    fn no_decision_can_be_made_twice_in_a_row() {
        for (state, &decision) in iproduct!(enumerate_states(), Decision::VARIANTS) {
            if let Some(status) = state.get_status_after(decision) {
                let settled = ReviewState {
                    status,
                    is_flagged: false,
                    has_open_reports: false,
                    ..state
                };
                assert_eq!(
                    settled.get_status_after(decision),
                    None,
                    "{decision} on {state:?}"
                );
            }
        }
    }

    #[test]
    fn only_approval_verifies_a_shelter_that_was_never_verified() {
        let unverified_states = enumerate_states()
            .filter(|state| state.status != Verified && state.restored_status == Pending);
        for state in unverified_states {
            for decision in [Decision::Hide, Decision::Dismiss, Decision::Restore] {
                assert_ne!(
                    state.get_status_after(decision),
                    Some(Verified),
                    "{decision} on {state:?}"
                );
            }
        }
    }
}
