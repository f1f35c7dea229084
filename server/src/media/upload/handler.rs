use actix_multipart::Multipart;
use actix_web::http::header::ContentLength;
use actix_web::{HttpMessage, HttpRequest, HttpResponse, post, web};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::UploadRequest;
use crate::accounts::CurrentUser;
use crate::contributions::ensure_shelter_visible;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;
use crate::media::limits::{MAX_IMAGE_BYTES, MAX_VIDEO_BYTES};
use crate::media::model::MediaItem;
use crate::media::rejection::Rejection;
use crate::media::{MediaService, errors};

/// The largest video, its poster and the multipart framing.
const MAX_BODY_BYTES: u64 = MAX_VIDEO_BYTES + MAX_IMAGE_BYTES + 64 * 1024;

#[derive(Deserialize, Validate, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct UploadQuery {
    shelter_id: Uuid,
    /// Chosen by the client for the items that the user adds together; at most 10 share one.
    /// Without it, the account's uploads to this shelter in the last 10 minutes form the session.
    upload_session_id: Option<Uuid>,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the body, which the handler reads as a stream"
)]
pub struct MediaUploadForm {
    /// A JPEG, PNG or WebP image of up to 10 MB and 52 megapixels, or an MP4 or MOV video of up
    /// to 100 MB and 60 s.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
    /// For a video, the image that its thumbnail is made from.
    #[schema(value_type = Option<String>, format = Binary, nullable = false)]
    poster: Option<Vec<u8>>,
}

/// Add an image or video to a shelter. Location metadata is removed before the file is stored.
#[utoipa::path(
    tag = "media",
    params(
        UploadQuery,
        ("Idempotency-Key" = Option<Uuid>, Header, nullable = false, description = "A retry with the same key returns the first result."),
    ),
    request_body(content = MediaUploadForm, content_type = "multipart/form-data"),
    security(("session" = [])),
    responses((status = CREATED, body = MediaItem)),
)]
#[post("/media")]
pub async fn upload_media(
    user: CurrentUser,
    ValidQuery(query): ValidQuery<UploadQuery>,
    request: HttpRequest,
    body: Multipart,
    service: web::Data<MediaService>,
) -> ApiResult<HttpResponse> {
    if request
        .get_header::<ContentLength>()
        .is_some_and(|length| length.0 as u64 > MAX_BODY_BYTES)
    {
        return Err(Rejection::VideoTooLarge.into());
    }
    let upload_request = UploadRequest {
        owner_id: user.id,
        shelter_id: query.shelter_id,
        idempotency_key: parse_idempotency_key(&request)?,
        upload_session_id: query.upload_session_id,
    };
    ensure_shelter_visible(&service.pool, query.shelter_id, Some(&user)).await?;
    let id = service
        .uploader
        .process_upload(&upload_request, body)
        .await?;
    let item = service
        .find_media_by_ids(&[id])
        .await?
        .pop()
        .ok_or_else(errors::media_not_found)?;
    Ok(HttpResponse::Created().json(item))
}

fn parse_idempotency_key(request: &HttpRequest) -> ApiResult<Option<Uuid>> {
    let key = request
        .headers()
        .get("Idempotency-Key")
        .map(|value| Uuid::try_parse_ascii(value.as_bytes()));
    key.transpose()
        .map_err(|_| ApiError::invalid_field("Idempotency-Key", "value must be a UUID"))
}
