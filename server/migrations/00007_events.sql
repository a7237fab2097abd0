-- +goose Up
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The template from which the occurrences of a weekly event are created.
CREATE TABLE event_series (
    id                   uuid PRIMARY KEY,
    host_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    crew_id              uuid REFERENCES crews ON DELETE CASCADE,
    title                text NOT NULL,
    description          text NOT NULL,
    sport                text NOT NULL,
    time_zone            text NOT NULL,
    meet_lat             double precision NOT NULL,
    meet_lng             double precision NOT NULL,
    meet_label           text NOT NULL,
    target_distance_m    double precision NOT NULL,
    target_pace_s_per_km double precision,
    route_id             uuid REFERENCES shared_routes ON DELETE SET NULL,
    visibility           text NOT NULL,
    max_attendees        integer,
    anchor_start_at      timestamptz NOT NULL,
    anchor_week_index    integer NOT NULL,
    next_start_at        timestamptz NOT NULL,
    next_week_index      integer NOT NULL
);

CREATE INDEX event_series_host_id_idx ON event_series (host_id);
CREATE INDEX event_series_crew_id_idx ON event_series (crew_id);
CREATE INDEX event_series_route_id_idx ON event_series (route_id) WHERE route_id IS NOT NULL;
CREATE INDEX event_series_next_start_at_idx ON event_series (next_start_at);

CREATE TABLE events (
    id                   uuid PRIMARY KEY,
    host_id              uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    crew_id              uuid REFERENCES crews ON DELETE CASCADE,
    title                text NOT NULL,
    description          text NOT NULL,
    sport                text NOT NULL CHECK (sport IN ('run', 'walk', 'ride')),
    time_zone            text NOT NULL,
    meet_lat             double precision NOT NULL,
    meet_lng             double precision NOT NULL,
    meet_point           geography GENERATED ALWAYS AS (ST_Point(meet_lng, meet_lat, 4326)::geography) STORED,
    meet_label           text NOT NULL,
    target_distance_m    double precision NOT NULL CHECK (target_distance_m > 0),
    target_pace_s_per_km double precision CHECK (target_pace_s_per_km > 0),
    route_id             uuid REFERENCES shared_routes ON DELETE SET NULL,
    visibility           text NOT NULL CHECK (visibility IN ('crew', 'public')),
    max_attendees        integer CHECK (max_attendees > 0),
    start_at             timestamptz NOT NULL,
    series_id            uuid REFERENCES event_series ON DELETE SET NULL,
    week_index           integer NOT NULL DEFAULT 0,
    is_cancelled         boolean NOT NULL DEFAULT false,
    CHECK (visibility = 'public' OR crew_id IS NOT NULL)
);

CREATE INDEX events_host_id_idx ON events (host_id, start_at);
CREATE INDEX events_crew_id_idx ON events (crew_id, start_at, id);
CREATE INDEX events_route_id_idx ON events (route_id) WHERE route_id IS NOT NULL;
CREATE UNIQUE INDEX events_series_id_idx ON events (series_id, week_index) WHERE series_id IS NOT NULL;
-- Finds the events around a point in the order of their start, with no sort.
CREATE INDEX events_nearby_idx ON events USING gist (meet_point, start_at) WHERE visibility = 'public' AND NOT is_cancelled;

CREATE TABLE rsvps (
    event_id   uuid NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    is_going   boolean NOT NULL,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, event_id)
);

CREATE INDEX rsvps_event_id_idx ON rsvps (event_id, is_going, updated_at, user_id);

-- +goose Down
DROP TABLE rsvps, events, event_series;
