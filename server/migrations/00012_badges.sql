-- +goose Up

-- The badges themselves are defined in internal/badge/definitions.go.
CREATE TABLE user_badges (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    badge_key  text NOT NULL,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    -- The end and the local date of that session.
    earned_at  timestamptz NOT NULL,
    local_date date NOT NULL,
    PRIMARY KEY (user_id, badge_key)
);
CREATE INDEX user_badges_session_id_idx ON user_badges (session_id);

-- Membership changes later, so it is recorded at the finish. There is no row for a count of 0.
CREATE TABLE session_crewmate_counts (
    session_id     uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    crewmate_count integer NOT NULL CHECK (crewmate_count > 0)
);

-- Each week's plausible sessions in one row, so that evaluation never reads a whole history.
CREATE TABLE badge_weeks (
    user_id            uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    week_start         date NOT NULL,
    session_count      integer NOT NULL,
    active_day_count   integer NOT NULL,
    distance_m         double precision NOT NULL,
    elev_gain_m        double precision NOT NULL,
    longest_run_m      double precision NOT NULL,
    longest_ride_m     double precision NOT NULL,
    -- Infinity when there is no effort.
    best_5k_s          double precision NOT NULL,
    best_10k_s         double precision NOT NULL,
    best_half_s        double precision NOT NULL,
    crew_session_count integer NOT NULL,
    crewmate_count     integer NOT NULL,
    PRIMARY KEY (user_id, week_start)
);

-- +goose Down
DROP TABLE badge_weeks, session_crewmate_counts, user_badges;
