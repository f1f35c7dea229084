//! NWS alerts: the national poll, event tracking and matching by location.

mod areas;
mod cells;
mod classification;
mod config;
mod coverage;
mod errors;
mod event_types;
mod feed_status;
mod geometry;
mod handlers;
mod ingest;
mod jobs;
mod message;
pub mod model;
mod nws;
mod outline;
mod point_fallback;
mod poll;
mod queries;
mod service;
mod tracking;
mod zones;

use serde::{Deserialize, Serialize};
use utoipa_actix_web::service_config::ServiceConfig;

pub use config::AlertsConfig;
pub use event_types::resolve_event_type;
pub use service::AlertService;

#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum AlertEvent {
    /// An alert was added or ended, its area changed, or the feed is or was stale.
    AlertsChanged,
}

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_alerts)
        .service(handlers::get_alert);
}
