//! Matches a file's header to fields.

use std::collections::HashMap;
use std::str::FromStr;

use anyhow::{Context, Result, bail, ensure};
use itertools::Itertools;
use strum::VariantArray;

use super::field::{Field, normalize_key};

/// Pairs of latitude and longitude fields, the preferred one first. FEMA's `latitude` and
/// `longitude` attributes are often empty or 0 where its geometry is right.
pub const COORDINATE_FIELDS: [(Field, Field); 3] = [
    (Field::GeometryY, Field::GeometryX),
    (Field::Y, Field::X),
    (Field::Lat, Field::Lon),
];

/// Normalized columns that, beside `shelter_id`, mark an export of FEMA's National Shelter System.
const FEMA_COLUMNS: [&str; 8] = [
    "shelterna",
    "shelterst",
    "shelterstatuscode",
    "evacuationcapacity",
    "postimpactcapacity",
    "facilityusagecode",
    "petaccommodationscode",
    "orgid",
];

/// One `--map FIELD=COLUMN` option.
#[derive(Clone, Debug)]
pub struct ColumnOverride {
    field: Field,
    column: String,
}

impl FromStr for ColumnOverride {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self> {
        let (field, column) = text.split_once('=').context("expected FIELD=COLUMN")?;
        let Ok(field) = normalize_key(field).parse() else {
            bail!(
                "unknown field {field:?}; expected one of {}",
                Field::VARIANTS.iter().join(", ")
            );
        };
        Ok(Self {
            field,
            column: column.to_owned(),
        })
    }
}

/// The column index of each field that a file has.
#[derive(Debug)]
pub struct ColumnMap {
    header: Vec<String>,
    keys: Vec<String>,
    indexes: HashMap<Field, usize>,
}

impl ColumnMap {
    pub fn new(header: Vec<String>, overrides: &[ColumnOverride]) -> Self {
        let keys = header
            .iter()
            .map(|column| normalize_key(column))
            .collect_vec();
        let find_index = |name: &str| keys.iter().position(|key| key == name);
        let explicit: HashMap<Field, usize> = overrides
            .iter()
            .filter_map(|entry| Some((entry.field, find_index(&normalize_key(&entry.column))?)))
            .collect();

        let mut indexes: HashMap<Field, usize> = Field::VARIANTS
            .iter()
            .filter_map(|&field| {
                let index = field
                    .get_column_names()
                    .iter()
                    .find_map(|name| find_index(name))?;
                Some((field, index))
            })
            .filter(|(_, index)| !explicit.values().contains(index))
            .collect();
        if explicit.contains_key(&Field::Lat) || explicit.contains_key(&Field::Location) {
            indexes.remove(&Field::GeometryY);
            indexes.remove(&Field::Y);
        }
        if indexes.contains_key(&Field::RegistryStatus) {
            // In FEMA's registry, `status` is the match code of its address geocoder.
            indexes.remove(&Field::Status);
        }
        indexes.extend(explicit);
        Self {
            header,
            keys,
            indexes,
        }
    }

    /// Fails unless the columns describe shelters or the status of known shelters.
    pub fn validate(&self, overrides: &[ColumnOverride]) -> Result<()> {
        let found = self
            .header
            .iter()
            .map(|column| format!("{column:.40}"))
            .join(", ");
        for ColumnOverride { field, column } in overrides {
            ensure!(
                self.keys.contains(&normalize_key(column)),
                "--map {field}={column}: the file has no such column; its columns are: {found}"
            );
        }
        for &index in self.indexes.values().sorted() {
            let column = &self.header[index];
            let count = self.header.iter().filter(|other| *other == column).count();
            ensure!(
                count == 1,
                "column {column:?} appears {count} times; rename all but one"
            );
        }
        if self.has(Field::Id) && self.has_status() {
            return Ok(());
        }
        ensure!(
            self.has_coordinates(),
            "no latitude and longitude columns among: {found}. Name them with --map lat=COLUMN \
             --map lon=COLUMN, or supply id and status columns to update known shelters"
        );
        ensure!(
            self.has(Field::Name),
            "no name column among: {found}. Name it with --map name=COLUMN"
        );
        Ok(())
    }

    pub fn get_index(&self, field: Field) -> Option<usize> {
        self.indexes.get(&field).copied()
    }

    /// The header text of the column that holds `field`.
    pub fn get_column_name(&self, field: Field) -> &str {
        self.get_index(field)
            .map_or("", |index| self.header[index].trim())
    }

    pub fn count_columns(&self) -> usize {
        self.header.len()
    }

    pub fn count_fields(&self) -> usize {
        self.indexes.len()
    }

    pub fn has(&self, field: Field) -> bool {
        self.indexes.contains_key(&field)
    }

    pub fn has_coordinates(&self) -> bool {
        self.has(Field::Location)
            || COORDINATE_FIELDS
                .iter()
                .any(|&(lat, lon)| self.has(lat) && self.has(lon))
    }

    pub fn has_status(&self) -> bool {
        self.get_live_status_field().is_some()
    }

    /// The field that says whether a shelter is open now. A facility registry has none: its status
    /// column says only whether the facility was activated on the day of the export.
    pub fn get_live_status_field(&self) -> Option<Field> {
        [Field::OperatingStatus, Field::Status]
            .into_iter()
            .chain((!self.has_coordinates()).then_some(Field::RegistryStatus))
            .find(|&field| self.has(field))
    }

    pub fn is_fema_export(&self) -> bool {
        let has_key = |name: &str| self.keys.iter().any(|key| key == name);
        has_key("shelterid") && FEMA_COLUMNS.into_iter().any(has_key)
    }
}
