use std::time::Duration;

use clap::{Args, value_parser};
use url::Url;

#[derive(Args, Clone, Debug)]
pub struct AlertsConfig {
    /// Contact address that NWS requires in the `User-Agent` header.
    #[arg(long, env)]
    pub nws_contact: String,

    /// Origin of the NWS API.
    #[arg(long, env, default_value = "https://api.weather.gov")]
    pub nws_base_url: Url,

    /// Time limit of one request to NWS.
    #[arg(long, env, default_value_t = 25, value_parser = value_parser!(u64).range(1..=300))]
    pub nws_timeout_seconds: u64,

    /// Time between national polls. NWS asks for at least 30.
    #[arg(long, env, default_value_t = 30, value_parser = value_parser!(u64).range(1..=3600))]
    pub alert_poll_seconds: u64,
}

impl AlertsConfig {
    pub fn get_poll_interval(&self) -> Duration {
        Duration::from_secs(self.alert_poll_seconds)
    }

    /// The interval of the jobs that finish a poll's work. NWS allows a retry after 5 seconds.
    pub fn get_follow_up_interval(&self) -> Duration {
        self.get_poll_interval().min(Duration::from_secs(5))
    }
}
