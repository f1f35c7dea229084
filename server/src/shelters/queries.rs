//! Queries that return whole shelters.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::chord::Chord;
use super::filter::ShelterFilter;
use super::model::{
    Accommodation, Category, Hazard, OperatingStatus, OperatingStatusSource, ShelterStatus,
};
use super::responses::{Shelter, ShelterSummary};

/// A shelter's sort key in the nearest list: its distance, then its id.
pub type SortKey = (Chord, Uuid);

pub struct Circle {
    pub lat: f64,
    pub lon: f64,
    pub radius_km: f64,
}

/// Returns the shelter whatever its status; the caller decides who may see a hidden one.
pub async fn find_shelter(
    executor: impl PgExecutor<'_>,
    id: Uuid,
) -> sqlx::Result<Option<Shelter>> {
    let row = sqlx::query_file_as!(ShelterRow, "src/shelters/sql/find_shelter.sql", id)
        .fetch_optional(executor)
        .await?;
    Ok(row.map(Shelter::from))
}

/// Returns the shelter that `duplicate_id` was merged into, if it was.
pub async fn find_survivor_id(
    executor: impl PgExecutor<'_>,
    duplicate_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT survivor_id FROM shelter_redirects WHERE duplicate_id = $1",
        duplicate_id
    )
    .fetch_optional(executor)
    .await
}

/// The first `limit` public shelters that sort after `after`, with their distances.
pub async fn list_nearest(
    executor: impl PgExecutor<'_>,
    circle: &Circle,
    filter: &ShelterFilter,
    after: Option<SortKey>,
    limit: usize,
) -> sqlx::Result<Vec<(Chord, Shelter)>> {
    let (after_chord, after_id) = after.map(|(chord, id)| (chord.0, id)).unzip();
    let mut rows = sqlx::query_file_as!(
        ShelterRow,
        "src/shelters/sql/list_nearest.sql",
        circle.lat,
        circle.lon,
        Chord::from_meters(circle.radius_km * 1000.0).0,
        after_chord,
        after_id,
        filter.get_hazards() as _,
        filter.get_tags(),
        filter.get_accommodation() as _,
        filter.include_unknown,
        filter.verified_only,
        filter.open_now,
        limit as i64,
    )
    .fetch_all(executor)
    .await?;
    rows.sort_by(|left, right| {
        left.chord
            .total_cmp(&right.chord)
            .then(left.id.cmp(&right.id))
    });
    Ok(rows
        .into_iter()
        .take(limit)
        .map(|row| (Chord(row.chord), row.into()))
        .collect())
}

struct ShelterRow {
    id: Uuid,
    owner_id: Option<Uuid>,
    name: String,
    description: String,
    lat: f64,
    lon: f64,
    address: Option<String>,
    phone: Option<String>,
    category: Category,
    tags: Vec<String>,
    hazards: Vec<Hazard>,
    capacity: Option<i32>,
    occupancy: Option<i32>,
    water: Option<bool>,
    food: Option<bool>,
    beds: Option<bool>,
    accessible: Option<bool>,
    pets: Option<bool>,
    medical: Option<bool>,
    power: Option<bool>,
    flood_prone: Option<bool>,
    status: ShelterStatus,
    disputed: bool,
    operating_status: OperatingStatus,
    reported_operating_status: OperatingStatus,
    operating_status_source: Option<OperatingStatusSource>,
    operating_status_confirmed_at: Option<DateTime<Utc>>,
    rating_avg: f64,
    rating_count: i32,
    source: Option<String>,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    chord: f64,
}

impl From<ShelterRow> for Shelter {
    fn from(row: ShelterRow) -> Self {
        Self {
            summary: ShelterSummary {
                id: row.id,
                name: row.name,
                lat: row.lat,
                lon: row.lon,
                address: row.address,
                phone: row.phone,
                category: row.category,
                tags: row.tags,
                hazards: row.hazards,
                capacity: row.capacity,
                occupancy: row.occupancy,
                accommodation: Accommodation {
                    water: row.water,
                    food: row.food,
                    beds: row.beds,
                    accessible: row.accessible,
                    pets: row.pets,
                    medical: row.medical,
                    power: row.power,
                },
                flood_prone: row.flood_prone,
                status: row.status,
                disputed: row.disputed,
                operating_status: row.operating_status,
                operating_status_confirmed_at: row.operating_status_confirmed_at,
                rating_avg: row.rating_avg,
                rating_count: row.rating_count,
            },
            owner_id: row.owner_id,
            description: row.description,
            source: row.source,
            reported_operating_status: row.reported_operating_status,
            operating_status_source: row.operating_status_source,
            created_at: row.created_at,
            updated_at: row.updated_at,
        }
    }
}
