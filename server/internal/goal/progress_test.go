package goal_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestSessionBelongsToWeekOfItsLocalDate(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	losAngeles := sessiontest.NewUpload(tracktest.Run(1000, 300), time.Date(2026, time.March, 2, 7, 30, 0, 0, time.UTC))
	losAngeles.Start.TimeZone = "America/Los_Angeles"
	auckland := sessiontest.NewUpload(tracktest.Run(2000, 600), time.Date(2026, time.March, 1, 11, 30, 0, 0, time.UTC))
	auckland.Start.TimeZone = "Pacific/Auckland"

	losAngeles.Send(ana)
	auckland.Send(ana)

	assert.Equal(t, 1000.0, getGoal(ana, "2026-02-23").DistanceM)
	assert.Equal(t, 2000.0, getGoal(ana, "2026-03-02").DistanceM)
}

func TestWeekSpansTwoYears(t *testing.T) {
	server := apitest.NewServer(t)
	server.Clock.Set(time.Date(2027, time.January, 3, 12, 0, 0, 0, time.UTC))
	ana := server.SignUp("Ana")

	sessiontest.NewUpload(tracktest.Run(5000, 1500), time.Date(2026, time.December, 31, 9, 0, 0, 0, time.UTC)).Send(ana)
	sessiontest.NewUpload(tracktest.Run(5000, 1500), time.Date(2027, time.January, 2, 9, 0, 0, 0, time.UTC)).Send(ana)

	assert.Equal(t, 10_000.0, getGoal(ana, "2026-12-28").DistanceM)
}

func TestPaceIsWeightedByDistance(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	sessiontest.NewUpload(tracktest.Run(2000, 480), getStart(0)).Send(ana)
	sessiontest.NewUpload(tracktest.Run(18_000, 6480), getStart(1)).Send(ana)

	goal := setTargets(ana, currentWeek, nil, 330)

	assert.InDelta(t, 348, goal.PaceSPerKm.MustGet(), 0.001)
	assert.Empty(t, goal.PendingCelebrations)
}

func TestPaceEqualToTargetIsMet(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	sessiontest.NewUpload(tracktest.Run(2100, 693), getStart(0)).Send(ana)

	goal := setTargets(ana, currentWeek, nil, 330)

	assert.Equal(t, []oapi.GoalKind{oapi.GoalKindPace}, goal.PendingCelebrations)
}

func TestPaceCountsRunSegmentsAndDistanceCountsAll(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	recording := tracktest.Start(track.ModeRide).Move(8000, 1200).
		SwitchMode(track.ModeRun).Move(1000, 300).
		SwitchMode(track.ModeWalk).Move(500, 360)
	sessiontest.NewUpload(recording, getStart(0)).Send(ana)

	goal := getGoal(ana, currentWeek)

	assert.InDelta(t, 9500, goal.DistanceM, 0.001)
	assert.InDelta(t, 300, goal.PaceSPerKm.MustGet(), 0.001)
}

func TestWeekWithoutRunningMeetsNoPaceTarget(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	sessiontest.NewUpload(tracktest.Start(track.ModeRide).Move(4000, 600), getStart(0)).Send(ana)

	goal := setTargets(ana, currentWeek, nil, 330)

	assert.True(t, goal.PaceSPerKm.IsNull())
	assert.Empty(t, goal.PendingCelebrations)
}

func TestRunUnderOneMeterHasNoPace(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")

	sessiontest.NewUpload(tracktest.Run(0.5, 60), getStart(0)).Send(ana)

	assert.True(t, getGoal(ana, currentWeek).PaceSPerKm.IsNull())
}

func TestProgressFollowsTrimAndDeletion(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	path := sessiontest.GetPath(buildRun(2000, 0).Send(ana).ID)

	ana.Post(path+"/trim", apitest.JSON{"endedAt": getStart(0).Add(6 * time.Minute)}).RequireStatus(http.StatusOK)
	assert.InDelta(t, 1000, getGoal(ana, currentWeek).DistanceM, 0.001)

	ana.Delete(path).RequireStatus(http.StatusNoContent)
	assert.Zero(t, getGoal(ana, currentWeek).DistanceM)
}

func TestPreviousWeeksHaveTheirOwnTargets(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	setTargets(ana, "2026-06-01", 5000, nil)
	buildRun(2000, -7).Send(ana)
	buildRun(1000, -1).Send(ana)

	weeks := setTargets(ana, currentWeek, 10_000, nil).PreviousWeeks

	require.Len(t, weeks, 7)
	assert.Equal(t, "2026-06-01", weeks[6].WeekStart.String())
	assert.Equal(t, 3000.0, weeks[6].DistanceM)
	assert.Equal(t, 5000.0, weeks[6].DistanceTargetM.MustGet())
	assert.True(t, weeks[5].DistanceTargetM.IsNull())
}
