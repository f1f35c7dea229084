//! The Valid Time Event Code, `/k.aaa.cccc.pp.s.nnnn.start-end/`.

use itertools::Itertools;

#[derive(Debug, PartialEq)]
pub struct Vtec<'a> {
    /// Such as `NEW`, `CON` or `CAN`.
    pub action: &'a str,
    /// Office, phenomenon, significance and event number, which identify one event in a year.
    pub key: String,
}

pub fn parse_vtec(code: &str) -> Option<Vtec<'_>> {
    let [
        _class,
        action,
        office,
        phenomenon,
        significance,
        number,
        _period,
    ] = code.trim().trim_matches('/').split('.').collect_array()?;
    Some(Vtec {
        action,
        key: [office, phenomenon, significance, number].join("."),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_key_omits_the_action_and_the_period() {
        let vtec = parse_vtec("/O.CAN.KHGX.FF.W.0042.000000T0000Z-270110T1200Z/");

        assert_eq!(
            vtec,
            Some(Vtec {
                action: "CAN",
                key: "KHGX.FF.W.0042".to_owned()
            })
        );
    }

    #[test]
    fn a_code_with_missing_fields_is_rejected() {
        assert_eq!(parse_vtec("/O.CAN.KHGX/"), None);
    }
}
