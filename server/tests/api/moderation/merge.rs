use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::json;
use uuid::Uuid;

use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

async fn merge_into(scenario: &Scenario, target_id: Uuid) {
    let body = json!({"targetId": target_id, "reason": "Same building"});
    scenario
        .moderate_shelter("merge", body)
        .expect_status(204)
        .await;
}

#[tokio::test]
async fn the_id_of_the_duplicate_returns_the_target() {
    let scenario = Scenario::with_pending_shelter().await;
    let target_id = ShelterBuilder::new().insert(&scenario.pool).await;

    merge_into(&scenario, target_id).await;

    assert_eq!(scenario.get_shelter().await["id"], json!(target_id));
}

#[tokio::test]
async fn media_moves_to_the_target() {
    let scenario = Scenario::with_pending_shelter().await;
    let photo_id = scenario.insert_photo(&scenario.owner).await;
    let target_id = ShelterBuilder::new().insert(&scenario.pool).await;

    merge_into(&scenario, target_id).await;

    assert_eq!(
        scenario
            .list_field(
                &scenario.owner,
                &format!("/shelters/{target_id}/media"),
                "id"
            )
            .await,
        [json!(photo_id)]
    );
}

#[tokio::test]
async fn ratings_move_with_one_per_user_and_none_by_the_owner_of_the_target() {
    let scenario = Scenario::with_pending_shelter().await;
    let users = scenario.create_users(3).await;
    let target_id = ShelterBuilder::new()
        .owner(users[0].id)
        .insert(&scenario.pool)
        .await;
    let target_path = format!("/shelters/{target_id}");
    scenario
        .post_json(
            &users[1],
            &format!("{target_path}/ratings"),
            json!({"stars": 1}),
        )
        .expect_status(200)
        .await;
    for (user, stars) in users.iter().zip([1, 4, 5]) {
        scenario
            .rate_shelter(user, json!({"stars": stars}))
            .expect_status(200)
            .await;
    }

    merge_into(&scenario, target_id).await;

    let target = scenario.get(&target_path).expect_status(200).await;
    assert_eq!(
        (&target["ratingAvg"], &target["ratingCount"]),
        (&json!(4.5), &json!(2))
    );
}

#[tokio::test]
async fn the_reports_of_the_duplicate_are_resolved() {
    let scenario = Scenario::with_pending_shelter().await;
    let reporter = scenario.create_user().await;
    scenario
        .report_shelter(&reporter, "duplicate")
        .expect_status(201)
        .await;

    merge_into(
        &scenario,
        ShelterBuilder::new().insert(&scenario.pool).await,
    )
    .await;

    assert_eq!(
        scenario
            .list_field(&reporter, "/contributions/reports", "state")
            .await,
        ["resolved"]
    );
}

#[tokio::test]
async fn the_owner_of_the_duplicate_sees_its_name_and_the_reason() {
    let scenario = Scenario::with_pending_shelter().await;

    merge_into(
        &scenario,
        ShelterBuilder::new()
            .name("Civic Annex")
            .insert(&scenario.pool)
            .await,
    )
    .await;

    let notice = &scenario
        .get_json(&scenario.owner, "/contributions/notices")
        .await["items"][0];
    assert_eq!(notice["action"], "merge");
    assert_eq!(notice["shelterName"], "Test shelter");
    assert_eq!(notice["reason"], "Same building");
}

#[tokio::test]
async fn the_import_record_of_the_duplicate_points_to_the_target() {
    let scenario = Scenario::with_shelter(
        ShelterBuilder::new()
            .set("source", "registry")
            .set("source_id", "7"),
    )
    .await;
    let target_id = ShelterBuilder::new().insert(&scenario.pool).await;

    merge_into(&scenario, target_id).await;

    let query = sqlx::query_scalar::<_, Uuid>(
        "SELECT merged_into FROM shelter_tombstones WHERE source_id = '7'",
    );
    assert_eq!(query.fetch_one(&scenario.pool).await.unwrap(), target_id);
}

#[tokio::test]
async fn the_target_must_be_another_public_shelter() {
    let scenario = Scenario::with_pending_shelter().await;
    let hidden_id = ShelterBuilder::new()
        .status(ShelterStatus::Hidden)
        .insert(&scenario.pool)
        .await;

    for (target_id, expected_status) in [
        (scenario.shelter_id, 422),
        (hidden_id, 409),
        (Uuid::new_v4(), 404),
    ] {
        scenario
            .moderate_shelter("merge", json!({"targetId": target_id}))
            .expect_status(expected_status)
            .await;
    }

    assert_eq!(scenario.get_shelter().await["status"], "pending");
}
