-- The shelter that remains of each merged duplicate, whose id devices may still hold.
CREATE TABLE shelter_redirects (
    duplicate_id uuid PRIMARY KEY,
    survivor_id uuid NOT NULL REFERENCES shelters ON DELETE CASCADE
);
CREATE INDEX shelter_redirects_survivor_id_index ON shelter_redirects (survivor_id);
