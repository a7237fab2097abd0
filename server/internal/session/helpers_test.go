package session_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

func setUpAthlete(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	return server, server.SignUp("Ana")
}

// getStart returns 07:00 UTC on a day of May 2026.
func getStart(day int) time.Time {
	return time.Date(2026, time.May, day, 7, 0, 0, 0, time.UTC)
}

func newRun(day int, distanceM, durationS float64) *sessiontest.Upload {
	return sessiontest.NewUpload(tracktest.Run(distanceM, durationS), getStart(day))
}

func getSession(client *apitest.Client, id uuid.UUID) oapi.Session {
	return apitest.Decode[oapi.Session](client.Get(sessiontest.GetPath(id)))
}

func trimSession(client *apitest.Client, stored oapi.Session, duration time.Duration) *apitest.Response {
	return client.Post(sessiontest.GetPath(stored.ID)+"/trim", oapi.SessionTrim{EndedAt: stored.StartedAt.Add(duration)})
}

func listSessionIDs(client *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for _, item := range apitest.Decode[oapi.SessionPage](client.Get("/sessions?" + query)).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func listBests(client *apitest.Client) []oapi.BestEffort {
	return apitest.Decode[oapi.BestEffortList](client.Get("/best-efforts")).Items
}

func countBatches(t *testing.T, server *apitest.Server) int {
	t.Helper()
	var batchCount int64
	require.NoError(t, server.DB.Model(&model.TrackBatch{}).Count(&batchCount).Error)
	return int(batchCount)
}
