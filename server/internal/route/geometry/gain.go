package geometry

import "math"

const gainHysteresisM = 3

// gainCounter sums climbs. A climb or descent starts with a change of gainHysteresisM, and then
// counts to its end.
type gainCounter struct {
	gainM         float64
	referenceAltM *float64
	lastChangeM   float64
}

func (c *gainCounter) addAltitude(altM float64) {
	if c.referenceAltM == nil {
		c.referenceAltM = &altM
	}
	changeM := altM - *c.referenceAltM
	continuesSlope := changeM*c.lastChangeM > 0
	if continuesSlope || math.Abs(changeM) >= gainHysteresisM {
		c.gainM += max(0, changeM)
		c.referenceAltM, c.lastChangeM = &altM, changeM
	}
}
