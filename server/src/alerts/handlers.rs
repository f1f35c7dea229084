use actix_web::{get, web};
use geo::Point;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use validator::Validate;

use super::model::{AlertDetail, AlertList};
use super::{AlertService, coverage, errors, queries};
use crate::coordinates::{Latitude, Longitude};
use crate::error::ApiResult;
use crate::extract::ValidQuery;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct AlertQuery {
    lat: Latitude,
    lon: Longitude,
}

/// Lists the active alerts at a point. Fails with `outside_coverage` outside the USA.
#[utoipa::path(tag = "alerts", params(AlertQuery), responses((status = OK, body = AlertList)))]
#[get("/alerts")]
pub async fn list_alerts(
    service: web::Data<AlertService>,
    ValidQuery(query): ValidQuery<AlertQuery>,
) -> ApiResult<web::Json<AlertList>> {
    let point = Point::new(query.lon.degrees(), query.lat.degrees());
    if !coverage::is_in_coverage(point) {
        return Err(errors::outside_coverage());
    }
    Ok(web::Json(service.list_alerts(point).await?))
}

/// Returns an alert, or the active update that has replaced it.
#[utoipa::path(
    tag = "alerts",
    params(("id" = String, Path, description = "The NWS message id")),
    responses((status = OK, body = AlertDetail))
)]
#[get("/alerts/{id}")]
pub async fn get_alert(
    pool: web::Data<PgPool>,
    id: web::Path<String>,
) -> ApiResult<web::Json<AlertDetail>> {
    let detail = queries::find_alert_detail(&pool, &id).await?;
    detail.map(web::Json).ok_or_else(errors::alert_not_found)
}
