use actix_web::{post, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::Decision;
use super::apply::{DecisionInput, DecisionResult, apply_decision};
use crate::accounts::Moderator;
use crate::error::ApiResult;
use crate::extract::ValidJson;

/// Verifies a shelter and dismisses its open reports.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Shelter id")),
    request_body = DecisionInput,
    responses((status = OK, body = DecisionResult)),
)]
#[post("/moderation/{id}/approve")]
pub async fn approve_shelter(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<DecisionInput>,
) -> ApiResult<web::Json<DecisionResult>> {
    apply_decision(&pool, &moderator, *id, Decision::Approve, &input)
        .await
        .map(web::Json)
}

/// Hides a shelter, or keeps it hidden, and resolves its open reports.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Shelter id")),
    request_body = DecisionInput,
    responses((status = OK, body = DecisionResult)),
)]
#[post("/moderation/{id}/hide")]
pub async fn hide_shelter(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<DecisionInput>,
) -> ApiResult<web::Json<DecisionResult>> {
    apply_decision(&pool, &moderator, *id, Decision::Hide, &input)
        .await
        .map(web::Json)
}

/// Dismisses a shelter's open reports and undoes the automatic hiding that they caused.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Shelter id")),
    request_body = DecisionInput,
    responses((status = OK, body = DecisionResult)),
)]
#[post("/moderation/{id}/dismiss")]
pub async fn dismiss_reports(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<DecisionInput>,
) -> ApiResult<web::Json<DecisionResult>> {
    apply_decision(&pool, &moderator, *id, Decision::Dismiss, &input)
        .await
        .map(web::Json)
}

/// Gives a hidden shelter its earlier status and dismisses its open reports.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Shelter id")),
    request_body = DecisionInput,
    responses((status = OK, body = DecisionResult)),
)]
#[post("/moderation/{id}/restore")]
pub async fn restore_shelter(
    pool: web::Data<PgPool>,
    Moderator(moderator): Moderator,
    id: web::Path<Uuid>,
    ValidJson(input): ValidJson<DecisionInput>,
) -> ApiResult<web::Json<DecisionResult>> {
    apply_decision(&pool, &moderator, *id, Decision::Restore, &input)
        .await
        .map(web::Json)
}
