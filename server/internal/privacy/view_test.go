package privacy_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apitest"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/session/sessiontest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// viewFromHome publishes a recording, adds the home zone and returns what another user sees.
func viewFromHome(t *testing.T, recording *tracktest.Builder) oapi.SharedSessionDetail {
	t.Helper()
	server, ana, ben := setUpUsers(t)
	run := publishRecording(ana, recording)
	privacytest.SetHomeZone(t, server, ana)
	return getSharedSession(ben, run.ID)
}

func TestEveryPassThroughZoneCutsLine(t *testing.T) {
	shared := viewFromHome(t, privacytest.BuildHomeRun())

	assert.True(t, shared.IsClipped)
	assert.Len(t, shared.Session.Polylines, 2)
	assert.Len(t, shared.Track.LineStartIndexes, 2)
}

func TestEdgeBetweenTwoOutsidePointsIsCut(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	crossing := tracktest.StartAt(track.ModeRun, privacytest.HomeLat-0.02, privacytest.HomeLng).SetInterval(1500).Move(4500, 1500)
	require.Len(t, crossing.Points, 2)
	run := publishRecording(ana, crossing)
	hidden := privacytest.SetHomeZone(t, server, ana)

	response := ben.Get(sessiontest.GetPath(run.ID) + "/shared")

	privacytest.RequireClipped(t, hidden, response.Body)
	assert.Len(t, apitest.Decode[oapi.SharedSessionDetail](response).Session.Polylines, 2)
}

func TestClippedSessionHasRoundedTotalsAndTimes(t *testing.T) {
	shared := viewFromHome(t, privacytest.BuildHomeRun()).Session

	assert.InDelta(t, 8000, shared.DistanceM, 0)
	assert.InDelta(t, 300, shared.AvgPaceSPerKm.MustGet(), 0)
	assert.InDelta(t, 2400, shared.MovingTimeS, 0)
	assert.Equal(t, "07:00:00", shared.StartedAt.Format(time.TimeOnly))
	assert.Equal(t, "2026-06-09T07:00:00", shared.LocalStartedAt)
	assert.Equal(t, "07:40:00", shared.EndedAt.Format(time.TimeOnly))
}

func TestHiddenPartDoesNotAffectWhatOthersSee(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	privacytest.SetHomeZone(t, server, ana)
	detour := tracktest.Start(track.ModeWalk).Move(90, 26).SetBearing(180).Move(90, 26).Move(0, 44).SetBearing(0)
	direct := getSharedSession(ben, publishRecording(ana, tracktest.Run(3900, 1170)).ID)

	indirect := getSharedSession(ben, publishRecording(ana, detour.SwitchMode(track.ModeRun).Move(3900, 1170)).ID)

	assert.InDeltaSlice(t, direct.Track.Lat, indirect.Track.Lat, 1e-9)
	indirect.Session.ID, indirect.Track.Lat, indirect.Track.Lng = direct.Session.ID, direct.Track.Lat, direct.Track.Lng
	assert.Equal(t, direct, indirect)
}

func TestElevationCountsVisiblePartOnly(t *testing.T) {
	recording := tracktest.Run(3000, 900)
	for index := range recording.Points {
		point := &recording.Points[index]
		// A climb of 30 m ends inside the zone, and one of 10 m starts far outside it.
		point.ElevGainM = min(point.DistanceM, 300)/10 + max(point.DistanceM-2000, 0)/100
	}

	shared := viewFromHome(t, recording)

	assert.InDelta(t, 10, shared.Session.ElevGainM, 0)
	assert.Zero(t, shared.Track.ElevGainM[0])
}

func TestSegmentsCountVisiblePartOnly(t *testing.T) {
	recording := tracktest.Start(track.ModeWalk).Move(300, 200).
		SwitchMode(track.ModeRun).Move(2700, 810).
		SwitchMode(track.ModeRide).Move(1000, 120)

	shared := viewFromHome(t, recording)

	segments := shared.Session.Segments
	require.Len(t, segments, 2)
	assert.Equal(t, []oapi.Sport{oapi.SportRun, oapi.SportRide}, []oapi.Sport{segments[0].Mode, segments[1].Mode})
	assert.Zero(t, segments[0].StartS)
	assert.InDelta(t, shared.Track.DistanceM[len(shared.Track.T)-1]-1000, segments[0].DistanceM, 0.02)
	assert.InDelta(t, 1000, segments[1].DistanceM, 0.02)
}

func TestSessionInsideZoneShowsNoTrack(t *testing.T) {
	shared := viewFromHome(t, tracktest.Run(390, 120))

	assert.Empty(t, shared.Session.Polylines)
	assert.Empty(t, shared.Session.Segments)
	assert.Empty(t, shared.Track.Lat)
	assert.InDelta(t, 500, shared.Session.DistanceM, 0)
}

