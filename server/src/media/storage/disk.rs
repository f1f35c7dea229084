use std::fs::{self, File};
use std::io::{self, ErrorKind, SeekFrom, Write};
use std::ops::Range;
use std::path::{Path, PathBuf};

use async_trait::async_trait;
use futures_util::StreamExt;
use tokio::io::{AsyncReadExt, AsyncSeekExt};
use tokio_util::io::ReaderStream;

use super::{ChunkStream, Content, MediaStorage, READ_BUFFER_BYTES};

pub struct DiskStorage {
    root_directory: PathBuf,
}

impl DiskStorage {
    pub fn new(root_directory: PathBuf) -> Self {
        Self { root_directory }
    }
}

fn write_durably(path: &Path, content: Content) -> io::Result<()> {
    let directory = path.parent().ok_or(ErrorKind::InvalidFilename)?;
    fs::create_dir_all(directory)?;
    let mut destination = File::create(path)?;
    match content {
        Content::Memory(bytes) => destination.write_all(&bytes)?,
        Content::File(mut source) => io::copy(&mut source, &mut destination).map(drop)?,
    }
    destination.sync_all()?;
    File::open(directory)?.sync_all()
}

#[async_trait]
impl MediaStorage for DiskStorage {
    async fn put_file(&self, path: &str, _: &str, content: Content) -> anyhow::Result<()> {
        let path = self.root_directory.join(path);
        Ok(tokio::task::spawn_blocking(move || write_durably(&path, content)).await??)
    }

    async fn read_range(
        &self,
        path: &str,
        range: Range<u64>,
    ) -> anyhow::Result<Option<ChunkStream>> {
        let mut file = match tokio::fs::File::open(self.root_directory.join(path)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => return Ok(None),
            result => result?,
        };
        file.seek(SeekFrom::Start(range.start)).await?;
        let reader = file.take(range.end - range.start);
        Ok(Some(
            ReaderStream::with_capacity(reader, READ_BUFFER_BYTES).boxed(),
        ))
    }

    async fn delete_file(&self, path: &str) -> anyhow::Result<()> {
        match tokio::fs::remove_file(self.root_directory.join(path)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => Ok(result?),
        }
    }
}
