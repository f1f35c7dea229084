//! Serves stored files, with the byte ranges that video players require.

use std::ops::Range;

use actix_web::body::SizedStream;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, ContentRange, ContentRangeSpec, EntityTag, IfNoneMatch};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, ResponseError, get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::model::MediaRow;
use super::{MediaService, errors, queries};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;

/// Private, because a shared cache would keep serving the file after its shelter is hidden.
const CACHE_CONTROL: &str = "private, max-age=86400, immutable";

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FileQuery {
    /// Present in the URLs of a hidden shelter's media.
    token: Option<String>,
}

struct StoredFile<'a> {
    path: &'a str,
    content_type: &'a str,
    length: u64,
}

/// Get the image or video. A `Range` header with one range is honoured.
#[utoipa::path(
    tag = "media_files",
    params(FileQuery),
    responses(
        (status = OK, content(("image/jpeg"), ("video/mp4"), ("video/quicktime"))),
        (status = PARTIAL_CONTENT, content(("image/jpeg"), ("video/mp4"), ("video/quicktime"))),
    ),
)]
#[get("/media/{id}/file")]
pub async fn get_media_file(
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<FileQuery>,
    request: HttpRequest,
    service: web::Data<MediaService>,
) -> ApiResult<HttpResponse> {
    let row = find_readable_row(&service, *id, &query).await?;
    let file = StoredFile {
        path: &row.storage_path,
        content_type: &row.content_type,
        length: row.byte_count as u64,
    };
    serve_file(&service, &request, file).await
}

/// Get a JPEG preview of at most 480 pixels on its longest side.
#[utoipa::path(
    tag = "media_files",
    params(FileQuery),
    responses((status = OK, content_type = "image/jpeg"), (status = PARTIAL_CONTENT, content_type = "image/jpeg")),
)]
#[get("/media/{id}/thumbnail")]
pub async fn get_media_thumbnail(
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<FileQuery>,
    request: HttpRequest,
    service: web::Data<MediaService>,
) -> ApiResult<HttpResponse> {
    let row = find_readable_row(&service, *id, &query).await?;
    let (path, byte_count) = row
        .thumbnail_path
        .zip(row.thumbnail_byte_count)
        .ok_or_else(errors::media_not_found)?;
    serve_file(
        &service,
        &request,
        StoredFile {
            path: &path,
            content_type: "image/jpeg",
            length: byte_count as u64,
        },
    )
    .await
}

async fn find_readable_row(
    service: &MediaService,
    id: Uuid,
    query: &FileQuery,
) -> ApiResult<MediaRow> {
    let row = queries::find_row(&service.pool, id).await?;
    row.filter(|row| service.urls.is_readable(row, query.token.as_deref()))
        .ok_or_else(errors::media_not_found)
}

async fn serve_file(
    service: &MediaService,
    request: &HttpRequest,
    file: StoredFile<'_>,
) -> ApiResult<HttpResponse> {
    // A stored file never changes, so its path identifies its content.
    let etag = EntityTag::new_strong(file.path.to_owned());
    let is_cached = matches!(request.get_header(), Some(IfNoneMatch::Items(tags)) if tags.iter().any(|tag| tag.weak_eq(&etag)));
    let mut response = HttpResponse::Ok();
    response
        .insert_header(header::ETag(etag))
        .insert_header((header::CACHE_CONTROL, CACHE_CONTROL))
        .insert_header((header::ACCEPT_RANGES, "bytes"));
    if is_cached {
        return Ok(response.status(StatusCode::NOT_MODIFIED).finish());
    }

    let range: Range<u64> = match request.get_header() {
        Some(header::Range::Bytes(ranges)) if ranges.len() == 1 => {
            let Some((first, last)) = ranges[0].to_satisfiable_range(file.length) else {
                return reject_range(file.length);
            };
            let spec = ContentRangeSpec::Bytes {
                range: Some((first, last)),
                instance_length: Some(file.length),
            };
            response
                .status(StatusCode::PARTIAL_CONTENT)
                .insert_header(ContentRange(spec));
            first..last + 1
        }
        _ => 0..file.length,
    };
    let chunks = service
        .storage
        .read_range(file.path, range.clone())
        .await
        .map_err(errors::storage_unavailable)?
        .ok_or_else(errors::media_not_found)?;
    Ok(response
        .content_type(file.content_type)
        .body(SizedStream::new(range.end - range.start, chunks)))
}

fn reject_range(file_length: u64) -> ApiResult<HttpResponse> {
    let detail = format!("Range is outside the file's {file_length} bytes");
    let mut response = ApiError::new(
        StatusCode::RANGE_NOT_SATISFIABLE,
        "range_not_satisfiable",
        detail,
    )
    .error_response();
    let content_range = format!("bytes */{file_length}")
        .try_into()
        .map_err(ApiError::internal)?;
    response
        .headers_mut()
        .insert(header::CONTENT_RANGE, content_range);
    Ok(response)
}
