use std::ops::RangeInclusive;

use actix_web::{get, web};
use chrono::DateTime;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::list_queries;
use super::model::{QueueCategory, QueuePage};
use crate::accounts::Moderator;
use crate::error::ApiResult;
use crate::extract::ValidQuery;
use crate::pagination::{PageQuery, SortKey, decode_cursor, take_next_cursor};

/// `all` is everything that awaits a decision, so it excludes `hidden`.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QueueFilter {
    #[default]
    All,
    Reported,
    Pending,
    Hidden,
}

impl QueueFilter {
    fn get_categories(self) -> RangeInclusive<QueueCategory> {
        use QueueCategory::{Disputed, Hidden, Pending, Reported};
        match self {
            Self::All => Disputed..=Pending,
            Self::Reported => Disputed..=Reported,
            Self::Pending => Pending..=Pending,
            Self::Hidden => Hidden..=Hidden,
        }
    }
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct QueueQuery {
    #[serde(default)]
    #[param(inline)]
    filter: QueueFilter,
}

/// Lists disputed, automatically hidden, reported and then pending shelters, each oldest first.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(QueueQuery, PageQuery),
    responses((status = OK, body = QueuePage)),
)]
#[get("/moderation/queue")]
pub async fn list_moderation_queue(
    pool: web::Data<PgPool>,
    _: Moderator,
    ValidQuery(query): ValidQuery<QueueQuery>,
    ValidQuery(page): ValidQuery<PageQuery>,
) -> ApiResult<web::Json<QueuePage>> {
    let (first_category, last_category) = query.filter.get_categories().into_inner();
    let first_position = (first_category, SortKey(DateTime::UNIX_EPOCH, Uuid::nil()));
    let lower_bound = match &page.cursor {
        Some(cursor) => {
            let (category, key): (QueueCategory, SortKey) = decode_cursor(cursor)?;
            first_position.max((category, key.check_range()?))
        }
        None => first_position,
    };
    let mut items =
        list_queries::list_items(&pool, lower_bound, last_category, page.get_row_limit()).await?;
    let next_cursor = take_next_cursor(&page, &mut items, |item| {
        (item.queue_category, SortKey(item.queued_at, item.id))
    });
    let counts = list_queries::count_items(&pool).await?;
    Ok(web::Json(QueuePage {
        items,
        next_cursor,
        counts,
    }))
}
