package export_test

import (
	"encoding/json"
	"encoding/xml"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

type coordinate struct {
	Lat float64 `xml:"lat,attr" json:"lat"`
	Lng float64 `xml:"lon,attr" json:"lng"`
}

func getStart(day int) time.Time {
	return time.Date(2026, time.June, day, 7, 0, 0, 0, time.UTC)
}

func uploadRun(client *apitest.Client, day int) oapi.Session {
	return sessiontest.NewUpload(tracktest.Run(1000, 300), getStart(day)).Send(client)
}

func createRoute(owner *apitest.Client, sessionID uuid.UUID, isPublic bool) oapi.Route {
	return apitest.Decode[oapi.Route](owner.Post("/routes", apitest.JSON{"sessionId": sessionID, "name": "Loop", "isPublic": isPublic}))
}

func getRoutePath(route oapi.Route) string {
	return "/routes/" + route.ID.String()
}

func decodeCoordinates(t *testing.T, response *apitest.Response) []coordinate {
	t.Helper()
	response.RequireStatus(http.StatusOK)
	var document struct {
		Points []coordinate `xml:"trk>trkseg>trkpt"`
	}
	require.NoError(t, xml.Unmarshal(response.Body, &document))
	return document.Points
}

func TestSessionExportKeepsThePointsInsideTheZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	privacytest.SetHomeZone(t, server, ana)
	session := privacytest.ShareHomeRun(ana, getStart(1), oapi.SessionVisibilityPublic)

	coordinates := decodeCoordinates(t, ana.Get(sessiontest.GetPath(session.ID)+"/gpx"))

	assert.Len(t, coordinates, len(privacytest.BuildHomeRun().Points))
}

func TestOnlyTheOwnerExportsAPublicSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := privacytest.ShareHomeRun(server.SignUp("Ana"), getStart(1), oapi.SessionVisibilityPublic)

	server.SignUp("Ben").Get(sessiontest.GetPath(session.ID)+"/gpx").RequireError(http.StatusNotFound, "not_found")
}

func TestRouteExportHidesTheOwnersZoneFromOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	circle := privacytest.SetHomeZone(t, server, ana)
	route := createRoute(ana, privacytest.ShareHomeRun(ana, getStart(1), oapi.SessionVisibilityPublic).ID, true)

	document, err := json.Marshal(decodeCoordinates(t, server.SignUp("Ben").Get(getRoutePath(route)+"/gpx")))

	require.NoError(t, err)
	privacytest.RequireClipped(t, circle, document)
}

func TestOnlyTheOwnerExportsAPrivateRoute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	path := getRoutePath(createRoute(ana, uploadRun(ana, 1).ID, false)) + "/gpx"

	assert.NotEmpty(t, decodeCoordinates(t, ana.Get(path)))
	server.SignUp("Ben").Get(path).RequireError(http.StatusNotFound, "not_found")
}
