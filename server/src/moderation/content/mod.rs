//! Actions on one photo, video, comment or account.

mod queries;
mod removal;
mod suspension;

use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use validator::Validate;

use crate::contributions::text::deserialize_optional;

#[derive(Debug, Deserialize, ToSchema, Validate)]
pub struct ReasonInput {
    /// Shown to the affected user.
    #[serde(default, deserialize_with = "deserialize_optional")]
    #[validate(length(max = 500))]
    #[schema(max_length = 500)]
    reason: Option<String>,
}

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(removal::remove_media)
        .service(removal::remove_comment)
        .service(suspension::suspend_user)
        .service(suspension::reinstate_user);
}
