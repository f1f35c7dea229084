use actix_web::{get, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{FeedItemKind, FeedPage};
use super::queries;
use crate::accounts::OptionalUser;
use crate::error::ApiResult;
use crate::extract::ValidQuery;
use crate::media::MediaService;
use crate::pagination::{PageQuery, SortKey, take_next_cursor};

/// Lists community shelters, media and ratings, newest first.
#[utoipa::path(
    tag = "feed",
    security((), ("session" = [])),
    params(PageQuery),
    responses((status = OK, body = FeedPage)),
)]
#[get("/feed")]
pub async fn list_feed(
    pool: web::Data<PgPool>,
    media_service: web::Data<MediaService>,
    OptionalUser(viewer): OptionalUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<FeedPage>> {
    let mut items = queries::list_feed_items(&pool, viewer.map(|user| user.id), &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));

    let media_ids: Vec<Uuid> = items
        .iter()
        .filter(|item| item.kind == FeedItemKind::Media)
        .map(|item| item.id)
        .collect();
    let media_items = media_service.find_media_by_ids(&media_ids).await?;
    for item in &mut items {
        item.media = media_items
            .iter()
            .find(|media| media.id == item.id)
            .cloned();
    }
    // A media item can be deleted between the two queries.
    items.retain(|item| item.kind != FeedItemKind::Media || item.media.is_some());
    Ok(web::Json(FeedPage { items, next_cursor }))
}
