//! Turns a received upload into the files to store. Blocks, and can use 400 MB for one image.

use std::io::{Read, Seek};

use bytes::Bytes;

use super::receive::{ReceivedFile, ReceivedUpload};
use crate::media::format::Format;
use crate::media::limits::{MAX_IMAGE_SIDE, MAX_THUMBNAIL_SIDE};
use crate::media::model::MediaKind;
use crate::media::picture::Picture;
use crate::media::rejection::Rejection;
use crate::media::storage::Content;
use crate::media::video::sanitize_video;

pub struct MediaProperties {
    pub kind: MediaKind,
    pub content_type: &'static str,
    pub extension: &'static str,
    pub byte_count: u64,
    pub thumbnail_byte_count: Option<u64>,
    pub width: u32,
    pub height: u32,
    pub duration_seconds: Option<u32>,
}

pub struct PreparedMedia {
    pub properties: MediaProperties,
    pub content: Content,
    pub thumbnail: Option<Bytes>,
}

pub fn prepare_media(upload: ReceivedUpload) -> Result<PreparedMedia, Rejection> {
    match upload.file.format {
        Format::Image(_) => prepare_image(upload.file),
        Format::Mp4 => prepare_video(upload, "video/mp4", "mp4"),
        Format::QuickTime => prepare_video(upload, "video/quicktime", "mov"),
    }
}

fn prepare_image(source: ReceivedFile) -> Result<PreparedMedia, Rejection> {
    let picture = read_picture(source, MAX_IMAGE_SIDE)?;
    let (width, height) = picture.get_dimensions();
    let jpeg = picture.encode_jpeg()?;
    let thumbnail = picture.reduce(MAX_THUMBNAIL_SIDE)?.encode_jpeg()?;
    let properties = MediaProperties {
        kind: MediaKind::Image,
        content_type: "image/jpeg",
        extension: "jpg",
        byte_count: jpeg.len() as u64,
        thumbnail_byte_count: Some(thumbnail.len() as u64),
        width,
        height,
        duration_seconds: None,
    };
    Ok(PreparedMedia {
        properties,
        content: Content::Memory(jpeg.into()),
        thumbnail: Some(thumbnail.into()),
    })
}

fn prepare_video(
    upload: ReceivedUpload,
    content_type: &'static str,
    extension: &'static str,
) -> Result<PreparedMedia, Rejection> {
    let ReceivedFile {
        mut file,
        byte_count,
        ..
    } = upload.file;
    let video = sanitize_video(&mut file)?;
    file.rewind()?;
    let thumbnail = upload
        .poster
        .map(|poster| read_picture(poster, MAX_THUMBNAIL_SIDE)?.encode_jpeg())
        .transpose()?;
    let properties = MediaProperties {
        kind: MediaKind::Video,
        content_type,
        extension,
        byte_count,
        thumbnail_byte_count: thumbnail.as_ref().map(|jpeg| jpeg.len() as u64),
        width: video.width,
        height: video.height,
        duration_seconds: Some(video.duration_seconds),
    };
    Ok(PreparedMedia {
        properties,
        content: Content::File(file),
        thumbnail: thumbnail.map(Bytes::from),
    })
}

fn read_picture(mut source: ReceivedFile, max_side: u32) -> Result<Picture, Rejection> {
    let Format::Image(format) = source.format else {
        return Err(Rejection::UnsupportedFormat);
    };
    let mut bytes = Vec::new();
    source.file.rewind()?;
    source.file.read_to_end(&mut bytes)?;
    Picture::decode(&bytes, format, max_side)
}
