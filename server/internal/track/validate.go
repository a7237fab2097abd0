package track

import (
	"fmt"
	"time"
)

// Size limits of one session.
const (
	MaxBatchPointCount = 500
	MaxPointCount      = 200_000
	MaxBatchCount      = MaxPointCount / MaxBatchPointCount
	MaxDurationDays    = 7
	MaxDuration        = MaxDurationDays * 24 * time.Hour
)

// maxMagnitude exceeds every real measurement and keeps sums of them finite.
const maxMagnitude = 1e8

// ValidationError reports a malformed track. Field is the name in the API.
// Reason never contains a coordinate, so the error is safe to log.
type ValidationError struct {
	Field  string
	Reason string
}

func (e *ValidationError) Error() string {
	return e.Field + " " + e.Reason
}

func newValidationError(field, format string, args ...any) error {
	return &ValidationError{Field: field, Reason: fmt.Sprintf(format, args...)}
}

// Validate checks the batch's shape, then its points as Track.Validate does.
func (b Batch) Validate() error {
	pointCount := len(b.TimeMs)
	if pointCount == 0 || pointCount > MaxBatchPointCount {
		return newValidationError("t", "must have 1 to %d items, got %d", MaxBatchPointCount, pointCount)
	}
	columns := []struct {
		field     string
		itemCount int
	}{
		{"lat", len(b.Lat)},
		{"lng", len(b.Lng)},
		{"altM", len(b.AltM)},
		{"accuracyM", len(b.AccuracyM)},
		{"distanceM", len(b.DistanceM)},
		{"movingTimeS", len(b.MovingTimeS)},
		{"elevGainM", len(b.ElevGainM)},
	}
	for _, column := range columns {
		if column.itemCount != pointCount {
			return newValidationError(column.field, "must have %d items like t, got %d", pointCount, column.itemCount)
		}
	}
	for _, index := range b.LineStartIndexes {
		if index < 0 || index >= pointCount {
			return newValidationError("lineStartIndexes", "must be between 0 and %d, got %d", pointCount-1, index)
		}
	}
	return b.ToTrack().Validate()
}

// Validate checks that every value is in range, that time increases and that
// no cumulative value decreases. The other functions of this package rely on it.
func (t Track) Validate() error {
	previous := Point{TimeMs: -1}
	for index, point := range t {
		if err := validatePoint(point, previous, index); err != nil {
			return err
		}
		previous = point
	}
	return nil
}

func validatePoint(point, previous Point, index int) error {
	const cumulativeReason = "must be non-decreasing from 0 to %.0f, got %g at index %d"
	switch {
	case point.TimeMs <= previous.TimeMs:
		return newValidationError("t", "must be non-negative and increasing, got %d at index %d", point.TimeMs, index)
	case point.TimeMs > MaxDuration.Milliseconds():
		return newValidationError("t", "exceeds the limit of %d days at index %d", MaxDurationDays, index)
	case !isInRange(point.Lat, -90, 90):
		return newValidationError("lat", "must be between -90 and 90 at index %d", index)
	case !isInRange(point.Lng, -180, 180):
		return newValidationError("lng", "must be between -180 and 180 at index %d", index)
	case point.AltM != nil && !isInRange(*point.AltM, -maxMagnitude, maxMagnitude):
		return newValidationError("altM", "must be within %.0f of 0 at index %d", maxMagnitude, index)
	case point.AccuracyM != nil && !isInRange(*point.AccuracyM, 0, maxMagnitude):
		return newValidationError("accuracyM", "must be between 0 and %.0f at index %d", maxMagnitude, index)
	case !isInRange(point.DistanceM, previous.DistanceM, maxMagnitude):
		return newValidationError("distanceM", cumulativeReason, maxMagnitude, point.DistanceM, index)
	case !isInRange(point.MovingTimeS, previous.MovingTimeS, maxMagnitude):
		return newValidationError("movingTimeS", cumulativeReason, maxMagnitude, point.MovingTimeS, index)
	case !isInRange(point.ElevGainM, previous.ElevGainM, maxMagnitude):
		return newValidationError("elevGainM", cumulativeReason, maxMagnitude, point.ElevGainM, index)
	}
	return nil
}

// ValidateSegments checks that there is a segment, that each has a known mode,
// and that they are in time order without overlap.
func ValidateSegments(segments []Segment) error {
	if len(segments) == 0 {
		return newValidationError("segments", "must have at least 1 item")
	}
	previousEndS := 0.0
	for index, segment := range segments {
		switch {
		case !segment.Mode.isValid():
			return newValidationError("segments", "has unknown mode %q at index %d", segment.Mode, index)
		case segment.EndS > MaxDuration.Seconds():
			return newValidationError("segments", "exceeds the limit of %d days at index %d", MaxDurationDays, index)
		case !isInRange(segment.StartS, previousEndS, segment.EndS):
			return newValidationError("segments", "must have startS between the previous endS and its own at index %d", index)
		}
		previousEndS = segment.EndS
	}
	return nil
}

// isInRange is false for NaN.
func isInRange(value, minimum, maximum float64) bool {
	return value >= minimum && value <= maximum
}
