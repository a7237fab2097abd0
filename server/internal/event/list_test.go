package event_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
)

func TestNearbyListsEventsWithin25KmByStartTime(t *testing.T) {
	t.Parallel()
	const latitudePerKm = 1 / 111.195
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	createEvent(ana, apitest.JSON{"title": "Here", "startAt": saturdayStart.Add(time.Hour)})
	createEvent(ana, apitest.JSON{"title": "24.9 km", "meetLat": meetLat + 24.9*latitudePerKm})
	createEvent(ana, apitest.JSON{"title": "25.1 km", "meetLat": meetLat + 25.1*latitudePerKm})

	assert.Equal(t, []string{"24.9 km", "Here"}, listTitles(server.SignUp("Ben"), nearbyPath))
}

func TestNearbyCrossesAntimeridian(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	createEvent(ana, apitest.JSON{"meetLat": -16.8, "meetLng": 179.95})

	assert.Len(t, listEvents(ana, "/events?lat=-16.8&lng=-179.95"), 1)
}

func TestNearbyOmitsCancelledStartedAndCrewEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	ana.Post(getPath(createEvent(ana, nil))+"/cancel", nil).RequireStatus(http.StatusOK)
	createGroupRun(ana, crewtest.Create(t, server.DB, ana.ID))
	server.Clock.Set(createEvent(ana, apitest.JSON{"startAt": saturdayStart.Add(-day)}).StartAt)

	assert.Empty(t, listEvents(ana, nearbyPath))
}

func TestNearbyPagesThroughEqualStartTimes(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	expected := []oapi.Event{createEvent(ana, nil), createEvent(ana, nil), createEvent(ana, nil)}

	firstPage := apitest.Decode[oapi.EventPage](ana.Get(nearbyPath + "&limit=2"))
	remaining := listEvents(ana, nearbyPath+"&cursor="+firstPage.NextCursor.MustGet())

	assert.ElementsMatch(t, expected, append(firstPage.Items, remaining...))
}

func TestOwnEventsAreThoseHostedOrAttended(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	createEvent(ana, apitest.JSON{"title": "Hosted"})
	attendEvent(createEvent(ben, apitest.JSON{"title": "Attended"}), ana)
	sendRsvp(ana, createEvent(ben, apitest.JSON{"title": "Declined"}), false).RequireStatus(http.StatusOK)

	assert.ElementsMatch(t, []string{"Hosted", "Attended"}, listTitles(ana, "/me/events"))
}

func TestEventFinishesTwoHoursAfterStart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, nil)
	server.Clock.Set(event.StartAt.Add(2*time.Hour - time.Second))
	require.Len(t, listEvents(ana, "/me/events"), 1)

	server.Clock.Advance(time.Second)

	assert.Equal(t, oapi.EventStatusFinished, getEvent(ana, event).Status)
	assert.Empty(t, listEvents(ana, "/me/events"))
}
