//! Synthetic NWS messages over invented zone shapes.

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

/// Latitude and longitude.
pub type Place = (f64, f64);
/// West, south, east and north.
pub type Bounds = [f64; 4];

pub const HOUSTON: Place = (29.76, -95.37);
/// In Harris County, 5 km north of `DOWNTOWN_BOUNDS`.
pub const HOUSTON_SUBURB: Place = (29.845, -95.37);
pub const DALLAS: Place = (32.78, -96.8);

pub const HARRIS_COUNTY: &str = "county/TXC201";
pub const DALLAS_COUNTY: &str = "county/TXC113";

pub const DOWNTOWN_BOUNDS: Bounds = [-95.42, 29.7, -95.32, 29.8];
pub const HARRIS_BOUNDS: Bounds = [-95.9, 29.5, -95.0, 30.1];
pub const DALLAS_BOUNDS: Bounds = [-97.0, 32.5, -96.5, 33.0];

pub fn build_rectangle([west, south, east, north]: Bounds) -> Value {
    let ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
    ];
    json!({ "type": "Polygon", "coordinates": [ring] })
}

#[derive(Clone)]
pub struct AlertBuilder(pub Value);

impl AlertBuilder {
    /// An alert for all of Harris County that was sent now and lasts three hours.
    pub fn new(event: &str) -> Self {
        let properties = json!({
            "status": "Actual",
            "messageType": "Alert",
            "event": event,
            "severity": "Severe",
            "headline": format!("{event} for Harris County"),
            "description": "Synthetic description.",
            "instruction": "Synthetic instruction.",
            "areaDesc": "Harris, TX",
            "effective": Utc::now(),
            "expires": Utc::now() + TimeDelta::hours(3),
            "parameters": {},
        });
        Self(json!({ "type": "Feature", "geometry": null, "properties": properties }))
            .zones(&[HARRIS_COUNTY])
            .reissue()
    }

    pub fn get_id(&self) -> &str {
        self.0["properties"]["id"].as_str().unwrap()
    }

    pub fn set(mut self, property: &str, value: impl serde::Serialize) -> Self {
        self.0["properties"][property] = json!(value);
        self
    }

    pub fn parameter(mut self, name: &str, value: &str) -> Self {
        self.0["properties"]["parameters"][name] = json!([value]);
        self
    }

    /// All messages with a VTEC action belong to the same event.
    pub fn vtec_action(self, action: &str) -> Self {
        self.parameter(
            "VTEC",
            &format!("/O.{action}.KHGX.FF.W.0042.000000T0000Z-000000T0000Z/"),
        )
    }

    pub fn polygon(mut self, bounds: Bounds) -> Self {
        self.0["geometry"] = build_rectangle(bounds);
        self
    }

    pub fn zones(self, keys: &[&str]) -> Self {
        let urls: Vec<_> = keys
            .iter()
            .map(|key| format!("https://api.weather.gov/zones/{key}"))
            .collect();
        self.set("affectedZones", urls)
    }

    pub fn same_code(self, code: &str) -> Self {
        self.set("geocode", json!({ "SAME": [code] }))
    }

    /// A copy with a new id and send time.
    pub fn reissue(&self) -> Self {
        self.clone()
            .set("id", format!("urn:oid:{}", Uuid::new_v4()))
            .set("sent", Utc::now())
    }

    /// An Update that references this message.
    pub fn build_update(&self) -> Self {
        self.reissue()
            .set("messageType", "Update")
            .set("references", json!([{ "identifier": self.get_id() }]))
    }

    /// A cancellation as the active feed carries it: type Alert, VTEC `CAN` and no references.
    pub fn build_cancellation(&self) -> Self {
        self.reissue()
            .vtec_action("CAN")
            .set("response", "AllClear")
            .set("ends", Utc::now() + TimeDelta::hours(16))
    }
}
