//! Decisions on a shelter: approve, hide, dismiss, restore and merge.

mod apply;
mod handlers;
mod merge;
mod queries;
mod rules;

use utoipa_actix_web::service_config::ServiceConfig;

pub use rules::{Decision, ReviewState};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::approve_shelter)
        .service(handlers::hide_shelter)
        .service(handlers::dismiss_reports)
        .service(handlers::restore_shelter)
        .service(merge::merge_shelter);
}
