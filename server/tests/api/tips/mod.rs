use serde_json::{Value, json};

use crate::support::{RequestExt, TestApp};

fn sort_by_id(articles: Value) -> Vec<Value> {
    let mut articles: Vec<Value> = serde_json::from_value(articles).unwrap();
    articles.sort_by_key(|article| article["id"].to_string());
    articles
}

async fn raise_flood_version(app: &TestApp) {
    sqlx::query("UPDATE tip_articles SET version = 1000 WHERE id = 'flood'")
        .execute(&app.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn each_locale_serves_the_articles_that_the_app_bundles() {
    let app = TestApp::spawn().await;

    for (path, bundled_json) in [
        (
            "/tips",
            include_str!("../../../../src/content/tips/en.json"),
        ),
        (
            "/tips?locale=es",
            include_str!("../../../../src/content/tips/es.json"),
        ),
    ] {
        let served = app.get(path).expect_status(200).await["items"].take();

        assert_eq!(
            sort_by_id(served),
            sort_by_id(serde_json::from_str(bundled_json).unwrap())
        );
    }
}

#[tokio::test]
async fn since_returns_only_newer_articles() {
    let app = TestApp::spawn().await;
    raise_flood_version(&app).await;

    let newer = sort_by_id(app.get("/tips?since=999").expect_status(200).await["items"].take());

    assert_eq!(newer.len(), 1);
    assert_eq!(newer[0]["id"], "flood");
    assert_eq!(
        app.get("/tips?since=1000").expect_status(200).await,
        json!({ "items": [] })
    );
}

#[tokio::test]
async fn migrating_keeps_an_article_that_is_newer_than_the_bundled_one() {
    let app = TestApp::spawn().await;
    raise_flood_version(&app).await;

    assert!(
        app.deployment
            .run_command(&["migrate"])
            .await
            .status
            .success()
    );

    assert_eq!(
        app.get("/tips?since=999").expect_status(200).await["items"][0]["id"],
        "flood"
    );
}
