//! The api.weather.gov client and its wire formats.

mod client;
mod feed;
mod vtec;
mod zone_keys;

pub use client::NwsClient;
