package event_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
)

// lockWithoutWaiting fails if the blocked request holds the event's lock, which would be a deadlock.
func lockWithoutWaiting(event oapi.Event) func(*gorm.DB) error {
	return func(tx *gorm.DB) error {
		return tx.Exec("SELECT FROM events WHERE id = ? FOR NO KEY UPDATE NOWAIT", event.ID).Error
	}
}

func buildAccountDeletion(client *apitest.Client) clause.Expr {
	return gorm.Expr("UPDATE users SET deletion_requested_at = now() WHERE id = ?", client.ID)
}

// A zone change holds the user's lock when it takes a withdrawn route off their events.
func TestUpdateLocksUserBeforeEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	event := createEvent(ana, nil)

	response := server.SendBlocked(gorm.Expr("SELECT FROM users WHERE id = ? FOR NO KEY UPDATE", ana.ID),
		func() *apitest.Response { return ana.Patch(getPath(event), apitest.JSON{"title": "Tempo"}) }, lockWithoutWaiting(event))

	response.RequireStatus(http.StatusOK)
}

// An RSVP holds the crew's lock when it locks the event.
func TestAccountDeletionLocksCrewBeforeEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewID := crewtest.Create(t, server.DB, ana.ID, ben.ID)
	event := createGroupRun(ana, crewID)

	response := server.SendBlocked(gorm.Expr("SELECT FROM crews WHERE id = ? FOR SHARE", crewID),
		func() *apitest.Response { return ana.Delete("/me") }, lockWithoutWaiting(event))

	response.RequireStatus(http.StatusOK)
}

func TestRsvpDuringAccountDeletionIsNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	event := createEvent(ana, nil)

	server.SendBlocked(buildAccountDeletion(ben), func() *apitest.Response { return sendRsvp(ben, event, true) }, nil)

	assert.Zero(t, getEvent(ana, event).GoingCount)
}

func TestCreateDuringAccountDeletionIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	response := server.SendBlocked(buildAccountDeletion(ana), func() *apitest.Response { return ana.Post("/events", buildEventBody(nil)) }, nil)

	response.RequireError(http.StatusNotFound, "not_found")
}
