use actix_web::{HttpResponse, delete, get, post, put, web};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use validator::Validate;

use super::deliveries::{self, Acknowledgement, MAX_ACKNOWLEDGEMENT_COUNT};
use super::device_token::DeviceToken;
use super::model::{DeliveryList, PushRegistration};
use super::registrations::{self, RegistrationId};
use super::{errors, fan_out};
use crate::error::ApiResult;
use crate::extract::ValidJson;

#[derive(Deserialize, ToSchema, Validate)]
struct DeliveryAcknowledgements {
    #[validate(length(max = MAX_ACKNOWLEDGEMENT_COUNT))]
    #[schema(max_items = 200)]
    ids: Vec<i64>,
}

async fn require_registration_id(pool: &PgPool, token: &DeviceToken) -> ApiResult<RegistrationId> {
    registrations::find_registration_id(pool, token)
        .await?
        .ok_or_else(errors::registration_not_found)
}

async fn respond_with_registration(
    pool: &PgPool,
    token: &DeviceToken,
) -> ApiResult<web::Json<PushRegistration>> {
    let registration = registrations::find_registration(pool, token).await?;
    registration
        .map(web::Json)
        .ok_or_else(errors::registration_not_found)
}

/// Creates or replaces the device's registration, and queues the active alerts that now match it.
#[utoipa::path(
    tag = "push",
    params(DeviceToken),
    request_body = PushRegistration,
    responses((status = OK, body = PushRegistration))
)]
#[put("/push/registration")]
pub async fn put_push_registration(
    pool: web::Data<PgPool>,
    token: DeviceToken,
    ValidJson(registration): ValidJson<PushRegistration>,
) -> ApiResult<web::Json<PushRegistration>> {
    let registration_id = registrations::save_registration(&pool, &token, &registration).await?;
    // After the commit: a concurrent fan-out then sees the registration, or this sees its alert.
    fan_out::queue_active_alerts(&pool, registration_id).await?;
    respond_with_registration(&pool, &token).await
}

/// Returns the device's registration.
#[utoipa::path(tag = "push", params(DeviceToken), responses((status = OK, body = PushRegistration)))]
#[get("/push/registration")]
pub async fn get_push_registration(
    pool: web::Data<PgPool>,
    token: DeviceToken,
) -> ApiResult<web::Json<PushRegistration>> {
    respond_with_registration(&pool, &token).await
}

/// Deletes the device's registration, if it has one.
#[utoipa::path(tag = "push", params(DeviceToken), responses((status = NO_CONTENT)))]
#[delete("/push/registration")]
pub async fn delete_push_registration(
    pool: web::Data<PgPool>,
    token: DeviceToken,
) -> ApiResult<HttpResponse> {
    registrations::delete_registration(&pool, &token).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Queues a delivery of kind `test`, which takes the same path as an alert.
#[utoipa::path(tag = "push", params(DeviceToken), responses((status = ACCEPTED)))]
#[post("/push/test")]
pub async fn send_test_notification(
    pool: web::Data<PgPool>,
    token: DeviceToken,
) -> ApiResult<HttpResponse> {
    let registration_id = require_registration_id(&pool, &token).await?;
    deliveries::queue_test_delivery(&pool, registration_id).await?;
    Ok(HttpResponse::Accepted().finish())
}

/// Lists the device's deliveries that are neither acknowledged nor over.
#[utoipa::path(tag = "push", params(DeviceToken), responses((status = OK, body = DeliveryList)))]
#[get("/push/deliveries")]
pub async fn list_push_deliveries(
    pool: web::Data<PgPool>,
    token: DeviceToken,
) -> ApiResult<web::Json<DeliveryList>> {
    let registration_id = require_registration_id(&pool, &token).await?;
    let mut pending = deliveries::list_pending_deliveries(&pool, &[registration_id]).await?;
    Ok(web::Json(DeliveryList {
        items: pending.remove(&registration_id).unwrap_or_default(),
    }))
}

/// Stops the redelivery of `ids`. Ids of other devices are ignored.
#[utoipa::path(
    tag = "push",
    params(DeviceToken),
    request_body = DeliveryAcknowledgements,
    responses((status = NO_CONTENT))
)]
#[post("/push/acknowledgements")]
pub async fn acknowledge_push_deliveries(
    pool: web::Data<PgPool>,
    token: DeviceToken,
    ValidJson(body): ValidJson<DeliveryAcknowledgements>,
) -> ApiResult<HttpResponse> {
    let registration_id = require_registration_id(&pool, &token).await?;
    deliveries::acknowledge_deliveries(
        &pool,
        &[Acknowledgement {
            registration_id,
            delivery_ids: body.ids,
        }],
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
