mod config;

pub use config::MailConfig;

pub fn start_jobs(_context: &crate::context::Context) -> anyhow::Result<()> {
    Ok(())
}
