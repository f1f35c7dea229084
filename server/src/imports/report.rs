//! The outcome of an import, as the operator reads it.

use std::fmt::{self, Display, Formatter};

#[derive(Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct RowNotice {
    /// The row as a spreadsheet numbers it, or the position in a JSON array, from 1.
    pub row_number: usize,
    pub message: String,
}

impl RowNotice {
    pub fn new(row_number: usize, message: String) -> Self {
        Self {
            row_number,
            message,
        }
    }
}

impl Display for RowNotice {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        write!(formatter, "row {}: {}", self.row_number, self.message)
    }
}

#[derive(Debug)]
pub struct ImportReport {
    pub source: String,
    pub created_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    /// Shelters that were closed because the feed no longer lists them.
    pub closed_count: u64,
    pub skipped: Vec<RowNotice>,
    pub warnings: Vec<RowNotice>,
}

impl Display for ImportReport {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        for notice in &self.warnings {
            writeln!(formatter, "Warning, {notice}")?;
        }
        for notice in &self.skipped {
            writeln!(formatter, "Skipped {notice}")?;
        }
        write!(
            formatter,
            "Source \"{}\": {} created, {} updated, {} unchanged, {} skipped",
            self.source,
            self.created_count,
            self.updated_count,
            self.unchanged_count,
            self.skipped.len()
        )
    }
}
