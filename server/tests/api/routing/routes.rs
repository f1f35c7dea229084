use super::extract::{BYPASS, DIRECT, STREET, TestExtract, create_bypass_extract};
use super::requests::*;

#[tokio::test]
async fn a_walking_route_has_its_line_distance_and_duration() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;

    let route = get_eastward_route(&app, WALK).await;

    assert_eq!(decode_points(&route), DIRECT);
    assert_near(&route["distanceMeters"], 600);
    assert_near(&route["durationSeconds"], 432);
}

#[tokio::test]
async fn driving_time_follows_a_maxspeed_in_mph() {
    let mut extract = TestExtract::default();
    extract.add_way(&[(0, 0), (20, 0)], "highway=primary,maxspeed=25 mph");
    let app = spawn_app(&extract).await;

    let route = get_route(&app, DRIVE, (0, 0), (20, 0)).await;

    assert_near(&route["durationSeconds"], 179);
}

#[tokio::test]
async fn driving_takes_the_faster_route_and_walking_the_shorter() {
    let app = spawn_app(&create_bypass_extract("highway=residential,maxspeed=5")).await;

    assert_eq!(
        decode_points(&get_eastward_route(&app, DRIVE).await),
        BYPASS
    );
    assert_eq!(decode_points(&get_eastward_route(&app, WALK).await), DIRECT);
}

#[tokio::test]
async fn endpoints_snap_to_the_nearest_point_of_a_segment() {
    let app = spawn_app(&create_bypass_extract(STREET)).await;

    let route = get_route(&app, DRIVE, (4, -1), (2, -3)).await;

    assert_eq!(decode_points(&route), [(4, 0), (3, 0), (2, 0)]);
    assert_near(&route["distanceMeters"], 200);
    assert_near(&route["originOffsetMeters"], 100);
    assert_near(&route["destinationOffsetMeters"], 300);
}

#[tokio::test]
async fn driving_does_not_snap_to_a_footway() {
    let app = spawn_app(&create_bypass_extract("highway=footway")).await;

    let route = get_route(&app, DRIVE, (0, 0), (4, 0)).await;

    assert_eq!(decode_points(&route).last(), Some(&(5, 0)));
}

#[tokio::test]
async fn equal_endpoints_give_a_route_of_zero_length() {
    let app = spawn_app(&create_bypass_extract("highway=residential,oneway=-1")).await;

    let route = get_route(&app, DRIVE, (2, 0), (2, 0)).await;

    assert_eq!(route["distanceMeters"], 0);
    assert_eq!(decode_points(&route), [(2, 0), (2, 0)]);
}

#[tokio::test]
async fn a_closed_way_is_followed_across_its_first_node() {
    let mut extract = TestExtract::default();
    extract.add_way(&[(0, 0), (5, 0), (5, 5), (0, 5), (0, 0)], STREET);
    let app = spawn_app(&extract).await;

    for options in [WALK, DRIVE] {
        let route = get_route(&app, options, (1, 0), (0, 1)).await;
        assert_eq!(decode_points(&route), [(1, 0), (0, 0), (0, 1)], "{options}");
    }
}

#[tokio::test]
async fn only_the_step_free_option_avoids_stairs() {
    let mut extract = create_bypass_extract("highway=construction");
    extract.add_way(&[(1, 0), (4, 0)], "highway=footway");
    extract.add_way(&[(4, 0), (5, 0)], "highway=steps");
    let app = spawn_app(&extract).await;

    let step_free_route = get_eastward_route(&app, STEP_FREE_WALK).await;

    assert_eq!(decode_points(&step_free_route), BYPASS);
    assert_near(&get_eastward_route(&app, WALK).await["distanceMeters"], 600);
}

#[tokio::test]
async fn a_step_free_route_does_not_snap_to_a_path_behind_stairs() {
    let mut extract = TestExtract::default();
    for east in 0..10 {
        extract.add_way(&[(east, 0), (east + 1, 0)], STREET);
    }
    extract.add_way(&[(5, 0), (5, 1)], "highway=steps");
    extract.add_way(&[(5, 1), (5, 2)], "highway=footway");
    let app = spawn_app(&extract).await;

    let route = get_route(&app, STEP_FREE_WALK, (0, 0), (5, 2)).await;

    assert_eq!(decode_points(&route).last(), Some(&(5, 0)));
    assert_near(&route["destinationOffsetMeters"], 200);
}
