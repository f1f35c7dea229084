use std::ops::Range;
use std::time::Duration;

use async_trait::async_trait;
use aws_sdk_s3::config::timeout::TimeoutConfig;
use aws_sdk_s3::config::{
    Credentials, Region, RequestChecksumCalculation, ResponseChecksumValidation,
};
use aws_sdk_s3::operation::get_object::GetObjectError;
use aws_sdk_s3::primitives::ByteStream;
use futures_util::StreamExt;
use secrecy::ExposeSecret;
use tokio_util::io::ReaderStream;

use super::{ChunkStream, Content, MediaStorage, READ_BUFFER_BYTES};
use crate::media::config::S3Config;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(3);
/// Covers the transfer of the largest video.
const PUT_TIMEOUT: Duration = Duration::from_secs(120);
/// Covers a deletion, or a read until its first byte.
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct S3Storage {
    client: aws_sdk_s3::Client,
    bucket: String,
}

impl S3Storage {
    pub fn new(bucket: &str, config: &S3Config) -> anyhow::Result<Self> {
        let (Some(key_id), Some(secret)) = (&config.s3_access_key_id, &config.s3_secret_access_key)
        else {
            anyhow::bail!("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY");
        };
        let mut builder = aws_sdk_s3::Config::builder()
            .region(Region::new(config.s3_region.clone()))
            .credentials_provider(Credentials::new(
                key_id,
                secret.expose_secret(),
                None,
                None,
                "configuration",
            ))
            .timeout_config(
                TimeoutConfig::builder()
                    .connect_timeout(CONNECT_TIMEOUT)
                    .build(),
            );
        if let Some(endpoint) = &config.s3_endpoint {
            // Several S3-compatible stores reject the SDK's default trailing checksums.
            builder = builder
                .endpoint_url(endpoint.as_str().trim_end_matches('/'))
                .force_path_style(true)
                .request_checksum_calculation(RequestChecksumCalculation::WhenRequired)
                .response_checksum_validation(ResponseChecksumValidation::WhenRequired);
        }
        Ok(Self {
            client: aws_sdk_s3::Client::from_conf(builder.build()),
            bucket: bucket.to_owned(),
        })
    }
}

#[async_trait]
impl MediaStorage for S3Storage {
    async fn put_file(
        &self,
        path: &str,
        content_type: &str,
        content: Content,
    ) -> anyhow::Result<()> {
        let body = match content {
            Content::Memory(bytes) => ByteStream::from(bytes),
            Content::File(file) => {
                ByteStream::read_from()
                    .file(file.into())
                    .buffer_size(READ_BUFFER_BYTES)
                    .build()
                    .await?
            }
        };
        let request = self.client.put_object().bucket(&self.bucket).key(path);
        tokio::time::timeout(
            PUT_TIMEOUT,
            request.content_type(content_type).body(body).send(),
        )
        .await??;
        Ok(())
    }

    async fn read_range(
        &self,
        path: &str,
        range: Range<u64>,
    ) -> anyhow::Result<Option<ChunkStream>> {
        let request = self.client.get_object().bucket(&self.bucket).key(path);
        let request = request.range(format!("bytes={}-{}", range.start, range.end - 1));
        let object = match tokio::time::timeout(RESPONSE_TIMEOUT, request.send()).await? {
            Err(error)
                if error
                    .as_service_error()
                    .is_some_and(GetObjectError::is_no_such_key) =>
            {
                return Ok(None);
            }
            result => result?,
        };
        let reader = object.body.into_async_read();
        Ok(Some(
            ReaderStream::with_capacity(reader, READ_BUFFER_BYTES).boxed(),
        ))
    }

    async fn delete_file(&self, path: &str) -> anyhow::Result<()> {
        let request = self.client.delete_object().bucket(&self.bucket).key(path);
        tokio::time::timeout(RESPONSE_TIMEOUT, request.send()).await??;
        Ok(())
    }
}
