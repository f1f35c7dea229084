SELECT id AS "id!", owner_id, name AS "name!", description AS "description!", lat AS "lat!",
    lon AS "lon!", address, phone, category AS "category!: _", tags AS "tags!",
    hazards AS "hazards!: _", capacity, occupancy, water, food, beds, accessible, pets, medical,
    power, flood_prone, status AS "status!: _", disputed AS "disputed!",
    get_effective_operating_status(
        operating_status, operating_status_confirmed_at, occupancy, capacity
    ) AS "operating_status!: _",
    operating_status AS "reported_operating_status!: _",
    operating_status_source AS "operating_status_source: _", operating_status_confirmed_at,
    rating_avg AS "rating_avg!", rating_count AS "rating_count!", source,
    created_at AS "created_at!", updated_at AS "updated_at!",
    unit_vector <-> (SELECT to_unit_vector($1, $2)) AS "chord!"
FROM list_nearest_shelters(to_unit_vector($1, $2), $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
