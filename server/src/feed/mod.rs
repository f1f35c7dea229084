//! The Contribute Feed: the newest community shelters, media and ratings.

mod handlers;
mod model;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes.service(handlers::list_feed);
}
