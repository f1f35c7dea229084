pub mod model;

pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct ShelterService;

impl ShelterService {
    pub async fn start(
        _context: &crate::context::Context,
    ) -> anyhow::Result<actix_web::web::Data<Self>> {
        Ok(actix_web::web::Data::new(Self))
    }
}
