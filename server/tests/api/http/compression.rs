use flate2::read::GzDecoder;
use serde_json::Value;

use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn a_client_that_accepts_gzip_gets_the_same_json_compressed() {
    let app = TestApp::spawn().await;
    let client_without_decompression = reqwest::Client::builder().no_proxy().no_gzip().build();

    let response = client_without_decompression
        .unwrap()
        .get(format!("http://{}/tips", app.address))
        .header("accept-encoding", "gzip")
        .send()
        .await
        .unwrap();

    let compressed = response.bytes().await.unwrap();
    let body: Value = serde_json::from_reader(GzDecoder::new(&*compressed)).unwrap();
    assert_eq!(body, app.get("/tips").expect_status(200).await);
}
