package api_test

import (
	"bufio"
	"bytes"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/app"
)

var jsonHeader = http.Header{"Content-Type": {"application/json"}}

func TestOpenAPIDocumentIsValid(t *testing.T) {
	t.Parallel()
	document, err := oapi.GetSpec()
	require.NoError(t, err)

	assert.NoError(t, document.Validate(t.Context()))
}

func TestTextThatPostgreSQLCannotStoreIsRejected(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	ana.Post("/auth/login", oapi.Credentials{Email: "a\x00@example.com"}).RequireInvalid("email")
	ana.Get("/me?query=%00").RequireInvalid("query")
	ana.Get("/me?query=%ff").RequireInvalid("query")
	ana.Get("/media/%ff").RequireInvalid("url")
}

func TestDateOutsideSupportedYearsNamesLimit(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	failure := ana.Get("/goals/0000-01-03").RequireError(http.StatusBadRequest, "validation_failed")

	assert.Contains(t, failure.Message, "1900 to 2999")
}

func TestInvalidUTF8InJSONIsReplaced(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	response := ana.Send(http.MethodPatch, "/me", jsonHeader, []byte("{\"displayName\": \"A\xff\\ud800\"}"))

	assert.Equal(t, "A\ufffd\ufffd", apitest.Decode[oapi.User](response).DisplayName)
}

func TestTruncatedBodyGetsRetryableStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	require.NoError(t, err)
	defer conn.Close()

	_, err = fmt.Fprint(conn, "POST /auth/login HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 99\r\n\r\n{")
	require.NoError(t, err)
	require.NoError(t, conn.(*net.TCPConn).CloseWrite())

	statusLine, err := bufio.NewReader(conn).ReadString('\n')
	require.NoError(t, err)
	assert.Contains(t, statusLine, "503")
}

func TestValidationErrorNamesMissingProperty(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	client.Post("/auth/signup", apitest.JSON{"email": "ana@example.com"}).RequireInvalid("password")
}

func TestValidationErrorOmitsRejectedValue(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()

	response := client.Post("/auth/signup", oapi.SignUpInput{Email: "ana@example.com", Password: "s3cret"})

	response.RequireInvalid("password")
	assert.NotContains(t, string(response.Body), "s3cret")
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	require.NoError(t, server.DB.Exec("ALTER TABLE token_families RENAME TO renamed").Error)

	failure := ana.Get("/me").RequireError(http.StatusInternalServerError, "internal_error")

	assert.Equal(t, "internal server error", failure.Message)
}

func TestLogsOmitTokensCoordinatesAndQueryStrings(t *testing.T) {
	t.Parallel()
	var logs bytes.Buffer
	server := apitest.NewServer(t, func(options *app.Options) { options.Logger = slog.New(slog.NewJSONHandler(&logs, nil)) })
	ana := server.SignUp("Ana")
	require.NoError(t, server.DB.Exec("ALTER TABLE users ADD CONSTRAINT forced_failure CHECK (zone_lat IS NULL)").Error)

	ana.Patch("/me?near=private-place", apitest.JSON{"privacyZone": oapi.PrivacyZone{Lat: 67.123456, RadiusM: 400}})
	require.Error(t, server.DB.Raw("SELECT missing FROM users WHERE email = ?", ana.Email).Scan(new(int)).Error)
	server.Stop()

	assert.Contains(t, logs.String(), "forced_failure")
	for _, secret := range []string{ana.AccessToken, ana.RefreshToken, ana.Email, apitest.Password, "67.123456", "private-place"} {
		assert.NotContains(t, logs.String(), secret)
	}
}

func TestOnlyConfiguredOriginPassesPreflight(t *testing.T) {
	t.Parallel()
	const origin = "http://preview.test"
	client := apitest.NewServer(t, func(options *app.Options) { options.Config.AllowedOrigins = []string{origin} }).Anonymous()
	getAllowedOrigin := func(requestOrigin string) string {
		response := client.Send(http.MethodOptions, "/me", http.Header{"Origin": {requestOrigin}}, nil)
		return response.Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, origin, getAllowedOrigin(origin))
	assert.Empty(t, getAllowedOrigin("http://other.test"))
}

func TestForwardedHeaderDoesNotEvadeAddressLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).Anonymous()
	// The malformed email is counted but skips password hashing.
	body := []byte(`{"email": "malformed", "password": "12345678"}`)

	const burst = 1000
	allowedCount := 0
	for ; allowedCount < 2*burst; allowedCount++ {
		header := jsonHeader.Clone()
		header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", allowedCount%250))
		if client.Send(http.MethodPost, "/auth/signup", header, body).Status == http.StatusTooManyRequests {
			break
		}
	}

	assert.GreaterOrEqual(t, allowedCount, burst)
	assert.Less(t, allowedCount, 2*burst)
}
