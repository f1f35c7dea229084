//! Identifies an upload from its leading bytes. The declared type and file name are ignored.

use image::ImageFormat;

use super::limits::{MAX_IMAGE_BYTES, MAX_VIDEO_BYTES};
use super::rejection::Rejection;

/// The number of leading bytes that `detect_format` needs.
pub const SIGNATURE_LENGTH: usize = 12;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Format {
    Image(ImageFormat),
    Mp4,
    QuickTime,
}

impl Format {
    pub fn check_byte_count(self, byte_count: u64) -> Result<(), Rejection> {
        match self {
            Self::Image(_) if byte_count > MAX_IMAGE_BYTES => Err(Rejection::ImageTooLarge),
            _ if byte_count > MAX_VIDEO_BYTES => Err(Rejection::VideoTooLarge),
            _ => Ok(()),
        }
    }
}

pub fn detect_format(signature: &[u8]) -> Result<Format, Rejection> {
    match signature.get(4..SIGNATURE_LENGTH) {
        Some(b"ftypheic" | b"ftypheix" | b"ftypmif1" | b"ftypmsf1" | b"ftypavif") => {
            Err(Rejection::HeifImage)
        }
        Some(b"ftypqt  ") => Ok(Format::QuickTime),
        Some([b'f', b't', b'y', b'p', ..]) => Ok(Format::Mp4),
        _ => match image::guess_format(signature) {
            Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) => {
                Ok(Format::Image(format))
            }
            _ => Err(Rejection::UnsupportedFormat),
        },
    }
}
