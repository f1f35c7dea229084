//! A private PostgreSQL cluster, which a test may restart without disturbing the others.

use std::os::unix::fs::{MetadataExt, PermissionsExt};
use std::path::PathBuf;
use std::process::Command;

use tempfile::TempDir;

use crate::support::find_free_address;

pub struct PostgresCluster {
    directory: TempDir,
    port: u16,
}

impl PostgresCluster {
    pub fn start() -> Self {
        let directory = TempDir::new().unwrap();
        std::fs::set_permissions(&directory, PermissionsExt::from_mode(0o777)).unwrap();
        let cluster = Self {
            directory,
            port: find_free_address().port(),
        };
        cluster.run_program(
            "initdb",
            &[
                "--auth=trust",
                "--username=postgres",
                "--encoding=UTF8",
                "--no-sync",
            ],
        );
        cluster.run_pg_ctl("start");
        cluster
    }

    pub fn get_url(&self) -> String {
        format!("postgres://postgres@127.0.0.1:{}/nearhaven", self.port)
    }

    /// Aborts every server process, so that the next start runs crash recovery.
    pub fn crash_and_restart(&self) {
        self.run_pg_ctl("restart");
    }

    fn run_pg_ctl(&self, action: &str) {
        let options = format!(
            "--options=-p {} -c listen_addresses=127.0.0.1 -c unix_socket_directories=",
            self.port
        );
        self.run_program(
            "pg_ctl",
            &[action, "--wait", "--mode=immediate", "--log=log", &options],
        );
    }

    fn run_program(&self, name: &str, arguments: &[&str]) {
        // PostgreSQL refuses to run as root.
        let is_root = self.directory.path().metadata().unwrap().uid() == 0;
        let mut command = if is_root {
            let mut command = Command::new("runuser");
            command
                .args(["--user", "postgres", "--"])
                .arg(find_postgres_program(name));
            command
        } else {
            Command::new(find_postgres_program(name))
        };
        let output = command
            .args(arguments)
            .arg("--pgdata=data")
            .current_dir(&self.directory)
            .output()
            .unwrap();
        assert!(output.status.success(), "{name} failed: {output:?}");
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        self.run_pg_ctl("stop");
    }
}

pub fn find_postgres_program(name: &str) -> PathBuf {
    let output = Command::new("pg_config")
        .arg("--bindir")
        .output()
        .expect("pg_config must be on PATH");
    PathBuf::from(String::from_utf8(output.stdout).unwrap().trim()).join(name)
}
