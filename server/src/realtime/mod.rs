mod config;

pub use config::RealtimeConfig;

pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct SocketHub;

impl SocketHub {
    pub async fn start(
        _context: &crate::context::Context,
    ) -> anyhow::Result<actix_web::web::Data<Self>> {
        Ok(actix_web::web::Data::new(Self))
    }
}

pub fn describe_messages() -> utoipa::openapi::OpenApi {
    utoipa::openapi::OpenApi::default()
}
