//! Actions on one photo, video, comment or account.

mod action;
mod queries;
mod removal;
mod suspension;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(removal::remove_media)
        .service(removal::remove_comment)
        .service(suspension::suspend_user)
        .service(suspension::reinstate_user);
}
