//! What a message means for a person: hazard, protective action and urgency.

use super::event_types::{EventType, Scope, resolve_event_type};
use super::model::{ProtectiveAction, Severity, Urgency};
use crate::shelters::model::Hazard;

/// The damage threat tag of a tornado, thunderstorm or flash flood warning.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, strum::EnumString)]
#[strum(ascii_case_insensitive)]
pub enum DamageThreat {
    #[default]
    Base,
    Considerable,
    Destructive,
    Catastrophic,
}

/// The fields of a message that determine its classification.
#[derive(Default)]
pub struct Threat<'a> {
    pub event: &'a str,
    pub severity: Severity,
    pub damage_threat: DamageThreat,
    /// The CAP response type, such as `Evacuate`.
    pub response: Option<&'a str>,
}

#[derive(Clone, Debug)]
pub struct Classification {
    pub event_type: String,
    pub hazard: Option<Hazard>,
    pub protective_action: ProtectiveAction,
    pub urgency: Urgency,
    pub rank: i32,
    /// Compares messages about one event: a rise is an escalation.
    pub threat_level: i32,
    pub is_emergency: bool,
    pub bypasses_hazard_filter: bool,
}

pub fn classify_threat(threat: &Threat) -> Classification {
    let event_type = resolve_event_type(threat.event);
    let urgency = if threat.damage_threat >= DamageThreat::Destructive {
        Urgency::Critical
    } else {
        event_type.urgency
    };
    let protective_action = choose_protective_action(&event_type, threat.response);
    let is_emergency = threat.damage_threat == DamageThreat::Catastrophic;
    let is_civil_order = event_type.scope == Scope::CivilOrder;
    let is_take_cover = protective_action == ProtectiveAction::TakeCover;

    // One decimal digit per criterion, most significant first.
    let rank = [
        urgency as i32,
        i32::from(is_emergency),
        i32::from(is_civil_order),
        i32::from(is_take_cover),
        threat.severity as i32,
    ]
    .into_iter()
    .fold(0, |rank, digit| rank * 10 + digit);

    Classification {
        event_type: event_type.get_key(),
        hazard: event_type.hazard,
        protective_action,
        urgency,
        rank,
        threat_level: threat.damage_threat as i32 * 10 + threat.severity as i32,
        is_emergency,
        bypasses_hazard_filter: event_type.scope != Scope::Filtered
            || (urgency >= Urgency::High && threat.response == Some("Evacuate")),
    }
}

/// The issuer's response type decides where the event name allows either staying or leaving.
fn choose_protective_action(event_type: &EventType, response: Option<&str>) -> ProtectiveAction {
    use ProtectiveAction::{FollowInstructions, Leave, StayInside};

    match (event_type.protective_action, response) {
        (FollowInstructions | StayInside, Some("Evacuate")) => Leave,
        (FollowInstructions, Some("Shelter")) => StayInside,
        (protective_action, _) => protective_action,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn classify_event(event: &str, severity: Severity) -> Classification {
        classify_threat(&Threat {
            event,
            severity,
            ..Threat::default()
        })
    }

    #[test]
    fn a_tornado_warning_is_critical_and_a_frost_advisory_is_silent() {
        assert_eq!(
            classify_event("Tornado Warning", Severity::Extreme).urgency,
            Urgency::Critical
        );
        assert_eq!(
            classify_event("Frost Advisory", Severity::Minor).urgency,
            Urgency::Low
        );
    }

    #[test]
    fn a_fire_warning_of_unknown_severity_outranks_a_severe_red_flag_warning() {
        let fire = classify_event("Fire Warning", Severity::Unknown);
        let red_flag = classify_event("Red Flag Warning", Severity::Severe);

        assert!(fire.rank > red_flag.rank);
    }

    #[test]
    fn a_tornado_warning_outranks_a_flash_flood_warning() {
        let tornado = classify_event("Tornado Warning", Severity::Severe);
        let flood = classify_event("Flash Flood Warning", Severity::Extreme);

        assert!(tornado.rank > flood.rank);
    }

    #[test]
    fn a_destructive_thunderstorm_is_critical_but_not_an_emergency() {
        let classification = classify_threat(&Threat {
            event: "Severe Thunderstorm Warning",
            damage_threat: DamageThreat::Destructive,
            ..Threat::default()
        });

        assert_eq!(classification.urgency, Urgency::Critical);
        assert!(!classification.is_emergency);
    }

    #[test]
    fn a_chemical_warning_that_orders_evacuation_says_leave_and_reaches_everyone() {
        let classification = classify_threat(&Threat {
            event: "Hazardous Materials Warning",
            response: Some("Evacuate"),
            ..Threat::default()
        });

        assert_eq!(classification.protective_action, ProtectiveAction::Leave);
        assert!(classification.bypasses_hazard_filter);
    }
}
