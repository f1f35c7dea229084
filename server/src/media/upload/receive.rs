//! Streams the parts of an upload to temporary files.

use std::path::Path;
use std::time::Duration;

use actix_multipart::{Field, Multipart, MultipartError};
use bytes::Bytes;
use futures_util::{Stream, TryStreamExt};
use tokio::io::{AsyncWriteExt, BufWriter};
use tokio::time::timeout;

use crate::error::{ApiError, ApiResult};
use crate::media::errors;
use crate::media::format::{Format, SIGNATURE_LENGTH, detect_format};
use crate::media::rejection::Rejection;

const IDLE_TIMEOUT: Duration = Duration::from_secs(60);
/// Admits the largest video at 0.5 Mbit/s.
const TOTAL_TIMEOUT: Duration = Duration::from_secs(30 * 60);
const WRITE_BUFFER_BYTES: usize = 512 * 1024;

pub struct ReceivedFile {
    /// Has no name, so the operating system deletes it even when the process is killed.
    pub file: std::fs::File,
    pub format: Format,
    pub byte_count: u64,
}

pub struct ReceivedUpload {
    pub file: ReceivedFile,
    pub poster: Option<ReceivedFile>,
}

pub async fn receive_upload(
    body: Multipart,
    temporary_directory: &Path,
) -> ApiResult<ReceivedUpload> {
    timeout(TOTAL_TIMEOUT, receive_parts(body, temporary_directory))
        .await
        .map_err(|_| errors::upload_timed_out())?
}

async fn receive_parts(
    mut body: Multipart,
    temporary_directory: &Path,
) -> ApiResult<ReceivedUpload> {
    let (mut file, mut poster) = (None, None);
    while let Some(field) = read_next(&mut body).await? {
        let destination = match field.name() {
            Some("file") if file.is_none() => &mut file,
            Some("poster") if poster.is_none() => &mut poster,
            _ => {
                return Err(ApiError::invalid_request(
                    "the body must have one `file` part and at most one `poster` part",
                ));
            }
        };
        *destination = Some(receive_file(field, temporary_directory).await?);
    }
    let file = file.ok_or_else(|| ApiError::invalid_field("file", "the part is required"))?;
    Ok(ReceivedUpload { file, poster })
}

async fn receive_file(mut field: Field, temporary_directory: &Path) -> ApiResult<ReceivedFile> {
    let mut leading_bytes = Vec::new();
    while leading_bytes.len() < SIGNATURE_LENGTH {
        let Some(chunk) = read_next(&mut field).await? else {
            return Err(Rejection::unreadable("it is empty or truncated").into());
        };
        leading_bytes.extend_from_slice(&chunk);
    }
    let format = detect_format(&leading_bytes)?;
    if field.name() == Some("poster") && !matches!(format, Format::Image(_)) {
        return Err(ApiError::invalid_field(
            "poster",
            "the part must be an image",
        ));
    }

    let file = tempfile::tempfile_in(temporary_directory).map_err(errors::storage_unavailable)?;
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from_std(file));
    let mut byte_count = 0;
    let mut next_chunk = Some(Bytes::from(leading_bytes));
    while let Some(chunk) = next_chunk {
        byte_count += chunk.len() as u64;
        format.check_byte_count(byte_count)?;
        writer
            .write_all(&chunk)
            .await
            .map_err(errors::storage_unavailable)?;
        next_chunk = read_next(&mut field).await?;
    }
    writer.flush().await.map_err(errors::storage_unavailable)?;
    Ok(ReceivedFile {
        file: writer.into_inner().into_std().await,
        format,
        byte_count,
    })
}

async fn read_next<Item>(
    stream: &mut (impl Stream<Item = Result<Item, MultipartError>> + Unpin),
) -> ApiResult<Option<Item>> {
    let result = timeout(IDLE_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| errors::upload_timed_out())?;
    result.map_err(errors::malformed_upload)
}
