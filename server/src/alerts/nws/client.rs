//! Requests to api.weather.gov. Errors omit the URL, which can hold a user's coordinates.

use std::time::Duration;

use anyhow::{Context, ensure};
use chrono::{DateTime, SecondsFormat, Utc};
use geo::MultiPolygon;
use reqwest::{StatusCode, header};
use serde::Deserialize;
use serde_json::value::RawValue;

use super::feed::{Feed, parse_feed};
use super::zone_keys::{get_statewide_area, parse_zone_url};
use crate::alerts::AlertsConfig;
use crate::alerts::geometry::parse_area;

/// More than ten times the usual national feed.
const MAX_BODY_BYTES: usize = 64 * 1024 * 1024;
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone)]
pub struct NwsClient {
    http: reqwest::Client,
    base_url: String,
}

#[derive(Deserialize)]
struct ZoneFeature {
    /// Required, so that a problem document is an error. Its value is null for some zones.
    geometry: Box<RawValue>,
}

#[derive(Deserialize)]
struct ZoneCollection {
    features: Vec<ZoneLink>,
}

#[derive(Deserialize)]
struct ZoneLink {
    id: String,
}

impl NwsClient {
    pub fn new(config: &AlertsConfig) -> anyhow::Result<Self> {
        let http = reqwest::Client::builder()
            .user_agent(format!(
                "Nearhaven/{} ({})",
                env!("CARGO_PKG_VERSION"),
                config.nws_contact
            ))
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(Duration::from_secs(config.nws_timeout_seconds))
            .build()
            .context("cannot build the NWS client; NWS_CONTACT must be valid in an HTTP header")?;
        let base_url = config
            .nws_base_url
            .as_str()
            .trim_end_matches('/')
            .to_owned();
        Ok(Self { http, base_url })
    }

    pub async fn fetch_national_alerts(&self) -> anyhow::Result<Feed> {
        self.fetch_feed("/alerts/active?status=actual").await
    }

    pub async fn fetch_point_alerts(&self, lat_lon: &str) -> anyhow::Result<Feed> {
        self.fetch_feed(&format!("/alerts/active?point={lat_lon}"))
            .await
    }

    /// Messages of type Cancel appear only in the history, never in the active feed.
    pub async fn fetch_cancellations(&self, since: DateTime<Utc>) -> anyhow::Result<Feed> {
        let start = since.to_rfc3339_opts(SecondsFormat::Secs, true);
        self.fetch_feed(&format!(
            "/alerts?status=actual&message_type=cancel&start={start}"
        ))
        .await
    }

    /// Returns `None` if NWS has no shape for the zone.
    pub async fn fetch_zone_area(&self, zone_key: &str) -> anyhow::Result<Option<MultiPolygon>> {
        match get_statewide_area(zone_key) {
            Some(state) => self.fetch_state_area(state).await,
            None => self.fetch_zone_shape(zone_key).await,
        }
    }

    async fn fetch_state_area(&self, state: &str) -> anyhow::Result<Option<MultiPolygon>> {
        let Some(body) = self
            .fetch_body(&format!("/zones?type=county&area={state}"))
            .await?
        else {
            return Ok(None);
        };
        let counties: ZoneCollection = serde_json::from_slice(&body)?;
        let mut polygons = Vec::new();
        for county_key in counties
            .features
            .iter()
            .filter_map(|county| parse_zone_url(&county.id))
        {
            polygons.extend(
                self.fetch_zone_shape(&county_key)
                    .await?
                    .into_iter()
                    .flatten(),
            );
        }
        Ok((!polygons.is_empty()).then_some(MultiPolygon(polygons)))
    }

    async fn fetch_zone_shape(&self, zone_key: &str) -> anyhow::Result<Option<MultiPolygon>> {
        let Some(body) = self.fetch_body(&format!("/zones/{zone_key}")).await? else {
            return Ok(None);
        };
        let zone: ZoneFeature = serde_json::from_slice(&body)?;
        Ok(parse_area(zone.geometry.get()))
    }

    async fn fetch_feed(&self, path: &str) -> anyhow::Result<Feed> {
        let body = self.fetch_body(path).await?.context("NWS answered 404")?;
        tokio::task::spawn_blocking(move || parse_feed(&body)).await?
    }

    /// Returns `None` for status 404.
    async fn fetch_body(&self, path: &str) -> anyhow::Result<Option<Vec<u8>>> {
        let request = self
            .http
            .get(format!("{}{path}", self.base_url))
            .header(header::ACCEPT, "application/geo+json");
        let mut response = request.send().await.map_err(reqwest::Error::without_url)?;
        if response.status() == StatusCode::NOT_FOUND {
            return Ok(None);
        }
        ensure!(
            response.status().is_success(),
            "NWS answered {}",
            response.status()
        );

        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            ensure!(
                body.len() + chunk.len() <= MAX_BODY_BYTES,
                "the response exceeds {MAX_BODY_BYTES} bytes"
            );
            body.extend_from_slice(&chunk);
        }
        Ok(Some(body))
    }
}
