//! Signed, expiring references to a database row.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

pub const SESSION_AUDIENCE: &str = "session";

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    aud: String,
    exp: i64,
}

/// Signs and verifies the tokens of one audience, so that no token serves another purpose.
pub struct TokenSigner {
    audience: &'static str,
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenSigner {
    pub fn new(secret: &[u8], audience: &'static str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_audience(&[audience]);
        Ok(Self {
            audience,
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign_token(&self, subject: Uuid, expires_at: DateTime<Utc>) -> String {
        let claims = Claims {
            sub: subject,
            aud: self.audience.to_owned(),
            exp: expires_at.timestamp(),
        };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .expect("an HMAC key signs any claims")
    }

    /// Returns the subject of a valid, unexpired token.
    pub fn verify_token(&self, token: &str) -> Option<Uuid> {
        let data = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        data.ok().map(|data| data.claims.sub)
    }
}
