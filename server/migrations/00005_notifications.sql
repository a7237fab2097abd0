-- +goose Up
CREATE TABLE notifications (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    actor_id        uuid REFERENCES users ON DELETE CASCADE,
    crew_id         uuid,
    kind            text NOT NULL,
    key             text,
    title           text NOT NULL,
    body            text NOT NULL,
    path            text NOT NULL,
    is_read         boolean NOT NULL DEFAULT false,
    is_push_pending boolean NOT NULL,
    created_at      timestamptz NOT NULL,
    -- Leaving a crew deletes what the member was told about it.
    FOREIGN KEY (crew_id, user_id) REFERENCES crew_members (crew_id, user_id) ON DELETE CASCADE
);

CREATE INDEX notifications_inbox_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_push_pending_idx ON notifications (created_at) WHERE is_push_pending;
CREATE UNIQUE INDEX notifications_key_idx ON notifications (key, user_id) WHERE key IS NOT NULL;
CREATE INDEX notifications_path_idx ON notifications (path);
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id);

-- A token belongs to one sign-in, so signing out ends the device's pushes.
CREATE TABLE push_tokens (
    token     text PRIMARY KEY,
    family_id uuid NOT NULL REFERENCES token_families ON DELETE CASCADE
);

CREATE INDEX push_tokens_family_id_idx ON push_tokens (family_id);

-- +goose Down
DROP TABLE push_tokens, notifications;
