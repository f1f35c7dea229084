//! Listing and deleting media.

use actix_web::{HttpResponse, delete, get, web};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::model::MediaItem;
use super::{MediaService, errors, queries};
use crate::accounts::{CurrentUser, OptionalUser};
use crate::contributions::ensure_shelter_visible;
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;
use crate::pagination::{PageQuery, SortKey, take_next_cursor};

const DEFAULT_PAGE_SIZE: u8 = 30;

/// A [`PageQuery`] whose default `limit` is larger.
#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MediaPageQuery {
    cursor: Option<String>,
    #[validate(range(min = 1, max = 100))]
    #[param(minimum = 1, maximum = 100, default = 30)]
    limit: Option<u8>,
}

impl From<MediaPageQuery> for PageQuery {
    fn from(query: MediaPageQuery) -> Self {
        Self {
            cursor: query.cursor,
            limit: query.limit.or(Some(DEFAULT_PAGE_SIZE)),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaPage {
    items: Vec<MediaItem>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// List the media of a shelter, newest first.
#[utoipa::path(
    tag = "media",
    params(MediaPageQuery),
    security((), ("session" = [])),
    responses((status = OK, body = MediaPage)),
)]
#[get("/shelters/{id}/media")]
pub async fn list_shelter_media(
    id: web::Path<Uuid>,
    ValidQuery(query): ValidQuery<MediaPageQuery>,
    OptionalUser(viewer): OptionalUser,
    service: web::Data<MediaService>,
) -> ApiResult<web::Json<MediaPage>> {
    ensure_shelter_visible(&service.pool, *id, viewer.as_ref()).await?;
    let page = PageQuery::from(query);
    let viewer_id = viewer.map(|user| user.id);
    let mut keys = queries::list_sort_keys(&service.pool, *id, viewer_id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut keys, |key| *key);
    let ids: Vec<Uuid> = keys.iter().map(|SortKey(_, id)| *id).collect();
    Ok(web::Json(MediaPage {
        items: service.find_media_by_ids(&ids).await?,
        next_cursor,
    }))
}

/// Delete a media item as its uploader. Moderators use the audited operation under `/moderation`.
#[utoipa::path(tag = "media", security(("session" = [])), responses((status = NO_CONTENT)))]
#[delete("/media/{id}")]
pub async fn delete_media(
    id: web::Path<Uuid>,
    user: CurrentUser,
    service: web::Data<MediaService>,
) -> ApiResult<HttpResponse> {
    let row = queries::find_row(&service.pool, *id)
        .await?
        .ok_or_else(errors::media_not_found)?;
    if row.owner_id != user.id {
        ensure_shelter_visible(&service.pool, row.shelter_id, Some(&user)).await?;
        return Err(ApiError::forbidden(
            "only the uploader can delete a media item",
        ));
    }
    queries::delete_row(&service.pool, row.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
