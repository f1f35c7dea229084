use actix_web::http::StatusCode;
use actix_web::{HttpResponse, delete, patch, post, web};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::auto_hide::apply_report_threshold;
use super::model::{Report, ReportInput};
use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::{
    LockedShelter, QuotaKind, consume_quota, increment_review_version, lock_public_shelter,
    lock_shelter,
};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;

/// Reports a shelter. Reporting again replaces the caller's open report.
#[utoipa::path(
    tag = "reports",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReportInput,
    responses((status = CREATED, body = Report)),
)]
#[post("/shelters/{id}/reports")]
pub async fn report_shelter(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReportInput>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    consume_quota(&mut transaction, &user, QuotaKind::Report).await?;
    let shelter = lock_public_shelter(&mut transaction, *id, &user).await?;
    let report = queries::upsert_report(&mut transaction, shelter.id, user.id, &input).await?;
    increment_review_version(&mut transaction, shelter.id).await?;
    apply_report_threshold(&mut transaction, &shelter).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(report))
}

/// Replaces the reason and note of one of the caller's open reports.
#[utoipa::path(
    tag = "reports",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ReportInput,
    responses((status = OK, body = Report)),
)]
#[patch("/reports/{id}")]
pub async fn update_report(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<ReportInput>,
) -> ApiResult<web::Json<Report>> {
    let mut transaction = pool.begin().await?;
    consume_quota(&mut transaction, &user, QuotaKind::Report).await?;
    let shelter = lock_reported_shelter(&mut transaction, *id, &user).await?;
    let report = queries::update_open_report(&mut transaction, *id, &input)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                StatusCode::CONFLICT,
                "report_settled",
                format!("report {id} is no longer open"),
            )
        })?;
    increment_review_version(&mut transaction, shelter.id).await?;
    transaction.commit().await?;
    Ok(web::Json(report))
}

/// Deletes one of the caller's reports. A shelter that it helped to hide still awaits review.
#[utoipa::path(
    tag = "reports",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
#[delete("/reports/{id}")]
pub async fn delete_report(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_reported_shelter(&mut transaction, *id, &user).await?;
    queries::delete_report(&mut transaction, *id).await?;
    increment_review_version(&mut transaction, shelter.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn lock_reported_shelter(
    transaction: &mut PgConnection,
    report_id: Uuid,
    user: &CurrentUser,
) -> ApiResult<LockedShelter> {
    let shelter_id = queries::find_reported_shelter_id(transaction, report_id, user.id)
        .await?
        .ok_or_else(|| ApiError::not_found(format!("the caller has no report {report_id}")))?;
    lock_shelter(transaction, shelter_id).await
}
