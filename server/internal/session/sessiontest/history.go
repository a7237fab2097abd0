package sessiontest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// InsertHistory inserts one run of 5 to 12 km a day, up to lastStart, with its segment and best
// efforts. It is for benchmarks: the sessions have no track, and no hook runs.
func InsertHistory(tb testing.TB, db *gorm.DB, userID uuid.UUID, sessionCount int, lastStart time.Time) {
	tb.Helper()
	require.NoError(tb, db.Exec(`
		WITH runs AS (
			SELECT ?::timestamptz - make_interval(days => index) AS started_at,
				5000 + index * 37 % 7000 AS distance_m, 280 + index * 7 % 80 + index / 50.0 AS pace
			FROM generate_series(0, ?::int - 1) index
		), inserted AS (
			INSERT INTO sessions (id, user_id, title, visibility, source, sport, started_at, ended_at, time_zone, local_date,
				distance_m, moving_time_s, elev_gain_m, avg_pace_s_per_km, is_plausible, is_trimmed, polylines, created_at)
			SELECT gen_random_uuid(), ?, '', 'private', 'phone', 'run', started_at, started_at + interval '1 hour', 'UTC', started_at::date,
				distance_m, distance_m * pace / 1000, 60, pace, true, false, jsonb_build_array(repeat('_', 1000)), started_at
			FROM runs RETURNING *
		), segments AS (
			INSERT INTO session_segments (session_id, index, mode, start_s, end_s, distance_m, moving_time_s)
			SELECT id, 0, 'run', 0, moving_time_s, distance_m, moving_time_s FROM inserted
		)
		INSERT INTO best_efforts (session_id, sport, distance_key, user_id, time_s, achieved_at)
		SELECT id, 'run', distance_key, user_id, length_km * avg_pace_s_per_km, started_at
		FROM inserted JOIN (VALUES ('5k', 5), ('10k', 10)) efforts (distance_key, length_km) ON length_km * 1000 <= distance_m`,
		lastStart, sessionCount, userID).Error)
}
