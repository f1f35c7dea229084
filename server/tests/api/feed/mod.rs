use nearhaven_server::pagination::encode_cursor;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::contributions::scenario::{Scenario, collect_field};
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

async fn create_scenario_with_each_kind() -> Scenario {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario.insert_photo(&user).await;
    scenario
        .rate_shelter(&user, json!({"stars": 4, "comment": "Dry and calm"}))
        .expect_status(200)
        .await;
    scenario
}

#[tokio::test]
async fn visitors_see_shelters_media_and_ratings_newest_first() {
    let scenario = create_scenario_with_each_kind().await;

    let feed = scenario.get("/feed").expect_status(200).await;

    assert_eq!(collect_field(&feed, "kind"), ["rating", "media", "shelter"]);
    assert_eq!(
        feed["items"][0]["rating"],
        json!({"stars": 4, "comment": "Dry and calm"})
    );
    assert_eq!(feed["items"][1]["media"]["kind"], "image");
    assert_eq!(
        feed["items"][2]["author"],
        json!({"id": scenario.owner.id, "displayName": "Test user"})
    );
}

#[tokio::test]
async fn nothing_about_a_hidden_shelter_is_listed() {
    let scenario = create_scenario_with_each_kind().await;

    scenario
        .moderate_shelter("hide", json!({}))
        .expect_status(200)
        .await;

    assert_eq!(
        scenario.get("/feed").expect_status(200).await["items"],
        json!([])
    );
}

#[tokio::test]
async fn imported_shelters_are_not_contributions() {
    let scenario = Scenario::with_verified_shelter().await;
    ShelterBuilder::new()
        .set("source", "registry")
        .set("source_id", "1")
        .insert(&scenario.pool)
        .await;

    assert_eq!(
        scenario.list_field(&scenario.owner, "/feed", "id").await,
        [json!(scenario.shelter_id)]
    );
}

#[tokio::test]
async fn a_shelter_of_a_deleted_account_is_listed_without_an_author() {
    let scenario = Scenario::with_verified_shelter().await;

    scenario
        .delete("/account")
        .bearer_auth(&scenario.owner.token)
        .expect_status(204)
        .await;

    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/feed", "author")
            .await,
        [Value::Null]
    );
}

#[tokio::test]
async fn pages_have_no_gaps_or_repeats_while_rows_arrive() {
    let scenario = create_scenario_with_each_kind().await;
    // These rows share one timestamp, so only the id orders them.
    scenario
        .execute_sql(
            "INSERT INTO shelters (name, lat, lon) SELECT 'Tied', 0, 0 FROM generate_series(1, 20)",
        )
        .await;
    let expected_ids = scenario
        .list_field(&scenario.owner, "/feed?limit=100", "id")
        .await;

    let mut page = scenario.get("/feed?limit=4").expect_status(200).await;
    let mut listed_ids = collect_field(&page, "id");
    while let Some(cursor) = page["nextCursor"].as_str() {
        ShelterBuilder::new().insert(&scenario.pool).await;
        page = scenario
            .get(&format!("/feed?limit=4&cursor={cursor}"))
            .expect_status(200)
            .await;
        listed_ids.extend(collect_field(&page, "id"));
    }

    assert_eq!(expected_ids.len(), 23);
    assert_eq!(listed_ids, expected_ids);
}

#[tokio::test]
async fn a_malformed_cursor_is_refused() {
    let scenario = Scenario::with_verified_shelter().await;
    for cursor in [
        "broken".to_owned(),
        encode_cursor(&("-9000-01-01T00:00:00Z", Uuid::nil())),
    ] {
        scenario
            .get(&format!("/feed?cursor={cursor}"))
            .expect_problem(422, "invalid_request")
            .await;
    }
}
