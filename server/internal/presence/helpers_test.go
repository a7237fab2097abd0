package presence_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
)

// farPosition is 11 km north of privacytest's home.
var farPosition = oapi.LivePosition{Lat: 39.84, Lng: -105}

// fixture is a private crew of Ana, who owns it and has live sharing on, and Ben.
type fixture struct {
	server               *apitest.Server
	ana, ben             *apitest.Client
	anaSocket, benSocket *apitest.Socket
	crewID               uuid.UUID
	crewPath             string
}

func newFixture(tb testing.TB) fixture {
	tb.Helper()
	server := apitest.NewServer(tb)
	f := fixture{server: server, ana: server.SignUp("Ana"), ben: server.SignUp("Ben")}
	setLiveSharing(f.ana, true)
	f.crewID = crewtest.Create(tb, server.DB, f.ana.ID, f.ben.ID)
	f.crewPath = "/crews/" + f.crewID.String()
	f.anaSocket, f.benSocket = f.ana.Connect(), f.ben.Connect()
	return f
}

// newActiveFixture is newFixture after Ben has received Ana's first update.
func newActiveFixture(tb testing.TB) fixture {
	f := newFixture(tb)
	f.sendPosition(farPosition)
	receivePresence(f.benSocket)
	return f
}

// sendUpdate returns after the server has handled Ana's update.
func (f fixture) sendUpdate(fields apitest.JSON) {
	fields["type"] = "presence.update"
	f.anaSocket.Send(fields)
	f.anaSocket.Send(apitest.JSON{"type": "ping"})
	apitest.Receive[apitest.JSON](f.anaSocket, "pong")
}

func (f fixture) sendPosition(position oapi.LivePosition) {
	f.sendUpdate(apitest.JSON{"position": position})
}

func setLiveSharing(client *apitest.Client, isOn bool) {
	client.Patch("/me", apitest.JSON{"shareLiveLocation": isOn}).RequireStatus(http.StatusOK)
}

func receivePresence(socket *apitest.Socket) oapi.Presence {
	return apitest.Receive[oapi.Presence](socket, "presence.changed")
}

func listPresence(client *apitest.Client) []oapi.Presence {
	return apitest.Decode[oapi.PresenceList](client.Get("/presence")).Items
}
