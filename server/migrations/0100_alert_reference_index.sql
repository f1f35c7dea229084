-- Finds the update that replaced an alert. Reads far outnumber writes, so there is no pending list.
CREATE INDEX alerts_reference_index ON alerts USING gin (reference_ids) WITH (fastupdate = off);
