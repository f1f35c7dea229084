use super::extract::{BYPASS, DIRECT, STREET, create_bypass_extract};
use super::requests::*;

#[tokio::test]
async fn a_oneway_street_binds_cars_but_not_pedestrians() {
    let app = spawn_app(&create_bypass_extract("highway=residential,oneway=-1")).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), DIRECT);
}

#[tokio::test]
async fn a_destination_behind_the_origin_on_a_oneway_street_takes_a_loop() {
    let app = spawn_app(&create_bypass_extract("highway=residential,oneway=yes")).await;

    let route = get_route(&app, DRIVE, (4, 0), (2, 0)).await;

    assert_eq!(
        decode_points(&route),
        [(4, 0), (5, 0), (5, 2), (1, 2), (1, 0), (2, 0)]
    );
}

#[tokio::test]
async fn a_way_without_access_is_not_used() {
    let app = spawn_app(&create_bypass_extract("highway=residential,access=no")).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), BYPASS);
}

#[tokio::test]
async fn a_private_road_is_not_used_as_a_shortcut() {
    let app = spawn_app(&create_bypass_extract("highway=residential,access=private")).await;

    for options in [DRIVE, WALK] {
        let route = get_eastward_route(&app, options).await;
        assert_eq!(decode_points(&route), BYPASS, "{options}");
        assert_eq!(route["entersRestrictedRoad"], false, "{options}");
    }
}

#[tokio::test]
async fn a_destination_on_a_private_road_is_reached_and_flagged() {
    let app = spawn_app(&create_bypass_extract("highway=residential,access=private")).await;

    let route = get_route(&app, DRIVE, (0, 0), (2, 0)).await;

    assert_eq!(decode_points(&route), [(0, 0), (1, 0), (2, 0)]);
    assert_eq!(route["entersRestrictedRoad"], true);
}

#[tokio::test]
async fn a_bollard_stops_cars_but_not_pedestrians() {
    let mut extract = create_bypass_extract(STREET);
    extract.set_node((3, 0), "barrier=bollard");
    let app = spawn_app(&extract).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), DIRECT);
}

#[tokio::test]
async fn a_private_gate_is_avoided() {
    let mut extract = create_bypass_extract(STREET);
    extract.set_node((3, 0), "barrier=gate,access=private");
    let app = spawn_app(&extract).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
}
