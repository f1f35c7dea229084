//! A server with one shelter, its owner and a moderator, and the requests that tests repeat.

use std::ops::Deref;

use nearhaven_server::shelters::model::ShelterStatus;
use reqwest::RequestBuilder;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::accounts::{TestUser, create_moderator, create_user};
use crate::support::media::insert_media;
use crate::support::shelters::ShelterBuilder;
use crate::support::{RequestExt, TestApp};

/// Dereferences to its [`TestApp`].
pub struct Scenario {
    pub app: TestApp,
    pub owner: TestUser,
    pub moderator: TestUser,
    pub shelter_id: Uuid,
}

impl Scenario {
    pub async fn with_verified_shelter() -> Self {
        Self::with_shelter(ShelterBuilder::new()).await
    }

    pub async fn with_pending_shelter() -> Self {
        Self::with_shelter(ShelterBuilder::new().status(ShelterStatus::Pending)).await
    }

    pub async fn with_shelter(shelter: ShelterBuilder) -> Self {
        Self::on_app(TestApp::spawn().await, shelter).await
    }

    pub async fn on_app(app: TestApp, shelter: ShelterBuilder) -> Self {
        let owner = create_user(&app.pool).await;
        let moderator = create_moderator(&app.pool).await;
        let shelter_id = shelter.owner(owner.id).insert(&app.pool).await;
        Self {
            app,
            owner,
            moderator,
            shelter_id,
        }
    }

    pub async fn create_user(&self) -> TestUser {
        create_user(&self.pool).await
    }

    pub async fn create_users(&self, user_count: usize) -> Vec<TestUser> {
        let mut users = Vec::new();
        for _ in 0..user_count {
            users.push(self.create_user().await);
        }
        users
    }

    pub fn get_shelter_path(&self, suffix: &str) -> String {
        format!("/shelters/{}{suffix}", self.shelter_id)
    }

    /// The shelter as a moderator sees it.
    pub async fn get_shelter(&self) -> Value {
        self.get_json(&self.moderator, &self.get_shelter_path(""))
            .await
    }

    pub async fn get_review_item(&self) -> Value {
        self.get_json(
            &self.moderator,
            &format!("/moderation/queue/{}", self.shelter_id),
        )
        .await
    }

    pub async fn get_json(&self, user: &TestUser, path: &str) -> Value {
        self.get(path)
            .bearer_auth(&user.token)
            .expect_status(200)
            .await
    }

    /// The values of `field` in the `items` of a list.
    pub async fn list_field(&self, user: &TestUser, path: &str, field: &str) -> Vec<Value> {
        collect_field(&self.get_json(user, path).await, field)
    }

    pub fn post_json(&self, user: &TestUser, path: &str, body: Value) -> RequestBuilder {
        self.post(path).bearer_auth(&user.token).json(&body)
    }

    pub fn edit_shelter(&self, user: &TestUser, patch: Value) -> RequestBuilder {
        self.patch(&self.get_shelter_path(""))
            .bearer_auth(&user.token)
            .json(&patch)
    }

    pub fn rate_shelter(&self, user: &TestUser, rating: Value) -> RequestBuilder {
        self.post_json(user, &self.get_shelter_path("/ratings"), rating)
    }

    pub fn report_shelter(&self, user: &TestUser, reason: &str) -> RequestBuilder {
        self.post_json(
            user,
            &self.get_shelter_path("/reports"),
            json!({"reason": reason}),
        )
    }

    pub async fn report_as_closed(&self, users: &[TestUser]) {
        for user in users {
            self.report_shelter(user, "closed").expect_status(201).await;
        }
    }

    /// Returns the three reporters.
    pub async fn report_three_times(&self) -> Vec<TestUser> {
        let reporters = self.create_users(3).await;
        self.report_as_closed(&reporters).await;
        reporters
    }

    pub fn moderate_shelter(&self, action: &str, body: Value) -> RequestBuilder {
        self.post_json(
            &self.moderator,
            &format!("/moderation/{}/{action}", self.shelter_id),
            body,
        )
    }

    pub async fn insert_photo(&self, uploader: &TestUser) -> Uuid {
        insert_media(&self.pool, self.shelter_id, uploader.id).await
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::query(statement).execute(&self.pool).await.unwrap();
    }
}

impl Deref for Scenario {
    type Target = TestApp;

    fn deref(&self) -> &TestApp {
        &self.app
    }
}

pub fn collect_field(list: &Value, field: &str) -> Vec<Value> {
    list["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}
