use sqlx::PgConnection;
use uuid::Uuid;

/// What identifies a federated account. An email address does not: issuers reassign them.
pub struct Identity<'a> {
    pub issuer: &'a str,
    pub subject: &'a str,
}

/// Returns the identity's user. The lock makes concurrent first sign-ins create one account.
pub async fn lock_identity(
    transaction: &mut PgConnection,
    identity: &Identity<'_>,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1 || ' ' || $2, 0))",
        identity.issuer,
        identity.subject
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        "SELECT user_id FROM federated_identities WHERE issuer = $1 AND subject = $2",
        identity.issuer,
        identity.subject,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn insert_identity(
    connection: &mut PgConnection,
    identity: &Identity<'_>,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO federated_identities (issuer, subject, user_id) VALUES ($1, $2, $3)",
        identity.issuer,
        identity.subject,
        user_id,
    )
    .execute(connection)
    .await
    .map(drop)
}

pub async fn update_email(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET email = $2 WHERE id = $1 AND email IS DISTINCT FROM $2",
        user_id,
        email
    )
    .execute(connection)
    .await
    .map(drop)
}
