//! The photos and videos of shelters.

mod config;
mod download;
mod errors;
mod format;
mod handlers;
mod limits;
mod model;
mod orphans;
mod picture;
mod queries;
mod rejection;
mod service;
mod storage;
mod upload;
mod urls;
mod video;

use utoipa_actix_web::service_config::ServiceConfig;

pub use config::MediaConfig;
pub use model::MediaItem;
pub use service::MediaService;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(upload::handler::upload_media)
        .service(handlers::list_shelter_media)
        .service(handlers::delete_media)
        .service(download::get_media_file)
        .service(download::get_media_thumbnail);
}
