package route_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/twpayne/go-polyline"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func buildGeometry(coordinates ...[]float64) apitest.JSON {
	return apitest.JSON{"sport": "walk", "polyline": string(polyline.EncodeCoords(coordinates))}
}

func TestRouteFromSessionIsSavedWithItsSportAndDistance(t *testing.T) {
	f := newFixture(t)
	ride := f.uploadSession(f.ana, tracktest.Start(track.ModeRide).Move(12_000, 1800), oapi.SessionVisibilityPrivate)

	route := createRouteFromSession(f.ana, ride.ID, false)

	require.Equal(t, oapi.Sport("ride"), route.Sport)
	require.Equal(t, 12_000.0, route.DistanceM)
	require.Equal(t, "Ana", route.Owner.DisplayName)
	require.True(t, route.Saved)
	require.Equal(t, []uuid.UUID{route.ID}, listRouteIDs(f.ana, "/routes"))
	require.Equal(t, route.ID, getSessionRoutes(f.ana, ride.ID).SavedRouteID.MustGet())
}

func TestRouteOutlivesItsSession(t *testing.T) {
	f := newFixture(t)
	run := f.uploadSession(f.ana, tracktest.Run(3000, 900), oapi.SessionVisibilityPrivate)
	route := createRouteFromSession(f.ana, run.ID, true)

	f.ana.Delete(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusNoContent)

	require.Equal(t, route, getRoute(f.ana, route.ID))
}

func TestAnotherUsersSessionMakesNoRoute(t *testing.T) {
	f := newFixture(t)
	run := f.uploadSession(f.ana, tracktest.Run(3000, 900), oapi.SessionVisibilityPublic)

	f.ben.Post("/routes", apitest.JSON{"name": "Copy", "sessionId": run.ID}).RequireStatus(http.StatusNotFound)
}

func TestRouteFromGeometryIsMeasured(t *testing.T) {
	f := newFixture(t)
	geometry := buildGeometry([]float64{0, 0}, []float64{0.01, 0}, []float64{0.01, 0.01})
	geometry["altM"] = []any{10, nil, 60}

	route := apitest.Decode[oapi.Route](f.ana.Post("/routes", apitest.JSON{"name": " Imported ", "geometry": geometry}))

	require.Equal(t, "Imported", route.Name)
	require.InDeltaSlice(t, []float64{0, 1113, 2226}, route.Details.DistanceM, 1)
	require.Equal(t, 50.0, route.ElevGainM)
	require.True(t, route.Details.AltM[1].IsNull())
}

func TestInvalidRouteIsRefused(t *testing.T) {
	f := newFixture(t)
	sendGeometry := func(geometry apitest.JSON) *apitest.Response {
		return f.ana.Post("/routes", apitest.JSON{"name": "Imported", "geometry": geometry})
	}
	valid := buildGeometry([]float64{0, 0}, []float64{0.01, 0})

	f.ana.Post("/routes", apitest.JSON{"name": "No source"}).RequireInvalid("sessionId")
	f.ana.Post("/routes", apitest.JSON{"name": "  ", "geometry": valid}).RequireInvalid("name")
	sendGeometry(apitest.JSON{"sport": "run", "polyline": "not a polyline"}).RequireInvalid("geometry.polyline")
	sendGeometry(buildGeometry([]float64{0, 0}, []float64{91, 0})).RequireInvalid("geometry.polyline")
	sendGeometry(apitest.JSON{"sport": "run", "polyline": valid["polyline"], "altM": []int{1}}).RequireInvalid("geometry.altM")
	sendGeometry(buildGeometry()).RequireError(http.StatusUnprocessableEntity, "route_too_short")
	sendGeometry(buildGeometry([]float64{5, 5}, []float64{5, 5})).RequireError(http.StatusUnprocessableEntity, "route_too_short")
	sendGeometry(buildGeometry([]float64{0, 0}, []float64{10, 0})).RequireError(http.StatusUnprocessableEntity, "route_too_long")
	require.Empty(t, listRouteIDs(f.ana, "/routes"))
}

func TestSessionThatStaysInOneSpotMakesNoRoute(t *testing.T) {
	f := newFixture(t)
	treadmill := tracktest.Run(3000, 900)
	for index := range treadmill.Points {
		treadmill.Points[index].Lat = treadmill.Points[0].Lat
	}
	run := f.uploadSession(f.ana, treadmill, oapi.SessionVisibilityPrivate)

	response := f.ana.Post("/routes", apitest.JSON{"name": "Gym", "isPublic": true, "sessionId": run.ID})

	response.RequireError(http.StatusUnprocessableEntity, "route_too_short")
}

func TestOwnerRenamesRoute(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)

	f.ana.Patch(getPath(route.ID), apitest.JSON{"name": "Hill repeats"}).RequireStatus(http.StatusOK)

	require.Equal(t, "Hill repeats", getRoute(f.ben, route.ID).Name)
}

func TestOnlyOwnerChangesRoute(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)

	f.ben.Patch(getPath(route.ID), apitest.JSON{"name": "Mine"}).RequireError(http.StatusForbidden, "not_route_owner")
	f.ben.Delete(getPath(route.ID)).RequireError(http.StatusForbidden, "not_route_owner")
}

func TestDeletedRouteIsGoneForEveryone(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.ben.Put(getPath(route.ID)+"/save", nil).RequireStatus(http.StatusNoContent)
	f.postRun(f.ben, route.ID, 720)

	f.ana.Delete(getPath(route.ID)).RequireStatus(http.StatusNoContent)

	f.ana.Get(getPath(route.ID)).RequireStatus(http.StatusNotFound)
	require.Empty(t, listRouteIDs(f.ben, "/routes"))
}
