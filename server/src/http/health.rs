use actix_web::{get, web};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::{Pools, is_migrated};
use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Version of the server.
    version: &'static str,
}

/// Succeeds when the database is reachable and migrated.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/health")]
pub async fn get_health(pools: web::Data<Pools>) -> ApiResult<web::Json<Health>> {
    let mut connection = pools.priority_reads.acquire().await?;
    if !is_migrated(&mut connection).await? {
        return Err(ApiError::unavailable("the database lacks migrations"));
    }
    Ok(web::Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
