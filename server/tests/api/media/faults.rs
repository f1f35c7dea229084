use std::process::Stdio;

use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::process::Command;

use super::fixture::{MediaFixture, download_file};
use super::mp4::Mp4;
use crate::support::media::{create_jpeg, create_upload_form, prepare_upload, upload_image};
use crate::support::{ApiClient, RequestExt, find_free_address, wait_until};

const MEGABYTE: usize = 1024 * 1024;

fn create_video(byte_count: usize) -> Vec<u8> {
    let overhead = Mp4 {
        sample_byte_count: 0,
        ..Mp4::default()
    }
    .encode()
    .len();
    Mp4 {
        sample_byte_count: byte_count - overhead,
        ..Mp4::default()
    }
    .encode()
}

/// Declares a body of `content_length` bytes, sends the first `sent_byte_count` and then stalls.
async fn start_upload(
    client: &ApiClient,
    fixture: &MediaFixture,
    content_length: usize,
    sent_byte_count: usize,
) -> TcpStream {
    let mut stream = TcpStream::connect(client.address).await.unwrap();
    let head = format!(
        "POST /media?shelterId={} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=end\r\nContent-Length: {content_length}\r\n\r\n\
         --end\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n",
        fixture.shelter_id, fixture.user.token,
    );
    stream
        .write_all(&[head.as_bytes(), &create_video(sent_byte_count)].concat())
        .await
        .unwrap();
    stream
}

async fn assert_only_item_remains(fixture: &MediaFixture, item: Value) {
    assert!(!download_file(&fixture.app, &item["url"]).await.is_empty());
    assert_eq!(fixture.list_items().await, [item]);
    fixture.wait_for_file_count(2).await;
}

/// Probes with an unsupported file, which is refused after the slot check and stores nothing.
async fn wait_for_probe_status(fixture: &MediaFixture, expected_status: u16) {
    wait_until(&format!("status {expected_status}"), async || {
        fixture
            .prepare_file(b"not a media file".to_vec())
            .send()
            .await
            .unwrap()
            .status()
            == expected_status
    })
    .await;
}

#[tokio::test]
async fn an_interrupted_upload_leaves_no_row_and_no_file() {
    let fixture = MediaFixture::create(&[("MAX_CONCURRENT_UPLOADS", "1")]).await;
    let item = fixture.upload_file(create_jpeg()).await;
    // More than the socket buffers hold, so the server is receiving when the write returns.
    let stream = start_upload(&fixture.app, &fixture, 50 * MEGABYTE, 20 * MEGABYTE).await;

    drop(stream);

    wait_for_probe_status(&fixture, 415).await;
    assert_only_item_remains(&fixture, item).await;
}

