use std::num::NonZeroUsize;

use super::traffic::SpeedSource;

#[derive(clap::Args, Clone, Debug)]
pub struct RoutingConfig {
    /// Path or http(s) URL of a segment-speed file. Routes have no traffic data when unset.
    #[arg(long, env, hide_env_values = true)]
    pub traffic_speeds_source: Option<SpeedSource>,

    /// Interval between checks of TRAFFIC_SPEEDS_SOURCE.
    #[arg(long, env, default_value_t = 1, value_parser = clap::value_parser!(u32).range(1..))]
    pub traffic_poll_seconds: u32,

    /// Age at which speeds and closures stop applying.
    #[arg(long, env, default_value_t = 900, value_parser = clap::value_parser!(u32).range(1..))]
    pub traffic_max_age_seconds: u32,

    /// Threads that search routes. Defaults to half of the available cores.
    #[arg(long, env)]
    pub route_worker_count: Option<NonZeroUsize>,

    /// Route requests that may wait for a thread. Further requests get status 503.
    #[arg(long, env, default_value = "512")]
    pub route_queue_capacity: NonZeroUsize,
}

impl RoutingConfig {
    pub fn get_worker_count(&self) -> usize {
        let core_count = std::thread::available_parallelism().map_or(1, usize::from);
        self.route_worker_count
            .map_or(core_count.div_ceil(2), usize::from)
    }
}
