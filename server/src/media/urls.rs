//! File URLs. Image and video views cannot always send a header, so the URL of a hidden shelter's
//! file carries its own expiring permission.

use chrono::{DurationRound, TimeDelta, Utc};
use uuid::Uuid;

use super::model::{MediaItem, MediaRow};
use crate::accounts::TokenSigner;
use crate::config::Config;

/// URLs stay the same within one period, so that clients can cache them, and last one more.
const TOKEN_PERIOD: TimeDelta = TimeDelta::hours(1);

pub struct MediaUrls {
    base_url: String,
    signer: TokenSigner,
}

impl MediaUrls {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            base_url: format!("{}/media", config.public_url.as_str().trim_end_matches('/')),
            signer: TokenSigner::new(config.accounts.get_session_secret()?, "media")?,
        })
    }

    pub fn create_item(&self, row: MediaRow) -> MediaItem {
        let query = if row.is_shelter_hidden {
            format!("?token={}", self.sign_token(row.id))
        } else {
            String::new()
        };
        let build_url = |name: &str| format!("{}/{}/{name}{query}", self.base_url, row.id);
        MediaItem {
            id: row.id,
            shelter_id: row.shelter_id,
            owner_id: row.owner_id,
            kind: row.kind,
            url: build_url("file"),
            thumbnail_url: row.thumbnail_path.map(|_| build_url("thumbnail")),
            width: row.width,
            height: row.height,
            duration_sec: row.duration_sec,
            created_at: row.created_at,
        }
    }

    pub fn is_readable(&self, row: &MediaRow, token: Option<&str>) -> bool {
        !row.is_shelter_hidden
            || token.and_then(|token| self.signer.verify_token(token)) == Some(row.id)
    }

    fn sign_token(&self, media_id: Uuid) -> String {
        let period_start = Utc::now()
            .duration_trunc(TOKEN_PERIOD)
            .expect("the current time is in range");
        self.signer
            .sign_token(media_id, period_start + TOKEN_PERIOD * 2)
    }
}
