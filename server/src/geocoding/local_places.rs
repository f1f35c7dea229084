//! Stores the streets, addresses and neighborhoods of a map extract.

use geo::{Centroid, Distance, Euclidean, MultiPoint, Point};
use itertools::Itertools;
use rstar::RTree;
use rstar::primitives::GeomWithData;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;

use super::gazetteer::read_gazetteer;
use super::model::PlaceKind;
use super::sync::IndexEvent;
use crate::events::publish_event;

const BATCH_SIZE: usize = 5000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "local_place_kind", rename_all = "snake_case")]
pub enum LocalPlaceKind {
    Street,
    Neighborhood,
    Address,
}

#[derive(Clone, Debug, PartialEq, Serialize)]
pub struct LocalPlace {
    pub kind: LocalPlaceKind,
    /// For an address, the name of its street.
    pub name: String,
    /// Set for an address only.
    pub house_number: Option<String>,
    pub lat: f64,
    pub lon: f64,
}

#[derive(Serialize)]
struct LocatedPlace<'a> {
    #[serde(flatten)]
    place: LocalPlace,
    locality: &'a str,
}

type LocalityTree = RTree<GeomWithData<[f64; 2], String>>;

/// Replaces all earlier places. The parts of a street within one locality become one place.
pub async fn replace_local_places(
    connection: &mut PgConnection,
    places: &[LocalPlace],
) -> sqlx::Result<()> {
    let localities = build_locality_tree(places);
    let rows = merge_places(places, &localities);

    sqlx::query!("DELETE FROM local_places")
        .execute(&mut *connection)
        .await?;
    for batch in rows.chunks(BATCH_SIZE) {
        sqlx::query!(
            "INSERT INTO local_places (kind, name, house_number, locality, lat, lon)
             SELECT kind, name, lower(house_number), locality, lat, lon
             FROM jsonb_populate_recordset(NULL::local_places, $1)",
            Json(batch) as _
        )
        .execute(&mut *connection)
        .await?;
    }
    publish_event(connection, &IndexEvent::LocalPlacesChanged).await
}

/// ZIP codes in the USA, since they carry the postal city, and cities elsewhere.
fn build_locality_tree(places: &[LocalPlace]) -> LocalityTree {
    let Some((south, north)) = places.iter().map(|place| place.lat).minmax().into_option() else {
        return RTree::new();
    };
    let localities = read_gazetteer()
        .filter(|row| (south - 1.0..north + 1.0).contains(&row.lat))
        .filter_map(|row| {
            let label = match row.kind {
                PlaceKind::Zip => row.locality,
                _ if row.in_usa => return None,
                _ => row.name,
            };
            Some(GeomWithData::new([row.lon, row.lat], label))
        });
    RTree::bulk_load(localities.collect())
}

fn merge_places<'a>(places: &[LocalPlace], localities: &'a LocalityTree) -> Vec<LocatedPlace<'a>> {
    let mut parts = Vec::new();
    for place in places {
        let locality = localities
            .nearest_neighbor([place.lon, place.lat])
            .map_or("", |nearest| &nearest.data);
        let position = Point::new(place.lon, place.lat);
        let name = place.name.as_str();
        parts.push((
            (place.kind, name, place.house_number.as_deref(), locality),
            position,
        ));
        if place.kind == LocalPlaceKind::Address {
            // An address is found through its street, which the extract may not have as a way.
            parts.push(((LocalPlaceKind::Street, name, None, locality), position));
        }
    }

    let groups = parts.into_iter().into_group_map().into_iter();
    groups
        .filter_map(|((kind, name, house_number, locality), positions)| {
            let (lon, lat) = find_most_central(positions.into())?.x_y();
            let house_number = house_number.map(str::to_owned);
            Some(LocatedPlace {
                place: LocalPlace {
                    kind,
                    name: name.to_owned(),
                    house_number,
                    lat,
                    lon,
                },
                locality,
            })
        })
        .collect()
}

/// The centroid itself can lie beside a curved street.
fn find_most_central(positions: MultiPoint) -> Option<Point> {
    let centroid = positions.centroid()?;
    let get_distance = |position: &Point| Euclidean.distance(*position, centroid);
    positions
        .into_iter()
        .min_by(|left, right| get_distance(left).total_cmp(&get_distance(right)))
}
