//! Blocking removes a contributor's entries from the blocker's feed and rating lists.
//! Their shelters stay on the map, because any shelter can be the nearest one.

mod handlers;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_blocked_users)
        .service(handlers::block_user)
        .service(handlers::unblock_user);
}
