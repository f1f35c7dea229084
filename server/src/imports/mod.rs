//! Imports shelters and their operating status from files and from an official feed.
//!
//! `formats` reads any input as a table, `dataset` turns its rows into records, `plan` matches them
//! to known shelters, and `store` writes them in one transaction.

mod columns;
mod command;
mod config;
mod dataset;
mod details;
mod disputes;
mod facility_name;
mod feed;
mod field;
mod formats;
mod plan;
mod position;
mod queries;
mod report;
mod row;
mod source;
mod store;
mod values;

pub use command::{ImportSheltersArgs, run_import_shelters};
pub use config::ImportsConfig;
pub use feed::start_jobs;
