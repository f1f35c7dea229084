use chrono::Utc;
use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::json;

use crate::contributions::scenario::{Scenario, collect_field, get_id};
use crate::support::RequestExt;
use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON, ShelterBuilder};

/// One shelter of each category, created in the reverse of their priority, and one verified shelter.
async fn create_scenario_with_each_category() -> Scenario {
    let mut scenario = Scenario::with_verified_shelter().await;
    let reporters = scenario.create_users(3).await;
    for (shelter, reporter_count) in [
        (ShelterBuilder::new().status(ShelterStatus::Hidden), 0),
        (ShelterBuilder::new().status(ShelterStatus::Pending), 0),
        (ShelterBuilder::new(), 1),
        (ShelterBuilder::new(), 3),
        (ShelterBuilder::new().set("feed_open_at", Utc::now()), 3),
    ] {
        scenario.shelter_id = shelter.insert(&scenario.pool).await;
        scenario
            .report_as_closed(&reporters[..reporter_count])
            .await;
    }
    scenario
}

#[tokio::test]
async fn pages_list_disputed_then_hidden_then_reported_then_pending_shelters() {
    let scenario = create_scenario_with_each_category().await;

    let first_page = scenario
        .get_json(&scenario.moderator, "/moderation/queue?limit=2")
        .await;
    let path = format!(
        "/moderation/queue?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );

    assert_eq!(
        collect_field(&first_page, "queueCategory"),
        ["disputed", "auto_hidden"]
    );
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, &path, "queueCategory")
            .await,
        ["reported", "pending"]
    );
}

#[tokio::test]
async fn each_filter_lists_as_many_shelters_as_its_count() {
    let scenario = create_scenario_with_each_category().await;
    for (filter, expected_count) in [("all", 4), ("reported", 3), ("pending", 1), ("hidden", 1)] {
        let page = scenario
            .get_json(
                &scenario.moderator,
                &format!("/moderation/queue?filter={filter}"),
            )
            .await;

        assert_eq!(collect_field(&page, "id").len(), expected_count, "{filter}");
        assert_eq!(page["counts"][filter], expected_count, "{filter}");
    }
}

#[tokio::test]
async fn a_reported_shelter_is_queued_since_its_oldest_open_report() {
    let scenario = Scenario::with_verified_shelter().await;
    let mut reports = Vec::new();
    for user in scenario.create_users(2).await {
        let report = scenario
            .report_shelter(&user, "closed")
            .expect_status(201)
            .await;
        reports.push((user, report));
    }

    for (user, report) in reports {
        assert_eq!(
            scenario
                .list_field(&scenario.moderator, "/moderation/queue", "queuedAt")
                .await,
            [report["createdAt"].clone()]
        );
        scenario
            .delete(&format!("/reports/{}", get_id(&report)))
            .bearer_auth(&user.token)
            .expect_status(204)
            .await;
    }
}

#[tokio::test]
async fn a_shelter_leaves_the_queue_when_its_only_reporter_deletes_the_account() {
    let scenario = Scenario::with_verified_shelter().await;
    let reporter = scenario.create_user().await;
    scenario
        .report_shelter(&reporter, "closed")
        .expect_status(201)
        .await;

    scenario
        .delete("/account")
        .bearer_auth(&reporter.token)
        .expect_status(204)
        .await;

    let page = scenario
        .get_json(&scenario.moderator, "/moderation/queue")
        .await;
    assert_eq!(page["items"], json!([]));
}

#[tokio::test]
async fn an_item_lists_nearby_shelters_with_similar_names_first() {
    let scenario = Scenario::with_pending_shelter().await;
    for (name, lat_offset) in [
        ("Harbor Chapel", 0.0001),
        ("Test shelter gym", 0.001),
        ("Test shelter east", 0.01),
    ] {
        ShelterBuilder::new()
            .name(name)
            .at(DEFAULT_LAT + lat_offset, DEFAULT_LON)
            .insert(&scenario.pool)
            .await;
    }

    let item = scenario.get_review_item().await;

    assert_eq!(
        collect_field(&json!({"items": item["nearbyShelters"]}), "name"),
        ["Test shelter gym", "Harbor Chapel"]
    );
}

#[tokio::test]
async fn the_allowed_decisions_follow_the_state() {
    let scenario = Scenario::with_pending_shelter().await;
    assert_eq!(
        scenario.get_review_item().await["allowedDecisions"],
        json!(["approve", "hide"])
    );

    scenario
        .moderate_shelter("hide", json!({}))
        .expect_status(200)
        .await;

    assert_eq!(
        scenario.get_review_item().await["allowedDecisions"],
        json!(["approve", "restore"])
    );
}
