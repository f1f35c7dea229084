use serde_json::json;

use super::fixture::MediaFixture;
use crate::support::RequestExt;
use crate::support::accounts::create_user;
use crate::support::media::insert_media;

#[tokio::test]
async fn pages_run_from_newest_to_oldest_while_items_arrive() {
    let MediaFixture {
        app,
        user,
        shelter_id,
        ..
    } = MediaFixture::create(&[]).await;
    let mut ids = Vec::new();
    for _ in 0..4 {
        ids.push(insert_media(&app.pool, shelter_id, user.id).await);
    }
    let path = format!("/shelters/{shelter_id}/media?limit=2");

    let first = app.get(&path).expect_status(200).await;
    insert_media(&app.pool, shelter_id, user.id).await;
    let second = app
        .get(&path)
        .query(&[("cursor", first["nextCursor"].as_str())])
        .expect_status(200)
        .await;

    let items = [&first, &second]
        .into_iter()
        .flat_map(|page| page["items"].as_array().unwrap());
    ids.reverse();
    assert_eq!(
        json!(items.map(|item| &item["id"]).collect::<Vec<_>>()),
        json!(ids)
    );
    assert!(second["nextCursor"].is_null());
}

#[tokio::test]
async fn the_media_of_a_blocked_user_is_omitted_for_the_blocker() {
    let fixture = MediaFixture::create(&[]).await;
    insert_media(&fixture.app.pool, fixture.shelter_id, fixture.user.id).await;
    let blocker = create_user(&fixture.app.pool).await;
    let query = sqlx::query("INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2)");
    query
        .bind(blocker.id)
        .bind(fixture.user.id)
        .execute(&fixture.app.pool)
        .await
        .unwrap();

    let request = fixture
        .app
        .get(&format!("/shelters/{}/media", fixture.shelter_id))
        .bearer_auth(&blocker.token);

    assert_eq!(request.expect_status(200).await["items"], json!([]));
    assert_eq!(fixture.list_items().await.len(), 1);
}
