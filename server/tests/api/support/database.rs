//! One PostgreSQL database per test, cloned from a migrated template.

use std::hash::{DefaultHasher, Hash, Hasher};

use nearhaven_server::config::DatabaseConfig;
use nearhaven_server::database::migrate_database;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use url::Url;
use uuid::Uuid;

/// Serializes template creation between test threads and processes.
const TEMPLATE_LOCK_QUERY: &str = "SELECT pg_advisory_lock(hashtext($1))";

/// A database that is dropped with this value.
pub struct TestDatabase {
    pub url: String,
    pub pool: PgPool,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        Self::create_from(&prepare_template().await).await
    }

    /// A database without migrations.
    pub async fn create_empty() -> Self {
        Self::create_from("template0").await
    }

    async fn create_from(template_name: &str) -> Self {
        let name = format!("nearhaven_test_{}", Uuid::new_v4().simple());
        let mut connection = connect_maintenance_database().await;
        execute_statement(
            &mut connection,
            format!("CREATE DATABASE {name} TEMPLATE {template_name}"),
        )
        .await;
        let url = build_database_url(&name);
        let pool = PgPoolOptions::new()
            .max_connections(3)
            .connect_lazy(&url)
            .unwrap();
        Self { url, pool, name }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's runtime cannot be blocked on from inside.
        let cleanup = std::thread::spawn(move || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(async {
                execute_statement(&mut connect_maintenance_database().await, statement).await;
            });
        });
        cleanup.join().ok();
    }
}

/// Returns this checkout's template, which is migrated again whenever the test binary changes.
async fn prepare_template() -> String {
    let name = format!(
        "nearhaven_template_{:x}",
        compute_hash(env!("CARGO_MANIFEST_DIR"))
    );
    let build_time = std::env::current_exe()
        .unwrap()
        .metadata()
        .unwrap()
        .modified()
        .unwrap();
    let build_id = compute_hash(build_time).to_string();

    let mut connection = connect_maintenance_database().await;
    sqlx::query(TEMPLATE_LOCK_QUERY)
        .bind(&name)
        .execute(&mut connection)
        .await
        .unwrap();
    let template_build_id: Option<Option<String>> = sqlx::query_scalar(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = $1",
    )
    .bind(&name)
    .fetch_optional(&mut connection)
    .await
    .unwrap();
    if template_build_id.flatten().as_ref() != Some(&build_id) {
        execute_statement(
            &mut connection,
            format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)"),
        )
        .await;
        let config = DatabaseConfig {
            database_url: build_database_url(&name).into(),
        };
        migrate_database(&config).await.unwrap();
        execute_statement(
            &mut connection,
            format!("COMMENT ON DATABASE {name} IS '{build_id}'"),
        )
        .await;
    }
    name
}

/// The URL of database `name` on the server that `DATABASE_URL` names.
fn build_database_url(name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned());
    let mut url = Url::parse(&server_url).unwrap();
    url.set_path(name);
    url.into()
}

async fn connect_maintenance_database() -> PgConnection {
    PgConnection::connect(&build_database_url("postgres"))
        .await
        .expect("PostgreSQL must be running at DATABASE_URL, by default on localhost")
}

async fn execute_statement(connection: &mut PgConnection, statement: String) {
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(connection)
        .await
        .unwrap();
}

fn compute_hash(value: impl Hash) -> u64 {
    let mut hasher = DefaultHasher::new();
    value.hash(&mut hasher);
    hasher.finish()
}
