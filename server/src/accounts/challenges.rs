//! The state of sign-ins in progress. It is in PostgreSQL, so any replica can finish one.

use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::PgPool;
use uuid::Uuid;

use super::errors;
use crate::error::{ApiError, ApiResult};

/// Stores `state` for 10 minutes, which covers a second factor at an issuer, and returns its id.
pub async fn store_challenge(pool: &PgPool, state: &impl Serialize) -> ApiResult<Uuid> {
    let id = sqlx::query_scalar!(
        "INSERT INTO sign_in_challenges (state, expires_at)
         VALUES ($1, now() + interval '10 minutes') RETURNING id",
        serde_json::to_value(state).map_err(ApiError::internal)?,
    )
    .fetch_one(pool)
    .await?;
    Ok(id)
}

/// Deletes the challenge and returns its state. A failed verification therefore also uses it up.
pub async fn consume_challenge<State: DeserializeOwned>(
    pool: &PgPool,
    id: Uuid,
) -> ApiResult<State> {
    sqlx::query_scalar!(
        "DELETE FROM sign_in_challenges WHERE id = $1 AND expires_at > now() RETURNING state",
        id
    )
    .fetch_optional(pool)
    .await?
    // The state of another sign-in method does not deserialize.
    .and_then(|state| serde_json::from_value(state).ok())
    .ok_or_else(errors::challenge_expired)
}
