use actix_web::{get, web};
use geo::Point;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::Geocoder;
use super::model::{Place, PlaceKind};
use crate::coordinates::{Latitude, Longitude};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidQuery;

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
struct GeocodeQuery {
    /// A city, ZIP code, neighborhood, street, address or shelter name, or the start of one.
    #[param(min_length = 1, max_length = 200)]
    #[validate(length(min = 1, max = 200))]
    q: String,
    /// With `lon`, ranks nearer places higher.
    lat: Option<Latitude>,
    lon: Option<Longitude>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GeocodeResult {
    /// The name and the locality, such as "Houston, TX".
    label: String,
    name: String,
    /// The city, state or country. It can be empty.
    locality: String,
    kind: PlaceKind,
    lat: f64,
    lon: f64,
    #[schema(required)]
    shelter_id: Option<Uuid>,
}

impl From<Place> for GeocodeResult {
    fn from(
        Place {
            kind,
            name,
            locality,
            position,
            shelter_id,
        }: Place,
    ) -> Self {
        let label = if locality.is_empty() {
            name.clone()
        } else {
            format!("{name}, {locality}")
        };
        Self {
            label,
            name,
            locality,
            kind,
            lat: position.y(),
            lon: position.x(),
            shelter_id,
        }
    }
}

#[derive(Serialize, ToSchema)]
struct GeocodeResultList {
    /// At most 8, best first.
    items: Vec<GeocodeResult>,
}

/// Search for a place by name.
#[utoipa::path(tag = "geocoding", params(GeocodeQuery), responses((status = OK, body = GeocodeResultList)))]
#[get("/geocode")]
pub async fn search_places(
    geocoder: web::Data<Geocoder>,
    ValidQuery(query): ValidQuery<GeocodeQuery>,
) -> ApiResult<web::Json<GeocodeResultList>> {
    let origin = match (query.lat, query.lon) {
        (Some(lat), Some(lon)) => Some(Point::new(lon.degrees(), lat.degrees())),
        (None, None) => None,
        _ => {
            return Err(ApiError::invalid_request(
                "lat and lon must be given together",
            ));
        }
    };
    let places = geocoder.search_places(&query.q, origin).await?;
    Ok(web::Json(GeocodeResultList {
        items: places.into_iter().map(GeocodeResult::from).collect(),
    }))
}
