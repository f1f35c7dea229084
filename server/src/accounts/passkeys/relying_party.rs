//! The origins from which the server accepts passkey ceremonies.

use std::str::FromStr;

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use hex::FromHex;
use itertools::Itertools;
use url::Url;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::accounts::AccountsConfig;

/// The SHA-256 digest of an Android signing certificate.
#[derive(Clone, Debug)]
pub struct CertificateFingerprint([u8; 32]);

impl FromStr for CertificateFingerprint {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        FromHex::from_hex(text.trim().replace(':', ""))
            .map(Self)
            .map_err(|_| "expected 32 bytes in hexadecimal, with or without colons")
    }
}

impl CertificateFingerprint {
    /// The format of `keytool` and of `assetlinks.json`.
    pub fn to_colon_separated(&self) -> String {
        self.0.iter().map(|byte| format!("{byte:02X}")).join(":")
    }

    /// The origin that Android reports for an app signed with this certificate.
    fn to_origin(&self) -> Result<Url, url::ParseError> {
        format!(
            "android:apk-key-hash:{}",
            BASE64_URL_SAFE_NO_PAD.encode(self.0)
        )
        .parse()
    }
}

/// Returns `None` when the first origin is an IP address, which WebAuthn does not permit.
pub fn build_relying_party(
    config: &AccountsConfig,
    public_url: &Url,
) -> anyhow::Result<Option<Webauthn>> {
    let primary_origin = config.passkey_origins.first().unwrap_or(public_url);
    let Some(domain) = primary_origin.domain() else {
        tracing::warn!("passkeys are disabled: set PUBLIC_URL or PASSKEY_ORIGINS to a domain name");
        return Ok(None);
    };

    // iOS reports the domain without a port, whatever the server's own origin is.
    let mut origins = vec![format!("https://{domain}").parse()?];
    origins.extend(config.passkey_origins.iter().cloned());
    for fingerprint in &config.android_certificate_fingerprints {
        origins.push(fingerprint.to_origin()?);
    }
    let builder = WebauthnBuilder::new(domain, primary_origin)?.rp_name("Nearhaven");
    Ok(Some(
        origins
            .iter()
            .fold(builder, WebauthnBuilder::append_allowed_origin)
            .build()?,
    ))
}
