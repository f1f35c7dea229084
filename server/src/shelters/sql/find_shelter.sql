SELECT id, owner_id, name, description, lat, lon, address, phone, category AS "category: _", tags,
    hazards AS "hazards: _", capacity, occupancy, water, food, beds, accessible, pets, medical,
    power, flood_prone, status AS "status: _", disputed,
    get_effective_operating_status(
        operating_status, operating_status_confirmed_at, occupancy, capacity
    ) AS "operating_status!: _",
    operating_status AS "reported_operating_status: _",
    operating_status_source AS "operating_status_source: _", operating_status_confirmed_at,
    rating_avg, rating_count, source, created_at, updated_at,
    0::float8 AS "chord!"
FROM shelters
WHERE id = $1
