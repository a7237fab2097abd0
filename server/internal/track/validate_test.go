package track_test

import (
	"encoding/json"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func TestBatchValidateNamesInvalidField(t *testing.T) {
	testCases := map[string]struct {
		editBatch     func(batch *track.Batch)
		expectedField string
	}{
		"no points":              {func(b *track.Batch) { *b = track.Batch{} }, "t"},
		"501 points":             {func(b *track.Batch) { *b = track.NewBatch(tracktest.Run(3000, 1000).Points) }, "t"},
		"negative time":          {func(b *track.Batch) { b.TimeMs[0] = -1 }, "t"},
		"repeated time":          {func(b *track.Batch) { b.TimeMs[2] = b.TimeMs[1] }, "t"},
		"time beyond 7 days":     {func(b *track.Batch) { b.TimeMs[3] = track.MaxDuration.Milliseconds() + 1 }, "t"},
		"short column":           {func(b *track.Batch) { b.AltM = b.AltM[1:] }, "altM"},
		"latitude out of range":  {func(b *track.Batch) { b.Lat[1] = 91 }, "lat"},
		"longitude is NaN":       {func(b *track.Batch) { b.Lng[1] = math.NaN() }, "lng"},
		"negative accuracy":      {func(b *track.Batch) { b.AccuracyM[1] = new(-1.0) }, "accuracyM"},
		"decreasing distance":    {func(b *track.Batch) { b.DistanceM[2] = 0 }, "distanceM"},
		"decreasing moving time": {func(b *track.Batch) { b.MovingTimeS[2] = 0 }, "movingTimeS"},
		"infinite gain":          {func(b *track.Batch) { b.ElevGainM[3] = math.Inf(1) }, "elevGainM"},
		"line start past end":    {func(b *track.Batch) { b.LineStartIndexes = []int{4} }, "lineStartIndexes"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			batch := track.NewBatch(tracktest.Run(18, 6).Points)
			testCase.editBatch(&batch)

			var validationError *track.ValidationError
			require.ErrorAs(t, batch.Validate(), &validationError)
			assert.Equal(t, testCase.expectedField, validationError.Field)
		})
	}
}

func TestValidateSegmentsRejectsMalformedSegments(t *testing.T) {
	testCases := map[string][]track.Segment{
		"none":             nil,
		"unknown mode":     {{Mode: "swim", EndS: 10}},
		"end before start": {{Mode: track.ModeRun, StartS: 10, EndS: 5}},
		"overlap":          {{Mode: track.ModeRun, EndS: 10}, {Mode: track.ModeWalk, StartS: 5, EndS: 20}},
		"beyond 7 days":    {{Mode: track.ModeRun, EndS: track.MaxDuration.Seconds() + 1}},
	}
	for name, segments := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, track.ValidateSegments(segments))
		})
	}
}

func TestBatchRoundTripPreservesPoints(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		points := drawRecording(t, 50).Points

		require.Equal(t, points, track.NewBatch(points).ToTrack())
	})
}

// FuzzBatchValidate checks that whatever the validator accepts is safe input
// for every computation of the package.
func FuzzBatchValidate(f *testing.F) {
	for _, recording := range []*tracktest.Builder{
		tracktest.Start(track.ModeRun),
		tracktest.Run(12, 4).Pause(100, 10).Move(0, 4),
		tracktest.Start(track.ModeRun).SetInterval(600).Move(6000, 1800).SetBearing(90).Move(900, 300),
	} {
		seed, err := json.Marshal(track.NewBatch(recording.Points))
		require.NoError(f, err)
		f.Add(seed, 3.0)
	}

	f.Fuzz(func(t *testing.T, encoded []byte, switchS float64) {
		var batch track.Batch
		segments := []track.Segment{
			{Mode: track.ModeRide, EndS: switchS},
			{Mode: track.ModeRun, StartS: switchS, EndS: switchS},
		}
		if json.Unmarshal(encoded, &batch) != nil || batch.Validate() != nil || track.ValidateSegments(segments) != nil {
			return
		}
		points := batch.ToTrack()
		segmentTracks := points.SplitSegments(segments)

		assert.NotPanics(t, func() { points.IsPlausible(segmentTracks) })
		require.NoError(t, points.Simplify(4).Validate())
		for _, effort := range track.FindBestEfforts(segmentTracks) {
			assert.GreaterOrEqual(t, effort.TimeS, 0.0)
			assert.LessOrEqual(t, effort.TimeS, points.Last().TimeS())
		}
	})
}
