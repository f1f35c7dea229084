use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// The public identity of a contributor.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Author {
    pub id: Uuid,
    pub display_name: String,
}

impl Author {
    /// Builds an author from the columns of an outer join on `users`.
    pub fn from_columns(id: Option<Uuid>, display_name: Option<String>) -> Option<Self> {
        Some(Self {
            id: id?,
            display_name: display_name?,
        })
    }
}
