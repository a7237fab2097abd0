//go:build faults

package faults_test

import (
	"encoding/json"
	"net/http"
	"os/exec"
	"slices"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestStartNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	output := requireFailedStart(t, []string{})

	for _, name := range []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "HTTP_ADDRESS", "MEDIA_DIRECTORY"} {
		assert.Contains(t, output, name)
	}
}

func TestStartNamesInvalidVariableWithoutItsSecret(t *testing.T) {
	t.Parallel()
	const secret = "s3cret"
	d := startDeployment(t)
	validEnvironment := d.instances[0].environment

	for _, assignment := range []string{
		"JWT_SECRET=" + secret,
		"DATABASE_URL=" + strings.Replace(d.databaseURL, d.secret, secret, 1),
		"DATABASE_URL=postgres://user:" + secret + "@127.0.0.1:port/database",
		"DATABASE_URL=postgres://localhost:" + secret + "/#@127.0.0.1:port/database",
		"REDIS_URL=redis://:" + secret + "@127.0.0.1:port",
		"SMTP_URL=smtp://user:" + secret + "@127.0.0.1:port",
	} {
		output := requireFailedStart(t, slices.Concat(validEnvironment, []string{"MAIL_FROM=a@example.com", assignment}))

		name, _, _ := strings.Cut(assignment, "=")
		assert.Contains(t, output, name)
		assert.NotContains(t, output, secret)
	}
}

func requireFailedStart(t *testing.T, environment []string) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), serverBinaryPath)
	command.Env = environment
	output, _ := command.CombinedOutput()
	require.Equal(t, 1, command.ProcessState.ExitCode(), "%s", output)
	return string(output)
}

func TestLogsHoldNoPrivateData(t *testing.T) {
	t.Parallel()
	d := startDeployment(t)
	ana := d.signUp()
	upload := sessiontest.NewUpload(tracktest.StartAt(track.ModeRun, 67.123456, 123.654321).Move(1000, 300), time.Now())
	requests := append(listUploadRequests(upload),
		request{http.MethodPost, "/auth/login", apitest.JSON{"email": ana.User.Email, "password": apitest.Password}},
		request{http.MethodPost, "/auth/refresh", apitest.JSON{"refreshToken": ana.RefreshToken}},
		request{http.MethodPatch, "/me", apitest.JSON{"privacyZone": apitest.JSON{"lat": 67.123456, "lng": 123.654321, "radiusM": 400}}},
		request{http.MethodPatch, sessiontest.GetPath(upload.ID), apitest.JSON{"title": "private-title"}},
		request{method: http.MethodGet, path: "/events?lat=67.123456&lng=123.654321"},
		request{method: http.MethodGet, path: "/public-crews?search=private-search"},
	)
	sendRequests := func() {
		for _, r := range requests {
			ana.send(t.Context(), r)
		}
	}

	ana.connectToEachInstance()
	ana.requireSuccess(requests...)
	for _, statement := range []string{
		"ALTER TABLE users ADD CONSTRAINT forced_failure CHECK (false) NOT VALID",
		"ALTER TABLE sessions ADD CONSTRAINT forced_failure CHECK (false) NOT VALID",
		"ALTER TABLE events RENAME TO renamed_events",
		"ALTER TABLE crews RENAME TO renamed_crews",
	} {
		_, err := d.db.ExecContext(t.Context(), statement)
		require.NoError(t, err)
	}
	sendRequests()
	d.redis.stop(syscall.SIGKILL)
	d.postgres.stop(syscall.SIGQUIT)
	sendRequests()

	var logs string
	for _, instance := range d.instances {
		instance.stop(syscall.SIGTERM)
		logs += instance.readLog()
	}
	require.Contains(t, logs, "forced_failure")
	for line := range strings.Lines(logs) {
		require.True(t, json.Valid([]byte(line)), "not a JSON line: %s", line)
		for _, value := range []string{
			d.secret, ana.AccessToken, ana.RefreshToken, ana.User.Email, ana.User.ID.String(), apitest.Password,
			upload.ID.String(), "67.1234", "123.6543", "private-title", "private-search",
		} {
			require.NotContains(t, line, value)
		}
	}
}
