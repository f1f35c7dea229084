//! Walking and driving routes on a graph built from an OpenStreetMap extract.
//!
//! `import-roads` reads the extract (`osm`), applies each mode's rules (`profiles`) and writes the
//! graphs (`graph`). In the server, `refresher` combines them with `traffic` and `warning_areas`
//! into a `snapshot`, on which `planner` runs the `search` in one of the `workers`.

mod config;
mod errors;
mod graph;
mod handlers;
mod import;
mod model;
mod osm;
mod planner;
mod profiles;
mod refresher;
mod search;
mod service;
mod snapshot;
mod traffic;
mod travel_mode;
mod warning_areas;
mod workers;

pub use config::RoutingConfig;
pub use import::{ImportRoadsArgs, run_import_roads};
pub use service::RouteService;

pub fn register_routes(routes: &mut utoipa_actix_web::service_config::ServiceConfig) {
    routes.service(handlers::get_route);
}
