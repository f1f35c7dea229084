//! Star ratings with comments. A database trigger keeps each shelter's average and count.

mod handlers;
mod model;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_ratings)
        .service(handlers::rate_shelter)
        .service(handlers::delete_rating);
}
