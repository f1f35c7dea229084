//! The WebSocket, which carries deliveries and change hints. Only this module uses actors.

mod acknowledgements;
mod config;
mod connections;
mod handlers;
mod hints;
mod hub;
mod messages;
mod session;

use utoipa_actix_web::service_config::ServiceConfig;

pub use config::RealtimeConfig;
pub use hub::SocketHub;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes.service(handlers::open_socket);
}
