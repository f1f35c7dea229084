//! The Nearhaven server. `main` and the API tests both start it through [`startup::Application`].

pub mod cli;
pub mod config;
pub mod context;
pub mod coordinates;
pub mod database;
pub mod error;
pub mod events;
pub mod extract;
pub mod http;
pub mod jobs;
pub mod pagination;
pub mod startup;

pub mod accounts;
pub mod alerts;
pub mod contributions;
pub mod feed;
pub mod geocoding;
pub mod imports;
pub mod mail;
pub mod media;
pub mod moderation;
pub mod operating_status;
pub mod push;
pub mod ratings;
pub mod realtime;
pub mod reports;
pub mod routing;
pub mod shelters;
pub mod tips;
