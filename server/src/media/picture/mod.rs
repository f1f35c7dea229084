//! Turns an uploaded image into an upright JPEG. Only pixels and the colour profile are carried
//! over, so no location metadata survives in any form.

mod decode;
mod jpeg_segments;

use fast_image_resize::images::{TypedImage, TypedImageRef};
use fast_image_resize::pixels::U8x3;
use fast_image_resize::{FilterType, ResizeAlg, ResizeOptions, Resizer};
use image::metadata::Orientation;
use image::{DynamicImage, ImageFormat, RgbImage};
use jpeg_encoder::{ColorType, Encoder, SamplingFactor};

use super::rejection::Rejection;

const JPEG_QUALITY: u8 = 82;
/// A JPEG that is less compressed than this is encoded again, to keep downloads small.
const MAX_REUSED_BITS_PER_PIXEL: usize = 4;

/// Upright RGB pixels.
pub struct Picture {
    pixels: RgbImage,
    icc_profile: Option<Vec<u8>>,
    /// The upload without its metadata, if it already is a compact JPEG of exactly `pixels`.
    /// The app sends such files, and a second compression would cost time and detail.
    reusable_jpeg: Option<Vec<u8>>,
}

impl Picture {
    /// Decodes `bytes` and reduces the longest side to at most `max_side` pixels.
    pub fn decode(bytes: &[u8], format: ImageFormat, max_side: u32) -> Result<Self, Rejection> {
        let stripped_jpeg = (format == ImageFormat::Jpeg)
            .then(|| jpeg_segments::strip_metadata(bytes))
            .transpose()?;
        let decoded = decode::decode_image(bytes, format)?;
        let (width, height) = decoded.pixels.dimensions();
        let is_unchanged =
            width.max(height) <= max_side && decoded.orientation == Orientation::NoTransforms;
        let max_reused_bytes = width as usize * height as usize * MAX_REUSED_BITS_PER_PIXEL / 8;

        // Rotating after the reduction moves fewer pixels.
        let mut image = DynamicImage::from(reduce_pixels(decoded.pixels, max_side)?);
        image.apply_orientation(decoded.orientation);
        Ok(Self {
            pixels: image.into_rgb8(),
            icc_profile: decoded.icc_profile,
            reusable_jpeg: stripped_jpeg
                .filter(|jpeg| is_unchanged && jpeg.len() <= max_reused_bytes),
        })
    }

    pub fn reduce(self, max_side: u32) -> Result<Self, Rejection> {
        Ok(Self {
            pixels: reduce_pixels(self.pixels, max_side)?,
            reusable_jpeg: None,
            ..self
        })
    }

    pub fn get_dimensions(&self) -> (u32, u32) {
        self.pixels.dimensions()
    }

    pub fn encode_jpeg(&self) -> Result<Vec<u8>, Rejection> {
        if let Some(jpeg) = &self.reusable_jpeg {
            return Ok(jpeg.clone());
        }
        let mut bytes = Vec::new();
        let mut encoder = Encoder::new(&mut bytes, JPEG_QUALITY);
        encoder.set_sampling_factor(SamplingFactor::R_4_2_0);
        if let Some(profile) = &self.icc_profile {
            encoder
                .add_icc_profile(profile)
                .map_err(Rejection::unreadable)?;
        }
        let (width, height) = self.get_dimensions();
        encoder
            .encode(&self.pixels, width as u16, height as u16, ColorType::Rgb)
            .map_err(Rejection::unreadable)?;
        Ok(bytes)
    }
}

fn reduce_pixels(source: RgbImage, max_side: u32) -> Result<RgbImage, Rejection> {
    let (width, height) = source.dimensions();
    let scale = f64::from(max_side) / f64::from(width.max(height));
    if scale >= 1.0 {
        return Ok(source);
    }
    let scale_side = |side: u32| ((f64::from(side) * scale).round() as u32).max(1);
    let mut reduced = RgbImage::new(scale_side(width), scale_side(height));

    let source_view = TypedImageRef::<U8x3>::from_buffer(width, height, &source)
        .map_err(Rejection::unreadable)?;
    let mut reduced_view =
        TypedImage::<U8x3>::from_buffer(reduced.width(), reduced.height(), &mut reduced)
            .map_err(Rejection::unreadable)?;
    let options = ResizeOptions::new().resize_alg(ResizeAlg::Convolution(FilterType::CatmullRom));
    Resizer::new()
        .resize_typed(&source_view, &mut reduced_view, &options)
        .map_err(Rejection::unreadable)?;
    Ok(reduced)
}
