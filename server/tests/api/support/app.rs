//! A real server on a free port, with its own database and data directory.

use std::ops::Deref;
use std::process::Output;
use std::sync::Arc;

use nearhaven_server::context::Context;
use nearhaven_server::startup::Application;
use sqlx::PgPool;
use tempfile::TempDir;

use super::process::create_command;
use super::{ApiClient, ServerProcess, Settings, TestDatabase};

/// The database and data directory that the replicas of one test share.
#[derive(Clone)]
pub struct Deployment {
    pub database: Arc<TestDatabase>,
    pub data_directory: Arc<TempDir>,
    pub settings: Settings,
}

impl Deployment {
    pub async fn create(overrides: &[(&str, &str)]) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        let data_directory = Arc::new(TempDir::new().unwrap());
        let settings = Settings::new(&database.url, data_directory.path()).with(overrides);
        Self {
            database,
            data_directory,
            settings,
        }
    }

    /// Starts a replica inside the test process.
    pub async fn spawn_app(&self) -> TestApp {
        let application = Application::build(self.settings.to_config()).await.unwrap();
        let app = TestApp {
            client: ApiClient::new(application.address),
            context: application.context.clone(),
            pool: self.database.pool.clone(),
            deployment: self.clone(),
        };
        tokio::spawn(application.run_until_shutdown());
        app
    }

    /// Starts a replica as a child process, for tests that signal it or read its log.
    pub async fn spawn_process(&self) -> ServerProcess {
        ServerProcess::spawn(&self.settings).await
    }

    /// Runs `nearhaven-server` with `arguments` and waits for it to exit.
    pub async fn run_command(&self, arguments: &[&str]) -> Output {
        create_command(&self.settings)
            .args(arguments)
            .output()
            .await
            .unwrap()
    }
}

/// Dereferences to its [`ApiClient`].
pub struct TestApp {
    pub client: ApiClient,
    pub context: Context,
    pub pool: PgPool,
    pub deployment: Deployment,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with(&[]).await
    }

    pub async fn spawn_with(overrides: &[(&str, &str)]) -> Self {
        Deployment::create(overrides).await.spawn_app().await
    }
}

impl Deref for TestApp {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.context.shutdown.cancel();
    }
}
