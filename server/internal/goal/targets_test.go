package goal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/apitest"
)

func TestTargetsCarryIntoLaterWeeksOnly(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")

	setTargets(ana, "2026-05-18", 10_000, 330)

	later := getGoal(ana, currentWeek)
	assert.Equal(t, 10_000.0, later.DistanceTargetM.MustGet())
	assert.Equal(t, 330.0, later.PaceTargetSPerKm.MustGet())
	assert.True(t, getGoal(ana, "2026-05-11").DistanceTargetM.IsNull())
}

func TestClearedTargetStaysClearedAndKeepsEarlierWeeks(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	setTargets(ana, "2026-06-01", 10_000, 330)
	setTargets(ana, currentWeek, 20_000, 330)

	setTargets(ana, currentWeek, nil, 330)

	assert.True(t, getGoal(ana, "2026-06-15").DistanceTargetM.IsNull())
	assert.Equal(t, 10_000.0, getGoal(ana, "2026-06-01").DistanceTargetM.MustGet())
}

func TestLateWriteOfEarlierWeekKeepsNewerTargets(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	setTargets(ana, currentWeek, 20_000, nil)

	setTargets(ana, "2026-06-01", 10_000, nil)

	assert.Equal(t, 20_000.0, getGoal(ana, currentWeek).DistanceTargetM.MustGet())
}

func TestGoalHoldsNothingOfOtherUsers(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	setTargets(ana, currentWeek, 10_000, nil)
	buildRun(2000, 0).Send(ana)

	goal := getGoal(server.SignUp("Ben"), currentWeek)

	assert.True(t, goal.DistanceTargetM.IsNull())
	assert.Empty(t, goal.Sessions)
}

func TestInvalidTargetsAreRejected(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")

	ana.Get("/goals/2026-06-09").RequireInvalid("weekStart")
	for _, weekStart := range []string{"2026-06-09", "2026-06-22", "1999-12-27"} {
		sendTargets(ana, weekStart, 10_000, nil).RequireInvalid("weekStart")
	}
	sendTargets(ana, currentWeek, 0, nil).RequireInvalid("distanceTargetM")
	sendTargets(ana, currentWeek, nil, -330).RequireInvalid("paceTargetSPerKm")
}

func TestOtherDeviceIsToldOfTargetsAndProgress(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	socket := server.LogIn(ana.Email).Connect()

	setTargets(ana, currentWeek, 10_000, nil)
	apitest.Receive[apitest.JSON](socket, "goal.changed")

	buildRun(2000, 0).Send(ana)
	apitest.Receive[apitest.JSON](socket, "goal.changed")
}
