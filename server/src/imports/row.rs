//! Reads one row's cells by field, and collects a warning for each value that it cannot use.

use csv::StringRecord;

use super::columns::ColumnMap;
use super::field::Field;
use super::values::{Parsed, clean_text, is_unknown};

pub struct RowReader<'a> {
    pub columns: &'a ColumnMap,
    cells: &'a StringRecord,
    pub warnings: Vec<String>,
}

impl<'a> RowReader<'a> {
    pub fn new(columns: &'a ColumnMap, cells: &'a StringRecord) -> Self {
        Self {
            columns,
            cells,
            warnings: Vec::new(),
        }
    }

    /// The cell as written, or `None` when it is absent, blank or a placeholder.
    pub fn get_cell(&self, field: Field) -> Option<&'a str> {
        let cell = self.cells.get(self.columns.get_index(field)?)?;
        (!is_unknown(cell)).then_some(cell)
    }

    /// The cell on one line, without surrounding whitespace.
    pub fn get_text(&self, field: Field) -> Option<String> {
        self.get_cell(field).map(clean_text)
    }

    pub fn parse_cell<T>(&mut self, field: Field, parse: impl Fn(&str) -> Parsed<T>) -> Option<T> {
        let text = self.get_text(field)?;
        parse(&text).unwrap_or_else(|expected| {
            self.add_warning(field, &text, expected);
            None
        })
    }

    pub fn add_warning(&mut self, field: Field, text: &str, expected: &str) {
        let column = self.columns.get_column_name(field);
        self.warnings.push(format!(
            "ignored {column} value \"{text:.60}\": expected {expected}"
        ));
    }

    /// Cuts `text` to `max_length` characters, with a warning when it was longer.
    pub fn truncate_text(&mut self, field: Field, text: String, max_length: usize) -> String {
        if text.chars().count() <= max_length {
            return text;
        }
        self.warnings
            .push(format!("{field} was cut to {max_length} characters"));
        text.chars().take(max_length - 1).chain(['…']).collect()
    }
}
