package track_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestSegmentTotalsSumToTrackTotals(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		recording := drawRecording(t, 100)

		var distanceM, movingTimeS float64
		for _, segment := range recording.SplitSegments() {
			distanceM += segment.DistanceM
			movingTimeS += segment.MovingTimeS
		}

		require.InDelta(t, recording.Points.Last().DistanceM, distanceM, 1e-6)
		require.InDelta(t, recording.Points.Last().MovingTimeS, movingTimeS, 1e-6)
	})
}

func TestSplitSegmentsMergesConsecutiveSegmentsOfOneMode(t *testing.T) {
	segments := tracktest.Run(1000, 300).SwitchMode(track.ModeRun).Move(500, 150).SplitSegments()

	require.Len(t, segments, 1)
	assert.Equal(t, track.Segment{Mode: track.ModeRun, EndS: 450}, segments[0].Segment)
}

func TestSplitSegmentsInterpolatesSwitchBetweenPoints(t *testing.T) {
	points := tracktest.Start(track.ModeRun).SetInterval(100).Move(600, 200).Points

	segments := points.SplitSegments([]track.Segment{
		{Mode: track.ModeRun, EndS: 150},
		{Mode: track.ModeWalk, StartS: 150, EndS: 200},
	})

	assert.InDelta(t, 450, segments[0].DistanceM, 1e-9)
}

func TestSelectSportUsesMovingTimeInsteadOfDistance(t *testing.T) {
	recording := tracktest.Start(track.ModeRide).Move(5000, 600).Move(0, 900).SwitchMode(track.ModeRun).Move(2000, 700)

	assert.Equal(t, track.ModeRun, track.SelectSport(recording.SplitSegments()))
}

func TestSelectSportOfEmptyTrackIsFirstMode(t *testing.T) {
	segments := track.Track{}.SplitSegments([]track.Segment{
		{Mode: track.ModeWalk, EndS: 5},
		{Mode: track.ModeRun, StartS: 5, EndS: 60},
	})

	assert.Equal(t, track.ModeWalk, track.SelectSport(segments))
}

func TestTrimSegmentsDropsLaterSegments(t *testing.T) {
	recording := tracktest.Run(1000, 300).SwitchMode(track.ModeWalk).Move(200, 150)

	assert.Equal(t, []track.Segment{{Mode: track.ModeRun, EndS: 200}}, track.TrimSegments(recording.Segments, 200))
}
