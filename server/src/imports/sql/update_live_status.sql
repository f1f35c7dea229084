-- Applies official reports, and returns the shelters whose status or occupancy changed.
WITH report AS (
    -- Merged records can report on one shelter twice; an open report wins.
    SELECT DISTINCT ON (id) id, operating_status, occupancy, capacity,
        least(confirmed_at, now()) AS confirmed_at
    FROM jsonb_to_recordset($1) AS record (
        id uuid, operating_status operating_status, occupancy integer, capacity integer,
        confirmed_at timestamptz
    )
    ORDER BY id, operating_status
), decision AS (
    SELECT report.*,
        (stored.operating_status, stored.occupancy)
            IS DISTINCT FROM (report.operating_status, report.occupancy) AS differs,
        -- A person's status outranks an older report. Until it lapses, it also outranks a repeated
        -- report, and a closure outranks every report of the activation that it ended. An
        -- activation is over after 7 days without an open report.
        coalesce(stored.operating_status_source IN ('owner', 'moderator') AND (
            stored.operating_status_confirmed_at > report.confirmed_at
            OR coalesce(report.confirmed_at < stored.feed_open_at + interval '7 days', true) AND (
                stored.feed_status = report.operating_status AND get_effective_operating_status(
                    stored.operating_status, stored.operating_status_confirmed_at,
                    stored.occupancy, stored.capacity
                ) <> 'unknown'
                OR stored.operating_status = 'closed' AND stored.feed_open_at IS NOT NULL
            )
        ), false) AS is_outranked
    FROM report JOIN shelters AS stored USING (id)
    FOR NO KEY UPDATE OF stored
), outranked AS (
    UPDATE shelters
    SET feed_status = decision.operating_status,
        feed_open_at = CASE WHEN decision.operating_status IN ('open', 'full') THEN confirmed_at END
    FROM decision
    WHERE shelters.id = decision.id AND is_outranked
), applied AS (
    UPDATE shelters
    SET feed_status = decision.operating_status,
        feed_open_at = CASE WHEN decision.operating_status IN ('open', 'full') THEN confirmed_at END,
        operating_status = decision.operating_status,
        operating_status_source = 'feed',
        operating_status_confirmed_at = confirmed_at,
        occupancy = decision.occupancy,
        capacity = coalesce(CASE WHEN corrected_at IS NULL THEN decision.capacity END, shelters.capacity)
    FROM decision
    WHERE shelters.id = decision.id AND NOT is_outranked
)
SELECT id AS "id!" FROM decision WHERE differs AND NOT is_outranked
