//! Refreshes operating status from `SHELTER_FEED_URL`.

use std::collections::BTreeMap;
use std::time::Duration;

use anyhow::{Context as _, Result, bail, ensure};
use indicatif::ProgressBar;
use reqwest::Client;
use sqlx::PgPool;
use url::Url;

use super::dataset::{Dataset, read_dataset};
use super::formats::{is_json, json, parse_table};
use super::store::{ImportMode, store_dataset};
use crate::context::Context;
use crate::jobs::spawn_recurring_job;

const QUEUE: &str = "shelter_feed";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const MAX_PAGE_COUNT: usize = 100;
const MAX_PAGE_BYTES: usize = 16 * 1024 * 1024;
/// Added to an ArcGIS `/query` URL that does not set them.
const ARCGIS_PARAMETERS: [(&str, &str); 4] = [
    ("where", "1=1"),
    ("outFields", "*"),
    ("outSR", "4326"),
    ("f", "json"),
];

#[derive(Clone)]
struct Feed {
    client: Client,
    url: Url,
    source: String,
    pool: PgPool,
}

pub fn start_jobs(context: &Context) -> Result<()> {
    let config = &context.config.imports;
    let Some(url) = config.shelter_feed_url.clone() else {
        return Ok(());
    };
    let user_agent = concat!("Nearhaven/", env!("CARGO_PKG_VERSION"));
    let feed = Feed {
        client: Client::builder()
            .timeout(REQUEST_TIMEOUT)
            .user_agent(user_agent)
            .build()?,
        url,
        source: config.shelter_feed_source.clone(),
        pool: context.pools.jobs.clone(),
    };
    let interval = Duration::from_secs(config.shelter_feed_poll_seconds);
    spawn_recurring_job(context, QUEUE, interval, move || {
        feed.clone().refresh_status()
    });
    Ok(())
}

impl Feed {
    /// Writes nothing unless every page arrived and parsed.
    async fn refresh_status(self) -> Result<()> {
        let pages = self
            .fetch_pages()
            .await
            .context("cannot fetch SHELTER_FEED_URL")?;
        let dataset = tokio::task::spawn_blocking(move || read_pages(&pages))
            .await?
            .context("cannot read SHELTER_FEED_URL")?;

        let mut transaction = self.pool.begin().await?;
        let progress = ProgressBar::hidden();
        let report = store_dataset(
            &mut transaction,
            dataset,
            self.source,
            ImportMode::Feed,
            &progress,
        )
        .await?;
        transaction.commit().await?;
        // Skip reasons can quote coordinates, so only counts are logged.
        tracing::info!(
            created = report.created_count,
            updated = report.updated_count,
            closed = report.closed_count,
            skipped = report.skipped.len(),
            "refreshed the shelter feed"
        );
        Ok(())
    }

    async fn fetch_pages(&self) -> Result<Vec<String>> {
        let mut pages = Vec::new();
        let mut offset = 0;
        while pages.len() < MAX_PAGE_COUNT {
            let page = self.fetch_text(build_page_url(&self.url, offset)).await?;
            ensure!(
                pages.last() != Some(&page),
                "the server ignores resultOffset {offset}"
            );
            let document = is_json(&page)
                .then(|| json::parse_document(&page))
                .transpose()?;
            let next_offset = document
                .filter(|document| document.has_next_page)
                .map(|document| offset + document.features.len());
            pages.push(page);
            match next_offset {
                Some(next_offset) => offset = next_offset,
                None => return Ok(pages),
            }
        }
        bail!("the feed has over {MAX_PAGE_COUNT} pages")
    }

    async fn fetch_text(&self, url: Url) -> Result<String> {
        // The URL can hold an access token, so errors omit it.
        let response = self
            .client
            .get(url)
            .send()
            .await
            .and_then(reqwest::Response::error_for_status);
        let mut response = response.map_err(reqwest::Error::without_url)?;
        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            body.extend_from_slice(&chunk);
            ensure!(
                body.len() <= MAX_PAGE_BYTES,
                "a page exceeds {MAX_PAGE_BYTES} bytes"
            );
        }
        Ok(String::from_utf8(body)?
            .trim_start_matches('\u{feff}')
            .to_owned())
    }
}

fn build_page_url(feed_url: &Url, offset: usize) -> Url {
    let is_arcgis_query = feed_url.path().ends_with("/query");
    if !is_arcgis_query && offset == 0 {
        return feed_url.clone();
    }
    let mut parameters: BTreeMap<String, String> = feed_url.query_pairs().into_owned().collect();
    for (name, value) in ARCGIS_PARAMETERS {
        parameters
            .entry(name.to_owned())
            .or_insert_with(|| value.to_owned());
    }
    if offset > 0 {
        parameters.insert("resultOffset".to_owned(), offset.to_string());
    }
    let mut url = feed_url.clone();
    url.query_pairs_mut().clear().extend_pairs(parameters);
    url
}

fn read_pages(pages: &[String]) -> Result<Dataset> {
    let table = match pages {
        [page] => parse_table(page, &[])?,
        _ => {
            let mut features = Vec::new();
            for page in pages {
                features.extend(json::parse_document(page)?.features);
            }
            json::create_table(features, &[])?
        }
    };
    let dataset = read_dataset(table, &[])?;
    // No rows is normal outside an event; rows without any status mean that the format changed.
    ensure!(
        dataset.records.is_empty()
            || dataset
                .records
                .iter()
                .any(|record| record.live_status.is_some()),
        "no row has an operating status"
    );
    Ok(dataset)
}
