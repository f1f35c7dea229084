//! Caches PostGIS's answer per grid cell, so that a crowd in one area costs one query.

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use geo::{BoundingRect, CoordsIter, Intersects, MultiPolygon, Point, Rect};
use itertools::Itertools;
use moka::future::Cache;
use sqlx::PgPool;

use super::geometry::parse_area;
use super::model::Alert;
use super::queries;

const CELL_DEGREES: f64 = 0.5;
const MAX_CACHE_BYTES: u64 = 64 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES: usize = 1024;
/// Only frees the memory of earlier revisions; the revision in the key keeps entries current.
const CACHE_DURATION: Duration = Duration::from_secs(60);

#[derive(PartialEq, Eq, Hash)]
struct CellKey {
    revision: u64,
    checked_at: Option<DateTime<Utc>>,
    column: i32,
    row: i32,
}

/// An active alert with the parts of its area that reach into a cell.
struct CellAlert {
    alert: Arc<Alert>,
    parts: Vec<(Rect, MultiPolygon)>,
}

impl CellAlert {
    fn covers(&self, point: Point) -> bool {
        self.parts
            .iter()
            .any(|(bounds, part)| bounds.intersects(&point) && part.intersects(&point))
    }

    fn estimate_bytes(&self) -> usize {
        let vertex_count: usize = self.parts.iter().map(|(_, part)| part.coords_count()).sum();
        ENTRY_OVERHEAD_BYTES + self.alert.description.len() + vertex_count * size_of::<Point>()
    }
}

pub struct CellCache {
    pool: PgPool,
    cells: Cache<CellKey, Arc<[CellAlert]>>,
}

impl CellCache {
    pub fn new(pool: PgPool) -> Self {
        let cells = Cache::builder()
            .weigher(|_, cell: &Arc<[CellAlert]>| {
                let alert_bytes: usize = cell.iter().map(CellAlert::estimate_bytes).sum();
                u32::try_from(ENTRY_OVERHEAD_BYTES + alert_bytes).unwrap_or(u32::MAX)
            })
            .max_capacity(MAX_CACHE_BYTES)
            .time_to_live(CACHE_DURATION)
            .build();
        Self { pool, cells }
    }

    /// Returns the active alerts at `point`, most urgent first. The caller raises `revision`
    /// whenever alerts change. The result is at least as recent as `checked_at`, even if the event
    /// of that poll has not raised `revision` yet.
    pub async fn list_alerts(
        &self,
        revision: u64,
        checked_at: Option<DateTime<Utc>>,
        point: Point,
    ) -> Result<Vec<Arc<Alert>>, Arc<sqlx::Error>> {
        let [column, row] = [point.x(), point.y()].map(|degrees| (degrees / CELL_DEGREES).floor());
        let key = CellKey {
            revision,
            checked_at,
            column: column as i32,
            row: row as i32,
        };
        let bounds = Rect::new(
            (column * CELL_DEGREES, row * CELL_DEGREES),
            ((column + 1.0) * CELL_DEGREES, (row + 1.0) * CELL_DEGREES),
        );
        let cell = self.cells.try_get_with(key, self.load_cell(bounds)).await?;
        let now = Utc::now();
        Ok(cell
            .iter()
            .filter(|entry| entry.alert.expires > now && entry.covers(point))
            .map(|entry| entry.alert.clone())
            .collect())
    }

    async fn load_cell(&self, bounds: Rect) -> sqlx::Result<Arc<[CellAlert]>> {
        let mut parts_by_id = queries::list_active_area_parts(&self.pool, bounds)
            .await?
            .into_iter()
            .filter_map(|part| {
                let area = parse_area(&part.geojson)?;
                Some((part.alert_id, (area.bounding_rect()?, area)))
            })
            .into_group_map();
        let ids = parts_by_id.keys().cloned().collect_vec();
        let alerts = queries::list_alerts_by_id(&self.pool, &ids).await?;
        Ok(alerts
            .into_iter()
            .map(|alert| CellAlert {
                parts: parts_by_id.remove(&alert.id).unwrap_or_default(),
                alert: Arc::new(alert),
            })
            .collect())
    }
}
