//! Reads every supported file format into one table shape.

mod delimited;
pub mod json;

use std::fs::File;
use std::io::{BufRead, BufReader, ErrorKind, Read};
use std::path::Path;

use anyhow::{Result, bail, ensure};
use csv::StringRecord;
use encoding_rs_io::DecodeReaderBytes;
use flate2::bufread::MultiGzDecoder;

use super::columns::{ColumnMap, ColumnOverride};

const MAX_TEXT_BYTES: u64 = 512 * 1024 * 1024;
const GZIP_SIGNATURE: &[u8] = b"\x1f\x8b";
const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";

pub struct Row {
    pub number: usize,
    /// An error holds the reason for skipping the row.
    pub cells: Result<StringRecord, String>,
}

pub struct Table<'a> {
    pub columns: ColumnMap,
    /// An error means that the rest of the file cannot be read.
    pub rows: Box<dyn Iterator<Item = Result<Row>> + 'a>,
}

/// Reads a plain or gzipped text file: UTF-8, or UTF-16 with a byte order mark.
pub fn read_text(path: &Path) -> Result<String> {
    let mut file = BufReader::new(File::open(path)?);
    let signature = file.fill_buf()?;
    ensure!(
        !signature.starts_with(ZIP_SIGNATURE),
        "the file is a ZIP archive or an Excel workbook; extract it or save it as CSV UTF-8"
    );
    let bytes: Box<dyn Read> = if signature.starts_with(GZIP_SIGNATURE) {
        Box::new(MultiGzDecoder::new(file))
    } else {
        Box::new(file)
    };

    let mut text = String::new();
    let mut reader = DecodeReaderBytes::new(bytes).take(MAX_TEXT_BYTES);
    let result = reader.read_to_string(&mut text);
    ensure!(
        reader.limit() > 0,
        "the file holds over 512 MiB of text; split it"
    );
    match result {
        Err(error) if error.kind() == ErrorKind::InvalidData => {
            bail!("the file is not UTF-8 text; save it with the UTF-8 encoding")
        }
        result => result?,
    };
    Ok(text)
}

/// Picks the format by content, since agencies' file extensions are unreliable.
pub fn parse_table<'a>(text: &'a str, overrides: &[ColumnOverride]) -> Result<Table<'a>> {
    let text = text.trim_start_matches('\u{feff}');
    ensure!(!text.trim().is_empty(), "the file is empty");
    ensure!(
        !text.trim_start().starts_with('<'),
        "the file is HTML or XML; expected CSV, GeoJSON or JSON"
    );
    if is_json(text) {
        json::create_table(json::parse_document(text)?.features, overrides)
    } else {
        delimited::parse_table(text, overrides)
    }
}

pub fn is_json(text: &str) -> bool {
    text.trim_start().starts_with(['{', '['])
}
