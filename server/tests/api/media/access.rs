use serde_json::Value;
use uuid::Uuid;

use super::fixture::{MediaFixture, download_file, request_url};
use crate::support::RequestExt;
use crate::support::accounts::{TestUser, create_moderator, create_user};
use crate::support::media::{create_jpeg, create_upload_form, prepare_upload, upload_image};

/// Hides the fixture's shelter and returns its owner.
async fn hide_shelter(fixture: &MediaFixture) -> TestUser {
    let owner = create_user(&fixture.app.pool).await;
    let query = sqlx::query("UPDATE shelters SET status = 'hidden', owner_id = $1").bind(owner.id);
    query.execute(&fixture.app.pool).await.unwrap();
    owner
}

fn get_item_path(item: &Value) -> String {
    format!("/media/{}", item["id"].as_str().unwrap())
}

#[tokio::test]
async fn a_deleted_item_is_no_longer_served() {
    let fixture = MediaFixture::create(&[]).await;
    let item = fixture.upload_file(create_jpeg()).await;

    fixture
        .app
        .delete(&get_item_path(&item))
        .bearer_auth(&fixture.user.token)
        .expect_status(204)
        .await;

    request_url(&fixture.app, &item["url"])
        .expect_problem(404, "media_not_found")
        .await;
}

#[tokio::test]
async fn another_user_cannot_delete_an_item() {
    let fixture = MediaFixture::create(&[]).await;
    let item = fixture.upload_file(create_jpeg()).await;
    let other_user = create_user(&fixture.app.pool).await;

    fixture
        .app
        .delete(&get_item_path(&item))
        .bearer_auth(&other_user.token)
        .expect_problem(403, "forbidden")
        .await;

    assert_eq!(fixture.list_items().await, [item]);
}

#[tokio::test]
async fn hiding_a_shelter_hides_its_media_from_visitors() {
    let fixture = MediaFixture::create(&[]).await;
    let item = fixture.upload_file(create_jpeg()).await;

    hide_shelter(&fixture).await;

    fixture
        .app
        .get(&format!("/shelters/{}/media", fixture.shelter_id))
        .expect_problem(404, "shelter_not_found")
        .await;
    request_url(&fixture.app, &item["url"])
        .expect_problem(404, "media_not_found")
        .await;
    request_url(&fixture.app, &item["thumbnailUrl"])
        .expect_problem(404, "media_not_found")
        .await;
}

#[tokio::test]
async fn the_owner_and_a_moderator_get_working_urls_for_a_hidden_shelter() {
    let fixture = MediaFixture::create(&[]).await;
    fixture.upload_file(create_jpeg()).await;

    for viewer in [
        hide_shelter(&fixture).await,
        create_moderator(&fixture.app.pool).await,
    ] {
        let request = fixture
            .app
            .get(&format!("/shelters/{}/media", fixture.shelter_id))
            .bearer_auth(&viewer.token);
        let page = request.expect_status(200).await;
        assert!(
            !download_file(&fixture.app, &page["items"][0]["url"])
                .await
                .is_empty()
        );
    }
}

#[tokio::test]
async fn a_url_token_opens_only_its_own_item() {
    let fixture = MediaFixture::create(&[]).await;
    let other_item = fixture.upload_file(create_jpeg()).await;
    let owner = hide_shelter(&fixture).await;
    let item = upload_image(&fixture.app, &owner, fixture.shelter_id).await;

    let url = item["url"]
        .as_str()
        .unwrap()
        .replace(&get_item_path(&item), &get_item_path(&other_item));

    request_url(&fixture.app, &url.into())
        .expect_problem(404, "media_not_found")
        .await;
}

#[tokio::test]
async fn an_upload_to_a_hidden_or_missing_shelter_is_refused() {
    let fixture = MediaFixture::create(&[]).await;
    hide_shelter(&fixture).await;

    for shelter_id in [fixture.shelter_id, Uuid::new_v4()] {
        let request = prepare_upload(&fixture.app, &fixture.user, shelter_id)
            .multipart(create_upload_form(create_jpeg()));
        request.expect_problem(404, "shelter_not_found").await;
    }
}
