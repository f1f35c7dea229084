//! Adding, editing and deleting shelters.

mod duplicates;
mod edit;
mod fields;
mod handlers;
mod patch;
mod queries;
mod similarity;

use utoipa_actix_web::service_config::ServiceConfig;

pub use duplicates::{NearbyShelter, find_nearby_shelters};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_duplicate_shelters)
        .service(handlers::create_shelter)
        .service(handlers::update_shelter)
        .service(handlers::delete_shelter);
}
