//! Settings. Each is an environment variable and a flag of the same name.

use std::net::SocketAddr;
use std::path::PathBuf;

use clap::Args;
use secrecy::SecretString;
use url::Url;

use crate::{accounts, alerts, http, imports, mail, media, realtime, routing};

#[derive(Args, Clone, Debug)]
pub struct DatabaseConfig {
    /// Address of a PostgreSQL database with PostGIS available.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: SecretString,
}

#[derive(Args, Clone, Debug)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// Maximum connections in each of the three pools: priority reads, other requests and jobs.
    #[arg(long, env, default_value_t = 10, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,

    /// `host:port` of the public listener.
    #[arg(long, env)]
    pub bind_address: String,

    /// Origin at which clients reach the server.
    #[arg(long, env)]
    pub public_url: Url,

    /// Directory of the road graph and, without S3, of media files.
    #[arg(long, env)]
    pub data_directory: PathBuf,

    /// `ip:port` of the private Prometheus listener. Metrics are off when unset.
    #[arg(long, env)]
    pub metrics_bind_address: Option<SocketAddr>,

    #[command(flatten)]
    pub http: http::HttpConfig,
    #[command(flatten)]
    pub accounts: accounts::AccountsConfig,
    #[command(flatten)]
    pub alerts: alerts::AlertsConfig,
    #[command(flatten)]
    pub imports: imports::ImportsConfig,
    #[command(flatten)]
    pub mail: mail::MailConfig,
    #[command(flatten)]
    pub media: media::MediaConfig,
    #[command(flatten)]
    pub realtime: realtime::RealtimeConfig,
    #[command(flatten)]
    pub routing: routing::RoutingConfig,
}
