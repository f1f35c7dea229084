use chrono::{TimeDelta, Utc};
use nearhaven_server::shelters::model::OperatingStatus;
use serde_json::json;
use uuid::Uuid;

use crate::contributions::scenario::Scenario;
use crate::support::RequestExt;
use crate::support::shelters::ShelterBuilder;

#[tokio::test]
async fn one_request_closes_and_logs_40_shelters_that_stay_verified() {
    let scenario = Scenario::with_verified_shelter().await;
    for _ in 0..40 {
        ShelterBuilder::new()
            .operating_status(OperatingStatus::Open, Utc::now())
            .insert(&scenario.pool)
            .await;
    }
    let shelter_ids = scenario
        .list_field(&scenario.moderator, "/moderation/open-shelters", "id")
        .await;

    let body = json!({"shelterIds": shelter_ids, "reason": "The storm has passed"});
    let result = scenario
        .post_json(&scenario.moderator, "/moderation/close-shelters", body)
        .expect_status(200)
        .await;

    assert_eq!(result["closedCount"], 40);
    let query = sqlx::query_scalar::<_, i64>(
        "SELECT count(*) FROM shelters WHERE operating_status = 'closed' AND status = 'verified'",
    );
    assert_eq!(query.fetch_one(&scenario.pool).await.unwrap(), 40);
    assert_eq!(
        scenario
            .list_field(&scenario.moderator, "/moderation/log?limit=100", "action")
            .await,
        ["close"; 40]
    );
}

#[tokio::test]
async fn closed_and_missing_shelters_are_skipped() {
    let scenario = Scenario::with_shelter(
        ShelterBuilder::new().operating_status(OperatingStatus::Closed, Utc::now()),
    )
    .await;

    let body = json!({"shelterIds": [scenario.shelter_id, Uuid::new_v4()]});
    let result = scenario
        .post_json(&scenario.moderator, "/moderation/close-shelters", body)
        .expect_status(200)
        .await;

    assert_eq!(result["closedCount"], 0);
}

#[tokio::test]
async fn the_list_is_nearest_first_and_includes_lapsed_shelters() {
    let scenario = Scenario::with_verified_shelter().await;
    for (name, lat, age_hours) in [("Far", 11.0, 1), ("Near", 10.1, 30)] {
        let confirmed_at = Utc::now() - TimeDelta::hours(age_hours);
        let shelter = ShelterBuilder::new()
            .name(name)
            .at(lat, 10.0)
            .operating_status(OperatingStatus::Open, confirmed_at);
        shelter.insert(&scenario.pool).await;
    }

    let names = scenario
        .list_field(
            &scenario.moderator,
            "/moderation/open-shelters?lat=10&lon=10",
            "name",
        )
        .await;

    assert_eq!(names, ["Near", "Far"]);
}
