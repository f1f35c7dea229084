use crate::support::accounts::create_user;
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, RequestExt};

#[tokio::test]
async fn request_logs_hold_no_coordinates_or_tokens() {
    let deployment = Deployment::create(&[("RUST_LOG", "warn,nearhaven_server=trace")]).await;
    let server = deployment.spawn_process().await;
    let user = create_user(&deployment.database.pool).await;
    ShelterBuilder::new()
        .insert(&deployment.database.pool)
        .await;

    server
        .get("/shelters?lat=29.7612&lon=-95.3687")
        .expect_status(200)
        .await;
    server
        .get("/account")
        .bearer_auth(&user.token)
        .expect_status(200)
        .await;
    // NWS is unreachable in this test, so the failed point query is logged.
    server
        .get("/alerts?lat=29.7612&lon=-95.3687")
        .send()
        .await
        .unwrap();

    let log = server.read_log();
    assert!(log.contains("list_nearest_shelters"), "{log}");
    for private_value in ["=29.76", ":29.76", "95.36", "95.37", &user.token] {
        assert!(!log.contains(private_value), "{private_value} is in {log}");
    }
}
