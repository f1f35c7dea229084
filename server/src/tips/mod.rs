pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}

pub async fn load_tips(_pool: &sqlx::PgPool) -> anyhow::Result<()> {
    Ok(())
}
