package session_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestListPagesAreStableWhenSessionIsAdded(t *testing.T) {
	_, ana := setUpAthlete(t)
	oldest := newRun(1, 500, 150).Send(ana)
	newRun(3, 500, 150).Send(ana)
	newRun(2, 500, 150).Send(ana)
	firstPage := apitest.Decode[oapi.SessionPage](ana.Get("/sessions?limit=2"))

	newRun(4, 500, 150).Send(ana)

	assert.Equal(t, []uuid.UUID{oldest.ID}, listSessionIDs(ana, "limit=2&cursor="+firstPage.NextCursor.MustGet()))
}

func TestListFiltersBySport(t *testing.T) {
	_, ana := setUpAthlete(t)
	newRun(1, 500, 150).Send(ana)
	ride := sessiontest.NewUpload(tracktest.Start(track.ModeRide).Move(1000, 150), getStart(2)).Send(ana)

	assert.Equal(t, []uuid.UUID{ride.ID}, listSessionIDs(ana, "sport=ride"))
}

func TestListFiltersByMonthOfLocalDate(t *testing.T) {
	_, ana := setUpAthlete(t)
	upload := sessiontest.NewUpload(tracktest.Run(500, 150), time.Date(2026, time.June, 1, 3, 0, 0, 0, time.UTC))
	upload.Start.TimeZone = "America/Los_Angeles"
	upload.Send(ana)

	assert.Equal(t, []uuid.UUID{upload.ID}, listSessionIDs(ana, "month=2026-05"))
	assert.Empty(t, listSessionIDs(ana, "month=2026-06"))
}

func TestListRejectsMalformedMonth(t *testing.T) {
	_, ana := setUpAthlete(t)

	ana.Get("/sessions?month=2026-13").RequireInvalid("month")
	ana.Get("/sessions?month=").RequireInvalid("month")
}

func TestTotalsAreGroupedByMonthAndSport(t *testing.T) {
	_, ana := setUpAthlete(t)
	newYearsEve := time.Date(2026, time.December, 31, 9, 0, 0, 0, time.UTC)
	for _, dayOffset := range []int{0, 2, 3} {
		sessiontest.NewUpload(tracktest.Run(5000, 1500), newYearsEve.AddDate(0, 0, dayOffset)).Send(ana)
	}
	sessiontest.NewUpload(tracktest.Start(track.ModeWalk).Move(1000, 700), newYearsEve.AddDate(0, 0, 1)).Send(ana)

	assert.Equal(t, []oapi.SessionTotals{
		{Month: "2027-01", Sport: oapi.SportRun, SessionCount: 2, DistanceM: 10_000, MovingTimeS: 3000},
		{Month: "2027-01", Sport: oapi.SportWalk, SessionCount: 1, DistanceM: 1000, MovingTimeS: 700},
		{Month: "2026-12", Sport: oapi.SportRun, SessionCount: 1, DistanceM: 5000, MovingTimeS: 1500},
	}, apitest.Decode[oapi.SessionTotalsList](ana.Get("/session-totals")).Items)
}
