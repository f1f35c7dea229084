use url::Url;

use super::source::FEMA_SOURCE;

#[derive(clap::Args, Clone, Debug)]
pub struct ImportsConfig {
    /// URL that lists the currently open shelters, such as an ArcGIS layer's query endpoint.
    #[arg(long, env, hide_env_values = true)]
    pub shelter_feed_url: Option<Url>,

    /// Name of the data set whose ids the feed uses.
    #[arg(long, env, default_value = FEMA_SOURCE)]
    pub shelter_feed_source: String,

    /// Seconds between two fetches of the feed.
    #[arg(long, env, default_value_t = 600, value_parser = clap::value_parser!(u64).range(1..))]
    pub shelter_feed_poll_seconds: u64,
}
