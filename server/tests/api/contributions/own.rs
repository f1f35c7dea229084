use serde_json::{Value, json};

use super::scenario::{Scenario, collect_field};
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

#[tokio::test]
async fn each_list_holds_only_the_records_of_the_caller() {
    let scenario = Scenario::with_verified_shelter().await;
    let user = scenario.create_user().await;
    scenario.insert_photo(&user).await;
    scenario
        .rate_shelter(&user, json!({"stars": 4}))
        .expect_status(200)
        .await;
    scenario
        .report_shelter(&user, "other")
        .expect_status(201)
        .await;

    for path in [
        "/contributions/media",
        "/contributions/ratings",
        "/contributions/reports",
    ] {
        assert_eq!(
            scenario.list_field(&user, path, "shelterName").await,
            ["Test shelter"],
            "{path}"
        );
        assert_eq!(
            scenario.get_json(&scenario.owner, path).await["items"],
            json!([]),
            "{path}"
        );
    }
    assert_eq!(
        scenario.get_json(&user, "/contributions/shelters").await["items"],
        json!([])
    );
}

#[tokio::test]
async fn the_owner_sees_a_hidden_shelter_with_the_reason() {
    let scenario = Scenario::with_verified_shelter().await;
    scenario
        .moderate_shelter("hide", json!({"reason": "Private home"}))
        .expect_status(200)
        .await;

    let shelter = &scenario
        .get_json(&scenario.owner, "/contributions/shelters")
        .await["items"][0];

    assert_eq!(shelter["status"], "hidden");
    assert_eq!(shelter["moderationAction"], "hide");
    assert_eq!(shelter["moderationReason"], "Private home");
}

#[tokio::test]
async fn a_list_continues_at_its_cursor() {
    let scenario = Scenario::with_verified_shelter().await;
    ShelterBuilder::new()
        .name("Newer shelter")
        .owner(scenario.owner.id)
        .insert(&scenario.pool)
        .await;

    let first_page = scenario
        .get_json(&scenario.owner, "/contributions/shelters?limit=1")
        .await;
    let path = format!(
        "/contributions/shelters?limit=1&cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = scenario.get_json(&scenario.owner, &path).await;

    assert_eq!(collect_field(&first_page, "name"), ["Newer shelter"]);
    assert_eq!(collect_field(&second_page, "name"), ["Test shelter"]);
    assert_eq!(second_page["nextCursor"], Value::Null);
}
