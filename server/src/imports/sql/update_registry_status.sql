-- A registry replaces only its own status, or a feed's report that is over a day old.
UPDATE shelters
SET operating_status = record.operating_status, operating_status_source = 'registry',
    operating_status_confirmed_at = NULL, occupancy = NULL
FROM jsonb_to_recordset($1) AS record (id uuid, operating_status operating_status)
WHERE shelters.id = record.id
    AND shelters.operating_status <> record.operating_status
    AND (
        operating_status_source = 'registry'
        OR operating_status_source = 'feed' AND operating_status_confirmed_at < now() - interval '24 hours'
    )
RETURNING shelters.id
