//! Derives each alert's matching area and display outline from its polygon or its zones.

use sqlx::PgConnection;
use sqlx::types::Json;

use super::geometry::parse_area;
use super::outline::encode_outline;

/// Rebuilds those of `alert_ids` that have not ended, and queues them for fan-out.
pub async fn rebuild_areas(
    transaction: &mut PgConnection,
    alert_ids: &[String],
) -> anyhow::Result<()> {
    let alert_ids = sqlx::query_scalar!(
        "UPDATE alerts
         SET needs_fan_out = true,
             has_pending_zones = EXISTS (
                 SELECT FROM alert_required_zones
                 WHERE alert_id = alerts.id AND NOT EXISTS (SELECT FROM alert_zones WHERE key = zone_key)
             )
         WHERE id = ANY ($1) AND kind = 'active' AND NOT is_ended
         RETURNING id",
        alert_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;

    replace_area_parts(transaction, &alert_ids).await?;
    for alert_id in &alert_ids {
        update_outline(transaction, alert_id).await?;
    }
    Ok(())
}

async fn replace_area_parts(
    connection: &mut PgConnection,
    alert_ids: &[String],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM alert_areas WHERE alert_id = ANY ($1)",
        alert_ids
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO alert_areas (alert_id, zone_key, geometry)
         SELECT id, NULL, ST_Subdivide(polygon, 100) FROM alerts WHERE id = ANY ($1)
         UNION ALL
         SELECT alert_id, zone_key, ST_Subdivide(geometry, 100)
         FROM alert_required_zones JOIN alert_zones ON key = zone_key
         WHERE alert_id = ANY ($1)",
        alert_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// An issued polygon is kept exactly. Zones are merged and simplified in proportion to their width
/// and perimeter, which leaves at most a few hundred vertices.
async fn update_outline(connection: &mut PgConnection, alert_id: &str) -> anyhow::Result<()> {
    let geojson = sqlx::query_scalar!(
        "SELECT ST_AsGeoJSON(coalesce(alert.polygon, (
             SELECT ST_Simplify(area, greatest(sqrt(ST_Area(area)) / 100, ST_Perimeter(area) / 1000))
             FROM (
                 SELECT ST_Union(geometry) AS area
                 FROM alert_required_zones JOIN alert_zones ON key = zone_key
                 WHERE alert_id = alert.id AND zone_key <> ALL (alert.ended_zone_keys)
             ) zones
         )))
         FROM alerts alert WHERE id = $1",
        alert_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let area = geojson.as_deref().and_then(parse_area);
    let outline = area
        .as_ref()
        .map(encode_outline)
        .transpose()?
        .unwrap_or_default();
    sqlx::query!(
        "UPDATE alerts SET outline = $2 WHERE id = $1",
        alert_id,
        Json(outline) as _
    )
    .execute(connection)
    .await?;
    Ok(())
}
