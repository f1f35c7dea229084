//! Media rows and uploads.

use std::io::Cursor;

use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use super::accounts::TestUser;
use super::{ApiClient, RequestExt};

/// Inserts an image row that has no stored files.
pub async fn insert_media(pool: &PgPool, shelter_id: Uuid, owner_id: Uuid) -> Uuid {
    sqlx::query_scalar(
        "INSERT INTO media (shelter_id, owner_id, kind, content_type, storage_path, byte_count,
                            thumbnail_path, thumbnail_byte_count, width, height)
         VALUES ($1, $2, 'image', 'image/jpeg', gen_random_uuid(), 1, gen_random_uuid(), 1, 64, 48)
         RETURNING id",
    )
    .bind(shelter_id)
    .bind(owner_id)
    .fetch_one(pool)
    .await
    .unwrap()
}

/// An image whose left half is red and whose right half is blue.
pub fn create_image(width: u32, height: u32) -> DynamicImage {
    RgbImage::from_fn(width, height, |x, _| {
        if x < width / 2 {
            Rgb([255, 0, 0])
        } else {
            Rgb([0, 0, 255])
        }
    })
    .into()
}

pub fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn create_jpeg() -> Vec<u8> {
    encode_image(&create_image(64, 48), ImageFormat::Jpeg)
}

/// The body of `POST /media` with `bytes` as its file.
pub fn create_upload_form(bytes: Vec<u8>) -> Form {
    Form::new().part("file", Part::bytes(bytes).file_name("upload"))
}

/// `POST /media` without its body.
pub fn prepare_upload(client: &ApiClient, user: &TestUser, shelter_id: Uuid) -> RequestBuilder {
    client
        .post(&format!("/media?shelterId={shelter_id}"))
        .bearer_auth(&user.token)
}

/// Uploads a small JPEG and returns the media item.
pub async fn upload_image(client: &ApiClient, user: &TestUser, shelter_id: Uuid) -> Value {
    prepare_upload(client, user, shelter_id)
        .multipart(create_upload_form(create_jpeg()))
        .expect_status(201)
        .await
}
