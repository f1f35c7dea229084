//! The behaviour that disk and S3 storage share. `define_storage_tests` runs it against one.

use serde_json::Value;

use super::fixture::{MediaFixture, download_file, request_url};
use super::mp4::Mp4;
use crate::support::RequestExt;
use crate::support::media::create_jpeg;

macro_rules! define_storage_tests {
    ($fixture:expr $(, #[$attribute:meta])?) => {
        $crate::media::storage_suite::define_storage_tests!(@cases $fixture, [$(#[$attribute])?],
            a_video_uploaded_to_one_replica_downloads_unchanged_from_another
            serves_byte_ranges
            a_range_past_the_end_is_refused
            a_cached_file_is_not_sent_again
            deleting_an_item_deletes_only_its_files
            deleting_the_shelter_deletes_its_files
            deleting_the_account_deletes_its_files
            a_refused_upload_stores_nothing
        );
    };
    (@cases $fixture:expr, $attributes:tt, $($name:ident)+) => {
        $($crate::media::storage_suite::define_storage_tests!(@case $fixture, $attributes, $name);)+
    };
    (@case $fixture:expr, [$(#[$attribute:meta])?], $name:ident) => {
        #[tokio::test]
        $(#[$attribute])?
        async fn $name() {
            $crate::media::storage_suite::$name($fixture).await;
        }
    };
}
pub(super) use define_storage_tests;

async fn upload_video(fixture: &MediaFixture) -> (Value, Vec<u8>) {
    let bytes = Mp4 {
        sample_byte_count: 1_000_000,
        ..Mp4::default()
    }
    .encode();
    (fixture.upload_file(bytes.clone()).await, bytes)
}

pub async fn a_video_uploaded_to_one_replica_downloads_unchanged_from_another(
    fixture: MediaFixture,
) {
    let other_replica = fixture.app.deployment.spawn_app().await;

    let (item, bytes) = upload_video(&fixture).await;

    assert!(download_file(&other_replica, &item["url"]).await == bytes);
}

pub async fn serves_byte_ranges(fixture: MediaFixture) {
    let (item, bytes) = upload_video(&fixture).await;
    let length = bytes.len();

    for (range, first, last) in [
        ("0-1", 0, 1),
        ("300000-", 300_000, length - 1),
        ("-10", length - 10, length - 1),
        ("5-9999999", 5, length - 1),
    ] {
        let response = request_url(&fixture.app, &item["url"])
            .header("Range", format!("bytes={range}"))
            .send()
            .await
            .unwrap();
        assert_eq!(response.status(), 206);
        assert_eq!(
            response.headers()["content-range"],
            format!("bytes {first}-{last}/{length}")
        );
        assert!(
            response.bytes().await.unwrap() == bytes[first..=last],
            "range {range}"
        );
    }
}

pub async fn a_range_past_the_end_is_refused(fixture: MediaFixture) {
    let (item, bytes) = upload_video(&fixture).await;

    let request =
        request_url(&fixture.app, &item["url"]).header("Range", format!("bytes={}-", bytes.len()));

    request.expect_problem(416, "range_not_satisfiable").await;
}

pub async fn a_cached_file_is_not_sent_again(fixture: MediaFixture) {
    let item = fixture.upload_file(create_jpeg()).await;
    let response = request_url(&fixture.app, &item["thumbnailUrl"])
        .send()
        .await
        .unwrap();

    let request = request_url(&fixture.app, &item["thumbnailUrl"])
        .header("If-None-Match", &response.headers()["etag"]);

    request.expect_status(304).await;
}

pub async fn deleting_an_item_deletes_only_its_files(fixture: MediaFixture) {
    let deleted_item = fixture.upload_file(create_jpeg()).await;
    let (kept_item, kept_bytes) = upload_video(&fixture).await;

    let path = format!("/media/{}", deleted_item["id"].as_str().unwrap());
    fixture
        .app
        .delete(&path)
        .bearer_auth(&fixture.user.token)
        .expect_status(204)
        .await;

    fixture.wait_for_file_count(1).await;
    assert!(download_file(&fixture.app, &kept_item["url"]).await == kept_bytes);
}

pub async fn deleting_the_shelter_deletes_its_files(fixture: MediaFixture) {
    fixture.upload_file(create_jpeg()).await;
    assert_eq!(fixture.count_stored_files().await, 2);

    sqlx::query("DELETE FROM shelters")
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    fixture.wait_for_file_count(0).await;
}

pub async fn deleting_the_account_deletes_its_files(fixture: MediaFixture) {
    fixture.upload_file(create_jpeg()).await;
    assert_eq!(fixture.count_stored_files().await, 2);

    fixture
        .app
        .delete("/account")
        .bearer_auth(&fixture.user.token)
        .expect_status(204)
        .await;

    assert!(fixture.list_items().await.is_empty());
    fixture.wait_for_file_count(0).await;
}

pub async fn a_refused_upload_stores_nothing(fixture: MediaFixture) {
    fixture
        .prepare_file(
            Mp4 {
                duration_ms: 90_000,
                ..Mp4::default()
            }
            .encode(),
        )
        .expect_status(422)
        .await;

    assert!(fixture.list_items().await.is_empty());
    assert_eq!(fixture.count_stored_files().await, 0);
}
