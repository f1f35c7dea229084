use std::num::NonZeroU32;

use clap::Args;
use ipnet::IpNet;

#[derive(Args, Clone, Debug)]
pub struct HttpConfig {
    /// Comma-separated CIDR ranges of reverse proxies whose `X-Forwarded-For` header counts.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// Comma-separated web origins that may call the API. The phone app needs none.
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<String>,

    /// GET requests per client address and replica. The default allows a crowd behind one carrier NAT.
    #[arg(long, env, default_value = "60000")]
    pub read_rate_limit_per_minute: NonZeroU32,

    /// Other requests per client address and replica.
    #[arg(long, env, default_value = "6000")]
    pub write_rate_limit_per_minute: NonZeroU32,

    /// Requests in progress per replica, counted separately for priority reads and for the rest.
    #[arg(long, env, default_value_t = 512)]
    pub max_concurrent_requests: u32,
}
