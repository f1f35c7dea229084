use actix_web::http::StatusCode;

use super::search::snapping::MAX_SNAP_DISTANCE_METERS;
use crate::error::ApiError;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum RouteError {
    #[error("no road graph has been imported")]
    NoGraph,
    #[error("{parameters} is more than {MAX_SNAP_DISTANCE_METERS} m from a usable road")]
    OutsideGraph { parameters: &'static str },
    #[error("no usable road connects the origin and the destination")]
    NoRoute,
    #[error("the road graph is loading")]
    Loading,
    #[error("the route queue is full")]
    Saturated,
    #[error("the route search panicked")]
    Panicked,
}

impl From<RouteError> for ApiError {
    fn from(error: RouteError) -> Self {
        let code = match error {
            RouteError::NoGraph => "no_road_graph",
            RouteError::OutsideGraph { .. } => "outside_road_graph",
            RouteError::NoRoute => "no_route",
            RouteError::Loading | RouteError::Saturated => {
                return Self::unavailable(error.to_string());
            }
            RouteError::Panicked => return Self::internal(error),
        };
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, error.to_string())
    }
}
