-- +goose Up

-- The rounded totals of each session that touches its owner's hidden circle. Package privacy
-- rewrites them in the transaction that changes the track or the circle.
CREATE TABLE clipped_sessions (
    session_id        uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    distance_m        double precision NOT NULL,
    moving_time_s     double precision NOT NULL,
    avg_pace_s_per_km double precision
);

-- Every session that is not private, with the totals that other users see. Sums shown to another
-- user read this view, because the difference of two exact sums is an exact distance.
CREATE VIEW shared_sessions AS
SELECT session.id, session.user_id, session.visibility, session.sport, session.local_date, session.is_plausible,
    coalesce(clipped.distance_m, session.distance_m) AS distance_m,
    coalesce(clipped.moving_time_s, session.moving_time_s) AS moving_time_s,
    CASE WHEN clipped.session_id IS NULL THEN session.avg_pace_s_per_km ELSE clipped.avg_pace_s_per_km END
        AS avg_pace_s_per_km
FROM sessions session
LEFT JOIN clipped_sessions clipped ON clipped.session_id = session.id
WHERE session.visibility <> 'private';

CREATE TABLE reports (
    id           uuid PRIMARY KEY,
    reporter_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subject_type text NOT NULL CHECK (subject_type IN ('post', 'comment', 'event', 'user')),
    -- No foreign key: the report and its quotation outlive a subject that its author deletes.
    subject_id   uuid NOT NULL,
    author_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    quotation    text NOT NULL,
    reason       text NOT NULL,
    details      text NOT NULL CHECK (char_length(details) <= 1000),
    created_at   timestamptz NOT NULL,
    mailed_at    timestamptz
);
CREATE UNIQUE INDEX reports_replay_key ON reports (reporter_id, subject_id, reason, md5(details), md5(quotation));
CREATE INDEX reports_author_id_idx ON reports (author_id);
CREATE INDEX reports_unmailed_idx ON reports (created_at) WHERE mailed_at IS NULL;

-- +goose Down
DROP VIEW shared_sessions;
DROP TABLE reports, clipped_sessions;
