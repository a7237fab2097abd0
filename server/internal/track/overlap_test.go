package track_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestIsSameEffort(t *testing.T) {
	run := tracktest.Run(6000, 1800).Points

	testCases := map[string]struct {
		first, second track.Track
		offsetS       int64
		expected      bool
	}{
		"started seconds apart":   {run, run, 20, true},
		"one stopped early":       {run, tracktest.Run(1000, 300).Points, 0, true},
		"overlap of one minute":   {run, run, 1740, false},
		"no overlap":              {run, run, 7200, false},
		"another city":            {run, tracktest.StartAt(track.ModeRun, 48, 11).Move(6000, 1800).Points, 0, false},
		"one never had a fix":     {run, nil, 0, false},
		"one inside a long pause": {tracktest.Run(1000, 300).Pause(0, 7200).Move(1000, 300).Points, run, 600, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			offsetMs := testCase.offsetS * 1000

			assert.Equal(t, testCase.expected, track.IsSameEffort(testCase.first, testCase.second, offsetMs))
			assert.Equal(t, testCase.expected, track.IsSameEffort(testCase.second, testCase.first, -offsetMs))
		})
	}
}
