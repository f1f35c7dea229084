//! Shelter submissions, My Contributions and blocks, and the rules that all contributions share.

mod author;
mod blocks;
pub mod errors;
mod locked_shelter;
mod own;
mod quota;
mod shelters;
pub mod text;

use utoipa_actix_web::service_config::ServiceConfig;

pub use author::Author;
pub use locked_shelter::{
    LockedShelter, ensure_shelter_visible, increment_review_version, is_visible,
    lock_public_shelter, lock_shelter, lock_visible_shelter,
};
pub use quota::{QuotaKind, consume_quota};
pub use shelters::{NearbyShelter, find_nearby_shelters};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .configure(shelters::register_routes)
        .configure(own::register_routes)
        .configure(blocks::register_routes);
}
