//! Background jobs on apalis. A job can run more than once, so every handler is idempotent.

mod maintenance;
mod queue;
mod schedule;
mod worker;

pub use maintenance::start_jobs;
pub use queue::{Job, enqueue_job};
pub use schedule::spawn_recurring_job;
pub use worker::spawn_worker;
