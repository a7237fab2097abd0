package route_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func (f *fixture) publishHomeRoute() oapi.Route {
	run := f.uploadSession(f.ana, privacytest.BuildHomeRun(), oapi.SessionVisibilityPrivate)
	return createRouteFromSession(f.ana, run.ID, true)
}

func TestLaterZoneMakesTheRoutePrivateAndTellsTheOwner(t *testing.T) {
	f := newFixture(t)
	route := f.publishHomeRoute()
	f.ana.Put(getSharePath(route.ID, crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)), nil).RequireStatus(http.StatusNoContent)
	f.ben.Put(getPath(route.ID)+"/save", nil).RequireStatus(http.StatusNoContent)
	run := f.uploadSession(f.ben, privacytest.BuildHomeRun(), oapi.SessionVisibilityPublic)
	postEntry(f.ben, route.ID, run.ID).RequireStatus(http.StatusOK)

	privacytest.SetHomeZone(t, f.Server, f.ana)

	f.requireHidden(f.ben, route.ID)
	require.Empty(t, getSessionRoutes(f.ben, run.ID).Matches)
	require.Empty(t, notificationtest.ListInbox(f.ben))
	require.False(t, getRoute(f.ana, route.ID).IsPublic)
	require.Equal(t, "Home loop is private again", notificationtest.ListInbox(f.ana)[0].Title)
}

func TestNoResponseEntersALaterZoneAfterSharingAgain(t *testing.T) {
	f := newFixture(t)
	route := f.publishHomeRoute()
	f.ben.Put(getPath(route.ID)+"/save", nil).RequireStatus(http.StatusNoContent)
	run := f.uploadSession(f.ben, privacytest.BuildHomeRun(), oapi.SessionVisibilityPublic)
	hidden := privacytest.SetHomeZone(t, f.Server, f.ana)

	f.ana.Patch(getPath(route.ID), apitest.JSON{"isPublic": true}).RequireStatus(http.StatusOK)
	f.ana.Put(getSharePath(route.ID, crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)), nil).RequireStatus(http.StatusNoContent)

	for _, path := range []string{getPath(route.ID), "/routes", "/crew-routes", nearbyPath, sessiontest.GetPath(run.ID) + "/routes"} {
		body := f.ben.Get(path).Body
		privacytest.RequireClipped(t, hidden, body)
		require.NotRegexp(t, `[:,]8120[,}\]]`, string(body), "%s holds the whole distance", path)
	}
	privacytest.RequireNothingInside(t, hidden, postEntry(f.ben, route.ID, run.ID).Body)
	require.Zero(t, getRoute(f.ben, route.ID).Details.DistanceM[0], "the distance from the home to the cut")
}

func TestOwnerKeepsTheWholeLineAndSeesTheSharedPart(t *testing.T) {
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.Server, f.ana)

	route := f.publishHomeRoute()

	shared := getRoute(f.ben, route.ID)
	require.Equal(t, 8120.0, route.DistanceM)
	require.Equal(t, &oapi.RouteSharedPart{Polyline: shared.Polyline, DistanceM: shared.DistanceM}, route.Details.SharedPart)
	require.Nil(t, shared.Details.SharedPart)
}

func TestMatchingUsesOnlyTheSharedPart(t *testing.T) {
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.Server, f.ana)
	route := createRoute(f.ana, true)
	fromZoneEdge := tracktest.Start(track.ModeRun).Pause(privacytest.ZoneRadiusM, 60).Move(2600, 650)

	for _, recording := range []*tracktest.Builder{fromZoneEdge, tracktest.Run(3000, 750)} {
		matches := getSessionRoutes(f.ben, f.uploadSession(f.ben, recording, oapi.SessionVisibilityPrivate).ID).Matches

		require.Len(t, matches, 1)
		require.InDelta(t, route.Details.SharedPart.DistanceM/4, matches[0].TimeS, 1)
	}
}

func TestZoneElsewhereLeavesTheRoutePublic(t *testing.T) {
	f := newFixture(t)
	route := f.publishHomeRoute()

	privacytest.SetZone(t, f.Server, f.ana, oapi.PrivacyZone{Lat: 39.74, Lng: -104.9, RadiusM: 400})

	require.Equal(t, route.Polyline, getRoute(f.ben, route.ID).Polyline)
	require.Empty(t, notificationtest.ListInbox(f.ana))
}

func TestRouteInsideTheZoneCannotBePublished(t *testing.T) {
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.Server, f.ana)
	route := apitest.Decode[oapi.Route](sendRoute(f.ana, tracktest.Run(350, 100), false))

	f.ana.Patch(getPath(route.ID), apitest.JSON{"isPublic": true}).RequireError(http.StatusUnprocessableEntity, "route_inside_zone")

	f.requireHidden(f.ben, route.ID)
}
