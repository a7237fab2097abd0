package matching

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"paceflock/server/internal/track"
)

const (
	minCheckpointSpacingM = 20
	maxCheckpointCount    = 201
)

// BuildCheckpoints returns evenly spaced coordinates from the first point of line to its last.
// Their DistanceM is measured along line, which must have a positive length.
func BuildCheckpoints(line track.Track) track.Track {
	measured := make(track.Track, len(line))
	for index, point := range line {
		measured[index] = track.Point{Lat: point.Lat, Lng: point.Lng}
		if index > 0 {
			measured[index].DistanceM = measured[index-1].DistanceM + track.MeasureDistanceM(line[index-1], point)
		}
	}
	lengthM := measured.Last().DistanceM
	intervalCount := min(max(int(lengthM/minCheckpointSpacingM), 1), maxCheckpointCount-1)

	checkpoints := make(track.Track, 0, intervalCount+1)
	toIndex := 1
	for index := range intervalCount {
		distanceM := lengthM * float64(index) / float64(intervalCount)
		for measured[toIndex].DistanceM <= distanceM {
			toIndex++
		}
		from, to := measured[toIndex-1], measured[toIndex]
		checkpoints = append(checkpoints, interpolatePoint(from, to, (distanceM-from.DistanceM)/(to.DistanceM-from.DistanceM)))
	}
	return append(checkpoints, measured.Last())
}

func interpolatePoint(from, to track.Point, fraction float64) track.Point {
	return track.Point{
		TimeMs:      from.TimeMs + int64(float64(to.TimeMs-from.TimeMs)*fraction),
		Lat:         from.Lat + (to.Lat-from.Lat)*fraction,
		Lng:         math.Remainder(from.Lng+math.Remainder(to.Lng-from.Lng, 360)*fraction, 360),
		DistanceM:   from.DistanceM + (to.DistanceM-from.DistanceM)*fraction,
		MovingTimeS: from.MovingTimeS + (to.MovingTimeS-from.MovingTimeS)*fraction,
	}
}

// checkpointGrid is a spatial index of projected checkpoints.
type checkpointGrid struct {
	positions []orb.Point
	// indexesByCell lists, in ascending order, the checkpoints within ToleranceM of each cell.
	indexesByCell map[cell][]int
}

type cell struct{ column, row int32 }

func findCell(x, y float64) cell {
	const sizeM = 2 * ToleranceM
	return cell{int32(math.Floor(x / sizeM)), int32(math.Floor(y / sizeM))}
}

func newCheckpointGrid(checkpoints track.Track, projection projection) *checkpointGrid {
	grid := &checkpointGrid{indexesByCell: make(map[cell][]int, 4*len(checkpoints))}
	for index, checkpoint := range checkpoints {
		position := projection.projectPoint(checkpoint)
		grid.positions = append(grid.positions, position)
		first := findCell(position.X()-ToleranceM, position.Y()-ToleranceM)
		for _, offset := range []cell{{0, 0}, {0, 1}, {1, 0}, {1, 1}} {
			key := cell{first.column + offset.column, first.row + offset.row}
			grid.indexesByCell[key] = append(grid.indexesByCell[key], index)
		}
	}
	return grid
}

// visitNear calls visit with the index of each checkpoint within ToleranceM, in ascending order.
func (g *checkpointGrid) visitNear(position orb.Point, visit func(index int)) {
	for _, index := range g.indexesByCell[findCell(position.X(), position.Y())] {
		if planar.DistanceSquared(position, g.positions[index]) <= ToleranceM*ToleranceM {
			visit(index)
		}
	}
}
