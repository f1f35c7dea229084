//! Public reads of shelters. Every row comes from PostgreSQL on each request, so a write through
//! one replica is visible at once through all of them.

mod chord;
mod clusters;
pub mod errors;
mod filter;
mod handlers;
pub mod model;
mod nearest;
mod pins;
mod queries;
mod responses;
mod viewport;

use actix_web::web;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::context::Context;
pub use queries::{find_shelter, find_survivor_id};
pub use responses::{Shelter, ShelterSummary};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_nearest_shelters)
        .service(handlers::list_area_shelters)
        .service(handlers::list_shelter_pins)
        .service(handlers::get_shelter);
}

pub struct ShelterService {
    clusters: clusters::ClusterCache,
}

impl ShelterService {
    pub async fn start(_context: &Context) -> anyhow::Result<web::Data<Self>> {
        Ok(web::Data::new(Self {
            clusters: clusters::ClusterCache::new(),
        }))
    }
}
