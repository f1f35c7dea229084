//! The audit log, and the mail that its entries cause.

mod entry;
mod handlers;
mod mail;
mod queries;

use sqlx::PgConnection;
use utoipa_actix_web::service_config::ServiceConfig;

pub use entry::{LogEntry, ModerationAction};
pub use mail::mail_moderators;
pub use queries::{LoggedAction, list_log};

use crate::error::ApiResult;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes.service(handlers::list_moderation_log);
}

/// Logs an action and queues mail to the affected user, both in the action's transaction.
pub async fn record_action(transaction: &mut PgConnection, entry: &LogEntry<'_>) -> ApiResult<()> {
    queries::insert_entry(transaction, entry).await?;
    mail::mail_affected_user(transaction, entry).await
}
