use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn matching_etag_gives_not_modified() {
    let app = TestApp::spawn().await;
    let first_response = app.get("/health").send().await.unwrap();

    let etag = &first_response.headers()["etag"];
    let body = app
        .get("/health")
        .header("if-none-match", etag)
        .expect_status(304)
        .await;

    assert!(body.is_null());
}

#[tokio::test]
async fn other_etag_gives_the_body() {
    let app = TestApp::spawn().await;

    let body = app
        .get("/health")
        .header("if-none-match", "W/\"0\"")
        .expect_status(200)
        .await;

    assert!(body.is_object());
}
