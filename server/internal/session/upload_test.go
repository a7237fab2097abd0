package session_test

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

func TestFinishStoresPrivateSessionWithTrackTotals(t *testing.T) {
	_, ana := setUpAthlete(t)

	actual := sessiontest.NewUpload(tracktest.Run(1000, 300).Pause(2000, 600).Move(1000, 300), getStart(1)).Send(ana)

	assert.Equal(t, oapi.SessionVisibilityPrivate, actual.Visibility)
	assert.InDelta(t, 2000, actual.DistanceM, 0)
	assert.InDelta(t, 600, actual.MovingTimeS, 0)
	assert.InDelta(t, 300, actual.AvgPaceSPerKm.MustGet(), 0)
	assert.Len(t, actual.Polylines, 2)
}

func TestFinishDerivesSegmentsAndSport(t *testing.T) {
	_, ana := setUpAthlete(t)

	actual := sessiontest.NewUpload(tracktest.Run(1000, 300).SwitchMode(track.ModeWalk).Move(600, 400), getStart(1)).Send(ana)

	assert.Equal(t, oapi.SportWalk, actual.Sport)
	assert.Equal(t, []oapi.Segment{
		{Mode: oapi.SportRun, StartS: 0, EndS: 300, DistanceM: 1000, MovingTimeS: 300},
		{Mode: oapi.SportWalk, StartS: 300, EndS: 700, DistanceM: 600, MovingTimeS: 400},
	}, actual.Segments)
}

func TestFinishJoinsTitleLines(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 1000, 300)
	upload.Finish.Title = new(" Hills <&\"\n and more ")

	assert.Equal(t, `Hills <&" and more`, upload.Send(ana).Title)
}

func TestFinishAcceptsSessionWithoutPoints(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 0, 60)
	upload.Batches, upload.Finish.BatchCount = nil, 0

	actual := upload.Send(ana)

	assert.True(t, actual.AvgPaceSPerKm.IsNull())
	assert.Nil(t, actual.Rank)
}

func TestReplayedUploadReturnsSameSession(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 6000, 1800)

	first := upload.Send(ana)

	assert.Equal(t, first, upload.Send(ana))
	assert.Len(t, listSessionIDs(ana, ""), 1)
}

func TestConcurrentFinishesStoreOneSession(t *testing.T) {
	_, ana := setUpAthlete(t)
	const roundCount, requestCount = 10, 6

	for day := range roundCount {
		upload := newRun(day, 500, 150)
		upload.SendPoints(ana)
		statuses := apitest.SendConcurrently(requestCount, func(int) *apitest.Response { return upload.SendFinish(ana) })
		require.Equal(t, map[int]int{http.StatusOK: requestCount}, statuses)
	}

	assert.Len(t, listSessionIDs(ana, ""), roundCount)
}

func TestFinishRequiresEveryBatch(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 8000, 2400)
	upload.SendStart(ana)
	upload.SendBatch(ana, 2)
	upload.SendBatch(ana, 0)

	upload.SendFinish(ana).RequireError(http.StatusConflict, "batch_missing")

	upload.SendBatch(ana, 1)
	assert.InDelta(t, 8000, apitest.Decode[oapi.Session](upload.SendFinish(ana)).DistanceM, 0)
}

func TestFinishDropsBatchesTrimmedBetweenAttempts(t *testing.T) {
	server, ana := setUpAthlete(t)
	interrupted, trimmed := newRun(1, 8000, 2400), newRun(1, 1000, 300)
	trimmed.ID = interrupted.ID
	interrupted.SendPoints(ana)

	assert.InDelta(t, 1000, trimmed.Send(ana).DistanceM, 0)
	assert.Equal(t, 1, countBatches(t, server))
}

