-- 1,000,000 posts, one a minute, by 10,000 users who all have a privacy zone.
--   "busy viewer"   is in 10 of the 50 crews of 200 members, which hold 200,000 posts.
--   "quiet viewer"  is in one crew of 5 members, whose 40 posts are the oldest of all.
-- The newest 1,000 posts and those 40 have the line and efforts of the session of "template", 30
-- cheers and 5 comments. The other sessions have no line, which keeps the setup short.

-- Skips foreign key checks and triggers, so post_crews is filled by a statement below.
SET LOCAL session_replication_role = replica;

-- Sequential IDs make the index inserts cheap.
CREATE FUNCTION pg_temp.to_uuid(number bigint) RETURNS uuid LANGUAGE sql IMMUTABLE
    RETURN lpad(to_hex(number + 1), 32, '0')::uuid;

INSERT INTO users
SELECT copy.* FROM users, generate_series(0, 10004) user_index, jsonb_populate_record(users, jsonb_build_object(
    'id', pg_temp.to_uuid(user_index), 'email', user_index || '.example', 'display_name', 'User ' || user_index)) copy
WHERE users.display_name = 'template';

INSERT INTO crews (id, name, owner_id, invite_code)
SELECT pg_temp.to_uuid(crew_index), 'Crew ' || crew_index, pg_temp.to_uuid(crew_index * 200), crew_index
FROM generate_series(0, 50) crew_index;

INSERT INTO crew_members (crew_id, user_id)
SELECT pg_temp.to_uuid(user_index / 200), pg_temp.to_uuid(user_index) FROM generate_series(0, 10004) user_index
UNION ALL
SELECT pg_temp.to_uuid(crew_index), id FROM users, generate_series(0, 9) crew_index WHERE display_name = 'busy viewer'
UNION ALL
SELECT pg_temp.to_uuid(50), id FROM users WHERE display_name = 'quiet viewer';

INSERT INTO posts (id, user_id, created_at)
SELECT pg_temp.to_uuid(post_index),
    pg_temp.to_uuid(CASE WHEN post_index < 40 THEN 10000 + post_index % 5 ELSE post_index * 2003 % 10000 END),
    timestamptz '2024-07-01' + post_index * interval '1 minute'
FROM generate_series(0, 999999) post_index;

INSERT INTO post_crews (post_id, crew_id, user_id, created_at)
SELECT id, crew_id, user_id, created_at FROM posts JOIN crew_members USING (user_id);

CREATE TEMPORARY TABLE detailed_posts ON COMMIT DROP AS
SELECT * FROM posts WHERE id < pg_temp.to_uuid(40) OR id >= pg_temp.to_uuid(999000);

INSERT INTO sessions (
    id, user_id, title, visibility, source, sport, started_at, ended_at, time_zone, local_date, distance_m,
    moving_time_s, elev_gain_m, avg_pace_s_per_km, is_plausible, is_trimmed, polylines, created_at)
SELECT posts.id, posts.user_id, 'Morning run', visibility, source, sport, posts.created_at, posts.created_at,
    'America/Denver', posts.created_at, distance_m, moving_time_s, elev_gain_m, avg_pace_s_per_km, true, false,
    CASE WHEN posts.id IN (SELECT id FROM detailed_posts) THEN polylines ELSE '[]' END, posts.created_at
FROM posts, sessions;

INSERT INTO best_efforts (session_id, sport, distance_key, user_id, time_s, achieved_at)
SELECT id, sport, distance_key, detailed_posts.user_id, time_s, created_at FROM detailed_posts, best_efforts;

INSERT INTO cheers (post_id, user_id, created_at)
SELECT id, pg_temp.to_uuid(user_index * 300 + abs(hashtext(id::text)) % 300), created_at + user_index * interval '1 second'
FROM detailed_posts, generate_series(0, 29) user_index;

INSERT INTO comments (id, post_id, user_id, text, created_at)
SELECT gen_random_uuid(), id, pg_temp.to_uuid(user_index * 2000 + abs(hashtext(id::text)) % 2000),
    'Strong finish, see you on Saturday.', created_at + user_index * interval '1 second'
FROM detailed_posts, generate_series(0, 4) user_index;
