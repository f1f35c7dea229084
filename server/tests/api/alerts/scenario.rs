//! A server that polls an NWS stand-in every second.

use chrono::{DateTime, Utc};
use serde_json::Value;
use sqlx::PgPool;

use super::fixtures::*;
use crate::support::nws::{NwsServer, build_feed_response};
use crate::support::{ApiClient, Deployment, RequestExt, TestApp, wait_for, wait_until};

pub struct Scenario {
    pub app: TestApp,
    pub nws: NwsServer,
}

impl Scenario {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        let (deployment, nws) = create_deployment(overrides).await;
        Self {
            app: deployment.spawn_app().await,
            nws,
        }
    }

    /// Replaces the national feed and waits until the server has processed it.
    pub async fn publish_alerts(&self, alerts: &[&AlertBuilder]) {
        set_alerts(&self.nws, alerts);
        self.wait_for_poll().await;
    }

    /// Waits until the next poll is served and its zones and deliveries are complete.
    pub async fn wait_for_poll(&self) {
        let poll_index = self.nws.lock_state().poll_times.len();
        let polled_at = wait_for("a poll", async || {
            self.nws.lock_state().poll_times.get(poll_index).copied()
        })
        .await;
        wait_until("the poll to be processed", async || {
            sqlx::query_scalar(
                "SELECT coalesce(checked_at >= $1, false)
                     AND NOT EXISTS (SELECT FROM alerts WHERE needs_fan_out)
                     AND NOT EXISTS (SELECT FROM active_alerts WHERE has_pending_zones)
                 FROM alert_feed",
            )
            .bind(polled_at)
            .fetch_one(&self.app.pool)
            .await
            .unwrap()
        })
        .await;
        // The server learns of its own commit by an event, which arrives later.
        wait_until("the poll to be served", async || {
            let checked_at = get_alert_list(&self.app, DALLAS).await["checkedAt"].take();
            serde_json::from_value::<Option<DateTime<Utc>>>(checked_at).unwrap() >= Some(polled_at)
        })
        .await;
    }

    pub async fn list_alerts(&self, place: Place) -> Vec<Value> {
        serde_json::from_value(get_alert_list(&self.app, place).await["items"].take()).unwrap()
    }

    pub async fn list_alert_ids(&self, place: Place) -> Vec<String> {
        let alerts = self.list_alerts(place).await;
        alerts
            .iter()
            .map(|alert| alert["id"].as_str().unwrap().to_owned())
            .collect()
    }
}

pub async fn create_deployment(overrides: &[(&str, &str)]) -> (Deployment, NwsServer) {
    let nws = NwsServer::start().await;
    nws.lock_state()
        .set_zone(HARRIS_COUNTY, &build_rectangle(HARRIS_BOUNDS));
    nws.lock_state()
        .set_zone(DALLAS_COUNTY, &build_rectangle(DALLAS_BOUNDS));
    let url = nws.server.uri();
    let settings = [
        &[("NWS_BASE_URL", url.as_str()), ("ALERT_POLL_SECONDS", "1")],
        overrides,
    ]
    .concat();
    (Deployment::create(&settings).await, nws)
}

pub fn set_alerts(nws: &NwsServer, alerts: &[&AlertBuilder]) {
    let features: Vec<_> = alerts.iter().map(|alert| &alert.0).collect();
    nws.lock_state().national = build_feed_response(&features);
}

pub async fn get_alert_list(client: &ApiClient, (lat, lon): Place) -> Value {
    client
        .get(&format!("/alerts?lat={lat}&lon={lon}"))
        .expect_status(200)
        .await
}

pub async fn query_count(pool: &PgPool, sql: &'static str) -> i64 {
    sqlx::query_scalar(sql).fetch_one(pool).await.unwrap()
}
