//! Checks a response against the OpenAPI document.

use std::collections::HashMap;

use jsonschema::Validator;
use reqwest::Response;
use serde_json::{Value, json};

use super::requests::Operation;

pub struct ResponseChecker<'a> {
    document: &'a Value,
    validators_by_schema: HashMap<String, Validator>,
}

impl<'a> ResponseChecker<'a> {
    pub fn new(document: &'a Value) -> Self {
        Self {
            document,
            validators_by_schema: HashMap::new(),
        }
    }

    /// Describes how `response` departs from `operation`, if it does.
    pub async fn find_violation(
        &mut self,
        operation: &Operation<'_>,
        response: Response,
    ) -> Option<String> {
        let status = response.status();
        let content_type = response
            .headers()
            .get("content-type")
            .map(|value| value.to_str().unwrap().to_owned());
        let body = response.text().await.unwrap();
        if status.is_server_error() {
            return Some(format!("status {status}: {body}"));
        }

        let responses = &operation.definition["responses"];
        let range = format!("{}XX", status.as_u16() / 100);
        let Some(declared) = responses.get(status.as_str()).or(responses.get(range)) else {
            return Some(format!("undeclared status {status}"));
        };
        let content = declared.get("content")?;
        let Some(content_type) = content_type.filter(|name| content.get(name).is_some()) else {
            return Some(format!(
                "undeclared content type for status {status}: {body}"
            ));
        };
        if !content_type.ends_with("json") {
            return None;
        }
        let instance = serde_json::from_str(&body).unwrap();
        let error = self
            .get_validator(&content[content_type]["schema"])
            .validate(&instance)
            .err()?;
        Some(format!(
            "status {status} violates its schema at {}: {error}",
            error.instance_path
        ))
    }

    fn get_validator(&mut self, schema: &Value) -> &Validator {
        self.validators_by_schema
            .entry(schema.to_string())
            .or_insert_with(|| {
                let root = json!({"allOf": [schema], "components": self.document["components"]});
                jsonschema::validator_for(&root).unwrap()
            })
    }
}
