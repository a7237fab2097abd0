// Package session stores uploaded recordings and derives their totals, ranks
// and best efforts.
package session

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// Service holds the rules and queries of sessions.
type Service struct {
	db    *gorm.DB
	hooks []Hook
}

// NewService returns a Service with no hooks.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// transact runs operation in a transaction that holds the user's row lock, so
// that duplicate detection and hooks see one change of a user at a time.
func (s *Service) transact(ctx context.Context, userID uuid.UUID, operation func(tx *gorm.DB) error) error {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		return operation(tx)
	})
}

// FindOwned returns the user's session with its segments, or a not-found error.
// The ID of an upload that was merged resolves to the session that holds its
// effort, so callers must continue with the returned session's ID.
func FindOwned(db *gorm.DB, userID, id uuid.UUID) (*model.Session, error) {
	var session model.Session
	err := db.Scopes(PreloadSegments).
		Where("id = (SELECT session_id FROM session_uploads WHERE id = ? AND user_id = ?)", id, userID).
		Take(&session).Error
	if err != nil {
		return nil, database.WrapFindError(err, "session")
	}
	return &session, nil
}

// PreloadSegments is a scope that loads Session.Segments in time order.
func PreloadSegments(db *gorm.DB) *gorm.DB {
	return db.Preload("Segments", func(db *gorm.DB) *gorm.DB { return db.Order("index") })
}

// ToTrackSegments converts stored segments for use with package track.
func ToTrackSegments(rows []model.SessionSegment) []track.Segment {
	segments := make([]track.Segment, len(rows))
	for index, row := range rows {
		segments[index] = track.Segment{Mode: row.Mode, StartS: row.StartS, EndS: row.EndS}
	}
	return segments
}

func toAppError(err error) error {
	if validationError, ok := errors.AsType[*track.ValidationError](err); ok {
		return apperror.Invalid(validationError.Field, validationError.Reason)
	}
	return err
}
