use actix_web::http::StatusCode;
use actix_web::{get, post, web};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::model::{ArrivalInput, ArrivalSummary};
use super::queries;
use crate::accounts::{CurrentUser, OptionalUser};
use crate::contributions::{QuotaKind, consume_quota, ensure_shelter_visible, lock_public_shelter};
use crate::error::{ApiError, ApiResult};
use crate::events::publish_event;
use crate::extract::ValidJson;

const MAX_DISTANCE_METERS: f64 = 500.0;

/// Counts a shelter's arrival reports of the last 6 hours.
#[utoipa::path(
    tag = "arrivals",
    security((), ("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = ArrivalSummary)),
)]
#[get("/shelters/{id}/arrivals")]
pub async fn get_arrivals(
    pool: web::Data<PgPool>,
    OptionalUser(viewer): OptionalUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<ArrivalSummary>> {
    ensure_shelter_visible(&pool, *id, viewer.as_ref()).await?;
    let items = queries::count_arrivals(&pool, *id, viewer.map(|user| user.id)).await?;
    Ok(web::Json(ArrivalSummary { items }))
}

/// Files an arrival report from within 500 m. It replaces the caller's earlier one.
#[utoipa::path(
    tag = "arrivals",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ArrivalInput,
    responses((status = OK, body = ArrivalSummary)),
)]
#[post("/shelters/{id}/arrivals")]
pub async fn report_arrival(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ArrivalInput>,
) -> ApiResult<web::Json<ArrivalSummary>> {
    let mut transaction = pool.begin().await?;
    consume_quota(&mut transaction, &user, QuotaKind::Arrival).await?;
    let shelter = lock_public_shelter(&mut transaction, *id, &user).await?;
    let distance_meters =
        queries::get_distance_meters(&mut transaction, shelter.id, &input).await?;
    if distance_meters > MAX_DISTANCE_METERS {
        return Err(ApiError::new(
            StatusCode::UNPROCESSABLE_ENTITY,
            "too_far_from_shelter",
            format!(
                "the position is {distance_meters:.0} m from the shelter; the limit is {MAX_DISTANCE_METERS} m"
            ),
        ));
    }
    queries::upsert_report(&mut transaction, shelter.id, user.id, input.outcome).await?;
    // The shelter's row is unchanged, so its trigger publishes nothing.
    publish_event(
        &mut *transaction,
        &json!({ "type": "sheltersChanged", "shelterIds": [shelter.id] }),
    )
    .await?;
    transaction.commit().await?;

    let items = queries::count_arrivals(&pool, shelter.id, Some(user.id)).await?;
    Ok(web::Json(ArrivalSummary { items }))
}
