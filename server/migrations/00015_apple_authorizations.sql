-- +goose Up

-- The token that revokes a user's Sign in with Apple. It is unusable without the team's private key.
CREATE TABLE apple_authorizations (
    subject       text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token text NOT NULL
);
CREATE INDEX apple_authorizations_user_id_idx ON apple_authorizations (user_id);

-- +goose Down
DROP TABLE apple_authorizations;
