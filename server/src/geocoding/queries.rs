use futures_util::TryStreamExt;
use geo::Point;
use sqlx::PgPool;
use uuid::Uuid;

use super::local_places::LocalPlaceKind;
use super::model::{Place, PlaceKind};

/// The public shelters among `ids`, or all of them.
pub async fn list_shelter_places(pool: &PgPool, ids: Option<&[Uuid]>) -> sqlx::Result<Vec<Place>> {
    sqlx::query!(
        "SELECT id, name, address, lat, lon FROM shelters
         WHERE status <> 'hidden' AND ($1::uuid[] IS NULL OR id = ANY($1))",
        ids
    )
    .fetch(pool)
    .map_ok(|row| Place {
        kind: PlaceKind::Shelter,
        name: row.name,
        locality: extract_locality(row.address.as_deref().unwrap_or_default()).to_owned(),
        position: Point::new(row.lon, row.lat),
        shelter_id: Some(row.id),
    })
    .try_collect()
    .await
}

/// "1 Main St, Hilo, HI 96720" gives "Hilo, HI".
fn extract_locality(address: &str) -> &str {
    let (_street, locality) = address.split_once(',').unwrap_or_default();
    locality
        .trim_end_matches(|character: char| character.is_ascii_digit() || character == '-')
        .trim()
}

pub async fn list_public_shelter_ids(pool: &PgPool, ids: &[Uuid]) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM shelters WHERE id = ANY($1) AND status <> 'hidden'",
        ids
    )
    .fetch_all(pool)
    .await
}

pub async fn list_streets_and_neighborhoods(pool: &PgPool) -> sqlx::Result<Vec<Place>> {
    sqlx::query!(
        r#"SELECT kind AS "kind: LocalPlaceKind", name, locality, lat, lon
           FROM local_places WHERE kind <> 'address' ORDER BY name, locality"#
    )
    .fetch(pool)
    .map_ok(|row| Place {
        kind: if row.kind == LocalPlaceKind::Street {
            PlaceKind::Street
        } else {
            PlaceKind::Neighborhood
        },
        name: row.name,
        locality: row.locality,
        position: Point::new(row.lon, row.lat),
        shelter_id: None,
    })
    .try_collect()
    .await
}

/// The addresses with `house_number` on any of the streets. Each has its street's name.
pub async fn list_addresses(
    pool: &PgPool,
    house_number: &str,
    street_names: &[&str],
) -> sqlx::Result<Vec<Place>> {
    sqlx::query!(
        "SELECT name, locality, lat, lon FROM local_places WHERE house_number = lower($1) AND name = ANY($2)",
        house_number,
        street_names as _
    )
    .fetch(pool)
    .map_ok(|row| Place {
        kind: PlaceKind::Address,
        name: row.name,
        locality: row.locality,
        position: Point::new(row.lon, row.lat),
        shelter_id: None,
    })
    .try_collect()
    .await
}
