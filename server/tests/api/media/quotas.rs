use futures_util::future::join_all;
use uuid::Uuid;

use super::fixture::MediaFixture;
use super::mp4::Mp4;
use crate::support::RequestExt;
use crate::support::media::{create_jpeg, upload_image};
use crate::support::shelters::ShelterBuilder;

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

/// Returns a fixture whose user has just added 10 items without `uploadSessionId`.
async fn create_fixture_with_full_implicit_session() -> MediaFixture {
    let fixture = MediaFixture::create(&[]).await;
    for _ in 0..10 {
        fixture.upload_file(create_jpeg()).await;
    }
    fixture
}

#[tokio::test]
async fn uploads_without_a_session_id_stop_at_10_items_per_shelter() {
    let fixture = create_fixture_with_full_implicit_session().await;
    let other_shelter_id = ShelterBuilder::new().insert(&fixture.app.pool).await;

    fixture
        .prepare_file(create_jpeg())
        .expect_problem(422, "too_many_media_items")
        .await;
    upload_image(&fixture.app, &fixture.user, other_shelter_id).await;
}

#[tokio::test]
async fn uploads_without_a_session_id_resume_after_10_minutes() {
    let fixture = create_fixture_with_full_implicit_session().await;

    sqlx::query("UPDATE media SET created_at = created_at - interval '10 minutes'")
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    fixture.prepare_file(create_jpeg()).expect_status(201).await;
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
