use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Serialize,
    ToSchema,
    sqlx::Type,
    clap::ValueEnum,
    strum::Display,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum Role {
    User,
    Moderator,
}

/// An account, as its owner sees it.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub display_name: String,
    pub role: Role,
    pub is_suspended: bool,
}

impl Account {
    /// A suspended moderator has no moderator rights.
    pub fn is_moderator(&self) -> bool {
        self.role == Role::Moderator && !self.is_suspended
    }
}

/// The result of a sign-in.
#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The bearer token of later requests.
    pub token: String,
    pub user: Account,
}
