package track_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestIsPlausible(t *testing.T) {
	editRun := func(editPoint func(index int, point *track.Point)) *tracktest.Builder {
		recording := tracktest.Run(3000, 900)
		for index := range recording.Points {
			editPoint(index, &recording.Points[index])
		}
		return recording
	}

	testCases := map[string]struct {
		recording *tracktest.Builder
		expected  bool
	}{
		"world record 5K":            {tracktest.Run(5000, 755), true},
		"sprint":                     {tracktest.Run(400, 44), true},
		"alpine descent":             {tracktest.Start(track.ModeRide).Move(15_000, 700), true},
		"train ride during a pause":  {tracktest.Run(1000, 300).Pause(30_000, 600).Move(1000, 300), true},
		"ride after a mode switch":   {tracktest.Run(1000, 300).SwitchMode(track.ModeRide).Move(6000, 500), true},
		"drive home after a run":     {tracktest.Run(10_000, 3000).Move(3000, 220), false},
		"ride recorded as a run":     {tracktest.Run(10_000, 1250), false},
		"highway recorded as a ride": {tracktest.Start(track.ModeRide).Move(10_000, 310), false},
		"inflated distance":          {editRun(func(_ int, point *track.Point) { point.DistanceM *= 1.5 }), false},
		"deflated moving time":       {editRun(func(_ int, point *track.Point) { point.MovingTimeS /= 5 }), false},
		"moving time above elapsed":  {editRun(func(_ int, point *track.Point) { point.MovingTimeS *= 2 }), false},
		"position jump": {
			editRun(func(index int, point *track.Point) { point.Lat += float64(index/200) * 0.01 }), false,
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.recording.Points.IsPlausible(testCase.recording.SplitSegments()))
		})
	}
}

func TestHumanRecordingsAreValidAndPlausible(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		recording := drawRecording(t, 600)

		require.NoError(t, recording.Points.Validate())
		require.NoError(t, track.ValidateSegments(recording.Segments))
		require.True(t, recording.Points.IsPlausible(recording.SplitSegments()))
	})
}
