use actix_web::http::StatusCode;
use actix_web::{post, put, web};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::model::{OperatingStatusInput, SavedOperatingStatus};
use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::{LockedShelter, lock_visible_shelter};
use crate::error::{ApiError, ApiResult};
use crate::extract::ValidJson;
use crate::moderation::{LogEntry, ModerationAction, record_action};
use crate::shelters::model::OperatingStatusSource;

/// Sets the operating status and occupancy, as the owner or a moderator.
#[utoipa::path(
    tag = "operatingStatus",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = OperatingStatusInput,
    responses((status = OK, body = SavedOperatingStatus)),
)]
#[put("/shelters/{id}/operating-status")]
pub async fn set_operating_status(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<OperatingStatusInput>,
) -> ApiResult<web::Json<SavedOperatingStatus>> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_visible_shelter(&mut transaction, *id, &user).await?;
    let source = authorize_source(&shelter, &user)?;
    let saved = queries::update_status(&mut transaction, shelter.id, &input, source).await?;
    log_moderator_change(&mut transaction, &shelter, &user, &saved).await?;
    transaction.commit().await?;
    Ok(web::Json(saved))
}

/// States that the last reported status still holds, which restarts its 24 hours.
#[utoipa::path(
    tag = "operatingStatus",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = OK, body = SavedOperatingStatus)),
)]
#[post("/shelters/{id}/operating-status/confirm")]
pub async fn confirm_operating_status(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<SavedOperatingStatus>> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_visible_shelter(&mut transaction, *id, &user).await?;
    let source = authorize_source(&shelter, &user)?;
    let saved = queries::renew_status(&mut transaction, shelter.id, source)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                StatusCode::CONFLICT,
                "no_status_to_confirm",
                format!("shelter {id} has no reported status"),
            )
        })?;
    log_moderator_change(&mut transaction, &shelter, &user, &saved).await?;
    transaction.commit().await?;
    Ok(web::Json(saved))
}

fn authorize_source(
    shelter: &LockedShelter,
    user: &CurrentUser,
) -> ApiResult<OperatingStatusSource> {
    if shelter.is_owned_by(user) {
        Ok(OperatingStatusSource::Owner)
    } else if user.is_moderator() {
        Ok(OperatingStatusSource::Moderator)
    } else {
        Err(ApiError::forbidden(format!(
            "only the owner or a moderator can set the operating status of shelter {}",
            shelter.id
        )))
    }
}

async fn log_moderator_change(
    transaction: &mut PgConnection,
    shelter: &LockedShelter,
    user: &CurrentUser,
    saved: &SavedOperatingStatus,
) -> ApiResult<()> {
    if shelter.is_owned_by(user) {
        return Ok(());
    }
    let entry = LogEntry {
        operating_status: Some(saved.operating_status),
        ..LogEntry::for_shelter(ModerationAction::SetOperatingStatus, shelter)
            .with_moderator(user, None)
    };
    record_action(transaction, &entry).await
}