func TestSessionAwayFromZoneIsExact(t *testing.T) {
	shared := viewFromHome(t, tracktest.StartAt(track.ModeRun, 40, -105).Move(3210, 1000))

	assert.False(t, shared.IsClipped)
	assert.InDelta(t, 3210, shared.Session.DistanceM, 0)
	assert.InDelta(t, 1000, shared.Session.MovingTimeS, 0)
	assert.Equal(t, getStart(9), shared.Session.StartedAt)
}

func TestDetourThatStoredLineOmitsStillRoundsTotals(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	ride := tracktest.Start(track.ModeRide).SetInterval(60)
	// So many bends raise the tolerance of the stored line above the length of the detour.
	for range 200 {
		ride.SetBearing(45).Move(350, 60).SetBearing(-45).Move(350, 60)
	}
	home := ride.SetBearing(0).Move(2000, 300).SetBearing(90).Move(300, 60).Points.Last()
	run := publishRecording(ana, ride.SetBearing(270).Move(300, 60).SetBearing(0).Move(2000, 300))
	hidden := privacytest.SetZone(t, server, ana, oapi.PrivacyZone{Lat: home.Lat, Lng: home.Lng, RadiusM: 100})

	response := ben.Get(sessiontest.GetPath(run.ID) + "/shared")

	shared := apitest.Decode[oapi.SharedSessionDetail](response).Session
	require.Equal(t, run.Polylines, shared.Polylines)
	privacytest.RequireClipped(t, hidden, response.Body)
	assert.InDelta(t, 144_500, shared.DistanceM, 0)
}

func TestBestIsShownWhenRoundedDistanceImpliesIt(t *testing.T) {
	efforts := viewFromHome(t, tracktest.Run(10_100, 3030)).Session.BestEfforts

	require.Len(t, efforts, 1, "a 10K would narrow the distance from 9,750-10,250 m to half that range")
	assert.EqualValues(t, track.Distance5K, efforts[0].DistanceKey)
	assert.InDelta(t, 1500, efforts[0].TimeS, 0)
}

func TestOthersLearnNothingOfPrivateSessions(t *testing.T) {
	_, ana, ben := setUpUsers(t)
	sessiontest.NewUpload(tracktest.Run(5000, 1600), getStart(1)).Send(ana)

	shared := getSharedSession(ben, publishRecording(ana, tracktest.Run(5000, 1500)).ID).Session

	assert.Nil(t, shared.Rank)
	assert.True(t, shared.BestEfforts[0].PreviousTimeS.IsNull())
}

func TestOwnerGetsExactlyWhatOthersSee(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	run := publishRecording(ana, privacytest.BuildHomeRun())
	privacytest.SetHomeZone(t, server, ana)

	assert.Equal(t, getSharedSession(ben, run.ID), getSharedSession(ana, run.ID))
}

func TestZoneHidesNothingFromOwner(t *testing.T) {
	server, ana, _ := setUpUsers(t)
	run := publishRecording(ana, privacytest.BuildHomeRun())
	privacytest.SetHomeZone(t, server, ana)

	assert.Equal(t, run, apitest.Decode[oapi.Session](ana.Get(sessiontest.GetPath(run.ID))))
}

func TestNoTrackIsShownInsideAnyZone(t *testing.T) {
	server, ana, ben := setUpUsers(t)
	rapid.Check(t, func(r *rapid.T) {
		lat := rapid.SampledFrom([]float64{-54.8, 0, 39.74, 78.2}).Draw(r, "lat")
		lng := rapid.SampledFrom([]float64{-105, 0, 179.999}).Draw(r, "lng")
		recording := tracktest.StartAt(track.ModeRide, lat, lng)
		for range rapid.IntRange(1, 8).Draw(r, "moveCount") {
			recording.
				SetBearing(float64(rapid.IntRange(0, 23).Draw(r, "bearingIndex")*105)).
				SetInterval(rapid.SampledFrom([]float64{2, 30, 200}).Draw(r, "intervalS")).
				Move(float64(rapid.IntRange(0, 20).Draw(r, "distanceIndex")*150), 200)
		}
		center := rapid.SampledFrom(recording.Points).Draw(r, "center")
		zone := oapi.PrivacyZone{Lat: center.Lat, Lng: center.Lng, RadiusM: rapid.Float64Range(100, 2000).Draw(r, "radiusM")}
		run := publishRecording(ana, recording)
		hidden := privacytest.SetZone(t, server, ana, zone)

		response := ben.Get(sessiontest.GetPath(run.ID) + "/shared")

		response.RequireStatus(http.StatusOK)
		privacytest.RequireNothingInside(t, hidden, response.Body)
	})
}
