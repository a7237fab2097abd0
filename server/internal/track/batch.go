package track

import "slices"

// Batch holds consecutive points as parallel arrays, the form in which they are
// uploaded and stored. The CBOR keys are a storage format: never reuse one.
type Batch struct {
	TimeMs           []int64    `cbor:"1,keyasint"`
	Lat              []float64  `cbor:"2,keyasint"`
	Lng              []float64  `cbor:"3,keyasint"`
	AltM             []*float64 `cbor:"4,keyasint"`
	AccuracyM        []*float64 `cbor:"5,keyasint"`
	DistanceM        []float64  `cbor:"6,keyasint"`
	MovingTimeS      []float64  `cbor:"7,keyasint"`
	ElevGainM        []float64  `cbor:"8,keyasint"`
	LineStartIndexes []int      `cbor:"9,keyasint"`
}

// NewBatch converts points to parallel arrays, none of which is nil.
func NewBatch(points Track) Batch {
	pointCount := len(points)
	batch := Batch{
		TimeMs:           make([]int64, pointCount),
		Lat:              make([]float64, pointCount),
		Lng:              make([]float64, pointCount),
		AltM:             make([]*float64, pointCount),
		AccuracyM:        make([]*float64, pointCount),
		DistanceM:        make([]float64, pointCount),
		MovingTimeS:      make([]float64, pointCount),
		ElevGainM:        make([]float64, pointCount),
		LineStartIndexes: []int{},
	}
	for index, point := range points {
		batch.TimeMs[index] = point.TimeMs
		batch.Lat[index] = point.Lat
		batch.Lng[index] = point.Lng
		batch.AltM[index] = point.AltM
		batch.AccuracyM[index] = point.AccuracyM
		batch.DistanceM[index] = point.DistanceM
		batch.MovingTimeS[index] = point.MovingTimeS
		batch.ElevGainM[index] = point.ElevGainM
		if point.StartsLine {
			batch.LineStartIndexes = append(batch.LineStartIndexes, index)
		}
	}
	return batch
}

// ToTrack converts a batch that has passed Validate to points.
func (b Batch) ToTrack() Track {
	points := make(Track, len(b.TimeMs))
	for index := range points {
		points[index] = Point{
			TimeMs:      b.TimeMs[index],
			Lat:         b.Lat[index],
			Lng:         b.Lng[index],
			AltM:        b.AltM[index],
			AccuracyM:   b.AccuracyM[index],
			DistanceM:   b.DistanceM[index],
			MovingTimeS: b.MovingTimeS[index],
			ElevGainM:   b.ElevGainM[index],
		}
	}
	for _, index := range b.LineStartIndexes {
		points[index].StartsLine = true
	}
	return points
}

// SplitBatches cuts the track into batches of at most MaxBatchPointCount points.
func (t Track) SplitBatches() []Batch {
	var batches []Batch
	for points := range slices.Chunk(t, MaxBatchPointCount) {
		batches = append(batches, NewBatch(points))
	}
	return batches
}
