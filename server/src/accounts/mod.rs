mod config;

pub use config::AccountsConfig;

pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub struct AccountService;

impl AccountService {
    pub async fn start(
        _context: &crate::context::Context,
    ) -> anyhow::Result<actix_web::web::Data<Self>> {
        Ok(actix_web::web::Data::new(Self))
    }
}

#[derive(clap::Args)]
pub struct SetRoleArgs {
    #[command(flatten)]
    pub database: crate::config::DatabaseConfig,
}

pub async fn run_set_role(_args: SetRoleArgs) -> anyhow::Result<()> {
    anyhow::bail!("this command is not implemented")
}
