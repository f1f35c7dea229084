INSERT INTO shelters (
    id, source, source_id, status, operating_status, operating_status_source,
    name, description, lat, lon, address, phone, category, tags, hazards, capacity,
    water, food, beds, accessible, pets, medical, power, flood_prone
)
SELECT
    id, $1, source_id, status, operating_status, 'registry',
    name, description, lat, lon, address, phone, category, tags, hazards, capacity,
    water, food, beds, accessible, pets, medical, power, flood_prone
FROM jsonb_populate_recordset(NULL::shelters, $2)
