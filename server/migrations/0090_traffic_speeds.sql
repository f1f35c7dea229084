-- The latest segment-speed file. One replica fetches it and every replica applies it.
CREATE TABLE traffic_speeds (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    -- Changes whenever the source does.
    version text NOT NULL,
    content bytea NOT NULL,
    updated_at timestamptz NOT NULL
);
