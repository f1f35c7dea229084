//! Whether a shelter is open now: the status that owners and moderators set, and arrival reports.

mod arrivals;
mod bulk_close;
mod handlers;
mod model;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use arrivals::start_arrival_purge;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::set_operating_status)
        .service(handlers::confirm_operating_status)
        .service(bulk_close::list_open_shelters)
        .service(bulk_close::close_shelters)
        .configure(arrivals::register_routes);
}
