//! Recorded national snapshots against a computation that shares no code with the server.

use std::collections::{BTreeSet, HashMap};
use std::fs::File;
use std::io::{BufRead, BufReader};

use chrono::{DateTime, TimeDelta, Utc};
use flate2::read::GzDecoder;
use geo::{BoundingRect, Distance, Euclidean, Geometry, Intersects, Point, Rect};
use nearhaven_server::alerts::resolve_event_type;
use rand::SeedableRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};

use super::fixtures::{AlertBuilder, Place};
use super::scenario::{Scenario, query_count, set_alerts};
use crate::support::{TestApp, get_real_data_path, wait_until};

const EARLIER_SNAPSHOT: &str = "nws/alerts/national_2025-03-17T1608Z.json.gz";
const LATER_SNAPSHOT: &str = "nws/alerts/national_2025-03-17T1709Z.json.gz";
const ZONE_MARGIN_DEGREES: f64 = 0.002;

fn open_gzip(relative_path: &str) -> impl BufRead + use<> {
    BufReader::new(GzDecoder::new(
        File::open(get_real_data_path(relative_path)).unwrap(),
    ))
}

fn parse_time(value: &Value) -> Option<DateTime<Utc>> {
    value.as_str().map(|text| text.parse().unwrap())
}

fn parse_geometry(value: &Value) -> Geometry {
    serde_json::from_value::<geojson::Geometry>(value.clone())
        .unwrap()
        .try_into()
        .unwrap()
}

/// Returns the messages with their times moved by `shift`, by default to the present.
fn read_snapshot(relative_path: &str, shift: Option<TimeDelta>) -> (Vec<AlertBuilder>, TimeDelta) {
    let mut snapshot: Value = serde_json::from_reader(open_gzip(relative_path)).unwrap();
    let shift = shift.unwrap_or(Utc::now() - parse_time(&snapshot["updated"]).unwrap());
    let mut features: Vec<Value> = serde_json::from_value(snapshot["features"].take()).unwrap();
    for feature in &mut features {
        for field in ["sent", "effective", "onset", "expires", "ends"] {
            let time = &mut feature["properties"][field];
            *time = json!(parse_time(time).map(|time| time + shift));
        }
    }
    (features.into_iter().map(AlertBuilder).collect(), shift)
}

/// Returns each zone's MultiPolygon, merged from its rows.
fn read_zones() -> HashMap<String, Value> {
    let mut polygons: HashMap<String, Vec<Value>> = HashMap::new();
    for zone_type in ["county", "fire", "forecast"] {
        for line in open_gzip(&format!(
            "nws/zone_geometries/derived_{zone_type}.geojsonl.gz"
        ))
        .lines()
        {
            let mut zone: Value = serde_json::from_str(&line.unwrap()).unwrap();
            let key = format!(
                "{zone_type}/{}",
                zone["properties"]["ugc"].as_str().unwrap()
            );
            polygons
                .entry(key)
                .or_default()
                .append(zone["geometry"]["coordinates"].as_array_mut().unwrap());
        }
    }
    let build_geometry =
        |coordinates| json!({ "type": "MultiPolygon", "coordinates": coordinates });
    polygons
        .into_iter()
        .map(|(key, coordinates)| (key, build_geometry(coordinates)))
        .collect()
}

fn read_seeded_places() -> Vec<Place> {
    #[derive(serde::Deserialize)]
    struct Row {
        lat: f64,
        lon: f64,
    }
    let reader = csv::Reader::from_path(get_real_data_path("gazetteer/us_places.csv")).unwrap();
    let rows: Vec<Row> = reader.into_deserialize().map(Result::unwrap).collect();
    let mut random = rand::rngs::StdRng::seed_from_u64(3);
    rows.choose_multiple(&mut random, 1000)
        .map(|row| (row.lat, row.lon))
        .collect()
}

/// The shapes of the alert's zones, or of its SAME counties if no zone has one.
fn list_zone_shapes<'a>(alert: &AlertBuilder, zones: &'a HashMap<String, Value>) -> Vec<&'a Value> {
    let properties = &alert.0["properties"];
    let read_strings = |list: &Value| serde_json::from_value::<Vec<String>>(list.clone()).unwrap();
    let zone_shapes: Vec<_> = read_strings(&properties["affectedZones"])
        .iter()
        .filter_map(|url| zones.get(url.split_once("/zones/")?.1))
        .collect();
    if !zone_shapes.is_empty() {
        return zone_shapes;
    }
    let state = &properties["geocode"]["UGC"][0].as_str().unwrap()[..2];
    read_strings(&properties["geocode"]["SAME"])
        .iter()
        .filter_map(|code| zones.get(&format!("county/{state}C{}", &code[3..])))
        .collect()
}

struct ExpectedArea {
    alert_id: String,
    ends_at: DateTime<Utc>,
    shape: Geometry,
    bounds: Rect,
    margin: f64,
}

/// No recorded snapshot lists a message beside one that replaces it, so each is judged alone.
fn list_expected_areas(alert: &AlertBuilder, zones: &HashMap<String, Value>) -> Vec<ExpectedArea> {
    let properties = &alert.0["properties"];
    let vtec = properties["parameters"]["VTEC"][0]
        .as_str()
        .unwrap_or_default();
    if properties["status"] != "Actual"
        || [".CAN.", ".UPG.", ".EXP."]
            .iter()
            .any(|action| vtec.contains(action))
    {
        return Vec::new();
    }
    let (geometries, margin): (Vec<&Value>, f64) = match &alert.0["geometry"] {
        Value::Null => (list_zone_shapes(alert, zones), ZONE_MARGIN_DEGREES),
        polygon => (vec![polygon], 0.0),
    };
    let build_area = |shape: Geometry| {
        Some(ExpectedArea {
            alert_id: alert.get_id().to_owned(),
            ends_at: parse_time(&properties["ends"]).or(parse_time(&properties["expires"]))?,
            bounds: shape.bounding_rect()?,
            shape,
            margin,
        })
    };
    geometries
        .into_iter()
        .map(parse_geometry)
        .filter_map(build_area)
        .collect()
}

