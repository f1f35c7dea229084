//! SQL for users and sessions.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::display_name::DisplayName;
use super::model::{Account, Role};

pub async fn insert_user(
    connection: &mut PgConnection,
    id: Uuid,
    name: &DisplayName,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO users (id, display_name) VALUES ($1, $2)",
        id,
        name.as_str()
    )
    .execute(connection)
    .await
    .map(drop)
}

/// Returns the account, locked against deletion until the transaction ends.
pub async fn lock_account(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT id, display_name, role AS "role: Role", suspended_at IS NOT NULL AS "is_suspended!"
           FROM users WHERE id = $1 FOR KEY SHARE"#,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_display_name(pool: &PgPool, id: Uuid, name: &DisplayName) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET display_name = $2 WHERE id = $1",
        id,
        name.as_str()
    )
    .execute(pool)
    .await
    .map(drop)
}

/// Returns the display name, or `None` when no account has this id.
pub async fn update_role(pool: &PgPool, id: Uuid, role: Role) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "UPDATE users SET role = $2 WHERE id = $1 RETURNING display_name",
        id,
        role as Role
    )
    .fetch_optional(pool)
    .await
}

/// Foreign keys delete the user's sessions, credentials, ratings, reports and media, and leave
/// the user's shelters without an owner. Triggers update rating averages and list orphaned files.
pub async fn delete_user(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = $1", id)
        .execute(pool)
        .await
        .map(drop)
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
        user_id,
        expires_at
    )
    .fetch_one(executor)
    .await
}

pub async fn find_session_account(
    pool: &PgPool,
    session_id: Uuid,
) -> sqlx::Result<Option<Account>> {
    sqlx::query_as!(
        Account,
        r#"SELECT users.id, display_name, role AS "role: Role", suspended_at IS NOT NULL AS "is_suspended!"
           FROM sessions JOIN users ON users.id = sessions.user_id
           WHERE sessions.id = $1 AND expires_at > now()"#,
        session_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn delete_session(pool: &PgPool, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", id)
        .execute(pool)
        .await
        .map(drop)
}

pub async fn delete_expired_rows(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= now()),
              expired_challenges AS (DELETE FROM sign_in_challenges WHERE expires_at <= now())
         DELETE FROM sign_ups WHERE created_at <= now() - interval '1 hour'"
    )
    .execute(pool)
    .await
    .map(drop)
}
