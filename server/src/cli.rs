//! The `nearhaven-server` command line.

use clap::Parser;
use tokio::signal::unix::{SignalKind, signal};

use crate::config::{Config, DatabaseConfig};
use crate::startup::{Application, install_crypto_provider};
use crate::{accounts, database, http, imports, routing};

#[derive(Parser)]
#[command(name = "nearhaven-server", version, about)]
pub enum Command {
    /// Serve the HTTP API and run the background jobs.
    Serve(Box<Config>),
    /// Create the database if it is missing, apply migrations and load the tips.
    Migrate(DatabaseConfig),
    /// Import shelters from a CSV, GeoJSON, JSON or ArcGIS JSON file.
    ImportShelters(imports::ImportSheltersArgs),
    /// Build the walking and driving graphs from an OpenStreetMap extract.
    ImportRoads(routing::ImportRoadsArgs),
    /// Set the role of an account.
    SetRole(accounts::SetRoleArgs),
    /// Print the OpenAPI document.
    ExportOpenapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        install_crypto_provider();
        match self {
            Self::Serve(config) => serve_until_signal(*config).await,
            Self::Migrate(config) => database::migrate_database(&config).await,
            Self::ImportShelters(args) => imports::run_import_shelters(args).await,
            Self::ImportRoads(args) => routing::run_import_roads(args).await,
            Self::SetRole(args) => accounts::run_set_role(args).await,
            Self::ExportOpenapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

async fn serve_until_signal(config: Config) -> anyhow::Result<()> {
    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let application = Application::build(config).await?;
    tracing::info!(address = %application.address, "listening");

    let shutdown = application.context.shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("draining requests and jobs");
        shutdown.cancel();
    });
    application.run_until_shutdown().await
}
