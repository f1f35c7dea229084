use nearhaven_server::geocoding::{LocalPlace, LocalPlaceKind, replace_local_places};

use super::{search_places, wait_for_result};
use crate::support::TestApp;

/// A place in Honolulu, `north_degrees` north of latitude 21.3.
fn create_place(kind: LocalPlaceKind, name: &str, north_degrees: f64) -> LocalPlace {
    LocalPlace {
        kind,
        name: name.to_owned(),
        house_number: None,
        lat: 21.3 + north_degrees,
        lon: -157.83,
    }
}

async fn store_places(app: &TestApp, places: &[LocalPlace]) {
    replace_local_places(&mut app.pool.acquire().await.unwrap(), places)
        .await
        .unwrap();
}

#[tokio::test]
async fn the_ways_of_a_street_become_one_result_at_its_middle() {
    let app = TestApp::spawn().await;
    let ways = [-0.002, 0.0, 0.003]
        .map(|north| create_place(LocalPlaceKind::Street, "South Heron Street", north));

    store_places(&app, &ways).await;

    let street = wait_for_result(&app, "S Heron St", "street").await;
    assert_eq!(street["label"], "South Heron Street, Honolulu, HI");
    assert_eq!(street["lat"], 21.3);
    assert_eq!(search_places(&app, "South Heron Street").await.len(), 1);
}

#[tokio::test]
async fn a_house_number_finds_its_address_or_else_the_street() {
    let app = TestApp::spawn().await;
    let address = LocalPlace {
        house_number: Some("99-186A".to_owned()),
        ..create_place(LocalPlaceKind::Address, "Heron Avenue", 0.0)
    };

    store_places(&app, &[address]).await;

    let found = wait_for_result(&app, "99-186A Heron Ave, Honolulu", "address").await;
    assert_eq!(found["label"], "99-186A Heron Avenue, Honolulu, HI");
    assert_eq!(
        search_places(&app, "12 Heron Ave").await[0]["kind"],
        "street"
    );
}

#[tokio::test]
async fn an_import_replaces_the_earlier_places() {
    let app = TestApp::spawn().await;
    store_places(
        &app,
        &[create_place(
            LocalPlaceKind::Neighborhood,
            "Heron Flats",
            0.0,
        )],
    )
    .await;
    wait_for_result(&app, "Heron Flats", "neighborhood").await;

    store_places(
        &app,
        &[create_place(
            LocalPlaceKind::Neighborhood,
            "Egret Flats",
            0.0,
        )],
    )
    .await;

    wait_for_result(&app, "Egret Flats", "neighborhood").await;
    assert!(search_places(&app, "Heron Flats").await.is_empty());
}
