use actix_web::{HttpResponse, delete, get, put, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::errors::user_not_found;
use crate::contributions::{Author, QuotaKind, consume_quota};
use crate::error::{ApiError, ApiResult};

#[derive(Debug, Serialize, ToSchema)]
pub struct BlockedUserList {
    items: Vec<Author>,
}

/// Lists the users that the caller has blocked.
#[utoipa::path(tag = "blocks", security(("session" = [])), responses((status = OK, body = BlockedUserList)))]
#[get("/blocks")]
pub async fn list_blocked_users(
    pool: web::Data<PgPool>,
    user: CurrentUser,
) -> ApiResult<web::Json<BlockedUserList>> {
    let items = queries::list_blocked_users(&pool, user.id).await?;
    Ok(web::Json(BlockedUserList { items }))
}

/// Leaves a user's entries out of the caller's feed and rating lists.
#[utoipa::path(
    tag = "blocks",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "User id")),
    responses((status = NO_CONTENT)),
)]
#[put("/blocks/{id}")]
pub async fn block_user(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    if *id == user.id {
        return Err(ApiError::invalid_field(
            "id",
            "value must not be the id of the caller",
        ));
    }
    let mut transaction = pool.begin().await?;
    consume_quota(&mut transaction, &user, QuotaKind::Block).await?;
    if !queries::upsert_block(&mut transaction, user.id, *id).await? {
        return Err(user_not_found(*id));
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes a block, if there is one.
#[utoipa::path(
    tag = "blocks",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "User id")),
    responses((status = NO_CONTENT)),
)]
#[delete("/blocks/{id}")]
pub async fn unblock_user(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    queries::delete_block(&pool, user.id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}
