use actix_web::{get, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{
    OwnMedia, OwnMediaPage, OwnNoticePage, OwnRatingPage, OwnReportPage, OwnShelterPage,
};
use super::queries;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::extract::ValidQuery;
use crate::media::MediaService;
use crate::pagination::{PageQuery, SortKey, take_next_cursor};

/// Lists the caller's shelters, including hidden ones.
#[utoipa::path(
    tag = "contributions",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = OwnShelterPage)),
)]
#[get("/contributions/shelters")]
pub async fn list_own_shelters(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<OwnShelterPage>> {
    let mut items = queries::list_shelters(&pool, user.id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));
    Ok(web::Json(OwnShelterPage { items, next_cursor }))
}

/// Lists the caller's photos and videos.
#[utoipa::path(
    tag = "contributions",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = OwnMediaPage)),
)]
#[get("/contributions/media")]
pub async fn list_own_media(
    pool: web::Data<PgPool>,
    media_service: web::Data<MediaService>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<OwnMediaPage>> {
    let mut rows = queries::list_media(&pool, user.id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut rows, |row| SortKey(row.created_at, row.id));
    let media_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let media_items = media_service.find_media_by_ids(&media_ids).await?;
    let items = rows
        .into_iter()
        .filter_map(|row| {
            Some(OwnMedia {
                media: media_items.iter().find(|media| media.id == row.id)?.clone(),
                shelter_name: row.shelter_name,
                shelter_status: row.shelter_status,
            })
        })
        .collect();
    Ok(web::Json(OwnMediaPage { items, next_cursor }))
}

/// Lists the caller's ratings.
#[utoipa::path(
    tag = "contributions",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = OwnRatingPage)),
)]
#[get("/contributions/ratings")]
pub async fn list_own_ratings(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<OwnRatingPage>> {
    let mut items = queries::list_ratings(&pool, user.id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));
    Ok(web::Json(OwnRatingPage { items, next_cursor }))
}

/// Lists the caller's reports.
#[utoipa::path(
    tag = "contributions",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = OwnReportPage)),
)]
#[get("/contributions/reports")]
pub async fn list_own_reports(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<OwnReportPage>> {
    let mut items = queries::list_reports(&pool, user.id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));
    Ok(web::Json(OwnReportPage { items, next_cursor }))
}

/// Lists what moderators did to the caller's content and account, with their reasons.
#[utoipa::path(
    tag = "contributions",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = OwnNoticePage)),
)]
#[get("/contributions/notices")]
pub async fn list_own_notices(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<OwnNoticePage>> {
    let mut items = queries::list_notices(&pool, user.id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));
    Ok(web::Json(OwnNoticePage { items, next_cursor }))
}
