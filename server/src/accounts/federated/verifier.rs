//! Verifies ID tokens against each issuer's published keys.

use std::sync::Arc;
use std::time::{Duration, Instant};

use moka::future::Cache;
use oauth2_reqwest::ReqwestClient;
use openidconnect::core::{
    CoreIdToken, CoreIdTokenClaims, CoreIdTokenVerifier, CoreJsonWebKeySet,
    CoreJwsSigningAlgorithm, CoreProviderMetadata,
};
use openidconnect::{ClaimsVerificationError, ClientId, Nonce, SignatureVerificationError};

use super::{Issuer, IssuerList};
use crate::accounts::errors;
use crate::error::{ApiError, ApiResult};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const KEY_CACHE_LIFETIME: Duration = Duration::from_secs(60 * 60);
/// Keeps tokens with unknown key ids from causing a request to the issuer each.
const MIN_REFETCH_INTERVAL: Duration = Duration::from_secs(2);
const ASYMMETRIC_ALGORITHMS: [CoreJwsSigningAlgorithm; 4] = [
    CoreJwsSigningAlgorithm::RsaSsaPkcs1V15Sha256,
    CoreJwsSigningAlgorithm::RsaSsaPssSha256,
    CoreJwsSigningAlgorithm::EcdsaP256Sha256,
    CoreJwsSigningAlgorithm::EdDsa,
];

struct SigningKeys {
    key_set: CoreJsonWebKeySet,
    fetched_at: Instant,
}

pub struct IdTokenVerifier {
    issuers: Vec<Issuer>,
    http_client: ReqwestClient,
    keys_by_issuer_id: Cache<String, Arc<SigningKeys>>,
}

impl IdTokenVerifier {
    pub fn new(issuers: &IssuerList) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            issuers: issuers.0.clone(),
            http_client: http_client.into(),
            keys_by_issuer_id: Cache::builder().time_to_live(KEY_CACHE_LIFETIME).build(),
        })
    }

    /// Checks the signature, issuer, audience, expiry and nonce, and returns the claims.
    pub async fn verify_id_token(
        &self,
        issuer_id: &str,
        id_token: &str,
        nonce: &Nonce,
    ) -> ApiResult<CoreIdTokenClaims> {
        let issuer = self
            .issuers
            .iter()
            .find(|issuer| issuer.id == issuer_id)
            .ok_or_else(|| {
                ApiError::invalid_field("issuerId", "value must be the id of a configured issuer")
            })?;
        let id_token: CoreIdToken = id_token.parse().map_err(errors::credential_rejected)?;

        let keys = self.load_keys(issuer).await?;
        match verify_claims(issuer, &keys, &id_token, nonce) {
            // The issuer may have rotated its keys.
            Err(ClaimsVerificationError::SignatureVerification(
                SignatureVerificationError::NoMatchingKey,
            )) if keys.fetched_at.elapsed() > MIN_REFETCH_INTERVAL => {
                self.keys_by_issuer_id.invalidate(issuer_id).await;
                verify_claims(issuer, &*self.load_keys(issuer).await?, &id_token, nonce)
            }
            result => result,
        }
        .map_err(errors::credential_rejected)
    }

    async fn load_keys(&self, issuer: &Issuer) -> ApiResult<Arc<SigningKeys>> {
        let fetch_keys = async {
            let metadata =
                CoreProviderMetadata::discover_async(issuer.issuer.clone(), &self.http_client)
                    .await?;
            anyhow::Ok(Arc::new(SigningKeys {
                key_set: metadata.jwks().clone(),
                fetched_at: Instant::now(),
            }))
        };
        self.keys_by_issuer_id
            .try_get_with_by_ref(&issuer.id, fetch_keys)
            .await
            .map_err(|error| {
                tracing::warn!(
                    issuer = issuer.id,
                    "cannot fetch the issuer's keys: {error:#}"
                );
                ApiError::unavailable("the issuer's signing keys are unavailable")
            })
    }
}

fn verify_claims(
    issuer: &Issuer,
    keys: &SigningKeys,
    id_token: &CoreIdToken,
    nonce: &Nonce,
) -> Result<CoreIdTokenClaims, ClaimsVerificationError> {
    let verify_for_client = |client_id: &str| {
        let client_id = ClientId::new(client_id.to_owned());
        let verifier = CoreIdTokenVerifier::new_public_client(
            client_id,
            issuer.issuer.clone(),
            keys.key_set.clone(),
        )
        .set_allowed_algs(ASYMMETRIC_ALGORITHMS);
        id_token.claims(&verifier, nonce).cloned()
    };
    match (verify_for_client(&issuer.client_id), &issuer.ios_client_id) {
        (Err(ClaimsVerificationError::InvalidAudience(_)), Some(client_id)) => {
            verify_for_client(client_id)
        }
        (result, _) => result,
    }
}
