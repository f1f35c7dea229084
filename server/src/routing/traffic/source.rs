//! Reads the segment-speed file from a path or a URL.

use std::path::{Path, PathBuf};
use std::str::FromStr;

use anyhow::{Context, ensure};
use bytes::BytesMut;
use chrono::{DateTime, Utc};
use reqwest::header::{ETAG, IF_NONE_MATCH, LAST_MODIFIED};
use reqwest::{Client, StatusCode};
use sha2::{Digest, Sha256};
use url::Url;

use super::SpeedDocument;

const MAX_CONTENT_BYTES: usize = 128 * 1024 * 1024;

#[derive(Clone, Debug)]
pub enum SpeedSource {
    File(PathBuf),
    Url(Url),
}

impl FromStr for SpeedSource {
    type Err = url::ParseError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        if text.starts_with("http://") || text.starts_with("https://") {
            text.parse().map(Self::Url)
        } else {
            Ok(Self::File(text.into()))
        }
    }
}

impl SpeedSource {
    /// Returns `None` when the source still has `known_version`.
    pub async fn fetch_if_changed(
        &self,
        client: &Client,
        known_version: Option<&str>,
    ) -> anyhow::Result<Option<SpeedDocument>> {
        match self {
            Self::File(path) => read_file(path, known_version)
                .await
                .with_context(|| path.display().to_string()),
            Self::Url(url) => download(client, url, known_version).await,
        }
    }
}

fn check_size(byte_count: usize) -> anyhow::Result<()> {
    ensure!(
        byte_count <= MAX_CONTENT_BYTES,
        "the speed file is larger than {MAX_CONTENT_BYTES} bytes"
    );
    Ok(())
}

async fn read_file(
    path: &Path,
    known_version: Option<&str>,
) -> anyhow::Result<Option<SpeedDocument>> {
    let metadata = tokio::fs::metadata(path).await?;
    check_size(metadata.len().try_into()?)?;
    let updated_at = DateTime::<Utc>::from(metadata.modified()?);
    let version = format!("{}/{}", updated_at.to_rfc3339(), metadata.len());
    if known_version == Some(&version) {
        return Ok(None);
    }
    Ok(Some(SpeedDocument {
        version,
        content: tokio::fs::read(path).await?.into(),
        updated_at,
    }))
}

/// Without a `Last-Modified` header, content counts as updated when it is first seen. Errors omit
/// the URL, which can hold an API key.
async fn download(
    client: &Client,
    url: &Url,
    known_version: Option<&str>,
) -> anyhow::Result<Option<SpeedDocument>> {
    let mut request = client.get(url.clone());
    if let Some(version) = known_version {
        request = request.header(IF_NONE_MATCH, version);
    }
    let mut response = request
        .send()
        .await
        .and_then(reqwest::Response::error_for_status)
        .map_err(reqwest::Error::without_url)?;
    if response.status() == StatusCode::NOT_MODIFIED {
        return Ok(None);
    }
    let mut content = BytesMut::new();
    while let Some(chunk) = response
        .chunk()
        .await
        .map_err(reqwest::Error::without_url)?
    {
        check_size(content.len() + chunk.len())?;
        content.extend_from_slice(&chunk);
    }

    let get_header = |name| response.headers().get(name)?.to_str().ok();
    let last_modified = get_header(LAST_MODIFIED).unwrap_or_default();
    let version = get_header(ETAG).map_or_else(
        || {
            let digest = Sha256::new_with_prefix(last_modified).chain_update(&content);
            format!("\"{}\"", hex::encode(digest.finalize()))
        },
        str::to_owned,
    );
    Ok((known_version != Some(&version)).then(|| SpeedDocument {
        version,
        content: content.freeze(),
        updated_at: DateTime::parse_from_rfc2822(last_modified)
            .map_or_else(|_| Utc::now(), |time| time.to_utc()),
    }))
}
