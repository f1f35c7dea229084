use secrecy::{ExposeSecret, SecretString};
use url::Url;

use super::federated::IssuerList;
use super::passkeys::CertificateFingerprint;

const MIN_SECRET_BYTES: usize = 32;

#[derive(clap::Args, Clone, Debug)]
pub struct AccountsConfig {
    /// Key that signs session tokens; at least 32 bytes. Changing it signs everyone out.
    #[arg(long, env, hide_env_values = true)]
    pub session_secret: SecretString,

    /// Accounts that one client address can create in an hour.
    #[arg(long, env, default_value_t = 20)]
    pub sign_up_limit_per_hour: u32,

    /// Comma-separated web origins of passkey ceremonies; defaults to PUBLIC_URL. The first
    /// origin's domain is the relying party id, and changing it invalidates every passkey.
    #[arg(long, env, value_delimiter = ',')]
    pub passkey_origins: Vec<Url>,

    /// Application id of the Android app.
    #[arg(long, env, default_value = "org.nearhaven.app")]
    pub android_package_name: String,

    /// Comma-separated SHA-256 fingerprints of the Android signing certificates, in hexadecimal.
    #[arg(long, env, value_delimiter = ',')]
    pub android_certificate_fingerprints: Vec<CertificateFingerprint>,

    /// Comma-separated iOS app ids, each as `TEAM_ID.BUNDLE_ID`.
    #[arg(long, env, value_delimiter = ',')]
    pub ios_app_ids: Vec<String>,

    /// JSON array of OpenID Connect issuers: `{id, name, issuer, clientId, iosClientId?}`.
    #[arg(long, env, default_value = "[]")]
    pub oidc_issuers: IssuerList,
}

impl AccountsConfig {
    /// Validated here because a clap value parser would print the rejected secret.
    pub fn get_session_secret(&self) -> anyhow::Result<&[u8]> {
        let secret = self.session_secret.expose_secret().as_bytes();
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "SESSION_SECRET must be at least {MIN_SECRET_BYTES} bytes"
        );
        Ok(secret)
    }
}
