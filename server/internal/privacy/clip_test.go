package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/privacy/privacytest"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

func newHomeCircle() *model.Circle {
	return &model.Circle{Lat: privacytest.HomeLat, Lng: privacytest.HomeLng, RadiusM: 600}
}

func TestPositionIsHiddenOnlyInsideCircle(t *testing.T) {
	for bearingDegrees := 0.0; bearingDegrees < 360; bearingDegrees += 30 {
		inside := tracktest.Start(track.ModeRun).SetBearing(bearingDegrees).Move(600, 2).Points.Last()
		outside := tracktest.Start(track.ModeRun).SetBearing(bearingDegrees).Move(610, 2).Points.Last()

		assert.True(t, privacy.IsHidden(newHomeCircle(), inside.Lat, inside.Lng))
		assert.False(t, privacy.IsHidden(newHomeCircle(), outside.Lat, outside.Lng))
	}
}

func TestNoPositionIsHiddenWithoutZone(t *testing.T) {
	assert.False(t, privacy.IsHidden(nil, privacytest.HomeLat, privacytest.HomeLng))
}

func TestLongestVisibleLineStartsFromZero(t *testing.T) {
	recording := tracktest.Run(1000, 300).SetBearing(180).Move(4000, 1200)

	line := privacy.FindLongestVisibleLine(recording.Points, newHomeCircle())

	assert.Zero(t, line[0].DistanceM)
	assert.Zero(t, line[0].TimeMs)
	assert.InDelta(t, 2400, line.Last().DistanceM, 10)
	assert.Len(t, line.SplitLines(), 1)
}

func TestLongestVisibleLineIsEmptyInsideCircle(t *testing.T) {
	assert.Empty(t, privacy.FindLongestVisibleLine(tracktest.Run(500, 150).Points, newHomeCircle()))
}

func TestEncodedVisibleLineDoesNotTouchCircle(t *testing.T) {
	for bearingDegrees := 0.0; bearingDegrees < 360; bearingDegrees++ {
		recording := tracktest.Start(track.ModeRun).SetBearing(bearingDegrees).SetInterval(100).Move(1000, 300)
		line := privacy.FindLongestVisibleLine(recording.Points, newHomeCircle())

		decoded, err := privacy.DecodePolylines(line.EncodePolylines()...)

		require.NoError(t, err)
		require.NotEmpty(t, decoded)
		require.False(t, privacy.TouchesCircle(decoded, newHomeCircle()))
	}
}

func TestPauseAcrossCircleDoesNotTouchIt(t *testing.T) {
	recording := tracktest.Run(2000, 600).SetBearing(180).Move(1000, 300).Pause(2000, 60).Move(1000, 300)

	assert.False(t, privacy.TouchesCircle(recording.Points[300:], newHomeCircle()))
}
