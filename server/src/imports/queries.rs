//! The importer's SQL. Each update returns the ids of the shelters that it changed.

use std::collections::HashMap;

use futures_util::TryStreamExt;
use geo::Point;
use itertools::Itertools;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::dataset::Record;
use super::plan::{DetailsChange, KnownRecord, KnownShelter, StatusChange};

/// Makes concurrent imports run one after the other.
pub async fn lock_imports(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext('import_shelters'))")
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn list_known_records(
    connection: &mut PgConnection,
    source: &str,
    records: &[Record],
) -> sqlx::Result<HashMap<String, KnownRecord>> {
    let source_ids = records
        .iter()
        .map(|record| record.source_id.as_str())
        .collect_vec();
    let mut known: HashMap<String, KnownRecord> = sqlx::query!(
        r#"SELECT source_id AS "source_id!", id, name, lat, lon
           FROM shelters WHERE source = $1 AND source_id = ANY($2)"#,
        source,
        source_ids as _,
    )
    .fetch(&mut *connection)
    .map_ok(|row| {
        let shelter = KnownShelter {
            id: row.id,
            name: row.name,
            position: Point::new(row.lon, row.lat),
        };
        (row.source_id, KnownRecord::Shelter(shelter))
    })
    .try_collect()
    .await?;

    let tombstones = sqlx::query!(
        "SELECT source_id, merged_into FROM shelter_tombstones WHERE source = $1",
        source
    )
    .fetch_all(connection)
    .await?;
    known.extend(tombstones.into_iter().map(|row| {
        (
            row.source_id,
            row.merged_into
                .map_or(KnownRecord::Deleted, KnownRecord::MergedInto),
        )
    }));
    Ok(known)
}

/// By row number, the other source that has a shelter of the same name and position.
pub async fn find_other_sources(
    connection: &mut PgConnection,
    source: &str,
    records: impl Iterator<Item = &Record>,
) -> sqlx::Result<HashMap<usize, String>> {
    let (row_numbers, names, lats, lons): (Vec<i64>, Vec<&str>, Vec<f64>, Vec<f64>) = records
        .filter_map(|record| {
            let details = record.details.as_ref().ok()?;
            Some((
                record.row_number as i64,
                details.name.as_str(),
                details.lat,
                details.lon,
            ))
        })
        .multiunzip();
    let rows = sqlx::query!(
        r#"SELECT row_number AS "row_number!", source AS "source!"
           FROM unnest($2::bigint[], $3::text[], $4::float8[], $5::float8[])
               AS record (row_number, name, lat, lon)
           JOIN shelters USING (name, lat, lon)
           WHERE source <> $1"#,
        source,
        &row_numbers,
        names as _,
        &lats,
        &lons,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.row_number as usize, row.source))
        .collect())
}

pub async fn insert_shelters(
    connection: &mut PgConnection,
    source: &str,
    batch: &[DetailsChange<'_>],
) -> sqlx::Result<()> {
    sqlx::query_file!(
        "src/imports/sql/insert_shelters.sql",
        source,
        Json(batch) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_details(
    connection: &mut PgConnection,
    batch: &[DetailsChange<'_>],
    absent_columns: &[String],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_file_scalar!(
        "src/imports/sql/update_details.sql",
        Json(batch) as _,
        absent_columns
    )
    .fetch_all(connection)
    .await
}

pub async fn update_registry_status(
    connection: &mut PgConnection,
    batch: &[DetailsChange<'_>],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_file_scalar!(
        "src/imports/sql/update_registry_status.sql",
        Json(batch) as _
    )
    .fetch_all(connection)
    .await
}

pub async fn update_live_status(
    connection: &mut PgConnection,
    batch: &[StatusChange<'_>],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_file_scalar!("src/imports/sql/update_live_status.sql", Json(batch) as _)
        .fetch_all(connection)
        .await
}

/// Closes the source's shelters that a feed listed as open and that are not among `listed_ids`.
pub async fn close_unlisted_shelters(
    connection: &mut PgConnection,
    source: &str,
    listed_ids: &[Uuid],
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "UPDATE shelters
         SET feed_status = 'closed', feed_open_at = NULL, operating_status = 'closed', occupancy = NULL,
             operating_status_confirmed_at = now(),
             operating_status_source = CASE operating_status
                 WHEN 'closed' THEN operating_status_source ELSE 'feed' END
         WHERE feed_open_at IS NOT NULL AND id <> ALL($2)
           AND (source = $1 OR id IN (SELECT merged_into FROM shelter_tombstones WHERE source = $1))",
        source,
        listed_ids,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}
