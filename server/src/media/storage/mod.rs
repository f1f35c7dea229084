//! Where media files are kept: a local directory or an S3 bucket.

mod disk;
mod s3;

use std::io;
use std::ops::Range;

use async_trait::async_trait;
use bytes::Bytes;
use futures_util::stream::BoxStream;

pub use self::disk::DiskStorage;
pub use self::s3::S3Storage;

const READ_BUFFER_BYTES: usize = 128 * 1024;

pub type ChunkStream = BoxStream<'static, io::Result<Bytes>>;

pub enum Content {
    Memory(Bytes),
    /// A file that is positioned at its start.
    File(std::fs::File),
}

#[async_trait]
pub trait MediaStorage: Send + Sync {
    /// Returns once the content is durable. A failure can leave a partial file at `path`.
    async fn put_file(
        &self,
        path: &str,
        content_type: &str,
        content: Content,
    ) -> anyhow::Result<()>;

    /// Streams a non-empty byte range, or returns `None` when no file exists at `path`.
    async fn read_range(
        &self,
        path: &str,
        range: Range<u64>,
    ) -> anyhow::Result<Option<ChunkStream>>;

    /// Succeeds when no file exists at `path`.
    async fn delete_file(&self, path: &str) -> anyhow::Result<()>;
}
