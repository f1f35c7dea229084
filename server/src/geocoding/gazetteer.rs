//! The bundled cities and ZIP codes. `server/data/README.md` describes the file.

use std::sync::OnceLock;

use flate2::read::GzDecoder;
use geo::Point;
use serde::Deserialize;

use super::index::{IndexLimits, PlaceIndex};
use super::model::{Place, PlaceKind};
use super::ranking::score_population;

const GAZETTEER: &[u8] = include_bytes!("../../data/gazetteer.csv.gz");
/// A far city can outrank a near one, so no candidate is dropped.
const LIMITS: IndexLimits = IndexLimits {
    min_prefix_length: 2,
    max_candidate_count: usize::MAX,
};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct GazetteerRow {
    pub kind: PlaceKind,
    pub name: String,
    pub locality: String,
    keywords: String,
    pub in_usa: bool,
    pub lat: f64,
    pub lon: f64,
    population: u32,
}

pub fn read_gazetteer() -> impl Iterator<Item = GazetteerRow> {
    csv::Reader::from_reader(GzDecoder::new(GAZETTEER))
        .into_deserialize()
        .map(|row| row.expect("the bundled gazetteer is valid"))
}

/// Built once per process. A caller waits while the build is in progress.
pub async fn get_gazetteer_index() -> anyhow::Result<&'static PlaceIndex> {
    static INDEX: OnceLock<PlaceIndex> = OnceLock::new();
    match INDEX.get() {
        Some(index) => Ok(index),
        None => Ok(tokio::task::spawn_blocking(|| INDEX.get_or_init(build_index)).await?),
    }
}

fn build_index() -> PlaceIndex {
    let mut index = PlaceIndex::new(LIMITS);
    for row in read_gazetteer() {
        let position = Point::new(row.lon, row.lat);
        let place = Place {
            kind: row.kind,
            name: row.name,
            locality: row.locality,
            position,
            shelter_id: None,
        };
        index.insert(
            place,
            &row.keywords,
            score_population(row.population, row.in_usa),
        );
    }
    index
}
