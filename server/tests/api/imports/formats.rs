use std::io::Write;

use flate2::Compression;
use flate2::write::GzEncoder;
use serde_json::json;

use super::importer::{Importer, assert_contains};

const CLEAN_CSV: &str = "id,name,lat,lon,capacity,pets\n7,Peñón Hall,18.25,-67.5,1200,yes\n";

/// Asserts that `content` holds exactly the shelter of `CLEAN_CSV`.
async fn assert_equal_to_clean_file(content: impl AsRef<[u8]>) {
    let importer = Importer::create().await;

    let report = importer.import(content).await;

    assert_eq!(
        report,
        "Source \"county\": 1 created, 0 updated, 0 unchanged, 0 skipped\n"
    );
    assert_eq!(
        importer
            .select_columns("source_id, name, lat, lon, capacity, pets, status, operating_status")
            .await,
        json!([[
            "7",
            "Peñón Hall",
            18.25,
            -67.5,
            1200,
            true,
            "verified",
            "standby"
        ]])
    );
}

#[tokio::test]
async fn reads_csv() {
    assert_equal_to_clean_file(CLEAN_CSV).await;
}

#[tokio::test]
async fn reads_gzip() {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(CLEAN_CSV.as_bytes()).unwrap();

    assert_equal_to_clean_file(encoder.finish().unwrap()).await;
}

#[tokio::test]
async fn reads_a_byte_order_mark_and_crlf() {
    assert_equal_to_clean_file(format!("\u{feff}{}", CLEAN_CSV.replace('\n', "\r\n"))).await;
}

#[tokio::test]
async fn reads_tab_separated_utf_16() {
    let text = format!("\u{feff}{}", CLEAN_CSV.replace(',', "\t"));

    assert_equal_to_clean_file(
        text.encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect::<Vec<_>>(),
    )
    .await;
}

#[tokio::test]
async fn reads_semicolons_with_decimal_commas() {
    assert_equal_to_clean_file(
        "id;name;lat;lon;capacity;pets\n7,0;Peñón Hall;18,25;-67,5;1.200;yes",
    )
    .await;
}

#[tokio::test]
async fn reads_title_rows_and_blank_rows() {
    let body = CLEAN_CSV.replace('\n', "\n,,,,,\n\n");

    assert_equal_to_clean_file(format!("County shelters, 2025\nName\n\n{body}")).await;
}

#[tokio::test]
async fn reads_any_letter_case_and_padding() {
    assert_equal_to_clean_file("ID, Shelter Name ,LATITUDE,Lng,CAPACITY,Pet_Friendly\n7, Peñón  Hall ,18.25 , -67.5,1200, YES").await;
}

#[tokio::test]
async fn reads_a_json_array() {
    let shelter = json!({"id": 7, "name": "Peñón Hall", "lat": 18.25, "lon": "-67.5", "capacity": 1200, "accommodation": {"pets": true}});

    assert_equal_to_clean_file(json!([shelter]).to_string()).await;
}

#[tokio::test]
async fn reads_geojson() {
    let feature = json!({
        "type": "Feature",
        "id": 7,
        "geometry": {"type": "Point", "coordinates": [-67.5, 18.25]},
        "properties": {"name": "Peñón Hall", "capacity": 1200, "pets": true},
    });

    assert_equal_to_clean_file(
        json!({"type": "FeatureCollection", "features": [feature]}).to_string(),
    )
    .await;
}

#[tokio::test]
async fn reads_arcgis_json_by_its_geometry() {
    let feature = json!({
        "geometry": {"x": -67.5, "y": 18.25},
        "attributes": {"OBJECTID": 1, "ID": 7, "NAME": "Peñón Hall", "LATITUDE": null, "LONGITUDE": null, "CAPACITY": 1200, "PETS": "Y"},
    });

    assert_equal_to_clean_file(json!({"features": [feature]}).to_string()).await;
}

#[tokio::test]
async fn reads_the_address_and_position_from_a_location_cell() {
    let importer = Importer::create().await;

    importer
        .import("Name,Zip,Location 1\nHeron Hall,96720,\"1 Bay St\nHilo, HI\n(19.7, -155.1)\"")
        .await;

    assert_eq!(
        importer.select_columns("address, lat, lon").await,
        json!([["1 Bay St, Hilo, HI 96720", 19.7, -155.1]])
    );
}

#[tokio::test]
async fn options_map_columns_name_the_source_and_set_hazards() {
    let importer = Importer::create().await;
    let options = [
        "--map=name=Site",
        "--map=lat=North",
        "--map=lon=East",
        "--source=Bay County",
        "--hazards=flood,civil_unrest",
    ];

    importer
        .import_with("Site,North,East\nHeron Hall,19.7,-155.1", &options)
        .await;

    assert_eq!(
        importer.select_columns("name, lat, source, hazards").await,
        json!([["Heron Hall", 19.7, "Bay County", ["flood", "civil_unrest"]]])
    );
}

#[tokio::test]
async fn a_dry_run_reports_and_changes_nothing() {
    let importer = Importer::create().await;

    let report = importer.import_with(CLEAN_CSV, &["--dry-run"]).await;

    assert_contains(&report, "1 created");
    assert_eq!(importer.select_columns("name").await, json!([]));
}
