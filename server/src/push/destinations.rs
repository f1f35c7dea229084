//! The shelter that a device is travelling to.

use sqlx::PgConnection;
use uuid::Uuid;

use super::RegistrationId;
use crate::shelters::find_survivor_id;

/// Makes `requested_id` the destination, or the shelter that it was merged into.
pub async fn update_destination(
    transaction: &mut PgConnection,
    registration_id: RegistrationId,
    stored_id: Option<Uuid>,
    requested_id: Option<Uuid>,
) -> sqlx::Result<()> {
    if requested_id == stored_id {
        return Ok(());
    }
    let shelter_id = match requested_id {
        Some(id) => Some(resolve_shelter_id(transaction, id).await?),
        None => None,
    };
    if shelter_id == stored_id {
        return Ok(());
    }
    replace_destination(transaction, registration_id, shelter_id).await
}

/// Makes `survivor_id` the destination of every device that has chosen `duplicate_id` or chooses
/// it later. The caller holds the locks of both shelters.
pub async fn redirect_destinations(
    transaction: &mut PgConnection,
    duplicate_id: Uuid,
    survivor_id: Uuid,
) -> sqlx::Result<()> {
    let registration_ids = sqlx::query_scalar!(
        "WITH moved_redirects AS (UPDATE shelter_redirects SET survivor_id = $2 WHERE survivor_id = $1),
              new_redirect AS (INSERT INTO shelter_redirects (duplicate_id, survivor_id) VALUES ($1, $2))
         UPDATE push_registrations SET destination_shelter_id = $2 WHERE destination_shelter_id = $1
         RETURNING id",
        duplicate_id,
        survivor_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    report_existing_problem(transaction, &registration_ids, survivor_id).await
}

/// Returns the shelter that `shelter_id` was merged into, else `shelter_id`.
async fn resolve_shelter_id(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<Uuid> {
    // Waits for a merge in progress, so that the next statement sees its redirect.
    sqlx::query!("SELECT FROM shelters WHERE id = $1 FOR SHARE", shelter_id)
        .execute(&mut *transaction)
        .await?;
    let survivor_id = find_survivor_id(transaction, shelter_id).await?;
    Ok(survivor_id.unwrap_or(shelter_id))
}

/// Also drops the pending deliveries about the previous destination.
async fn replace_destination(
    transaction: &mut PgConnection,
    registration_id: RegistrationId,
    shelter_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH dropped AS (
             DELETE FROM push_deliveries
             WHERE registration_id = $1 AND acknowledged_at IS NULL AND kind = 'destination'
         )
         UPDATE push_registrations SET destination_shelter_id = $2, destination_chosen_at = now() WHERE id = $1",
        registration_id,
        shelter_id,
    )
    .execute(&mut *transaction)
    .await?;

    if let Some(shelter_id) = shelter_id {
        report_existing_problem(transaction, &[registration_id], shelter_id).await?;
    }
    Ok(())
}

/// A trigger reports only changes, but a new destination can already be full, closed or hidden.
async fn report_existing_problem(
    transaction: &mut PgConnection,
    registration_ids: &[RegistrationId],
    shelter_id: Uuid,
) -> sqlx::Result<()> {
    // FOR SHARE orders this against a concurrent status change, whose trigger then sees the rows.
    sqlx::query!(
        "SELECT report_destination_problem(
             $1, get_destination_problem((SELECT shelters FROM shelters WHERE id = $2 FOR SHARE))
         )",
        registration_ids,
        shelter_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
