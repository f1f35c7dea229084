//! Runs `import-shelters` on file contents and reads the result.

use std::process::Output;

use serde_json::Value;
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::Deployment;

pub struct Importer {
    pub deployment: Deployment,
    pub pool: PgPool,
}

impl Importer {
    pub async fn create() -> Self {
        Self::create_with(&[]).await
    }

    pub async fn create_with(settings: &[(&str, &str)]) -> Self {
        let deployment = Deployment::create(settings).await;
        Self {
            pool: deployment.database.pool.clone(),
            deployment,
        }
    }

    async fn run_import(&self, content: &[u8], options: &[&str]) -> Output {
        let path = self.deployment.data_directory.path().join("county.txt");
        std::fs::write(&path, content).unwrap();
        self.deployment
            .run_command(&[&["import-shelters", path.to_str().unwrap()], options].concat())
            .await
    }

    /// Asserts success and returns the report.
    pub async fn import_with(&self, content: impl AsRef<[u8]>, options: &[&str]) -> String {
        let output = self.run_import(content.as_ref(), options).await;
        assert!(
            output.status.success(),
            "{}",
            String::from_utf8_lossy(&output.stderr)
        );
        String::from_utf8(output.stdout).unwrap()
    }

    pub async fn import(&self, content: impl AsRef<[u8]>) -> String {
        self.import_with(content, &[]).await
    }

    pub async fn expect_failure(
        &self,
        content: impl AsRef<[u8]>,
        options: &[&str],
        expected_message: &str,
    ) {
        let output = self.run_import(content.as_ref(), options).await;
        let message = String::from_utf8_lossy(&output.stderr);
        assert!(
            !output.status.success(),
            "expected a failure with {expected_message:?}"
        );
        assert!(
            message.contains(expected_message),
            "expected {expected_message:?} in {message:?}"
        );
    }

    /// One array of `columns` per shelter, ordered by source id.
    pub async fn select_columns(&self, columns: &'static str) -> Value {
        let statement = format!(
            "SELECT coalesce(jsonb_agg(jsonb_build_array({columns}) ORDER BY source_id), '[]') FROM shelters"
        );
        sqlx::query_scalar(AssertSqlSafe(statement))
            .fetch_one(&self.pool)
            .await
            .unwrap()
    }

    pub async fn execute_sql(&self, statements: &'static str) {
        sqlx::raw_sql(statements).execute(&self.pool).await.unwrap();
    }
}

#[track_caller]
pub fn assert_contains(report: &str, expected: &str) {
    assert!(
        report.contains(expected),
        "expected {expected:?} in {report:?}"
    );
}
