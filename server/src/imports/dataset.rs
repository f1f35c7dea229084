//! Turns the rows of a table into shelter records.

use std::collections::HashMap;

use anyhow::{Result, bail};
use chrono::{DateTime, Utc};
use serde::Serialize;

use super::columns::ColumnMap;
use super::details::{ShelterDetails, list_absent_columns, read_details};
use super::field::{Field, normalize_name};
use super::formats::{Row, Table};
use super::report::RowNotice;
use super::row::RowReader;
use super::values::{
    parse_capacity, parse_count, parse_operating_status, parse_time, trim_zero_fraction,
};
use crate::shelters::model::{Hazard, OperatingStatus};

const MAX_ID_LENGTH: usize = 200;

/// What an official source says about a shelter right now.
#[derive(Debug, Serialize)]
pub struct LiveStatus {
    pub operating_status: OperatingStatus,
    pub occupancy: Option<i32>,
    pub capacity: Option<i32>,
    /// `None` means the time of the import.
    pub confirmed_at: Option<DateTime<Utc>>,
}

#[derive(Debug)]
pub struct Record {
    pub row_number: usize,
    pub source_id: String,
    /// An error holds the reason why the row can only update the status of a known shelter.
    pub details: Result<ShelterDetails, String>,
    pub live_status: Option<LiveStatus>,
}

#[derive(Debug)]
pub struct Dataset {
    pub columns: ColumnMap,
    pub absent_columns: Vec<String>,
    pub records: Vec<Record>,
    pub skipped: Vec<RowNotice>,
    pub warnings: Vec<RowNotice>,
}

/// Fails when the table has rows but none is usable.
pub fn read_dataset(table: Table, default_hazards: &[Hazard]) -> Result<Dataset> {
    let Table { columns, rows } = table;
    let (mut records, mut skipped, mut warnings) = (Vec::new(), Vec::new(), Vec::new());
    let mut row_numbers_by_id = HashMap::new();

    for row in rows {
        let Row { number, cells } = row?;
        let result = cells.and_then(|cells| {
            let mut reader = RowReader::new(&columns, &cells);
            let record = read_record(&mut reader, number, default_hazards)?;
            let first_number = *row_numbers_by_id
                .entry(record.source_id.clone())
                .or_insert(number);
            if first_number != number {
                return Err(format!("repeats the shelter of row {first_number}"));
            }
            warnings.extend(
                reader
                    .warnings
                    .into_iter()
                    .map(|text| RowNotice::new(number, text)),
            );
            Ok(record)
        });
        match result {
            Ok(record) => records.push(record),
            Err(reason) => skipped.push(RowNotice::new(number, reason)),
        }
    }

    if let (true, Some(first)) = (records.is_empty(), skipped.first()) {
        bail!("none of the {} rows is usable; {first}", skipped.len());
    }
    let absent_columns = list_absent_columns(&columns, default_hazards);
    Ok(Dataset {
        columns,
        absent_columns,
        records,
        skipped,
        warnings,
    })
}

fn read_record(
    row: &mut RowReader,
    row_number: usize,
    default_hazards: &[Hazard],
) -> Result<Record, String> {
    let details = read_details(row, default_hazards);
    let live_status = read_live_status(row, details.as_ref().ok());
    let id = row
        .get_text(Field::Id)
        .map(|text| trim_zero_fraction(&text).to_owned());
    if id.as_ref().is_some_and(|id| id.len() > MAX_ID_LENGTH) {
        return Err(format!("id is longer than {MAX_ID_LENGTH} bytes"));
    }
    let source_id = match (id, &details) {
        (Some(id), Ok(_)) => id,
        (Some(id), Err(_)) if live_status.is_some() => id,
        (None, Ok(details)) => derive_source_id(details),
        (None, Err(_)) if !row.columns.has_coordinates() => return Err("no id".to_owned()),
        (Some(_), Err(_)) if !row.columns.has_coordinates() => {
            return Err(row.warnings.pop().unwrap_or_else(|| "no status".to_owned()));
        }
        (_, Err(reason)) => return Err(reason.clone()),
    };
    Ok(Record {
        row_number,
        source_id,
        details,
        live_status,
    })
}

fn read_live_status(row: &mut RowReader, details: Option<&ShelterDetails>) -> Option<LiveStatus> {
    let field = row.columns.get_live_status_field()?;
    Some(LiveStatus {
        operating_status: row.parse_cell(field, parse_operating_status)?,
        occupancy: row.parse_cell(Field::Occupancy, parse_count),
        capacity: match details {
            Some(details) => details.capacity,
            None => row.parse_cell(Field::Capacity, parse_capacity),
        },
        confirmed_at: row.parse_cell(Field::ConfirmedAt, parse_time),
    })
}

/// Identifies a row that has no id by its name and street address, so that corrected coordinates
/// update the shelter, or else by its name and its position to about 100 m.
fn derive_source_id(details: &ShelterDetails) -> String {
    let is_digit = |character: char| character.is_ascii_digit();
    let name = normalize_name(&details.name);
    match details
        .address
        .as_deref()
        .filter(|address| address.starts_with(is_digit))
    {
        // Without the ZIP code, whose leading zeros a spreadsheet drops.
        Some(address) => format!(
            "{name}@{}",
            normalize_name(address).trim_end_matches(is_digit)
        ),
        None => format!("{name}@{:.3},{:.3}", details.lat, details.lon),
    }
}
