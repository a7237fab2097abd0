-- +goose Up

-- One row for each purchase that the store has confirmed. users.premium is true while the user has
-- an active row.
CREATE TABLE subscriptions (
    -- The store's ID, which renewals keep. As the key, it limits a purchase to one account.
    purchase_id text PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    product_id  text NOT NULL,
    -- Kept to ask the store about renewals and refunds.
    receipt     text NOT NULL,
    is_active   boolean NOT NULL,
    expires_at  timestamptz NOT NULL,
    verified_at timestamptz NOT NULL
);
CREATE INDEX subscriptions_user_id_idx ON subscriptions (user_id);
CREATE INDEX subscriptions_expires_at_idx ON subscriptions (expires_at) WHERE is_active;
CREATE INDEX subscriptions_verified_at_idx ON subscriptions (verified_at) WHERE is_active;

-- +goose Down
DROP TABLE subscriptions;
