//! The two WebAuthn ceremonies: registration, which creates an account, and authentication.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgConnection;
use uuid::Uuid;
use webauthn_rs::prelude::{
    DiscoverableAuthentication, PasskeyRegistration, PublicKeyCredential, Webauthn,
};

use super::queries;
use crate::accounts::display_name::DisplayName;
use crate::accounts::errors;
use crate::error::{ApiError, ApiResult};

/// What the server keeps between the challenge and the verification.
#[derive(Serialize, Deserialize)]
pub enum Ceremony {
    Registration {
        user_id: Uuid,
        display_name: DisplayName,
        state: PasskeyRegistration,
    },
    Authentication(DiscoverableAuthentication),
}

/// Returns the state to keep and the options for the client's `create` call.
pub fn start_registration(
    webauthn: &Webauthn,
    display_name: DisplayName,
) -> ApiResult<(Ceremony, Value)> {
    let (user_id, name) = (Uuid::new_v4(), display_name.as_str());
    // Despite its name, this is the method that requires a discoverable credential on any platform.
    let (challenge, state) = webauthn
        .start_google_passkey_in_google_password_manager_only_registration(
            user_id, name, name, None,
        )
        .map_err(ApiError::internal)?;
    Ok((
        Ceremony::Registration {
            user_id,
            display_name,
            state,
        },
        json!(challenge.public_key),
    ))
}

/// Returns the state to keep and the options for the client's `get` call.
pub fn start_authentication(webauthn: &Webauthn) -> ApiResult<(Ceremony, Value)> {
    let (challenge, state) = webauthn
        .start_discoverable_authentication()
        .map_err(ApiError::internal)?;
    Ok((Ceremony::Authentication(state), json!(challenge.public_key)))
}

/// Verifies a new credential and stores it for `user_id`.
pub async fn finish_registration(
    webauthn: &Webauthn,
    transaction: &mut PgConnection,
    user_id: Uuid,
    state: &PasskeyRegistration,
    credential: Value,
) -> ApiResult<()> {
    let passkey = webauthn
        .finish_passkey_registration(&parse_credential(credential)?, state)
        .map_err(errors::credential_rejected)?;
    if !queries::insert_passkey(transaction, user_id, &passkey).await? {
        return Err(errors::credential_rejected(
            "the credential id is already registered",
        ));
    }
    Ok(())
}

/// Verifies an assertion and returns the id of the user who owns the credential.
pub async fn finish_authentication(
    webauthn: &Webauthn,
    transaction: &mut PgConnection,
    state: DiscoverableAuthentication,
    credential: Value,
) -> ApiResult<Uuid> {
    let credential: PublicKeyCredential = parse_credential(credential)?;
    let mut stored = queries::lock_passkey(transaction, credential.get_credential_id())
        .await?
        .ok_or_else(errors::passkey_not_registered)?;
    let result = webauthn
        .finish_discoverable_authentication_v2(&credential, state, &stored.passkey.0)
        .map_err(errors::credential_rejected)?;
    if stored.passkey.update_credential(&result) == Some(true) {
        queries::update_passkey(transaction, &stored.passkey).await?;
    }
    Ok(stored.user_id)
}

fn parse_credential<Credential: DeserializeOwned>(credential: Value) -> ApiResult<Credential> {
    serde_json::from_value(credential)
        .map_err(|error| ApiError::invalid_field("credential", error.to_string()))
}
