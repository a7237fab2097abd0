-- +goose Up

-- A plan's status is derived from the sessions at read time, so it follows trims and deletions.
CREATE TABLE planned_runs (
    user_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Chosen by the phone, and therefore unique only for one user.
    id                   uuid NOT NULL,
    title                text NOT NULL CHECK (char_length(title) <= 80),
    sport                text NOT NULL CHECK (sport IN ('run', 'walk', 'ride')),
    start_at             timestamptz NOT NULL,
    utc_offset_minutes   integer NOT NULL CHECK (utc_offset_minutes BETWEEN -720 AND 840),
    local_date           date NOT NULL,
    target_distance_m    double precision NOT NULL CHECK (target_distance_m > 0),
    target_pace_s_per_km double precision CHECK (target_pace_s_per_km > 0),
    route_id             uuid REFERENCES routes ON DELETE SET NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX planned_runs_start_at_idx ON planned_runs (user_id, start_at, id);
CREATE INDEX planned_runs_local_date_idx ON planned_runs (user_id, local_date);
CREATE INDEX planned_runs_route_id_idx ON planned_runs (route_id) WHERE route_id IS NOT NULL;

CREATE INDEX sessions_planned_run_id_idx ON sessions (planned_run_id) WHERE planned_run_id IS NOT NULL;

-- +goose Down
DROP INDEX sessions_planned_run_id_idx;
DROP TABLE planned_runs;
