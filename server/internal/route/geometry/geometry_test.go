package geometry_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"paceflock/server/internal/route/geometry"
	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// buildSpikedRun returns 2 km due north, with pointCount points 150 m to the east halfway.
func buildSpikedRun(pointCount int) track.Track {
	points := tracktest.Run(2000, 600).Points
	for index := 150; index < len(points); index++ {
		points[index].DistanceM += 150
		if index < 150+pointCount {
			points[index].Lng += 0.00175
		} else {
			points[index].DistanceM += 150
		}
	}
	return points
}

func listCoordinates(points track.Track) track.Track {
	coordinates := make(track.Track, len(points))
	for index, point := range points {
		coordinates[index] = track.Point{Lat: point.Lat, Lng: point.Lng}
	}
	return coordinates
}

func TestSpikeIsRemovedWithItsDistance(t *testing.T) {
	lines := map[string]track.Track{
		"one point":     geometry.BuildFromRecording(buildSpikedRun(1)),
		"three points":  geometry.BuildFromRecording(buildSpikedRun(3)),
		"without times": geometry.BuildFromCoordinates(listCoordinates(buildSpikedRun(1))),
	}
	for name, line := range lines {
		t.Run(name, func(t *testing.T) {
			require.InDelta(t, 2000, line.Last().DistanceM, 1)
			for _, point := range line {
				require.InDelta(t, -105, point.Lng, 1e-6)
			}
		})
	}
}

func TestTurnaroundIsNoSpike(t *testing.T) {
	points := tracktest.Start(track.ModeRun).SetInterval(30).Move(1000, 300).SetBearing(179).Move(1000, 300).Points

	require.InDelta(t, 2000, geometry.BuildFromRecording(points).Last().DistanceM, 1)
	require.InDelta(t, 2000, geometry.BuildFromCoordinates(listCoordinates(points)).Last().DistanceM, 1)
}

func TestShortPauseIsBridged(t *testing.T) {
	line := geometry.BuildFromRecording(tracktest.Run(1000, 300).Pause(50, 60).Move(1000, 300).Points)

	require.Len(t, line.SplitLines(), 1)
	require.InDelta(t, 2050, line.Last().DistanceM, 1)
}

func TestLongRideBridgesALongerGap(t *testing.T) {
	points := tracktest.Start(track.ModeRide).Move(30_000, 4000).Pause(450, 1200).Move(50_000, 7000).Points

	require.InDelta(t, 80_450, geometry.BuildFromRecording(points).Last().DistanceM, 1)
}

func TestLongPauseKeepsTheLongerPart(t *testing.T) {
	points := tracktest.Run(1000, 300).Pause(2000, 600).Move(1500, 450).Points

	line := geometry.BuildFromRecording(points)

	require.InDelta(t, 1500, line.Last().DistanceM, 1)
	require.InDelta(t, 3000, track.MeasureDistanceM(points[0], line[0]), 1)
}

func TestWrongFirstFixIsDropped(t *testing.T) {
	points := tracktest.Start(track.ModeRun).Pause(5000, 10).Move(1000, 300).Points
	points[1].StartsLine = false

	require.Equal(t, points[1].Lat, geometry.BuildFromRecording(points)[0].Lat)
}

func TestStraightRoadKeepsItsHill(t *testing.T) {
	coordinates := listCoordinates(tracktest.Run(2000, 600).Points)
	for index := range coordinates {
		coordinates[index].AltM = new(float64(min(index, 300-index)))
	}

	line := geometry.BuildFromCoordinates(coordinates)

	require.InDelta(t, 150, line.Last().ElevGainM, 3)
	require.InDelta(t, 150, *line[len(line)/2].AltM, 5)
}

func TestClimbCountsToItsTop(t *testing.T) {
	coordinates := listCoordinates(tracktest.Run(2000, 600).Points)
	for index := range coordinates {
		coordinates[index].AltM = new(float64(min(index, 5)))
	}

	require.InDelta(t, 5, geometry.BuildFromCoordinates(coordinates).Last().ElevGainM, 0.01)
}

func TestAltitudeNoiseAddsNoGain(t *testing.T) {
	coordinates := listCoordinates(tracktest.Run(2000, 600).Points)
	for index := range coordinates {
		coordinates[index].AltM = new(float64(100 + index%2*2))
	}

	require.Zero(t, geometry.BuildFromCoordinates(coordinates).Last().ElevGainM)
}
