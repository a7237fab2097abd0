-- +goose Up

-- The geometry in this table is the whole line, which only the owner sees.
CREATE TABLE routes (
    id          uuid PRIMARY KEY,
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id  uuid REFERENCES sessions ON DELETE SET NULL,
    name        text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
    sport       text NOT NULL CHECK (sport IN ('run', 'walk', 'ride')),
    is_public   boolean NOT NULL,
    polyline    text NOT NULL,
    profile     jsonb NOT NULL,
    distance_m  double precision NOT NULL CHECK (distance_m > 0),
    elev_gain_m double precision NOT NULL CHECK (elev_gain_m >= 0),
    created_at  timestamptz NOT NULL
);
CREATE INDEX routes_owner_id_idx ON routes (owner_id);
CREATE INDEX routes_session_id_idx ON routes (session_id);

-- The part of a route that other users see, fixed when it is first shared. Everything that shows a
-- route to others references this row, so deleting it withdraws the route everywhere.
CREATE TABLE shared_routes (
    route_id            uuid PRIMARY KEY REFERENCES routes ON DELETE CASCADE,
    polyline            text NOT NULL,
    profile             jsonb NOT NULL,
    distance_m          double precision NOT NULL CHECK (distance_m > 0),
    elev_gain_m         double precision NOT NULL CHECK (elev_gain_m >= 0),
    checkpoint_polyline text NOT NULL,
    start_point         geography GENERATED ALWAYS AS
        (ST_StartPoint(ST_LineFromEncodedPolyline(checkpoint_polyline))::geography) STORED
);
CREATE INDEX shared_routes_start_point_idx ON shared_routes USING gist (start_point);

CREATE TABLE saved_routes (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    route_id   uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, route_id)
);
CREATE INDEX saved_routes_route_id_idx ON saved_routes (route_id);

-- A share ends when the member who made it leaves the crew.
CREATE TABLE crew_routes (
    route_id   uuid NOT NULL REFERENCES shared_routes ON DELETE CASCADE,
    crew_id    uuid NOT NULL,
    user_id    uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (route_id, crew_id, user_id),
    FOREIGN KEY (crew_id, user_id) REFERENCES crew_members (crew_id, user_id) ON DELETE CASCADE
);
CREATE INDEX crew_routes_member_idx ON crew_routes (crew_id, user_id);

CREATE TABLE leaderboard_entries (
    route_id   uuid NOT NULL REFERENCES shared_routes ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    time_s     integer NOT NULL CHECK (time_s > 0),
    posted_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, route_id)
);
CREATE INDEX leaderboard_entries_rank_idx ON leaderboard_entries (route_id, time_s, posted_at, user_id);
CREATE INDEX leaderboard_entries_session_id_idx ON leaderboard_entries (session_id);

-- The number of entries with each time. A rank is a sum over these rows, whose number does not
-- grow with the entries.
CREATE TABLE leaderboard_histogram (
    route_id    uuid NOT NULL REFERENCES shared_routes ON DELETE CASCADE,
    time_s      integer NOT NULL,
    entry_count integer NOT NULL,
    PRIMARY KEY (route_id, time_s) INCLUDE (entry_count)
);

-- +goose StatementBegin
CREATE FUNCTION update_leaderboard_histogram() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        UPDATE leaderboard_histogram SET entry_count = entry_count - 1
        WHERE route_id = OLD.route_id AND time_s = OLD.time_s;
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO leaderboard_histogram VALUES (NEW.route_id, NEW.time_s, 1)
        ON CONFLICT (route_id, time_s) DO UPDATE SET entry_count = leaderboard_histogram.entry_count + 1;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_leaderboard_histogram AFTER INSERT OR UPDATE OF time_s OR DELETE ON leaderboard_entries
    FOR EACH ROW EXECUTE FUNCTION update_leaderboard_histogram();

-- Ranks subtract the entries of these users until the purge removes them.
CREATE INDEX users_awaiting_purge_idx ON users (id) WHERE deletion_requested_at IS NOT NULL;

-- +goose Down
DROP INDEX users_awaiting_purge_idx;
DROP TABLE leaderboard_histogram, leaderboard_entries, crew_routes, saved_routes, shared_routes, routes;
DROP FUNCTION update_leaderboard_histogram;
