use futures_util::future::join_all;
use itertools::Itertools;
use reqwest::RequestBuilder;
use uuid::Uuid;

use super::fixture::MediaFixture;
use crate::support::RequestExt;
use crate::support::accounts::create_user;
use crate::support::media::{create_jpeg, create_upload_form, prepare_upload};
use crate::support::shelters::ShelterBuilder;

const KEY: Uuid = Uuid::from_u128(1);

fn add_keyed_image(request: RequestBuilder) -> RequestBuilder {
    request
        .header("Idempotency-Key", KEY.to_string())
        .multipart(create_upload_form(create_jpeg()))
}

#[tokio::test]
async fn four_concurrent_retries_leave_one_photo() {
    let fixture = MediaFixture::create(&[]).await;

    let items =
        join_all((0..5).map(|_| add_keyed_image(fixture.prepare_request()).expect_status(201)))
            .await;

    assert!(items.iter().all_equal());
    assert_eq!(fixture.list_items().await, items[..1]);
    fixture.wait_for_file_count(2).await;
}

#[tokio::test]
async fn a_retry_succeeds_after_the_upload_used_up_the_quota() {
    let fixture = MediaFixture::create(&[("UPLOAD_LIMIT_PER_DAY", "1")]).await;
    let item = add_keyed_image(fixture.prepare_request())
        .expect_status(201)
        .await;

    assert_eq!(
        add_keyed_image(fixture.prepare_request())
            .expect_status(201)
            .await,
        item
    );
}

#[tokio::test]
async fn a_key_cannot_be_reused_for_another_shelter() {
    let fixture = MediaFixture::create(&[]).await;
    add_keyed_image(fixture.prepare_request())
        .expect_status(201)
        .await;
    let other_shelter_id = ShelterBuilder::new().insert(&fixture.app.pool).await;

    let request = add_keyed_image(prepare_upload(
        &fixture.app,
        &fixture.user,
        other_shelter_id,
    ));

    request.expect_problem(409, "idempotency_key_reused").await;
}

#[tokio::test]
async fn each_user_has_separate_keys() {
    let fixture = MediaFixture::create(&[]).await;

    for user in [&fixture.user, &create_user(&fixture.app.pool).await] {
        add_keyed_image(prepare_upload(&fixture.app, user, fixture.shelter_id))
            .expect_status(201)
            .await;
    }

    assert_eq!(fixture.list_items().await.len(), 2);
}
