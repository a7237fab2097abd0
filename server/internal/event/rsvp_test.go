package event_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestRsvpIsRefusedWhenEventIsFull(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	event := createEvent(server.SignUp("Ana"), apitest.JSON{"maxAttendees": 1})
	attendEvent(event, server.SignUp("Ben"))

	sendRsvp(server.SignUp("Cleo"), event, true).RequireError(http.StatusConflict, "event_full")
}

func TestRepeatedRsvpSucceedsWhenEventIsFull(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	event := createEvent(ana, apitest.JSON{"maxAttendees": 1})

	attendEvent(event, ana, ana)

	assert.Equal(t, 1, getEvent(ana, event).GoingCount)
}

func TestNotGoingFreesCapacity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	event := createEvent(ana, apitest.JSON{"maxAttendees": 1})
	attendEvent(event, ana)

	declined := apitest.Decode[oapi.Event](sendRsvp(ana, event, false))
	attendEvent(event, ben)

	assert.False(t, declined.Going.MustGet())
	assert.Equal(t, []string{"Ben"}, listAttendeeNames(ana, event))
}

func TestConcurrentRsvpsAdmitExactlyMaxAttendees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	instances := []*apitest.Server{server, server.StartInstance()}
	clients := make([]*apitest.Client, 50)
	for index := range clients {
		clients[index] = instances[index%2].SignUp(fmt.Sprint("Runner ", index))
	}

	// One round on cold connection pools can pass without any lock.
	for range 10 {
		event := createEvent(clients[0], apitest.JSON{"maxAttendees": 5})

		countByStatus := apitest.SendConcurrently(len(clients), func(index int) *apitest.Response {
			return sendRsvp(clients[index], event, true)
		})

		require.Equal(t, map[int]int{http.StatusOK: 5, http.StatusConflict: 45}, countByStatus)
		require.Len(t, listAttendeeNames(clients[0], event), 5)
	}
}

func TestRsvpIsRefusedFromStartTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, nil)

	server.Clock.Set(event.StartAt)

	sendRsvp(ana, event, true).RequireError(http.StatusConflict, "event_started")
}

func TestAttendeesAreListedInOrderOfLastAnswer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	event := createEvent(ana, nil)
	sendRsvp(ana, event, false).RequireStatus(http.StatusOK)

	for _, client := range []*apitest.Client{ben, ana} {
		server.Clock.Advance(time.Minute)
		attendEvent(event, client)
	}

	assert.Equal(t, []string{"Ben", "Ana"}, listAttendeeNames(ana, event))
}
