ALTER TABLE shelters
    -- Incremented by every edit, report and decision. A decision on an older version conflicts.
    ADD COLUMN review_version integer NOT NULL DEFAULT 0,
    -- When reports hid or disputed the shelter. NULL once a moderator has reviewed it.
    ADD COLUMN flagged_at timestamptz,
    -- The status that restoring a hidden shelter gives it.
    ADD COLUMN restored_status shelter_status NOT NULL DEFAULT 'pending'
        CHECK (restored_status <> 'hidden');

CREATE INDEX shelters_review_index ON shelters (id)
WHERE status <> 'verified' OR flagged_at IS NOT NULL;

-- Users whose reports are still queued but no longer count toward hiding the shelter.
CREATE TABLE excluded_reporters (
    shelter_id uuid NOT NULL REFERENCES shelters ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (shelter_id, user_id)
);
CREATE INDEX excluded_reporters_user_id_index ON excluded_reporters (user_id);

CREATE TYPE moderation_action AS ENUM (
    'approve', 'hide', 'dismiss', 'restore', 'correct', 'merge', 'remove_media', 'remove_comment',
    'suspend', 'reinstate', 'set_operating_status', 'close', 'auto_hide', 'dispute'
);

CREATE TABLE moderation_log (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    action moderation_action NOT NULL,
    -- NULL for an automatic action or a deleted account.
    moderator_id uuid REFERENCES users ON DELETE SET NULL,
    shelter_id uuid REFERENCES shelters ON DELETE SET NULL,
    -- Copied, because an entry outlives a merged or deleted shelter.
    shelter_name text,
    -- The user whose shelter, media, comment or account the action concerns.
    affected_user_id uuid REFERENCES users ON DELETE SET NULL,
    reason text CHECK (char_length(reason) <= 500),
    -- The new status, for `set_operating_status`.
    operating_status operating_status,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX moderation_log_created_at_index ON moderation_log (created_at DESC, id DESC);
CREATE INDEX moderation_log_shelter_id_index ON moderation_log (shelter_id, created_at DESC);
CREATE INDEX moderation_log_affected_user_id_index
ON moderation_log (affected_user_id, created_at DESC, id DESC);
CREATE INDEX moderation_log_moderator_id_index ON moderation_log (moderator_id);

-- A disputed shelter is visible only because a feed lists it as open, so it is hidden when the
-- feed stops doing so before a moderator has decided.
CREATE FUNCTION hide_disputed_shelter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.restored_status := NEW.status;
    NEW.status := 'hidden';
    NEW.disputed := false;
    NEW.review_version := NEW.review_version + 1;
    INSERT INTO moderation_log (action, shelter_id, shelter_name, affected_user_id)
    VALUES ('auto_hide', NEW.id, NEW.name, NEW.owner_id);
    RETURN NEW;
END $$;

CREATE TRIGGER shelters_hide_disputed BEFORE UPDATE OF feed_open_at ON shelters
FOR EACH ROW WHEN (NEW.disputed AND NEW.status <> 'hidden' AND NEW.feed_open_at IS NULL)
EXECUTE FUNCTION hide_disputed_shelter();

-- The reverse: a shelter that reports hid becomes disputed when a feed lists it as open.
CREATE FUNCTION dispute_hidden_shelter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.status := NEW.restored_status;
    NEW.disputed := true;
    NEW.review_version := NEW.review_version + 1;
    INSERT INTO moderation_log (action, shelter_id, shelter_name, affected_user_id)
    VALUES ('dispute', NEW.id, NEW.name, NEW.owner_id);
    RETURN NEW;
END $$;

CREATE TRIGGER shelters_dispute_hidden BEFORE UPDATE OF feed_open_at ON shelters
FOR EACH ROW WHEN (
    NEW.status = 'hidden' AND NEW.flagged_at IS NOT NULL
    AND NEW.feed_open_at > now() - interval '24 hours'
)
EXECUTE FUNCTION dispute_hidden_shelter();

-- In priority order. `hidden` holds shelters that a moderator hid, which await no decision.
CREATE TYPE queue_category AS ENUM ('disputed', 'auto_hidden', 'reported', 'pending', 'hidden');

CREATE VIEW moderation_queue AS
SELECT
    shelters.id AS shelter_id,
    CASE
        WHEN disputed THEN 'disputed'
        WHEN flagged_at IS NOT NULL THEN 'auto_hidden'
        WHEN candidates.report_count > 0 THEN 'reported'
        WHEN status = 'pending' THEN 'pending'
        ELSE 'hidden'
    END::queue_category AS category,
    coalesce(flagged_at, candidates.first_reported_at, updated_at) AS queued_at,
    candidates.report_count
FROM (
    SELECT id, count(reported_at) AS report_count, min(reported_at) AS first_reported_at
    FROM (
        SELECT id, NULL::timestamptz AS reported_at FROM shelters
        WHERE status <> 'verified' OR flagged_at IS NOT NULL
        UNION ALL
        SELECT shelter_id, created_at FROM reports WHERE state = 'open'
    ) AS reasons
    GROUP BY id
) AS candidates
JOIN shelters USING (id);
