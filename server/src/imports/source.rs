//! Names the data set that a file belongs to. Ids are unique only within a source.

use std::path::Path;

use anyhow::{Result, bail};
use sqlx::PgPool;

use super::dataset::Dataset;

pub const FEMA_SOURCE: &str = "FEMA National Shelter System";

/// The source of a file that was imported without `--source`.
pub async fn infer_source(pool: &PgPool, dataset: &Dataset, path: &Path) -> Result<String> {
    if dataset.columns.is_fema_export() {
        return Ok(FEMA_SOURCE.to_owned());
    }
    if dataset.columns.has_coordinates() {
        return Ok(path
            .file_prefix()
            .unwrap_or_default()
            .to_string_lossy()
            .into_owned());
    }

    let source_ids: Vec<&str> = dataset
        .records
        .iter()
        .map(|record| record.source_id.as_str())
        .collect();
    let sources = sqlx::query_scalar!(
        r#"SELECT DISTINCT source AS "source!" FROM shelters WHERE source_id = ANY($1) ORDER BY 1"#,
        source_ids as _
    )
    .fetch_all(pool)
    .await?;
    match sources.as_slice() {
        [source] => Ok(source.clone()),
        [] => bail!("the file has no coordinates, and none of its ids belongs to a known shelter"),
        _ => bail!("the file's ids occur in the sources {sources:?}; choose one with --source"),
    }
}
