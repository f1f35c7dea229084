//! Reading and acknowledging deliveries.

use std::collections::HashMap;

use itertools::Itertools;
use sqlx::PgPool;

use super::model::{AlertSummary, Delivery, DeliveryKind, DestinationChange, DestinationProblem};
use super::{PushEvent, RegistrationId};
use crate::events::publish_event;

pub const MAX_ACKNOWLEDGEMENT_COUNT: u64 = 200;

pub struct Acknowledgement {
    pub registration_id: RegistrationId,
    pub delivery_ids: Vec<i64>,
}

/// Returns the deliveries that are neither acknowledged nor over, oldest first.
pub async fn list_pending_deliveries(
    pool: &PgPool,
    registration_ids: &[RegistrationId],
) -> sqlx::Result<HashMap<RegistrationId, Vec<Delivery>>> {
    let rows = sqlx::query!(
        r#"SELECT delivery.id, registration_id, delivery.kind AS "kind: DeliveryKind", alert_id, created_at,
                  coalesce(delivery.expires_at, alert.expires_at) AS "expires_at!",
                  nullif(place_index, 0) - 1 AS saved_place_index, shelter_id,
                  destination_problem AS "destination_problem: DestinationProblem"
           FROM push_deliveries delivery
           JOIN push_registrations registration ON registration.id = registration_id
           LEFT JOIN active_alerts alert ON alert.id = alert_id
           WHERE registration_id = ANY ($1)
               AND acknowledged_at IS NULL
               AND coalesce(delivery.expires_at, alert.expires_at) > now()
           ORDER BY delivery.id"#,
        registration_ids,
    )
    .fetch_all(pool)
    .await?;

    let alert_ids = rows
        .iter()
        .filter_map(|row| row.alert_id.clone())
        .unique()
        .collect_vec();
    let summaries = list_alert_summaries(pool, &alert_ids).await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let destination = row.shelter_id.zip(row.destination_problem);
            let delivery = Delivery {
                id: row.id,
                kind: row.kind,
                created_at: row.created_at,
                expires_at: row.expires_at,
                alert: row.alert_id.and_then(|id| summaries.get(&id).cloned()),
                saved_place_index: row.saved_place_index,
                destination: destination
                    .map(|(shelter_id, reason)| DestinationChange { shelter_id, reason }),
            };
            (row.registration_id, delivery)
        })
        .into_group_map())
}

async fn list_alert_summaries(
    pool: &PgPool,
    ids: &[String],
) -> sqlx::Result<HashMap<String, AlertSummary>> {
    if ids.is_empty() {
        return Ok(HashMap::new());
    }
    let summaries = sqlx::query_as!(
        AlertSummary,
        r#"SELECT id, event_id, event, event_type, severity AS "severity: _", headline, area_desc,
                  expires_at AS expires, hazard AS "hazard: _",
                  protective_action AS "protective_action: _", urgency AS "urgency: _", is_emergency
           FROM alerts WHERE id = ANY ($1)"#,
        ids,
    )
    .fetch_all(pool)
    .await?;
    Ok(summaries
        .into_iter()
        .map(|summary| (summary.id.clone(), summary))
        .collect())
}

pub async fn acknowledge_deliveries(
    pool: &PgPool,
    acknowledgements: &[Acknowledgement],
) -> sqlx::Result<()> {
    let (registration_ids, delivery_ids): (Vec<RegistrationId>, Vec<i64>) = acknowledgements
        .iter()
        .flat_map(|entry| {
            entry
                .delivery_ids
                .iter()
                .map(|id| (entry.registration_id, *id))
        })
        .unzip();
    let latencies = sqlx::query_scalar!(
        r#"UPDATE push_deliveries delivery SET acknowledged_at = now()
           FROM unnest($1::bigint[], $2::bigint[]) acknowledged (registration_id, id)
           WHERE delivery.id = acknowledged.id
               AND delivery.registration_id = acknowledged.registration_id
               AND acknowledged_at IS NULL
           RETURNING date_part('epoch', now() - created_at) AS "latency_seconds!""#,
        &registration_ids,
        &delivery_ids,
    )
    .fetch_all(pool)
    .await?;

    let histogram = metrics::histogram!("nearhaven_delivery_latency_seconds");
    for latency_seconds in latencies {
        histogram.record(latency_seconds);
    }
    Ok(())
}

/// Replaces a pending test delivery, so that repeated requests cannot accumulate.
pub async fn queue_test_delivery(
    pool: &PgPool,
    registration_id: RegistrationId,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "WITH replaced AS (
             DELETE FROM push_deliveries WHERE registration_id = $1 AND acknowledged_at IS NULL AND kind = 'test'
         )
         INSERT INTO push_deliveries (registration_id, kind, expires_at)
         VALUES ($1, 'test', now() + interval '30 minutes')",
        registration_id,
    )
    .execute(&mut *transaction)
    .await?;
    let event = PushEvent::DeliveriesQueued {
        registration_id: Some(registration_id),
    };
    publish_event(&mut *transaction, &event).await?;
    transaction.commit().await
}
