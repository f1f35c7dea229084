use futures_util::future::join_all;
use uuid::Uuid;

use super::fixture::MediaFixture;
use super::mp4::Mp4;
use crate::support::RequestExt;
use crate::support::media::create_jpeg;

#[tokio::test]
async fn an_upload_session_holds_10_items() {
    let fixture = MediaFixture::create(&[]).await;
    let prepare_item = |session_id: Uuid| {
        fixture
            .prepare_file(create_jpeg())
            .query(&[("uploadSessionId", session_id)])
    };
    let session_id = Uuid::new_v4();
    join_all((0..10).map(|_| prepare_item(session_id).expect_status(201))).await;

    prepare_item(session_id)
        .expect_problem(422, "too_many_media_items")
        .await;
    prepare_item(Uuid::new_v4()).expect_status(201).await;
}

#[tokio::test]
async fn concurrent_uploads_stop_at_the_daily_item_limit() {
    let fixture = MediaFixture::create(&[("UPLOAD_LIMIT_PER_DAY", "2")]).await;

    let responses = join_all((0..5).map(|_| fixture.prepare_file(create_jpeg()).send())).await;

    let mut statuses: Vec<u16> = responses
        .into_iter()
        .map(|response| response.unwrap().status().as_u16())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [201, 201, 429, 429, 429]);
}

#[tokio::test]
async fn the_daily_byte_limit_counts_stored_bytes() {
    let fixture = MediaFixture::create(&[("UPLOAD_MEGABYTES_PER_DAY", "1")]).await;
    let video = Mp4 {
        sample_byte_count: 600_000,
        ..Mp4::default()
    };
    fixture.upload_file(video.encode()).await;

    fixture
        .prepare_file(video.encode())
        .expect_problem(429, "upload_limit_reached")
        .await;
}
