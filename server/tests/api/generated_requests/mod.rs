//! Sends seeded requests, valid and invalid, to every operation of openapi.json.

mod requests;
mod responses;
mod values;

use std::collections::BTreeMap;

use nearhaven_server::shelters::model::ShelterStatus;
use serde_json::{Value, json};
use uuid::Uuid;
use wiremock::matchers::any;
use wiremock::{Mock, MockServer, ResponseTemplate};

use self::requests::{Operation, generate_request};
use self::responses::ResponseChecker;
use self::values::ValueGenerator;
use crate::support::TestApp;
use crate::support::accounts::{TestUser, create_moderator, create_user};
use crate::support::media::upload_image;
use crate::support::shelters::ShelterBuilder;

const OPENAPI_DOCUMENT: &str = include_str!("../../../openapi.json");
const SEED: u64 = 20_270_110;
const REQUESTS_PER_OPERATION: usize = 60;

async fn start_empty_nws() -> MockServer {
    let nws = MockServer::start().await;
    let feed = ResponseTemplate::new(200)
        .set_body_json(json!({"type": "FeatureCollection", "features": []}));
    Mock::given(any()).respond_with(feed).mount(&nws).await;
    nws
}

/// Creates the accounts and rows that one operation's requests refer to, and may delete.
async fn create_fixtures(app: &TestApp) -> ([TestUser; 3], Vec<Uuid>) {
    let owner = create_user(&app.pool).await;
    let other_user = create_user(&app.pool).await;
    let moderator = create_moderator(&app.pool).await;
    let verified_id = ShelterBuilder::new()
        .owner(owner.id)
        .insert(&app.pool)
        .await;
    let pending_id = ShelterBuilder::new()
        .owner(owner.id)
        .status(ShelterStatus::Pending)
        .insert(&app.pool)
        .await;
    let media = upload_image(app, &owner, verified_id).await;
    let media_id = media["id"].as_str().unwrap().parse().unwrap();
    let known_ids = vec![
        verified_id,
        verified_id,
        pending_id,
        pending_id,
        media_id,
        owner.id,
    ];
    ([owner, other_user, moderator], known_ids)
}

fn list_operations(document: &Value) -> impl Iterator<Item = Operation<'_>> {
    document["paths"]
        .as_object()
        .unwrap()
        .iter()
        .flat_map(|(path, item)| {
            item.as_object()
                .unwrap()
                .iter()
                .map(|(method, definition)| Operation {
                    method,
                    path,
                    definition,
                })
        })
}

#[tokio::test]
async fn every_response_is_below_500_and_matches_its_schema() {
    let nws = start_empty_nws().await;
    let app = TestApp::spawn_with(&[("NWS_BASE_URL", &nws.uri())]).await;
    let document: Value = serde_json::from_str(OPENAPI_DOCUMENT).unwrap();
    let mut checker = ResponseChecker::new(&document);
    let mut first_violations = BTreeMap::new();

    for (operation, seed) in list_operations(&document).zip(SEED..) {
        let (users, known_ids) = create_fixtures(&app).await;
        let mut values = ValueGenerator::new(&document, known_ids, seed);
        for user in users.iter().cycle().take(REQUESTS_PER_OPERATION) {
            let (client, request) = generate_request(&app, &operation, &mut values)
                .bearer_auth(&user.token)
                .build_split();
            let request = request.unwrap();
            let description = format!(
                "{} {:?}",
                request.url(),
                request
                    .body()
                    .and_then(|body| body.as_bytes())
                    .map(String::from_utf8_lossy)
            );
            let response = client.execute(request).await.unwrap();
            if let Some(violation) = checker.find_violation(&operation, response).await {
                first_violations
                    .entry((operation.method, operation.path))
                    .or_insert(format!("{violation} for {description:.600}"));
            }
        }
    }

    assert!(first_violations.is_empty(), "{first_violations:#?}");
}
