use serde_json::json;

use super::importer::{Importer, assert_contains};

const REGISTRY: &str = "id,name,lat,lon\n1,Heron Hall,19.7,-155.1";
const OPEN_LIST: &str = "id,status,occupancy\n1,OPEN,35";
const CLOSE_AS_MODERATOR: &str = "UPDATE shelters SET operating_status = 'closed',
    operating_status_source = 'moderator', operating_status_confirmed_at = now()";

async fn import_open_shelter() -> Importer {
    let importer = Importer::create().await;
    importer
        .import_with(REGISTRY, &["--source=Bay County"])
        .await;
    importer.import(OPEN_LIST).await;
    importer
}

#[tokio::test]
async fn a_file_without_coordinates_updates_known_shelters() {
    let importer = import_open_shelter().await;

    assert_eq!(
        importer
            .select_columns("operating_status, occupancy, operating_status_source")
            .await,
        json!([["open", 35, "feed"]])
    );
}

#[tokio::test]
async fn unknown_ids_and_unknown_statuses_are_reported() {
    let importer = import_open_shelter().await;

    let report = importer.import("id,status\n1,full\n9,open\n8,ajar").await;

    assert_contains(&report, "Skipped row 3: no known shelter has id 9");
    assert_contains(&report, "Skipped row 4: ignored status value \"ajar\"");
    assert_contains(&report, "1 updated");
}

#[tokio::test]
async fn ids_that_two_sources_use_need_a_source() {
    let importer = import_open_shelter().await;
    importer
        .import_with(
            "id,name,lat,lon\n1,Egret Hall,21.3,-157.8",
            &["--source=Hill County"],
        )
        .await;

    importer
        .expect_failure(OPEN_LIST, &[], "choose one with --source")
        .await;
}

#[tokio::test]
async fn a_registry_import_keeps_a_live_status() {
    let importer = import_open_shelter().await;

    importer
        .import_with(REGISTRY, &["--source=Bay County"])
        .await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["open"]])
    );
}

#[tokio::test]
async fn a_repeated_report_renews_the_confirmation() {
    let importer = import_open_shelter().await;
    importer
        .execute_sql(
            "UPDATE shelters SET operating_status_confirmed_at = now() - interval '30 hours'",
        )
        .await;

    importer.import(OPEN_LIST).await;

    assert_eq!(
        importer
            .select_columns("operating_status_confirmed_at > now() - interval '1 hour'")
            .await,
        json!([[true]])
    );
}

#[tokio::test]
async fn a_repeated_report_does_not_undo_a_moderators_status() {
    let importer = import_open_shelter().await;
    importer.execute_sql(CLOSE_AS_MODERATOR).await;

    importer.import(OPEN_LIST).await;
    importer
        .import_with(REGISTRY, &["--source=Bay County"])
        .await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["closed"]])
    );
}

#[tokio::test]
async fn a_shelter_that_fills_stays_closed_when_a_moderator_closed_it() {
    let importer = import_open_shelter().await;
    importer.execute_sql(CLOSE_AS_MODERATOR).await;

    importer.import("id,status\n1,full").await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["closed"]])
    );
}

#[tokio::test]
async fn a_new_activation_replaces_a_moderators_status() {
    let importer = import_open_shelter().await;
    importer.import("id,status\n1,closed").await;
    importer.execute_sql(CLOSE_AS_MODERATOR).await;

    importer.import(OPEN_LIST).await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["open"]])
    );
}
