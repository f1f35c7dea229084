//! A software authenticator that holds one discoverable passkey.

use serde_json::{Value, json};
use url::Url;
use webauthn_authenticator_rs::WebauthnAuthenticator;
use webauthn_authenticator_rs::softpasskey::SoftPasskey;

use crate::support::{ApiClient, RequestExt};

pub struct Authenticator {
    soft_passkey: SoftPasskey,
    origin: Url,
    credential_id: Value,
}

impl Authenticator {
    pub fn new() -> Self {
        Self::with_origin("http://localhost")
    }

    pub fn with_origin(origin: &str) -> Self {
        Self {
            soft_passkey: SoftPasskey::new(true),
            origin: origin.parse().unwrap(),
            credential_id: Value::Null,
        }
    }

    /// Requests a registration challenge and returns the body of its verification.
    pub async fn answer_registration(&mut self, client: &ApiClient) -> Value {
        let mut challenge = request_challenge(client, json!({"displayName": "Test user 1"})).await;
        // `SoftPasskey` refuses resident keys, so this type remembers the credential id for it.
        challenge["options"]["authenticatorSelection"] =
            json!({"requireResidentKey": false, "userVerification": "required"});
        let options = serde_json::from_value(json!({"publicKey": challenge["options"]})).unwrap();
        let credential = json!(
            self.soft_passkey
                .do_registration(self.origin.clone(), options)
                .unwrap()
        );
        self.credential_id = credential["rawId"].clone();
        json!({"challengeId": challenge["challengeId"], "credential": credential})
    }

    /// Requests a sign-in challenge and returns the body of its verification.
    pub async fn answer_sign_in(&mut self, client: &ApiClient) -> Value {
        let mut challenge = request_challenge(client, json!({})).await;
        challenge["options"]["allowCredentials"] =
            json!([{"type": "public-key", "id": self.credential_id}]);
        let options = serde_json::from_value(json!({"publicKey": challenge["options"]})).unwrap();
        let credential = self
            .soft_passkey
            .do_authentication(self.origin.clone(), options)
            .unwrap();
        json!({"challengeId": challenge["challengeId"], "credential": credential})
    }

    /// Creates an account and returns its session.
    pub async fn register_account(&mut self, client: &ApiClient) -> Value {
        verify_passkey(client, &self.answer_registration(client).await)
            .expect_status(200)
            .await
    }
}

pub async fn request_challenge(client: &ApiClient, body: Value) -> Value {
    client
        .post("/auth/passkey/challenge")
        .json(&body)
        .expect_status(200)
        .await
}

pub fn verify_passkey(client: &ApiClient, body: &Value) -> reqwest::RequestBuilder {
    client.post("/auth/passkey/verify").json(body)
}
