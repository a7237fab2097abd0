-- +goose Up
CREATE TABLE media_files (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);

CREATE INDEX media_files_owner_id_idx ON media_files (owner_id);

-- +goose Down
DROP TABLE media_files;
