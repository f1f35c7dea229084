use serde_json::{Value, json};
use wiremock::matchers::{any, query_param, query_param_is_missing};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::importer::Importer;
use crate::support::{TestApp, wait_until};

const REGISTRY: &str =
    "shelter_id,shelter_na,X,Y\n1,Heron Hall,-155.1,19.7\n2,Egret Hall,-155.2,19.8";

struct FeedTest {
    feed: MockServer,
    importer: Importer,
    _app: TestApp,
}

impl FeedTest {
    /// Starts a server that knows shelters 1 and 2 and polls a feed with no responses yet.
    async fn start() -> Self {
        let feed = MockServer::builder().start().await;
        let url = format!("{}/FeatureServer/0/query", feed.uri());
        let importer = Importer::create_with(&[
            ("SHELTER_FEED_URL", &url),
            ("SHELTER_FEED_POLL_SECONDS", "1"),
        ])
        .await;
        importer.import(REGISTRY).await;
        let _app = importer.deployment.spawn_app().await;
        Self {
            feed,
            importer,
            _app,
        }
    }

    async fn serve_pages(&self, first_page: ResponseTemplate, later_pages: ResponseTemplate) {
        self.feed.reset().await;
        Mock::given(query_param_is_missing("resultOffset"))
            .and(query_param("f", "json"))
            .respond_with(first_page)
            .mount(&self.feed)
            .await;
        Mock::given(query_param("resultOffset", "1"))
            .respond_with(later_pages)
            .mount(&self.feed)
            .await;
    }

    async fn serve_response(&self, response: ResponseTemplate) {
        self.feed.reset().await;
        Mock::given(any())
            .respond_with(response)
            .mount(&self.feed)
            .await;
    }

    async fn wait_for_statuses(&self, expected: Value) {
        wait_until(&format!("the statuses {expected}"), async || {
            self.importer.select_columns("operating_status").await == expected
        })
        .await;
    }

    /// Runs do not overlap, so the first request of a second run means that one run has ended.
    async fn wait_for_complete_run(&self) {
        wait_until("a complete feed run", async || {
            let requests = self.feed.received_requests().await.unwrap();
            requests
                .iter()
                .filter(|request| !request.url.as_str().contains("resultOffset"))
                .count()
                >= 2
        })
        .await;
    }
}

fn create_page(open_ids: &[u32], has_next_page: bool) -> ResponseTemplate {
    let features: Vec<Value> = open_ids
        .iter()
        .map(|id| {
            json!({
                "attributes": {"shelter_id": id, "shelter_name": "Listed Hall", "shelter_status": "OPEN", "latitude": null},
                "geometry": {"x": -155.3, "y": 19.9},
            })
        })
        .collect();
    ResponseTemplate::new(200)
        .set_body_json(json!({"features": features, "exceededTransferLimit": has_next_page}))
}

#[tokio::test]
async fn every_page_opens_known_shelters_and_adds_new_ones() {
    let test = FeedTest::start().await;

    test.serve_pages(create_page(&[1], true), create_page(&[3], false))
        .await;

    test.wait_for_statuses(json!([["open"], ["standby"], ["open"]]))
        .await;
    assert_eq!(
        test.importer.select_columns("name").await,
        json!([["Heron Hall"], ["Egret Hall"], ["Listed Hall"]])
    );
}

#[tokio::test]
async fn a_shelter_that_leaves_the_feed_closes() {
    let test = FeedTest::start().await;
    test.serve_response(create_page(&[1, 2], false)).await;
    test.wait_for_statuses(json!([["open"], ["open"]])).await;

    test.serve_response(create_page(&[2], false)).await;
    test.wait_for_statuses(json!([["closed"], ["open"]])).await;

    test.serve_response(create_page(&[], false)).await;
    test.wait_for_statuses(json!([["closed"], ["closed"]]))
        .await;
}

#[tokio::test]
async fn an_empty_feed_keeps_a_status_that_a_moderator_set() {
    let test = FeedTest::start().await;
    test.importer
        .execute_sql(
            "UPDATE shelters SET operating_status = 'open', operating_status_source = 'moderator'",
        )
        .await;

    test.serve_response(create_page(&[], false)).await;

    test.wait_for_complete_run().await;
    assert_eq!(
        test.importer.select_columns("operating_status").await,
        json!([["open"], ["open"]])
    );
}

#[tokio::test]
async fn a_failed_fetch_changes_nothing() {
    let test = FeedTest::start().await;
    test.serve_response(create_page(&[1], false)).await;
    test.wait_for_statuses(json!([["open"], ["standby"]])).await;
    let create_body = |body: &str| ResponseTemplate::new(200).set_body_string(body);

    for first_page in [
        ResponseTemplate::new(503),
        create_body(r#"{"error": {"code": 500}}"#),
        create_body("<html>Maintenance</html>"),
        create_body(r#"{"features": [{"attributes": {"shelter_id": 2, "#),
        create_page(&[2], true),
    ] {
        test.serve_pages(first_page, ResponseTemplate::new(500))
            .await;

        test.wait_for_complete_run().await;
        assert_eq!(
            test.importer.select_columns("operating_status").await,
            json!([["open"], ["standby"]])
        );
    }
}
