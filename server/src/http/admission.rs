//! Decides quickly whether to process a request: URL limits, rate limits and load shedding.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::{Method, StatusCode};
use actix_web::middleware::Next;
use actix_web::web;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;
use tokio::sync::{Semaphore, SemaphorePermit};

use super::ClientAddress;
use crate::context::Context;
use crate::error::{ApiError, ApiResult};

const MAX_URL_BYTES: usize = 2048;
const LIMITER_PRUNE_INTERVAL: Duration = Duration::from_secs(60);
const PRIORITY_READ_PATHS: [&str; 3] = ["/shelters", "/alerts", "/health"];

pub struct Admission {
    trusted_proxies: Vec<IpNet>,
    read_limiter: DefaultKeyedRateLimiter<ClientAddress>,
    write_limiter: DefaultKeyedRateLimiter<ClientAddress>,
    priority_permits: Semaphore,
    ordinary_permits: Semaphore,
    permit_count: u32,
}

impl Admission {
    pub fn start(context: &Context) -> web::Data<Self> {
        let config = &context.config.http;
        let admission = web::Data::new(Self {
            trusted_proxies: config.trusted_proxies.clone(),
            read_limiter: RateLimiter::keyed(Quota::per_minute(config.read_rate_limit_per_minute)),
            write_limiter: RateLimiter::keyed(Quota::per_minute(
                config.write_rate_limit_per_minute,
            )),
            priority_permits: Semaphore::new(config.max_concurrent_requests as usize),
            ordinary_permits: Semaphore::new(config.max_concurrent_requests as usize),
            permit_count: config.max_concurrent_requests,
        });
        context.spawn_until_shutdown(prune_limiters(admission.clone()));
        admission
    }

    /// Refuses all further requests with 503 and returns when those in progress have finished.
    pub async fn drain_requests(&self) {
        // A waiting acquisition takes every permit that is or becomes free.
        let _permits = tokio::join!(
            self.priority_permits.acquire_many(self.permit_count),
            self.ordinary_permits.acquire_many(self.permit_count),
        );
        self.priority_permits.close();
        self.ordinary_permits.close();
    }

    fn acquire_permit(&self, request: &ServiceRequest) -> ApiResult<SemaphorePermit<'_>> {
        check_url(request)?;

        let is_read = request.method() == Method::GET;
        let limiter = if is_read {
            &self.read_limiter
        } else {
            &self.write_limiter
        };
        let address = ClientAddress::resolve(request.request(), &self.trusted_proxies);
        limiter.check_key(&address).map_err(|denial| {
            let delay = denial.wait_time_from(limiter.clock().now());
            ApiError::rate_limited("the request rate limit for this address is exceeded", delay)
        })?;

        let is_priority = is_read && PRIORITY_READ_PATHS.contains(&request.path());
        let permits = if is_priority {
            &self.priority_permits
        } else {
            &self.ordinary_permits
        };
        permits
            .try_acquire()
            .map_err(|_| ApiError::unavailable("the server is overloaded or shutting down"))
    }
}

async fn prune_limiters(admission: web::Data<Admission>) {
    loop {
        tokio::time::sleep(LIMITER_PRUNE_INTERVAL).await;
        admission.read_limiter.retain_recent();
        admission.write_limiter.retain_recent();
    }
}

fn check_url(request: &ServiceRequest) -> ApiResult<()> {
    let url = request
        .uri()
        .path_and_query()
        .map_or("", |url| url.as_str());
    if url.len() > MAX_URL_BYTES {
        let detail = format!("the URL exceeds {MAX_URL_BYTES} bytes");
        return Err(ApiError::new(
            StatusCode::URI_TOO_LONG,
            "url_too_long",
            detail,
        ));
    }
    // PostgreSQL cannot store U+0000 in text.
    if url.contains("%00") {
        return Err(ApiError::invalid_request(
            "the URL contains a NUL character",
        ));
    }
    Ok(())
}

pub async fn admit_request(
    admission: web::Data<Admission>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    match admission.acquire_permit(&request) {
        Ok(_permit) => Ok(next.call(request).await?.map_into_left_body()),
        Err(error) => Ok(request.error_response(error).map_into_right_body()),
    }
}
