package session

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/model"
)

// Period is enough of a session to recognize a file that repeats it.
type Period struct {
	ID        uuid.UUID
	StartedAt time.Time
	EndedAt   time.Time
	DistanceM float64
}

// ListPeriods returns the period of each of the user's sessions.
func (s *Service) ListPeriods(ctx context.Context, userID uuid.UUID) ([]Period, error) {
	var periods []Period
	if err := s.db.WithContext(ctx).Model(&model.Session{}).Where("user_id = ?", userID).Find(&periods).Error; err != nil {
		return nil, fmt.Errorf("list session periods: %w", err)
	}
	return periods, nil
}
