ALTER TABLE shelters ADD COLUMN idempotency_key uuid;
CREATE UNIQUE INDEX shelters_idempotency_key_index ON shelters (owner_id, idempotency_key)
WHERE idempotency_key IS NOT NULL;

CREATE TABLE ratings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shelter_id uuid NOT NULL REFERENCES shelters ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment text CHECK (char_length(comment) <= 500),
    -- Rating again keeps created_at, so the row does not move between pages of a list.
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (shelter_id, user_id) INCLUDE (stars)
);
CREATE INDEX ratings_shelter_id_index ON ratings (shelter_id, created_at DESC, id DESC);
CREATE INDEX ratings_user_id_index ON ratings (user_id, created_at DESC, id DESC);

-- A trigger, so that cascades from account deletion and moves from merges are covered too.
CREATE FUNCTION recompute_rating_averages() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    shelter_ids uuid[] := '{}';
BEGIN
    IF TG_OP <> 'DELETE' THEN
        shelter_ids := ARRAY(SELECT DISTINCT shelter_id FROM new_rows);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        shelter_ids := shelter_ids || ARRAY(SELECT DISTINCT shelter_id FROM old_rows);
    END IF;
    IF cardinality(shelter_ids) = 0 THEN
        RETURN NULL;
    END IF;

    -- Locking in a separate statement gives the aggregate a snapshot that includes every rating
    -- committed by an earlier holder of the lock.
    PERFORM FROM shelters WHERE id = ANY (shelter_ids) ORDER BY id FOR NO KEY UPDATE;
    UPDATE shelters SET (rating_avg, rating_count) = (
        SELECT coalesce(round(avg(stars), 1), 0), count(*) FROM ratings WHERE shelter_id = shelters.id
    )
    WHERE id = ANY (shelter_ids);
    RETURN NULL;
END $$;

CREATE TRIGGER ratings_recompute_insert AFTER INSERT ON ratings
REFERENCING NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION recompute_rating_averages();

CREATE TRIGGER ratings_recompute_update AFTER UPDATE ON ratings
REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
FOR EACH STATEMENT EXECUTE FUNCTION recompute_rating_averages();

CREATE TRIGGER ratings_recompute_delete AFTER DELETE ON ratings
REFERENCING OLD TABLE AS old_rows
FOR EACH STATEMENT EXECUTE FUNCTION recompute_rating_averages();

CREATE TYPE report_reason AS ENUM (
    'closed', 'wrong_location', 'unsafe', 'duplicate', 'inappropriate_media', 'other'
);
CREATE TYPE report_state AS ENUM ('open', 'resolved', 'dismissed');

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shelter_id uuid NOT NULL REFERENCES shelters ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason report_reason NOT NULL,
    note text CHECK (char_length(note) <= 500),
    state report_state NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_open_index ON reports (shelter_id, user_id) WHERE state = 'open';
CREATE INDEX reports_shelter_id_index ON reports (shelter_id);
CREATE INDEX reports_user_id_index ON reports (user_id, created_at DESC, id DESC);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id);

CREATE TYPE quota_kind AS ENUM ('shelter', 'rating', 'report', 'arrival', 'block');

-- Counted apart from the contributions, so that deleting one does not restore the quota.
CREATE TABLE contribution_quotas (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind quota_kind NOT NULL,
    used_count integer NOT NULL DEFAULT 1,
    resets_at timestamptz NOT NULL DEFAULT now() + interval '24 hours',
    PRIMARY KEY (user_id, kind)
);

-- The feed merges these three indexes.
CREATE INDEX shelters_feed_index ON shelters (created_at DESC, id DESC) WHERE source IS NULL;
CREATE INDEX media_feed_index ON media (created_at DESC, id DESC);
CREATE INDEX ratings_feed_index ON ratings (created_at DESC, id DESC);
