//! Per-account limits. Accounts are free, so each one can do only limited harm in a day.

use std::time::Duration;

use sqlx::PgConnection;

use super::errors::daily_limit_reached;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, sqlx::Type, strum::Display)]
#[sqlx(type_name = "quota_kind", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum QuotaKind {
    Shelter,
    Rating,
    Report,
    Arrival,
    Block,
}

impl QuotaKind {
    pub fn get_daily_limit(self) -> i32 {
        match self {
            Self::Shelter | Self::Report => 20,
            Self::Rating | Self::Arrival | Self::Block => 50,
        }
    }
}

/// Counts one contribution, or fails past the limit. A rollback restores the count.
/// Moderators have no limit.
pub async fn consume_quota(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    kind: QuotaKind,
) -> ApiResult<()> {
    if user.is_moderator() {
        return Ok(());
    }
    let quota = sqlx::query!(
        r#"INSERT INTO contribution_quotas AS quota (user_id, kind) VALUES ($1, $2)
           ON CONFLICT (user_id, kind) DO UPDATE SET
               used_count = CASE WHEN quota.resets_at <= now() THEN 1 ELSE quota.used_count + 1 END,
               resets_at = CASE WHEN quota.resets_at <= now() THEN excluded.resets_at ELSE quota.resets_at END
           RETURNING used_count, extract(epoch FROM resets_at - now())::bigint AS "remaining_seconds!""#,
        user.id,
        kind as _,
    )
    .fetch_one(transaction)
    .await?;

    if quota.used_count > kind.get_daily_limit() {
        return Err(daily_limit_reached(
            kind,
            Duration::from_secs(quota.remaining_seconds.unsigned_abs()),
        ));
    }
    Ok(())
}
