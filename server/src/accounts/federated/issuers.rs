use std::str::FromStr;

use anyhow::ensure;
use itertools::Itertools;
use openidconnect::IssuerUrl;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// An OpenID Connect issuer at which the app is registered as a public client.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct Issuer {
    pub id: String,
    /// The label of the sign-in button.
    pub name: String,
    #[schema(value_type = String)]
    pub issuer: IssuerUrl,
    pub client_id: String,
    /// Replaces `clientId` on iOS, for issuers that register each platform separately.
    #[schema(required)]
    pub ios_client_id: Option<String>,
}

/// The value of `OIDC_ISSUERS`.
#[derive(Clone, Debug)]
pub struct IssuerList(pub Vec<Issuer>);

impl FromStr for IssuerList {
    type Err = anyhow::Error;

    fn from_str(json: &str) -> anyhow::Result<Self> {
        let issuers: Vec<Issuer> = serde_json::from_str(json)?;
        ensure!(
            issuers.iter().map(|issuer| &issuer.id).all_unique(),
            "each id must be unique"
        );
        for Issuer { id, issuer, .. } in &issuers {
            let is_loopback = matches!(
                issuer.url().host_str(),
                Some("localhost" | "127.0.0.1" | "[::1]")
            );
            ensure!(
                issuer.url().scheme() == "https" || is_loopback,
                "the issuer URL of {id} must use https"
            );
        }
        Ok(Self(issuers))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_a_remote_issuer_without_tls() {
        let json =
            r#"[{"id": "a", "name": "A", "issuer": "http://issuer.test", "clientId": "app"}]"#;
        let error = IssuerList::from_str(json).expect_err("the URL uses http");
        assert_eq!(error.to_string(), "the issuer URL of a must use https");
    }
}
