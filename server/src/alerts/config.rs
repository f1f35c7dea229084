#[derive(clap::Args, Clone, Debug)]
pub struct AlertsConfig {
    #[arg(long, env)]
    pub nws_contact: String,
    #[arg(long, env, default_value = "https://api.weather.gov")]
    pub nws_base_url: url::Url,
}
