//! Builds a request from an OpenAPI operation.

use rand::Rng;
use reqwest::RequestBuilder;
use reqwest::header::HeaderValue;
use serde_json::Value;
use url::form_urlencoded::byte_serialize;

use super::values::ValueGenerator;
use crate::support::ApiClient;
use crate::support::media::{create_jpeg, create_upload_form};

pub struct Operation<'a> {
    pub method: &'a str,
    pub path: &'a str,
    pub definition: &'a Value,
}

pub fn generate_request(
    client: &ApiClient,
    operation: &Operation,
    values: &mut ValueGenerator,
) -> RequestBuilder {
    let mut path = operation.path.to_owned();
    let mut query = Vec::new();
    let mut headers = Vec::new();
    for parameter in operation.definition["parameters"]
        .as_array()
        .into_iter()
        .flatten()
    {
        if parameter["required"] != true && values.random.random_bool(0.6) {
            continue;
        }
        let name = parameter["name"].as_str().unwrap();
        let text = format_parameter(&values.generate_value(name, &parameter["schema"]));
        match parameter["in"].as_str().unwrap() {
            "path" => {
                path = path.replace(
                    &format!("{{{name}}}"),
                    &byte_serialize(text.as_bytes()).collect::<String>(),
                )
            }
            "query" => query.push((name, text)),
            // An HTTP client cannot send control characters in a header.
            _ => {
                headers.extend(HeaderValue::from_bytes(text.as_bytes()).map(|value| (name, value)))
            }
        }
    }

    let request = client
        .request(operation.method.to_uppercase().parse().unwrap(), &path)
        .query(&query);
    let request = headers.into_iter().fold(request, |request, (name, value)| {
        request.header(name, value)
    });
    let content = &operation.definition["requestBody"]["content"];
    if let Some(json) = content.get("application/json") {
        request.json(&values.generate_value("body", &json["schema"]))
    } else if content.get("multipart/form-data").is_some() {
        let mut file = create_jpeg();
        if values.random.random_bool(0.8) {
            file.truncate(values.random.random_range(0..file.len()));
        }
        request.multipart(create_upload_form(file))
    } else {
        request
    }
}

fn format_parameter(value: &Value) -> String {
    match value {
        Value::String(text) => text.clone(),
        Value::Array(items) => items
            .iter()
            .map(format_parameter)
            .collect::<Vec<_>>()
            .join(","),
        other => other.to_string(),
    }
}
