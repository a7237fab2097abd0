package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/notification/notificationtest"
)

func TestPushReachesEveryDeviceOfRecipient(t *testing.T) {
	t.Parallel()
	gateway := &notificationtest.Gateway{}
	server := apitest.NewServer(t, gateway.Install)
	ana := server.SignUp("Ana")
	tokens := []string{notificationtest.RegisterDevice(ana), notificationtest.RegisterDevice(server.LogIn(ana.Email))}

	commitNotification(t, server, newCheer(server.SignUp("Ben")), ana.ID)
	server.WaitForJobs()

	pushes := gateway.ListSent(ana.ID)
	require.Len(t, pushes, 1)
	assert.ElementsMatch(t, tokens, pushes[0].Tokens)
	assert.Equal(t, "Ben cheered your run", pushes[0].Title)
	assert.Equal(t, "paceflock://posts/1", pushes[0].URL)
}

func TestFailedPushIsRetriedThreeTimesAndThenDropped(t *testing.T) {
	t.Parallel()
	for failureCount, expectedSentCount := range map[int]int{3: 1, 4: 0} {
		gateway := &notificationtest.Gateway{FailureCount: failureCount}
		server := apitest.NewServer(t, gateway.Install)
		ana := server.SignUp("Ana")
		notificationtest.RegisterDevice(ana)

		commitNotification(t, server, newCheer(server.SignUp("Ben")), ana.ID)
		server.WaitForJobs()
		server.Clock.Advance(time.Minute)
		server.RunPeriodicJob("notification.enqueue_missed")

		assert.Equal(t, 4, gateway.CountAttempts())
		assert.Len(t, gateway.ListSent(ana.ID), expectedSentCount)
	}
}

func TestPeriodicJobSendsPushMissedWhileRedisWasDown(t *testing.T) {
	t.Parallel()
	gateway := &notificationtest.Gateway{}
	server := apitest.NewServer(t, gateway.Install)
	ana := server.SignUp("Ana")
	notificationtest.RegisterDevice(ana)
	commitNotification(t, server.StartInstance(apitest.WithRedisDown(t)), newCheer(server.SignUp("Ben")), ana.ID)
	server.WaitForJobs()
	require.Empty(t, gateway.ListSent(ana.ID))

	server.Clock.Advance(time.Minute)
	server.RunPeriodicJob("notification.enqueue_missed")

	assert.Len(t, gateway.ListSent(ana.ID), 1)
}

func TestSignedOutDeviceGetsNoPush(t *testing.T) {
	t.Parallel()
	gateway := &notificationtest.Gateway{}
	server := apitest.NewServer(t, gateway.Install)
	ana := server.SignUp("Ana")
	notificationtest.RegisterDevice(ana)
	ana.Post("/auth/logout", apitest.JSON{"refreshToken": ana.RefreshToken}).RequireStatus(http.StatusNoContent)

	commitNotification(t, server, newCheer(server.SignUp("Ben")), ana.ID)
	server.WaitForJobs()

	assert.Zero(t, gateway.CountAttempts())
}

func TestTokenMovesToNextUserOfDevice(t *testing.T) {
	t.Parallel()
	gateway := &notificationtest.Gateway{}
	server := apitest.NewServer(t, gateway.Install)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	ben.Put("/me/push-token", oapi.PushToken{Token: notificationtest.RegisterDevice(ana)}).RequireStatus(http.StatusNoContent)

	commitNotification(t, server, newCheer(server.SignUp("Cleo")), ana.ID, ben.ID)
	server.WaitForJobs()

	assert.Empty(t, gateway.ListSent(ana.ID))
	assert.Len(t, gateway.ListSent(ben.ID), 1)
}

func TestRegisterTokenFailsWithoutTransport(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	ana.Put("/me/push-token", oapi.PushToken{Token: "token"}).RequireError(http.StatusServiceUnavailable, "push_unavailable")
}
