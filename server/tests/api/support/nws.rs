//! A loopback stand-in for api.weather.gov whose responses a test sets.

use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use parking_lot::{Mutex, MutexGuard};
use serde_json::{Value, json};
use wiremock::matchers::any;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

pub struct NwsState {
    pub national: ResponseTemplate,
    pub point: ResponseTemplate,
    pub history: ResponseTemplate,
    /// By path, such as `/zones/county/TXC201`. Other paths answer 404.
    pub resources: HashMap<String, ResponseTemplate>,
    pub poll_times: Vec<DateTime<Utc>>,
    pub point_query_count: usize,
}

impl NwsState {
    fn respond(&mut self, request: &Request) -> ResponseTemplate {
        let has_point = request.url.query_pairs().any(|(name, _)| name == "point");
        match request.url.path() {
            "/alerts/active" if has_point => {
                self.point_query_count += 1;
                self.point.clone()
            }
            "/alerts/active" => {
                self.poll_times.push(Utc::now());
                self.national.clone()
            }
            "/alerts" => self.history.clone(),
            path => self
                .resources
                .get(path)
                .cloned()
                .unwrap_or(ResponseTemplate::new(404)),
        }
    }

    pub fn set_zone(&mut self, key: &str, geometry: &Value) {
        let response = ResponseTemplate::new(200)
            .set_body_json(json!({ "type": "Feature", "geometry": geometry }));
        self.resources.insert(format!("/zones/{key}"), response);
    }
}

pub struct NwsServer {
    pub server: MockServer,
    state: Arc<Mutex<NwsState>>,
}

impl NwsServer {
    /// Starts with an empty national feed and a failing point query.
    pub async fn start() -> Self {
        let state = Arc::new(Mutex::new(NwsState {
            national: build_feed_response(&[]),
            point: ResponseTemplate::new(503),
            history: build_feed_response(&[]),
            resources: HashMap::new(),
            poll_times: Vec::new(),
            point_query_count: 0,
        }));
        // Not from wiremock's pool, where a previous test's server could still be polling.
        let server = MockServer::builder().start().await;
        let responder_state = state.clone();
        Mock::given(any())
            .respond_with(move |request: &Request| responder_state.lock().respond(request))
            .mount(&server)
            .await;
        Self { server, state }
    }

    pub fn lock_state(&self) -> MutexGuard<'_, NwsState> {
        self.state.lock()
    }
}

pub fn build_feed_response(features: &[&Value]) -> ResponseTemplate {
    ResponseTemplate::new(200)
        .set_body_json(json!({ "type": "FeatureCollection", "features": features }))
}
