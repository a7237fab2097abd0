package event_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/notification/notificationtest"
)

func TestCreateReturnsEveryField(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	body := apitest.JSON{
		"title": "Summit ride", "description": "No drop.\nCoffee after.", "sport": "ride", "startAt": "2026-06-13T09:00:00Z",
		"timeZone": "America/Denver", "meetLat": 39.7426181, "meetLng": -104.9921162, "meetLabel": "Town hall",
		"targetDistanceM": 28200.0, "targetPaceSPerKm": 144.0, "visibility": "public", "maxAttendees": 12.0,
	}

	created := apitest.Decode[apitest.JSON](ana.Post("/events", body))

	assert.Subset(t, created, body)
	assert.Subset(t, created, apitest.JSON{"hostId": ana.ID.String(), "status": "scheduled", "canManage": true})
}

func TestCreateRejectsInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	cases := []struct {
		field     string
		overrides apitest.JSON
	}{
		{"startAt", apitest.JSON{"startAt": server.Clock.Now().Add(-time.Second)}},
		{"startAt", apitest.JSON{"startAt": server.Clock.Now().AddDate(6, 0, 0)}},
		{"title", apitest.JSON{"title": "   "}},
		{"meetLat", apitest.JSON{"meetLat": 91}},
		{"meetLabel", apitest.JSON{"meetLabel": "Town\nhall"}},
		{"targetDistanceM", apitest.JSON{"targetDistanceM": 0}},
		{"maxAttendees", apitest.JSON{"maxAttendees": 0}},
		{"crewId", apitest.JSON{"visibility": "crew"}},
		{"timeZone", apitest.JSON{"timeZone": "Mars/Olympus"}},
		{"timeZone", apitest.JSON{"repeatsWeekly": true}},
	}
	for _, testCase := range cases {
		ana.Post("/events", buildEventBody(testCase.overrides)).RequireInvalid(testCase.field)
	}
}

func TestCreateNotifiesOtherCrewMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)

	event := createEvent(ben, apitest.JSON{"crewId": crewID, "visibility": "crew", "timeZone": "Europe/Berlin"})

	inbox := notificationtest.ListInbox(ana)
	require.Len(t, inbox, 1)
	assert.Equal(t, "scheduled a group run", inbox[0].Title)
	assert.Equal(t, "Social 5K · Sat 13 Jun at 11:00", inbox[0].Body)
	assert.Equal(t, "paceflock://events/"+event.ID.String(), inbox[0].URL)
	assert.Empty(t, notificationtest.ListInbox(ben))
}
