//! Recognises the elements that the geocoder should find.

use super::Tags;
use crate::geocoding::{LocalPlace, LocalPlaceKind};
use crate::routing::graph::network::Position;

const NEIGHBORHOOD_TYPES: &[&str] = &["borough", "suburb", "quarter", "neighbourhood", "hamlet"];
const NON_STREET_HIGHWAYS: &[&str] = &["proposed", "construction", "platform", "bus_stop"];

/// A place whose position is not known yet.
pub struct PlaceName {
    kind: LocalPlaceKind,
    name: String,
    house_number: Option<String>,
}

impl PlaceName {
    fn new(kind: LocalPlaceKind, name: &str, house_number: Option<&str>) -> Self {
        Self {
            kind,
            name: name.to_owned(),
            house_number: house_number.map(str::to_owned),
        }
    }

    pub fn into_place(self, position: Position) -> LocalPlace {
        let coord = position.to_coord();
        LocalPlace {
            kind: self.kind,
            name: self.name,
            house_number: self.house_number,
            lat: coord.y,
            lon: coord.x,
        }
    }
}

pub fn parse_street(tags: &Tags) -> Option<PlaceName> {
    let is_street = !NON_STREET_HIGHWAYS.contains(&tags.get("highway")?);
    let name = tags.get("name").filter(|_| is_street)?;
    Some(PlaceName::new(LocalPlaceKind::Street, name, None))
}

pub fn parse_neighborhood_or_address(tags: &Tags) -> Option<PlaceName> {
    if tags.has_value("place", NEIGHBORHOOD_TYPES) {
        let name = tags.get("name")?;
        return Some(PlaceName::new(LocalPlaceKind::Neighborhood, name, None));
    }
    let house_number = tags.get("addr:housenumber")?;
    let street = tags.get("addr:street")?;
    Some(PlaceName::new(
        LocalPlaceKind::Address,
        street,
        Some(house_number),
    ))
}
