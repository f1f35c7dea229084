mod config;

pub use config::RoutingConfig;

pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct RouteService;

impl RouteService {
    pub async fn start(
        _context: &crate::context::Context,
    ) -> anyhow::Result<actix_web::web::Data<Self>> {
        Ok(actix_web::web::Data::new(Self))
    }
}

#[derive(clap::Args)]
pub struct ImportRoadsArgs {
    #[command(flatten)]
    pub database: crate::config::DatabaseConfig,
}

pub async fn run_import_roads(_args: ImportRoadsArgs) -> anyhow::Result<()> {
    anyhow::bail!("this command is not implemented")
}
