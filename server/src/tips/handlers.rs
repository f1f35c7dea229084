use actix_web::{get, web};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use validator::Validate;

use super::model::{Locale, TipList};
use super::queries;
use crate::error::ApiResult;
use crate::extract::ValidQuery;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct TipQuery {
    /// The highest version that the client holds. Without it, all articles are returned.
    since: Option<u32>,
    /// Defaults to `en`.
    #[param(inline)]
    locale: Option<Locale>,
}

/// Lists the articles whose version is above `since`.
#[utoipa::path(tag = "tips", params(TipQuery), responses((status = OK, body = TipList)))]
#[get("/tips")]
pub async fn list_tips(
    pool: web::Data<PgPool>,
    ValidQuery(query): ValidQuery<TipQuery>,
) -> ApiResult<web::Json<TipList>> {
    let since_version = query.since.unwrap_or_default().into();
    let items =
        queries::list_articles(&pool, query.locale.unwrap_or_default(), since_version).await?;
    Ok(web::Json(TipList { items }))
}
