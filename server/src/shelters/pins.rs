//! The markers of a map viewport.

use sqlx::PgPool;

use super::clusters::{Cell, ClusterCache};
use super::filter::ShelterFilter;
use super::responses::{ShelterCluster, ShelterPin, ShelterPinList};
use super::viewport::{Bounds, CellRange};
use crate::error::ApiResult;

const MAX_PIN_COUNT: usize = 300;

/// Every shelter as a pin or, when there are too many, one marker per grid cell.
pub async fn list_markers(
    pool: &PgPool,
    cache: &ClusterCache,
    bounds: Bounds,
    filter: &ShelterFilter,
) -> ApiResult<ShelterPinList> {
    let pins = query_pins(pool, &[bounds], filter).await?;
    if pins.len() <= MAX_PIN_COUNT {
        return Ok(ShelterPinList {
            pins,
            clusters: Vec::new(),
        });
    }

    let cells = cache
        .list_cells(pool, CellRange::from_bounds(bounds), filter)
        .await?;
    let (single_cells, shared_cells): (Vec<&Cell>, Vec<&Cell>) =
        cells.iter().partition(|cell| cell.count == 1);
    // A cell's only shelter is read again by its position, so that a pin is never a cached one.
    let points: Vec<Bounds> = single_cells
        .into_iter()
        .map(|&Cell { lat, lon, .. }| Bounds {
            south: lat,
            west: lon,
            north: lat,
            east: lon,
        })
        .collect();
    Ok(ShelterPinList {
        pins: query_pins(pool, &points, filter).await?,
        clusters: shared_cells.into_iter().map(create_cluster).collect(),
    })
}

/// Rounds to about a meter, so that the summation order does not change the response's ETag.
fn create_cluster(cell: &Cell) -> ShelterCluster {
    let round_degrees = |degrees: f64| (degrees * 1e5).round() / 1e5;
    ShelterCluster {
        lat: round_degrees(cell.lat),
        lon: round_degrees(cell.lon),
        count: cell.count,
    }
}

/// Returns at most one pin more than `MAX_PIN_COUNT`.
async fn query_pins(
    pool: &PgPool,
    areas: &[Bounds],
    filter: &ShelterFilter,
) -> sqlx::Result<Vec<ShelterPin>> {
    let areas: Vec<Bounds> = areas
        .iter()
        .flat_map(|area| area.split_at_antimeridian())
        .collect();
    let list_edges = |get_edge: fn(&Bounds) -> f64| areas.iter().map(get_edge).collect::<Vec<_>>();
    sqlx::query_as!(
        ShelterPin,
        r#"SELECT id, name, lat, lon, status AS "status: _", disputed,
               get_effective_operating_status(
                   operating_status, operating_status_confirmed_at, occupancy, capacity
               ) AS "operating_status!: _"
           FROM unnest($1::float8[], $2::float8[], $3::float8[], $4::float8[])
               AS area (south, west, north, east),
               -- OFFSET 0 keeps this an index scan per area; as a join it becomes a table scan.
               LATERAL (
                   SELECT * FROM shelters
                   WHERE lat BETWEEN south AND north AND lon BETWEEN west AND east
                     AND matches_shelter_filter(shelters, $5, $6, $7, $8, $9, $10)
                   OFFSET 0
               ) AS pin
           LIMIT $11"#,
        &list_edges(|area| area.south),
        &list_edges(|area| area.west),
        &list_edges(|area| area.north),
        &list_edges(|area| area.east),
        filter.get_hazards() as _,
        filter.get_tags(),
        filter.get_accommodation() as _,
        filter.include_unknown,
        filter.verified_only,
        filter.open_now,
        MAX_PIN_COUNT as i64 + 1,
    )
    .fetch_all(pool)
    .await
}
