use geo::Point;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PlaceKind {
    City,
    Zip,
    Neighborhood,
    Street,
    Address,
    Shelter,
}

/// What an index stores and returns.
#[derive(Clone, Debug, PartialEq)]
pub struct Place {
    pub kind: PlaceKind,
    pub name: String,
    /// The city, state or country that is shown after the name. It can be empty.
    pub locality: String,
    pub position: Point,
    pub shelter_id: Option<Uuid>,
}

#[derive(Debug)]
pub struct Match {
    pub score: f32,
    pub place: Place,
}
