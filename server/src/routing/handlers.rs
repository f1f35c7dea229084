use actix_web::{get, web};

use super::RouteService;
use super::model::{RouteQuery, RouteResponse};
use crate::error::ApiResult;
use crate::extract::ValidQuery;

/// Finds the fastest route under current traffic that stays outside warning areas where it can.
///
/// Status 422 has the code `no_road_graph` before the first import, `outside_road_graph` when a
/// point is more than 1 km from a usable road, and `no_route` when nothing connects the points.
#[utoipa::path(
    tag = "routing",
    params(RouteQuery),
    responses((status = OK, description = "The route", body = RouteResponse))
)]
#[get("/route")]
pub async fn get_route(
    service: web::Data<RouteService>,
    ValidQuery(query): ValidQuery<RouteQuery>,
) -> ApiResult<web::Json<RouteResponse>> {
    Ok(web::Json(service.find_route(query).await?))
}
