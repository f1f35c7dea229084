mod gazetteer;
mod local_places;
mod shelter_names;

use serde_json::Value;

use crate::support::{ApiClient, RequestExt, wait_for};

async fn search_near(client: &ApiClient, text: &str, origin: Option<(f64, f64)>) -> Vec<Value> {
    let mut request = client.get("/geocode").query(&[("q", text)]);
    if let Some((lat, lon)) = origin {
        request = request.query(&[("lat", lat), ("lon", lon)]);
    }
    request.expect_status(200).await["items"]
        .as_array()
        .unwrap()
        .clone()
}

async fn search_places(client: &ApiClient, text: &str) -> Vec<Value> {
    search_near(client, text, None).await
}

/// Waits until the best result for `text` is of `kind`, since indexes follow the database by events.
async fn wait_for_result(client: &ApiClient, text: &str, kind: &str) -> Value {
    wait_for(&format!("a {kind} for {text:?}"), async || {
        search_places(client, text)
            .await
            .into_iter()
            .next()
            .filter(|item| item["kind"] == kind)
    })
    .await
}

/// Asserts the label of the best result for each query.
async fn assert_best_labels(client: &ApiClient, cases: &[(&str, &str)]) {
    for (text, expected_label) in cases {
        let items = search_places(client, text).await;
        assert_eq!(
            items.first().map(|item| &item["label"]),
            Some(&Value::from(*expected_label)),
            "{text}"
        );
    }
}
