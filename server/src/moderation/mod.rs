pub fn register_routes(_routes: &mut utoipa_actix_web::service_config::ServiceConfig) {}
