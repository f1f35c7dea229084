//! Accounts, sign-in and sessions.

mod challenges;
mod config;
mod display_name;
mod errors;
mod extractors;
mod federated;
mod handlers;
mod model;
mod passkeys;
mod queries;
mod service;
mod set_role;
mod sign_up_limit;
mod tokens;

use utoipa_actix_web::service_config::ServiceConfig;

pub use config::AccountsConfig;
pub use errors::sign_in_required;
pub use extractors::{CurrentUser, Moderator, OptionalUser};
pub use model::Role;
pub use service::AccountService;
pub use set_role::{SetRoleArgs, run_set_role};
pub use tokens::{SESSION_AUDIENCE, TokenSigner};

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::list_sign_in_methods)
        .service(handlers::sign_out)
        .service(handlers::get_account)
        .service(handlers::update_account)
        .service(handlers::delete_account)
        .configure(passkeys::register_routes)
        .configure(federated::register_routes);
}
