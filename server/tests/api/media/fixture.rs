//! A server with one user and one shelter to upload to.

use std::path::{Path, PathBuf};

use reqwest::{RequestBuilder, Response};
use serde_json::Value;
use uuid::Uuid;

use super::seaweedfs::Bucket;
use crate::support::accounts::{TestUser, create_user};
use crate::support::media::{create_upload_form, prepare_upload};
use crate::support::shelters::ShelterBuilder;
use crate::support::{ApiClient, RequestExt, TestApp, wait_until};

pub struct MediaFixture {
    pub app: TestApp,
    pub user: TestUser,
    pub shelter_id: Uuid,
    /// `None` for disk storage.
    pub bucket: Option<Bucket>,
}

impl MediaFixture {
    pub async fn create(overrides: &[(&str, &str)]) -> Self {
        let app = TestApp::spawn_with(overrides).await;
        let user = create_user(&app.pool).await;
        let shelter_id = ShelterBuilder::new().insert(&app.pool).await;
        Self {
            app,
            user,
            shelter_id,
            bucket: None,
        }
    }

    /// `POST /media` without its body.
    pub fn prepare_request(&self) -> RequestBuilder {
        prepare_upload(&self.app, &self.user, self.shelter_id)
    }

    pub fn prepare_file(&self, bytes: Vec<u8>) -> RequestBuilder {
        self.prepare_request().multipart(create_upload_form(bytes))
    }

    pub async fn upload_file(&self, bytes: Vec<u8>) -> Value {
        self.prepare_file(bytes).expect_status(201).await
    }

    pub async fn list_items(&self) -> Vec<Value> {
        let page = self
            .app
            .get(&format!("/shelters/{}/media", self.shelter_id))
            .expect_status(200)
            .await;
        page["items"].as_array().unwrap().clone()
    }

    pub async fn count_stored_files(&self) -> usize {
        match &self.bucket {
            Some(bucket) => bucket.count_objects().await,
            None => list_files(self.app.deployment.data_directory.path()).len(),
        }
    }

    pub async fn wait_for_file_count(&self, expected_count: usize) {
        let description = format!("{expected_count} stored files");
        wait_until(&description, async || {
            self.count_stored_files().await == expected_count
        })
        .await;
    }
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    match path.read_dir() {
        Ok(entries) => entries
            .flat_map(|entry| list_files(&entry.unwrap().path()))
            .collect(),
        Err(_) => vec![path.to_owned()],
    }
}

/// Requests a media URL from `client` instead of the host in `PUBLIC_URL`.
pub fn request_url(client: &ApiClient, url: &Value) -> RequestBuilder {
    client.get(
        url.as_str()
            .unwrap()
            .strip_prefix("http://localhost")
            .unwrap(),
    )
}

pub async fn download_file(client: &ApiClient, url: &Value) -> Vec<u8> {
    let response = request_url(client, url)
        .send()
        .await
        .and_then(Response::error_for_status)
        .unwrap();
    response.bytes().await.unwrap().to_vec()
}

pub fn contains_bytes(bytes: &[u8], pattern: &[u8]) -> bool {
    bytes.windows(pattern.len()).any(|window| window == pattern)
}
