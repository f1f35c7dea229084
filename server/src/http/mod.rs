//! The HTTP layer that all features share: routes, middleware and the OpenAPI document.

mod admission;
mod client_address;
mod conditional;
mod config;
mod health;
mod observation;
mod openapi;
mod prometheus;
mod rejections;
mod routes;

pub use admission::{Admission, admit_request};
pub use client_address::ClientAddress;
pub use conditional::apply_etag;
pub use config::HttpConfig;
pub use observation::observe_request;
pub use openapi::build_openapi;
pub use prometheus::start_metrics_listener;
pub use rejections::register_rejections;
pub use routes::register_routes;
