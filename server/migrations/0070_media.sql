CREATE TYPE media_kind AS ENUM ('image', 'video');

CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    shelter_id uuid NOT NULL REFERENCES shelters (id) ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind media_kind NOT NULL,
    content_type text NOT NULL,
    storage_path text NOT NULL,
    byte_count bigint NOT NULL,
    -- Null for a video that was uploaded without a poster image.
    thumbnail_path text,
    thumbnail_byte_count bigint,
    width integer NOT NULL,
    height integer NOT NULL,
    duration_sec integer,
    idempotency_key uuid,
    upload_session_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (owner_id, idempotency_key)
);
CREATE INDEX media_shelter_id_index ON media (shelter_id, created_at DESC, id DESC);
CREATE INDEX media_owner_id_index ON media (owner_id, created_at DESC, id DESC);

-- Stored files that no `media` row references. A job deletes each one after `delete_after`.
-- An upload lists its files here before it stores them and unlists them when it commits.
CREATE TABLE orphaned_media_files (
    storage_path text PRIMARY KEY,
    delete_after timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX orphaned_media_files_delete_after_index ON orphaned_media_files (delete_after);

CREATE FUNCTION record_orphaned_media_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO orphaned_media_files (storage_path)
    SELECT path FROM unnest(ARRAY[OLD.storage_path, OLD.thumbnail_path]) AS path
    WHERE path IS NOT NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END;
$$;

CREATE TRIGGER media_record_orphaned_files AFTER DELETE ON media
FOR EACH ROW EXECUTE FUNCTION record_orphaned_media_files();
