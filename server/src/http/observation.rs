//! Request logs and metrics. They name the operation, never the URL, which holds coordinates.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

const REQUEST_DURATION_METRIC: &str = "nearhaven_request_duration_seconds";

pub async fn observe_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let start = Instant::now();
    let response = next.call(request).await?;
    let duration = start.elapsed();

    // The handler's name. A fixed label for unmatched requests keeps the number of series bounded.
    let operation = response
        .request()
        .match_name()
        .unwrap_or("unmatched")
        .to_owned();
    let status = response.status().as_u16();
    if status == 500 {
        tracing::error!(operation, status, ?duration, "request");
    } else {
        tracing::debug!(operation, status, ?duration, "request");
    }
    metrics::histogram!(REQUEST_DURATION_METRIC, "operation" => operation, "status" => status.to_string())
        .record(duration);
    Ok(response)
}
