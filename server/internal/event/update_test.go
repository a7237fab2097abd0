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
	"paceflock/server/internal/notification/notificationtest"
)

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	expected := createEvent(ana, apitest.JSON{"maxAttendees": 5, "targetPaceSPerKm": 360, "description": "Coffee after"})

	updated := apitest.Decode[oapi.Event](ana.Patch(getPath(expected), apitest.JSON{"title": " Fast 5K ", "description": "", "maxAttendees": nil}))

	expected.Title, expected.Description = "Fast 5K", ""
	expected.MaxAttendees.SetNull()
	assert.Equal(t, expected, updated)
}

func TestUpdateNotifiesAttendeesOfNewTimeOrMeetingPoint(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	laterStart := saturdayStart.Add(time.Hour)
	cases := []struct {
		changes        apitest.JSON
		expectedTitles []string
	}{
		{apitest.JSON{"startAt": laterStart}, []string{"New time: Social 5K"}},
		{apitest.JSON{"meetLng": meetLng + 0.01}, []string{"New meeting point: Social 5K"}},
		{apitest.JSON{"startAt": laterStart, "meetLabel": "North gate"}, []string{"New time and meeting point: Social 5K"}},
		{apitest.JSON{"startAt": saturdayStart, "description": "Bring water"}, nil},
	}
	for _, testCase := range cases {
		ben := server.SignUp("Ben")
		event := createEvent(ana, nil)
		attendEvent(event, ana, ben)

		ana.Patch(getPath(event), testCase.changes).RequireStatus(http.StatusOK)

		assert.Equal(t, testCase.expectedTitles, listNotificationTitles(ben))
	}
	assert.Empty(t, listNotificationTitles(ana))
}

func TestUpdateRejectsStartInPast(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	ana.Patch(getPath(createEvent(ana, nil)), apitest.JSON{"startAt": server.Clock.Now()}).RequireInvalid("startAt")
}

func TestUpdateRejectsLimitBelowGoingCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, nil)
	attendEvent(event, ana, server.SignUp("Ben"))

	ana.Patch(getPath(event), apitest.JSON{"maxAttendees": 1}).RequireError(http.StatusConflict, "event_limit_too_low")
}

func TestOnlyHostAndCrewOwnerCanChangeEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, host, member := server.SignUp("Ana"), server.SignUp("Ben"), server.SignUp("Cleo")
	path := getPath(createGroupRun(host, crewtest.Create(t, server.DB, owner.ID, host.ID, member.ID)))

	member.Patch(path, apitest.JSON{"title": "Mine"}).RequireError(http.StatusForbidden, "not_event_host")
	member.Post(path+"/cancel", nil).RequireError(http.StatusForbidden, "not_event_host")
	owner.Post(path+"/cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Canceled: Social 5K"}, listNotificationTitles(host))
}

func TestCancelReachesEveryAttendeeOnceByPushAndSocket(t *testing.T) {
	t.Parallel()
	gateway := &notificationtest.Gateway{}
	server := apitest.NewServer(t, gateway.Install)
	ana, ben, cleo := server.SignUp("Ana"), server.SignUp("Ben"), server.SignUp("Cleo")
	event := createEvent(ana, nil)
	attendEvent(event, ben)
	sendRsvp(cleo, event, false).RequireStatus(http.StatusOK)
	notificationtest.RegisterDevice(ben)
	socket := ben.WithServer(server.StartInstance()).Connect()

	for range 2 {
		ana.Post(getPath(event)+"/cancel", nil).RequireStatus(http.StatusOK)
	}
	server.WaitForJobs()

	assert.Equal(t, event.ID, apitest.Receive[oapi.EventMessage](socket, "event.cancelled").EventID)
	require.Len(t, gateway.ListSent(ben.ID), 1)
	assert.Equal(t, "Canceled: Social 5K", gateway.ListSent(ben.ID)[0].Title)
	assert.Empty(t, listNotificationTitles(cleo))
}

func TestCancelledEventRefusesRsvpAndUpdate(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	event := apitest.Decode[oapi.Event](ana.Post(getPath(createEvent(ana, nil))+"/cancel", nil))

	assert.Equal(t, oapi.EventStatusCancelled, event.Status)
	sendRsvp(ana, event, true).RequireError(http.StatusConflict, "event_cancelled")
	ana.Patch(getPath(event), apitest.JSON{"title": "Back on"}).RequireError(http.StatusConflict, "event_cancelled")
}
