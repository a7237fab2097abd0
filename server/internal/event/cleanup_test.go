package event_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
)

func removeMember(owner *apitest.Client, crewID uuid.UUID, member *apitest.Client) *apitest.Response {
	return owner.Delete(getCrewPath(crewID) + "/members/" + member.ID.String())
}

func TestRemovedMemberGetsNothingOfPrivateCrew(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
	event := createGroupRun(ana, crewID)
	attendEvent(event, ben)
	socket := ben.Connect()

	removeMember(ana, crewID, ben).RequireStatus(http.StatusNoContent)
	apitest.Receive[apitest.JSON](socket, "crews.changed")
	ana.Post(getPath(event)+"/cancel", nil).RequireStatus(http.StatusOK)

	requireEventHidden(t, ben, event)
	ben.Get(getCrewPath(crewID)+"/events").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, socket.Drain())
}

func TestRsvpConcurrentWithRemovalIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	for range 30 {
		crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
		event := createGroupRun(ana, crewID)

		apitest.SendConcurrently(2, func(index int) *apitest.Response {
			if index == 0 {
				return removeMember(ana, crewID, ben)
			}
			return sendRsvp(ben, event, true)
		})

		require.Zero(t, getEvent(ana, event).GoingCount)
	}
}

func TestGroupRunsOfRemovedHostPassToOwner(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
	createEvent(ben, apitest.JSON{"crewId": crewID, "visibility": "crew", "timeZone": "UTC", "repeatsWeekly": true})

	removeMember(ana, crewID, ben).RequireStatus(http.StatusNoContent)
	advanceWeeks(server, 1)

	assert.Len(t, listEvents(ana, "/me/events"), 4)
}

func TestCrewDeletionNotifiesAttendees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
	attendEvent(createGroupRun(ana, crewID), ben)

	ana.Delete(getCrewPath(crewID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Canceled: Social 5K"}, listNotificationTitles(ben))
}

func TestAccountDeletionCancelsHostedEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	attendEvent(createEvent(ana, nil), ben)

	ana.Delete("/me").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Canceled: Social 5K"}, listNotificationTitles(ben))
}

func TestAccountDeletionDeletesRsvps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	event := createEvent(ben, nil)
	attendEvent(event, ana)

	ana.Delete("/me").RequireStatus(http.StatusOK)

	assert.Zero(t, getEvent(ben, event).GoingCount)
}
