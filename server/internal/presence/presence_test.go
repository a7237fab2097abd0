package presence_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/presence"
)

func TestUpdateReachesCrewmateOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	remoteBen := f.ben.WithServer(f.server.StartInstance())
	remoteSocket := remoteBen.Connect()

	f.sendUpdate(apitest.JSON{"mode": "ride", "elapsedS": 90, "position": farPosition})

	received := receivePresence(remoteSocket)
	assert.True(t, received.Active)
	assert.Equal(t, f.crewID, received.CrewID)
	assert.Equal(t, "Ana", received.User.DisplayName)
	assert.Equal(t, oapi.SportRide, received.Mode)
	assert.Equal(t, f.server.Clock.Now().Add(-90*time.Second), received.Since)
	assert.Equal(t, &farPosition, received.Position)
	assert.Equal(t, []oapi.Presence{received}, listPresence(remoteBen))
}

func TestFinishingClearsPresence(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.sendUpdate(apitest.JSON{"active": false})

	assert.False(t, receivePresence(f.benSocket).Active)
	assert.Empty(t, listPresence(f.ben))
}

func TestPresenceExpiresAfter60SecondsWithoutUpdate(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)

	f.server.Clock.Advance(59 * time.Second)
	assert.Len(t, listPresence(f.ben), 1)

	f.server.Clock.Advance(time.Second)
	assert.Empty(t, listPresence(f.ben))
}

func TestTimeoutIsAnnouncedOnce(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	f.server.Clock.Advance(presence.Timeout)

	f.server.RunPeriodicJob(presence.ExpiryJobName)
	f.server.RunPeriodicJob(presence.ExpiryJobName)

	assert.False(t, receivePresence(f.benSocket).Active)
	assert.Empty(t, f.benSocket.Drain())
}

func TestUpdateRestartsTheTimeout(t *testing.T) {
	t.Parallel()
	f := newActiveFixture(t)
	startedAt := f.server.Clock.Now()
	f.server.Clock.Advance(50 * time.Second)
	f.sendPosition(farPosition)
	receivePresence(f.benSocket)

	f.server.Clock.Advance(50 * time.Second)
	f.server.RunPeriodicJob(presence.ExpiryJobName)

	assert.Empty(t, f.benSocket.Drain())
	require.Len(t, listPresence(f.ben), 1)
	assert.Equal(t, startedAt, listPresence(f.ben)[0].Since)
}

func TestUserDoesNotSeeOwnPresence(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondSocket := f.ana.Connect()

	f.sendPosition(farPosition)

	assert.Empty(t, secondSocket.Drain())
	assert.Empty(t, listPresence(f.ana))
}

func TestInvalidUpdateIsRejected(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for field, value := range (apitest.JSON{"mode": "swim", "elapsedS": -1, "position": oapi.LivePosition{Lat: 91}}) {
		f.anaSocket.Send(apitest.JSON{"type": "presence.update", field: value})
		assert.Contains(t, apitest.Receive[oapi.Error](f.anaSocket, "error").Message, field)
	}

	assert.Empty(t, f.benSocket.Drain())
}
