//! Limits the accounts created from one address, because three accounts can hide a shelter.

use std::time::Duration;

use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use super::errors;
use crate::error::ApiResult;
use crate::http::ClientAddress;

pub struct SignUpLimit {
    limit_per_hour: u32,
    /// Seeded with the secret, so that stored hashes cannot be reversed by trying every address.
    keyed_hasher: Sha256,
}

impl SignUpLimit {
    pub fn new(limit_per_hour: u32, secret: &[u8]) -> Self {
        Self {
            limit_per_hour,
            keyed_hasher: Sha256::new_with_prefix(secret),
        }
    }

    fn hash_address(&self, address: ClientAddress) -> Vec<u8> {
        self.keyed_hasher
            .clone()
            .chain_update(address.0.to_string())
            .finalize()
            .to_vec()
    }

    /// Fails when `address` cannot create another account now.
    pub async fn check_address(
        &self,
        connection: &mut PgConnection,
        address: ClientAddress,
    ) -> ApiResult<()> {
        let usage = sqlx::query!(
            r#"SELECT count(*) AS "sign_up_count!",
                      coalesce(extract(epoch FROM min(created_at) + interval '1 hour' - now()), 3600)::float8 AS "retry_seconds!"
               FROM sign_ups WHERE address_hash = $1 AND created_at > now() - interval '1 hour'"#,
            self.hash_address(address),
        )
        .fetch_one(connection)
        .await?;
        if usage.sign_up_count >= i64::from(self.limit_per_hour) {
            return Err(errors::sign_up_limit_reached(Duration::from_secs_f64(
                usage.retry_seconds,
            )));
        }
        Ok(())
    }

    /// Checks the limit and counts one sign-up. The lock lasts until `transaction` ends.
    pub async fn record_sign_up(
        &self,
        transaction: &mut PgConnection,
        address: ClientAddress,
    ) -> ApiResult<()> {
        let address_hash = self.hash_address(address);
        sqlx::query!(
            "SELECT FROM pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
            address_hash
        )
        .execute(&mut *transaction)
        .await?;
        self.check_address(transaction, address).await?;
        sqlx::query!(
            "INSERT INTO sign_ups (address_hash) VALUES ($1)",
            address_hash
        )
        .execute(transaction)
        .await?;
        Ok(())
    }
}
