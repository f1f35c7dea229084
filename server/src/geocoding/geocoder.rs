//! Runs a query against every index and merges the results.

use std::sync::LazyLock;

use actix_web::web;
use anyhow::Result;
use geo::Point;
use itertools::Itertools;
use regex::Regex;
use sqlx::PgPool;

use super::gazetteer::get_gazetteer_index;
use super::model::{Match, Place, PlaceKind};
use super::queries::{list_addresses, list_public_shelter_ids};
use super::sync::DatabaseIndexes;
use super::words::split_words;
use crate::context::Context;

const RESULT_LIMIT: usize = 8;
const MAX_WORD_COUNT: usize = 12;
/// An address that exists outranks its street and everything else that matches its words.
const ADDRESS_BONUS: f32 = 100.0;

static TRAILING_ZIP_CODE: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(.*?)\b([0-9]{5})(?:-[0-9]{1,4})?$").expect("the pattern is valid")
});

pub struct Geocoder {
    pool: PgPool,
    indexes: DatabaseIndexes,
}

impl Geocoder {
    pub async fn start(context: &Context) -> Result<web::Data<Self>> {
        // Subscribing first means that no change between the load and the subscription is lost.
        let subscription = context.events.subscribe();
        let geocoder = web::Data::new(Self {
            pool: context.pools.requests.clone(),
            indexes: DatabaseIndexes::load(context.pools.jobs.clone()).await?,
        });
        let subscriber = geocoder.clone();
        context.spawn_until_shutdown(async move {
            subscriber.indexes.process_events(subscription).await
        });
        // In the background, so that neither startup nor the first search pays for the build.
        context.spawn_until_shutdown(async {
            if let Err(error) = get_gazetteer_index().await {
                tracing::error!("cannot index the gazetteer: {error:#}");
            }
        });
        Ok(geocoder)
    }

    /// The best matches, best first. Places near `origin` rank higher.
    pub(super) async fn search_places(
        &self,
        query: &str,
        origin: Option<Point>,
    ) -> Result<Vec<Place>> {
        for text in list_interpretations(query.trim()) {
            let places = self.search_text(text, origin).await?;
            if !places.is_empty() {
                return Ok(places);
            }
        }
        Ok(Vec::new())
    }

    async fn search_text(&self, text: &str, origin: Option<Point>) -> Result<Vec<Place>> {
        let words = split_query(text);
        let mut matches = get_gazetteer_index()
            .await?
            .search(&words, origin, RESULT_LIMIT);
        matches.extend(
            self.indexes
                .local_places
                .read()
                .search(&words, origin, RESULT_LIMIT),
        );
        matches.extend(
            self.indexes
                .shelters
                .read()
                .places
                .search(&words, origin, RESULT_LIMIT),
        );
        matches.extend(self.search_addresses(text, origin).await?);

        let mut places = matches
            .into_iter()
            .sorted_by(|left, right| right.score.total_cmp(&left.score))
            .map(|found| found.place)
            .take(RESULT_LIMIT)
            .collect_vec();
        let shelter_ids = places
            .iter()
            .filter_map(|place| place.shelter_id)
            .collect_vec();
        if !shelter_ids.is_empty() {
            let public_ids = list_public_shelter_ids(&self.pool, &shelter_ids).await?;
            places.retain(|place| place.shelter_id.is_none_or(|id| public_ids.contains(&id)));
        }
        Ok(places)
    }

    /// For a house number and a street: the address, or the street where the number is not mapped.
    async fn search_addresses(&self, text: &str, origin: Option<Point>) -> Result<Vec<Match>> {
        let starts_with_digit = text.starts_with(|first: char| first.is_ascii_digit());
        let Some((house_number, street)) = text.split_once(' ').filter(|_| starts_with_digit)
        else {
            return Ok(Vec::new());
        };
        let mut streets =
            self.indexes
                .local_places
                .read()
                .search(&split_query(street), origin, RESULT_LIMIT);
        streets.retain(|street| street.place.kind == PlaceKind::Street);
        if streets.is_empty() {
            return Ok(streets);
        }

        let names = streets
            .iter()
            .map(|street| street.place.name.as_str())
            .collect_vec();
        for address in list_addresses(&self.pool, house_number, &names).await? {
            let is_its_street = |street: &&mut Match| {
                street.place.name == address.name && street.place.locality == address.locality
            };
            if let Some(street) = streets.iter_mut().find(is_its_street) {
                street.score += ADDRESS_BONUS;
                street.place = Place {
                    name: format!("{house_number} {}", address.name),
                    ..address
                };
            }
        }
        Ok(streets)
    }
}

fn split_query(text: &str) -> Vec<String> {
    let mut words = split_words(text);
    words.truncate(MAX_WORD_COUNT);
    words
}

/// The texts to try in turn, so that an unmapped address still finds its ZIP code or its city.
fn list_interpretations(query: &str) -> Vec<&str> {
    if let Some(captures) = TRAILING_ZIP_CODE.captures(query) {
        let (_, [text, zip_code]) = captures.extract();
        return vec![text, zip_code];
    }
    let after_street = query
        .split_once(',')
        .filter(|_| query.starts_with(|first: char| first.is_ascii_digit()));
    [Some(query), after_street.map(|(_, locality)| locality)]
        .into_iter()
        .flatten()
        .collect()
}
