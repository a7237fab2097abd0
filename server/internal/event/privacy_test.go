package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/model"
)

func reportEvent(client *apitest.Client, event oapi.Event) *apitest.Response {
	return client.Post("/reports", apitest.JSON{"subjectType": "event", "subjectId": event.ID, "reason": "spam"})
}

func requireEventHidden(t *testing.T, client *apitest.Client, event oapi.Event) {
	t.Helper()
	for _, response := range []*apitest.Response{
		client.Get(getPath(event)),
		client.Get(getPath(event) + "/attendees"),
		client.Patch(getPath(event), apitest.JSON{"title": "Mine"}),
		client.Post(getPath(event)+"/cancel", nil),
		sendRsvp(client, event, true),
		reportEvent(client, event),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
	require.Empty(t, listEvents(client, nearbyPath))
	require.Empty(t, listEvents(client, "/me/events"))
	require.Empty(t, listNotificationTitles(client))
}

func TestNonMemberGetsNothingOfPrivateCrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, nonMember := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID)
	socket := nonMember.Connect()

	event := createGroupRun(ana, crewID)

	requireEventHidden(t, nonMember, event)
	nonMember.Get(getCrewPath(crewID)+"/events").RequireError(http.StatusNotFound, "not_found")
	nonMember.Post("/events", buildEventBody(apitest.JSON{"crewId": crewID})).RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, socket.Drain())
}

func TestPublicEventNamesPrivateCrewToMembersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, apitest.JSON{"crewId": crewtest.Create(t, server.DB, ana.ID)})

	nonMemberView := getEvent(server.SignUp("Ben"), event)

	assert.Equal(t, "Test crew", event.CrewName.MustGet())
	assert.True(t, nonMemberView.CrewID.IsNull())
	assert.True(t, nonMemberView.CrewName.IsNull())
}

func TestNonMemberOfPublicCrewGetsItsPublicEventsOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	crewID := crewtest.Create(t, server.DB, ana.ID)
	require.NoError(t, server.DB.Model(&model.Crew{ID: crewID}).Update("is_public", true).Error)
	createGroupRun(ana, crewID)
	createEvent(ana, apitest.JSON{"crewId": crewID, "title": "Open day"})

	assert.Equal(t, []string{"Open day"}, listTitles(server.SignUp("Ben"), getCrewPath(crewID)+"/events"))
}

func TestEventWithNonMemberAttendeeCannotBecomeCrewOnly(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, apitest.JSON{"crewId": crewtest.Create(t, server.DB, ana.ID)})
	attendEvent(event, server.SignUp("Ben"))

	ana.Patch(getPath(event), apitest.JSON{"visibility": "crew"}).RequireError(http.StatusConflict, "event_has_guests")
}

func TestBlockByHostHidesEventAndDeletesRsvp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	event := createEvent(ana, nil)
	attendEvent(event, ben)

	ana.BlockUser(ben)

	requireEventHidden(t, ben, event)
	assert.Zero(t, getEvent(ana, event).GoingCount)
}

func TestBlockHidesAttendeesFromEachOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ben, cleo := server.SignUp("Ben"), server.SignUp("Cleo")
	event := createEvent(server.SignUp("Ana"), nil)
	attendEvent(event, ben, cleo)

	ben.BlockUser(cleo)

	assert.Equal(t, []string{"Ben"}, listAttendeeNames(ben, event))
	assert.Equal(t, []string{"Cleo"}, listAttendeeNames(cleo, event))
}

func TestVisibleEventCanBeReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := createEvent(server.SignUp("Ana"), nil)

	reportEvent(server.SignUp("Ben"), event).RequireStatus(http.StatusNoContent)
}
