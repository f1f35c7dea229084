use serde_json::json;

use super::importer::{Importer, assert_contains};
use crate::support::{RequestExt, get_real_data_path};

fn read_shelter_file(file_name: &str) -> Vec<u8> {
    std::fs::read(get_real_data_path(&format!("shelters/{file_name}"))).unwrap()
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_2017_open_list_opens_its_shelters_in_the_national_registry() {
    let importer = Importer::create().await;
    let registry_report = importer
        .import(read_shelter_file("fema_nss_national.csv.gz"))
        .await;
    assert_contains(
        &registry_report,
        "70547 created, 0 updated, 0 unchanged, 0 skipped",
    );

    let report = importer
        .import(read_shelter_file("fema_open_shelters_2017-09-11.json"))
        .await;

    assert_contains(&report, "0 created, 688 updated, 0 unchanged, 5 skipped");
    assert_eq!(report.matches("no known shelter has id").count(), 5);
    let open_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM shelters WHERE operating_status = 'open'")
            .fetch_one(&importer.pool)
            .await
            .unwrap();
    assert_eq!(open_count, 688);
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_oahu_registry_fills_the_nearest_list_in_honolulu() {
    let importer = Importer::create().await;
    assert_contains(
        &importer
            .import(read_shelter_file("fema_nss_oahu.csv"))
            .await,
        "384 created",
    );
    let app = importer.deployment.spawn_app().await;

    let body = app
        .get("/shelters?lat=21.304006&lon=-157.818918")
        .expect_status(200)
        .await;

    assert_eq!(body["items"].as_array().unwrap().len(), 20);
    let nearest = &body["items"][0];
    assert_eq!(
        json!([
            nearest["distanceMeters"],
            nearest["status"],
            nearest["operatingStatus"]
        ]),
        json!([0, "verified", "standby"])
    );
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_hawaii_list_skips_its_rows_without_coordinates() {
    let importer = Importer::create().await;

    let report = importer
        .import(read_shelter_file("hawaii_hurricane_shelters.csv"))
        .await;

    assert_contains(&report, "226 created");
    assert_eq!(report.matches("no coordinates").count(), 6);
    assert_eq!(report.matches("repeats the shelter").count(), 1);
}
