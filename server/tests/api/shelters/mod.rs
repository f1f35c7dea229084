mod detail;
mod filters;
mod nearest;
mod pins;

use serde_json::Value;
use sqlx::PgPool;

use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON, ShelterBuilder};
use crate::support::{ApiClient, RequestExt};

/// Requests the nearest list at the builder's default position. `parameters` starts with `&`.
async fn get_nearest(client: &ApiClient, parameters: &str) -> Value {
    client
        .get(&format!(
            "/shelters?lat={DEFAULT_LAT}&lon={DEFAULT_LON}{parameters}"
        ))
        .expect_status(200)
        .await
}

fn list_names(items: &Value) -> Vec<&str> {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item["name"].as_str().unwrap())
        .collect()
}

/// A builder for a shelter `distance_km` north of the default position.
fn build_shelter(name: &str, distance_km: f64) -> ShelterBuilder {
    const KILOMETERS_PER_DEGREE: f64 = 111.195;
    ShelterBuilder::new().name(name).at(
        DEFAULT_LAT + distance_km / KILOMETERS_PER_DEGREE,
        DEFAULT_LON,
    )
}

/// Inserts verified shelters at `(lat, lon)` positions, each named "Shelter INDEX".
async fn insert_shelters_at(pool: &PgPool, positions: &[(f64, f64)]) {
    let (lats, lons): (Vec<f64>, Vec<f64>) = positions.iter().copied().unzip();
    sqlx::query(
        "INSERT INTO shelters (name, lat, lon, status)
         SELECT 'Shelter ' || number - 1, lat, lon, 'verified'
         FROM unnest($1, $2) WITH ORDINALITY AS position (lat, lon, number)",
    )
    .bind(lats)
    .bind(lons)
    .execute(pool)
    .await
    .unwrap();
    sqlx::query("ANALYZE shelters").execute(pool).await.unwrap();
}
