package route_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification/notificationtest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func (f *fixture) requireHidden(viewer *apitest.Client, routeID uuid.UUID) {
	f.tb.Helper()
	viewer.Get(getPath(routeID)).RequireStatus(http.StatusNotFound)
	viewer.Get(getPath(routeID) + "/leaderboard").RequireStatus(http.StatusNotFound)
	viewer.Put(getPath(routeID)+"/save", nil).RequireStatus(http.StatusNotFound)
	for _, path := range []string{"/routes", "/crew-routes", nearbyPath} {
		require.NotContains(f.tb, listRouteIDs(viewer, path), routeID, path)
	}
	isVisible, err := f.Services.Routes.IsVisible(f.DB, viewer.ID, routeID)
	require.NoError(f.tb, err)
	require.False(f.tb, isVisible)
}

func TestPrivateRouteIsHiddenFromCrewmates(t *testing.T) {
	f := newFixture(t)
	crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)

	f.requireHidden(f.ben, createRoute(f.ana, false).ID)
}

func TestShareDuringRemovalFromCrewIsRefused(t *testing.T) {
	f := newFixture(t)
	crewID := crewtest.Create(t, f.DB, f.ben.ID, f.ana.ID)
	route := createRoute(f.ana, false)

	response := f.SendBlocked(gorm.Expr("DELETE FROM crew_members WHERE user_id = ?", f.ana.ID),
		func() *apitest.Response { return f.ana.Put(getSharePath(route.ID, crewID), nil) }, nil)

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestSharedRouteIsSeenByThatCrewOnly(t *testing.T) {
	f := newFixture(t)
	cleo := f.SignUp("Cleo")
	crewID, otherCrewID := crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID), crewtest.Create(t, f.DB, f.ana.ID, cleo.ID)
	route := createRoute(f.ana, false)

	f.ana.Put(getSharePath(route.ID, crewID), nil).RequireStatus(http.StatusNoContent)

	listed := apitest.Decode[oapi.RoutePage](f.ben.Get("/crew-routes")).Items
	require.Len(t, listed, 1)
	require.Equal(t, route.Polyline, listed[0].Polyline)
	require.Equal(t, "Test crew", *listed[0].CrewName)
	require.Equal(t, []uuid.UUID{crewID}, getRoute(f.ana, route.ID).Details.SharedCrewIds)
	require.Empty(t, listRouteIDs(f.ana, "/crew-routes?crewId="+otherCrewID.String()))
	f.requireHidden(cleo, route.ID)
}

func TestCrewIsNotifiedOnce(t *testing.T) {
	f := newFixture(t)
	path := getSharePath(createRoute(f.ana, false).ID, crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID))

	f.ana.Put(path, nil).RequireStatus(http.StatusNoContent)
	f.ana.Delete(path).RequireStatus(http.StatusNoContent)
	f.ana.Put(path, nil).RequireStatus(http.StatusNoContent)

	inbox := notificationtest.ListInbox(f.ben)
	require.Len(t, inbox, 1)
	require.Equal(t, "North road", inbox[0].Body)
}

func TestUnsharedRouteIsHidden(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	path := getSharePath(route.ID, crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID))
	f.ana.Put(path, nil).RequireStatus(http.StatusNoContent)

	f.ana.Delete(path).RequireStatus(http.StatusNoContent)

	f.requireHidden(f.ben, route.ID)
}

func TestShareEndsWhenTheOwnerLeavesTheCrew(t *testing.T) {
	f := newFixture(t)
	route, crewID := createRoute(f.ana, false), crewtest.Create(t, f.DB, f.ben.ID, f.ana.ID)
	f.ana.Put(getSharePath(route.ID, crewID), nil).RequireStatus(http.StatusNoContent)

	require.NoError(t, f.DB.Delete(&model.CrewMember{CrewID: crewID, UserID: f.ana.ID}).Error)

	f.requireHidden(f.ben, route.ID)
}

func TestOnlyMembersShareWithACrew(t *testing.T) {
	f := newFixture(t)

	f.ana.Put(getSharePath(createRoute(f.ana, false).ID, crewtest.Create(t, f.DB, f.ben.ID)), nil).RequireStatus(http.StatusNotFound)
}

func TestCrewRouteCannotBePassedOn(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)
	f.ana.Put(getSharePath(route.ID, crewtest.Create(t, f.DB, f.ana.ID, f.ben.ID)), nil).RequireStatus(http.StatusNoContent)

	response := f.ben.Put(getSharePath(route.ID, crewtest.Create(t, f.DB, f.ben.ID)), nil)

	response.RequireError(http.StatusForbidden, "not_route_owner")
}

func TestUnpublishingEndsOtherUsersShares(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)
	f.ben.Put(getSharePath(route.ID, crewtest.Create(t, f.DB, f.ben.ID)), nil).RequireStatus(http.StatusNoContent)

	f.ana.Patch(getPath(route.ID), apitest.JSON{"isPublic": false}).RequireStatus(http.StatusOK)

	f.requireHidden(f.ben, route.ID)
}

func TestBlockHidesPublicRoutes(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)

	f.ana.BlockUser(f.ben)

	f.requireHidden(f.ben, route.ID)
}

func TestDeletionRequestHidesPublicRoutes(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)

	f.updateUser(f.ana, "deletion_requested_at", f.Clock.Now())

	f.requireHidden(f.ben, route.ID)
}

func TestNearbyRoutesStartWithin25KmNearestFirst(t *testing.T) {
	f := newFixture(t)
	createAt := func(lat float64) uuid.UUID {
		return apitest.Decode[oapi.Route](sendRoute(f.ana, tracktest.StartAt(track.ModeRun, lat, -105).Move(1000, 300), true)).ID
	}
	createAt(39.97)
	farID, nearID := createAt(39.96), createAt(39.75)

	require.Equal(t, []uuid.UUID{nearID, farID}, listRouteIDs(f.ben, nearbyPath))
}
