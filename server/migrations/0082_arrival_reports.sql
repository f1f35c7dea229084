CREATE TYPE arrival_outcome AS ENUM ('got_in', 'full', 'locked', 'not_accessible');

-- A user's latest report per shelter. The position that proved proximity is not stored.
CREATE TABLE arrival_reports (
    shelter_id uuid NOT NULL REFERENCES shelters ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    outcome arrival_outcome NOT NULL,
    reported_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (shelter_id, user_id)
);
CREATE INDEX arrival_reports_user_id_index ON arrival_reports (user_id);

CREATE INDEX shelters_reported_open_index ON shelters (id) WHERE operating_status IN ('open', 'full');
