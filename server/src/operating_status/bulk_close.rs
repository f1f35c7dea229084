//! Closing many shelters at the end of an event.

use actix_web::{get, post, web};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::model::OpenShelter;
use super::queries;
use crate::accounts::Moderator;
use crate::contributions::text::deserialize_optional;
use crate::coordinates::{Latitude, Longitude};
use crate::error::ApiResult;
use crate::extract::{ValidJson, ValidQuery};

const MAX_SHELTER_COUNT: u16 = 500;

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct OpenShelterQuery {
    #[param(nullable = false)]
    lat: Option<Latitude>,
    #[param(nullable = false)]
    lon: Option<Longitude>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpenShelterList {
    items: Vec<OpenShelter>,
    /// More shelters are open than one request can close.
    is_truncated: bool,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct BulkCloseInput {
    #[validate(length(min = 1, max = 500))]
    #[schema(min_items = 1, max_items = 500)]
    shelter_ids: Vec<Uuid>,
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    reason: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkCloseResult {
    /// Excludes shelters that were already closed or no longer exist.
    closed_count: u64,
}

/// Lists up to 500 shelters that were last reported open or full, nearest first if a point is given.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(OpenShelterQuery),
    responses((status = OK, body = OpenShelterList)),
)]
#[get("/moderation/open-shelters")]
pub async fn list_open_shelters(
    pool: web::Data<PgPool>,
    _: Moderator,
    ValidQuery(query): ValidQuery<OpenShelterQuery>,
) -> ApiResult<web::Json<OpenShelterList>> {
    let (lat, lon) = (
        query.lat.map(Latitude::degrees),
        query.lon.map(Longitude::degrees),
    );
    let mut items =
        queries::list_open_shelters(&pool, lat, lon, i64::from(MAX_SHELTER_COUNT) + 1).await?;
    let is_truncated = items.len() > usize::from(MAX_SHELTER_COUNT);
    items.truncate(MAX_SHELTER_COUNT.into());
    Ok(web::Json(OpenShelterList {
        items,
        is_truncated,
    }))
}

/// Sets the operating status of many shelters to closed. Their verification is unchanged.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    request_body = BulkCloseInput,
    responses((status = OK, body = BulkCloseResult)),
)]
#[post("/moderation/close-shelters")]
pub async fn close_shelters(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    ValidJson(input): ValidJson<BulkCloseInput>,
) -> ApiResult<web::Json<BulkCloseResult>> {
    let closed_count = queries::close_shelters(
        &pool,
        &input.shelter_ids,
        moderator.id,
        input.reason.as_deref(),
    )
    .await?;
    Ok(web::Json(BulkCloseResult { closed_count }))
}
