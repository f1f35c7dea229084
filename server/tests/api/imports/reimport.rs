use serde_json::json;

use super::importer::{Importer, assert_contains};

const REGISTRY: &str = "id,name,lat,lon,capacity,pets\n1,Heron Hall,19.7,-155.1,100,yes\n2,Heron Annex,19.7,-155.1,50,no";

async fn import_registry() -> Importer {
    let importer = Importer::create().await;
    importer.import(REGISTRY).await;
    importer
}

#[tokio::test]
async fn importing_the_same_file_changes_nothing() {
    let importer = import_registry().await;
    let expected = importer.select_columns("shelters").await;

    let report = importer.import(REGISTRY).await;

    assert_contains(&report, "0 created, 0 updated, 2 unchanged");
    assert_eq!(importer.select_columns("shelters").await, expected);
}

#[tokio::test]
async fn a_blank_cell_clears_a_value_and_an_absent_column_keeps_it() {
    let importer = import_registry().await;

    let report = importer
        .import("id,name,lat,lon,pets\n1,Heron Center,19.7,-155.1,")
        .await;

    assert_contains(&report, "0 created, 1 updated");
    assert_eq!(
        importer.select_columns("name, capacity, pets").await[0],
        json!(["Heron Center", 100, null])
    );
}

#[tokio::test]
async fn a_row_without_an_id_is_matched_by_name_and_address() {
    let importer = Importer::create().await;
    importer
        .import("name,address,zip,lat,lon\nPeña Hall,1 Bay St,00680,18.2,-67.1")
        .await;

    importer
        .import("name,address,zip,lat,lon\nPEN\u{303}A HALL,1 Bay St.,680,18.3,-67.1")
        .await;

    assert_eq!(importer.select_columns("lat").await, json!([[18.3]]));
}

#[tokio::test]
async fn another_data_set_with_the_same_ids_overwrites_nothing() {
    let importer = import_registry().await;

    let report = importer
        .import("id,name,lat,lon\n1,Egret Hall,20.7,-155.1")
        .await;

    assert_contains(
        &report,
        "Skipped row 2: its id belongs to \"Heron Hall\", 111 km away",
    );
    assert_eq!(
        importer.select_columns("name").await,
        json!([["Heron Hall"], ["Heron Annex"]])
    );
}

#[tokio::test]
async fn the_same_file_under_another_source_adds_no_duplicates() {
    let importer = import_registry().await;

    let report = importer
        .import_with(REGISTRY, &["--source=county (1)"])
        .await;

    assert_contains(
        &report,
        "Skipped row 2: already imported from the source \"county\"",
    );
    assert_contains(&report, "0 created");
}

#[tokio::test]
async fn a_hidden_shelter_stays_hidden_after_two_more_imports() {
    let importer = import_registry().await;
    importer
        .execute_sql("UPDATE shelters SET status = 'hidden' WHERE source_id = '1'")
        .await;

    importer.import(REGISTRY).await;
    importer.import(REGISTRY.replace("100", "120")).await;

    assert_eq!(
        importer.select_columns("status").await,
        json!([["hidden"], ["verified"]])
    );
}

#[tokio::test]
async fn a_correction_survives() {
    let importer = import_registry().await;
    importer
        .execute_sql("UPDATE shelters SET capacity = 7, corrected_at = now() WHERE source_id = '1'")
        .await;

    importer.import(REGISTRY).await;

    assert_eq!(
        importer.select_columns("capacity").await,
        json!([[7], [50]])
    );
}

#[tokio::test]
async fn a_deleted_shelter_is_not_recreated() {
    let importer = import_registry().await;
    importer
        .execute_sql("DELETE FROM shelters WHERE source_id = '1'")
        .await;

    let report = importer.import(REGISTRY).await;

    assert_contains(&report, "Skipped row 2: a moderator deleted this shelter");
    assert_eq!(
        importer.select_columns("name").await,
        json!([["Heron Annex"]])
    );
}

#[tokio::test]
async fn a_merged_record_reports_its_status_on_the_survivor() {
    let importer = import_registry().await;
    importer
        .execute_sql(
            "SELECT redirect_shelter_source(duplicate.id, survivor.id)
             FROM shelters AS duplicate, shelters AS survivor
             WHERE duplicate.source_id = '2' AND survivor.source_id = '1';
             DELETE FROM shelters WHERE source_id = '2'",
        )
        .await;

    importer
        .import("id,name,lat,lon,status\n2,Heron Annex,19.7,-155.1,open")
        .await;

    assert_eq!(
        importer.select_columns("name, operating_status").await,
        json!([["Heron Hall", "open"]])
    );
}
