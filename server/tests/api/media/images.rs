use image::codecs::jpeg::JpegDecoder;
use image::{DynamicImage, GenericImageView, ImageDecoder, ImageFormat, RgbaImage};
use jpeg_encoder::{ColorType, Encoder};
use reqwest::multipart::{Form, Part};
use serde_json::json;

use super::fixture::{MediaFixture, contains_bytes, download_file};
use super::mp4::{LOCATION, encode_box};
use crate::support::RequestExt;
use crate::support::media::{create_image, create_jpeg, encode_image};

/// A big-endian TIFF header and one entry: orientation 6, a quarter turn clockwise.
const ROTATED_EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

/// Encodes the 64 x 48 test image after `add_metadata` has configured the encoder.
fn create_jpeg_with(add_metadata: impl FnOnce(&mut Encoder<&mut Vec<u8>>)) -> Vec<u8> {
    let mut bytes = Vec::new();
    let mut encoder = Encoder::new(&mut bytes, 90);
    add_metadata(&mut encoder);
    encoder
        .encode(create_image(64, 48).as_bytes(), 64, 48, ColorType::Rgb)
        .unwrap();
    bytes
}

async fn upload_and_download(bytes: Vec<u8>) -> Vec<u8> {
    let fixture = MediaFixture::create(&[]).await;
    download_file(&fixture.app, &fixture.upload_file(bytes).await["url"]).await
}

fn decode_jpeg(bytes: &[u8]) -> DynamicImage {
    image::load_from_memory_with_format(bytes, ImageFormat::Jpeg).unwrap()
}

#[tokio::test]
async fn the_type_comes_from_the_bytes_rather_than_the_declaration() {
    let fixture = MediaFixture::create(&[]).await;

    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let part = Part::bytes(encode_image(&create_image(64, 48), format))
            .file_name("clip.mp4")
            .mime_str("video/mp4")
            .unwrap();
        let item = fixture
            .prepare_request()
            .multipart(Form::new().part("file", part))
            .expect_status(201)
            .await;
        assert_eq!(
            json!([item["kind"], item["width"], item["height"]]),
            json!(["image", 64, 48])
        );
    }
}

#[tokio::test]
async fn a_large_image_is_reduced_and_gets_a_thumbnail() {
    let fixture = MediaFixture::create(&[]).await;

    let item = fixture
        .upload_file(encode_image(&create_image(4096, 256), ImageFormat::Png))
        .await;

    assert_eq!(json!([item["width"], item["height"]]), json!([2048, 128]));
    assert_eq!(
        decode_jpeg(&download_file(&fixture.app, &item["url"]).await).dimensions(),
        (2048, 128)
    );
    assert_eq!(
        decode_jpeg(&download_file(&fixture.app, &item["thumbnailUrl"]).await).dimensions(),
        (480, 30)
    );
}

#[tokio::test]
async fn the_exif_orientation_is_applied() {
    let original = create_jpeg_with(|encoder| encoder.add_exif_metadata(ROTATED_EXIF).unwrap());

    let stored = decode_jpeg(&upload_and_download(original).await);

    assert_eq!(stored.dimensions(), (48, 64));
    assert!(
        stored.get_pixel(24, 4)[0] > 200,
        "the red left half must be on top"
    );
}

#[tokio::test]
async fn the_location_is_removed_from_exif_xmp_and_trailing_data() {
    let mut original = create_jpeg_with(|encoder| {
        encoder
            .add_exif_metadata(&[ROTATED_EXIF, LOCATION].concat())
            .unwrap();
        encoder
            .add_app_segment(1, [b"http://ns.adobe.com/xap/1.0/\0", LOCATION].concat())
            .unwrap();
    });
    original.extend(LOCATION);

    assert!(!contains_bytes(
        &upload_and_download(original).await,
        LOCATION
    ));
}

#[tokio::test]
async fn a_compact_upright_jpeg_loses_its_location_and_is_not_compressed_again() {
    let mut tagged = create_jpeg_with(|encoder| encoder.add_exif_metadata(LOCATION).unwrap());
    tagged.extend(LOCATION);

    assert_eq!(upload_and_download(tagged).await, create_jpeg_with(|_| ()));
}

#[tokio::test]
async fn the_colour_profile_survives_a_new_encoding() {
    let profile = [[0; 16].as_slice(), b"RGB ", &[0; 108]].concat();
    let original = create_jpeg_with(|encoder| {
        encoder.add_icc_profile(&profile).unwrap();
        encoder.add_exif_metadata(ROTATED_EXIF).unwrap();
    });

    let stored = upload_and_download(original).await;

    assert_eq!(
        JpegDecoder::new(std::io::Cursor::new(stored))
            .unwrap()
            .icc_profile()
            .unwrap(),
        Some(profile)
    );
}

#[tokio::test]
async fn transparency_becomes_white() {
    let original = encode_image(&RgbaImage::new(16, 16).into(), ImageFormat::Png);

    assert_eq!(
        decode_jpeg(&upload_and_download(original).await)
            .get_pixel(8, 8)
            .0,
        [255; 4]
    );
}

#[tokio::test]
async fn an_image_of_10_megabytes_is_the_largest_accepted() {
    let fixture = MediaFixture::create(&[]).await;
    let mut bytes = create_jpeg();

    bytes.resize(10 * 1024 * 1024, 0);
    fixture.upload_file(bytes.clone()).await;

    bytes.push(0);
    fixture
        .prepare_file(bytes)
        .expect_problem(413, "image_too_large")
        .await;
}

#[tokio::test]
async fn a_header_that_declares_too_many_pixels_is_refused() {
    let fixture = MediaFixture::create(&[]).await;
    let mut bytes = create_jpeg();
    let frame_header = bytes
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();

    bytes[frame_header + 5..frame_header + 9]
        .copy_from_slice(&[10_000_u16.to_be_bytes(); 2].concat());

    fixture
        .prepare_file(bytes)
        .expect_problem(422, "image_too_many_pixels")
        .await;
}

#[tokio::test]
async fn a_truncated_image_is_refused() {
    let fixture = MediaFixture::create(&[]).await;

    for mut bytes in [
        create_jpeg(),
        encode_image(&create_image(64, 48), ImageFormat::Png),
        Vec::new(),
    ] {
        bytes.truncate(bytes.len().saturating_sub(40));
        fixture
            .prepare_file(bytes)
            .expect_problem(422, "unreadable_media")
            .await;
    }
}

#[tokio::test]
async fn another_format_is_refused() {
    let fixture = MediaFixture::create(&[]).await;

    for bytes in [
        b"<svg><script/></svg>".to_vec(),
        b"GIF89a and pixels".to_vec(),
        encode_box(b"ftyp", &[b"heic"]),
    ] {
        fixture
            .prepare_file(bytes)
            .expect_problem(415, "unsupported_media")
            .await;
    }
}

#[tokio::test]
async fn a_body_without_exactly_one_file_is_refused() {
    let fixture = MediaFixture::create(&[]).await;
    let add_part = |form: Form, name| form.part(name, Part::bytes(create_jpeg()));

    for form in [
        add_part(Form::new(), "poster"),
        add_part(add_part(Form::new(), "file"), "file"),
    ] {
        fixture
            .prepare_request()
            .multipart(form)
            .expect_problem(422, "invalid_request")
            .await;
    }
    fixture
        .prepare_request()
        .json(&json!({}))
        .expect_problem(400, "malformed_body")
        .await;
}
