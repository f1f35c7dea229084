use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    accounts, alerts, contributions, feed, geocoding, media, moderation, operating_status, push,
    ratings, realtime, reports, routing, shelters, tips,
};

/// Registers every handler, both for serving and for the OpenAPI document.
pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(super::health::get_health)
        .configure(shelters::register_routes)
        .configure(alerts::register_routes)
        .configure(geocoding::register_routes)
        .configure(routing::register_routes)
        .configure(realtime::register_routes)
        .configure(push::register_routes)
        .configure(tips::register_routes)
        .configure(accounts::register_routes)
        .configure(media::register_routes)
        .configure(contributions::register_routes)
        .configure(ratings::register_routes)
        .configure(reports::register_routes)
        .configure(feed::register_routes)
        .configure(operating_status::register_routes)
        .configure(moderation::register_routes);
}
