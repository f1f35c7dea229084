#[derive(clap::Args, Clone, Debug)]
pub struct AccountsConfig {
    #[arg(long, env, hide_env_values = true)]
    pub session_secret: secrecy::SecretString,
}
