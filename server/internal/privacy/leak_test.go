package privacy_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/privacy/privacytest"
)

// leakFixture is a crew in which Ana, who has no zone yet, has shared a run that starts at, crosses
// and ends at her home, and is sharing her live position from there.
type leakFixture struct {
	server               *apitest.Server
	ana, ben             *apitest.Client
	anaSocket, benSocket *apitest.Socket
	crewID               uuid.UUID
	run                  oapi.Session
}

func setUpLeakFixture(t *testing.T) leakFixture {
	t.Helper()
	var f leakFixture
	f.server, f.ana, f.ben = setUpUsers(t)
	f.crewID = crewtest.Create(t, f.server.DB, f.ana.ID, f.ben.ID)
	f.anaSocket, f.benSocket = f.ana.Connect(), f.ben.Connect()
	f.run = privacytest.ShareHomeRun(f.ana, getStart(9), oapi.SessionVisibilityPublic)
	route := apitest.Decode[oapi.Route](f.ana.Post("/routes", apitest.JSON{"name": "Home", "sessionId": f.run.ID, "isPublic": true}))
	f.ana.Put("/routes/"+route.ID.String()+"/crews/"+f.crewID.String(), nil).RequireStatus(http.StatusNoContent)
	f.ana.Patch("/me", apitest.JSON{"shareLiveLocation": true}).RequireStatus(http.StatusOK)
	f.sendPosition(privacytest.HomeLat, privacytest.HomeLng)
	f.benSocket.Drain()
	return f
}

// sendPosition returns after the server has handled the position.
func (f leakFixture) sendPosition(lat, lng float64) {
	f.anaSocket.Send(apitest.JSON{"type": "presence.update", "position": oapi.LivePosition{Lat: lat, Lng: lng}})
	f.anaSocket.Send(apitest.JSON{"type": "ping"})
	apitest.Receive[apitest.JSON](f.anaSocket, "pong")
}

func TestLaterZoneHidesHomeInEveryResponse(t *testing.T) {
	f := setUpLeakFixture(t)
	athletePath, crewPath := "/athletes/"+f.ana.ID.String(), "/crews/"+f.crewID.String()
	pathsWithGeometry := append(listSessionPaths(f.run.ID),
		athletePath+"/sessions",
	)
	otherPaths := []string{
		athletePath,
		crewPath,
		crewPath + "/members",
		crewPath + "/comparison?weekStart=2026-06-08",
		"/notifications",
		"/presence",
		"/crew-routes",
		"/nearby-routes?lat=39.74&lng=-105",
	}

	hidden := privacytest.SetHomeZone(t, f.server, f.ana)

	for _, path := range pathsWithGeometry {
		privacytest.RequireClipped(t, hidden, f.ben.Get(path).Body)
	}
	for _, path := range append(pathsWithGeometry, otherPaths...) {
		response := f.ben.Get(path)
		response.RequireStatus(http.StatusOK)
		privacytest.RequireNothingInside(t, hidden, response.Body)
		require.NotRegexp(t, `[:,](8120|2456)[,}\]]`, string(response.Body), "%s holds the exact distance or duration", path)
	}
}

func TestLaterZoneHidesHomeInEverySocketMessage(t *testing.T) {
	f := setUpLeakFixture(t)
	points := privacytest.BuildHomeRun().Points

	hidden := privacytest.SetHomeZone(t, f.server, f.ana)
	for index := 0; index < len(points); index += 25 {
		f.server.Clock.Advance(10 * time.Second)
		f.sendPosition(points[index].Lat, points[index].Lng)
	}

	var documents []string
	for _, message := range f.benSocket.Drain() {
		documents = append(documents, message.JSON)
	}
	privacytest.RequireClipped(t, hidden, []byte("["+strings.Join(documents, ",")+"]"))
}
