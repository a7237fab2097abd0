package session_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	_, ana := setUpAthlete(t)
	path := sessiontest.GetPath(newRun(1, 1000, 300).Send(ana).ID)
	ana.Patch(path, apitest.JSON{"title": "Tempo", "visibility": "crew"}).RequireStatus(http.StatusOK)

	actual := apitest.Decode[oapi.Session](ana.Patch(path, apitest.JSON{"title": ""}))

	assert.Empty(t, actual.Title)
	assert.Equal(t, oapi.SessionVisibilityCrew, actual.Visibility)
}

func TestChangeOfSportMovesSegmentAndBests(t *testing.T) {
	_, ana := setUpAthlete(t)
	path := sessiontest.GetPath(newRun(1, 5000, 1000).Send(ana).ID)

	actual := apitest.Decode[oapi.Session](ana.Patch(path, apitest.JSON{"sport": "ride"}))

	assert.Equal(t, oapi.SportRide, actual.Sport)
	assert.Equal(t, []oapi.Segment{{Mode: oapi.SportRide, EndS: 1000, DistanceM: 5000, MovingTimeS: 1000}}, actual.Segments)
	bests := listBests(ana)
	require.Len(t, bests, 1)
	assert.EqualValues(t, "ride", bests[0].Sport)
}

func TestRunAtCyclingSpeedIsRankedAsRide(t *testing.T) {
	_, ana := setUpAthlete(t)
	stored := newRun(1, 20_000, 2000).Send(ana)
	require.False(t, stored.IsPlausible)

	actual := apitest.Decode[oapi.Session](ana.Patch(sessiontest.GetPath(stored.ID), apitest.JSON{"sport": "ride"}))

	assert.Equal(t, &oapi.SessionRank{Position: 1, SessionCount: 1}, actual.Rank)
}

func TestMixedSessionRejectsChangeOfSport(t *testing.T) {
	_, ana := setUpAthlete(t)
	stored := sessiontest.NewUpload(tracktest.Run(2000, 600).SwitchMode(track.ModeRide).Move(9000, 900), getStart(1)).Send(ana)

	ana.Patch(sessiontest.GetPath(stored.ID), apitest.JSON{"sport": "walk"}).RequireError(http.StatusConflict, "session_mixed")
}

func TestTrimOfDriveHomeRestoresRankAndBests(t *testing.T) {
	_, ana := setUpAthlete(t)
	stored := sessiontest.NewUpload(tracktest.Run(5000, 1500).Move(9000, 600), getStart(1)).Send(ana)
	require.False(t, stored.IsPlausible)

	actual := apitest.Decode[oapi.Session](trimSession(ana, stored, 1500*time.Second))

	assert.InDelta(t, 5000, actual.DistanceM, 0)
	assert.Equal(t, &oapi.SessionRank{Position: 1, SessionCount: 1}, actual.Rank)
	assert.InDelta(t, 1500, listBests(ana)[0].TimeS, 0)
}

func TestTrimRemovesLaterSegmentsAndEfforts(t *testing.T) {
	_, ana := setUpAthlete(t)
	stored := sessiontest.NewUpload(tracktest.Run(2000, 600).SwitchMode(track.ModeRide).Move(9000, 900), getStart(1)).Send(ana)

	actual := apitest.Decode[oapi.Session](trimSession(ana, stored, 300*time.Second))

	assert.Equal(t, oapi.SportRun, actual.Sport)
	assert.Equal(t, []oapi.Segment{{Mode: oapi.SportRun, EndS: 300, DistanceM: 1000, MovingTimeS: 300}}, actual.Segments)
	assert.Empty(t, listBests(ana))
}

func TestReplayedUploadDoesNotUndoTrim(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 6000, 1800)
	trimSession(ana, upload.Send(ana), 300*time.Second).RequireStatus(http.StatusOK)

	upload.Send(ana)

	points := apitest.Decode[oapi.TrackPoints](ana.Get(sessiontest.GetPath(upload.ID) + "/track"))
	assert.EqualValues(t, 300_000, points.T[len(points.T)-1])
}

func TestTrimPastEndChangesNothing(t *testing.T) {
	_, ana := setUpAthlete(t)
	expected := newRun(1, 1000, 300).Send(ana)

	assert.Equal(t, expected, apitest.Decode[oapi.Session](trimSession(ana, expected, time.Hour)))
}

func TestTrimRejectsRemovalOfWholeTrack(t *testing.T) {
	_, ana := setUpAthlete(t)

	trimSession(ana, newRun(1, 1000, 300).Send(ana), -time.Second).RequireInvalid("endedAt")
}

func TestLateRetryDoesNotRestoreDeletedSession(t *testing.T) {
	server, ana := setUpAthlete(t)
	upload := newRun(1, 1000, 300)
	upload.Send(ana)

	ana.Delete(sessiontest.GetPath(upload.ID)).RequireStatus(http.StatusNoContent)

	upload.SendStart(ana).RequireError(http.StatusGone, "session_discarded")
	upload.SendBatch(ana, 0).RequireError(http.StatusGone, "session_discarded")
	upload.SendFinish(ana).RequireError(http.StatusGone, "session_discarded")
	assert.Empty(t, listSessionIDs(ana, ""))
	assert.Zero(t, countBatches(t, server))
}

func TestDeleteBeforeUploadLeavesTombstone(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 1000, 300)

	ana.Delete(sessiontest.GetPath(upload.ID)).RequireStatus(http.StatusNoContent)

	upload.SendStart(ana).RequireError(http.StatusGone, "session_discarded")
}

func TestHooksReceiveEachChangeOnceDespiteReplays(t *testing.T) {
	server, ana := setUpAthlete(t)
	var kinds []session.ChangeKind
	server.Services.Sessions.AddHook(func(_ *gorm.DB, change session.Change) error {
		kinds = append(kinds, change.Kind)
		return nil
	})
	upload := newRun(1, 1000, 300)
	stored := upload.Send(ana)
	path := sessiontest.GetPath(stored.ID)

	for range 2 {
		upload.Send(ana)
		ana.Patch(path, apitest.JSON{"title": "Easy", "visibility": "crew"}).RequireStatus(http.StatusOK)
		trimSession(ana, stored, time.Minute).RequireStatus(http.StatusOK)
	}
	for range 2 {
		ana.Delete(path).RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []session.ChangeKind{session.Finished, session.VisibilityChanged, session.TrackChanged, session.Deleted}, kinds)
}

func TestHookErrorRollsBackFinishAndKeepsBatches(t *testing.T) {
	server, ana := setUpAthlete(t)
	server.Services.Sessions.AddHook(func(*gorm.DB, session.Change) error { return errors.New("hook failed") })
	upload := newRun(1, 1000, 300)
	upload.SendPoints(ana)

	upload.SendFinish(ana).RequireStatus(http.StatusInternalServerError)

	assert.Empty(t, listSessionIDs(ana, ""))
	assert.Equal(t, 1, countBatches(t, server))
}
