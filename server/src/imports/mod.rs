mod config;

pub use config::ImportsConfig;

pub fn start_jobs(_context: &crate::context::Context) -> anyhow::Result<()> {
    Ok(())
}

#[derive(clap::Args)]
pub struct ImportSheltersArgs {
    #[command(flatten)]
    pub database: crate::config::DatabaseConfig,
}

pub async fn run_import_shelters(_args: ImportSheltersArgs) -> anyhow::Result<()> {
    anyhow::bail!("this command is not implemented")
}
