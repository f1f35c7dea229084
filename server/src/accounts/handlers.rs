//! The operations on an existing account, and the list of ways to sign in.

use actix_web::{HttpResponse, delete, get, patch, post, web};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use validator::Validate;

use super::display_name::DisplayName;
use super::extractors::{ActiveSession, CurrentUser};
use super::federated::Issuer;
use super::model::Account;
use super::{AccountService, queries};
use crate::config::Config;
use crate::error::ApiResult;
use crate::extract::ValidJson;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInMethods {
    is_passkey_enabled: bool,
    issuers: Vec<Issuer>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountUpdate {
    display_name: DisplayName,
}

/// List the configured sign-in methods.
#[utoipa::path(tag = "accounts", responses((status = OK, body = SignInMethods)))]
#[get("/auth/methods")]
pub async fn list_sign_in_methods(
    config: web::Data<Config>,
    service: web::Data<AccountService>,
) -> web::Json<SignInMethods> {
    web::Json(SignInMethods {
        is_passkey_enabled: service.webauthn.is_some(),
        issuers: config.accounts.oidc_issuers.0.clone(),
    })
}

/// Revoke the session of this request.
#[utoipa::path(tag = "accounts", security(("session" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
pub async fn sign_out(session: ActiveSession, pool: web::Data<PgPool>) -> ApiResult<HttpResponse> {
    queries::delete_session(&pool, session.id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Get the signed-in account.
#[utoipa::path(tag = "accounts", security(("session" = [])), responses((status = OK, body = Account)))]
#[get("/account")]
pub async fn get_account(session: ActiveSession) -> web::Json<Account> {
    web::Json(session.account)
}

/// Change the display name.
#[utoipa::path(
    tag = "accounts",
    security(("session" = [])),
    request_body = AccountUpdate,
    responses((status = OK, body = Account)),
)]
#[patch("/account")]
pub async fn update_account(
    user: CurrentUser,
    ValidJson(update): ValidJson<AccountUpdate>,
    pool: web::Data<PgPool>,
) -> ApiResult<web::Json<Account>> {
    queries::update_display_name(&pool, user.id, &update.display_name).await?;
    Ok(web::Json(Account {
        display_name: update.display_name.as_str().to_owned(),
        ..*user
    }))
}

/// Delete the account with its credentials, ratings, reports and media. Its shelters remain,
/// without an owner.
#[utoipa::path(tag = "accounts", security(("session" = [])), responses((status = NO_CONTENT)))]
#[delete("/account")]
pub async fn delete_account(
    session: ActiveSession,
    pool: web::Data<PgPool>,
) -> ApiResult<HttpResponse> {
    queries::delete_user(&pool, session.account.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
