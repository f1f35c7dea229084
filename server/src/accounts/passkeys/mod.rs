//! Passkey registration and sign-in without a user name.

mod app_association;
mod ceremony;
mod handlers;
mod queries;
mod relying_party;

use utoipa_actix_web::service_config::ServiceConfig;

pub use relying_party::{CertificateFingerprint, build_relying_party};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::create_passkey_challenge)
        .service(handlers::verify_passkey)
        .service(app_association::get_android_asset_links)
        .service(app_association::get_apple_app_site_association);
}
