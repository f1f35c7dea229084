//! Push without a vendor: anonymous registrations and durable deliveries.

mod deliveries;
mod destinations;
mod device_token;
mod dispatcher;
mod errors;
mod fan_out;
mod handlers;
mod jobs;
mod model;
mod registrations;

use serde::{Deserialize, Serialize};
use utoipa_actix_web::service_config::ServiceConfig;

pub use deliveries::{Acknowledgement, MAX_ACKNOWLEDGEMENT_COUNT, acknowledge_deliveries};
pub use destinations::redirect_destinations;
pub use device_token::DeviceToken;
pub use dispatcher::{DeliveryTransport, Dispatcher};
pub use jobs::start_jobs;
pub use model::Delivery;
pub use registrations::{RegistrationId, find_registration_id};

#[derive(Debug, Serialize, Deserialize)]
#[serde(
    tag = "type",
    rename_all = "camelCase",
    rename_all_fields = "camelCase"
)]
enum PushEvent {
    /// `registration_id` is absent when many registrations have new deliveries.
    DeliveriesQueued {
        registration_id: Option<RegistrationId>,
    },
}

pub fn register_routes(routes: &mut ServiceConfig) {
    routes
        .service(handlers::put_push_registration)
        .service(handlers::get_push_registration)
        .service(handlers::delete_push_registration)
        .service(handlers::send_test_notification)
        .service(handlers::list_push_deliveries)
        .service(handlers::acknowledge_push_deliveries);
}
