use actix_web::{get, web};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;
use validator::Validate;

use super::ShelterService;
use super::errors::shelter_not_found;
use super::filter::ShelterFilter;
use super::nearest::{NearestSearch, find_nearest_page};
use super::pins::list_markers;
use super::queries::{find_shelter, find_survivor_id};
use super::responses::{
    AreaShelterList, NearestShelter, NearestShelterList, Shelter, ShelterPinList,
};
use super::viewport::ViewportQuery;
use crate::accounts::OptionalUser;
use crate::contributions::is_visible;
use crate::coordinates::{Latitude, Longitude};
use crate::database::Pools;
use crate::error::ApiResult;
use crate::extract::ValidQuery;

const DEFAULT_NEAREST_LIMIT: usize = 20;
const DEFAULT_AREA_LIMIT: usize = 500;
const DEFAULT_AREA_RADIUS_KM: f64 = 100.0;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct NearestQuery {
    lat: Latitude,
    lon: Longitude,
    /// In kilometers. Without it, 50 km is searched, then 200 km if that is empty.
    #[param(exclusive_minimum = 0, maximum = 500)]
    radius: Option<f64>,
    #[param(minimum = 1, maximum = 500, default = 20)]
    #[validate(range(min = 1, max = 500))]
    limit: Option<usize>,
    cursor: Option<String>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct AreaQuery {
    lat: Latitude,
    lon: Longitude,
    /// In kilometers.
    #[param(exclusive_minimum = 0, maximum = 500, default = 100)]
    radius: Option<f64>,
    #[param(minimum = 1, maximum = 1000, default = 500)]
    #[validate(range(min = 1, max = 1000))]
    limit: Option<usize>,
    cursor: Option<String>,
}

/// List the nearest public shelters.
#[utoipa::path(tag = "shelters", params(NearestQuery, ShelterFilter), responses((status = OK, body = NearestShelterList)))]
#[get("/shelters")]
pub async fn list_nearest_shelters(
    pools: web::Data<Pools>,
    ValidQuery(query): ValidQuery<NearestQuery>,
    ValidQuery(filter): ValidQuery<ShelterFilter>,
) -> ApiResult<web::Json<NearestShelterList>> {
    let search = NearestSearch {
        lat: query.lat,
        lon: query.lon,
        radius_km: query.radius,
        filter: &filter,
        cursor: query.cursor.as_deref(),
        limit: query.limit.unwrap_or(DEFAULT_NEAREST_LIMIT),
    };
    let page = find_nearest_page(&pools.priority_reads, &search).await?;
    let items = page
        .shelters
        .into_iter()
        .map(|(distance, shelter)| NearestShelter {
            summary: shelter.summary,
            distance_meters: distance.to_meters().round() as u32,
        });
    Ok(web::Json(NearestShelterList {
        items: items.collect(),
        radius_km: page.radius_km,
        next_cursor: page.next_cursor,
    }))
}

/// List the public shelters around a point in full, for the offline cache.
#[utoipa::path(tag = "shelters", params(AreaQuery), responses((status = OK, body = AreaShelterList)))]
#[get("/shelters/area")]
pub async fn list_area_shelters(
    pool: web::Data<PgPool>,
    ValidQuery(query): ValidQuery<AreaQuery>,
) -> ApiResult<web::Json<AreaShelterList>> {
    let search = NearestSearch {
        lat: query.lat,
        lon: query.lon,
        radius_km: Some(query.radius.unwrap_or(DEFAULT_AREA_RADIUS_KM)),
        filter: &ShelterFilter::default(),
        cursor: query.cursor.as_deref(),
        limit: query.limit.unwrap_or(DEFAULT_AREA_LIMIT),
    };
    let page = find_nearest_page(&pool, &search).await?;
    Ok(web::Json(AreaShelterList {
        items: page
            .shelters
            .into_iter()
            .map(|(_, shelter)| shelter)
            .collect(),
        next_cursor: page.next_cursor,
    }))
}

/// List the map markers of a viewport.
#[utoipa::path(tag = "shelters", params(ViewportQuery, ShelterFilter), responses((status = OK, body = ShelterPinList)))]
#[get("/shelters/pins")]
pub async fn list_shelter_pins(
    pool: web::Data<PgPool>,
    service: web::Data<ShelterService>,
    ValidQuery(viewport): ValidQuery<ViewportQuery>,
    ValidQuery(filter): ValidQuery<ShelterFilter>,
) -> ApiResult<web::Json<ShelterPinList>> {
    let markers = list_markers(&pool, &service.clusters, viewport.to_bounds()?, &filter).await?;
    Ok(web::Json(markers))
}

/// Get one shelter, or the shelter that it was merged into. Only its owner and moderators see a hidden one.
#[utoipa::path(
    tag = "shelters",
    params(("id" = Uuid, Path)),
    security((), ("session" = [])),
    responses((status = OK, body = Shelter))
)]
#[get("/shelters/{id}")]
pub async fn get_shelter(
    pools: web::Data<Pools>,
    id: web::Path<Uuid>,
    OptionalUser(user): OptionalUser,
) -> ApiResult<web::Json<Shelter>> {
    let pool = &pools.priority_reads;
    let mut shelter = find_shelter(pool, *id).await?;
    if shelter.is_none()
        && let Some(survivor_id) = find_survivor_id(pool, *id).await?
    {
        shelter = find_shelter(pool, survivor_id).await?;
    }
    shelter
        .filter(|shelter| is_visible(shelter.summary.status, shelter.owner_id, user.as_ref()))
        .map(web::Json)
        .ok_or_else(shelter_not_found)
}
