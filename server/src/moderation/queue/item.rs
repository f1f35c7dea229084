use actix_web::{get, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::item_queries;
use super::model::ReviewItem;
use crate::accounts::Moderator;
use crate::contributions::{NearbyShelter, find_nearby_shelters};
use crate::error::ApiResult;
use crate::moderation::decisions::ReviewState;
use crate::moderation::log::list_log;
use crate::pagination::PageQuery;
use crate::shelters::errors::shelter_not_found;
use crate::shelters::{ShelterSummary, find_shelter};

const MERGE_RADIUS_METERS: f64 = 500.0;
const MAX_MERGE_TARGET_COUNT: usize = 5;
const HISTORY_PAGE: PageQuery = PageQuery {
    cursor: None,
    limit: Some(10),
};

/// Returns a shelter of any status with its open reports, possible duplicates and history.
#[utoipa::path(
    tag = "moderation",
    security(("session" = [])),
    params(("id" = Uuid, Path, description = "Shelter id")),
    responses((status = OK, body = ReviewItem)),
)]
#[get("/moderation/queue/{id}")]
pub async fn get_review_item(
    pool: web::Data<PgPool>,
    _: Moderator,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<ReviewItem>> {
    // The version is read first, so a change during this request makes the decision conflict.
    let review = item_queries::find_review_row(&pool, *id)
        .await?
        .ok_or_else(shelter_not_found)?;
    let shelter = find_shelter(pool.get_ref(), *id)
        .await?
        .ok_or_else(shelter_not_found)?;
    let reports = item_queries::list_open_reports(&pool, *id).await?;
    let state = ReviewState {
        status: shelter.summary.status,
        restored_status: review.restored_status,
        is_flagged: review.is_flagged,
        has_open_reports: !reports.is_empty(),
    };
    Ok(web::Json(ReviewItem {
        review_version: review.review_version,
        queue_category: review.queue_category,
        allowed_decisions: state.list_allowed_decisions(),
        owner: item_queries::find_owner(&pool, *id).await?,
        nearby_shelters: find_merge_targets(&pool, &shelter.summary).await?,
        history: list_log(&pool, Some(*id), &HISTORY_PAGE).await?,
        reports,
        shelter,
    }))
}

async fn find_merge_targets(
    pool: &PgPool,
    shelter: &ShelterSummary,
) -> sqlx::Result<Vec<NearbyShelter>> {
    let mut targets = find_nearby_shelters(
        pool,
        &shelter.name,
        shelter.lat,
        shelter.lon,
        MERGE_RADIUS_METERS,
    )
    .await?;
    targets.retain(|target| target.id != shelter.id);
    targets.sort_by_key(|target| !target.has_similar_name);
    targets.truncate(MAX_MERGE_TARGET_COUNT);
    Ok(targets)
}
