//! CSV and its relatives, with any common delimiter and any title rows above the header.

use std::cmp::Reverse;

use anyhow::{Context, Result, ensure};
use csv::{ReaderBuilder, StringRecord};

use super::{Row, Table};
use crate::imports::columns::{ColumnMap, ColumnOverride};

const DELIMITERS: [u8; 4] = *b",;\t|";
const MAX_HEADER_ROW_COUNT: usize = 30;
const LINE_BREAKS: [char; 2] = ['\r', '\n'];

pub fn parse_table<'a>(text: &'a str, overrides: &[ColumnOverride]) -> Result<Table<'a>> {
    let (delimiter, header_number, columns) =
        find_header(text, overrides).context("the file has no header row")?;
    columns.validate(overrides)?;

    let column_count = columns.count_columns();
    let rows = read_rows(text, delimiter)
        .filter(move |row| !matches!(row, Ok((number, _)) if *number <= header_number))
        .map(move |row| {
            let (number, cells) = row?;
            Ok(Row {
                number,
                cells: check_cell_count(cells, column_count),
            })
        });
    Ok(Table {
        columns,
        rows: Box::new(rows),
    })
}

/// The delimiter and the leading row that together name the most fields.
fn find_header(text: &str, overrides: &[ColumnOverride]) -> Option<(u8, usize, ColumnMap)> {
    DELIMITERS
        .into_iter()
        .flat_map(|delimiter| {
            read_rows(text, delimiter)
                .take(MAX_HEADER_ROW_COUNT)
                .flatten()
                .map(move |(number, cells)| {
                    let header = cells.iter().map(str::to_owned).collect();
                    (delimiter, number, ColumnMap::new(header, overrides))
                })
        })
        .min_by_key(|(_, number, columns)| {
            (
                Reverse(columns.count_fields()),
                *number,
                Reverse(columns.count_columns()),
            )
        })
}

/// The rows that are not blank, numbered as a spreadsheet numbers them.
fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = Result<(usize, StringRecord)>> {
    let mut reader = ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut number = 1;
    let mut previous_end = 0;

    let mut read_row = move || -> Result<Option<(usize, StringRecord)>> {
        let mut cells = StringRecord::new();
        while reader.read_record(&mut cells)? {
            // The reader drops empty lines, so count them in the text before the record.
            let span =
                text[previous_end..reader.position().byte() as usize].trim_end_matches(LINE_BREAKS);
            let source = span.trim_start_matches(LINE_BREAKS);
            let separator = &span[..span.len() - source.len()];
            number += separator
                .matches('\n')
                .count()
                .max(separator.matches('\r').count());
            previous_end += span.len();

            ensure!(
                !source.contains(LINE_BREAKS) || source.matches('"').count().is_multiple_of(2),
                "row {number} opens a quotation mark that is never closed"
            );
            if !cells.as_slice().trim().is_empty() {
                return Ok(Some((number, cells)));
            }
        }
        Ok(None)
    };
    std::iter::from_fn(move || read_row().transpose())
}

/// Values past the last column mean that an unquoted delimiter has shifted the cells.
fn check_cell_count(cells: StringRecord, column_count: usize) -> Result<StringRecord, String> {
    if cells
        .iter()
        .skip(column_count)
        .all(|cell| cell.trim().is_empty())
    {
        return Ok(cells);
    }
    Err(format!(
        "{} cells under {column_count} columns; put quotation marks around values that contain the delimiter",
        cells.len()
    ))
}
