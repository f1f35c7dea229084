//! Inserts shelters for tests.

use chrono::{DateTime, Utc};
use nearhaven_server::shelters::model::{Hazard, OperatingStatus, ShelterStatus};
use serde::Serialize;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

/// Where a shelter is unless `at` moves it: downtown Houston.
pub const DEFAULT_LAT: f64 = 29.76;
pub const DEFAULT_LON: f64 = -95.37;

/// Builds a verified shelter with no owner and an unknown operating status.
pub struct ShelterBuilder {
    columns: Value,
}

impl ShelterBuilder {
    pub fn new() -> Self {
        let columns = json!({"name": "Test shelter", "lat": DEFAULT_LAT, "lon": DEFAULT_LON, "status": "verified"});
        Self { columns }
    }

    /// Sets any column of `shelters`.
    pub fn set(mut self, column: &'static str, value: impl Serialize) -> Self {
        self.columns[column] = json!(value);
        self
    }

    pub fn name(self, name: &str) -> Self {
        self.set("name", name)
    }

    pub fn at(self, lat: f64, lon: f64) -> Self {
        self.set("lat", lat).set("lon", lon)
    }

    pub fn owner(self, owner_id: Uuid) -> Self {
        self.set("owner_id", owner_id)
    }

    pub fn status(self, status: ShelterStatus) -> Self {
        self.set("status", status)
    }

    pub fn hazards(self, hazards: &[Hazard]) -> Self {
        self.set("hazards", hazards)
    }

    /// As reported by the owner at `confirmed_at`.
    pub fn operating_status(self, status: OperatingStatus, confirmed_at: DateTime<Utc>) -> Self {
        self.set("operating_status", status)
            .set("operating_status_source", "owner")
            .set("operating_status_confirmed_at", confirmed_at)
    }

    pub async fn insert(self, pool: &PgPool) -> Uuid {
        let names = self.columns.as_object().unwrap().keys();
        let names = names.cloned().collect::<Vec<_>>().join(", ");
        let statement = format!(
            "INSERT INTO shelters ({names})
             SELECT {names} FROM jsonb_populate_record(NULL::shelters, $1) RETURNING id"
        );
        sqlx::query_scalar(AssertSqlSafe(statement))
            .bind(self.columns)
            .fetch_one(pool)
            .await
            .unwrap()
    }
}
