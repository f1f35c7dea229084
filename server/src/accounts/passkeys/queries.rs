use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;
use webauthn_rs::prelude::Passkey;

pub struct StoredPasskey {
    pub user_id: Uuid,
    pub passkey: Json<Passkey>,
}

/// Returns false when another account already has this credential id.
pub async fn insert_passkey(
    connection: &mut PgConnection,
    user_id: Uuid,
    passkey: &Passkey,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO passkey_credentials (credential_id, user_id, passkey) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
        passkey.cred_id().as_slice(),
        user_id,
        Json(passkey) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Locks the row, so that concurrent sign-ins compare signature counters in order.
pub async fn lock_passkey(
    connection: &mut PgConnection,
    credential_id: &[u8],
) -> sqlx::Result<Option<StoredPasskey>> {
    sqlx::query_as!(
        StoredPasskey,
        r#"SELECT user_id, passkey AS "passkey: Json<Passkey>"
           FROM passkey_credentials WHERE credential_id = $1 FOR UPDATE"#,
        credential_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_passkey(connection: &mut PgConnection, passkey: &Passkey) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE passkey_credentials SET passkey = $2 WHERE credential_id = $1",
        passkey.cred_id().as_slice(),
        Json(passkey) as _,
    )
    .execute(connection)
    .await
    .map(drop)
}
