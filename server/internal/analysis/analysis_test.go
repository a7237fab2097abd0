package analysis_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/subscription"
	"paceflock/server/internal/subscription/subscriptiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// signUpSubscriber returns a user whose subscription expires in one hour.
func signUpSubscriber(tb testing.TB) (*apitest.Server, *apitest.Client) {
	tb.Helper()
	store := subscriptiontest.NewStore()
	server := apitest.NewServer(tb, store.SetAsVerifier)
	ana := server.SignUp("Ana")
	subscriptiontest.SubmitReceipt(ana, store.IssueReceipt("purchase-1", server.Clock.Now().Add(time.Hour))).RequireStatus(http.StatusOK)
	return server, ana
}

// getStart returns 07:00 UTC, dayOffset days after the server's today, Wednesday 2026-06-10.
func getStart(dayOffset int) time.Time {
	return time.Date(2026, time.June, 10+dayOffset, 7, 0, 0, 0, time.UTC)
}

func recordRun(client *apitest.Client, dayOffset int, distanceM, durationS float64) oapi.Session {
	recording := tracktest.Start(track.ModeRun).SetInterval(60).Move(distanceM, durationS)
	return sessiontest.NewUpload(recording, getStart(dayOffset)).Send(client)
}

func getAnalysis(client *apitest.Client, query string) oapi.Analysis {
	return apitest.Decode[oapi.Analysis](client.Get("/analysis" + query))
}

func TestFreeUserIsRefused(t *testing.T) {
	t.Parallel()
	server, _ := signUpSubscriber(t)

	server.SignUp("Ben").Get("/analysis").RequireError(http.StatusForbidden, "premium_required")
}

func TestExpiredSubscriberIsRefused(t *testing.T) {
	t.Parallel()
	server, ana := signUpSubscriber(t)

	server.Clock.Advance(time.Hour)
	server.RunPeriodicJob(subscription.RefreshJobName)

	ana.Get("/analysis").RequireError(http.StatusForbidden, "premium_required")
}

func TestWeeksCoverOneYearUpToTheLocalDate(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)

	weeks := getAnalysis(ana, "?today=2026-06-14").Weeks

	require.Len(t, weeks, 52)
	assert.Equal(t, "2025-06-16", weeks[0].WeekStart.String())
	assert.Equal(t, "2026-06-08", weeks[51].WeekStart.String())
}

func TestWeekSumsItsSessionsFromMonday(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	recordRun(ana, -3, 5000, 1500)
	recordRun(ana, -2, 2000, 480)
	recordRun(ana, 0, 18_000, 6480)

	week := getAnalysis(ana, "").Weeks[51]

	assert.Equal(t, oapi.AnalysisWeek{WeekStart: week.WeekStart, SessionCount: 2, DistanceM: 20_000, MovingTimeS: 6960}, week)
}

func TestMixedSessionIsSplitByMode(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	recording := tracktest.Run(1000, 300).SwitchMode(track.ModeRide).Move(4000, 600).SwitchMode(track.ModeRun).Move(500, 150)
	sessiontest.NewUpload(recording, getStart(0)).Send(ana)

	runWeek, rideWeek := getAnalysis(ana, "").Weeks[51], getAnalysis(ana, "?sport=ride").Weeks[51]

	assert.Equal(t, 1, runWeek.SessionCount)
	assert.Equal(t, 1500.0, runWeek.DistanceM)
	assert.Equal(t, 4000.0, rideWeek.DistanceM)
}

func TestImplausibleAndOtherUsersSessionsAreExcluded(t *testing.T) {
	t.Parallel()
	server, ana := signUpSubscriber(t)
	expected := getAnalysis(ana, "")

	recordRun(ana, 0, 12_000, 720)
	recordRun(server.SignUp("Ben"), 0, 5000, 1500)

	assert.Equal(t, expected, getAnalysis(ana, ""))
}

func TestProgressionListsOnlyImprovements(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	for index, timeS := range []float64{1620, 1680, 1500, 1500, 1560, 1440} {
		recordRun(ana, index-400, 5000, timeS)
	}

	var timesS []float64
	for _, effort := range getAnalysis(ana, "").Progression {
		timesS = append(timesS, effort.TimeS)
	}

	assert.Equal(t, []float64{1620, 1500, 1440}, timesS)
}

func TestPredictionsFollowRiegelsFormula(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	recordRun(ana, 0, 5000, 1200)

	predictions := getAnalysis(ana, "").Predictions

	require.Len(t, predictions, 4)
	// 20:00, 41:42, 1:32:00 and 3:11:49.
	for index, expectedS := range []float64{1200, 2502, 5520, 11_509} {
		assert.InDelta(t, expectedS, predictions[index].TimeS, 0.5)
	}
}

func TestPredictionUsesTheStrongestEffortOfTheLast90Days(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	recordRun(ana, -90, 5000, 1100)
	race := recordRun(ana, -89, 10_000, 2700)
	recordRun(ana, -2, 5000, 1340)
	recordRun(ana, -1, 22_000, 8000)

	basis := getAnalysis(ana, "").Predictions[0].Basis

	assert.Equal(t, race.ID, basis.SessionID)
	assert.EqualValues(t, "10k", basis.DistanceKey)
}

func TestPredictionFarBeyondTheLongestEffortIsRough(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	recordRun(ana, 0, 10_000, 3000)

	predictions := getAnalysis(ana, "").Predictions

	assert.False(t, predictions[2].IsRough, "half marathon")
	assert.True(t, predictions[3].IsRough, "marathon")
}

func TestRidesPredictNoRace(t *testing.T) {
	t.Parallel()
	_, ana := signUpSubscriber(t)
	sessiontest.NewUpload(tracktest.Start(track.ModeRide).Move(6000, 800), getStart(0)).Send(ana)

	assert.Empty(t, getAnalysis(ana, "").Predictions)
	assert.Empty(t, getAnalysis(ana, "?sport=ride").Predictions)
}

func BenchmarkAnalysisWith3000Sessions(b *testing.B) {
	server, ana := signUpSubscriber(b)
	sessiontest.InsertHistory(b, server.DB, ana.ID, 3000, getStart(0))
	require.NoError(b, server.DB.Exec("VACUUM ANALYZE").Error)
	require.Len(b, getAnalysis(ana, "").Predictions, 4)

	apitest.MeasureLatency(b, func() { ana.Get("/analysis").RequireStatus(http.StatusOK) })
}
