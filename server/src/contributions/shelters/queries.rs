use sqlx::PgConnection;
use uuid::Uuid;

use super::fields::ShelterFields;
use crate::shelters::model::{Accommodation, Category, Hazard, ShelterStatus};

/// Returns the shelter that `owner_id` created with this key. Concurrent requests with one key
/// wait here until the first has committed.
pub async fn lock_idempotency_key(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    idempotency_key: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(uuid_hash_extended($1, 0))",
        idempotency_key
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query_scalar!(
        "SELECT id FROM shelters WHERE owner_id = $1 AND idempotency_key = $2",
        owner_id,
        idempotency_key,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn insert_shelter(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    idempotency_key: Option<Uuid>,
    fields: &ShelterFields,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO shelters (
             owner_id, name, description, lat, lon, address, phone, category, tags, hazards, capacity,
             water, food, beds, accessible, pets, medical, power, idempotency_key)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
         RETURNING id",
        owner_id,
        fields.name,
        fields.description,
        fields.lat,
        fields.lon,
        fields.address,
        fields.phone,
        fields.category as _,
        &fields.tags,
        Vec::from_iter(fields.hazards.clone()) as _,
        fields.capacity,
        fields.accommodation.water,
        fields.accommodation.food,
        fields.accommodation.beds,
        fields.accommodation.accessible,
        fields.accommodation.pets,
        fields.accommodation.medical,
        fields.accommodation.power,
        idempotency_key,
    )
    .fetch_one(transaction)
    .await
}

pub async fn get_fields(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<ShelterFields> {
    let row = sqlx::query!(
        r#"SELECT name, description, lat, lon, address, phone, category AS "category: Category", tags,
               hazards AS "hazards: Vec<Hazard>", capacity, water, food, beds, accessible, pets, medical, power
           FROM shelters WHERE id = $1"#,
        shelter_id,
    )
    .fetch_one(transaction)
    .await?;
    Ok(ShelterFields {
        name: row.name,
        description: row.description,
        lat: row.lat,
        lon: row.lon,
        address: row.address,
        phone: row.phone,
        category: row.category,
        tags: row.tags,
        hazards: row.hazards.into_iter().collect(),
        capacity: row.capacity,
        accommodation: Accommodation {
            water: row.water,
            food: row.food,
            beds: row.beds,
            accessible: row.accessible,
            pets: row.pets,
            medical: row.medical,
            power: row.power,
        },
    })
}

pub async fn update_fields(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
    fields: &ShelterFields,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET
             name = $2, description = $3, lat = $4, lon = $5, address = $6, phone = $7, category = $8,
             tags = $9, hazards = $10, capacity = $11, water = $12, food = $13, beds = $14,
             accessible = $15, pets = $16, medical = $17, power = $18,
             updated_at = now(), review_version = review_version + 1
         WHERE id = $1",
        shelter_id,
        fields.name,
        fields.description,
        fields.lat,
        fields.lon,
        fields.address,
        fields.phone,
        fields.category as _,
        &fields.tags,
        Vec::from_iter(fields.hazards.clone()) as _,
        fields.capacity,
        fields.accommodation.water,
        fields.accommodation.food,
        fields.accommodation.beds,
        fields.accommodation.accessible,
        fields.accommodation.pets,
        fields.accommodation.medical,
        fields.accommodation.power,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Returns the new status. A hidden shelter stays hidden and will be restored as pending.
pub async fn revoke_verification(
    transaction: &mut PgConnection,
    shelter_id: Uuid,
) -> sqlx::Result<ShelterStatus> {
    sqlx::query_scalar!(
        r#"UPDATE shelters SET
               status = CASE WHEN status = 'verified' THEN 'pending' ELSE status END,
               restored_status = 'pending'
           WHERE id = $1 RETURNING status AS "status: ShelterStatus""#,
        shelter_id,
    )
    .fetch_one(transaction)
    .await
}

/// Protects the fields from later imports.
pub async fn mark_corrected(transaction: &mut PgConnection, shelter_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE shelters SET corrected_at = now() WHERE id = $1",
        shelter_id
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub async fn delete_shelter(transaction: &mut PgConnection, shelter_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM shelters WHERE id = $1", shelter_id)
        .execute(transaction)
        .await?;
    Ok(())
}
