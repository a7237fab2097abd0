// Package route stores routes, decides who sees which part of them, and keeps their leaderboards.
package route

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/session"
)

// Service holds the rules and queries of routes.
type Service struct {
	db            *gorm.DB
	sessions      *session.Service
	notifications *notification.Service
	accessRules   []AccessRule
}

// NewService returns a Service with no further access rules.
func NewService(db *gorm.DB, sessions *session.Service, notifications *notification.Service) *Service {
	return &Service{db: db, sessions: sessions, notifications: notifications}
}

// transact runs operation in a transaction that holds the user's row lock. That serializes it with
// the user's other saves, and with changes to their sessions and their privacy zone.
func (s *Service) transact(ctx context.Context, userID uuid.UUID, operation func(*gorm.DB, *model.User) error) error {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		user, err := database.LockActiveUser(tx, userID)
		if err != nil {
			return err
		}
		return operation(tx, user)
	})
}

func formatPath(routeID uuid.UUID) string {
	return "routes/" + routeID.String()
}
