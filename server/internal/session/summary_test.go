package session_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestRankComparesOwnSessionsOfSameSportAndSimilarDistance(t *testing.T) {
	server, ana := setUpAthlete(t)
	newRun(1, 1090, 280).Send(ana)
	newRun(2, 910, 400).Send(ana)
	newRun(3, 1110, 250).Send(ana)
	newRun(4, 890, 200).Send(ana)
	sessiontest.NewUpload(tracktest.Start(track.ModeRide).Move(1000, 120), getStart(5)).Send(ana)
	newRun(6, 1000, 200).Send(server.SignUp("Ben"))

	assert.Equal(t, &oapi.SessionRank{Position: 2, SessionCount: 3}, newRun(7, 1000, 300).Send(ana).Rank)
}

func TestImplausibleSessionIsListedButNeverRanked(t *testing.T) {
	_, ana := setUpAthlete(t)

	drive := newRun(1, 5000, 400).Send(ana)
	run := newRun(2, 5000, 1500).Send(ana)

	assert.Contains(t, listSessionIDs(ana, ""), drive.ID)
	assert.Nil(t, drive.Rank)
	assert.Equal(t, &oapi.SessionRank{Position: 1, SessionCount: 1}, run.Rank)
	assert.Equal(t, run.ID, listBests(ana)[0].SessionID)
}

func TestFasterEffortReplacesBest(t *testing.T) {
	_, ana := setUpAthlete(t)
	previous := newRun(1, 5000, 1500).Send(ana)

	faster := sessiontest.NewUpload(tracktest.Run(1000, 400).Move(5000, 1450), getStart(2)).Send(ana)

	require.Len(t, faster.BestEfforts, 1)
	assert.True(t, faster.BestEfforts[0].IsNewBest)
	assert.InDelta(t, 1500, faster.BestEfforts[0].PreviousTimeS.MustGet(), 0)
	assert.False(t, getSession(ana, previous.ID).BestEfforts[0].IsCurrentBest)
	best := listBests(ana)[0]
	assert.InDelta(t, 1450, best.TimeS, 0)
	assert.InDelta(t, 1500, best.PreviousTimeS.MustGet(), 0)
	assert.Equal(t, "2026-05-02", best.LocalDate.String())
}

func TestEqualEffortIsNotNewBest(t *testing.T) {
	_, ana := setUpAthlete(t)
	first := newRun(1, 5000, 1500).Send(ana)

	assert.False(t, newRun(2, 5000, 1500).Send(ana).BestEfforts[0].IsNewBest)
	assert.Equal(t, first.ID, listBests(ana)[0].SessionID)
}

func TestNewBestFollowsSessionDateInsteadOfUploadOrder(t *testing.T) {
	_, ana := setUpAthlete(t)
	later := newRun(9, 5000, 1500).Send(ana)

	newRun(1, 5000, 1400).Send(ana)

	assert.False(t, getSession(ana, later.ID).BestEfforts[0].IsNewBest)
}

func TestDeleteRestoresPreviousBest(t *testing.T) {
	_, ana := setUpAthlete(t)
	newRun(1, 5000, 1500).Send(ana)
	faster := newRun(2, 5000, 1450).Send(ana)

	ana.Delete(sessiontest.GetPath(faster.ID)).RequireStatus(http.StatusNoContent)

	assert.InDelta(t, 1500, listBests(ana)[0].TimeS, 0)
}

func TestLongestDistanceCountsOneSegment(t *testing.T) {
	_, ana := setUpAthlete(t)
	sessiontest.NewUpload(tracktest.Run(3000, 900).SwitchMode(track.ModeWalk).Move(1000, 700), getStart(1)).Send(ana)

	actual := apitest.Decode[oapi.BestEffortList](ana.Get("/best-efforts")).LongestDistanceM

	assert.Equal(t, oapi.LongestDistances{Run: 3000}, actual)
}
