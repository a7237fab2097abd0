-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE crews (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name         text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 40),
    description  text NOT NULL DEFAULT '' CHECK (char_length(description) <= 500),
    is_public    boolean NOT NULL DEFAULT false,
    icon         text NOT NULL DEFAULT 'users',
    color        text NOT NULL DEFAULT 'cobalt',
    -- The only record of a member's role. The owner also has a row in crew_members.
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    member_count integer NOT NULL DEFAULT 0,
    invite_code  text NOT NULL UNIQUE,
    created_at   timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX crews_owner_id_idx ON crews (owner_id);
CREATE INDEX crews_largest_idx ON crews (member_count DESC, id DESC) WHERE is_public;
CREATE INDEX crews_search_idx ON crews USING gin ((name || ' ' || description) gin_trgm_ops) WHERE is_public;

CREATE TABLE crew_members (
    crew_id         uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Whether this crew receives the member's live position while live sharing is on.
    shares_position boolean NOT NULL DEFAULT false,
    joined_at       timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX crew_members_user_id_idx ON crew_members (user_id, crew_id);

-- A trigger also counts the rows that a cascade deletes.
-- +goose StatementBegin
CREATE FUNCTION update_member_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE crews SET member_count = member_count + 1 WHERE id = NEW.crew_id;
    ELSE
        UPDATE crews SET member_count = member_count - 1 WHERE id = OLD.crew_id;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_member_count AFTER INSERT OR DELETE ON crew_members
    FOR EACH ROW EXECUTE FUNCTION update_member_count();

CREATE TABLE crew_bans (
    crew_id    uuid NOT NULL REFERENCES crews ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (crew_id, user_id)
);
CREATE INDEX crew_bans_user_id_idx ON crew_bans (user_id);

-- One row hides both users from each other.
CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- +goose Down
DROP TABLE blocks, crew_bans, crew_members, crews;
DROP FUNCTION update_member_count;
