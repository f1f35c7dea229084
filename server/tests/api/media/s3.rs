use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use super::fixture::{MediaFixture, download_file, request_url};
use super::seaweedfs::{ACCESS_KEY_ID, Bucket, SECRET_ACCESS_KEY};
use crate::support::media::create_jpeg;
use crate::support::{RequestExt, wait_until};

super::storage_suite::define_storage_tests!(create_fixture().await.0, #[ignore = "requires weed on PATH"]);

/// Returns a fixture whose server reaches S3 through a proxy, and the switch that takes it down.
async fn create_fixture() -> (MediaFixture, watch::Sender<bool>) {
    let bucket = Bucket::create().await;
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let endpoint = format!("http://{}", listener.local_addr().unwrap());
    let is_down = watch::Sender::new(false);
    tokio::spawn(forward_connections(
        listener,
        bucket.get_port(),
        is_down.clone(),
    ));
    let fixture = MediaFixture::create(&[
        ("S3_BUCKET", &bucket.name),
        ("S3_ENDPOINT", &endpoint),
        ("S3_ACCESS_KEY_ID", ACCESS_KEY_ID),
        ("S3_SECRET_ACCESS_KEY", SECRET_ACCESS_KEY),
    ])
    .await;
    (
        MediaFixture {
            bucket: Some(bucket),
            ..fixture
        },
        is_down,
    )
}

/// Closes open and new connections while `is_down` is true.
async fn forward_connections(listener: TcpListener, port: u16, is_down: watch::Sender<bool>) {
    while let Ok((mut client, _)) = listener.accept().await {
        let mut is_down = is_down.subscribe();
        let mut server = TcpStream::connect(("127.0.0.1", port)).await.unwrap();
        tokio::spawn(async move {
            tokio::select! {
                biased;
                _ = is_down.wait_for(|is_down| *is_down) => {}
                _ = tokio::io::copy_bidirectional(&mut client, &mut server) => {}
            }
        });
    }
}

#[tokio::test]
#[ignore = "requires weed on PATH"]
async fn an_outage_refuses_transfers_and_loses_nothing() {
    let (fixture, is_down) = create_fixture().await;
    let item = fixture.upload_file(create_jpeg()).await;

    is_down.send_replace(true);
    fixture
        .prepare_file(create_jpeg())
        .expect_problem(503, "media_storage_unavailable")
        .await;
    request_url(&fixture.app, &item["url"])
        .expect_problem(503, "media_storage_unavailable")
        .await;
    assert_eq!(fixture.list_items().await, std::slice::from_ref(&item));

    is_down.send_replace(false);
    assert!(!download_file(&fixture.app, &item["url"]).await.is_empty());
    fixture.upload_file(create_jpeg()).await;
}

#[tokio::test]
#[ignore = "requires weed on PATH"]
async fn files_deleted_during_an_outage_are_removed_after_it() {
    let (fixture, is_down) = create_fixture().await;
    fixture.upload_file(create_jpeg()).await;
    is_down.send_replace(true);
    fixture
        .app
        .delete("/account")
        .bearer_auth(&fixture.user.token)
        .expect_status(204)
        .await;
    // The trigger lists both files with one time, and a deletion attempt changes one of the two.
    let query = "SELECT count(DISTINCT delete_after) = 2 FROM orphaned_media_files";
    wait_until("a deletion attempt", async || {
        sqlx::query_scalar(query)
            .fetch_one(&fixture.app.pool)
            .await
            .unwrap()
    })
    .await;

    is_down.send_replace(false);

    fixture.wait_for_file_count(0).await;
}
