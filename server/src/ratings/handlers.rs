use actix_web::http::StatusCode;
use actix_web::{HttpResponse, delete, get, post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{RatingInput, RatingPage, SavedRating};
use super::queries;
use crate::accounts::{CurrentUser, OptionalUser};
use crate::contributions::{
    QuotaKind, consume_quota, ensure_shelter_visible, lock_public_shelter, lock_shelter,
};
use crate::error::{ApiError, ApiResult};
use crate::extract::{ValidJson, ValidQuery};
use crate::pagination::{PageQuery, SortKey, take_next_cursor};

/// Lists a shelter's ratings, newest first.
#[utoipa::path(
    tag = "ratings",
    security((), ("session" = [])),
    params(("id" = Uuid, Path), PageQuery),
    responses((status = OK, body = RatingPage)),
)]
#[get("/shelters/{id}/ratings")]
pub async fn list_ratings(
    pool: web::Data<PgPool>,
    OptionalUser(viewer): OptionalUser,
    id: web::Path<Uuid>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<RatingPage>> {
    ensure_shelter_visible(&pool, *id, viewer.as_ref()).await?;
    let viewer_id = viewer.map(|user| user.id);
    let mut items = queries::list_ratings(&pool, *id, viewer_id, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |rating| {
        SortKey(rating.created_at, rating.id)
    });
    let own_rating = match viewer_id {
        Some(user_id) => queries::find_user_rating(&pool, *id, user_id).await?,
        None => None,
    };
    Ok(web::Json(RatingPage {
        items,
        next_cursor,
        own_rating,
    }))
}

/// Rates another user's shelter. Rating again replaces the caller's stars and comment.
#[utoipa::path(
    tag = "ratings",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = RatingInput,
    responses((status = OK, body = SavedRating)),
)]
#[post("/shelters/{id}/ratings")]
pub async fn rate_shelter(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(rating): ValidJson<RatingInput>,
) -> ApiResult<web::Json<SavedRating>> {
    let mut transaction = pool.begin().await?;
    consume_quota(&mut transaction, &user, QuotaKind::Rating).await?;
    let shelter = lock_public_shelter(&mut transaction, *id, &user).await?;
    if shelter.is_owned_by(&user) {
        return Err(ApiError::new(
            StatusCode::FORBIDDEN,
            "own_shelter",
            format!("the owner cannot rate shelter {id}"),
        ));
    }
    let saved = queries::upsert_rating(&mut transaction, shelter.id, user.id, &rating).await?;
    transaction.commit().await?;
    Ok(web::Json(saved))
}

/// Deletes one of the caller's ratings.
#[utoipa::path(
    tag = "ratings",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
#[delete("/ratings/{id}")]
pub async fn delete_rating(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let shelter_id = queries::find_rated_shelter_id(&mut transaction, *id, user.id)
        .await?
        .ok_or_else(|| ApiError::not_found(format!("the caller has no rating {id}")))?;
    lock_shelter(&mut transaction, shelter_id).await?;
    queries::delete_rating(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
