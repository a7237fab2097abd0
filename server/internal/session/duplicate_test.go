package session_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track/tracktest"
)

func newWatchRun(day int, distanceM, durationS float64) *sessiontest.Upload {
	return newRun(day, distanceM, durationS).SetSource(oapi.SessionSourceWatch)
}

func TestSameEffortCountsOnceWithMostCompleteTrack(t *testing.T) {
	newSecondPart := func() *sessiontest.Upload {
		return sessiontest.NewUpload(tracktest.Run(2000, 600), getStart(1).Add(700*time.Second))
	}
	testCases := map[string][]*sessiontest.Upload{
		"partial phone, complete watch":   {newRun(1, 2000, 600), newWatchRun(1, 6000, 1800)},
		"complete watch, partial phone":   {newWatchRun(1, 6000, 1800), newRun(1, 2000, 600)},
		"complete phone, partial watch":   {newRun(1, 6000, 1800), newWatchRun(1, 2000, 600)},
		"partial watch, complete phone":   {newWatchRun(1, 2000, 600), newRun(1, 6000, 1800)},
		"phone, import within GPS error":  {newRun(1, 6000, 1800), newRun(1, 6050, 1800).SetSource(oapi.SessionSourceImport)},
		"two phone parts, complete watch": {newRun(1, 2000, 600), newSecondPart(), newWatchRun(1, 6000, 1800)},
		"complete watch, two phone parts": {newWatchRun(1, 6000, 1800), newRun(1, 2000, 600), newSecondPart()},
	}
	for name, uploads := range testCases {
		t.Run(name, func(t *testing.T) {
			server, ana := setUpAthlete(t)

			for _, upload := range uploads {
				upload.Send(ana)
			}

			ids := listSessionIDs(ana, "")
			require.Len(t, ids, 1)
			points, err := session.LoadTrack(server.DB, ids[0])
			require.NoError(t, err)
			assert.InDelta(t, 6000, points.Last().DistanceM, 0)
			assert.Equal(t, len(points.SplitBatches()), countBatches(t, server))
			for _, upload := range uploads {
				assert.InDelta(t, 6000, upload.Send(ana).DistanceM, 0, "replay")
			}
		})
	}
}

func TestConcurrentPhoneAndWatchFinishesCountOnce(t *testing.T) {
	_, ana := setUpAthlete(t)
	const roundCount = 15

	for day := range roundCount {
		uploads := []*sessiontest.Upload{newRun(day, 500, 150), newWatchRun(day, 500, 150)}
		for _, upload := range uploads {
			upload.SendPoints(ana)
		}
		statuses := apitest.SendConcurrently(2, func(index int) *apitest.Response { return uploads[index].SendFinish(ana) })
		require.Equal(t, map[int]int{http.StatusOK: 2}, statuses)
	}

	assert.Len(t, listSessionIDs(ana, "limit=100"), roundCount)
}

func TestOverlappingPhoneSessionsAreBothKept(t *testing.T) {
	_, ana := setUpAthlete(t)

	newRun(1, 2000, 600).Send(ana)
	newRun(1, 2000, 600).Send(ana)

	assert.Len(t, listSessionIDs(ana, ""), 2)
}

func TestReplacementKeepsIDAndTitle(t *testing.T) {
	_, ana := setUpAthlete(t)
	phone, watch := newRun(1, 2000, 600), newWatchRun(1, 6000, 1800)
	phone.Finish.Title, watch.Finish.Title = new("Tempo"), new("Workout")
	phone.Send(ana)

	assert.Equal(t, "Tempo", watch.Send(ana).Title)
	assert.Equal(t, []uuid.UUID{phone.ID}, listSessionIDs(ana, ""))
}

func TestReplacementMakesSessionPrivateOnlyWhenEndpointMoves(t *testing.T) {
	testCases := map[oapi.SessionVisibility]*tracktest.Builder{
		oapi.SessionVisibilityPrivate: tracktest.Run(2000, 600),
		oapi.SessionVisibilityPublic:  tracktest.Run(2000, 600).Pause(2000, 600).Move(2000, 600),
	}
	for expected, shared := range testCases {
		t.Run(string(expected), func(t *testing.T) {
			_, ana := setUpAthlete(t)
			stored := sessiontest.NewUpload(shared, getStart(1)).Send(ana)
			ana.Patch(sessiontest.GetPath(stored.ID), apitest.JSON{"visibility": "public"}).RequireStatus(http.StatusOK)

			assert.Equal(t, expected, newWatchRun(1, 6000, 1800).Send(ana).Visibility)
		})
	}
}

func TestUploadResolvesAfterItsSessionIsMergedAgain(t *testing.T) {
	_, ana := setUpAthlete(t)
	newSecondPart := func() *sessiontest.Upload {
		return sessiontest.NewUpload(tracktest.Run(2000, 600), getStart(1).Add(700*time.Second))
	}
	firstPart, imported := newRun(1, 2100, 630), newSecondPart().SetSource(oapi.SessionSourceImport)

	for _, upload := range []*sessiontest.Upload{firstPart, newSecondPart(), imported, newWatchRun(1, 6000, 1800)} {
		upload.Send(ana)
	}

	assert.Equal(t, firstPart.ID, getSession(ana, imported.ID).ID)
}

func TestDuplicateDoesNotUndoTrim(t *testing.T) {
	_, ana := setUpAthlete(t)
	trimSession(ana, newRun(1, 6000, 1800).Send(ana), 600*time.Second).RequireStatus(http.StatusOK)

	assert.InDelta(t, 2000, newWatchRun(1, 6000, 1800).Send(ana).DistanceM, 0)
}

func TestDeleteOfMergedUploadKeepsOtherRecording(t *testing.T) {
	_, ana := setUpAthlete(t)
	expected := newWatchRun(1, 6000, 1800).Send(ana)
	merged := newRun(1, 2000, 600)
	merged.Send(ana)

	ana.Delete(sessiontest.GetPath(merged.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getSession(ana, expected.ID))
}
