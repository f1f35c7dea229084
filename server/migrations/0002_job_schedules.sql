-- One row per recurring job. The replica that advances last_enqueued_at enqueues the run.
CREATE TABLE job_schedules (
    queue text PRIMARY KEY,
    last_enqueued_at timestamptz NOT NULL
);
