package track_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestSimplifyKeepsOnlyEndsAndCorners(t *testing.T) {
	simplified := tracktest.Run(1000, 300).SetBearing(90).Move(1000, 300).Points.Simplify(100)

	require.Len(t, simplified, 3)
	assert.InDelta(t, 1000, simplified[1].DistanceM, 0)
}

func TestSimplifyKeepsLineStraightAcrossAntimeridian(t *testing.T) {
	points := tracktest.StartAt(track.ModeRun, -16.8, 179.995).SetBearing(90).Move(1000, 300).Points

	assert.Len(t, points.Simplify(100), 2)
}

func TestSimplifyKeepsLineBreaks(t *testing.T) {
	points := tracktest.Run(1000, 300).Pause(2000, 600).Move(1000, 300).Points

	assert.Len(t, points.Simplify(100).EncodePolylines(), 2)
}

func TestSimplifyReturnsValidTrackWithinPointLimit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		maxPointCount := rapid.IntRange(2, 20).Draw(t, "maxPointCount")

		simplified := drawRecording(t, 300).Points.Simplify(maxPointCount)

		require.LessOrEqual(t, len(simplified), maxPointCount)
		require.NoError(t, simplified.Validate())
	})
}

func TestCompactPreservesSegmentTotals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		recording := drawRecording(t, 3000)

		actual := recording.Points.Compact(recording.Segments).SplitSegments(recording.Segments)

		for index, expected := range recording.SplitSegments() {
			require.InDelta(t, expected.DistanceM, actual[index].DistanceM, 0)
			require.InDelta(t, expected.MovingTimeS, actual[index].MovingTimeS, 0)
		}
	})
}

func TestCompactKeepsBothNeighborsOfEverySplit(t *testing.T) {
	findNeighbors := func(points track.Track, distanceM float64) track.Track {
		index := slices.IndexFunc(points, func(point track.Point) bool { return point.DistanceM >= distanceM })
		return points[index-1 : index+1]
	}
	rapid.Check(t, func(t *rapid.T) {
		recording := drawRecording(t, 3000)
		splitLengthM := rapid.SampledFrom([]float64{1000, 1609.34}).Draw(t, "splitLengthM")

		compacted := recording.Points.Compact(recording.Segments)

		for distanceM := splitLengthM; distanceM <= recording.Points.Last().DistanceM; distanceM += splitLengthM {
			require.Equal(t, findNeighbors(recording.Points, distanceM), findNeighbors(compacted, distanceM))
		}
	})
}

func TestCompactShrinksLongTrack(t *testing.T) {
	recording := tracktest.Run(42_195, 4*3600)

	assert.Less(t, len(recording.Points.Compact(recording.Segments)), len(recording.Points)/10)
}
