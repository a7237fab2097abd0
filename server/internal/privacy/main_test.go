package privacy_test

import (
	"flag"
	"log"
	"testing"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

// TestMain fixes the seed of the property tests; -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

func setUpUsers(t *testing.T) (server *apitest.Server, owner, viewer *apitest.Client) {
	t.Helper()
	t.Parallel()
	server = apitest.NewServer(t)
	return server, server.SignUp("Ana"), server.SignUp("Ben")
}

// getStart returns 07:03:21 UTC on a day of June 2026.
func getStart(day int) time.Time {
	return time.Date(2026, time.June, day, 7, 3, 21, 0, time.UTC)
}

func publishRecording(owner *apitest.Client, recording *tracktest.Builder) oapi.Session {
	return privacytest.ShareRecording(owner, recording, getStart(9), oapi.SessionVisibilityPublic)
}

func getSharedSession(viewer *apitest.Client, id uuid.UUID) oapi.SharedSessionDetail {
	return apitest.Decode[oapi.SharedSessionDetail](viewer.Get(sessiontest.GetPath(id) + "/shared"))
}

func listSessionPaths(id uuid.UUID) []string {
	path := sessiontest.GetPath(id)
	return []string{path, path + "/track", path + "/shared"}
}

func getBlockPath(user *apitest.Client) string {
	return "/blocks/" + user.ID.String()
}
