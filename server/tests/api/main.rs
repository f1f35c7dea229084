//! Tests of the real server over HTTP, each on its own PostgreSQL database.

#![allow(clippy::unwrap_used, reason = "a panic fails the test")]

mod accounts;
mod alerts;
mod authorization;
mod contributions;
mod feed;
mod generated_requests;
mod geocoding;
mod http;
mod imports;
mod jobs;
mod mail;
mod media;
mod moderation;
mod operating_status;
mod operations;
mod push;
mod ratings;
mod realtime;
mod reports;
mod routing;
mod shelters;
mod support;
mod tips;
