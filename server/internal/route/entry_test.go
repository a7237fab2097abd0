package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func trimSession(owner *apitest.Client, session oapi.Session, duration time.Duration) {
	owner.Post(sessiontest.GetPath(session.ID)+"/trim", apitest.JSON{"endedAt": session.StartedAt.Add(duration)}).RequireStatus(http.StatusOK)
}

func TestFasterPostReplacesTheEntry(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.postRun(f.ben, route.ID, 720)

	faster := f.postRun(f.ben, route.ID, 690)

	board := getLeaderboard(f.ana, route.ID)
	require.Len(t, board.Items, 1)
	require.Equal(t, 1, board.EntryCount)
	require.Equal(t, 690, board.Items[0].TimeS)
	require.Equal(t, faster.ID, board.Items[0].SessionID)
	require.True(t, getSessionRoutes(f.ben, faster.ID).Matches[0].IsPosted)
}

func TestSlowerPostKeepsTheEntry(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.postRun(f.ben, route.ID, 690)

	slower := f.postRun(f.ben, route.ID, 720)

	match := getSessionRoutes(f.ben, slower.ID).Matches[0]
	require.False(t, match.IsPosted)
	require.Equal(t, 720, match.TimeS)
	require.Equal(t, 690, match.Route.OwnTimeS.MustGet())
}

func TestUnmatchedSessionIsRefused(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	recordings := map[string]*tracktest.Builder{
		"reversed":    tracktest.Start(track.ModeRun).Pause(3000, 60).SetBearing(180).Move(3000, 900),
		"short":       tracktest.Run(2730, 800),
		"ride":        tracktest.Start(track.ModeRide).Move(3000, 400),
		"parallel":    tracktest.StartAt(track.ModeRun, 39.74, -105.0005).Move(3000, 900),
		"implausible": tracktest.Run(3000, 200),
		"one point":   tracktest.Start(track.ModeRun),
	}
	for name, recording := range recordings {
		run := f.uploadSession(f.ben, recording, oapi.SessionVisibilityPublic)

		require.Empty(t, getSessionRoutes(f.ben, run.ID).Matches, name)
		postEntry(f.ben, route.ID, run.ID).RequireError(http.StatusUnprocessableEntity, "route_not_matched")
	}
}

func TestSparseTrackMatchesDenseRoute(t *testing.T) {
	f := newFixture(t)
	sendRoute(f.ana, tracktest.Run(2000, 2000), true).RequireStatus(http.StatusCreated)

	run := f.uploadSession(f.ben, tracktest.Start(track.ModeRun).SetInterval(20).Move(2000, 500), oapi.SessionVisibilityPrivate)

	require.Equal(t, 500, getSessionRoutes(f.ben, run.ID).Matches[0].TimeS)
}

func TestPrivateRouteIsNotMatched(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)

	run := f.uploadSession(f.ana, tracktest.Run(3000, 900), oapi.SessionVisibilityPublic)

	require.Empty(t, getSessionRoutes(f.ana, run.ID).Matches)
	postEntry(f.ana, route.ID, run.ID).RequireError(http.StatusUnprocessableEntity, "route_not_matched")
}

func TestFollowedRouteIsTheFirstMatch(t *testing.T) {
	f := newFixture(t)
	longer := createRoute(f.ana, true)
	followed := apitest.Decode[oapi.Route](sendRoute(f.ana, tracktest.Run(1000, 300), true))
	upload := sessiontest.NewUpload(tracktest.Run(3000, 900), f.Clock.Now().Add(-time.Hour))
	upload.Finish.RouteID = &followed.ID

	matches := getSessionRoutes(f.ben, upload.Send(f.ben).ID).Matches

	require.Len(t, matches, 2)
	require.Equal(t, followed.ID, matches[0].Route.ID)
	require.Equal(t, longer.ID, matches[1].Route.ID)
}

func TestPostingAPrivateSessionNeedsConsent(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	run := f.uploadSession(f.ben, tracktest.Run(3000, 720), oapi.SessionVisibilityPrivate)

	postEntry(f.ben, route.ID, run.ID).RequireError(http.StatusUnprocessableEntity, "session_not_public")
	f.ana.Get(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusNotFound)

	f.ben.Post(getPath(route.ID)+"/leaderboard", apitest.JSON{"sessionId": run.ID, "makesSessionPublic": true}).RequireStatus(http.StatusOK)
	f.ana.Get(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusOK)
	require.Len(t, getLeaderboard(f.ana, route.ID).Items, 1)
}

func TestAnotherUsersSessionCannotBePosted(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	run := f.uploadSession(f.ana, tracktest.Run(3000, 720), oapi.SessionVisibilityPublic)

	postEntry(f.ben, route.ID, run.ID).RequireStatus(http.StatusNotFound)
	f.ben.Get(sessiontest.GetPath(run.ID) + "/routes").RequireStatus(http.StatusNotFound)
}

func TestEntryIsRemovedWithItsEvidence(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	changes := map[string]func(run oapi.Session){
		"visibility lowered": func(run oapi.Session) {
			f.ben.Patch(sessiontest.GetPath(run.ID), apitest.JSON{"visibility": "crew"}).RequireStatus(http.StatusOK)
		},
		"sport changed": func(run oapi.Session) {
			f.ben.Patch(sessiontest.GetPath(run.ID), apitest.JSON{"sport": "ride"}).RequireStatus(http.StatusOK)
		},
		"deleted": func(run oapi.Session) { f.ben.Delete(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusNoContent) },
		"trimmed": func(run oapi.Session) { trimSession(f.ben, run, 5*time.Minute) },
	}
	for name, changeSession := range changes {
		changeSession(f.postRun(f.ben, route.ID, 720))

		require.Zero(t, getLeaderboard(f.ana, route.ID).EntryCount, name)
		require.True(t, getRoute(f.ben, route.ID).OwnTimeS.IsNull(), name)
	}
}

func TestTrimmingTheFastestPassCorrectsTheTime(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	twoPasses := tracktest.Run(3000, 900).SetBearing(180).Move(3000, 900).SetBearing(0).Move(3000, 720)
	run := f.uploadSession(f.ben, twoPasses, oapi.SessionVisibilityPublic)
	require.Equal(t, 720, apitest.Decode[oapi.Leaderboard](postEntry(f.ben, route.ID, run.ID)).Items[0].TimeS)

	trimSession(f.ben, run, 20*time.Minute)

	require.Equal(t, 900, getLeaderboard(f.ana, route.ID).Items[0].TimeS)
}