func TestFinishRejectsInvalidUpload(t *testing.T) {
	testCases := map[string]func(upload *sessiontest.Upload){
		"batchCount": func(u *sessiontest.Upload) { u.Finish.BatchCount = 1 },
		"t":          func(u *sessiontest.Upload) { u.Batches[0], u.Batches[1] = u.Batches[1], u.Batches[0] },
		"segments":   func(u *sessiontest.Upload) { u.Finish.Segments[0].StartS = -1 },
		"endedAt":    func(u *sessiontest.Upload) { u.Finish.EndedAt = u.Start.StartedAt.AddDate(0, 0, 8) },
	}
	for expectedField, editUpload := range testCases {
		t.Run(expectedField, func(t *testing.T) {
			_, ana := setUpAthlete(t)
			upload := newRun(1, 5000, 1500)
			editUpload(upload)
			upload.SendPoints(ana)

			upload.SendFinish(ana).RequireInvalid(expectedField)
		})
	}
}

func TestBatchRejectsColumnsOfUnequalLength(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 1000, 300)
	upload.Batches[0]["lng"] = []float64{1}
	upload.SendStart(ana)

	upload.SendBatch(ana, 0).RequireInvalid("lng")
}

func TestBatchPastPointLimitNamesLimit(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 1000, 300)
	upload.SendStart(ana)

	response := ana.Put(sessiontest.GetPath(upload.ID)+"/batches/400", upload.Batches[0])

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "session_too_large").Message, "200000 points")
}

func TestStartRejectsUnknownTimeZone(t *testing.T) {
	_, ana := setUpAthlete(t)

	for _, timeZone := range []string{"", "Local", "Mars/Olympus_Mons"} {
		upload := newRun(1, 1000, 300)
		upload.Start.TimeZone = timeZone
		upload.SendStart(ana).RequireInvalid("timeZone")
	}
}

func TestUploadAcceptsWrongPhoneClock(t *testing.T) {
	_, ana := setUpAthlete(t)

	for _, year := range []int{1970, 2037} {
		startedAt := time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)
		assert.Equal(t, startedAt, sessiontest.NewUpload(tracktest.Run(1000, 300), startedAt).Send(ana).StartedAt)
	}
}

func TestFinishCorrectsEndBeforeLastPoint(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := newRun(1, 3000, 900)
	upload.Finish.EndedAt = upload.Finish.EndedAt.Add(-time.Hour)

	assert.Equal(t, getStart(1).Add(900*time.Second), upload.Send(ana).EndedAt)
}

func TestSessionStoresLocalStartOfItsTimeZone(t *testing.T) {
	_, ana := setUpAthlete(t)
	testCases := []struct {
		startedAt          time.Time
		timeZone, expected string
	}{
		{time.Date(2026, time.March, 2, 7, 30, 0, 0, time.UTC), "America/Los_Angeles", "2026-03-01T23:30:00"},
		{time.Date(2026, time.March, 1, 11, 30, 0, 0, time.UTC), "Pacific/Auckland", "2026-03-02T00:30:00"},
	}
	for _, testCase := range testCases {
		upload := sessiontest.NewUpload(tracktest.Run(1000, 300), testCase.startedAt)
		upload.Start.TimeZone = testCase.timeZone

		actual := upload.Send(ana)

		assert.Equal(t, testCase.expected, actual.LocalStartedAt)
		assert.Equal(t, testCase.expected[:len(time.DateOnly)], actual.LocalDate.String())
	}
}

func TestOtherUserCannotAccessPrivateSession(t *testing.T) {
	server, ana := setUpAthlete(t)
	ben := server.SignUp("Ben")
	upload := newRun(1, 1000, 300)
	expected := upload.Send(ana)
	path := sessiontest.GetPath(upload.ID)

	for _, response := range []*apitest.Response{
		upload.SendStart(ben),
		upload.SendBatch(ben, 0),
		upload.SendFinish(ben),
		ben.Get(path),
		ben.Get(path + "/track"),
		ben.Patch(path, apitest.JSON{"visibility": "public"}),
		trimSession(ben, expected, time.Minute),
		ben.Delete(path),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}

	assert.Empty(t, listSessionIDs(ben, ""))
	assert.Equal(t, expected, getSession(ana, upload.ID))
}
