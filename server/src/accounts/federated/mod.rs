//! Sign-in with an ID token from a configured OpenID Connect issuer.

mod handlers;
mod issuers;
mod queries;
mod verifier;

use utoipa_actix_web::service_config::ServiceConfig;

pub use issuers::{Issuer, IssuerList};
pub use verifier::IdTokenVerifier;

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::create_federated_challenge)
        .service(handlers::verify_federated_identity);
}
