-- +goose Up

-- One row for every ID that a phone has sent. It outlives the session, which makes retries safe:
--   open                         batches are arriving
--   closed, session_id = id      finished
--   closed, another session_id   merged into another recording of the same effort
--   closed, no session_id        discarded (a tombstone)
CREATE TABLE session_uploads (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_open    boolean NOT NULL,
    started_at timestamptz,
    time_zone  text,
    session_id uuid,
    CHECK (is_open = (started_at IS NOT NULL AND time_zone IS NOT NULL))
);
CREATE INDEX session_uploads_user_id_idx ON session_uploads (user_id);
CREATE INDEX session_uploads_session_id_idx ON session_uploads (session_id);

CREATE TABLE track_batches (
    upload_id uuid NOT NULL REFERENCES session_uploads ON DELETE CASCADE,
    index     integer NOT NULL CHECK (index >= 0),
    -- Parallel arrays in CBOR.
    points    bytea COMPRESSION lz4 NOT NULL,
    PRIMARY KEY (upload_id, index)
);

-- Only finished sessions have a row, and each effort has one, so no query filters by state.
CREATE TABLE sessions (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    title             text NOT NULL CHECK (char_length(title) <= 100),
    visibility        text NOT NULL CHECK (visibility IN ('private', 'crew', 'public')),
    source            text NOT NULL CHECK (source IN ('phone', 'watch', 'import')),
    sport             text NOT NULL CHECK (sport IN ('run', 'walk', 'ride')),
    started_at        timestamptz NOT NULL,
    ended_at          timestamptz NOT NULL CHECK (ended_at >= started_at),
    time_zone         text NOT NULL,
    local_date        date NOT NULL,
    distance_m        double precision NOT NULL CHECK (distance_m >= 0),
    moving_time_s     double precision NOT NULL CHECK (moving_time_s >= 0),
    elev_gain_m       double precision NOT NULL CHECK (elev_gain_m >= 0),
    avg_pace_s_per_km double precision,
    is_plausible      boolean NOT NULL,
    is_trimmed        boolean NOT NULL,
    -- The simplified track, so that lists never read batches.
    polylines         jsonb NOT NULL,
    -- No foreign keys: a route or plan deleted while the phone was offline must not fail the upload.
    route_id          uuid,
    planned_run_id    uuid,
    created_at        timestamptz NOT NULL
);
CREATE INDEX sessions_history_idx ON sessions (user_id, started_at DESC, id DESC);
-- Covers the sums over a user's history, whose rows are spread over as many pages as it has sessions.
CREATE INDEX sessions_local_date_idx ON sessions (user_id, local_date)
    INCLUDE (id, sport, distance_m, moving_time_s, elev_gain_m, avg_pace_s_per_km, is_plausible, visibility);
CREATE INDEX sessions_rank_idx ON sessions (user_id, sport, distance_m)
    INCLUDE (avg_pace_s_per_km) WHERE is_plausible;

ALTER TABLE session_uploads ADD FOREIGN KEY (session_id) REFERENCES sessions ON DELETE SET NULL;

CREATE TABLE session_segments (
    session_id    uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    index         integer NOT NULL,
    mode          text NOT NULL CHECK (mode IN ('run', 'walk', 'ride')),
    start_s       double precision NOT NULL,
    end_s         double precision NOT NULL,
    distance_m    double precision NOT NULL,
    moving_time_s double precision NOT NULL,
    PRIMARY KEY (session_id, index) INCLUDE (mode, distance_m, moving_time_s)
);

-- Every plausible session's fastest times. A personal best is the minimum of these rows.
CREATE TABLE best_efforts (
    session_id   uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    sport        text NOT NULL CHECK (sport IN ('run', 'ride')),
    distance_key text NOT NULL CHECK (distance_key IN ('5k', '10k', 'half', 'marathon')),
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    time_s       double precision NOT NULL CHECK (time_s > 0),
    achieved_at  timestamptz NOT NULL,
    PRIMARY KEY (session_id, sport, distance_key)
);
CREATE INDEX best_efforts_fastest_idx ON best_efforts (user_id, sport, distance_key, time_s, achieved_at)
    INCLUDE (session_id);

-- +goose Down
DROP TABLE best_efforts, session_segments, track_batches, session_uploads, sessions;
