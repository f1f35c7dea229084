//! The `import-shelters` command.

use std::io::{Write, stdout};
use std::path::PathBuf;

use anyhow::{Context, Result, ensure};
use clap::builder::NonEmptyStringValueParser;
use indicatif::{ProgressBar, ProgressStyle};
use itertools::Itertools;
use strum::VariantArray;

use super::columns::ColumnOverride;
use super::dataset::{Dataset, read_dataset};
use super::formats::{parse_table, read_text};
use super::source::infer_source;
use super::store::{ImportMode, store_dataset};
use super::values::find_variant;
use crate::config::DatabaseConfig;
use crate::database::connect_database;
use crate::shelters::model::Hazard;

#[derive(clap::Args)]
pub struct ImportSheltersArgs {
    /// CSV, GeoJSON, a JSON array or ArcGIS JSON, plain or gzipped.
    file: PathBuf,

    /// Name of the data set. The app shows it, and ids are unique within it.
    /// [default: FEMA's name for its exports, else the file name]
    #[arg(long, value_parser = NonEmptyStringValueParser::new())]
    source: Option<String>,

    /// Read a field from a column that is not recognized by name. Repeatable.
    #[arg(long = "map", value_name = "FIELD=COLUMN")]
    column_overrides: Vec<ColumnOverride>,

    /// Comma-separated hazards for the rows that state none.
    #[arg(long, value_delimiter = ',', value_parser = parse_hazard)]
    hazards: Vec<Hazard>,

    /// Report what would change, and change nothing.
    #[arg(long)]
    dry_run: bool,

    #[command(flatten)]
    database: DatabaseConfig,
}

fn parse_hazard(text: &str) -> Result<Hazard, String> {
    find_variant(text)
        .ok_or_else(|| format!("expected one of {}", Hazard::VARIANTS.iter().join(", ")))
}

pub async fn run_import_shelters(args: ImportSheltersArgs) -> Result<()> {
    let pool = connect_database(&args.database).await?;
    eprintln!("Reading the file");
    let dataset =
        read_file(&args).with_context(|| format!("cannot import {}", args.file.display()))?;
    let source = match args.source {
        Some(source) => source,
        None => infer_source(&pool, &dataset, &args.file).await?,
    };
    let is_status_list = dataset.columns.is_fema_export() && dataset.columns.has_status();
    let mode = if is_status_list {
        ImportMode::StatusList
    } else {
        ImportMode::Registry
    };

    eprintln!("Importing {} rows", dataset.records.len());
    let style = ProgressStyle::with_template("{wide_bar} {percent}%, {eta} left")?;
    let progress = ProgressBar::no_length().with_style(style);
    let mut transaction = pool.begin().await?;
    let report = store_dataset(&mut transaction, dataset, source, mode, &progress).await?;
    progress.finish_and_clear();

    if args.dry_run {
        transaction.rollback().await?;
        return Ok(writeln!(
            stdout(),
            "{report}\nDry run: nothing was changed"
        )?);
    }
    transaction.commit().await?;
    writeln!(stdout(), "{report}")?;
    // Without fresh statistics the planner can ignore the location index until autovacuum runs.
    sqlx::query!("ANALYZE shelters").execute(&pool).await?;
    Ok(())
}

fn read_file(args: &ImportSheltersArgs) -> Result<Dataset> {
    let text = read_text(&args.file)?;
    let dataset = read_dataset(parse_table(&text, &args.column_overrides)?, &args.hazards)?;
    ensure!(!dataset.records.is_empty(), "the file has no data rows");
    Ok(dataset)
}
