package seed_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/dev/seed"
	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
)

func TestRunGivesDemoAccountNew5KBest(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, seed.Run(t.Context(), server.App, server.Clock))

	credentials := oapi.Credentials{Email: "maya@paceflock.test", Password: "demo-password"}
	maya := server.NewClient(server.Anonymous().Post("/auth/login", credentials))
	latest := apitest.Decode[oapi.SessionPage](maya.Get("/sessions")).Items[0]
	require.Len(t, latest.BestEfforts, 1)
	assert.Less(t, latest.BestEfforts[0].TimeS, latest.BestEfforts[0].PreviousTimeS.MustGet())
}
