-- +goose Up
CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE users (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                 text NOT NULL,
    password_hash         bytea,
    display_name          text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 40),
    avatar_url            text,
    units                 text NOT NULL DEFAULT 'km' CHECK (units IN ('km', 'mi')),
    share_live_location   boolean NOT NULL DEFAULT false,
    premium               boolean NOT NULL DEFAULT false,
    zone_lat              double precision,
    zone_lng              double precision,
    zone_radius_m         double precision,
    hidden_lat            double precision,
    hidden_lng            double precision,
    hidden_radius_m       double precision,
    created_at            timestamptz NOT NULL DEFAULT now(),
    deletion_requested_at timestamptz,
    CONSTRAINT users_privacy_zone_check CHECK (
        num_nulls(zone_lat, zone_lng, zone_radius_m, hidden_lat, hidden_lng, hidden_radius_m) IN (0, 6)
    )
);

-- The address of a deleted account is free at once, before the purge removes its row.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deletion_requested_at IS NULL;

CREATE TABLE token_families (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_hash bytea,
    created_at     timestamptz NOT NULL,
    expires_at     timestamptz NOT NULL
);

CREATE INDEX token_families_user_id_idx ON token_families (user_id);

CREATE TABLE refresh_tokens (
    hash        bytea PRIMARY KEY,
    family_id   uuid NOT NULL REFERENCES token_families ON DELETE CASCADE,
    parent_hash bytea,
    created_at  timestamptz NOT NULL
);

CREATE INDEX refresh_tokens_family_id_idx ON refresh_tokens (family_id);

-- +goose Down
DROP TABLE refresh_tokens, token_families, users;
