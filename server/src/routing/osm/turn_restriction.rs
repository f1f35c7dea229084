use osmpbf::{RelMemberType, Relation};

use super::Tags;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RestrictionKind {
    /// `no_*`: the described turn is forbidden.
    Prohibitory,
    /// `only_*`: every other turn is forbidden.
    Mandatory,
}

#[derive(Clone, Debug)]
pub enum Via {
    Node(i64),
    Ways(Vec<i64>),
}

/// A turn restriction for cars, in OpenStreetMap ids.
#[derive(Clone, Debug)]
pub struct TurnRestriction {
    pub kind: RestrictionKind,
    pub from_way_ids: Vec<i64>,
    pub via: Via,
    pub to_way_ids: Vec<i64>,
}

fn parse_kind(tags: &Tags) -> Option<RestrictionKind> {
    let exempts_cars = tags.get("except").is_some_and(|vehicles| {
        vehicles
            .split(';')
            .any(|vehicle| matches!(vehicle.trim(), "motorcar" | "motor_vehicle"))
    });
    let value = tags.get_first(&[
        "restriction:motorcar",
        "restriction:motor_vehicle",
        "restriction",
    ])?;
    if exempts_cars || value.ends_with("_on_red") {
        None
    } else if value.starts_with("no_") {
        Some(RestrictionKind::Prohibitory)
    } else if value.starts_with("only_") {
        Some(RestrictionKind::Mandatory)
    } else {
        None
    }
}

pub fn parse_turn_restriction(relation: &Relation) -> Option<TurnRestriction> {
    let kind = parse_kind(&relation.tags().collect())?;
    let get_member_ids = |role: &str, member_type: RelMemberType| -> Vec<i64> {
        relation
            .members()
            .filter(|member| member.member_type == member_type && member.role().ok() == Some(role))
            .map(|member| member.member_id)
            .collect()
    };
    let via_way_ids = get_member_ids("via", RelMemberType::Way);
    let via = if via_way_ids.is_empty() {
        Via::Node(*get_member_ids("via", RelMemberType::Node).first()?)
    } else {
        Via::Ways(via_way_ids)
    };
    Some(TurnRestriction {
        kind,
        from_way_ids: get_member_ids("from", RelMemberType::Way),
        via,
        to_way_ids: get_member_ids("to", RelMemberType::Way),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn restrictions_that_do_not_bind_cars_are_ignored() {
        for tags in [
            "restriction:hgv=no_left_turn",
            "restriction=no_left_turn except=bus;motorcar",
            "restriction=no_right_turn_on_red",
        ] {
            assert_eq!(parse_kind(&Tags::parse(tags)), None, "{tags}");
        }
    }
}
