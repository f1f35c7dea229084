//! The descriptive columns of an imported shelter.

use itertools::Itertools;
use serde::Serialize;

use super::columns::ColumnMap;
use super::facility_name::{infer_category, is_marked_retired};
use super::field::{Field, normalize_key};
use super::position::{read_location_address, read_position};
use super::row::RowReader;
use super::values::{
    clean_text, find_variant, parse_boolean, parse_capacity, parse_pets, parse_special_needs,
    split_list, trim_zero_fraction,
};
use crate::shelters::model::{
    Accommodation, Category, Hazard, MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_TAG_COUNT,
    MAX_TAG_LENGTH, MIN_NAME_LENGTH, OperatingStatus, ShelterStatus,
};

const MAX_ADDRESS_LENGTH: usize = 200;
const MAX_PHONE_LENGTH: usize = 40;

/// Each optional column of `shelters`, with the fields that supply it.
const OPTIONAL_COLUMNS: [(&str, &[Field]); 15] = [
    ("description", &[Field::Description]),
    ("address", &[Field::Address, Field::City, Field::Location]),
    ("phone", &[Field::Phone]),
    ("category", &[Field::Category]),
    (
        "tags",
        &[Field::Tags, Field::FacilityUsage, Field::SpecialNeeds],
    ),
    ("hazards", &[Field::Hazards]),
    ("capacity", &[Field::Capacity]),
    ("water", &[Field::Water]),
    ("food", &[Field::Food]),
    ("beds", &[Field::Beds]),
    ("accessible", &[Field::Accessible, Field::AdaCompliant]),
    ("pets", &[Field::Pets]),
    ("medical", &[Field::Medical, Field::PopulationCode]),
    ("power", &[Field::Power]),
    ("flood_prone", &[Field::FloodProne, Field::SurgeArea]),
];

/// Serializes to the column names of `shelters`.
#[derive(Debug, Serialize)]
pub struct ShelterDetails {
    pub name: String,
    pub description: String,
    pub lat: f64,
    pub lon: f64,
    pub address: Option<String>,
    pub phone: Option<String>,
    pub category: Category,
    pub tags: Vec<String>,
    pub hazards: Vec<Hazard>,
    pub capacity: Option<i32>,
    #[serde(flatten)]
    pub accommodation: Accommodation,
    pub flood_prone: Option<bool>,
    /// Applies to a new shelter only.
    pub status: ShelterStatus,
    /// The status while nobody reports a live one: standby, or closed for a retired facility.
    pub operating_status: OperatingStatus,
}

/// The columns of `shelters` that the file says nothing about, which an update must keep.
pub fn list_absent_columns(columns: &ColumnMap, default_hazards: &[Hazard]) -> Vec<String> {
    OPTIONAL_COLUMNS
        .iter()
        .filter(|(_, fields)| !fields.iter().any(|&field| columns.has(field)))
        .filter(|(column, _)| *column != "hazards" || default_hazards.is_empty())
        .map(|(column, _)| column.to_string())
        .collect()
}

/// Fails with the reason when the row has no usable name or position.
pub fn read_details(
    row: &mut RowReader,
    default_hazards: &[Hazard],
) -> Result<ShelterDetails, String> {
    let position = read_position(row)?;
    let name = read_name(row)?;
    let phone = row.get_text(Field::Phone);
    let category = row.parse_cell(Field::Category, |text| {
        find_variant(text).map(Some).ok_or("a category")
    });
    let status = row.get_cell(Field::Status).and_then(find_variant);
    Ok(ShelterDetails {
        description: read_description(row),
        lat: position.lat,
        lon: position.lon,
        address: read_address(row)
            .map(|text| row.truncate_text(Field::Address, text, MAX_ADDRESS_LENGTH)),
        phone: phone.map(|text| row.truncate_text(Field::Phone, text, MAX_PHONE_LENGTH)),
        category: category
            .or_else(|| infer_category(&name))
            .unwrap_or(Category::Other),
        tags: read_tags(row),
        hazards: read_hazards(row, default_hazards),
        capacity: row.parse_cell(Field::Capacity, parse_capacity),
        accommodation: read_accommodation(row),
        flood_prone: read_flood_prone(row),
        status: status.unwrap_or(ShelterStatus::Verified),
        operating_status: read_registry_status(row, &name),
        name,
    })
}

fn read_name(row: &mut RowReader) -> Result<String, String> {
    let name = row.get_text(Field::Name).ok_or("no name")?;
    if name.chars().count() < MIN_NAME_LENGTH {
        return Err(format!(
            "name \"{name}\" is shorter than {MIN_NAME_LENGTH} characters"
        ));
    }
    Ok(row.truncate_text(Field::Name, name, MAX_NAME_LENGTH))
}

