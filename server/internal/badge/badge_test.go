package badge_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/crew/crewtest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
)

func TestNewAthleteHasOnlyLockedBadges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recordRun(server.SignUp("Ben"), 0, 10_000, 3000)

	list := listBadges(server.SignUp("Ana"))

	require.Len(t, list.Items, 18)
	for _, badge := range list.Items {
		assert.True(t, badge.EarnedAt.IsNull(), badge.Key)
		assert.Zero(t, badge.Progress, badge.Key)
	}
	assert.True(t, list.LatestStreak.IsNull())
}

func TestSingleSessionCriteria(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	cases := []struct {
		key                  string
		mode                 track.Mode
		distanceM, durationS float64
		isExpected           bool
	}{
		{"first_session", track.ModeWalk, 300, 240, true},
		{"longest_run", track.ModeRun, 1000, 300, true},
		{"longest_run", track.ModeRun, 900, 300, false},
		{"first_10k", track.ModeRun, 10_000, 3600, true},
		{"first_10k", track.ModeRun, 9999.6, 3600, false},
		{"first_10k", track.ModeWalk, 10_000, 7200, false},
		{"first_half", track.ModeRun, 21_097.5, 8000, true},
		{"first_marathon", track.ModeRun, 42_195, 16_000, true},
		{"first_marathon", track.ModeRide, 42_195, 6000, false},
		{"century_ride", track.ModeRide, 100_000, 14_400, true},
		{"fastest_5k", track.ModeRun, 5000, 2400, true},
		{"fastest_5k", track.ModeRun, 4990, 1400, false},
		{"fastest_5k", track.ModeRide, 5000, 700, false},
		{"5k_in_25", track.ModeRun, 5000, 1500.4, true},
		{"5k_in_25", track.ModeRun, 5000, 1501, false},
		{"10k_in_50", track.ModeRun, 10_000, 3000, true},
		{"half_in_120", track.ModeRun, 21_097.5, 7200, true},
	}
	for _, c := range cases {
		ana := server.SignUp("Ana")
		sessiontest.NewUpload(buildTrack(c.mode, c.distanceM, c.durationS), getStart(0)).Send(ana)

		_, isEarned := getAwards(ana)[c.key]
		assert.Equal(t, c.isExpected, isEarned, "%+v", c)
	}
}

func TestOnlyRunSegmentsCountTowardRunDistance(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	recording := buildTrack(track.ModeRun, 6000, 2100).SwitchMode(track.ModeRide).Move(8000, 1200)

	sessiontest.NewUpload(recording, getStart(0)).Send(ana)

	assert.InDelta(t, 0.6, getBadge(ana, "first_10k").Progress, 1e-9)
}

func TestImplausibleSessionEarnsNothing(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	recordRun(ana, 0, 12_000, 720)

	assert.Empty(t, getAwards(ana))
}

func TestLockedTimeBadgeShowsTheBestTime(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	recordRun(ana, 0, 5000, 2000)
	recordRun(ana, 8, 5000, 2200)

	badge := getBadge(ana, "5k_in_25")
	assert.Equal(t, 2000.0, badge.Value.MustGet())
	assert.Equal(t, 0.75, badge.Progress)
}

func TestRecordMovesAndMilestoneDoesNot(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	first := recordRun(ana, 0, 10_000, 3600)
	longest := recordRun(ana, 8, 12_000, 4500)
	recordRun(ana, 9, 12_000, 4500)

	awards := getAwards(ana)
	assert.Equal(t, first.ID, awards["first_10k"])
	assert.Equal(t, longest.ID, awards["longest_run"])
}

func TestElevationAccumulatesAcrossSessions(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	climb := buildTrack(track.ModeRide, 90_000, 18_000)
	for index, point := range climb.Points {
		climb.Points[index].ElevGainM = point.DistanceM / 20
	}

	sessiontest.NewUpload(climb, getStart(0)).Send(ana)
	second := sessiontest.NewUpload(climb, getStart(10)).Send(ana)

	assert.Equal(t, second.ID, getAwards(ana)["everest"])
}

func TestConsistentWeekIsEarnedOnTheFifthDay(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	sessions := recordDays(ana, 0, 1, 1, 2, 3, 5, 6)

	assert.Equal(t, sessions[5].ID, getAwards(ana)["consistent_week"])
}

func TestConsistentWeekDoesNotSpanTwoWeeks(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	recordDays(ana, 3, 4, 5, 6, 7)

	assert.NotContains(t, getAwards(ana), "consistent_week")
}

func TestActiveDaysUseTheLocalDate(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	recordDays(ana, 0, 1, 2, 3)
	// Monday 07:00 UTC is Sunday 23:00 in Los Angeles.
	upload := sessiontest.NewUpload(buildTrack(track.ModeRun, 2000, 720), getStart(7))
	upload.Start.TimeZone = "America/Los_Angeles"

	upload.Send(ana)

	assert.Equal(t, "2026-01-11", getBadge(ana, "consistent_week").LocalDate.MustGet().String())
}

func TestLatestStreakStartsAfterTheLastEmptyWeek(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")

	recordDays(ana, -42, -35, -28, -1, 0)

	streak := listBadges(ana).LatestStreak.MustGet()
	assert.Equal(t, 2, streak.WeekCount)
	assert.Equal(t, "2026-01-05", streak.LastWeekStart.String())
}

func TestImportEarnsBadgesOnItsOwnDate(t *testing.T) {
	t.Parallel()
	ana := apitest.NewServer(t).SignUp("Ana")
	recordRun(ana, 0, 10_000, 3600)

	sessiontest.NewUpload(buildTrack(track.ModeRun, 10_000, 3600), getStart(-365)).SetSource(oapi.SessionSourceImport).Send(ana)

	badge := getBadge(ana, "first_10k")
	assert.Equal(t, getStart(-365).Add(time.Hour), badge.EarnedAt.MustGet())
	assert.Equal(t, "2025-01-05", badge.LocalDate.MustGet().String())
}

func TestCrewSessionNeedsACrewmate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	crewtest.Create(t, server.DB, ana.ID)
	recordDays(ana, 0)
	crewtest.Create(t, server.DB, server.SignUp("Ben").ID, ana.ID)

	sessions := recordDays(ana, 1)

	assert.Equal(t, sessions[0].ID, getAwards(ana)["crew_first"])
}

func TestCrewmateInTwoCrewsCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana, ben := server.SignUp("Ana"), server.SignUp("Ben")
	crewtest.Create(t, server.DB, ben.ID, ana.ID)
	crewtest.Create(t, server.DB, ben.ID, ana.ID, server.SignUp("Cy").ID)

	recordDays(ana, 0)

	assert.Equal(t, 2.0, getBadge(ana, "crewmates_30").Value.MustGet())
}

func TestImportIsNotACrewSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	crewtest.Create(t, server.DB, server.SignUp("Ben").ID, ana.ID)

	sessiontest.NewUpload(buildTrack(track.ModeRun, 2000, 720), getStart(0)).SetSource(oapi.SessionSourceImport).Send(ana)

	assert.NotContains(t, getAwards(ana), "crew_first")
}

func TestCrewBadgeRemainsAfterLeaving(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ana := server.SignUp("Ana")
	crewtest.Create(t, server.DB, server.SignUp("Ben").ID, ana.ID)
	sessions := recordDays(ana, 0)

	require.NoError(t, server.DB.Exec("DELETE FROM crew_members WHERE user_id = ?", ana.ID).Error)
	recordDays(ana, 1)

	assert.Equal(t, sessions[0].ID, getAwards(ana)["crew_first"])
}
