use super::limits::{MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, MAX_VIDEO_BYTES, MAX_VIDEO_SECONDS};

/// Why an uploaded file was not accepted.
#[derive(Debug, thiserror::Error)]
pub enum Rejection {
    #[error("The file must be a JPEG, PNG or WebP image, or an MP4 or MOV video.")]
    UnsupportedFormat,
    #[error("HEIC and AVIF images are not supported; convert the image to JPEG.")]
    HeifImage,
    #[error("The image exceeds {MAX_IMAGE_BYTES} bytes.")]
    ImageTooLarge,
    #[error("The image exceeds {MAX_IMAGE_PIXELS} pixels or the decoder's memory limit.")]
    TooManyPixels,
    #[error("The video exceeds {MAX_VIDEO_BYTES} bytes.")]
    VideoTooLarge,
    #[error("Videos must be {MAX_VIDEO_SECONDS} s or shorter.")]
    VideoTooLong,
    #[error("The file cannot be read: {0}.")]
    Unreadable(String),
    /// The server's temporary file failed; the upload itself may be valid.
    #[error(transparent)]
    Io(#[from] std::io::Error),
}

impl Rejection {
    pub fn unreadable(cause: impl ToString) -> Self {
        Self::Unreadable(cause.to_string())
    }
}
