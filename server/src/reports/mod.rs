//! Reports about shelters, and the automatic hiding that they trigger.

mod auto_hide;
mod handlers;
mod model;
mod queries;
mod settlement;

use utoipa_actix_web::service_config::ServiceConfig;

pub use model::{ReportReason, ReportState};
pub use settlement::{exclude_reporters, resolve_reports_with_reason, settle_reports};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::report_shelter)
        .service(handlers::update_report)
        .service(handlers::delete_report);
}
