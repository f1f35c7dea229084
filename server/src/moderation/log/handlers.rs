use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::{LoggedAction, list_log};
use crate::accounts::Moderator;
use crate::error::ApiResult;
use crate::extract::ValidQuery;
use crate::pagination::{PageQuery, SortKey, take_next_cursor};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ModerationLogPage {
    items: Vec<LoggedAction>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// Lists every moderation action, newest first.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(PageQuery),
    responses((status = OK, body = ModerationLogPage)),
)]
#[get("/moderation/log")]
pub async fn list_moderation_log(
    pool: web::Data<PgPool>,
    _: Moderator,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<ModerationLogPage>> {
    let mut items = list_log(&pool, None, &page).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| SortKey(item.created_at, item.id));
    Ok(web::Json(ModerationLogPage { items, next_cursor }))
}
