use super::fixtures::*;
use super::scenario::{create_deployment, get_alert_list, query_count, set_alerts};
use crate::support::{wait_for, wait_until};

#[tokio::test]
async fn a_new_check_time_comes_with_the_alerts_of_its_poll_before_any_event() {
    let (deployment, nws) = create_deployment(&[("ALERT_POLL_SECONDS", "300")]).await;
    let pool = &deployment.database.pool;
    let warning = AlertBuilder::new("Flood Warning").polygon(DOWNTOWN_BOUNDS);
    set_alerts(&nws, &[&warning]);
    let polling_replica = deployment.spawn_app().await;
    let poll_count_query =
        "SELECT count(*) FROM apalis.jobs WHERE job_type = 'poll_alerts' AND status = 'Done'";
    wait_until("the only poll", async || {
        query_count(pool, poll_count_query).await == 1
    })
    .await;
    drop(polling_replica);
    sqlx::query("UPDATE alerts SET is_withdrawn = true")
        .execute(pool)
        .await
        .unwrap();
    // This replica starts after the poll, so it receives none of the poll's events.
    let app = deployment.spawn_app().await;
    let cached_list = get_alert_list(&app, HOUSTON).await;
    assert!(cached_list["items"][0].is_null());

    // What a replica sees between the commit of a poll that lists the alert again and its event.
    sqlx::raw_sql(
        "UPDATE alerts SET is_withdrawn = false;
         UPDATE alert_feed SET polled_at = now(), checked_at = now()",
    )
    .execute(pool)
    .await
    .unwrap();

    let list = wait_for("the new check time", async || {
        Some(get_alert_list(&app, HOUSTON).await)
            .filter(|list| list["checkedAt"] != cached_list["checkedAt"])
    })
    .await;
    assert_eq!(list["items"][0]["id"], warning.get_id());
}
