//! The test harness and the data builders that several features share.

pub mod accounts;
mod app;
mod client;
mod database;
pub mod media;
pub mod nws;
mod ports;
mod process;
mod real_data;
mod settings;
pub mod shelters;
pub mod socket;
pub mod stalled_request;
mod wait;

pub use app::{Deployment, TestApp};
pub use client::{ApiClient, RequestExt};
pub use database::TestDatabase;
pub use ports::find_free_address;
pub use process::ServerProcess;
pub use real_data::get_real_data_path;
pub use settings::{SESSION_SECRET, Settings};
pub use wait::{wait_for, wait_until};
