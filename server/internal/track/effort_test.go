package track_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestFindBestEfforts(t *testing.T) {
	createRun5K := func(timeS float64) []track.Effort {
		return []track.Effort{{Sport: track.ModeRun, DistanceKey: track.Distance5K, TimeS: timeS}}
	}
	repeats := tracktest.Run(1000, 240)
	for range 4 {
		repeats.Move(0, 120).Move(1000, 240)
	}

	testCases := map[string]struct {
		recording *tracktest.Builder
		expected  []track.Effort
	}{
		"interpolates between sparse points": {
			tracktest.Start(track.ModeRun).SetInterval(7).Move(6000, 1500), createRun5K(1250),
		},
		"requires the full distance": {tracktest.Run(4990, 1500), nil},
		"accepts the exact distance": {tracktest.Run(5000, 1500), createRun5K(1500)},
		"includes rests":             {repeats, createRun5K(1680)},
		"includes a manual pause":    {tracktest.Run(2500, 700).Pause(0, 300).Move(2500, 700), createRun5K(1700)},
		"excludes standing before and after": {
			tracktest.Run(0, 60).Move(5000, 1500).Move(0, 60), createRun5K(1500),
		},
		"finds the fastest window": {
			tracktest.Run(1000, 400).Move(5000, 1450).Move(1000, 400), createRun5K(1450),
		},
		"does not span a walk": {
			tracktest.Run(3000, 900).SwitchMode(track.ModeWalk).Move(100, 60).SwitchMode(track.ModeRun).Move(3000, 900), nil,
		},
		"ignores walks": {tracktest.Start(track.ModeWalk).Move(6000, 4000), nil},
		"separates run and ride": {
			tracktest.Start(track.ModeRide).Move(10_000, 1200).SwitchMode(track.ModeRun).Move(5000, 1500),
			[]track.Effort{
				{Sport: track.ModeRun, DistanceKey: track.Distance5K, TimeS: 1500},
				{Sport: track.ModeRide, DistanceKey: track.Distance5K, TimeS: 600},
				{Sport: track.ModeRide, DistanceKey: track.Distance10K, TimeS: 1200},
			},
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, track.FindBestEfforts(testCase.recording.SplitSegments()))
		})
	}
}

func TestFastestTimeEqualsExhaustiveSearch(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		points := drawRecording(t, 40).Points
		distanceM := float64(rapid.IntRange(1, 300).Draw(t, "distanceM")) + 0.37

		expected := searchFastestTimeS(points, distanceM)

		require.InDelta(t, min(expected, 1e9), min(points.FindFastestTimeS(distanceM), 1e9), 1e-3)
	})
}

// searchFastestTimeS tries every pair of points, and removes the excess
// distance from the first or the last step of each.
func searchFastestTimeS(points track.Track, distanceM float64) float64 {
	bestTimeS := math.Inf(1)
	for startIndex, start := range points {
		for endIndex := startIndex + 1; endIndex < len(points); endIndex++ {
			end := points[endIndex]
			excessM := end.DistanceM - start.DistanceM - distanceM
			for _, step := range [][2]track.Point{{start, points[startIndex+1]}, {points[endIndex-1], end}} {
				if stepM := step[1].DistanceM - step[0].DistanceM; excessM >= 0 && excessM < stepM {
					excessS := excessM / stepM * (step[1].TimeS() - step[0].TimeS())
					bestTimeS = min(bestTimeS, end.TimeS()-start.TimeS()-excessS)
				}
			}
		}
	}
	return bestTimeS
}
