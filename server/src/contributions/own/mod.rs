//! My Contributions: the caller's records of each kind, newest first.

mod handlers;
mod model;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_own_shelters)
        .service(handlers::list_own_media)
        .service(handlers::list_own_ratings)
        .service(handlers::list_own_reports)
        .service(handlers::list_own_notices);
}
