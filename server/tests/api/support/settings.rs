//! Server settings for tests, by environment variable name.

use std::collections::BTreeMap;
use std::path::Path;

use clap::Parser;
use nearhaven_server::cli::Command;
use nearhaven_server::config::Config;

pub const SESSION_SECRET: &str = "test-session-secret-of-at-least-32-bytes";

#[derive(Clone)]
pub struct Settings(pub BTreeMap<String, String>);

impl Settings {
    pub fn new(database_url: &str, data_directory: &Path) -> Self {
        Self(BTreeMap::new()).with(&[
            ("DATABASE_URL", database_url),
            ("DATABASE_POOL_SIZE", "4"),
            ("BIND_ADDRESS", "127.0.0.1:0"),
            ("PUBLIC_URL", "http://localhost"),
            ("SESSION_SECRET", SESSION_SECRET),
            ("DATA_DIRECTORY", data_directory.to_str().unwrap()),
            ("NWS_CONTACT", "operator@example.org"),
            // The discard port on loopback: no test contacts the real service.
            ("NWS_BASE_URL", "http://127.0.0.1:9"),
        ])
    }

    pub fn with(mut self, overrides: &[(&str, &str)]) -> Self {
        self.0.extend(
            overrides
                .iter()
                .map(|(name, value)| (name.to_string(), value.to_string())),
        );
        self
    }

    /// Parses the settings as flags, because tests share the environment of one process.
    pub fn to_config(&self) -> Config {
        let flags = self
            .0
            .iter()
            .map(|(name, value)| format!("--{}={value}", name.to_lowercase().replace('_', "-")));
        let arguments = ["nearhaven-server".to_owned(), "serve".to_owned()]
            .into_iter()
            .chain(flags);
        match Command::try_parse_from(arguments).unwrap() {
            Command::Serve(config) => *config,
            _ => unreachable!("the arguments name the serve command"),
        }
    }
}
