package matching_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/route/matching"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

var (
	clockwise        = []float64{0, 90, 180, 270}
	counterclockwise = []float64{90, 0, 270, 180}
)

func startRun() *tracktest.Builder {
	return tracktest.Start(track.ModeRun)
}

// addLaps appends one lap of a square of lapM for each duration.
func addLaps(recording *tracktest.Builder, bearings []float64, lapM float64, durationsS ...float64) *tracktest.Builder {
	for _, durationS := range durationsS {
		for _, bearing := range bearings {
			recording.SetBearing(bearing).Move(lapM/4, durationS/4)
		}
	}
	return recording
}

func buildLaps(durationsS ...float64) *tracktest.Builder {
	return addLaps(startRun(), clockwise, 1000, durationsS...)
}

func buildOutAndBack() *tracktest.Builder {
	return tracktest.Run(2000, 600).SetBearing(180).Move(2000, 600)
}

func findPass(route, recording *tracktest.Builder) (timeS int, isMatched bool) {
	target := matching.Route{Line: route.Points, Sport: track.ModeRun, DistanceM: route.Points.Last().DistanceM}
	return matching.NewMatcher(recording.SplitSegments()).FindFastestPass(target)
}

// addNoise moves each point by an error of 5 m on both axes, and keeps the measured distance.
func addNoise(recording *tracktest.Builder, seed uint64) *tracktest.Builder {
	const errorDegrees = 5.0 / 111_000
	random := rand.New(rand.NewPCG(seed, 0))
	for index := range recording.Points {
		recording.Points[index].Lat += random.NormFloat64() * errorDegrees
		recording.Points[index].Lng += random.NormFloat64() * errorDegrees
	}
	return recording
}

func TestPassIsTimed(t *testing.T) {
	kilometer := tracktest.Run(1000, 300)
	cases := map[string]struct {
		route, recording *tracktest.Builder
		expectedTimeS    int
	}{
		"backward, then forward": {
			kilometer, startRun().Pause(1000, 60).SetBearing(180).Move(1000, 250).SetBearing(0).Move(1000, 300), 300,
		},
		"route points 2 m apart and track points 80 m apart": {
			tracktest.Run(2000, 2000), startRun().SetInterval(20).Move(2000, 500), 500,
		},
		"fastest lap after a warm-up": {
			buildLaps(300), addLaps(startRun().SetBearing(225).Move(400, 200).SetBearing(45).Move(400, 200), clockwise, 1000, 300, 280, 310), 280,
		},
		"fastest three of five laps": {buildLaps(300, 300, 300), buildLaps(320, 300, 280, 290, 330), 870},
		"out-and-back":               {buildOutAndBack(), buildOutAndBack(), 1200},
		"ends between two track points": {
			kilometer, startRun().SetBearing(180).Pause(100, 60).SetBearing(0).SetInterval(7).Move(1200, 300), 250,
		},
		"pause on the way counts": {kilometer, tracktest.Run(500, 150).Pause(0, 60).Move(500, 150), 360},
		"waiting just past the start and before the finish does not count": {
			kilometer, tracktest.Run(10, 3).Move(0, 120).Move(980, 294).Move(0, 120).Move(10, 3), 300,
		},
		"warm-up around the start does not count": {
			kilometer, addLaps(startRun(), clockwise, 60, 30, 30, 30).SetBearing(0).Move(1000, 300), 300,
		},
		"detour on the outward leg": {
			buildOutAndBack(),
			tracktest.Run(500, 150).SetBearing(90).Move(80, 25).SetBearing(0).Move(200, 60).SetBearing(270).Move(80, 25).
				SetBearing(0).Move(1300, 390).SetBearing(180).Move(2000, 600),
			1250,
		},
		"across the antimeridian": {
			tracktest.StartAt(track.ModeRun, -16.8, 179.995).SetBearing(90).Move(1000, 400),
			tracktest.StartAt(track.ModeRun, -16.8, 179.995).SetBearing(90).Move(1000, 300),
			300,
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			timeS, isMatched := findPass(testCase.route, testCase.recording)

			require.True(t, isMatched)
			require.Equal(t, testCase.expectedTimeS, timeS)
		})
	}
}

func TestIncompletePassIsNoMatch(t *testing.T) {
	fiveKilometers := tracktest.Run(5000, 1500)
	cases := map[string]struct{ route, recording *tracktest.Builder }{
		"outward half of an out-and-back": {buildOutAndBack(), tracktest.Run(2000, 600)},
		"two half-length out-and-backs": {
			buildOutAndBack(), tracktest.Run(1000, 300).SetBearing(180).Move(1000, 300).SetBearing(0).Move(1000, 300).SetBearing(180).Move(1000, 300),
		},
		"turning 120 m early":        {buildOutAndBack(), tracktest.Run(1880, 600).SetBearing(180).Move(3000, 900)},
		"4.55 km of 5 km":            {fiveKilometers, tracktest.Run(4550, 1365)},
		"leaving 100 m from the end": {fiveKilometers, tracktest.Run(4900, 1470).SetBearing(90).Move(1000, 300)},
		"1 lap of 3":                 {buildLaps(300, 300, 300), buildLaps(300)},
		"1 lap of 3, then as far again elsewhere": {
			buildLaps(300, 300, 300), buildLaps(300).SetBearing(225).Move(1000, 300).SetBearing(45).Move(1000, 300),
		},
		"loop reversed": {buildLaps(300), addLaps(startRun(), counterclockwise, 1000, 300)},
		"many reversed laps of a short loop": {
			addLaps(startRun(), clockwise, 400, 100), addLaps(startRun(), counterclockwise, 400, 90, 90, 90, 90, 90, 90, 90, 90, 90, 90),
		},
		"ride along a run route":   {fiveKilometers, tracktest.Start(track.ModeRide).Move(5000, 600)},
		"second half ridden":       {fiveKilometers, tracktest.Run(2500, 750).SwitchMode(track.ModeRide).Move(2500, 300)},
		"400 m skipped in a pause": {fiveKilometers, tracktest.Run(2000, 600).Pause(400, 20).Move(3600, 1080)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, isMatched := findPass(testCase.route, testCase.recording)

			require.False(t, isMatched)
		})
	}
}

func TestTrackNoiseBarelyChangesTheTime(t *testing.T) {
	for seed := range uint64(50) {
		timeS, _ := findPass(buildLaps(300), addNoise(buildLaps(300, 280, 310), seed))

		require.InDelta(t, 280, timeS, 8, "seed %d", seed)
	}
}

func TestRouteWhoseNoiseAddsLengthIsMatched(t *testing.T) {
	_, isMatched := findPass(addNoise(buildLaps(300), 1), buildLaps(300))

	require.True(t, isMatched)
}
