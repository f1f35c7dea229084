//! Every operation in openapi.json, as each kind of caller.

mod fixture;
mod table;

use std::collections::{BTreeMap, BTreeSet};

use reqwest::Method;
use serde_json::Value;

use self::fixture::Fixture;
use self::table::{Body, ROWS, Row};
use crate::support::TestApp;
use crate::support::accounts::TestUser;
use crate::support::media::{create_jpeg, create_upload_form};

fn read_methods_by_operation_id() -> BTreeMap<String, Method> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let path_items = document["paths"].as_object().unwrap().values();
    path_items
        .flat_map(|path_item| path_item.as_object().unwrap())
        .map(|(method, operation)| {
            (
                operation["operationId"].as_str().unwrap().to_owned(),
                method.to_uppercase().parse().unwrap(),
            )
        })
        .collect()
}

async fn spawn_app() -> TestApp {
    TestApp::spawn_with(&[("WRITE_RATE_LIMIT_PER_MINUTE", "1000000")]).await
}

async fn send_request(
    app: &TestApp,
    fixture: &Fixture,
    method: &Method,
    row: &Row,
    caller: Option<&TestUser>,
) -> u16 {
    let mut request = app.request(method.clone(), &fixture.fill_placeholders(row.target));
    if let Some(user) = caller {
        request = request.bearer_auth(&user.token);
    }
    request = match row.body {
        Body::Empty => request,
        Body::Json(template) => request
            .header("content-type", "application/json")
            .body(fixture.fill_placeholders(template)),
        Body::Image => request.multipart(create_upload_form(create_jpeg())),
    };
    request.send().await.unwrap().status().as_u16()
}

#[test]
fn the_table_covers_exactly_the_documented_operations() {
    let documented_ids: BTreeSet<String> = read_methods_by_operation_id().into_keys().collect();
    let table_ids: BTreeSet<String> = ROWS.iter().map(|row| row.operation_id.to_owned()).collect();

    let differences: Vec<_> = documented_ids.symmetric_difference(&table_ids).collect();

    assert!(
        differences.is_empty(),
        "operations in only one of openapi.json and table.rs: {differences:?}"
    );
}

#[tokio::test]
async fn each_caller_gets_the_status_in_the_table() {
    let app = spawn_app().await;
    let methods = read_methods_by_operation_id();
    let mut fixture = Fixture::create(&app).await;
    let mut mismatches = Vec::new();

    for row in ROWS {
        let method = &methods[row.operation_id];
        let mut statuses = [0; 4];
        for (caller_index, status) in statuses.iter_mut().enumerate() {
            let callers = [
                None,
                Some(&fixture.other_user),
                Some(&fixture.owner),
                Some(&fixture.moderator),
            ];
            *status = send_request(&app, &fixture, method, row, callers[caller_index]).await;
            let has_changed_data = method != Method::GET && *status < 300;
            if has_changed_data {
                fixture = Fixture::create(&app).await;
            }
        }
        if statuses != row.expected_statuses {
            mismatches.push(format!(
                "{method} {}: {statuses:?}, expected {:?}",
                row.target, row.expected_statuses
            ));
        }
    }

    assert!(mismatches.is_empty(), "{mismatches:#?}");
}

#[tokio::test]
async fn a_suspended_owner_is_refused_every_write_except_leaving() {
    let app = spawn_app().await;
    let methods = read_methods_by_operation_id();
    let fixture = Fixture::create(&app).await;
    fixture.owner.suspend(&app.pool).await;

    for row in ROWS {
        let method = &methods[row.operation_id];
        let requires_session =
            matches!(row.expected_statuses, [401, _, owner_status, _] if owner_status != 401);
        let is_exempt = ["sign_out", "delete_account"].contains(&row.operation_id);
        if method != Method::GET && requires_session && !is_exempt {
            let status = send_request(&app, &fixture, method, row, Some(&fixture.owner)).await;
            assert_eq!(status, 403, "{method} {}", row.target);
        }
    }
}
