CREATE TYPE locale AS ENUM ('en', 'es');
CREATE TYPE delivery_kind AS ENUM ('alert', 'escalation', 'all_clear', 'destination', 'test');
CREATE TYPE destination_problem AS ENUM ('full', 'closed', 'unavailable', 'in_warning_area');

CREATE TABLE push_registrations (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    -- SHA-256 of the device token, which is never stored.
    token_hash bytea NOT NULL UNIQUE,
    hazards hazard[] NOT NULL,
    locale locale NOT NULL,
    -- No foreign key: the registration outlives the shelter and reports its deletion.
    destination_shelter_id uuid,
    destination_chosen_at timestamptz,
    updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX push_registrations_destination_index ON push_registrations (destination_shelter_id)
WHERE destination_shelter_id IS NOT NULL;

CREATE TABLE push_places (
    registration_id bigint NOT NULL REFERENCES push_registrations ON DELETE CASCADE,
    -- 0 is the current location; 1 to 5 are the saved places.
    place_index smallint NOT NULL CHECK (place_index BETWEEN 0 AND 5),
    location geometry(Point, 4326) NOT NULL,
    PRIMARY KEY (registration_id, place_index)
);

CREATE INDEX push_places_location_index ON push_places USING gist (location);

-- No foreign keys: checking them per row would cost more than the fan-out itself. Readers join
-- both parents, registration ids are never reused, and the purge job deletes orphans.
CREATE TABLE push_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY,
    registration_id bigint NOT NULL,
    kind delivery_kind NOT NULL,
    alert_id text,
    event_id uuid,
    -- Set for kinds alert and escalation only.
    threat_level integer,
    place_index smallint,
    shelter_id uuid,
    destination_problem destination_problem,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- NULL for a delivery that lasts as long as its alert is active.
    expires_at timestamptz,
    acknowledged_at timestamptz,
    PRIMARY KEY (registration_id, id),
    UNIQUE (event_id, registration_id, threat_level)
);

CREATE UNIQUE INDEX push_deliveries_destination_warning_index
ON push_deliveries (event_id, registration_id, shelter_id)
WHERE destination_problem = 'in_warning_area';

-- The alert deliveries that are due, one row per matching place. An earlier delivery counts if the
-- device acknowledged it or can still receive it. An alert without a hazard passes the filter only
-- if the device filters nothing out.
CREATE VIEW due_alert_deliveries AS
SELECT
    place.registration_id,
    CASE WHEN notified.threat_level IS NULL THEN 'alert' ELSE 'escalation' END::delivery_kind AS kind,
    alert.id AS alert_id,
    alert.event_id,
    alert.threat_level,
    place.place_index
FROM active_alert_areas alert
JOIN push_places place ON ST_Intersects(alert.geometry, place.location)
JOIN push_registrations registration ON registration.id = place.registration_id
LEFT JOIN LATERAL (
    SELECT threat_level FROM push_deliveries
    WHERE event_id = alert.event_id
        AND registration_id = place.registration_id
        AND threat_level IS NOT NULL
        AND (acknowledged_at IS NOT NULL OR EXISTS (SELECT FROM active_alerts WHERE id = alert_id))
    ORDER BY threat_level DESC
    LIMIT 1
) notified ON true
WHERE alert.threat_level > coalesce(notified.threat_level, -1)
    AND (
        alert.bypasses_hazard_filter
        OR alert.hazard = ANY (registration.hazards)
        OR cardinality(registration.hazards) = (SELECT cardinality(enum_range(NULL::hazard)))
    );

-- Why a traveller should not continue to a shelter, or NULL. A hidden shelter and a missing one
-- give the same answer.
CREATE FUNCTION get_destination_problem(shelter shelters) RETURNS destination_problem
LANGUAGE sql STABLE AS $$ SELECT CASE
    WHEN (shelter).id IS NULL OR (shelter).status = 'hidden' THEN 'unavailable'::destination_problem
    ELSE CASE get_effective_operating_status(
        (shelter).operating_status, (shelter).operating_status_confirmed_at,
        (shelter).occupancy, (shelter).capacity
    )
        WHEN 'full' THEN 'full'::destination_problem
        WHEN 'closed' THEN 'closed'::destination_problem
    END
END $$;

-- Replaces the pending status deliveries of the registrations with one that reports `problem`.
-- A NULL problem only withdraws them.
CREATE FUNCTION report_destination_problem(registration_ids bigint[], problem destination_problem)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM push_deliveries
    WHERE registration_id = ANY (registration_ids)
        AND acknowledged_at IS NULL
        AND destination_problem <> 'in_warning_area';

    INSERT INTO push_deliveries (registration_id, kind, shelter_id, destination_problem, expires_at)
    SELECT id, 'destination', destination_shelter_id, problem, now() + interval '6 hours'
    FROM push_registrations
    WHERE id = ANY (registration_ids) AND problem IS NOT NULL;

    IF FOUND THEN
        PERFORM pg_notify('nearhaven_events', '{"type":"deliveriesQueued"}');
    END IF;
END $$;

CREATE FUNCTION notify_shelter_travellers() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    registration_ids bigint[] :=
        ARRAY(SELECT id FROM push_registrations WHERE destination_shelter_id = OLD.id);
BEGIN
    IF cardinality(registration_ids) > 0 THEN
        PERFORM report_destination_problem(registration_ids, get_destination_problem(NEW));
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER shelters_notify_travellers_update AFTER UPDATE ON shelters FOR EACH ROW
WHEN (get_destination_problem(OLD) IS DISTINCT FROM get_destination_problem(NEW))
EXECUTE FUNCTION notify_shelter_travellers();

CREATE TRIGGER shelters_notify_travellers_delete AFTER DELETE ON shelters FOR EACH ROW
WHEN (OLD.status <> 'hidden')
EXECUTE FUNCTION notify_shelter_travellers();
