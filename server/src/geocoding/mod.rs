//! Place search over the bundled gazetteer, the imported street names and shelter names.
//!
//! Each replica searches its own in-memory indexes, which follow the database through the event
//! bus. Shelter results are checked against the database, so a hidden one is never returned.

mod gazetteer;
mod geocoder;
mod handlers;
mod index;
mod local_places;
mod model;
mod queries;
mod ranking;
mod sync;
mod typos;
mod words;

use utoipa_actix_web::service_config::ServiceConfig;

pub use geocoder::Geocoder;
pub use local_places::{LocalPlace, LocalPlaceKind, replace_local_places};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes.service(handlers::search_places);
}