fn compute_expected_ids(areas: &[ExpectedArea], (lat, lon): Place) -> BTreeSet<String> {
    let vicinity = Rect::new((lon - 0.01, lat - 0.01), (lon + 0.01, lat + 0.01));
    areas
        .iter()
        .filter(|area| area.bounds.intersects(&vicinity) && area.ends_at > Utc::now())
        .filter(|area| Euclidean.distance(&area.shape, &Point::new(lon, lat)) <= area.margin)
        .map(|area| area.alert_id.clone())
        .collect()
}

/// A snapshot names thousands of zones, so each batch of them gets its own timeout.
async fn publish_snapshot(scenario: &Scenario, alerts: &[AlertBuilder]) {
    let count_rows = async |sql| query_count(&scenario.app.pool, sql).await;
    let count_zones = async || count_rows("SELECT count(*) FROM alert_zones").await;
    let is_complete = async || {
        count_rows("SELECT count(*) FROM alerts").await > 0
            && count_rows("SELECT count(*) FROM active_alerts WHERE has_pending_zones").await == 0
    };

    set_alerts(&scenario.nws, &Vec::from_iter(alerts));
    while !is_complete().await {
        let zone_count = count_zones().await;
        wait_until("more zones", async || {
            count_zones().await > zone_count || is_complete().await
        })
        .await;
    }
    scenario.wait_for_poll().await;
}

async fn assert_snapshot_matches(relative_path: &str, expected_stored_count: i64) {
    let zones = read_zones();
    let scenario = Scenario::start().await;
    let (alerts, _) = read_snapshot(relative_path, None);
    for (key, geometry) in &zones {
        scenario.nws.lock_state().set_zone(key, geometry);
    }

    publish_snapshot(&scenario, &alerts).await;

    assert_eq!(
        query_count(&scenario.app.pool, "SELECT count(*) FROM alerts").await,
        expected_stored_count
    );
    let max_outline_query = "SELECT max(length(outline::text))::bigint FROM alerts";
    let max_outline_bytes = query_count(&scenario.app.pool, max_outline_query).await;
    assert!(
        max_outline_bytes < 4000,
        "an outline has {max_outline_bytes} bytes"
    );
    let areas: Vec<_> = alerts
        .iter()
        .flat_map(|alert| list_expected_areas(alert, &zones))
        .collect();
    let mut match_count = 0;
    for place in read_seeded_places() {
        let listed_ids = BTreeSet::from_iter(scenario.list_alert_ids(place).await);
        assert_eq!(listed_ids, compute_expected_ids(&areas, place), "{place:?}");
        match_count += listed_ids.len();
    }
    assert!(match_count > 200, "only {match_count} matches");
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_earlier_snapshot_matches_an_independent_computation_at_1000_places() {
    assert_snapshot_matches(EARLIER_SNAPSHOT, 620).await;
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn the_later_snapshot_matches_an_independent_computation_at_1000_places() {
    assert_snapshot_matches(LATER_SNAPSHOT, 621).await;
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn consecutive_snapshots_end_the_34_replaced_messages_and_none_that_is_listed() {
    let scenario = Scenario::start().await;
    let (later, shift) = read_snapshot(LATER_SNAPSHOT, None);
    let (earlier, _) = read_snapshot(EARLIER_SNAPSHOT, Some(shift));

    publish_snapshot(&scenario, &earlier).await;
    publish_snapshot(&scenario, &later).await;

    let ended_ids: Vec<String> = sqlx::query_scalar("SELECT id FROM alerts WHERE is_ended")
        .fetch_all(&scenario.app.pool)
        .await
        .unwrap();
    let is_ended = |id: &str| ended_ids.iter().any(|ended_id| ended_id == id);
    let references = later
        .iter()
        .flat_map(|alert| alert.0["properties"]["references"].as_array().unwrap());
    let referenced_ids: BTreeSet<_> = references
        .map(|reference| reference["identifier"].as_str().unwrap())
        .collect();
    assert_eq!(
        referenced_ids.into_iter().filter(|id| is_ended(id)).count(),
        34
    );
    assert!(!later.iter().any(|alert| is_ended(alert.get_id())));
}

#[test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
fn every_published_event_type_is_classified() {
    let types: Value =
        serde_json::from_reader(File::open(get_real_data_path("nws/alert_types.json")).unwrap())
            .unwrap();
    let names: Vec<String> = serde_json::from_value(types["eventTypes"].clone()).unwrap();

    let resolved_names: Vec<_> = names
        .iter()
        .map(|name| resolve_event_type(name).name)
        .collect();

    assert_eq!(resolved_names, names);
}

#[tokio::test]
#[ignore = "requires REAL_DATA_DIRECTORY"]
async fn points_near_the_border_are_covered_only_inside_the_usa() {
    let app = TestApp::spawn().await;
    let reader =
        csv::Reader::from_path(get_real_data_path("gazetteer/us_boundary_test_points.csv"))
            .unwrap();

    for row in reader.into_deserialize::<(String, f64, f64, bool)>() {
        let (name, lat, lon, is_inside) = row.unwrap();
        let response = app
            .get(&format!("/alerts?lat={lat}&lon={lon}"))
            .send()
            .await
            .unwrap();

        assert_eq!(
            response.status(),
            if is_inside { 200 } else { 422 },
            "{name}"
        );
    }
}
