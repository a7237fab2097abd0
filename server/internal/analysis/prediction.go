package analysis

import (
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/track"
)

// The app's text and docs/premium.md state these values.
const (
	recentDayCount = 90
	riegelExponent = 1.06
	// maxReliableRatio admits the next standard distance, which is up to 2.11 times as long.
	maxReliableRatio = 2.5
)

// Prediction is a race time that Riegel's formula derives from Basis.
type Prediction struct {
	DistanceKey track.DistanceKey
	TimeS       float64
	// IsRough is true when the race is much longer than every recent effort.
	IsRough bool
	Basis   Effort
}

// listRecentBests returns the fastest recent run at each standard distance.
func listRecentBests(db *gorm.DB, userID uuid.UUID, today time.Time) ([]Effort, error) {
	var efforts []Effort
	err := db.Raw(`
		SELECT DISTINCT ON (distance_key) distance_key, time_s, session_id, local_date
		FROM sessions
		JOIN best_efforts effort ON effort.session_id = sessions.id AND effort.sport = 'run'
		WHERE sessions.user_id = ? AND local_date > ?
		ORDER BY distance_key, time_s, local_date DESC`, userID, today.AddDate(0, 0, -recentDayCount)).Scan(&efforts).Error
	if err != nil {
		return nil, fmt.Errorf("list recent bests: %w", err)
	}
	return efforts, nil
}

// predictRaces keeps the fastest prediction for each race. Most efforts come from easy training
// runs, so an average would understate what the athlete can do.
func predictRaces(efforts []Effort) []Prediction {
	if len(efforts) == 0 {
		return nil
	}
	races := track.ListStandardDistances()
	distanceMByKey := make(map[track.DistanceKey]float64, len(races))
	for _, race := range races {
		distanceMByKey[race.Key] = race.DistanceM
	}

	predictions := make([]Prediction, len(races))
	for index, race := range races {
		prediction := Prediction{DistanceKey: race.Key, TimeS: math.Inf(1), IsRough: true}
		for _, effort := range efforts {
			ratio := race.DistanceM / distanceMByKey[effort.DistanceKey]
			if timeS := effort.TimeS * math.Pow(ratio, riegelExponent); timeS < prediction.TimeS {
				prediction.TimeS, prediction.Basis = timeS, effort
			}
			if ratio <= maxReliableRatio {
				prediction.IsRough = false
			}
		}
		predictions[index] = prediction
	}
	return predictions
}
