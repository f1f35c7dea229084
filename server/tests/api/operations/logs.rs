use regex::Regex;

use crate::support::accounts::create_user;
use crate::support::shelters::ShelterBuilder;
use crate::support::{Deployment, RequestExt};

#[tokio::test]
async fn request_logs_hold_no_coordinates_or_tokens() {
    let deployment = Deployment::create(&[("RUST_LOG", "warn,nearhaven_server=trace")]).await;
    let server = deployment.spawn_process().await;
    let user = create_user(&deployment.database.pool).await;
    ShelterBuilder::new()
        .at(61.2181, -149.9003)
        .insert(&deployment.database.pool)
        .await;

    server
        .get("/shelters?lat=61.2181&lon=-149.9003")
        .expect_status(200)
        .await;
    server
        .get("/account")
        .bearer_auth(&user.token)
        .expect_status(200)
        .await;
    // NWS is unreachable in this test, so the failed point query is logged.
    server
        .get("/alerts?lat=61.2181&lon=-149.9003")
        .send()
        .await
        .unwrap();

    let log = server.read_log();
    assert!(log.contains("list_nearest_shelters"), "{log}");
    // A duration can have the digits of a coordinate. The seconds of a timestamp stay below 61.
    let log = Regex::new(r"[\d.]+[nµm]?s\b")
        .unwrap()
        .replace_all(&log, "");
    for private_value in ["61.2", "149.9", &user.token] {
        assert!(!log.contains(private_value), "{private_value} is in {log}");
    }
}
