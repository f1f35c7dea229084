use actix_web::{HttpResponse, delete, get, patch, post, web};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::duplicates::{NearbyShelter, find_duplicates};
use super::edit::{save_owner_edit, save_patch};
use super::fields::{NewShelter, ShelterFields};
use super::patch::ShelterPatch;
use super::queries;
use crate::accounts::CurrentUser;
use crate::contributions::errors::possible_duplicate;
use crate::contributions::{QuotaKind, consume_quota, lock_shelter, lock_visible_shelter};
use crate::coordinates::{Latitude, Longitude};
use crate::error::{ApiError, ApiResult};
use crate::extract::{ValidJson, ValidQuery};
use crate::shelters::model::ShelterStatus;

#[derive(Debug, Serialize, ToSchema)]
pub struct SavedShelter {
    id: Uuid,
    status: ShelterStatus,
}

#[derive(Debug, Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct DuplicateQuery {
    #[validate(length(min = 1, max = 80))]
    #[param(min_length = 1, max_length = 80)]
    name: String,
    lat: Latitude,
    lon: Longitude,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DuplicateList {
    items: Vec<NearbyShelter>,
}

/// Lists the shelters within 30 m that have a similar name.
#[utoipa::path(tag = "shelters", params(DuplicateQuery), responses((status = OK, body = DuplicateList)))]
#[get("/shelter-duplicates")]
pub async fn list_duplicate_shelters(
    pool: web::Data<PgPool>,
    ValidQuery(query): ValidQuery<DuplicateQuery>,
) -> ApiResult<web::Json<DuplicateList>> {
    let items = find_duplicates(
        pool.get_ref(),
        &query.name,
        query.lat.degrees(),
        query.lon.degrees(),
    )
    .await?;
    Ok(web::Json(DuplicateList { items }))
}

/// Submits a pending shelter. Fails with `possible_duplicate` unless `duplicateConfirmed` is set.
#[utoipa::path(
    tag = "shelters",
    security(("session" = [])),
    request_body = NewShelter,
    responses((status = CREATED, body = SavedShelter)),
)]
#[post("/shelters")]
pub async fn create_shelter(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    ValidJson(submission): ValidJson<NewShelter>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let existing_id = match submission.idempotency_key {
        Some(key) => queries::lock_idempotency_key(&mut transaction, user.id, key).await?,
        None => None,
    };
    let saved = match existing_id {
        Some(shelter_id) => {
            repeat_submission(&mut transaction, shelter_id, submission.into()).await?
        }
        None => insert_submission(&mut transaction, &user, submission).await?,
    };
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(saved))
}

async fn insert_submission(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    submission: NewShelter,
) -> ApiResult<SavedShelter> {
    consume_quota(transaction, user, QuotaKind::Shelter).await?;
    if !submission.duplicate_confirmed {
        let duplicates = find_duplicates(
            &mut *transaction,
            &submission.name,
            submission.lat,
            submission.lon,
        )
        .await?;
        if let Some(duplicate) = duplicates.first() {
            return Err(possible_duplicate(duplicate.id));
        }
    }
    let id = queries::insert_shelter(
        transaction,
        user.id,
        submission.idempotency_key,
        &submission.into(),
    )
    .await?;
    Ok(SavedShelter {
        id,
        status: ShelterStatus::Pending,
    })
}

/// The user can change the draft between a lost response and the retry, so the retry is an edit.
async fn repeat_submission(
    transaction: &mut PgConnection,
    id: Uuid,
    fields: ShelterFields,
) -> ApiResult<SavedShelter> {
    let shelter = lock_shelter(transaction, id).await?;
    let current = queries::get_fields(transaction, id).await?;
    let status = save_owner_edit(transaction, &shelter, &current, &fields).await?;
    Ok(SavedShelter { id, status })
}

/// Edits a shelter as its owner, or corrects it as a moderator.
#[utoipa::path(
    tag = "shelters",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    request_body = ShelterPatch,
    responses((status = OK, body = SavedShelter)),
)]
#[patch("/shelters/{id}")]
pub async fn update_shelter(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
    ValidJson(patch): ValidJson<ShelterPatch>,
) -> ApiResult<web::Json<SavedShelter>> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_visible_shelter(&mut transaction, *id, &user).await?;
    if !shelter.is_owned_by(&user) && !user.is_moderator() {
        return Err(ApiError::forbidden(format!(
            "only the owner or a moderator can edit shelter {id}"
        )));
    }
    let status = save_patch(&mut transaction, &shelter, &user, patch).await?;
    transaction.commit().await?;
    Ok(web::Json(SavedShelter {
        id: shelter.id,
        status,
    }))
}

/// Deletes the caller's shelter with its media, ratings and reports.
#[utoipa::path(
    tag = "shelters",
    security(("session" = [])),
    params(("id" = Uuid, Path)),
    responses((status = NO_CONTENT)),
)]
#[delete("/shelters/{id}")]
pub async fn delete_shelter(
    pool: web::Data<PgPool>,
    user: CurrentUser,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = pool.begin().await?;
    let shelter = lock_visible_shelter(&mut transaction, *id, &user).await?;
    if !shelter.is_owned_by(&user) {
        return Err(ApiError::forbidden(format!(
            "only the owner can delete shelter {id}"
        )));
    }
    queries::delete_shelter(&mut transaction, shelter.id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
