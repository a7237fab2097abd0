package presence_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
)

var homePosition = oapi.LivePosition{Lat: privacytest.HomeLat, Lng: privacytest.HomeLng}

func TestNonMemberReceivesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cleo := f.server.SignUp("Cleo")
	socket := cleo.Connect()

	f.sendPosition(farPosition)

	assert.Empty(t, socket.Drain())
	assert.Empty(t, listPresence(cleo))
}

func TestRemovedMemberReceivesOnlyRequestToRefetch(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.ana.Delete(f.crewPath + "/members/" + f.ben.ID.String()).RequireStatus(http.StatusNoContent)
	f.sendPosition(farPosition)

	assert.Equal(t, []apitest.Message{{Type: "crews.changed", JSON: `{"type":"crews.changed"}`}}, f.benSocket.Drain())
	assert.Empty(t, listPresence(f.ben))
}

func TestMessageInFlightObeysLaterChange(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"recipient removed": "DELETE FROM crew_members WHERE user_id <> ?",
		"sender removed":    "DELETE FROM crew_members WHERE user_id = ?",
		"position off":      "UPDATE crew_members SET shares_position = false WHERE user_id = ?",
		"sharing off":       "UPDATE users SET share_live_location = false WHERE id = ?",
		"sender deleted":    "UPDATE users SET deletion_requested_at = now() WHERE id = ?",
	} {
		t.Run(name, func(t *testing.T) {
			f := newActiveFixture(t)
			message := listPresence(f.ben)[0]
			require.NoError(t, f.server.DB.Exec(statement, f.ana.ID).Error)

			require.NoError(t, f.server.Hub.Publish(t.Context(), []uuid.UUID{f.ben.ID}, "presence.changed", message))

			assert.Empty(t, f.benSocket.Drain())
		})
	}
}

func TestLeavingClearsPresenceInThatCrew(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.ana.Put(f.crewPath+"/owner", apitest.JSON{"userId": f.ben.ID})

	f.ana.Delete(f.crewPath + "/membership").RequireStatus(http.StatusNoContent)

	assert.False(t, receivePresence(f.benSocket).Active)
}

func TestUpdateIsNotStoredWhileSharingIsOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	setLiveSharing(f.ana, false)

	f.sendPosition(farPosition)
	setLiveSharing(f.ana, true)

	assert.Empty(t, f.benSocket.Drain())
	assert.Empty(t, listPresence(f.ben))
}

func TestTurningSharingOffClearsPresence(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	setLiveSharing(f.ana, false)

	assert.False(t, receivePresence(f.benSocket).Active)
	assert.Empty(t, listPresence(f.ben))
}

func TestPublicCrewReceivesPositionOnlyAfterOptIn(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	cleo := f.server.SignUp("Cleo")
	publicCrew := apitest.Decode[oapi.Crew](cleo.Post("/crews", apitest.JSON{"name": "Open club", "isPublic": true}))
	membershipPath := "/crews/" + publicCrew.ID.String() + "/membership"
	socket := cleo.Connect()

	f.ana.Put(membershipPath, nil).RequireStatus(http.StatusOK)

	received := receivePresence(socket)
	assert.True(t, received.Active)
	assert.Nil(t, received.Position)
	assert.Nil(t, listPresence(cleo)[0].Position)

	f.ana.Patch(membershipPath, apitest.JSON{"sharesPosition": true}).RequireStatus(http.StatusOK)

	assert.Equal(t, &farPosition, receivePresence(socket).Position)
}

func TestPositionInsideZoneIsNotSent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.server, f.ana)

	f.sendPosition(homePosition)

	received := receivePresence(f.benSocket)
	assert.True(t, received.Active)
	assert.Nil(t, received.Position)
}

func TestPositionInsideZoneIsNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.server, f.ana)
	f.sendPosition(homePosition)

	f.ana.Patch("/me", apitest.JSON{"privacyZone": nil}).RequireStatus(http.StatusOK)

	assert.Nil(t, listPresence(f.ben)[0].Position)
}

func TestNewZoneHidesStoredPosition(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.sendPosition(homePosition)
	require.NotNil(t, receivePresence(f.benSocket).Position)

	privacytest.SetHomeZone(t, f.server, f.ana)

	assert.Nil(t, receivePresence(f.benSocket).Position)
	assert.Nil(t, listPresence(f.ben)[0].Position)
}

func TestStartTimeIsRoundedForUserWithZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	privacytest.SetHomeZone(t, f.server, f.ana)

	f.sendUpdate(apitest.JSON{"elapsedS": 170, "position": farPosition})

	assert.Equal(t, f.server.Clock.Now().Add(-5*time.Minute), receivePresence(f.benSocket).Since)
}

func TestBlockInEitherDirectionHidesPresence(t *testing.T) {
	t.Parallel()
	for _, isSenderBlocker := range []bool{true, false} {
		f := newActiveFixture(t)
		blocker, blocked := f.ben, f.ana
		if isSenderBlocker {
			blocker, blocked = blocked, blocker
		}

		blocker.BlockUser(blocked)
		f.sendPosition(farPosition)

		apitest.Receive[apitest.JSON](f.benSocket, "presence.reset")
		assert.Equal(t, []apitest.Message{{Type: "feed.changed", JSON: `{"type":"feed.changed"}`}}, f.benSocket.Drain())
		assert.Empty(t, listPresence(f.ben))
	}
}
