//! What awaits a moderator: the queue, and everything needed to review one shelter.

mod item;
mod item_queries;
mod list;
mod list_queries;
mod model;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(list::list_moderation_queue)
        .service(item::get_review_item);
}
