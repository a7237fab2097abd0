package track_test

import (
	"flag"
	"log"
	"testing"

	"pgregory.net/rapid"

	"paceflock/server/internal/track"
	"paceflock/server/internal/track/tracktest"
)

// TestMain fixes the seed of the property tests; -rapid.seed overrides it.
func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "1"); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

// drawRecording generates a humanly possible recording with turns, standstills,
// pauses and mode switches.
func drawRecording(t *rapid.T, maxMoveDurationS int) *tracktest.Builder {
	modes := rapid.SampledFrom([]track.Mode{track.ModeRun, track.ModeWalk, track.ModeRide})
	recording := tracktest.StartAt(
		modes.Draw(t, "mode"),
		rapid.Float64Range(-80, 80).Draw(t, "lat"),
		rapid.SampledFrom([]float64{-105, 0, 179.999}).Draw(t, "lng"),
	)
	for range rapid.IntRange(1, 8).Draw(t, "moveCount") {
		durationS := float64(rapid.IntRange(maxMoveDurationS/10, maxMoveDurationS).Draw(t, "durationS"))
		recording.
			SetBearing(float64(rapid.IntRange(0, 359).Draw(t, "bearingDegrees"))).
			SetInterval(float64(rapid.IntRange(1, 7).Draw(t, "intervalS"))).
			Move(float64(rapid.IntRange(0, 6).Draw(t, "speedMPS"))*durationS, durationS)
		if rapid.Bool().Draw(t, "hasPause") {
			recording.Pause(500, 30)
		}
		if rapid.Bool().Draw(t, "hasModeSwitch") {
			recording.SwitchMode(modes.Draw(t, "mode"))
		}
	}
	return recording
}
