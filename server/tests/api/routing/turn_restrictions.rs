use super::extract::{BYPASS, DIRECT, STREET, TestExtract, Via, create_bypass_extract};
use super::requests::*;

// The way ids of `create_bypass_extract`.
const WEST_WAY_ID: i64 = 1;
const DIRECT_WAY_ID: i64 = 2;
const EAST_WAY_ID: i64 = 3;
const BYPASS_WAY_ID: i64 = 4;

/// Forbids going from the west way through the direct way onto the east way.
fn create_via_way_extract() -> TestExtract {
    let mut extract = create_bypass_extract(STREET);
    extract.add_restriction(
        "no_straight_on",
        WEST_WAY_ID,
        Via::Way(DIRECT_WAY_ID),
        EAST_WAY_ID,
    );
    extract
}

#[tokio::test]
async fn a_prohibited_turn_binds_cars_but_not_pedestrians() {
    let mut extract = create_bypass_extract(STREET);
    extract.add_restriction(
        "no_straight_on",
        WEST_WAY_ID,
        Via::Node((1, 0)),
        DIRECT_WAY_ID,
    );
    let app = spawn_app(&extract).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), DIRECT);
}

#[tokio::test]
async fn a_mandatory_turn_forbids_the_others() {
    let mut extract = create_bypass_extract(STREET);
    extract.add_restriction(
        "only_left_turn",
        WEST_WAY_ID,
        Via::Node((1, 0)),
        BYPASS_WAY_ID,
    );
    let app = spawn_app(&extract).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
}

#[tokio::test]
async fn a_restriction_with_a_via_way_forbids_the_whole_sequence() {
    let app = spawn_app(&create_via_way_extract()).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
}

#[tokio::test]
async fn a_restriction_with_a_via_way_permits_parts_of_the_sequence() {
    let app = spawn_app(&create_via_way_extract()).await;

    assert_near(
        &get_route(&app, DRIVE, (0, 0), (4, 0)).await["distanceMeters"],
        400,
    );
    assert_near(
        &get_route(&app, DRIVE, (2, 0), (6, 0)).await["distanceMeters"],
        400,
    );
}

#[tokio::test]
async fn a_mandatory_turn_onto_a_missing_way_is_ignored() {
    let mut extract = create_bypass_extract(STREET);
    extract.add_restriction("only_left_turn", WEST_WAY_ID, Via::Node((1, 0)), 999);
    let app = spawn_app(&extract).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        DIRECT
    );
}