#[tokio::test]
async fn stalled_uploads_refuse_further_uploads_but_not_reads() {
    let fixture = MediaFixture::create(&[("MAX_CONCURRENT_UPLOADS", "1")]).await;

    let _stream = start_upload(&fixture.app, &fixture, 50 * MEGABYTE, 20 * MEGABYTE).await;

    fixture
        .prepare_file(create_jpeg())
        .expect_problem(503, "uploads_busy")
        .await;
    fixture
        .app
        .get(&format!("/shelters/{}", fixture.shelter_id))
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn an_oversized_body_is_refused_before_it_arrives() {
    let fixture = MediaFixture::create(&[]).await;

    let stream = start_upload(&fixture.app, &fixture, 500 * MEGABYTE, 1000).await;

    let status_line = BufReader::new(stream)
        .lines()
        .next_line()
        .await
        .unwrap()
        .unwrap();
    assert!(status_line.starts_with("HTTP/1.1 413"), "{status_line}");
}

#[tokio::test]
async fn a_video_over_100_megabytes_is_refused() {
    let fixture = MediaFixture::create(&[]).await;

    fixture
        .prepare_file(create_video(100 * MEGABYTE + 1))
        .expect_problem(413, "video_too_large")
        .await;
}

#[tokio::test]
async fn a_server_killed_while_receiving_leaves_only_acknowledged_uploads() {
    let fixture = MediaFixture::create(&[]).await;
    let mut server = fixture.app.deployment.spawn_process().await;
    let item = upload_image(&server, &fixture.user, fixture.shelter_id).await;
    let _stream = start_upload(&server, &fixture, 50 * MEGABYTE, 20 * MEGABYTE).await;

    server.kill().await;

    assert_only_item_remains(&fixture, item).await;
}

#[tokio::test]
async fn the_files_of_a_server_killed_before_its_commit_are_deleted() {
    let fixture = MediaFixture::create(&[]).await;
    let mut server = fixture.app.deployment.spawn_process().await;
    let item = upload_image(&server, &fixture.user, fixture.shelter_id).await;
    let mut blocking_transaction = fixture.app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR UPDATE")
        .execute(&mut *blocking_transaction)
        .await
        .unwrap();
    tokio::spawn(
        prepare_upload(&server, &fixture.user, fixture.shelter_id)
            .multipart(create_upload_form(create_jpeg()))
            .send(),
    );
    fixture.wait_for_file_count(4).await;

    server.kill().await;
    blocking_transaction.rollback().await.unwrap();

    let advance_clock =
        "UPDATE orphaned_media_files SET delete_after = delete_after - interval '1 hour'";
    sqlx::query(advance_clock)
        .execute(&fixture.app.pool)
        .await
        .unwrap();
    assert_only_item_remains(&fixture, item).await;
}

#[tokio::test]
async fn an_unwritable_media_directory_refuses_uploads_until_it_is_repaired() {
    let fixture = MediaFixture::create(&[]).await;
    let media_directory = fixture.app.deployment.data_directory.path().join("media");
    std::fs::write(&media_directory, "a file where the directory belongs").unwrap();
    fixture
        .prepare_file(create_jpeg())
        .expect_problem(503, "media_storage_unavailable")
        .await;

    std::fs::remove_file(&media_directory).unwrap();

    assert_only_item_remains(&fixture, fixture.upload_file(create_jpeg()).await).await;
}

/// A file size limit makes a write fail partway, as a full disk does, and needs no mount privileges.
#[tokio::test]
async fn a_full_disk_refuses_the_upload_and_keeps_serving() {
    let fixture = MediaFixture::create(&[]).await;
    let address = find_free_address();
    let _server = Command::new("sh")
        .args([
            "-c",
            r#"trap '' XFSZ; ulimit -f 64; exec "$0" serve"#,
            env!("CARGO_BIN_EXE_nearhaven-server"),
        ])
        .envs(&fixture.app.deployment.settings.0)
        .env("BIND_ADDRESS", address.to_string())
        .stderr(Stdio::null())
        .kill_on_drop(true)
        .spawn()
        .unwrap();
    let client = ApiClient::new(address);
    wait_until("the server to listen", async || {
        client.get("/health").send().await.is_ok()
    })
    .await;

    let request = prepare_upload(&client, &fixture.user, fixture.shelter_id)
        .multipart(create_upload_form(create_video(200_000)));
    request
        .expect_problem(503, "media_storage_unavailable")
        .await;

    assert_only_item_remains(
        &fixture,
        upload_image(&client, &fixture.user, fixture.shelter_id).await,
    )
    .await;
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn a_100_megabyte_upload_adds_less_than_30_megabytes_of_memory() {
    let fixture = MediaFixture::create(&[]).await;
    let server = fixture.app.deployment.spawn_process().await;
    let upload_video = |byte_count| {
        prepare_upload(&server, &fixture.user, fixture.shelter_id)
            .multipart(create_upload_form(create_video(byte_count)))
            .expect_status(201)
    };
    upload_video(1000).await;
    let process_directory = std::path::Path::new("/proc").join(server.get_process_id().to_string());
    // Writing 5 resets the peak to the current resident size.
    std::fs::write(process_directory.join("clear_refs"), "5").unwrap();
    let initial_kilobytes = read_peak_kilobytes(&process_directory);

    upload_video(100 * MEGABYTE).await;

    let added_kilobytes = read_peak_kilobytes(&process_directory).saturating_sub(initial_kilobytes);
    assert!(
        added_kilobytes < 30 * 1024,
        "the peak grew by {added_kilobytes} KB"
    );
}

#[cfg(target_os = "linux")]
fn read_peak_kilobytes(process_directory: &std::path::Path) -> u64 {
    let status = std::fs::read_to_string(process_directory.join("status")).unwrap();
    let value = status
        .lines()
        .find_map(|line| line.strip_prefix("VmHWM:"))
        .unwrap();
    value.trim_end_matches("kB").trim().parse().unwrap()
}
