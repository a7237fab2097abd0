package crew_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// getNoon returns noon on a day of June 2026. The 8th is a Monday.
func getNoon(day int) time.Time {
	return time.Date(2026, time.June, day, 12, 0, 0, 0, time.UTC)
}

func shareWithCrew(client *apitest.Client, recording *tracktest.Builder, day int) {
	privacytest.ShareRecording(client, recording, getNoon(day), oapi.SessionVisibilityCrew)
}

func (f fixture) compareWeek(query string) oapi.CrewComparison {
	return apitest.Decode[oapi.CrewComparison](f.ana.Get(f.path + "/comparison?weekStart=" + query))
}

func TestComparisonRanksMembersByDistance(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	f.joinByInvite(f.cleo)
	shareWithCrew(f.ben, tracktest.Run(8000, 2240), 1)
	shareWithCrew(f.cleo, tracktest.Run(5000, 1500), 1)
	shareWithCrew(f.cleo, tracktest.Run(5000, 1650), 7)

	comparison := f.compareWeek("2026-06-01")

	require.Len(t, comparison.Items, 3)
	cleo, ben, ana := comparison.Items[0], comparison.Items[1], comparison.Items[2]
	assert.Equal(t, []int{1, 2}, []int{cleo.Rank.MustGet(), ben.Rank.MustGet()})
	assert.True(t, ana.Rank.IsNull())
	assert.InDelta(t, 10_000, cleo.Totals.DistanceM, 0.01)
	assert.InDelta(t, 300, cleo.Totals.BestPaceSPerKm.MustGet(), 0.01)
	assert.InDelta(t, 18_000, comparison.Totals.DistanceM, 0.01)
	assert.InDelta(t, 280, comparison.Totals.BestPaceSPerKm.MustGet(), 0.01)
	assert.Equal(t, 3, comparison.Totals.SessionCount)
}

func TestEqualDistancesShareRank(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	shareWithCrew(f.ana, tracktest.Run(5000, 1500), 8)
	shareWithCrew(f.ben, tracktest.Run(5000, 1500), 8)

	rows := f.compareWeek("2026-06-08").Items

	assert.Equal(t, []int{1, 1}, []int{rows[0].Rank.MustGet(), rows[1].Rank.MustGet()})
}

func TestComparisonUsesLocalDateOfSession(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	upload := sessiontest.NewUpload(tracktest.Run(5000, 1500), time.Date(2026, time.March, 2, 7, 30, 0, 0, time.UTC))
	upload.Start.TimeZone = "America/Los_Angeles"
	f.ben.Patch(sessiontest.GetPath(upload.Send(f.ben).ID), apitest.JSON{"visibility": "public"})

	assert.Equal(t, 1, f.compareWeek("2026-02-23").Totals.SessionCount)
	assert.Zero(t, f.compareWeek("2026-03-02").Totals.SessionCount)
}

func TestComparisonOmitsPrivateAndImplausibleSessions(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	sessiontest.NewUpload(tracktest.Run(5000, 1500), getNoon(8)).Send(f.ana)
	shareWithCrew(f.ben, tracktest.Run(10_000, 600), 8)

	assert.Zero(t, f.compareWeek("2026-06-08").Totals.SessionCount)
}

func TestBestPaceNeedsRunOfAtLeast1KmWithoutRiding(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	shareWithCrew(f.ben, tracktest.Run(990, 198), 1)
	shareWithCrew(f.ben, tracktest.Start(track.ModeRide).Move(10_000, 1200), 2)
	shareWithCrew(f.ben, tracktest.Run(3000, 1200).SwitchMode(track.ModeRide).Move(5000, 600), 3)
	shareWithCrew(f.ben, tracktest.Run(1010, 303), 4)

	assert.InDelta(t, 300, f.compareWeek("2026-06-01").Totals.BestPaceSPerKm.MustGet(), 0.01)
}

func TestComparisonOfOneSport(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	shareWithCrew(f.ben, tracktest.Run(5000, 1500), 1)
	shareWithCrew(f.ben, tracktest.Start(track.ModeRide).Move(10_000, 1200), 2)

	totals := f.compareWeek("2026-06-01&sport=ride").Totals

	assert.InDelta(t, 10_000, totals.DistanceM, 0.01)
	assert.InDelta(t, 120, totals.BestPaceSPerKm.MustGet(), 0.01)
}

func TestComparisonRoundsSessionsThatLaterZoneHides(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	privacytest.ShareHomeRun(f.ben, getNoon(8), oapi.SessionVisibilityCrew)
	privacytest.SetHomeZone(t, f.server, f.ben)

	totals := f.compareWeek("2026-06-08").Totals

	assert.Equal(t, 8000.0, totals.DistanceM)
	assert.Equal(t, 300.0, totals.BestPaceSPerKm.MustGet())
}

func TestComparisonOmitsBlockedMember(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)
	shareWithCrew(f.ben, tracktest.Run(5000, 1500), 8)
	f.ben.BlockUser(f.ana)

	comparison := f.compareWeek("2026-06-08")

	assert.Len(t, comparison.Items, 1)
	assert.Zero(t, comparison.Totals.DistanceM)
}

func TestWeekMustStartOnMonday(t *testing.T) {
	t.Parallel()
	f := newPrivateFixture(t)

	f.ana.Get(f.path + "/comparison?weekStart=2026-06-09").RequireInvalid("weekStart")
}
