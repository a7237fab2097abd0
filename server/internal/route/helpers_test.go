package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// nearbyPath searches around the start of tracktest.Start.
const nearbyPath = "/nearby-routes?lat=39.74&lng=-105"

// fixture is a server with two users, who share no crew.
type fixture struct {
	*apitest.Server
	ana, ben     *apitest.Client
	tb           testing.TB
	sessionCount int
}

func newFixture(tb testing.TB) *fixture {
	tb.Helper()
	server := apitest.NewServer(tb)
	return &fixture{Server: server, ana: server.SignUp("Ana"), ben: server.SignUp("Ben"), tb: tb}
}

// uploadSession gives each session a day of its own, so that none is merged as a duplicate.
func (f *fixture) uploadSession(owner *apitest.Client, recording *tracktest.Builder, visibility oapi.SessionVisibility) oapi.Session {
	f.sessionCount++
	return privacytest.ShareRecording(owner, recording, time.Date(2026, 1, f.sessionCount, 7, 0, 0, 0, time.UTC), visibility)
}

// postRun posts a public run along the line of createRoute, and returns its session.
func (f *fixture) postRun(athlete *apitest.Client, routeID uuid.UUID, durationS float64) oapi.Session {
	run := f.uploadSession(athlete, tracktest.Run(3000, durationS), oapi.SessionVisibilityPublic)
	postEntry(athlete, routeID, run.ID).RequireStatus(http.StatusOK)
	return run
}

func (f *fixture) updateUser(user *apitest.Client, column string, value any) {
	require.NoError(f.tb, f.DB.Table("users").Where("id = ?", user.ID).Update(column, value).Error)
}

func sendRoute(owner *apitest.Client, recording *tracktest.Builder, isPublic bool) *apitest.Response {
	geometry := apitest.JSON{"sport": recording.Segments[0].Mode, "polyline": recording.Points.EncodePolylines()[0]}
	return owner.Post("/routes", apitest.JSON{"name": "North road", "isPublic": isPublic, "geometry": geometry})
}

// createRoute makes a run route of 3 km to the north.
func createRoute(owner *apitest.Client, isPublic bool) oapi.Route {
	return apitest.Decode[oapi.Route](sendRoute(owner, tracktest.Run(3000, 900), isPublic))
}

func createRouteFromSession(owner *apitest.Client, sessionID uuid.UUID, isPublic bool) oapi.Route {
	return apitest.Decode[oapi.Route](owner.Post("/routes", apitest.JSON{"name": "Home loop", "isPublic": isPublic, "sessionId": sessionID}))
}

func getPath(routeID uuid.UUID) string {
	return "/routes/" + routeID.String()
}

func getSharePath(routeID, crewID uuid.UUID) string {
	return getPath(routeID) + "/crews/" + crewID.String()
}

func getRoute(viewer *apitest.Client, routeID uuid.UUID) oapi.Route {
	return apitest.Decode[oapi.Route](viewer.Get(getPath(routeID)))
}

func listRouteIDs(viewer *apitest.Client, path string) []uuid.UUID {
	var ids []uuid.UUID
	for _, route := range apitest.Decode[oapi.RoutePage](viewer.Get(path)).Items {
		ids = append(ids, route.ID)
	}
	return ids
}

func postEntry(athlete *apitest.Client, routeID, sessionID uuid.UUID) *apitest.Response {
	return athlete.Post(getPath(routeID)+"/leaderboard", apitest.JSON{"sessionId": sessionID})
}

func getLeaderboard(viewer *apitest.Client, routeID uuid.UUID) oapi.Leaderboard {
	return apitest.Decode[oapi.Leaderboard](viewer.Get(getPath(routeID) + "/leaderboard"))
}

func getSessionRoutes(owner *apitest.Client, sessionID uuid.UUID) oapi.SessionRoutes {
	return apitest.Decode[oapi.SessionRoutes](owner.Get(sessiontest.GetPath(sessionID) + "/routes"))
}
