use std::time::Duration;

use actix_web::web;
use chrono::{TimeDelta, Utc};
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;
use webauthn_rs::Webauthn;

use super::display_name::DisplayName;
use super::federated::IdTokenVerifier;
use super::model::Session;
use super::sign_up_limit::SignUpLimit;
use super::tokens::{SESSION_AUDIENCE, TokenSigner};
use super::{errors, passkeys, queries};
use crate::context::Context;
use crate::error::ApiResult;
use crate::http::ClientAddress;
use crate::jobs::spawn_recurring_job;

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);
const CLEANUP_INTERVAL: Duration = Duration::from_secs(10 * 60);

pub struct AccountService {
    pub(super) pool: PgPool,
    pub(super) session_signer: TokenSigner,
    pub(super) sign_up_limit: SignUpLimit,
    /// `None` when the server has no domain name to use as the relying party id.
    pub(super) webauthn: Option<Webauthn>,
    pub(super) id_token_verifier: IdTokenVerifier,
}

impl AccountService {
    pub async fn start(context: &Context) -> anyhow::Result<web::Data<Self>> {
        let config = &context.config.accounts;
        let secret = config.get_session_secret()?;
        let service = Self {
            pool: context.pools.requests.clone(),
            session_signer: TokenSigner::new(secret, SESSION_AUDIENCE)?,
            sign_up_limit: SignUpLimit::new(config.sign_up_limit_per_hour, secret),
            webauthn: passkeys::build_relying_party(config, &context.config.public_url)?,
            id_token_verifier: IdTokenVerifier::new(&config.oidc_issuers)?,
        };

        let pool = context.pools.jobs.clone();
        spawn_recurring_job(
            context,
            "delete_expired_sessions",
            CLEANUP_INTERVAL,
            move || {
                let pool = pool.clone();
                async move { Ok(queries::delete_expired_rows(&pool).await?) }
            },
        );
        Ok(web::Data::new(service))
    }

    pub(super) async fn create_user(
        &self,
        transaction: &mut PgConnection,
        address: ClientAddress,
        user_id: Uuid,
        display_name: &DisplayName,
    ) -> ApiResult<()> {
        self.sign_up_limit
            .record_sign_up(transaction, address)
            .await?;
        Ok(queries::insert_user(transaction, user_id, display_name).await?)
    }

    /// Adds a session for `user_id` to `transaction` and commits it.
    pub(super) async fn commit_sign_in(
        &self,
        mut transaction: PgTransaction<'_>,
        user_id: Uuid,
    ) -> ApiResult<Session> {
        let user = queries::lock_account(&mut transaction, user_id)
            .await?
            .ok_or_else(|| errors::credential_rejected("the account was deleted"))?;
        let expires_at = Utc::now() + SESSION_LIFETIME;
        let session_id = queries::insert_session(&mut *transaction, user_id, expires_at).await?;
        transaction.commit().await?;
        Ok(Session {
            token: self.session_signer.sign_token(session_id, expires_at),
            user,
        })
    }
}
