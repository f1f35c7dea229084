//! The reads behind the alert endpoints.

use geo::Rect;
use sqlx::PgPool;

use super::model::{Alert, AlertDetail};

pub struct AreaPart {
    pub alert_id: String,
    pub geojson: String,
}

pub async fn list_active_area_parts(pool: &PgPool, bounds: Rect) -> sqlx::Result<Vec<AreaPart>> {
    sqlx::query_as!(
        AreaPart,
        r#"SELECT id AS "alert_id!", ST_AsGeoJSON(geometry) AS "geojson!"
           FROM active_alert_areas
           WHERE geometry && ST_MakeEnvelope($1, $2, $3, $4, 4326)"#,
        bounds.min().x,
        bounds.min().y,
        bounds.max().x,
        bounds.max().y,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_active_alerts_by_id(pool: &PgPool, ids: &[String]) -> sqlx::Result<Vec<Alert>> {
    let active_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM active_alerts WHERE id = ANY ($1)"#,
        ids
    )
    .fetch_all(pool)
    .await?;
    list_alerts_by_id(pool, &active_ids).await
}

/// Returns the alerts with `ids`, most urgent first.
pub async fn list_alerts_by_id(pool: &PgPool, ids: &[String]) -> sqlx::Result<Vec<Alert>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        Alert,
        r#"SELECT id, event_id, event, event_type, severity AS "severity: _", headline, description,
                  instruction, area_desc, sender_name, language, effective_at AS effective,
                  onset_at AS onset, expires_at AS expires, fetched_at, hazard AS "hazard: _",
                  protective_action AS "protective_action: _", urgency AS "urgency: _", rank,
                  is_emergency, bypasses_hazard_filter, outline AS "area: _",
                  CASE WHEN polygon IS NULL THEN 'zones' ELSE 'polygon' END AS "area_source!: _"
           FROM alerts
           WHERE id = ANY ($1)
           ORDER BY rank DESC, sent_at DESC, id"#,
        ids,
    )
    .fetch_all(pool)
    .await
}

pub async fn find_alert_detail(pool: &PgPool, id: &str) -> sqlx::Result<Option<AlertDetail>> {
    // The message itself, else a later one about its event in the same zones, else one that
    // references it.
    let active_id = sqlx::query_scalar!(
        r#"SELECT active.id AS "id!"
           FROM alerts requested
           JOIN active_alerts active ON active.reference_ids @> ARRAY[requested.id] OR (
               active.event_id = requested.event_id
               AND active.sent_at >= requested.sent_at
               AND (active.zone_keys && requested.zone_keys OR requested.zone_keys = '{}')
           )
           WHERE requested.id = $1 AND requested.kind = 'active'
           ORDER BY active.id = requested.id DESC, active.rank DESC, active.sent_at DESC
           LIMIT 1"#,
        id,
    )
    .fetch_optional(pool)
    .await?;

    let is_active = active_id.is_some();
    let alert = list_alerts_by_id(pool, &[active_id.unwrap_or_else(|| id.to_owned())])
        .await?
        .pop();
    Ok(alert.map(|alert| AlertDetail { alert, is_active }))
}
