package goal_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

var distanceKinds = []oapi.GoalKind{oapi.GoalKindDistance}

// signUpNearTarget returns a user with 9 km of a 10 km target.
func signUpNearTarget(server *apitest.Server) *apitest.Client {
	ana := server.SignUp("Ana")
	setTargets(ana, currentWeek, 10_000, nil)
	buildRun(9000, 0).Send(ana)
	server.Clock.Advance(time.Second)
	return ana
}

func TestCelebrationIsGrantedOnceWhenTargetIsMet(t *testing.T) {
	server := apitest.NewServer(t)
	ana := signUpNearTarget(server)
	require.Empty(t, claimCelebrations(ana, currentWeek))

	buildRun(1500, 1).Send(ana)

	assert.Equal(t, distanceKinds, claimCelebrations(ana, currentWeek))
	assert.Empty(t, claimCelebrations(server.LogIn(ana.Email), currentWeek))
	assert.True(t, getGoal(ana, currentWeek).CelebratedDistance)
}

func TestConcurrentClaimsGrantOneCelebration(t *testing.T) {
	ana := apitest.NewServer(t).SignUp("Ana")
	setTargets(ana, "2026-01-05", 1000, nil)

	for weekIndex := range 10 {
		buildRun(1000, -7*weekIndex).Send(ana)
		path := "/goals/" + getStart(-7*weekIndex).Format(time.DateOnly) + "/celebrations"
		var grantCount atomic.Int64
		apitest.SendConcurrently(8, func(int) *apitest.Response {
			response := ana.Post(path, nil)
			grantCount.Add(int64(len(apitest.Decode[oapi.GoalCelebrations](response).Kinds)))
			return response
		})
		assert.EqualValues(t, 1, grantCount.Load(), path)
	}
}

func TestRaisedTargetIsNotCelebratedInSameWeek(t *testing.T) {
	ana := signUpNearTarget(apitest.NewServer(t))
	buildRun(1500, 1).Send(ana)
	require.Equal(t, distanceKinds, claimCelebrations(ana, currentWeek))

	setTargets(ana, currentWeek, 11_000, nil)
	buildRun(1500, 2).Send(ana)

	assert.Empty(t, claimCelebrations(ana, currentWeek))
}

func TestPaceIsCelebratedIndependentlyOfDistance(t *testing.T) {
	ana := signUpNearTarget(apitest.NewServer(t))
	setTargets(ana, currentWeek, 9000, 350)
	require.Equal(t, distanceKinds, claimCelebrations(ana, currentWeek))

	sessiontest.NewUpload(tracktest.Run(3000, 900), getStart(1)).Send(ana)

	assert.Equal(t, []oapi.GoalKind{oapi.GoalKindPace}, claimCelebrations(ana, currentWeek))
}

func TestDeletionWithdrawsPendingCelebration(t *testing.T) {
	ana := signUpNearTarget(apitest.NewServer(t))
	run := buildRun(1500, 1).Send(ana)

	ana.Delete(sessiontest.GetPath(run.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, claimCelebrations(ana, currentWeek))
}

func TestImportAddsProgressWithoutCelebration(t *testing.T) {
	ana := signUpNearTarget(apitest.NewServer(t))

	buildRun(1500, 1).SetSource("import").Send(ana)

	assert.Equal(t, 10_500.0, getGoal(ana, currentWeek).DistanceM)
	assert.Empty(t, claimCelebrations(ana, currentWeek))
}

func TestRecordingAfterImportIsCelebrated(t *testing.T) {
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	setTargets(ana, currentWeek, 10_000, nil)
	buildRun(9000, 0).SetSource("import").Send(ana)
	server.Clock.Advance(time.Second)

	buildRun(1500, 1).SetSource("watch").Send(ana)

	assert.Equal(t, distanceKinds, claimCelebrations(ana, currentWeek))
}

func TestImplausibleSessionCausesNoCelebration(t *testing.T) {
	ana := signUpNearTarget(apitest.NewServer(t))

	drive := sessiontest.NewUpload(tracktest.Run(9000, 600), getStart(1)).Send(ana)

	require.False(t, drive.IsPlausible)
	assert.Empty(t, claimCelebrations(ana, currentWeek))
}
