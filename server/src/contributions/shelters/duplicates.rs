//! Searches for shelters that may be the same building. Hidden shelters are never disclosed.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::similarity::are_names_similar;
use crate::shelters::model::ShelterStatus;

const DUPLICATE_RADIUS_METERS: f64 = 30.0;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NearbyShelter {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub address: Option<String>,
    pub status: ShelterStatus,
    pub distance_meters: f64,
    pub has_similar_name: bool,
}

/// Public shelters within 30 m whose name is similar to `name`, nearest first.
pub async fn find_duplicates(
    executor: impl PgExecutor<'_>,
    name: &str,
    lat: f64,
    lon: f64,
) -> sqlx::Result<Vec<NearbyShelter>> {
    let mut shelters =
        find_nearby_shelters(executor, name, lat, lon, DUPLICATE_RADIUS_METERS).await?;
    shelters.retain(|shelter| shelter.has_similar_name);
    Ok(shelters)
}

/// The nearest 100 public shelters within `radius_meters`, each compared with `name`.
pub async fn find_nearby_shelters(
    executor: impl PgExecutor<'_>,
    name: &str,
    lat: f64,
    lon: f64,
    radius_meters: f64,
) -> sqlx::Result<Vec<NearbyShelter>> {
    sqlx::query!(
        r#"SELECT id, name, address, status AS "status: ShelterStatus",
               ST_Distance(location, ST_Point($2, $1, 4326)::geography, false) AS "distance_meters!"
           FROM shelters
           WHERE ST_DWithin(location, ST_Point($2, $1, 4326)::geography, $3, false) AND status <> 'hidden'
           ORDER BY 5, id LIMIT 100"#,
        lat,
        lon,
        radius_meters,
    )
    .map(|row| NearbyShelter {
        id: row.id,
        has_similar_name: are_names_similar(name, &row.name),
        name: row.name,
        address: row.address,
        status: row.status,
        distance_meters: row.distance_meters,
    })
    .fetch_all(executor)
    .await
}
