-- The location index yields rows in distance order. WITH TIES keeps shelters that share a position
-- together, so that the caller can order them by id without sorting the whole radius.
SELECT id, owner_id, name, description, lat, lon, address, phone, category AS "category: _", tags,
    hazards AS "hazards: _", capacity, occupancy, water, food, beds, accessible, pets, medical,
    power, flood_prone, status AS "status: _", disputed,
    get_effective_operating_status(
        operating_status, operating_status_confirmed_at, occupancy, capacity
    ) AS "operating_status!: _",
    operating_status AS "reported_operating_status: _",
    operating_status_source AS "operating_status_source: _", operating_status_confirmed_at,
    rating_avg, rating_count, source, created_at, updated_at,
    location <-> ST_Point($2, $1, 4326)::geography AS "distance_meters!"
FROM shelters
WHERE ST_DWithin(location, ST_Point($2, $1, 4326)::geography, $3, use_spheroid => false)
    AND ($4::float8 IS NULL OR (location <-> ST_Point($2, $1, 4326)::geography, id) > ($4, $5))
    AND matches_shelter_filter(shelters, $6, $7, $8, $9, $10, $11)
ORDER BY "distance_meters!"
FETCH FIRST ($12::bigint) ROWS WITH TIES
