//! Signed-in users, inserted directly so that tests of other features need no sign-in ceremony.

use chrono::{TimeDelta, Utc};
use nearhaven_server::accounts::{Role, SESSION_AUDIENCE, TokenSigner};
use sqlx::PgPool;
use uuid::Uuid;

use super::SESSION_SECRET;

#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    /// For `RequestBuilder::bearer_auth`.
    pub token: String,
}

/// Creates a signed-in account named "Test user".
pub async fn create_user(pool: &PgPool) -> TestUser {
    create_account(pool, "Test user", Role::User).await
}

/// Creates a signed-in account named "Test moderator".
pub async fn create_moderator(pool: &PgPool) -> TestUser {
    create_account(pool, "Test moderator", Role::Moderator).await
}

pub async fn create_account(pool: &PgPool, display_name: &str, role: Role) -> TestUser {
    let expires_at = Utc::now() + TimeDelta::days(1);
    let (id, session_id) = sqlx::query_as(
        "WITH new_user AS (INSERT INTO users (display_name, role) VALUES ($1, $2) RETURNING id)
         INSERT INTO sessions (user_id, expires_at) SELECT id, $3 FROM new_user RETURNING user_id, id",
    )
    .bind(display_name)
    .bind(role)
    .bind(expires_at)
    .fetch_one(pool)
    .await
    .unwrap();
    let signer = TokenSigner::new(SESSION_SECRET.as_bytes(), SESSION_AUDIENCE).unwrap();
    TestUser {
        id,
        token: signer.sign_token(session_id, expires_at),
    }
}

impl TestUser {
    pub async fn suspend(&self, pool: &PgPool) {
        sqlx::query("UPDATE users SET suspended_at = now() WHERE id = $1")
            .bind(self.id)
            .execute(pool)
            .await
            .unwrap();
    }
}