fn read_description(row: &mut RowReader) -> String {
    let cell = row.get_cell(Field::Description).unwrap_or_default();
    let text = cell.trim().lines().map(clean_text).join("\n");
    row.truncate_text(Field::Description, text, MAX_DESCRIPTION_LENGTH)
}

fn read_address(row: &RowReader) -> Option<String> {
    let street = row
        .get_text(Field::Address)
        .or_else(|| read_location_address(row));
    let city = row.get_text(Field::City);
    if street.is_none() && city.is_none() {
        return None;
    }
    let address = [street, city, row.get_text(Field::State)]
        .into_iter()
        .flatten()
        .join(", ");
    Some(match row.get_text(Field::Zip) {
        Some(zip) => format!("{address} {}", trim_zero_fraction(&zip)),
        None => address,
    })
}

fn read_tags(row: &mut RowReader) -> Vec<String> {
    let listed = row.get_text(Field::Tags).unwrap_or_default().to_lowercase();
    let usage_tags: &[&str] = match row
        .get_cell(Field::FacilityUsage)
        .map(normalize_key)
        .as_deref()
    {
        Some("evac") => &["evacuation"],
        Some("post") => &["after the event"],
        Some("both") => &["evacuation", "after the event"],
        _ => &[],
    };
    let has_special_needs = row.parse_cell(Field::SpecialNeeds, parse_special_needs) == Some(true);
    let mut tags = split_list(&listed)
        .chain(usage_tags.iter().copied())
        .chain(has_special_needs.then_some("special needs"))
        .unique()
        .map(|tag| row.truncate_text(Field::Tags, tag.to_owned(), MAX_TAG_LENGTH))
        .collect_vec();
    if tags.len() > MAX_TAG_COUNT {
        let excess = tags.split_off(MAX_TAG_COUNT).join(", ");
        row.add_warning(
            Field::Tags,
            &excess,
            &format!("at most {MAX_TAG_COUNT} tags"),
        );
    }
    tags
}

fn read_hazards(row: &mut RowReader, default_hazards: &[Hazard]) -> Vec<Hazard> {
    let Some(listed) = row.get_text(Field::Hazards) else {
        return default_hazards.iter().copied().unique().collect();
    };
    let mut hazards = Vec::new();
    for item in split_list(&listed) {
        match find_variant(item) {
            Some(hazard) => hazards.push(hazard),
            None => row.add_warning(Field::Hazards, item, "a hazard"),
        }
    }
    hazards.into_iter().unique().collect()
}

fn read_accommodation(row: &mut RowReader) -> Accommodation {
    // A building that fails the ADA standard may still admit a wheelchair, so only "yes" counts.
    let ada_compliant = row
        .parse_cell(Field::AdaCompliant, parse_boolean)
        .filter(|&value| value);
    let serves_medical_needs = row
        .get_cell(Field::PopulationCode)
        .is_some_and(|code| normalize_key(code).contains("medical"));
    Accommodation {
        water: row.parse_cell(Field::Water, parse_boolean),
        food: row.parse_cell(Field::Food, parse_boolean),
        beds: row.parse_cell(Field::Beds, parse_boolean),
        accessible: row
            .parse_cell(Field::Accessible, parse_boolean)
            .or(ada_compliant),
        pets: row.parse_cell(Field::Pets, parse_pets),
        medical: row
            .parse_cell(Field::Medical, parse_boolean)
            .or(serves_medical_needs.then_some(true)),
        power: row.parse_cell(Field::Power, parse_boolean),
    }
}

/// True when any flood column says yes, and false only when all of them say no.
fn read_flood_prone(row: &mut RowReader) -> Option<bool> {
    let columns = row.columns;
    let answers = [Field::FloodProne, Field::SurgeArea]
        .into_iter()
        .filter(|&field| columns.has(field))
        .map(|field| row.parse_cell(field, parse_boolean))
        .collect_vec();
    if answers.contains(&Some(true)) {
        Some(true)
    } else {
        answers.into_iter().all_equal_value().ok().flatten()
    }
}

/// A registry's `CLOSED` means "not activated", so only a retired facility is closed.
fn read_registry_status(row: &RowReader, name: &str) -> OperatingStatus {
    let code = row.get_cell(Field::RegistryStatus).map(normalize_key);
    if code.as_deref() == Some("inactive") || is_marked_retired(name) {
        OperatingStatus::Closed
    } else {
        OperatingStatus::Standby
    }
}
