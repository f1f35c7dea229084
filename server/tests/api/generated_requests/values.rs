//! Seeded values for a JSON Schema: mostly valid, so that requests reach the handlers, and sometimes not.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{Rng, SeedableRng};
use serde_json::{Map, Value, json};
use uuid::Uuid;

use crate::support::shelters::{DEFAULT_LAT, DEFAULT_LON};

const INVALID_VALUE_PROBABILITY: f64 = 0.06;

pub struct ValueGenerator<'a> {
    pub random: StdRng,
    document: &'a Value,
    /// Ids of existing rows of every kind.
    known_ids: Vec<Uuid>,
    invalid_values: Vec<Value>,
}

impl<'a> ValueGenerator<'a> {
    pub fn new(document: &'a Value, known_ids: Vec<Uuid>, seed: u64) -> Self {
        Self {
            random: StdRng::seed_from_u64(seed),
            document,
            known_ids,
            invalid_values: list_invalid_values(),
        }
    }

    pub fn generate_value(&mut self, name: &str, schema: &Value) -> Value {
        if self.random.random_bool(INVALID_VALUE_PROBABILITY) {
            return self
                .invalid_values
                .choose(&mut self.random)
                .unwrap()
                .clone();
        }
        self.generate_valid_value(name, schema)
    }

    fn generate_valid_value(&mut self, name: &str, schema: &Value) -> Value {
        if let Some(reference) = schema["$ref"].as_str() {
            return self
                .generate_valid_value(name, self.document.pointer(&reference[1..]).unwrap());
        }
        if let Some(variants) = schema["oneOf"].as_array() {
            let variant = variants.choose(&mut self.random).unwrap();
            return self.generate_valid_value(name, variant);
        }
        if let Some(parts) = schema["allOf"].as_array() {
            return self.generate_merged_object(name, parts);
        }
        if let Some(members) = schema["enum"].as_array() {
            return members.choose(&mut self.random).unwrap().clone();
        }
        // A nullable type is an array such as ["string", "null"].
        match schema["type"].as_str().or(schema["type"][0].as_str()) {
            Some("object") => self.generate_object(schema),
            Some("array") => (0..self.random.random_range(0..4))
                .map(|_| self.generate_value(name, &schema["items"]))
                .collect(),
            Some("string") => self.generate_string(name, schema),
            Some("number" | "integer") => self.generate_number(name, schema),
            Some("boolean") => json!(self.random.random_bool(0.5)),
            _ => Value::Null,
        }
    }

    fn generate_merged_object(&mut self, name: &str, parts: &[Value]) -> Value {
        let objects = parts
            .iter()
            .map(|part| self.generate_valid_value(name, part));
        Value::Object(
            objects
                .filter_map(|object| object.as_object().cloned())
                .flatten()
                .collect(),
        )
    }

    fn generate_object(&mut self, schema: &Value) -> Value {
        let mut object = Map::new();
        for (name, property) in schema["properties"].as_object().into_iter().flatten() {
            let is_required = schema["required"]
                .as_array()
                .is_some_and(|names| names.contains(&json!(name)));
            if is_required || self.random.random_bool(0.5) {
                object.insert(name.clone(), self.generate_value(name, property));
            }
        }
        Value::Object(object)
    }

    fn generate_string(&mut self, name: &str, schema: &Value) -> Value {
        match (name, schema["format"].as_str()) {
            (_, Some("uuid")) => json!(self.known_ids.choose(&mut self.random)),
            (_, Some("date-time")) => {
                json!(["2027-01-10T08:00:00Z", "-9999-01-01T00:00:00Z"].choose(&mut self.random))
            }
            ("cursor", _) => {
                json!(BASE64_URL_SAFE_NO_PAD.encode(self.generate_cursor_key().to_string()))
            }
            _ => {
                let min_length = schema["minLength"].as_u64().unwrap_or(0);
                let length = self.choose_boundary(
                    min_length as f64,
                    schema["maxLength"].as_f64().unwrap_or(12.0),
                );
                let character = ["a", "a", "a", "7", "é", " ", "%", "'", "\\", "🌊"]
                    .choose(&mut self.random)
                    .unwrap();
                json!(character.repeat(length as usize))
            }
        }
    }

    /// A decodable cursor whose sort key has a plausible shape and an extreme value.
    fn generate_cursor_key(&mut self) -> Value {
        let keys = [
            json!(-1),
            json!(1e308),
            json!(i64::MAX),
            json!("-99999-01-01T00:00:00Z"),
            json!("\0"),
        ];
        let key = keys.choose(&mut self.random).unwrap();
        [
            key.clone(),
            json!([key, Uuid::nil()]),
            json!([key, key, Uuid::nil()]),
        ]
        .choose(&mut self.random)
        .unwrap()
        .clone()
    }

    fn generate_number(&mut self, name: &str, schema: &Value) -> Value {
        let name = name.to_lowercase();
        let number = match self.random.random_bool(0.7) {
            true if name.ends_with("lat") => return json!(DEFAULT_LAT),
            true if name.ends_with("lon") => return json!(DEFAULT_LON),
            _ => self.choose_boundary(
                schema["minimum"].as_f64().unwrap_or(0.0),
                schema["maximum"].as_f64().unwrap_or(90.0),
            ),
        };
        json!(number as i64)
    }

    fn choose_boundary(&mut self, minimum: f64, maximum: f64) -> f64 {
        *[minimum, maximum, (minimum + maximum) / 2.0]
            .choose(&mut self.random)
            .unwrap()
    }
}

fn list_invalid_values() -> Vec<Value> {
    let numbers = [
        json!(-1),
        json!(0),
        json!(90.0001),
        json!(-181),
        json!(1e308),
        json!(1e-320),
        json!(u64::MAX),
        json!(u32::MAX),
    ];
    let strings = [
        "",
        " ",
        "NaN",
        "inf",
        "-0",
        "a\0b",
        "\u{202e}",
        "\r\n",
        "%",
        "not-a-cursor",
    ]
    .map(Value::from);
    let others = [
        Value::Null,
        json!(true),
        json!([]),
        json!({}),
        json!("a".repeat(1500)),
    ];
    [numbers.as_slice(), &strings, &others].concat()
}
