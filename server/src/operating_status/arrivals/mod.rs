//! What people found on arrival. These reports are shown beside the operating status and never change it.

mod handlers;
mod model;
mod queries;

use std::time::Duration;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::context::Context;
use crate::jobs::spawn_recurring_job;

const PURGE_INTERVAL: Duration = Duration::from_secs(60 * 60);

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::get_arrivals)
        .service(handlers::report_arrival);
}

/// An arrival report says where a user was, so it is deleted once it has expired.
pub fn start_arrival_purge(context: &Context) {
    let pool = context.pools.jobs.clone();
    spawn_recurring_job(
        context,
        "purge_arrival_reports",
        PURGE_INTERVAL,
        move || queries::delete_expired_reports(pool.clone()),
    );
}
