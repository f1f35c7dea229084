//! HTTP requests to a server under test.

use std::net::SocketAddr;

use reqwest::{Method, RequestBuilder};
use serde_json::Value;

#[derive(Clone)]
pub struct ApiClient {
    pub address: SocketAddr,
    http: reqwest::Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        // An empty root store skips loading the system's certificates, which plain HTTP does not need.
        let http = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self { address, http }
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http
            .request(method, format!("http://{}{path}", self.address))
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> RequestBuilder {
        self.request(Method::PUT, path)
    }

    pub fn patch(&self, path: &str) -> RequestBuilder {
        self.request(Method::PATCH, path)
    }

    pub fn delete(&self, path: &str) -> RequestBuilder {
        self.request(Method::DELETE, path)
    }
}

pub trait RequestExt {
    /// Sends the request, asserts its status and returns the JSON body (null when empty).
    async fn expect_status(self, expected_status: u16) -> Value;

    /// Sends the request, asserts a problem document with this status and code, and returns it.
    async fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value;
}

impl RequestExt for RequestBuilder {
    async fn expect_status(self, expected_status: u16) -> Value {
        let response = self.send().await.unwrap();
        let status = response.status();
        let body = response.text().await.unwrap();
        assert_eq!(status, expected_status, "response body: {body}");
        if body.is_empty() {
            Value::Null
        } else {
            serde_json::from_str(&body).unwrap()
        }
    }

    async fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value {
        let problem = self.expect_status(expected_status).await;
        assert_eq!(problem["code"], expected_code, "problem: {problem}");
        problem
    }
}
