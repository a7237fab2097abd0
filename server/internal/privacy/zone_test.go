package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// requireSharedDistance checks the session's view and the row that sums read.
func requireSharedDistance(t *testing.T, server *apitest.Server, viewer *apitest.Client, id uuid.UUID, expectedM float64) {
	t.Helper()
	shared := getSharedSession(viewer, id).Session
	var row model.ClippedSession
	require.NoError(t, server.DB.Table("shared_sessions").Where("id = ?", id).Scan(&row).Error)

	require.InDelta(t, expectedM, shared.DistanceM, 0.01)
	require.InDelta(t, shared.DistanceM, row.DistanceM, 0)
	require.InDelta(t, shared.MovingTimeS, row.MovingTimeS, 0)
	require.InDelta(t, shared.AvgPaceSPerKm.MustGet(), *row.AvgPaceSPerKm, 0)
}

func TestNewZoneRoundsOldSessions(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	first, second := publishRecording(ana, tracktest.Run(3210, 1000)), publishRecording(ana, tracktest.Run(3260, 1000))

	privacytest.SetHomeZone(t, server, ana)

	requireSharedDistance(t, server, ben, first.ID, 3000)
	requireSharedDistance(t, server, ben, second.ID, 3500)
}

func TestZoneRoundsNewSession(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	privacytest.SetHomeZone(t, server, ana)

	run := publishRecording(ana, tracktest.Run(3210, 1000))

	requireSharedDistance(t, server, ben, run.ID, 3000)
}

func TestRemovingZoneRestoresExactTotals(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	privacytest.SetHomeZone(t, server, ana)
	run := publishRecording(ana, tracktest.Run(3210, 1000))

	ana.Patch("/me", apitest.JSON{"privacyZone": nil}).RequireStatus(http.StatusOK)

	requireSharedDistance(t, server, ben, run.ID, 3210)
}

func TestTrimmingHiddenEndRestoresExactTotals(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	privacytest.SetHomeZone(t, server, ana)
	run := publishRecording(ana, tracktest.StartAt(track.ModeRun, privacytest.HomeLat-0.03, privacytest.HomeLng).Move(3300, 1100))

	ana.Post(sessiontest.GetPath(run.ID)+"/trim", oapi.SessionTrim{EndedAt: run.StartedAt.Add(600 * time.Second)}).RequireStatus(http.StatusOK)

	requireSharedDistance(t, server, ben, run.ID, 1800)
}

func TestZoneHookRunsOnlyWhenHiddenCircleChanges(t *testing.T) {
	server, ana, _ := setUpUsers(t)
	circles := make(chan *model.Circle, 4)
	server.Services.Privacy.OnZoneChange(func(_ *gorm.DB, owner *model.User) error {
		circles <- owner.HiddenCircle()
		return nil
	})

	hidden := privacytest.SetHomeZone(t, server, ana)
	privacytest.SetHomeZone(t, server, ana)
	ana.Patch("/me", apitest.JSON{"units": "mi"}).RequireStatus(http.StatusOK)

	require.Len(t, circles, 1)
	assert.Equal(t, hidden, *<-circles)
}
