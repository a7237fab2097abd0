package privacy

import "time"

// RoundStartTime returns startedAt with the precision that other users get for a clipped session.
func RoundStartTime(startedAt time.Time) time.Time {
	return startedAt.Truncate(startTimeStep)
}
