CREATE TYPE alert_severity AS ENUM ('Unknown', 'Minor', 'Moderate', 'Severe', 'Extreme');
CREATE TYPE alert_urgency AS ENUM ('low', 'moderate', 'high', 'critical');
CREATE TYPE protective_action AS ENUM (
    'take_cover', 'stay_inside', 'move_higher', 'leave', 'prepare', 'use_caution',
    'follow_instructions'
);
CREATE TYPE alert_message_kind AS ENUM ('active', 'all_clear', 'upgrade');

-- The state of the national poll.
CREATE TABLE alert_feed (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    polled_at timestamptz,
    -- The last successful poll for which every zone shape was also stored.
    checked_at timestamptz,
    next_poll_at timestamptz NOT NULL DEFAULT now(),
    failure_count integer NOT NULL DEFAULT 0
);
INSERT INTO alert_feed DEFAULT VALUES;

-- One row per NWS message. Messages about the same event share event_id.
CREATE TABLE alerts (
    id text PRIMARY KEY,
    event_id uuid NOT NULL,
    kind alert_message_kind NOT NULL,
    vtec_key text,
    reference_ids text[] NOT NULL DEFAULT '{}',

    event text NOT NULL,
    severity alert_severity NOT NULL,
    headline text NOT NULL,
    description text NOT NULL,
    instruction text,
    area_desc text NOT NULL,
    sender_name text,
    language text NOT NULL,
    sent_at timestamptz NOT NULL,
    effective_at timestamptz NOT NULL,
    onset_at timestamptz,
    -- The message's `ends`, or its `expires` if it has none.
    expires_at timestamptz NOT NULL,
    fetched_at timestamptz NOT NULL DEFAULT now(),

    event_type text NOT NULL,
    hazard hazard,
    protective_action protective_action NOT NULL,
    urgency alert_urgency NOT NULL,
    rank integer NOT NULL,
    -- A device is notified again about an event only when this rises.
    threat_level integer NOT NULL,
    is_emergency boolean NOT NULL,
    bypasses_hazard_filter boolean NOT NULL,

    polygon geometry(MultiPolygon, 4326),
    zone_keys text[] NOT NULL DEFAULT '{}',
    county_keys text[] NOT NULL DEFAULT '{}',
    -- The area for display: polygons of rings of encoded polylines.
    outline jsonb NOT NULL DEFAULT '[]',
    has_pending_zones boolean NOT NULL DEFAULT false,

    is_ended boolean NOT NULL DEFAULT false,
    ended_zone_keys text[] NOT NULL DEFAULT '{}',
    missed_poll_count integer NOT NULL DEFAULT 0,
    -- NWS stopped listing the message without ending it. Cleared if it is listed again.
    is_withdrawn boolean NOT NULL DEFAULT false,
    needs_fan_out boolean NOT NULL DEFAULT true
);

CREATE INDEX alerts_event_index ON alerts (event_id);
CREATE INDEX alerts_fan_out_index ON alerts (rank) WHERE needs_fan_out;
CREATE INDEX alerts_pending_zones_index ON alerts (rank) WHERE has_pending_zones;

-- Zone shapes, keyed by their path under /zones, such as county/TXC201.
CREATE TABLE alert_zones (
    key text PRIMARY KEY,
    -- NULL if NWS has no shape for the zone.
    geometry geometry(MultiPolygon, 4326),
    fetched_at timestamptz NOT NULL DEFAULT now()
);

-- The area of each alert, subdivided so that every bounding box is tight.
CREATE TABLE alert_areas (
    alert_id text NOT NULL REFERENCES alerts ON DELETE CASCADE,
    -- NULL for a part of the alert's own polygon.
    zone_key text,
    geometry geometry(Geometry, 4326) NOT NULL
);

CREATE INDEX alert_areas_alert_index ON alert_areas (alert_id);
CREATE INDEX alert_areas_geometry_index ON alert_areas USING gist (geometry);

-- Repairs self-intersections and overlaps. NULL if the geometry has no area.
CREATE FUNCTION make_valid_area(geojson text) RETURNS geometry LANGUAGE sql IMMUTABLE STRICT AS $$
    SELECT ST_Multi(area)
    FROM ST_CollectionExtract(ST_MakeValid(ST_GeomFromGeoJSON(geojson), 'method=structure'), 3) area
    WHERE NOT ST_IsEmpty(area)
$$;

CREATE VIEW active_alerts AS
SELECT * FROM alerts
WHERE kind = 'active' AND NOT is_ended AND NOT is_withdrawn AND expires_at > now();

CREATE VIEW active_alert_areas AS
SELECT alert.*, area.geometry
FROM active_alerts alert
JOIN alert_areas area ON area.alert_id = alert.id
WHERE area.zone_key IS NULL OR area.zone_key <> ALL (alert.ended_zone_keys);

CREATE VIEW active_warning_areas AS
SELECT id AS alert_id, event, event_type, hazard::text AS hazard, expires_at, polygon AS geometry
FROM active_alerts
WHERE urgency >= 'high' AND polygon IS NOT NULL;

-- The zones that make up each alert without a polygon: its own, or its SAME counties if it names
-- no zone that has a shape.
CREATE VIEW alert_required_zones AS
SELECT alert.id AS alert_id, alert.rank, required.key AS zone_key
FROM alerts alert
CROSS JOIN unnest(CASE
    WHEN EXISTS (
        SELECT FROM unnest(alert.zone_keys) named (key)
        LEFT JOIN alert_zones zone USING (key)
        WHERE zone.key IS NULL OR zone.geometry IS NOT NULL
    ) THEN alert.zone_keys
    ELSE alert.county_keys
END) required (key)
WHERE alert.polygon IS NULL;
