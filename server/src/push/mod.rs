pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub fn start_jobs(_context: &crate::context::Context) -> anyhow::Result<()> {
    Ok(())
}
