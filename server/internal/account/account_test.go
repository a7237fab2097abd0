package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
)

func postSignUp(server *apitest.Server, email, password string) *apitest.Response {
	return server.Anonymous().Post("/auth/signup", oapi.Credentials{Email: email, Password: password})
}

func postLogIn(server *apitest.Server, email, password string) *apitest.Response {
	return server.Anonymous().Post("/auth/login", oapi.Credentials{Email: email, Password: password})
}

func markDeleted(t *testing.T, server *apitest.Server, client *apitest.Client) {
	t.Helper()
	err := server.DB.Model(&model.User{ID: client.ID}).Update("deletion_requested_at", server.Clock.Now()).Error
	require.NoError(t, err)
}

func TestSignUpCreatesUserWithPrivateDefaults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	ana := server.NewClient(postSignUp(server, "ana@example.com", apitest.Password))

	user := apitest.Decode[oapi.User](ana.Get("/me"))
	assert.Equal(t, "ana@example.com", user.Email)
	assert.Equal(t, server.Clock.Now(), user.CreatedAt)
	assert.Empty(t, user.DisplayName)
	assert.False(t, user.ShareLiveLocation)
	assert.False(t, user.Premium)
	assert.True(t, user.PrivacyZone.IsNull())
	assert.True(t, user.AvatarURL.IsNull())
}

func TestEmailIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.NewClient(postSignUp(server, " Ana@Example.com ", apitest.Password))

	assert.Equal(t, ana.ID, server.LogIn("ANA@example.COM\n").ID)
	postSignUp(server, "ana@example.com", apitest.Password).RequireError(http.StatusConflict, "email_taken")
}

func TestConcurrentSignUpsWithOneEmailCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	statuses := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return postSignUp(server, "ana@example.com", apitest.Password)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 9}, statuses)
}

func TestSignUpRejectsMalformedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, email := range []string{"", "ana", "ana@", "Ana <ana@example.com>", "a@example.com\nBcc: b@example.com"} {
		postSignUp(server, email, apitest.Password).RequireInvalid("email")
	}
}

func TestPasswordLengthIsLimitedInBytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postSignUp(server, "a@example.com", "1234567").RequireInvalid("password")
	postSignUp(server, "b@example.com", "12345678").RequireStatus(http.StatusCreated)
	postSignUp(server, "c@example.com", strings.Repeat("é", 36)).RequireStatus(http.StatusCreated)
	postSignUp(server, "d@example.com", strings.Repeat("é", 37)).RequireInvalid("password")
}

func TestLogInRejectsLongerPasswordWithMatchingPrefix(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	password := strings.Repeat("a", 72)
	postSignUp(server, "ana@example.com", password).RequireStatus(http.StatusCreated)

	postLogIn(server, "ana@example.com", password+"b").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogInGivesOneErrorForWrongPasswordAndUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	wrongPassword := postLogIn(server, ana.Email, "wrong-password")
	unknownEmail := postLogIn(server, "unknown@example.com", apitest.Password)

	wrongPassword.RequireError(http.StatusUnauthorized, "invalid_credentials")
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestFailedLogInsAreLimitedPerAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	for range 10 {
		postLogIn(server, ana.Email, "wrong-password").RequireStatus(http.StatusUnauthorized)
	}

	response := postLogIn(server, ana.Email, apitest.Password)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.NotEmpty(t, response.Header.Get("Retry-After"))
	postLogIn(server, ben.Email, apitest.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulLogInsDoNotCountTowardAccountLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	for range 12 {
		postLogIn(server, ana.Email, apitest.Password).RequireStatus(http.StatusOK)
	}
}

func TestDeletedAccountCannotAuthenticate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	markDeleted(t, server, ana)

	ana.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	postLogIn(server, ana.Email, apitest.Password).RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestEmailOfDeletedAccountCanSignUpAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")

	markDeleted(t, server, ana)

	postSignUp(server, ana.Email, apitest.Password).RequireStatus(http.StatusCreated)
}
