-- When the oldest open report was filed, or NULL. With it, a shelter's position in the moderation
-- queue depends on its own row alone, so an index can hold the queue in order.
ALTER TABLE shelters ADD COLUMN first_reported_at timestamptz;

UPDATE shelters SET first_reported_at = oldest.created_at
FROM (
    SELECT shelter_id, min(created_at) AS created_at FROM reports WHERE state = 'open' GROUP BY shelter_id
) AS oldest
WHERE id = oldest.shelter_id;

-- A trigger, so that cascades from account deletion are covered too. Only settled reports move
-- to another shelter.
CREATE FUNCTION update_first_reported_at() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    reported_shelter_id uuid := coalesce(NEW.shelter_id, OLD.shelter_id);
    oldest_created_at timestamptz;
BEGIN
    -- Locking first gives the aggregate a snapshot that includes the previous holder's reports.
    PERFORM FROM shelters WHERE id = reported_shelter_id FOR NO KEY UPDATE;
    SELECT min(created_at) INTO oldest_created_at FROM reports
    WHERE shelter_id = reported_shelter_id AND state = 'open';
    UPDATE shelters SET first_reported_at = oldest_created_at
    WHERE id = reported_shelter_id AND first_reported_at IS DISTINCT FROM oldest_created_at;
    RETURN NULL;
END $$;

CREATE TRIGGER reports_update_first_reported_at AFTER INSERT OR UPDATE OF state OR DELETE ON reports
FOR EACH ROW EXECUTE FUNCTION update_first_reported_at();

CREATE FUNCTION get_queue_category(
    status shelter_status, disputed boolean, flagged_at timestamptz, first_reported_at timestamptz
) RETURNS queue_category LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN CASE
    WHEN disputed THEN 'disputed'::queue_category
    WHEN flagged_at IS NOT NULL THEN 'auto_hidden'
    WHEN first_reported_at IS NOT NULL THEN 'reported'
    WHEN status = 'pending' THEN 'pending'
    ELSE 'hidden'
END;

CREATE OR REPLACE VIEW moderation_queue AS
SELECT
    id AS shelter_id,
    get_queue_category(status, disputed, flagged_at, first_reported_at) AS category,
    coalesce(flagged_at, first_reported_at, updated_at) AS queued_at,
    (SELECT count(*) FROM reports WHERE shelter_id = shelters.id AND state = 'open') AS report_count
FROM shelters
WHERE status <> 'verified' OR flagged_at IS NOT NULL OR first_reported_at IS NOT NULL;

-- The expressions and the predicate must equal the view's. The included columns let the counts
-- use an index-only scan.
CREATE INDEX shelters_queue_index ON shelters (
    get_queue_category(status, disputed, flagged_at, first_reported_at),
    coalesce(flagged_at, first_reported_at, updated_at),
    id
) INCLUDE (status, disputed, flagged_at, first_reported_at)
WHERE status <> 'verified' OR flagged_at IS NOT NULL OR first_reported_at IS NOT NULL;

DROP INDEX shelters_review_index;
