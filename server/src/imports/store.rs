//! Writes a data set to the database.

use std::collections::HashSet;

use indicatif::ProgressBar;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::dataset::Dataset;
use super::disputes::{lock_disputed_shelters, mail_automatic_hides};
use super::plan::{Plan, create_plan};
use super::queries;
use super::report::ImportReport;

const BATCH_SIZE: usize = 2000;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum ImportMode {
    /// Adds shelters and updates the details and status of known ones.
    Registry,
    /// Adds shelters and updates only the status of known ones. Lists of open shelters leave most
    /// details blank, which would erase the registry's.
    StatusList,
    /// A status list that is complete, so that a shelter that it no longer has is closed.
    Feed,
}

/// Call inside a transaction.
pub async fn store_dataset(
    connection: &mut PgConnection,
    dataset: Dataset,
    source: String,
    mode: ImportMode,
    progress: &ProgressBar,
) -> anyhow::Result<ImportReport> {
    let Dataset {
        records,
        absent_columns,
        skipped,
        warnings,
        ..
    } = dataset;
    queries::lock_imports(connection).await?;
    let known = queries::list_known_records(connection, &source, &records).await?;
    let new_records = records
        .iter()
        .filter(|record| !known.contains_key(&record.source_id));
    let other_sources = queries::find_other_sources(connection, &source, new_records).await?;
    let plan = create_plan(
        &records,
        &known,
        &other_sources,
        mode == ImportMode::Registry,
    );

    let disputed_ids = lock_disputed_shelters(connection).await?;
    let changed_ids = apply_plan(connection, &plan, &source, &absent_columns, progress).await?;
    let mut closed_count = 0;
    if mode == ImportMode::Feed {
        let new_ids = plan.inserts.iter().map(|insert| insert.id);
        let listed_ids = plan
            .matched_ids
            .iter()
            .copied()
            .chain(new_ids)
            .collect_vec();
        closed_count = queries::close_unlisted_shelters(connection, &source, &listed_ids).await?;
    }
    mail_automatic_hides(connection, &disputed_ids).await?;

    let updated_count = plan
        .matched_ids
        .iter()
        .filter(|id| changed_ids.contains(id))
        .count();
    Ok(ImportReport {
        source,
        created_count: plan.inserts.len(),
        updated_count,
        unchanged_count: plan.matched_ids.len() - updated_count,
        closed_count,
        skipped: skipped.into_iter().merge(plan.skipped).collect(),
        warnings,
    })
}

/// Returns the ids of the shelters that an update changed.
async fn apply_plan(
    connection: &mut PgConnection,
    plan: &Plan<'_>,
    source: &str,
    absent_columns: &[String],
    progress: &ProgressBar,
) -> sqlx::Result<HashSet<Uuid>> {
    progress.set_length((plan.inserts.len() + plan.updates.len() + plan.statuses.len()) as u64);
    let mut changed_ids = HashSet::new();
    for batch in plan.inserts.chunks(BATCH_SIZE) {
        queries::insert_shelters(connection, source, batch).await?;
        progress.inc(batch.len() as u64);
    }
    for batch in plan.updates.chunks(BATCH_SIZE) {
        changed_ids.extend(queries::update_details(connection, batch, absent_columns).await?);
        changed_ids.extend(queries::update_registry_status(connection, batch).await?);
        progress.inc(batch.len() as u64);
    }
    for batch in plan.statuses.chunks(BATCH_SIZE) {
        changed_ids.extend(queries::update_live_status(connection, batch).await?);
        progress.inc(batch.len() as u64);
    }
    Ok(changed_ids)
}
