//! The accounts and records that the table's placeholders name.

use chrono::Utc;
use nearhaven_server::shelters::model::{OperatingStatus, ShelterStatus};
use uuid::Uuid;

use crate::support::TestApp;
use crate::support::accounts::{TestUser, create_moderator, create_user};
use crate::support::media::upload_image;
use crate::support::shelters::ShelterBuilder;

pub struct Fixture {
    pub other_user: TestUser,
    pub owner: TestUser,
    pub moderator: TestUser,
    placeholders: [(&'static str, Uuid); 8],
}

impl Fixture {
    pub async fn create(app: &TestApp) -> Self {
        let pool = &app.pool;
        let owner = create_user(pool).await;
        let suspended_user = create_user(pool).await;
        suspended_user.suspend(pool).await;

        let build_shelter = |status| {
            ShelterBuilder::new()
                .at(0.0, 0.0)
                .owner(owner.id)
                .status(status)
        };
        let shelter_id = build_shelter(ShelterStatus::Pending)
            .operating_status(OperatingStatus::Open, Utc::now())
            .insert(pool)
            .await;
        let hidden_id = build_shelter(ShelterStatus::Hidden).insert(pool).await;
        let rated_shelter_id = ShelterBuilder::new().insert(pool).await;
        let upload_media = async |shelter_id| {
            let media = upload_image(app, &owner, shelter_id).await;
            media["id"].as_str().unwrap().parse().unwrap()
        };

        let insert_record = async |statement: &'static str, shelter_id: Uuid| {
            sqlx::query_scalar(statement)
                .bind(shelter_id)
                .bind(owner.id)
                .fetch_one(pool)
                .await
                .unwrap()
        };
        let rating_id = insert_record(
            "INSERT INTO ratings (shelter_id, user_id, stars, comment) VALUES ($1, $2, 3, 'Fine') RETURNING id",
            rated_shelter_id,
        )
        .await;
        let report_id = insert_record(
            "INSERT INTO reports (shelter_id, user_id, reason) VALUES ($1, $2, 'closed') RETURNING id",
            shelter_id,
        )
        .await;

        Self {
            placeholders: [
                ("{shelter}", shelter_id),
                ("{hidden}", hidden_id),
                ("{media}", upload_media(shelter_id).await),
                ("{hiddenMedia}", upload_media(hidden_id).await),
                ("{rating}", rating_id),
                ("{report}", report_id),
                ("{user}", create_user(pool).await.id),
                ("{suspended}", suspended_user.id),
            ],
            other_user: create_user(pool).await,
            moderator: create_moderator(pool).await,
            owner,
        }
    }

    pub fn fill_placeholders(&self, template: &str) -> String {
        self.placeholders
            .iter()
            .fold(template.to_owned(), |text, (placeholder, id)| {
                text.replace(placeholder, &id.to_string())
            })
    }
}
