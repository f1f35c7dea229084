use serde_json::json;

use super::importer::{Importer, assert_contains};

#[tokio::test]
async fn every_skipped_row_is_reported_with_its_spreadsheet_number_and_reason() {
    let importer = Importer::create().await;
    let rows = [
        "id,name,lat,lon",
        "1,\"Heron\nHall\",19.7,-155.1",
        "",
        "2,Egret Hall,,",
        "3,,19.7,-155.1",
        "4,Ibis Hall,-155.1,19.7",
        "5,Tern Hall,0,0",
        "1,Heron Hall,19.7,-155.1",
        "6,Plover Hall,19,7,-155,1",
    ];

    let report = importer.import(rows.join("\r\n")).await;

    for expected in [
        "Skipped row 4: no coordinates",
        "Skipped row 5: no name",
        "Skipped row 6: latitude -155.1 is outside -90 to 90; latitude and longitude may be swapped",
        "Skipped row 7: latitude 0, longitude 0: 0 is a placeholder",
        "Skipped row 8: repeats the shelter of row 2",
        "Skipped row 9: 6 cells under 4 columns",
        "1 created, 0 updated, 0 unchanged, 6 skipped",
    ] {
        assert_contains(&report, expected);
    }
}

#[tokio::test]
async fn an_unreadable_optional_value_is_reported_and_left_unknown() {
    let importer = Importer::create().await;

    let report = importer
        .import("name,lat,lon,Capacity\nHeron Hall,19.7,-155.1,about 90")
        .await;

    assert_contains(
        &report,
        "row 2: ignored Capacity value \"about 90\": expected a whole number",
    );
    assert_eq!(importer.select_columns("capacity").await, json!([[null]]));
}

#[tokio::test]
async fn a_long_name_is_cut_with_a_warning() {
    let importer = Importer::create().await;

    let report = importer
        .import(format!("name,lat,lon\n{},19.7,-155.1", "é".repeat(81)))
        .await;

    assert_contains(&report, "row 2: name was cut to 80 characters");
    assert_eq!(
        importer.select_columns("char_length(name)").await,
        json!([[80]])
    );
}

#[tokio::test]
async fn an_unreadable_file_fails_with_its_cause_and_imports_nothing() {
    let importer = Importer::create().await;
    let cases: [(&[u8], &str); 12] = [
        (b"", "the file is empty"),
        (b"name,lat,lon\n", "no data rows"),
        (b"name,lat,lon\nPe\xf1a Hall,18.2,-67.1", "not UTF-8"),
        (b"PK\x03\x04", "Excel workbook"),
        (b"<html>", "HTML or XML"),
        (b"[{\"name\": \"Heron", "invalid JSON"),
        (b"{\"error\": {\"code\": 499}}", "error response"),
        (
            b"name,north,east\nHeron Hall,19.7,-155.1",
            "--map lat=COLUMN",
        ),
        (b"site,lat,lon\nHeron Hall,19.7,-155.1", "--map name=COLUMN"),
        (
            b"name,lat,lat,lon\nHeron Hall,19.7,20,-155.1",
            "\"lat\" appears 2 times",
        ),
        (
            b"name,x,y\nHeron Hall,-17265000,2238000",
            "export in WGS 84",
        ),
        (
            b"lat,lon,name\n1,1,Ibis Hall\n2,2,\"Heron Hall\n3,3,Egret Hall",
            "row 3 opens a quotation mark",
        ),
    ];

    for (content, expected_message) in cases {
        importer
            .expect_failure(content, &[], expected_message)
            .await;
    }

    assert_eq!(importer.select_columns("name").await, json!([]));
}

#[tokio::test]
async fn mapping_a_missing_column_lists_the_columns() {
    let importer = Importer::create().await;

    importer
        .expect_failure(
            "name,lat,lon\nHeron Hall,19.7,-155.1",
            &["--map=capacity=Cots"],
            "its columns are: name, lat, lon",
        )
        .await;
}

#[tokio::test]
async fn a_database_failure_in_a_late_row_rolls_back_every_row() {
    let importer = Importer::create().await;
    importer
        .execute_sql(
            "ALTER TABLE shelters ADD CONSTRAINT injected_fault CHECK (source_id <> '2100')",
        )
        .await;
    let rows: Vec<String> = (1..=2100)
        .map(|id| format!("{id},Heron Hall,19.7,-155.1"))
        .collect();

    importer
        .expect_failure(
            format!("id,name,lat,lon\n{}", rows.join("\n")),
            &[],
            "injected_fault",
        )
        .await;

    assert_eq!(importer.select_columns("name").await, json!([]));
}
