//! A phone that uses the push endpoints.

use nearhaven_server::shelters::model::Hazard;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use strum::VariantArray;
use uuid::Uuid;

use crate::alerts::fixtures::Place;
use crate::support::{ApiClient, RequestExt};

pub fn build_place((lat, lon): Place) -> Value {
    json!({ "lat": lat, "lon": lon })
}

/// A registration at `place` for all hazards.
pub fn build_registration(place: Place) -> Value {
    json!({
        "hazards": Hazard::VARIANTS,
        "locale": "en",
        "currentLocation": build_place(place),
        "savedPlaces": [],
        "destinationShelterId": null,
    })
}

pub struct Device {
    pub client: ApiClient,
    pub token: String,
    registration: Value,
}

impl Device {
    pub fn new(client: &ApiClient) -> Self {
        Self {
            client: client.clone(),
            token: Uuid::new_v4().to_string(),
            registration: Value::Null,
        }
    }

    pub async fn register(client: &ApiClient, place: Place) -> Self {
        let device = Self {
            registration: build_registration(place),
            ..Self::new(client)
        };
        device
            .put_registration(&device.registration)
            .expect_status(200)
            .await;
        device
    }

    pub async fn update_registration(&mut self, field: &str, value: Value) {
        self.registration[field] = value;
        self.put_registration(&self.registration)
            .expect_status(200)
            .await;
    }

    pub fn put_registration(&self, registration: &Value) -> RequestBuilder {
        self.request(Method::PUT, "/push/registration")
            .json(registration)
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, path)
            .header("X-Device-Token", &self.token)
    }

    pub async fn list_deliveries(&self) -> Vec<Value> {
        let mut list = self
            .request(Method::GET, "/push/deliveries")
            .expect_status(200)
            .await;
        serde_json::from_value(list["items"].take()).unwrap()
    }

    pub async fn acknowledge_deliveries(&self, deliveries: &[Value]) {
        let ids: Vec<_> = deliveries.iter().map(|delivery| &delivery["id"]).collect();
        self.request(Method::POST, "/push/acknowledgements")
            .json(&json!({ "ids": ids }))
            .expect_status(204)
            .await;
    }

    /// Fetches and acknowledges the pending deliveries, as a background fetch does.
    pub async fn receive_deliveries(&self) -> Vec<Value> {
        let deliveries = self.list_deliveries().await;
        self.acknowledge_deliveries(&deliveries).await;
        deliveries
    }

    pub async fn receive_kinds(&self) -> Vec<String> {
        let deliveries = self.receive_deliveries().await;
        deliveries
            .iter()
            .map(|delivery| delivery["kind"].as_str().unwrap().to_owned())
            .collect()
    }

    pub async fn request_test_notification(&self) {
        self.request(Method::POST, "/push/test")
            .expect_status(202)
            .await;
    }
}
