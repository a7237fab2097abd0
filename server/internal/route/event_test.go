package route_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/privacy/privacytest"
)

// sendEvent hosts a public event that starts in an hour, unless overrides say otherwise.
func (f *fixture) sendEvent(host *apitest.Client, overrides apitest.JSON) *apitest.Response {
	body := apitest.JSON{
		"title": "Social run", "sport": "run", "startAt": f.Clock.Now().Add(time.Hour), "meetLat": 39.8, "meetLng": -105,
		"targetDistanceM": 3000, "visibility": "public",
	}
	maps.Copy(body, overrides)
	return host.Post("/events", body)
}

// createEvent returns the path of a new event.
func (f *fixture) createEvent(host *apitest.Client, overrides apitest.JSON) string {
	return "/events/" + apitest.Decode[oapi.Event](f.sendEvent(host, overrides)).ID.String()
}

func TestEventShowsTheClippedRouteWithoutPublishingIt(t *testing.T) {
	f := newFixture(t)
	hidden := privacytest.SetHomeZone(t, f.Server, f.ana)
	route := createRoute(f.ana, false)

	f.createEvent(f.ana, apitest.JSON{"routeId": route.ID})

	privacytest.RequireClipped(t, hidden, f.ben.Get(getPath(route.ID)).Body)
	require.Empty(t, listRouteIDs(f.ben, nearbyPath))
}

func TestGroupRunShowsItsRouteToTheCrewOnly(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	eventPath := f.createEvent(f.ana, apitest.JSON{"visibility": "crew", "crewId": crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)})

	f.ana.Patch(eventPath, apitest.JSON{"routeId": route.ID}).RequireStatus(http.StatusOK)

	require.Equal(t, route.Polyline, getRoute(f.ben, route.ID).Polyline)
	f.requireHidden(f.SignUp("Cleo"), route.ID)
}

func TestRouteIsHiddenWhenTakenOffItsEvent(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	eventPath := f.createEvent(f.ana, apitest.JSON{"routeId": route.ID})

	f.ana.Patch(eventPath, apitest.JSON{"routeId": nil}).RequireStatus(http.StatusOK)

	f.requireHidden(f.ben, route.ID)
}

func TestRouteIsHiddenADayAfterItsEvent(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	f.createEvent(f.ana, apitest.JSON{"routeId": route.ID})

	f.Clock.Advance(25 * time.Hour)

	f.requireHidden(f.LogIn(f.ben.Email), route.ID)
}

func TestLaterZoneTakesTheRouteOffAWeeklyEvent(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	eventPath := f.createEvent(f.ana, apitest.JSON{"routeId": route.ID, "repeatsWeekly": true, "timeZone": "UTC"})

	privacytest.SetHomeZone(t, f.Server, f.ana)

	f.requireHidden(f.ben, route.ID)
	require.True(t, apitest.Decode[oapi.Event](f.ben.Get(eventPath)).RouteID.IsNull())
}

func TestHiddenRouteCannotBePutOnAnEvent(t *testing.T) {
	f := newFixture(t)

	for _, routeID := range []uuid.UUID{createRoute(f.ana, false).ID, uuid.New()} {
		f.sendEvent(f.ben, apitest.JSON{"routeId": routeID}).RequireStatus(http.StatusNotFound)
	}
}

func TestCrewRouteStaysInTheCrewsOwnEvents(t *testing.T) {
	f := newFixture(t)
	route, crewID := createRoute(f.ana, false), crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)
	f.ana.Put(getSharePath(route.ID, crewID), nil).RequireStatus(http.StatusNoContent)

	eventPath := f.createEvent(f.ben, apitest.JSON{"routeId": route.ID, "visibility": "crew", "crewId": crewID})

	f.ben.Patch(eventPath, apitest.JSON{"visibility": "public"}).RequireError(http.StatusForbidden, "not_route_owner")
}

func TestCrewOwnerMustShareTheirRouteBeforePuttingItOnAMembersEvent(t *testing.T) {
	f := newFixture(t)
	eventPath := f.createEvent(f.ben, apitest.JSON{"visibility": "crew", "crewId": crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)})

	response := f.ana.Patch(eventPath, apitest.JSON{"routeId": createRoute(f.ana, false).ID})

	response.RequireError(http.StatusForbidden, "route_not_shared")
}

func TestAnotherUsersEventDoesNotKeepAnUnpublishedRouteVisible(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.createEvent(f.ben, apitest.JSON{"routeId": route.ID})

	f.ana.Patch(getPath(route.ID), apitest.JSON{"isPublic": false}).RequireStatus(http.StatusOK)

	f.requireHidden(f.ben, route.ID)
}
