//! The moderation queue, moderators' actions and their audit log.

mod content;
mod decisions;
mod errors;
mod log;
mod queue;

use utoipa_actix_web::service_config::ServiceConfig;

pub use errors::review_conflict;
pub use log::{LogEntry, ModerationAction, mail_moderators, record_action};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .configure(queue::register_routes)
        .configure(decisions::register_routes)
        .configure(content::register_routes)
        .configure(log::register_routes);
}
