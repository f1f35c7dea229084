//! The nearest list: its radius rule and its pages.

use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use uuid::Uuid;

use super::chord::Chord;
use super::filter::ShelterFilter;
use super::queries::{Circle, SortKey, list_nearest};
use super::responses::Shelter;
use crate::coordinates::{Latitude, Longitude};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{decode_cursor, encode_cursor};

const DEFAULT_RADIUS_KM: f64 = 50.0;
const WIDENED_RADIUS_KM: f64 = 200.0;
const MAX_RADIUS_KM: f64 = 500.0;

pub struct NearestSearch<'a> {
    pub lat: Latitude,
    pub lon: Longitude,
    /// `None` searches 50 km and, when that is empty, 200 km.
    pub radius_km: Option<f64>,
    pub filter: &'a ShelterFilter,
    pub cursor: Option<&'a str>,
    pub limit: usize,
}

pub struct NearestPage {
    /// With their distances, ascending.
    pub shelters: Vec<(Chord, Shelter)>,
    pub radius_km: f64,
    pub next_cursor: Option<String>,
}

#[derive(Serialize, Deserialize)]
struct Cursor {
    radius_km: f64,
    /// The bits of the distance, because JSON parsing does not restore every `f64` exactly.
    distance_bits: u64,
    id: Uuid,
}

pub async fn find_nearest_page(
    pool: &PgPool,
    search: &NearestSearch<'_>,
) -> ApiResult<NearestPage> {
    if let Some(cursor) = search.cursor {
        let Cursor {
            radius_km,
            distance_bits,
            id,
        } = decode_cursor(cursor)?;
        return fetch_page(
            pool,
            search,
            radius_km,
            Some((Chord(f64::from_bits(distance_bits)), id)),
        )
        .await;
    }
    let page = fetch_page(
        pool,
        search,
        search.radius_km.unwrap_or(DEFAULT_RADIUS_KM),
        None,
    )
    .await?;
    if page.shelters.is_empty() && search.radius_km.is_none() {
        return fetch_page(pool, search, WIDENED_RADIUS_KM, None).await;
    }
    Ok(page)
}

async fn fetch_page(
    pool: &PgPool,
    search: &NearestSearch<'_>,
    radius_km: f64,
    after: Option<SortKey>,
) -> ApiResult<NearestPage> {
    // Checked here because the radius of a later page comes from the cursor.
    if !(radius_km > 0.0 && radius_km <= MAX_RADIUS_KM) {
        let detail = format!("value must be above 0 and at most {MAX_RADIUS_KM}, got {radius_km}");
        return Err(ApiError::invalid_field("radius", detail));
    }
    let circle = Circle {
        lat: search.lat.degrees(),
        lon: search.lon.degrees(),
        radius_km,
    };
    let mut shelters = list_nearest(pool, &circle, search.filter, after, search.limit + 1).await?;

    let has_next_page = shelters.len() > search.limit;
    shelters.truncate(search.limit);
    let next_cursor = shelters
        .last()
        .filter(|_| has_next_page)
        .map(|(distance, shelter)| {
            encode_cursor(&Cursor {
                radius_km,
                distance_bits: distance.0.to_bits(),
                id: shelter.summary.id,
            })
        });
    Ok(NearestPage {
        shelters,
        radius_km,
        next_cursor,
    })
}
