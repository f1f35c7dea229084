//! An OpenID Connect issuer on loopback that signs whatever claims a test asks for.

use chrono::Utc;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::RequestBuilder;
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use crate::support::{ApiClient, RequestExt, TestApp};

/// The PKCS #8 header of an Ed25519 key, which the 32-byte seed follows.
const ED25519_KEY_PREFIX: &str = "302e020100300506032b657004220420";

pub struct TestIssuer {
    pub server: MockServer,
    key: EncodingKey,
    key_id: String,
}

fn generate_key() -> EncodingKey {
    let seed: [u8; 32] = rand::random();
    EncodingKey::from_ed_der(&[hex::decode(ED25519_KEY_PREFIX).unwrap(), seed.to_vec()].concat())
}

impl TestIssuer {
    pub async fn start() -> Self {
        let mut issuer = Self {
            server: MockServer::start().await,
            key: generate_key(),
            key_id: String::new(),
        };
        issuer.publish_new_key().await;
        issuer
    }

    pub async fn publish_new_key(&mut self) {
        (self.key, self.key_id) = (generate_key(), Uuid::new_v4().to_string());
        let mut jwk = Jwk::from_encoding_key(&self.key, Algorithm::EdDSA).unwrap();
        jwk.common.key_id = Some(self.key_id.clone());
        let url = self.server.uri();
        let metadata = json!({
            "issuer": url,
            "authorization_endpoint": format!("{url}/authorize"),
            "jwks_uri": format!("{url}/jwks"),
            "response_types_supported": ["code"],
            "subject_types_supported": ["public"],
            "id_token_signing_alg_values_supported": ["EdDSA"],
        });
        self.server.reset().await;
        for (route, body) in [
            ("/.well-known/openid-configuration", metadata),
            ("/jwks", json!({"keys": [jwk]})),
        ] {
            Mock::given(path(route))
                .respond_with(ResponseTemplate::new(200).set_body_json(body))
                .mount(&self.server)
                .await;
        }
    }

    /// Signs later tokens with a key that is not the published one.
    pub fn replace_signing_key(&mut self) {
        self.key = generate_key();
    }

    /// The entry of `OIDC_ISSUERS`.
    pub fn get_config(&self) -> Value {
        let url = self.server.uri();
        json!({"id": url, "name": "Test accounts", "issuer": url, "clientId": "android-app", "iosClientId": "ios-app"})
    }

    pub async fn spawn_app(&self) -> TestApp {
        TestApp::spawn_with(&[("OIDC_ISSUERS", &json!([self.get_config()]).to_string())]).await
    }

    /// Requests a nonce and returns the body of `POST /auth/federated`, with valid claims except
    /// for `claim_overrides`.
    pub async fn answer_challenge(&self, client: &ApiClient, claim_overrides: Value) -> Value {
        let challenge = client
            .post("/auth/federated/challenge")
            .expect_status(200)
            .await;
        let now = Utc::now().timestamp();
        let mut claims = json!({
            "iss": self.server.uri(), "aud": "android-app", "sub": "subject-1", "iat": now, "exp": now + 300,
            "nonce": challenge["nonce"], "name": "Test user 1", "email": "user@example.org", "email_verified": true,
        });
        claims
            .as_object_mut()
            .unwrap()
            .extend(claim_overrides.as_object().unwrap().clone());
        let mut header = Header::new(Algorithm::EdDSA);
        header.kid = Some(self.key_id.clone());
        let id_token = jsonwebtoken::encode(&header, &claims, &self.key).unwrap();
        json!({"issuerId": self.server.uri(), "challengeId": challenge["challengeId"], "idToken": id_token})
    }

    pub async fn prepare_sign_in(
        &self,
        client: &ApiClient,
        claim_overrides: Value,
    ) -> RequestBuilder {
        client
            .post("/auth/federated")
            .json(&self.answer_challenge(client, claim_overrides).await)
    }

    /// Returns the signed-in account.
    pub async fn sign_in(&self, client: &ApiClient, claim_overrides: Value) -> Value {
        self.prepare_sign_in(client, claim_overrides)
            .await
            .expect_status(200)
            .await["user"]
            .take()
    }
}
