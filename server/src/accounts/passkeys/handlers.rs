use actix_web::{post, web};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::ceremony::{self, Ceremony};
use crate::accounts::challenges::{consume_challenge, store_challenge};
use crate::accounts::display_name::DisplayName;
use crate::accounts::model::Session;
use crate::accounts::{AccountService, errors};
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::http::ClientAddress;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallengeRequest {
    /// Present to create an account, absent to sign in to an existing one.
    display_name: Option<DisplayName>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallenge {
    challenge_id: Uuid,
    /// WebAuthn creation options for a new account, otherwise request options, in their JSON form.
    #[schema(value_type = Object)]
    options: Value,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyVerification {
    challenge_id: Uuid,
    /// The `PublicKeyCredential` that the authenticator returned, in its JSON form.
    #[schema(value_type = Object)]
    credential: Value,
}

/// Start a passkey registration or sign-in. The challenge can be used once, within 10 minutes.
#[utoipa::path(
    tag = "sign_in",
    request_body = PasskeyChallengeRequest,
    responses((status = OK, body = PasskeyChallenge)),
)]
#[post("/auth/passkey/challenge")]
pub async fn create_passkey_challenge(
    ValidJson(request): ValidJson<PasskeyChallengeRequest>,
    address: ClientAddress,
    service: web::Data<AccountService>,
) -> ApiResult<web::Json<PasskeyChallenge>> {
    let webauthn = service
        .webauthn
        .as_ref()
        .ok_or_else(errors::passkeys_disabled)?;
    let (ceremony, options) = match request.display_name {
        Some(display_name) => {
            // Refusing now keeps the device from saving a passkey that has no account.
            service
                .sign_up_limit
                .check_address(&mut *service.pool.acquire().await?, address)
                .await?;
            ceremony::start_registration(webauthn, display_name)?
        }
        None => ceremony::start_authentication(webauthn)?,
    };
    let challenge_id = store_challenge(&service.pool, &ceremony).await?;
    Ok(web::Json(PasskeyChallenge {
        challenge_id,
        options,
    }))
}

/// Finish a passkey registration or sign-in.
#[utoipa::path(
    tag = "sign_in",
    request_body = PasskeyVerification,
    responses((status = OK, body = Session)),
)]
#[post("/auth/passkey/verify")]
pub async fn verify_passkey(
    ValidJson(PasskeyVerification {
        challenge_id,
        credential,
    }): ValidJson<PasskeyVerification>,
    address: ClientAddress,
    service: web::Data<AccountService>,
) -> ApiResult<web::Json<Session>> {
    let webauthn = service
        .webauthn
        .as_ref()
        .ok_or_else(errors::passkeys_disabled)?;
    let ceremony = consume_challenge(&service.pool, challenge_id).await?;
    let mut transaction = service.pool.begin().await?;
    let user_id = match ceremony {
        Ceremony::Registration {
            user_id,
            display_name,
            state,
        } => {
            service
                .create_user(&mut transaction, address, user_id, &display_name)
                .await?;
            ceremony::finish_registration(webauthn, &mut transaction, user_id, &state, credential)
                .await?;
            user_id
        }
        Ceremony::Authentication(state) => {
            ceremony::finish_authentication(webauthn, &mut transaction, state, credential).await?
        }
    };
    service
        .commit_sign_in(transaction, user_id)
        .await
        .map(web::Json)
}
