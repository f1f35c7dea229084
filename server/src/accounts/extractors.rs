//! Who sent a request. Each extractor reads the account from the database, so a sign-out,
//! deletion, suspension or role change applies to the next request on every replica.

use std::ops::Deref;

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::model::Account;
use super::{AccountService, errors, queries};
use crate::error::{ApiError, ApiResult};

/// A signed-in user, suspended or not. Use it only for operations that a suspension permits.
pub(super) struct ActiveSession {
    pub id: Uuid,
    pub account: Account,
}

/// A signed-in user. A suspended user is accepted for reads and refused for every other method.
#[derive(Clone, Debug)]
pub struct CurrentUser(Account);

/// The signed-in user, if any. An invalid token counts as a visitor, so public reads never fail
/// because a session expired.
pub struct OptionalUser(pub Option<CurrentUser>);

/// A signed-in moderator who is not suspended.
pub struct Moderator(pub CurrentUser);

impl Deref for CurrentUser {
    type Target = Account;

    fn deref(&self) -> &Account {
        &self.0
    }
}

impl Deref for Moderator {
    type Target = CurrentUser;

    fn deref(&self) -> &CurrentUser {
        &self.0
    }
}

async fn find_session(request: HttpRequest) -> ApiResult<Option<ActiveSession>> {
    let service = request
        .app_data::<web::Data<AccountService>>()
        .expect("AccountService is registered at startup");
    let session_id =
        get_bearer_token(&request).and_then(|token| service.session_signer.verify_token(token));
    let Some(id) = session_id else {
        return Ok(None);
    };
    let account = queries::find_session_account(&service.pool, id).await?;
    Ok(account.map(|account| ActiveSession { id, account }))
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

impl FromRequest for ActiveSession {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let session = find_session(request.clone());
        Box::pin(async move { session.await?.ok_or_else(errors::sign_in_required) })
    }
}

impl FromRequest for OptionalUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let session = find_session(request.clone());
        Box::pin(async move {
            Ok(Self(
                session.await?.map(|session| CurrentUser(session.account)),
            ))
        })
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let session = ActiveSession::extract(request);
        let is_write = !request.method().is_safe();
        Box::pin(async move {
            let account = session.await?.account;
            if is_write && account.is_suspended {
                return Err(errors::account_suspended());
            }
            Ok(Self(account))
        })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = CurrentUser::extract(request);
        Box::pin(async move {
            let user = user.await?;
            if !user.is_moderator() {
                return Err(ApiError::forbidden(
                    "the operation requires the moderator role",
                ));
            }
            Ok(Self(user))
        })
    }
}
