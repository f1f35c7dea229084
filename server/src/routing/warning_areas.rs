//! The warning polygons that routes should stay out of.

use chrono::{DateTime, Utc};
use geo::{Geometry, MultiPolygon, Rect};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;

/// The hazards that make the roads in a warning's polygon dangerous.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RoadHazard {
    Flood,
    Wildfire,
    Chemical,
}

#[derive(Clone, Debug, PartialEq)]
pub struct WarningArea {
    pub alert_id: String,
    pub event: String,
    pub hazard: RoadHazard,
    pub expires_at: DateTime<Utc>,
    pub geometry: MultiPolygon,
    /// `geometry` as encoded polylines, for display.
    pub outline: Vec<Vec<String>>,
}

pub async fn list_warning_areas(pool: &PgPool, bounds: Rect) -> anyhow::Result<Vec<WarningArea>> {
    let rows = sqlx::query!(
        r#"SELECT alert_id AS "alert_id!", event AS "event!", hazard AS "hazard!: RoadHazard",
                  expires_at AS "expires_at!",
                  ST_AsGeoJSON(geometry)::json AS "geometry!: Json<geojson::Geometry>",
                  (SELECT outline FROM alerts WHERE id = alert_id) AS "outline!: Json<Vec<Vec<String>>>"
           FROM active_warning_areas
           WHERE hazard IN ('flood', 'wildfire', 'chemical')
             AND geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)
           ORDER BY alert_id"#,
        bounds.min().x,
        bounds.min().y,
        bounds.max().x,
        bounds.max().y,
    )
    .fetch_all(pool)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(WarningArea {
                alert_id: row.alert_id,
                event: row.event,
                hazard: row.hazard,
                expires_at: row.expires_at,
                geometry: Geometry::try_from(row.geometry.0)?.try_into()?,
                outline: row.outline.0,
            })
        })
        .collect()
}
