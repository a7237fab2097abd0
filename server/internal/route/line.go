package route

import "paceflock/server/internal/track"

// DecodeLine returns the points of a view from Get, with their altitudes.
func (v *View) DecodeLine() (track.Track, error) {
	return decodeGeometry(v.RouteGeometry)
}
