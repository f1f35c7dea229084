//! Storage of registrations.

use itertools::Itertools;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};

use super::destinations::update_destination;
use super::device_token::DeviceToken;
use super::model::{PushPlace, PushRegistration};
use crate::shelters::model::Hazard;
use crate::tips::Locale;

pub type RegistrationId = i64;

/// Also records the device's activity, at most once a day, which defers its purge.
pub async fn find_registration_id(
    pool: &PgPool,
    token: &DeviceToken,
) -> sqlx::Result<Option<RegistrationId>> {
    sqlx::query_scalar!(
        "WITH renewed AS (
             UPDATE push_registrations SET updated_at = now()
             WHERE token_hash = $1 AND updated_at < now() - interval '1 day'
         )
         SELECT id FROM push_registrations WHERE token_hash = $1",
        token.as_hash(),
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_registration(
    pool: &PgPool,
    token: &DeviceToken,
) -> sqlx::Result<Option<PushRegistration>> {
    let row = sqlx::query!(
        r#"SELECT hazards AS "hazards: Vec<Hazard>", locale AS "locale: Locale", destination_shelter_id,
                  current_location AS "current_location: Json<PushPlace>",
                  coalesce(saved_places, '[]') AS "saved_places!: Json<Vec<PushPlace>>"
           FROM push_registrations registration, LATERAL (
               SELECT json_agg(place) FILTER (WHERE place_index = 0) -> 0 AS current_location,
                      json_agg(place ORDER BY place_index) FILTER (WHERE place_index > 0) AS saved_places
               FROM push_places, json_build_object('lat', ST_Y(location), 'lon', ST_X(location)) place
               WHERE registration_id = registration.id
           ) places
           WHERE token_hash = $1"#,
        token.as_hash(),
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| PushRegistration {
        hazards: row.hazards,
        locale: row.locale,
        current_location: row.current_location.map(|place| place.0),
        saved_places: row.saved_places.0,
        destination_shelter_id: row.destination_shelter_id,
    }))
}

pub async fn save_registration(
    pool: &PgPool,
    token: &DeviceToken,
    registration: &PushRegistration,
) -> sqlx::Result<RegistrationId> {
    let hazards = registration.hazards.iter().copied().unique().collect_vec();
    let mut transaction = pool.begin().await?;
    let stored = sqlx::query!(
        "INSERT INTO push_registrations (token_hash, hazards, locale) VALUES ($1, $2, $3)
         ON CONFLICT (token_hash) DO UPDATE
         SET hazards = excluded.hazards, locale = excluded.locale, updated_at = now()
         RETURNING id, destination_shelter_id",
        token.as_hash(),
        hazards as _,
        registration.locale as _,
    )
    .fetch_one(&mut *transaction)
    .await?;

    replace_places(&mut transaction, stored.id, registration).await?;
    update_destination(
        &mut transaction,
        stored.id,
        stored.destination_shelter_id,
        registration.destination_shelter_id,
    )
    .await?;
    transaction.commit().await?;
    Ok(stored.id)
}

async fn replace_places(
    transaction: &mut PgConnection,
    registration_id: RegistrationId,
    registration: &PushRegistration,
) -> sqlx::Result<()> {
    let current_place = registration.current_location.iter().map(|place| (0, place));
    let (indexes, lats, lons): (Vec<i16>, Vec<f64>, Vec<f64>) = current_place
        .chain((1..).zip(&registration.saved_places))
        .map(|(index, place)| (index, place.lat.degrees(), place.lon.degrees()))
        .multiunzip();

    sqlx::query!(
        "DELETE FROM push_places WHERE registration_id = $1",
        registration_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO push_places (registration_id, place_index, location)
         SELECT $1, place_index, ST_Point(round(lon::numeric, 3), round(lat::numeric, 3), 4326)
         FROM unnest($2::smallint[], $3::float8[], $4::float8[]) place (place_index, lat, lon)",
        registration_id,
        &indexes,
        &lats,
        &lons,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_registration(pool: &PgPool, token: &DeviceToken) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM push_registrations WHERE token_hash = $1 RETURNING id)
         DELETE FROM push_deliveries USING deleted WHERE registration_id = deleted.id",
        token.as_hash(),
    )
    .execute(pool)
    .await?;
    Ok(())
}
