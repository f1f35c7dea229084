//! A real S3 server on loopback: SeaweedFS, started as `weed` from `PATH`.

use std::process::{Child, Command, Stdio};
use std::sync::{Arc, Weak};

use aws_sdk_s3::config::{Credentials, Region};
use serde_json::json;
use tempfile::TempDir;
use uuid::Uuid;

use crate::support::{find_free_address, wait_until};

pub const ACCESS_KEY_ID: &str = "test-access-key";
pub const SECRET_ACCESS_KEY: &str = "test-secret-key";
const PROBE_KEY: &str = "probe";
const PROBE_BYTE_COUNT: usize = 64 * 1024;

/// Tests that overlap share one process, which stops when the last of them ends.
static SHARED_SERVER: parking_lot::Mutex<Weak<SeaweedFs>> = parking_lot::Mutex::new(Weak::new());

struct SeaweedFs {
    process: Child,
    s3_port: u16,
    _directory: TempDir,
}

impl SeaweedFs {
    fn get_shared() -> Arc<Self> {
        let mut shared = SHARED_SERVER.lock();
        let server = shared.upgrade().unwrap_or_else(|| Arc::new(Self::start()));
        *shared = Arc::downgrade(&server);
        server
    }

    fn start() -> Self {
        let directory = TempDir::new().unwrap();
        let credentials = json!([{"accessKey": ACCESS_KEY_ID, "secretKey": SECRET_ACCESS_KEY}]);
        let config = json!({"identities": [{"name": "test", "credentials": credentials, "actions": ["Admin"]}]});
        std::fs::write(directory.path().join("s3.json"), config.to_string()).unwrap();

        let port_flags = [
            "s3.port",
            "s3.port.grpc",
            "master.port",
            "master.port.grpc",
            "volume.port",
            "volume.port.grpc",
            "filer.port",
            "filer.port.grpc",
        ];
        let ports = port_flags.map(|_| find_free_address().port());
        let process = Command::new("weed")
            .args([
                "server",
                "-dir=.",
                "-ip=127.0.0.1",
                "-ip.bind=127.0.0.1",
                "-master.telemetry=false",
            ])
            .args([
                "-master.volumeSizeLimitMB=16",
                "-volume.max=200",
                "-s3",
                "-s3.config=s3.json",
                "-s3.port.iceberg=0",
            ])
            .args(
                port_flags
                    .iter()
                    .zip(ports)
                    .map(|(flag, port)| format!("-{flag}={port}")),
            )
            .current_dir(&directory)
            .stdout(Stdio::null())
            .stderr(Stdio::null())
            .spawn()
            .expect("weed must be on PATH");
        Self {
            process,
            s3_port: ports[0],
            _directory: directory,
        }
    }
}

impl Drop for SeaweedFs {
    fn drop(&mut self) {
        self.process.kill().and_then(|()| self.process.wait()).ok();
    }
}

pub struct Bucket {
    pub name: String,
    client: aws_sdk_s3::Client,
    server: Arc<SeaweedFs>,
}

impl Bucket {
    pub async fn create() -> Self {
        let server = SeaweedFs::get_shared();
        let config = aws_sdk_s3::Config::builder()
            .endpoint_url(format!("http://127.0.0.1:{}", server.s3_port))
            .force_path_style(true)
            .region(Region::new("us-east-1"))
            .credentials_provider(Credentials::new(
                ACCESS_KEY_ID,
                SECRET_ACCESS_KEY,
                None,
                None,
                "test",
            ))
            .build();
        let (name, client) = (
            Uuid::new_v4().to_string(),
            aws_sdk_s3::Client::from_conf(config),
        );
        wait_until("SeaweedFS to start", async || {
            client.create_bucket().bucket(&name).send().await.is_ok()
        })
        .await;
        // SeaweedFS creates buckets before its volume server has registered and can store objects.
        wait_until("SeaweedFS to accept objects", async || {
            let request = client.put_object().bucket(&name).key(PROBE_KEY);
            request
                .body(vec![0; PROBE_BYTE_COUNT].into())
                .send()
                .await
                .is_ok()
        })
        .await;
        client
            .delete_object()
            .bucket(&name)
            .key(PROBE_KEY)
            .send()
            .await
            .unwrap();
        Self {
            name,
            client,
            server,
        }
    }

    pub fn get_port(&self) -> u16 {
        self.server.s3_port
    }

    pub async fn count_objects(&self) -> usize {
        self.client
            .list_objects_v2()
            .bucket(&self.name)
            .send()
            .await
            .unwrap()
            .contents()
            .len()
    }
}
