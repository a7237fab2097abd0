package route_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/track/tracktest"
)

// createRoutes returns the IDs of new private routes, oldest first.
func (f *fixture) createRoutes(owner *apitest.Client, routeCount int) []uuid.UUID {
	ids := make([]uuid.UUID, routeCount)
	for index := range ids {
		f.Clock.Advance(time.Second)
		ids[index] = createRoute(owner, false).ID
	}
	return ids
}

func getSavedPage(user *apitest.Client) oapi.SavedRoutePage {
	return apitest.Decode[oapi.SavedRoutePage](user.Get("/routes"))
}

func TestEleventhRouteIsRefused(t *testing.T) {
	f := newFixture(t)
	f.createRoutes(f.ana, 10)
	other := createRoute(f.ben, true)

	sendRoute(f.ana, tracktest.Run(1000, 300), true).RequireError(http.StatusForbidden, "route_limit_reached")
	f.ana.Put(getPath(other.ID)+"/save", nil).RequireError(http.StatusForbidden, "route_limit_reached")

	page := getSavedPage(f.ana)
	require.Equal(t, 10, page.SavedCount)
	require.Equal(t, 10, page.SavedLimit.MustGet())
	require.Equal(t, []uuid.UUID{other.ID}, listRouteIDs(f.ana, nearbyPath))
}

func TestLimitHoldsUnderConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	f.createRoutes(f.ana, 7)

	countByStatus := apitest.SendConcurrently(12, func(int) *apitest.Response {
		return sendRoute(f.ana, tracktest.Run(1000, 300), false)
	})

	require.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusForbidden: 9}, countByStatus)
}

func TestRepeatedSaveSucceedsAtTheLimit(t *testing.T) {
	f := newFixture(t)
	ids := f.createRoutes(f.ana, 10)

	f.ana.Put(getPath(ids[0])+"/save", nil).RequireStatus(http.StatusNoContent)
}

func TestLapsedSubscriberKeepsRoutesButAddsNone(t *testing.T) {
	f := newFixture(t)
	f.updateUser(f.ana, "premium", true)
	f.createRoutes(f.ana, 12)
	require.True(t, getSavedPage(f.ana).SavedLimit.IsNull())

	f.updateUser(f.ana, "premium", false)

	require.Len(t, listRouteIDs(f.ana, "/routes"), 12)
	sendRoute(f.ana, tracktest.Run(1000, 300), false).RequireError(http.StatusForbidden, "route_limit_reached")
}

func TestSavedRouteThatBecomesHiddenFreesItsSlot(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ben, true)
	f.ana.Put(getPath(route.ID)+"/save", nil).RequireStatus(http.StatusNoContent)
	require.Equal(t, 1, getSavedPage(f.ana).SavedCount)

	f.ben.Patch(getPath(route.ID), apitest.JSON{"isPublic": false}).RequireStatus(http.StatusOK)

	require.Zero(t, getSavedPage(f.ana).SavedCount)
	require.Empty(t, listRouteIDs(f.ana, "/routes"))
}

func TestUnsavedPublicRouteStaysPublic(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, true)

	f.ana.Delete(getPath(route.ID) + "/save").RequireStatus(http.StatusNoContent)

	require.Empty(t, listRouteIDs(f.ana, "/routes"))
	require.Equal(t, []uuid.UUID{route.ID}, listRouteIDs(f.ben, nearbyPath))
}

func TestUnsavedPrivateRouteIsDeleted(t *testing.T) {
	f := newFixture(t)
	route := createRoute(f.ana, false)

	f.ana.Delete(getPath(route.ID) + "/save").RequireStatus(http.StatusNoContent)

	f.ana.Get(getPath(route.ID)).RequireStatus(http.StatusNotFound)
}

func TestSavedRoutesArePagedLatestFirst(t *testing.T) {
	f := newFixture(t)
	ids := f.createRoutes(f.ana, 3)
	slices.Reverse(ids)

	nextCursor := apitest.Decode[oapi.RoutePage](f.ana.Get("/routes?limit=2")).NextCursor.MustGet()

	require.Equal(t, ids[:2], listRouteIDs(f.ana, "/routes?limit=2"))
	require.Equal(t, ids[2:], listRouteIDs(f.ana, "/routes?limit=2&cursor="+nextCursor))
}
