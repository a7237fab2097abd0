package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
	"paceflock/server/internal/model"
	"paceflock/server/internal/realtime"
)

const day = 24 * time.Hour

func postRefresh(server *apitest.Server, refreshToken string) *apitest.Response {
	return server.Anonymous().Post("/auth/refresh", oapi.RefreshTokenInput{RefreshToken: refreshToken})
}

func rotateToken(server *apitest.Server, refreshToken string) string {
	return apitest.Decode[oapi.Tokens](postRefresh(server, refreshToken)).RefreshToken
}

func requireRefreshRejected(server *apitest.Server, refreshToken string) {
	postRefresh(server, refreshToken).RequireError(http.StatusUnauthorized, "invalid_refresh_token")
}

func logOut(client *apitest.Client) {
	client.Post("/auth/logout", oapi.RefreshTokenInput{RefreshToken: client.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func TestRefreshReplacesExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *app.Options) { options.Config.AccessTokenTTL = 15 * time.Minute })
	ana := server.SignUp("Ana")
	server.Clock.Advance(15 * time.Minute)
	ana.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")

	ana.AccessToken = apitest.Decode[oapi.Tokens](postRefresh(server, ana.RefreshToken)).AccessToken

	ana.Get("/me").RequireStatus(http.StatusOK)
}

func TestAccessTokenWithForeignSignatureIsRejected(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	genuine, _, err := jwt.NewParser().ParseUnverified(ana.AccessToken, jwt.MapClaims{})
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		ana.AccessToken, err = jwt.NewWithClaims(method, genuine.Claims).SignedString(key)
		require.NoError(t, err)
		ana.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestRefreshCanBeRetriedAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	rotateToken(server, ana.RefreshToken)

	retried := rotateToken(server, ana.RefreshToken)

	postRefresh(server, retried).RequireStatus(http.StatusOK)
}

func TestConcurrentRefreshesWithOneTokenAllSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	statuses := apitest.SendConcurrently(10, func(int) *apitest.Response { return postRefresh(server, ana.RefreshToken) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
}

func TestReuseAfterSuccessorRevokesOnlyThatFamily(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp("Ana")
	tablet := server.LogIn(phone.Email)
	latest := rotateToken(server, rotateToken(server, phone.RefreshToken))

	requireRefreshRejected(server, phone.RefreshToken)

	requireRefreshRejected(server, latest)
	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	postRefresh(server, tablet.RefreshToken).RequireStatus(http.StatusOK)
}

func TestOnlyOneOfTwoSuccessorsCanBeUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for range 20 {
		parent := server.SignUp("Ana").RefreshToken
		successors := []string{rotateToken(server, parent), rotateToken(server, parent)}

		statuses := apitest.SendConcurrently(2, func(index int) *apitest.Response { return postRefresh(server, successors[index]) })

		require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnauthorized: 1}, statuses)
	}
}

func TestDeviceIsSignedOutAfter180DaysWithoutRefresh(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	idle, active := server.SignUp("Ana").RefreshToken, server.SignUp("Ben").RefreshToken

	server.Clock.Advance(179 * day)
	active = rotateToken(server, active)
	server.Clock.Advance(day)

	requireRefreshRejected(server, idle)
	postRefresh(server, active).RequireStatus(http.StatusOK)
}

func TestCleanupDeletesOnlyExpiredTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUp("Idle")
	active := server.SignUp("Active")
	server.Clock.Advance(100 * day)
	current := rotateToken(server, active.RefreshToken)
	server.Clock.Advance(100 * day)

	server.RunPeriodicJob("account.delete_expired_tokens")

	var familyCount, tokenCount int64
	require.NoError(t, server.DB.Model(&model.TokenFamily{}).Count(&familyCount).Error)
	require.NoError(t, server.DB.Model(&model.RefreshToken{}).Count(&tokenCount).Error)
	assert.EqualValues(t, 1, familyCount)
	assert.EqualValues(t, 1, tokenCount)
	postRefresh(server, current).RequireStatus(http.StatusOK)
}

func TestRefreshTokenIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	var stored model.RefreshToken
	require.NoError(t, server.DB.Take(&stored).Error)

	assert.NotContains(t, string(stored.Hash), ana.RefreshToken)
}

func TestLogOutRevokesBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	logOut(ana)

	ana.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	requireRefreshRejected(server, ana.RefreshToken)
}

func TestLogOutAcceptsUnknownToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	client.Post("/auth/logout", oapi.RefreshTokenInput{RefreshToken: "unknown"}).RequireStatus(http.StatusNoContent)
}

func TestLogOutClosesOnlyThatDevicesSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp("Ana")
	phoneSocket, tabletSocket := phone.Connect(), server.LogIn(phone.Email).Connect()

	logOut(phone)

	phoneSocket.RequireClose(realtime.CloseUnauthorized)
	assert.Empty(t, tabletSocket.Drain())
}
