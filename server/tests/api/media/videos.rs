use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use reqwest::multipart::Part;
use serde_json::json;

use super::fixture::{MediaFixture, contains_bytes, download_file, request_url};
use super::mp4::{LOCATION, Mp4, encode_box};
use crate::support::RequestExt;
use crate::support::media::{create_jpeg, create_upload_form};

#[tokio::test]
async fn reads_the_size_and_duration_from_the_file() {
    let fixture = MediaFixture::create(&[]).await;

    let item = fixture.upload_file(Mp4::default().encode()).await;

    assert_eq!(
        json!([
            item["kind"],
            item["width"],
            item["height"],
            item["durationSec"]
        ]),
        json!(["video", 1280, 720, 10])
    );
}

#[tokio::test]
async fn a_portrait_video_has_its_displayed_size() {
    let fixture = MediaFixture::create(&[]).await;

    let item = fixture
        .upload_file(
            Mp4 {
                is_rotated: true,
                ..Mp4::default()
            }
            .encode(),
        )
        .await;

    assert_eq!(json!([item["width"], item["height"]]), json!([720, 1280]));
}

#[tokio::test]
async fn a_quicktime_file_is_served_with_its_own_type() {
    let fixture = MediaFixture::create(&[]).await;
    let item = fixture
        .upload_file(
            Mp4 {
                brand: b"qt  ",
                ..Mp4::default()
            }
            .encode(),
        )
        .await;

    let response = request_url(&fixture.app, &item["url"])
        .send()
        .await
        .unwrap();

    assert_eq!(response.headers()["content-type"], "video/quicktime");
}

#[tokio::test]
async fn a_video_longer_than_60_seconds_is_refused() {
    let fixture = MediaFixture::create(&[]).await;

    for duration_ms in [60_500, 90_000] {
        let request = fixture.prepare_file(
            Mp4 {
                duration_ms,
                ..Mp4::default()
            }
            .encode(),
        );
        let problem = request.expect_problem(422, "video_too_long").await;
        assert_eq!(problem["detail"], "Videos must be 60 s or shorter.");
    }
}

#[tokio::test]
async fn a_60_second_recording_with_extra_frames_is_accepted() {
    let fixture = MediaFixture::create(&[]).await;

    let item = fixture
        .upload_file(
            Mp4 {
                duration_ms: 60_070,
                ..Mp4::default()
            }
            .encode(),
        )
        .await;

    assert_eq!(item["durationSec"], 60);
}

#[tokio::test]
async fn a_trimmed_video_has_its_trimmed_duration() {
    let fixture = MediaFixture::create(&[]).await;
    let video = Mp4 {
        duration_ms: 63_000,
        trimmed_duration_ms: Some(59_000),
        ..Mp4::default()
    };

    assert_eq!(fixture.upload_file(video.encode()).await["durationSec"], 59);
}

#[tokio::test]
async fn the_location_is_erased_and_the_video_samples_stay_in_place() {
    let fixture = MediaFixture::create(&[]).await;
    let video = Mp4 {
        has_location: true,
        ..Mp4::default()
    };
    let (original, sample) = (video.encode(), video.create_video_sample());
    let find_sample = |bytes: &[u8]| {
        bytes
            .windows(sample.len())
            .position(|window| window == sample)
            .unwrap()
    };

    let item = fixture.upload_file(original.clone()).await;

    let stored = download_file(&fixture.app, &item["url"]).await;
    assert!(!contains_bytes(&stored, LOCATION));
    assert_eq!(find_sample(&stored), find_sample(&original));
}

#[tokio::test]
async fn the_poster_becomes_the_thumbnail() {
    let fixture = MediaFixture::create(&[]).await;
    let form =
        create_upload_form(Mp4::default().encode()).part("poster", Part::bytes(create_jpeg()));

    let item = fixture
        .prepare_request()
        .multipart(form)
        .expect_status(201)
        .await;

    let thumbnail =
        image::load_from_memory(&download_file(&fixture.app, &item["thumbnailUrl"]).await).unwrap();
    assert_eq!((thumbnail.width(), thumbnail.height()), (64, 48));
}

#[tokio::test]
async fn an_unreadable_video_is_refused_with_the_cause() {
    let fixture = MediaFixture::create(&[]).await;
    let complete = Mp4::default().encode();

    for (bytes, expected_cause) in [
        (complete[..500].to_vec(), "truncated"),
        (
            [complete.clone(), encode_box(b"moof", &[])].concat(),
            "fragmented",
        ),
        (
            Mp4 {
                duration_ms: 0,
                ..Mp4::default()
            }
            .encode(),
            "duration of 0",
        ),
    ] {
        let problem = fixture
            .prepare_file(bytes)
            .expect_problem(422, "unreadable_media")
            .await;
        assert!(
            problem["detail"].as_str().unwrap().contains(expected_cause),
            "{problem}"
        );
    }
}

#[tokio::test]
async fn a_corrupted_video_never_causes_a_server_error() {
    let limits = [
        ("UPLOAD_LIMIT_PER_DAY", "1000"),
        ("WRITE_RATE_LIMIT_PER_MINUTE", "1000"),
    ];
    let fixture = MediaFixture::create(&limits).await;
    let video = Mp4 {
        has_location: true,
        trimmed_duration_ms: Some(9000),
        sample_byte_count: 8,
        ..Mp4::default()
    };
    let mut random = StdRng::seed_from_u64(1);

    for _ in 0..200 {
        let mut bytes = video.encode();
        for _ in 0..3 {
            let index = random.random_range(0..bytes.len());
            bytes[index] = [0, 1, 0xFF, random.random()][random.random_range(0..4)];
        }
        let status = fixture
            .prepare_file(bytes.clone())
            .send()
            .await
            .unwrap()
            .status()
            .as_u16();
        assert!(
            [201, 415, 422].contains(&status),
            "status {status} for {}",
            hex::encode(bytes)
        );
    }
}
