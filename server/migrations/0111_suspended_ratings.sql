-- A suspended user's ratings are not listed, so they count toward no average.
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

CREATE FUNCTION update_rating_averages(shelter_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    IF cardinality(shelter_ids) = 0 THEN
        RETURN;
    END IF;

    -- Locking in a separate statement gives the aggregate a snapshot that includes every rating
    -- committed by an earlier holder of the lock.
    PERFORM FROM shelters WHERE id = ANY (shelter_ids) ORDER BY id FOR NO KEY UPDATE;
    UPDATE shelters SET (rating_avg, rating_count) = (
        SELECT coalesce(round(avg(stars), 1), 0), count(*) FROM ratings
        WHERE shelter_id = shelters.id
            AND NOT EXISTS (SELECT FROM users WHERE users.id = user_id AND suspended_at IS NOT NULL)
    )
    WHERE id = ANY (shelter_ids);
END $$;

CREATE OR REPLACE FUNCTION recompute_rating_averages() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    shelter_ids uuid[] := '{}';
BEGIN
    IF TG_OP <> 'DELETE' THEN
        shelter_ids := ARRAY(SELECT DISTINCT shelter_id FROM new_rows);
    END IF;
    IF TG_OP <> 'INSERT' THEN
        shelter_ids := shelter_ids || ARRAY(SELECT DISTINCT shelter_id FROM old_rows);
    END IF;
    PERFORM update_rating_averages(shelter_ids);
    RETURN NULL;
END $$;

CREATE FUNCTION recompute_user_rating_averages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM update_rating_averages(ARRAY(SELECT shelter_id FROM ratings WHERE user_id = NEW.id));
    RETURN NULL;
END $$;

CREATE TRIGGER users_recompute_ratings AFTER UPDATE OF suspended_at ON users
FOR EACH ROW EXECUTE FUNCTION recompute_user_rating_averages();

SELECT update_rating_averages(ARRAY(
    SELECT shelter_id FROM ratings JOIN users ON users.id = user_id WHERE suspended_at IS NOT NULL
));
