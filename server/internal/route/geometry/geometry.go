// Package geometry turns a recording, or plain coordinates, into the one clean line of a route.
// It performs no I/O.
package geometry

import (
	"slices"

	"paceflock/server/internal/track"
)

const (
	// A route crosses a gap in a straight line up to the larger of these two lengths.
	bridgedGapM        = 200
	bridgedGapFraction = 0.01
	// maxRecordedSpacingM separates recorded coordinates from drawn ones, which have no spikes.
	maxRecordedSpacingM = 20

	profileIntervalCount = 200
	minProfileIntervalM  = 25
	maxPointCount        = 5000
)

// BuildFromRecording returns the longest connected part of a session's points, simplified and
// without spikes. It keeps the distance and gain that the phone measured, counted from zero.
func BuildFromRecording(points track.Track) track.Track {
	var longest track.Track
	for _, line := range joinLines(removeSpikes(points)) {
		if line.Last().DistanceM > longest.Last().DistanceM {
			longest = line
		}
	}
	return simplifyLine(longest)
}

// BuildFromCoordinates is BuildFromRecording for one line that has only Lat, Lng and optional AltM.
func BuildFromCoordinates(coordinates track.Track) track.Track {
	points := measureCoordinates(coordinates)
	// The points are one second apart, so their speed equals their spacing.
	if measureMedianSpeed(points) > maxRecordedSpacingM {
		return simplifyLine(points)
	}
	return BuildFromRecording(points)
}

func measureCoordinates(coordinates track.Track) track.Track {
	points := slices.Clone(coordinates)
	var counter gainCounter
	for index := range points {
		point := &points[index]
		if index > 0 {
			previous := points[index-1]
			point.TimeMs = previous.TimeMs + 1000
			point.DistanceM = previous.DistanceM + track.MeasureDistanceM(previous, *point)
		}
		if point.AltM != nil {
			counter.addAltitude(*point.AltM)
		}
		point.ElevGainM = counter.gainM
	}
	return points
}

// joinLines connects lines across short gaps. Each result counts distance and gain from zero.
func joinLines(points track.Track) []track.Track {
	maxGapM := max(bridgedGapM, points.Last().DistanceM*bridgedGapFraction)
	var lines []track.Track
	for index, point := range points {
		previous := points[max(index-1, 0)]
		stepM, climbM := point.DistanceM-previous.DistanceM, point.ElevGainM-previous.ElevGainM
		if point.StartsLine {
			stepM, climbM = track.MeasureDistanceM(previous, point), 0
		}
		joined := track.Point{Lat: point.Lat, Lng: point.Lng, AltM: point.AltM}
		if index == 0 || (point.StartsLine && stepM > maxGapM) {
			lines = append(lines, track.Track{joined})
			continue
		}
		line := &lines[len(lines)-1]
		joined.DistanceM, joined.ElevGainM = line.Last().DistanceM+stepM, line.Last().ElevGainM+climbM
		*line = append(*line, joined)
	}
	return lines
}

// simplifyLine works on short intervals, whose ends keep the elevation profile of a straight road.
func simplifyLine(line track.Track) track.Track {
	if len(line) < 2 {
		return line
	}
	intervalM := max(minProfileIntervalM, line.Last().DistanceM/profileIntervalCount)
	simplified := track.Track{line[0]}
	startIndex := 0
	for index := 1; index < len(line); index++ {
		if index < len(line)-1 && line[index].DistanceM-line[startIndex].DistanceM < intervalM {
			continue
		}
		if vertices := line[startIndex : index+1].Simplify(maxPointCount); len(vertices) > 2 {
			simplified = append(simplified, vertices[1:len(vertices)-1]...)
		}
		simplified, startIndex = append(simplified, line[index]), index
	}
	if len(simplified) > maxPointCount {
		return simplified.Simplify(maxPointCount)
	}
	return simplified
}
