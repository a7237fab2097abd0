package session_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestPeriodsListOnlyTheUsersSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	own := newRun(1, 1000, 300).Send(ana)
	newRun(1, 2000, 600).Send(server.SignUp("Ben"))

	periods := apitest.Decode[oapi.SessionPeriodList](ana.Get("/session-periods")).Items

	expected := oapi.SessionPeriod{ID: own.ID, StartedAt: own.StartedAt, EndedAt: own.EndedAt, DistanceM: own.DistanceM}
	assert.Equal(t, []oapi.SessionPeriod{expected}, periods)
}
