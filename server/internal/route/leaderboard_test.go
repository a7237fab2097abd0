package route_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
)

// insertEntries adds users whose times are 600 s, 601 s and so on, repeating after an hour.
func (f *fixture) insertEntries(routeID uuid.UUID, entryCount int) {
	require.NoError(f.tb, f.DB.Exec(`
		WITH new_users AS (
			INSERT INTO users (email, display_name)
			SELECT gen_random_uuid() || '@example.com', 'Athlete' FROM generate_series(1, ?) RETURNING id
		), new_sessions AS (
			INSERT INTO sessions (id, user_id, title, visibility, source, sport, started_at, ended_at, time_zone, local_date,
				distance_m, moving_time_s, elev_gain_m, is_plausible, is_trimmed, polylines, created_at)
			SELECT gen_random_uuid(), id, '', 'public', 'phone', 'run', now(), now(), 'UTC', now(), 3000, 900, 0, true, false, '[]', now()
			FROM new_users RETURNING id, user_id
		)
		INSERT INTO leaderboard_entries SELECT ?, user_id, id, 600 + (row_number() OVER () - 1) % 3600, now() FROM new_sessions`,
		entryCount, routeID).Error)
}

func listRanks(board oapi.Leaderboard) []int {
	var ranks []int
	for _, entry := range board.Items {
		ranks = append(ranks, entry.Rank)
	}
	return ranks
}

func TestEqualTimesShareARank(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.postRun(f.SignUp("Cleo"), route.ID, 750)
	f.postRun(f.ana, route.ID, 720)
	f.postRun(f.ben, route.ID, 720)
	f.postRun(f.SignUp("Dev"), route.ID, 700)

	board := getLeaderboard(f.ben, route.ID)

	require.Equal(t, []int{1, 2, 2, 4}, listRanks(board))
	require.Equal(t, "Dev", board.Items[0].User.DisplayName)
	require.Equal(t, 2, board.OwnEntry.MustGet().Rank)
}

func TestOwnRankIsGivenBeyondTheTop50(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.insertEntries(route.ID, 200)
	f.postRun(f.ben, route.ID, 720)

	board := getLeaderboard(f.ben, route.ID)

	require.Len(t, board.Items, 50)
	require.Equal(t, 201, board.EntryCount)
	require.Equal(t, 121, board.OwnEntry.MustGet().Rank)
	require.True(t, getLeaderboard(f.ana, route.ID).OwnEntry.IsNull())
}

func TestHiddenUsersLeaveNoGapInTheRanks(t *testing.T) {
	f := newFixture(t)
	route, blocker, deleted := createRoute(f.ana, true), f.SignUp("Cleo"), f.SignUp("Dev")
	f.postRun(blocker, route.ID, 700)
	f.postRun(deleted, route.ID, 710)
	f.postRun(f.ben, route.ID, 720)

	blocker.BlockUser(f.ben)
	f.updateUser(deleted, "deletion_requested_at", f.Clock.Now())

	board := getLeaderboard(f.ben, route.ID)
	require.Equal(t, []int{1}, listRanks(board))
	require.Equal(t, 1, board.OwnEntry.MustGet().Rank)
	require.Equal(t, 1, board.EntryCount)
	require.Equal(t, 2, getRoute(f.ana, route.ID).EntryCount)
}

func TestLeaderboardReturnsWhenTheRouteIsPublishedAgain(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.postRun(f.ben, route.ID, 720)

	f.ana.Patch(getPath(route.ID), oapi.RouteUpdate{IsPublic: new(false)}).RequireStatus(http.StatusOK)
	require.Empty(t, getLeaderboard(f.ana, route.ID).Items)

	f.ana.Patch(getPath(route.ID), oapi.RouteUpdate{IsPublic: new(true)}).RequireStatus(http.StatusOK)
	require.Len(t, getLeaderboard(f.ana, route.ID).Items, 1)
}
