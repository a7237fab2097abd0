-- +goose Up

-- A session has at most one post, which takes the session's ID. That makes sharing idempotent.
-- Counts are not stored: blocks and account deletion make them depend on the viewer.
CREATE TABLE posts (
    id         uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL
);
CREATE INDEX posts_user_id_idx ON posts (user_id, created_at DESC, id DESC);

-- One row for each post and each current crew of its author, so that a feed page reads one short
-- index range per crew. Triggers insert the rows, and the foreign keys delete them.
CREATE TABLE post_crews (
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    crew_id    uuid NOT NULL,
    user_id    uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (post_id, crew_id),
    FOREIGN KEY (crew_id, user_id) REFERENCES crew_members ON DELETE CASCADE
);
CREATE INDEX post_crews_feed_idx ON post_crews (crew_id, created_at DESC, post_id DESC) INCLUDE (user_id);
CREATE INDEX post_crews_member_idx ON post_crews (user_id, crew_id);

-- Sharing and joining both hold the user's row lock, so neither trigger misses the other's row.
-- +goose StatementBegin
CREATE FUNCTION index_new_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The lock keeps a concurrent leave from violating the foreign key to crew_members.
    INSERT INTO post_crews (post_id, crew_id, user_id, created_at)
    SELECT NEW.id, crew_id, user_id, NEW.created_at FROM crew_members WHERE user_id = NEW.user_id FOR KEY SHARE;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER index_new_post AFTER INSERT ON posts FOR EACH ROW EXECUTE FUNCTION index_new_post();

-- +goose StatementBegin
CREATE FUNCTION index_member_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO post_crews (post_id, crew_id, user_id, created_at)
    SELECT id, NEW.crew_id, user_id, created_at FROM posts WHERE user_id = NEW.user_id FOR KEY SHARE;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER index_member_posts AFTER INSERT ON crew_members FOR EACH ROW EXECUTE FUNCTION index_member_posts();

CREATE TABLE cheers (
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, post_id)
);
CREATE INDEX cheers_post_id_idx ON cheers (post_id, created_at DESC, user_id DESC);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    created_at timestamptz NOT NULL
);
CREATE INDEX comments_post_id_idx ON comments (post_id, created_at DESC, id DESC) INCLUDE (user_id);
CREATE INDEX comments_user_id_idx ON comments (user_id);

-- +goose Down
DROP TABLE comments, cheers, post_crews, posts;
DROP FUNCTION index_new_post, index_member_posts CASCADE;
