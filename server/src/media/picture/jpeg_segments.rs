//! Removes metadata from a JPEG file without decoding it.

use crate::media::rejection::Rejection;

const START_OF_IMAGE: [u8; 2] = [0xFF, 0xD8];
const END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];
const START_OF_SCAN: [u8; 2] = [0xFF, 0xDA];

/// Returns only the segments that determine the pixels and their colours. Anything after the end
/// marker, such as the video of a motion photo, is dropped.
///
/// This also detects truncation, which the decoder hides by filling the missing rows with grey.
pub fn strip_metadata(jpeg: &[u8]) -> Result<Vec<u8>, Rejection> {
    let truncated = || Rejection::unreadable("the JPEG image is truncated");
    let mut stripped = START_OF_IMAGE.to_vec();
    let mut remaining = jpeg.strip_prefix(&START_OF_IMAGE).ok_or_else(truncated)?;
    let mut is_in_scan = false;
    loop {
        let marker_index = remaining
            .windows(2)
            .position(is_marker)
            .ok_or_else(truncated)?;
        let (preceding_bytes, from_marker) = remaining.split_at(marker_index);
        if is_in_scan {
            stripped.extend(preceding_bytes);
        }
        if from_marker.starts_with(&END_OF_IMAGE) {
            stripped.extend(END_OF_IMAGE);
            return Ok(stripped);
        }
        let segment;
        (segment, remaining) = split_segment(from_marker).ok_or_else(truncated)?;
        if is_needed_for_display(segment) {
            stripped.extend(segment);
        }
        is_in_scan = segment.starts_with(&START_OF_SCAN);
    }
}

/// Excludes the escaped 0xFF, restart markers and padding that occur inside a scan.
fn is_marker(pair: &[u8]) -> bool {
    pair[0] == 0xFF && !matches!(pair[1], 0x00 | 0xD0..=0xD7 | 0xFF)
}

fn split_segment(bytes: &[u8]) -> Option<(&[u8], &[u8])> {
    let [_, _, length_high, length_low] = *bytes.first_chunk()?;
    bytes.split_at_checked(2 + usize::from(u16::from_be_bytes([length_high, length_low])))
}

fn is_needed_for_display(segment: &[u8]) -> bool {
    let payload = segment.get(4..).unwrap_or_default();
    match segment[1] {
        // Frame headers, tables and scans.
        0xC0..=0xDF => true,
        // A JFIF header is longer than 14 bytes when it embeds a thumbnail.
        0xE0 => payload.starts_with(b"JFIF\0") && payload.len() == 14,
        0xE2 => payload.starts_with(b"ICC_PROFILE\0"),
        // Names the colour transform.
        0xEE => payload.starts_with(b"Adobe"),
        _ => false,
    }
}

#[cfg(test)]
mod tests {
    use jpeg_encoder::{ColorType, Encoder};
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn encode_jpeg(
        pixels: &[u8],
        is_progressive: bool,
        exif: Option<&[u8]>,
    ) -> anyhow::Result<Vec<u8>> {
        let mut bytes = Vec::new();
        let mut encoder = Encoder::new(&mut bytes, 100);
        encoder.set_progressive(is_progressive);
        encoder.set_restart_interval(1);
        if let Some(exif) = exif {
            encoder.add_exif_metadata(exif)?;
        }
        encoder.encode(pixels, 16, 16, ColorType::Rgb)?;
        Ok(bytes)
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn the_result_equals_the_file_without_metadata(
            pixels in prop::collection::vec(any::<u8>(), 16 * 16 * 3),
            is_progressive: bool,
            metadata in prop::collection::vec(prop::sample::select(&[0xFF_u8, 0xD9, 0xDA, 0]), 0..40),
        ) {
            let tagged = encode_jpeg(&pixels, is_progressive, Some(&metadata)).expect("valid pixels");
            let expected = encode_jpeg(&pixels, is_progressive, None).ok();
            prop_assert_eq!(strip_metadata(&[tagged, metadata].concat()).ok(), expected);
        }

        #[test]
        fn every_truncation_is_detected(is_progressive: bool, cut: prop::sample::Index) {
            let jpeg = encode_jpeg(&[90; 16 * 16 * 3], is_progressive, Some(&END_OF_IMAGE)).expect("valid pixels");
            prop_assert!(strip_metadata(&jpeg[..cut.index(jpeg.len())]).is_err());
        }
    }
}
