use clap::{Args, value_parser};

#[derive(Args, Clone, Debug)]
pub struct RealtimeConfig {
    /// Open WebSockets per replica. Keep it below the process's limit on open files.
    #[arg(long, env, default_value_t = 20_000)]
    pub max_sockets: u32,

    /// Time between heartbeats. A socket that has not answered one by the next is closed.
    #[arg(long, env, default_value_t = 25, value_parser = value_parser!(u64).range(1..=300))]
    pub socket_heartbeat_seconds: u64,
}
