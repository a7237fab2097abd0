package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/identity/identitytest"
)

const revocationJobName = "account.revoke_apple_authorizations"

type appleFixture struct {
	platformFixture
	apple *identitytest.AppleServer
}

func setUpApple(t *testing.T) appleFixture {
	t.Helper()
	apple := identitytest.NewAppleServer(t)
	return appleFixture{setUpPlatform(t, apple.Install), apple}
}

func (f appleFixture) signInWithCode(authorizationCode string) *apitest.Client {
	body := apitest.JSON{"provider": "apple", "identityToken": f.keys.SignToken("apple", nil), "authorizationCode": authorizationCode}
	client := f.NewClient(f.Anonymous().Post("/auth/platform", body))
	f.WaitForJobs()
	return client
}

func TestDeletionRevokesLatestAppleAuthorizationOnce(t *testing.T) {
	f := setUpApple(t)
	f.signInWithCode("first")
	deleteAccount(f.signInWithCode("second"))

	f.RunPeriodicJob(revocationJobName)
	f.RunPeriodicJob(revocationJobName)

	require.Len(t, f.apple.RevokedCodes, 1)
	assert.Equal(t, "second", <-f.apple.RevokedCodes)
}

func TestSigningUpAgainCancelsPendingAppleRevocation(t *testing.T) {
	f := setUpApple(t)
	deleteAccount(f.signInWithCode("first"))
	f.signInWithCode("second")

	f.RunPeriodicJob(revocationJobName)

	assert.Empty(t, f.apple.RevokedCodes)
}

func TestAppleRevocationIsRetriedAfterOutage(t *testing.T) {
	f := setUpApple(t)
	ana := f.signInWithCode("first")
	f.apple.IsUnavailable.Store(true)
	deleteAccount(ana)
	require.ErrorContains(t, f.Jobs.RunPeriodic(t.Context(), revocationJobName), "503")

	f.apple.IsUnavailable.Store(false)
	f.RunPeriodicJob(revocationJobName)

	assert.Len(t, f.apple.RevokedCodes, 1)
}

func TestSignInSucceedsWhileAppleTokenEndpointIsUnavailable(t *testing.T) {
	f := setUpApple(t)
	f.apple.IsUnavailable.Store(true)

	assert.Equal(t, "ana@example.com", getMe(f.signInWithCode("first")).Email)
}
