-- +goose Up

CREATE TABLE platform_identities (
    provider text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject  text NOT NULL CHECK (subject <> ''),
    user_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX platform_identities_user_id_idx ON platform_identities (user_id);

-- The code is not stored: it is derived from id and the server's secret.
CREATE TABLE password_resets (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL
);

-- Email about an account that is not sent yet. The row outlasts an outage of Redis or SMTP.
CREATE TABLE account_mails (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind       text NOT NULL CHECK (kind IN ('reset_code', 'password_changed', 'account_deleted')),
    created_at timestamptz NOT NULL,
    retry_at   timestamptz NOT NULL
);
CREATE INDEX account_mails_user_id_idx ON account_mails (user_id);

-- The refresh tokens that a deletion revoked. A phone that presents one is told to erase its data.
CREATE TABLE deleted_account_tokens (
    hash    bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX deleted_account_tokens_user_id_idx ON deleted_account_tokens (user_id);

-- +goose Down
DROP TABLE deleted_account_tokens, account_mails, password_resets, platform_identities;
