-- $1 holds the records and $2 the columns that the file lacks, which keep their values.
-- `status` is never updated, and a row that a moderator corrected is left alone.
UPDATE shelters
SET name = merged.name, description = merged.description, lat = merged.lat, lon = merged.lon,
    address = merged.address, phone = merged.phone, category = merged.category, tags = merged.tags,
    hazards = merged.hazards, capacity = merged.capacity, water = merged.water, food = merged.food,
    beds = merged.beds, accessible = merged.accessible, pets = merged.pets,
    medical = merged.medical, power = merged.power, flood_prone = merged.flood_prone,
    updated_at = now()
FROM jsonb_array_elements($1) AS record
JOIN shelters AS stored ON stored.id = (record ->> 'id')::uuid,
    jsonb_populate_record(stored, record - $2::text[] - '{status,operating_status}'::text[]) AS merged
WHERE shelters.id = stored.id AND shelters.corrected_at IS NULL AND merged IS DISTINCT FROM stored
RETURNING shelters.id
