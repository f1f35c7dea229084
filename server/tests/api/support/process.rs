//! The server as a child process.

use std::ops::Deref;
use std::process::ExitStatus;

use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{ApiClient, Settings, wait_for};

pub(super) fn create_command(settings: &Settings) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_nearhaven-server"));
    command.envs(&settings.0).kill_on_drop(true);
    command
}

/// Dereferences to its [`ApiClient`]. The process is killed with this value.
pub struct ServerProcess {
    pub client: ApiClient,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn spawn(settings: &Settings) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut child = create_command(settings)
            .arg("serve")
            .stderr(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let address = wait_for("the server to listen", async || {
            let log = std::fs::read_to_string(&log_file).unwrap();
            assert!(
                child.try_wait().unwrap().is_none(),
                "the server exited: {log}"
            );
            let (_, remainder) = log.split_once("listening address=")?;
            remainder.split_once('\n')?.0.parse().ok()
        })
        .await;
        Self {
            client: ApiClient::new(address),
            child,
            log_file,
        }
    }

    pub fn get_process_id(&self) -> u32 {
        self.child.id().unwrap()
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        let status = Command::new("kill")
            .args(["-TERM", &self.get_process_id().to_string()])
            .status()
            .await
            .unwrap();
        assert!(status.success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        self.child.wait().await.unwrap()
    }
}

impl Deref for ServerProcess {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
