//! Decodes an upload to 8-bit RGB within the pixel and memory limits.

use std::io::Cursor;

use image::metadata::Orientation;
use image::{
    DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, Limits, Rgb, RgbImage,
};

use crate::media::limits::MAX_IMAGE_PIXELS;
use crate::media::rejection::Rejection;

/// The largest image at 4 bytes per pixel.
const MAX_DECODED_BYTES: u64 = MAX_IMAGE_PIXELS * 4;

pub struct DecodedImage {
    /// Not yet rotated by `orientation`.
    pub pixels: RgbImage,
    pub orientation: Orientation,
    /// Phones shoot in Display P3, whose colours look faded without their profile.
    pub icc_profile: Option<Vec<u8>>,
}

pub fn decode_image(bytes: &[u8], format: ImageFormat) -> Result<DecodedImage, Rejection> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits);
    let mut decoder = reader.into_decoder()?;

    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_IMAGE_PIXELS
        || decoder.total_bytes() > MAX_DECODED_BYTES
    {
        return Err(Rejection::TooManyPixels);
    }
    let orientation = decoder.orientation()?;
    // Bytes 16 to 20 of a profile name its colour space, and the output is always RGB.
    let icc_profile = decoder
        .icc_profile()?
        .filter(|profile| profile.get(16..20) == Some(b"RGB "));
    let pixels = flatten_on_white(DynamicImage::from_decoder(decoder)?);
    Ok(DecodedImage {
        pixels,
        orientation,
        icc_profile,
    })
}

/// JPEG has no transparency, and dropping the alpha channel would turn it black.
fn flatten_on_white(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let source = image.into_rgba8();
    RgbImage::from_fn(source.width(), source.height(), |x, y| {
        let [red, green, blue, alpha] = source.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (channel * alpha / 255 + 255 - alpha) as u8))
    })
}

impl From<ImageError> for Rejection {
    fn from(error: ImageError) -> Self {
        match error {
            ImageError::Limits(_) => Self::TooManyPixels,
            _ => Self::unreadable(error),
        }
    }
}
