use reqwest::Method;
use serde_json::json;

use super::device::{Device, build_place, build_registration};
use crate::alerts::fixtures::{DALLAS, HOUSTON};
use crate::alerts::scenario::query_count;
use crate::support::{RequestExt, TestApp, wait_until};

#[tokio::test]
async fn a_registration_is_stored_with_rounded_coordinates() {
    let app = TestApp::spawn().await;
    let device = Device::new(&app);
    let mut registration = build_registration((29.760_427, -95.369_803));
    registration["savedPlaces"] = json!([build_place(DALLAS), build_place(HOUSTON)]);
    registration["locale"] = json!("es");

    device
        .put_registration(&registration)
        .expect_status(200)
        .await;

    registration["currentLocation"] = build_place((29.76, -95.37));
    assert_eq!(
        device
            .request(Method::GET, "/push/registration")
            .expect_status(200)
            .await,
        registration
    );
}

#[tokio::test]
async fn a_registration_needs_no_place_and_no_hazard() {
    let app = TestApp::spawn().await;
    let mut registration = build_registration(HOUSTON);
    registration["currentLocation"] = json!(null);
    registration["hazards"] = json!([]);

    let stored = Device::new(&app)
        .put_registration(&registration)
        .expect_status(200)
        .await;

    assert_eq!(stored, registration);
}

#[tokio::test]
async fn a_sixth_saved_place_is_refused() {
    let app = TestApp::spawn().await;
    let mut registration = build_registration(HOUSTON);
    registration["savedPlaces"] = json!(vec![build_place(DALLAS); 6]);

    let problem = Device::new(&app)
        .put_registration(&registration)
        .expect_problem(422, "invalid_request")
        .await;

    assert_eq!(problem["errors"][0]["field"], "savedPlaces");
}

#[tokio::test]
async fn a_missing_or_short_token_is_refused() {
    let app = TestApp::spawn().await;

    app.get("/push/registration")
        .expect_problem(400, "invalid_device_token")
        .await;
    app.get("/push/registration")
        .header("X-Device-Token", "short")
        .expect_problem(400, "invalid_device_token")
        .await;
}

#[tokio::test]
async fn another_token_cannot_read_or_delete_a_registration() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;
    let other_device = Device::new(&app);

    other_device
        .request(Method::GET, "/push/registration")
        .expect_problem(404, "registration_not_found")
        .await;
    other_device
        .request(Method::DELETE, "/push/registration")
        .expect_status(204)
        .await;

    device
        .request(Method::GET, "/push/registration")
        .expect_status(200)
        .await;
}

#[tokio::test]
async fn another_device_cannot_see_or_acknowledge_a_delivery() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;
    let other_device = Device::register(&app, HOUSTON).await;
    device.request_test_notification().await;

    other_device
        .acknowledge_deliveries(&device.list_deliveries().await)
        .await;

    assert!(other_device.list_deliveries().await.is_empty());
    assert_eq!(device.receive_kinds().await, ["test"]);
}

#[tokio::test]
async fn repeated_test_requests_leave_one_delivery() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;

    device.request_test_notification().await;
    device.request_test_notification().await;

    assert_eq!(device.receive_kinds().await, ["test"]);
}

#[tokio::test]
async fn deleting_a_registration_removes_its_places() {
    let app = TestApp::spawn().await;
    let device = Device::register(&app, HOUSTON).await;

    device
        .request(Method::DELETE, "/push/registration")
        .expect_status(204)
        .await;

    assert_eq!(
        query_count(&app.pool, "SELECT count(*) FROM push_places").await,
        0
    );
    device
        .request(Method::GET, "/push/deliveries")
        .expect_problem(404, "registration_not_found")
        .await;
}

#[tokio::test]
async fn the_purge_keeps_a_registration_unused_for_30_days_but_not_for_401() {
    let app = TestApp::spawn().await;
    let abandoned_device = Device::register(&app, HOUSTON).await;
    let idle_device = Device::register(&app, HOUSTON).await;

    sqlx::raw_sql(
        "UPDATE push_registrations SET updated_at = now() - make_interval(days => CASE id WHEN 1 THEN 401 ELSE 30 END);
         DELETE FROM job_schedules",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    wait_until("the purge", async || {
        query_count(&app.pool, "SELECT count(*) FROM push_registrations").await == 1
    })
    .await;
    abandoned_device
        .request(Method::GET, "/push/registration")
        .expect_status(404)
        .await;
    idle_device.request_test_notification().await;
    assert_eq!(idle_device.receive_kinds().await, ["test"]);
}
