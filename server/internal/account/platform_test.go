package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/identity/identitytest"
)

type platformFixture struct {
	*apitest.Server
	keys *identitytest.KeyServer
}

func setUpPlatform(t *testing.T, overrides ...apitest.Option) platformFixture {
	t.Helper()
	t.Parallel()
	keys := identitytest.NewKeyServer(t)
	return platformFixture{Server: apitest.NewServer(t, append(overrides, keys.Install)...), keys: keys}
}

func postPlatform(server *apitest.Server, provider, identityToken, password string) *apitest.Response {
	return server.Anonymous().Post("/auth/platform", apitest.JSON{"provider": provider, "identityToken": identityToken, "password": password})
}

func (f platformFixture) postClaims(provider string, overrides apitest.JSON) *apitest.Response {
	return postPlatform(f.Server, provider, f.keys.SignToken(provider, overrides), "")
}

func TestFirstPlatformSignInCreatesAccountWithoutPassword(t *testing.T) {
	f := setUpPlatform(t)

	user := getMe(f.NewClient(f.postClaims("apple", apitest.JSON{"email": "Ana@Example.com", "email_verified": "true"})))

	assert.Equal(t, "ana@example.com", user.Email)
	assert.False(t, user.HasPassword)
	postLogIn(f.Server, user.Email, "").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestIdentityIsFoundBySubjectWhateverItsEmail(t *testing.T) {
	f := setUpPlatform(t)
	ana, ben := f.NewClient(f.postClaims("google", nil)), f.SignUp("Ben")

	assert.Equal(t, ana.ID, f.NewClient(f.postClaims("google", apitest.JSON{"email": ben.Email})).ID)
	assert.Equal(t, ana.ID, f.NewClient(f.postClaims("google", apitest.JSON{"email": nil, "email_verified": nil})).ID)
}

func TestEqualSubjectsOfTwoProvidersAreTwoUsers(t *testing.T) {
	f := setUpPlatform(t)
	ana := f.NewClient(f.postClaims("apple", nil))

	assert.NotEqual(t, ana.ID, f.NewClient(f.postClaims("google", apitest.JSON{"email": "ben@example.com"})).ID)
}

func TestEmailVerifiedByBothProvidersIsOneUser(t *testing.T) {
	f := setUpPlatform(t)
	ana := f.NewClient(f.postClaims("apple", nil))

	assert.Equal(t, ana.ID, f.NewClient(f.postClaims("google", apitest.JSON{"sub": "other-subject"})).ID)
}

func TestInvalidIdentityTokenIsRejected(t *testing.T) {
	f := setUpPlatform(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(f.keys.SignToken("apple", nil), claims)
	require.NoError(t, err)
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, token := range map[string]string{
		"malformed":      "dev-identity:ana@example.com",
		"unsigned":       unsignedToken,
		"other key":      identitytest.NewKeyServer(t).SignToken("apple", nil),
		"other provider": f.keys.SignToken("google", nil),
		"other issuer":   f.keys.SignToken("apple", apitest.JSON{"iss": "https://issuer.test"}),
		"other audience": f.keys.SignToken("apple", apitest.JSON{"aud": "other-client"}),
		"expired":        f.keys.SignToken("apple", apitest.JSON{"exp": f.Clock.Now().Add(-time.Second).Unix()}),
		"no subject":     f.keys.SignToken("apple", apitest.JSON{"sub": ""}),
	} {
		response := postPlatform(f.Server, "apple", token, "")
		require.Equal(t, http.StatusUnauthorized, response.Status, name)
		response.RequireError(http.StatusUnauthorized, "invalid_identity_token")
	}
}

func TestUnverifiedEmailNeverLinksAccount(t *testing.T) {
	f := setUpPlatform(t)
	f.postClaims("apple", nil).RequireStatus(http.StatusOK)

	for _, isVerified := range []any{false, "false", nil} {
		f.postClaims("google", apitest.JSON{"email_verified": isVerified}).RequireError(http.StatusUnprocessableEntity, "email_unverified")
	}
}

func TestLinkingAccountWithPasswordRequiresItOnce(t *testing.T) {
	f := setUpPlatform(t)
	ana := f.SignUp("Ana")
	token := f.keys.SignToken("apple", apitest.JSON{"email": ana.Email})

	postPlatform(f.Server, "apple", token, "").RequireError(http.StatusConflict, "password_required")
	postPlatform(f.Server, "apple", token, "incorrect").RequireError(http.StatusUnauthorized, "invalid_credentials")
	postPlatform(f.Server, "apple", token, apitest.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, ana.ID, f.NewClient(postPlatform(f.Server, "apple", token, "")).ID)
}

func TestConcurrentFirstPlatformSignInsCreateOneAccount(t *testing.T) {
	f := setUpPlatform(t)

	statuses := apitest.SendConcurrently(6, func(int) *apitest.Response { return f.postClaims("apple", nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, statuses)
	assert.Equal(t, 1, countRows(t, f.Server, "users"))
}

func TestPlatformSignInIsUnavailableWithoutKeyServer(t *testing.T) {
	f := setUpPlatform(t)
	f.keys.Close()

	f.postClaims("apple", nil).RequireError(http.StatusServiceUnavailable, "platform_sign_in_unavailable")
}

func TestPlatformSignInIsUnavailableWithoutClientID(t *testing.T) {
	t.Parallel()

	postPlatform(apitest.NewServer(t), "google", "token", "").RequireError(http.StatusServiceUnavailable, "platform_sign_in_unavailable")
}

func TestPlatformUserSetsFirstPasswordWithoutCurrentOne(t *testing.T) {
	f := setUpPlatform(t)
	ana := f.NewClient(f.postClaims("apple", nil))

	user := apitest.Decode[apitest.JSON](ana.Put("/me/password", apitest.JSON{"newPassword": apitest.Password}))

	assert.Equal(t, true, user["hasPassword"])
	assert.Equal(t, ana.ID, f.LogIn(ana.Email).ID)
}

func TestIdentityOfDeletedAccountCreatesNewAccount(t *testing.T) {
	f := setUpPlatform(t)
	ana := f.NewClient(f.postClaims("apple", nil))

	deleteAccount(ana)

	assert.NotEqual(t, ana.ID, f.NewClient(f.postClaims("apple", nil)).ID)
}
