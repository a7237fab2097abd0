package geometry

import (
	"slices"

	"paceflock/server/internal/track"
)

// A jump is an edge of at least minJumpM at jumpSpeedRatio times the median speed. A spike is a
// jump that a second one undoes within maxSpikePointCount points.
const (
	minJumpM           = 25
	jumpSpeedRatio     = 4
	maxSpikePointCount = 5
	minSpikeDetour     = 2
)

// removeSpikes returns points without their spikes. The point after each one starts a line, as
// does a point that the phone re-anchored on, because the distance up to it is not its edge's length.
func removeSpikes(points track.Track) track.Track {
	jumpSpeedMPS := measureMedianSpeed(points) * jumpSpeedRatio
	kept := make(track.Track, 0, len(points))
	for index := 0; index < len(points); index++ {
		spikePointCount := countSpikePoints(points, index, jumpSpeedMPS)
		index += spikePointCount
		point := points[index]
		isReanchored := isJump(points, index, 0) && point.DistanceM == points[index-1].DistanceM
		point.StartsLine = point.StartsLine || spikePointCount > 0 || isReanchored
		kept = append(kept, point)
	}
	return kept
}

// countSpikePoints returns the number of points in the spike that begins at startIndex, or 0.
func countSpikePoints(points track.Track, startIndex int, jumpSpeedMPS float64) int {
	if !isJump(points, startIndex, jumpSpeedMPS) {
		return 0
	}
	origin := points[startIndex-1]
	outwardM := track.MeasureDistanceM(origin, points[startIndex])
	for index := startIndex + 1; index < min(len(points), startIndex+1+maxSpikePointCount); index++ {
		detourM := outwardM + track.MeasureDistanceM(points[index-1], points[index])
		directM := track.MeasureDistanceM(origin, points[index])
		// A return to the identical coordinate is a planned out-and-back; a receiver never repeats one.
		if isJump(points, index, jumpSpeedMPS) && directM > 0 && detourM > directM*minSpikeDetour {
			return index - startIndex
		}
	}
	return 0
}

// isJump examines the edge that ends at index.
func isJump(points track.Track, index int, jumpSpeedMPS float64) bool {
	if index == 0 || points[index].StartsLine {
		return false
	}
	from, to := points[index-1], points[index]
	return track.MeasureDistanceM(from, to) > max(minJumpM, jumpSpeedMPS*(to.TimeS()-from.TimeS()))
}

// measureMedianSpeed returns meters per second over the edges that add distance, or 0 without any.
func measureMedianSpeed(points track.Track) float64 {
	var speeds []float64
	for index := 1; index < len(points); index++ {
		from, to := points[index-1], points[index]
		if to.DistanceM > from.DistanceM {
			speeds = append(speeds, (to.DistanceM-from.DistanceM)/(to.TimeS()-from.TimeS()))
		}
	}
	if len(speeds) == 0 {
		return 0
	}
	slices.Sort(speeds)
	return speeds[len(speeds)/2]
}
