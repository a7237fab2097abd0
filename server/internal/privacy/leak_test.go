package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/privacy/privacytest"
)

// TestZoneAddedAfterSharingHidesHomeEverywhere must cover every endpoint and socket message that
// carries one user's positions or totals to another.
func TestZoneAddedAfterSharingHidesHomeEverywhere(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	crewtest.Create(t, server.DB, ana.ID, ben.ID)
	run := privacytest.ShareHomeRun(ana, getStart(9), oapi.SessionVisibilityPublic)
	athletePath := "/athletes/" + ana.ID.String()
	pathsWithGeometry := append(listSessionPaths(run.ID), athletePath+"/sessions")
	otherPaths := []string{athletePath}

	hidden := privacytest.SetHomeZone(t, server, ana)

	for _, path := range pathsWithGeometry {
		privacytest.RequireClipped(t, hidden, ben.Get(path).Body)
	}
	for _, path := range append(pathsWithGeometry, otherPaths...) {
		response := ben.Get(path)
		response.RequireStatus(http.StatusOK)
		privacytest.RequireNothingInside(t, hidden, response.Body)
		require.NotRegexp(t, `:(8120|2456)[,}]`, string(response.Body), "%s holds the exact distance or duration", path)
	}
}
