use itertools::Itertools;
use nearhaven_server::shelters::model::ShelterStatus;
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};
use serde_json::json;

use super::{build_shelter, get_nearest, insert_shelters_at, list_names};
use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON};
use crate::support::{RequestExt, TestApp};

fn compute_haversine_meters((lat1, lon1): (f64, f64), (lat2, lon2): (f64, f64)) -> f64 {
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let central = haversine(lat2 - lat1)
        + lat1.to_radians().cos() * lat2.to_radians().cos() * haversine(lon2 - lon1);
    2.0 * 6_371_008.8 * central.sqrt().asin()
}

async fn assert_equal_to_brute_force(center: (f64, f64), lon_spread: f64) {
    let app = TestApp::spawn().await;
    let mut random = StdRng::seed_from_u64(2);
    let mut create_position = || {
        let lon = center.1 + random.random_range(-lon_spread..lon_spread);
        (
            center.0 + random.random_range(-1.0..1.0),
            (lon + 540.0) % 360.0 - 180.0,
        )
    };
    let positions = (0..600).map(|_| create_position()).collect_vec();
    insert_shelters_at(&app.pool, &positions).await;

    for origin in (0..40).map(|_| create_position()) {
        let expected = positions
            .iter()
            .map(|&position| compute_haversine_meters(origin, position))
            .enumerate()
            .filter(|&(_, distance)| distance <= 50_000.0)
            .sorted_by(|left, right| left.1.total_cmp(&right.1))
            .take(20)
            .collect_vec();

        let body = app
            .get(&format!("/shelters?lat={}&lon={}", origin.0, origin.1))
            .expect_status(200)
            .await;

        let expected_names = expected
            .iter()
            .map(|(index, _)| format!("Shelter {index}"))
            .collect_vec();
        assert_eq!(
            list_names(&body["items"]),
            expected_names,
            "from {origin:?}"
        );
        for (item, (_, distance)) in body["items"].as_array().unwrap().iter().zip(expected) {
            assert!((item["distanceMeters"].as_f64().unwrap() - distance).abs() < 1.0);
        }
    }
}

#[tokio::test]
async fn results_equal_brute_force_haversine() {
    assert_equal_to_brute_force((DEFAULT_LAT, DEFAULT_LON), 1.0).await;
}

#[tokio::test]
async fn results_equal_brute_force_haversine_across_the_antimeridian() {
    assert_equal_to_brute_force((52.0, 180.0), 1.0).await;
}

#[tokio::test]
async fn results_equal_brute_force_haversine_around_the_pole() {
    assert_equal_to_brute_force((89.0, 0.0), 180.0).await;
}

#[tokio::test]
async fn no_query_position_fails_the_index_scan() {
    let app = TestApp::spawn().await;
    for _ in 0..5 {
        build_shelter("Same position", 0.0).insert(&app.pool).await;
    }
    let lats = [-90.0, -DEFAULT_LAT, 0.0, DEFAULT_LAT, 90.0];
    let lons = [-180.0, DEFAULT_LON, 0.0, DEFAULT_LON + 180.0, 180.0];

    for (lat, lon) in lats.into_iter().cartesian_product(lons) {
        let body = app
            .get(&format!("/shelters/area?lat={lat}&lon={lon}"))
            .expect_status(200)
            .await;

        let expected_count = if (lat, lon) == (DEFAULT_LAT, DEFAULT_LON) {
            5
        } else {
            0
        };
        assert_eq!(
            list_names(&body["items"]).len(),
            expected_count,
            "from {lat}, {lon}"
        );
    }
}

#[tokio::test]
async fn acceptance_check_1_an_empty_database_gives_an_empty_list() {
    let app = TestApp::spawn().await;

    assert_eq!(
        get_nearest(&app, "").await,
        json!({"items": [], "radiusKm": 200.0, "nextCursor": null})
    );
}

#[tokio::test]
async fn the_list_ends_at_50_km() {
    let app = TestApp::spawn().await;
    build_shelter("Inside", 49.9).insert(&app.pool).await;
    build_shelter("Outside", 50.1).insert(&app.pool).await;

    let body = get_nearest(&app, "").await;

    assert_eq!(list_names(&body["items"]), ["Inside"]);
    assert_eq!(body["radiusKm"], 50.0);
}

