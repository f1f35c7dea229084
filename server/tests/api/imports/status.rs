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

#[tokio::test]
async fn a_closure_does_not_outlast_its_activation() {
    let importer = import_open_shelter().await;
    importer.execute_sql(CLOSE_AS_MODERATOR).await;
    importer
        .execute_sql("UPDATE shelters SET feed_open_at = now() - interval '8 days'")
        .await;

    importer.import(OPEN_LIST).await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["open"]])
    );
}

#[tokio::test]
async fn an_open_report_turns_a_shelter_hidden_by_reports_into_a_disputed_one() {
    let importer = import_open_shelter().await;
    importer.execute_sql("UPDATE shelters SET status = 'hidden', restored_status = 'verified', flagged_at = now()").await;

    importer.import(OPEN_LIST).await;

    assert_eq!(
        importer.select_columns("status, disputed").await,
        json!([["verified", true]])
    );
}

#[tokio::test]
async fn an_open_report_leaves_a_shelter_hidden_by_a_moderator() {
    let importer = import_open_shelter().await;
    importer
        .execute_sql("UPDATE shelters SET status = 'hidden'")
        .await;

    importer.import(OPEN_LIST).await;

    assert_eq!(importer.select_columns("status").await, json!([["hidden"]]));
}

#[tokio::test]
async fn hiding_a_disputed_shelter_queues_mail_to_moderators() {
    let importer = import_open_shelter().await;
    importer
        .execute_sql(
            "UPDATE shelters SET disputed = true, flagged_at = now();
             INSERT INTO users (display_name, role, email) VALUES ('Test moderator', 'moderator', 'moderator@example.org')",
        )
        .await;

    importer.import("id,status\n1,closed").await;

    let mail: String = sqlx::query_scalar("SELECT convert_from(job, 'UTF8') FROM apalis.jobs")
        .fetch_one(&importer.pool)
        .await
        .unwrap();
    assert_contains(&mail, "hidden from the map");
}

#[tokio::test]
async fn a_merged_record_returns_when_the_surviving_shelter_is_deleted() {
    let importer = import_open_shelter().await;
    importer
        .execute_sql(
            "INSERT INTO shelters (name, lat, lon) VALUES ('Community listing', 19.7, -155.1);
             SELECT redirect_shelter_source(imported.id, survivor.id)
             FROM shelters imported, shelters survivor WHERE imported.source_id = '1' AND survivor.source IS NULL;
             DELETE FROM shelters WHERE source_id = '1';
             DELETE FROM shelters",
        )
        .await;

    importer
        .import_with(REGISTRY, &["--source=Bay County"])
        .await;

    assert_eq!(
        importer.select_columns("name").await,
        json!([["Heron Hall"]])
    );
}
