package badge_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
)

func TestDeletingTheOnlySessionRestoresTheInitialState(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	expected := listBadges(ana)

	deleteSession(ana, recordRun(ana, 0, 10_000, 2900).ID)

	assert.Equal(t, expected, listBadges(ana))
}

func TestDeletingARecordRestoresThePreviousOne(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	previous := recordRun(ana, 0, 5000, 1500)

	deleteSession(ana, recordRun(ana, 20, 5000, 1450).ID)

	badge := getBadge(ana, "fastest_5k")
	assert.Equal(t, previous.ID, badge.SessionID.MustGet())
	assert.Equal(t, 1500.0, badge.Value.MustGet())
}

func TestDeletingAnEarlierSessionRevokesAStreak(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	sessions := recordDays(ana, 0, 7, 14, 21, 28, 35, 42, 49, 56, 63, 70, 77)
	require.Equal(t, sessions[11].ID, getAwards(ana)["streak_12"])

	deleteSession(ana, sessions[4].ID)

	assert.NotContains(t, getAwards(ana), "streak_12")
}

func TestDeletingAnEarlierSessionDelaysATotal(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	var rideIDs []uuid.UUID
	for _, dayOffset := range []int{0, 14, 15} {
		rideIDs = append(rideIDs, sessiontest.NewUpload(buildTrack(track.ModeRide, 250_000, 29_000), getStart(dayOffset)).Send(ana).ID)
	}
	require.Equal(t, rideIDs[1], getAwards(ana)["distance_500k"])

	deleteSession(ana, rideIDs[0])

	assert.Equal(t, rideIDs[2], getAwards(ana)["distance_500k"])
}

func TestTrimRevokesADistanceBadge(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	run := recordRun(ana, 0, 12_000, 3600)
	require.Contains(t, getAwards(ana), "first_10k")

	ana.Post(sessiontest.GetPath(run.ID)+"/trim", apitest.JSON{"endedAt": getStart(0).Add(30 * time.Minute)}).RequireStatus(http.StatusOK)

	assert.NotContains(t, getAwards(ana), "first_10k")
}

func TestMergeAcrossAWeekBoundaryCountsOneSession(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	mondayMidnight := getStart(0).Add(-7 * time.Hour)
	sessiontest.NewUpload(buildTrack(track.ModeRun, 6000, 1800), mondayMidnight).Send(ana)

	sessiontest.NewUpload(buildTrack(track.ModeRun, 7000, 2100), mondayMidnight.Add(-2*time.Second)).SetSource(oapi.SessionSourceWatch).Send(ana)

	assert.Equal(t, 7000.0, getBadge(ana, "distance_500k").Value.MustGet())
}

func TestAwardsDoNotDependOnUploadOrderOrDeletedSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	random := rand.New(rand.NewPCG(1, 2))
	const dayCount = 90
	var distancesM, durationsS [dayCount]float64
	var isKept [dayCount]bool
	for day := range dayCount {
		distancesM[day] = 3000 + 20_000*random.Float64()
		durationsS[day] = distancesM[day] * (0.29 + 0.1*random.Float64())
		if isKept[day] = random.IntN(5) < 3; isKept[day] {
			recordRun(ana, day, distancesM[day], durationsS[day])
		}
	}

	var extraIDs []uuid.UUID
	for _, day := range random.Perm(dayCount) {
		if run := recordRun(ben, day, distancesM[day], durationsS[day]); !isKept[day] {
			extraIDs = append(extraIDs, run.ID)
		}
	}
	for _, id := range extraIDs {
		deleteSession(ben, id)
	}

	expected, actual := listBadges(ana), listBadges(ben)
	for index := range expected.Items {
		// Sessions differ in ID between the two users, and earnedAt identifies them as well.
		actual.Items[index].SessionID = expected.Items[index].SessionID
	}
	assert.Equal(t, expected, actual)
}