#[tokio::test]
async fn the_search_widens_to_200_km_when_50_km_is_empty() {
    let app = TestApp::spawn().await;
    build_shelter("Hidden", 1.0)
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;
    build_shelter("Far", 199.0).insert(&app.pool).await;
    build_shelter("Too far", 201.0).insert(&app.pool).await;

    let body = get_nearest(&app, "").await;

    assert_eq!(list_names(&body["items"]), ["Far"]);
    assert_eq!(body["radiusKm"], 200.0);
}

#[tokio::test]
async fn an_explicit_radius_never_widens() {
    let app = TestApp::spawn().await;
    build_shelter("Far", 60.0).insert(&app.pool).await;

    assert_eq!(get_nearest(&app, "&radius=50").await["items"], json!([]));
}

#[tokio::test]
async fn visitors_see_verified_and_pending_shelters_only() {
    let app = TestApp::spawn().await;
    build_shelter("Verified", 1.0).insert(&app.pool).await;
    build_shelter("Pending", 2.0)
        .status(ShelterStatus::Pending)
        .insert(&app.pool)
        .await;
    build_shelter("Hidden", 3.0)
        .status(ShelterStatus::Hidden)
        .insert(&app.pool)
        .await;

    let area = app
        .get(&format!(
            "/shelters/area?lat={DEFAULT_LAT}&lon={DEFAULT_LON}"
        ))
        .expect_status(200)
        .await;

    assert_eq!(
        list_names(&get_nearest(&app, "").await["items"]),
        ["Verified", "Pending"]
    );
    assert_eq!(list_names(&area["items"]), ["Verified", "Pending"]);
}

#[tokio::test]
async fn area_pages_have_no_gaps_or_repeats_when_shelters_share_positions() {
    let app = TestApp::spawn().await;
    let positions = (0..100)
        .map(|index| (DEFAULT_LAT + f64::from(index % 9) / 10.0, DEFAULT_LON))
        .collect_vec();
    insert_shelters_at(&app.pool, &positions).await;

    let mut names = Vec::new();
    let mut cursor_parameter = Some(String::new());
    while let Some(cursor) = cursor_parameter {
        let path = format!("/shelters/area?lat={DEFAULT_LAT}&lon={DEFAULT_LON}&limit=7{cursor}");
        let page = app.get(&path).expect_status(200).await;
        names.extend(list_names(&page["items"]).into_iter().map(str::to_owned));
        cursor_parameter = page["nextCursor"]
            .as_str()
            .map(|cursor| format!("&cursor={cursor}"));
    }

    assert_eq!(names.len(), 100);
    assert!(names.iter().all_unique());
}

#[tokio::test]
async fn later_pages_keep_the_widened_radius() {
    let app = TestApp::spawn().await;
    build_shelter("First", 100.0).insert(&app.pool).await;
    build_shelter("Second", 110.0).insert(&app.pool).await;
    let first_page = get_nearest(&app, "&limit=1").await;

    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = get_nearest(&app, &format!("&limit=1&cursor={cursor}")).await;

    assert_eq!(list_names(&second_page["items"]), ["Second"]);
    assert!(second_page["nextCursor"].is_null());
}

#[tokio::test]
async fn every_replica_reads_a_write_at_once() {
    let app = TestApp::spawn().await;
    let replica = app.deployment.spawn_app().await;
    build_shelter("Test shelter", 1.0).insert(&app.pool).await;
    assert_eq!(
        list_names(&get_nearest(&replica, "").await["items"]),
        ["Test shelter"]
    );

    sqlx::query("UPDATE shelters SET status = 'hidden'")
        .execute(&app.pool)
        .await
        .unwrap();

    assert_eq!(get_nearest(&replica, "").await["items"], json!([]));
}

#[tokio::test]
async fn an_invalid_parameter_is_rejected_by_name() {
    let app = TestApp::spawn().await;

    for (query, expected_field) in [
        ("lat=91&lon=0", "lat"),
        ("lat=0&lon=NaN", "lon"),
        ("lat=0&lon=0&radius=NaN", "radius"),
        ("lat=0&lon=0&radius=501", "radius"),
        ("lat=0&lon=0&limit=0", "limit"),
        ("lat=0&lon=0&cursor=broken", "cursor"),
        ("lat=0&lon=0&hazards=flood,locusts", "hazards"),
        ("lat=0&lon=0&accommodation=sauna", "accommodation"),
    ] {
        let problem = app
            .get(&format!("/shelters?{query}"))
            .expect_problem(422, "invalid_request")
            .await;
        assert_eq!(problem["errors"][0]["field"], expected_field, "{query}");
    }
}
