use actix_web::{post, web};
use openidconnect::Nonce;
use openidconnect::core::CoreIdTokenClaims;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::queries::{self, Identity};
use crate::accounts::AccountService;
use crate::accounts::challenges::{consume_challenge, store_challenge};
use crate::accounts::display_name::DisplayName;
use crate::accounts::model::Session;
use crate::error::ApiResult;
use crate::extract::ValidJson;
use crate::http::ClientAddress;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FederatedChallenge {
    challenge_id: Uuid,
    /// The `nonce` parameter of the authorization request.
    #[schema(value_type = String)]
    nonce: Nonce,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FederatedVerification {
    issuer_id: String,
    challenge_id: Uuid,
    id_token: String,
}

/// Start a federated sign-in. The nonce can be used once, within 10 minutes.
#[utoipa::path(tag = "sign_in", responses((status = OK, body = FederatedChallenge)))]
#[post("/auth/federated/challenge")]
pub async fn create_federated_challenge(
    service: web::Data<AccountService>,
) -> ApiResult<web::Json<FederatedChallenge>> {
    let nonce = Nonce::new_random();
    let challenge_id = store_challenge(&service.pool, &nonce).await?;
    Ok(web::Json(FederatedChallenge {
        challenge_id,
        nonce,
    }))
}

/// Exchange an ID token for a session. The first sign-in of an identity creates its account.
#[utoipa::path(
    tag = "sign_in",
    request_body = FederatedVerification,
    responses((status = OK, body = Session)),
)]
#[post("/auth/federated")]
pub async fn verify_federated_identity(
    ValidJson(request): ValidJson<FederatedVerification>,
    address: ClientAddress,
    service: web::Data<AccountService>,
) -> ApiResult<web::Json<Session>> {
    let nonce: Nonce = consume_challenge(&service.pool, request.challenge_id).await?;
    let claims = service
        .id_token_verifier
        .verify_id_token(&request.issuer_id, &request.id_token, &nonce)
        .await?;
    let identity = Identity {
        issuer: claims.issuer(),
        subject: claims.subject(),
    };

    let mut transaction = service.pool.begin().await?;
    let user_id = match queries::lock_identity(&mut transaction, &identity).await? {
        Some(user_id) => user_id,
        None => {
            let user_id = Uuid::new_v4();
            service
                .create_user(
                    &mut transaction,
                    address,
                    user_id,
                    &get_display_name(&claims),
                )
                .await?;
            queries::insert_identity(&mut transaction, &identity, user_id).await?;
            user_id
        }
    };
    queries::update_email(&mut transaction, user_id, get_verified_email(&claims)).await?;
    service
        .commit_sign_in(transaction, user_id)
        .await
        .map(web::Json)
}

/// Prefers the given name, because the display name is public. Some issuers fill the name claims
/// with the email address, which must not become public.
fn get_display_name(claims: &CoreIdTokenClaims) -> DisplayName {
    let given_name = claims
        .given_name()
        .and_then(|name| name.get(None))
        .map(|name| name.as_str());
    let full_name = claims
        .name()
        .and_then(|name| name.get(None))
        .map(|name| name.as_str());
    DisplayName::from_claim(given_name.or(full_name).filter(|name| !name.contains('@')))
}

fn get_verified_email(claims: &CoreIdTokenClaims) -> Option<&str> {
    claims
        .email()
        .filter(|_| claims.email_verified() == Some(true))
        .map(|email| email.as_str())
}
