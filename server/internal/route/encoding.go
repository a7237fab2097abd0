package route

import (
	"math"

	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/track"
)

// encodeGeometry requires one connected line that is not empty.
func encodeGeometry(line track.Track) model.RouteGeometry {
	var profile model.RouteProfile
	for _, point := range line {
		var altM *float64
		if point.AltM != nil {
			altM = new(roundToTenths(*point.AltM))
		}
		profile.AltM = append(profile.AltM, altM)
		profile.DistanceM = append(profile.DistanceM, roundToTenths(point.DistanceM))
		profile.ElevGainM = append(profile.ElevGainM, roundToTenths(point.ElevGainM))
	}
	return model.RouteGeometry{
		Polyline:  line.EncodePolylines()[0],
		Profile:   profile,
		DistanceM: roundToTenths(line.Last().DistanceM),
		ElevGainM: roundToTenths(line.Last().ElevGainM),
	}
}

func decodeGeometry(stored model.RouteGeometry) (track.Track, error) {
	line, err := privacy.DecodePolylines(stored.Polyline)
	if err != nil {
		return nil, err
	}
	for index := range line {
		line[index].AltM = stored.Profile.AltM[index]
		line[index].DistanceM = stored.Profile.DistanceM[index]
		line[index].ElevGainM = stored.Profile.ElevGainM[index]
	}
	return line, nil
}

func roundToTenths(value float64) float64 {
	return math.Round(value*10) / 10
}
