use serde_json::json;

use super::importer::Importer;

const TRUNCATED_HEADER: &str = "X,Y,shelter_id,shelter_na,facility_u,evacuation,wheelchair,pet_accomm,generator_,in_100_yr_,in_surge_s,shelter_st,status,latitude,longitude";
const FULL_HEADER: &str = "X,Y,shelter_id,shelter_name,facility_usage_code,evacuation_capacity,wheelchair_accessible,pet_accommodations_code,generator_onsite,in_100_yr_floodplain,in_surge_slosh_area,shelter_status_code,status,latitude,longitude";

#[tokio::test]
async fn full_and_truncated_column_names_are_recognized() {
    for header in [TRUNCATED_HEADER, FULL_HEADER] {
        let importer = Importer::create().await;

        importer
            .import(format!(
                "{header}\n-155.1,19.7,11,HERON SCHOOL,EVAC,250,YES,COHABIT,NO,NO,YES,CLOSED,M,0,0"
            ))
            .await;

        assert_eq!(
            importer.select_columns("source, source_id, lat, category, tags, capacity, accessible, pets, power, flood_prone").await,
            json!([["FEMA National Shelter System", "11", 19.7, "school", ["evacuation"], 250, true, true, false, true]])
        );
    }
}

#[tokio::test]
async fn placeholders_stay_unknown() {
    let importer = Importer::create().await;

    importer
        .import(format!(
            "{TRUNCATED_HEADER}\n-155.1,19.7,11,Heron Hall,,1,UNK, ,,NO,UNK,CLOSED,M,,"
        ))
        .await;

    assert_eq!(
        importer
            .select_columns("capacity, accessible, pets, power, water, flood_prone, hazards")
            .await,
        json!([[null, null, null, null, null, null, []]])
    );
}

#[tokio::test]
async fn registry_facilities_are_on_standby_unless_retired() {
    let importer = Importer::create().await;
    let rows = [
        "shelter_id,shelter_na,shelter_st,X,Y",
        "1,Heron Hall,CLOSED,-155.1,19.7",
        "2,Egret Hall,OPEN,-155.1,19.7",
        "3,Ibis Hall,INACTIVE,-155.1,19.7",
        "4,DO NOT USE Tern Hall,CLOSED,-155.1,19.7",
    ];

    importer.import(rows.join("\n")).await;

    assert_eq!(
        importer.select_columns("operating_status").await,
        json!([["standby"], ["standby"], ["closed"], ["closed"]])
    );
}

#[tokio::test]
async fn a_list_of_open_shelters_does_not_erase_registry_details() {
    let importer = Importer::create().await;
    importer
        .import("shelter_id,shelter_na,X,Y,evacuation,wheelchair\n1,Heron Hall,-155.1,19.7,250,YES")
        .await;

    importer
        .import("shelter_id,shelter_name,X,Y,evacuation_capacity,wheelchair_accessible,shelter_status\n1,HERON HALL,-155.1,19.7,,UNK,OPEN")
        .await;

    assert_eq!(
        importer
            .select_columns("capacity, accessible, operating_status")
            .await,
        json!([[250, true, "open"]])
    );
}
