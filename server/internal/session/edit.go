package session

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// Update holds the fields to change; a nil field keeps its value.
type Update struct {
	Title      *string
	Sport      *track.Mode
	Visibility *model.SessionVisibility
}

// Update changes a session's title, sport or visibility.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, update Update) (*Summary, error) {
	return s.editSession(ctx, userID, id, func(tx *gorm.DB, session *model.Session) error {
		if update.Title != nil {
			session.Title = normalizeTitle(*update.Title)
			if err := saveColumns(tx, session, "title"); err != nil {
				return err
			}
		}
		if update.Sport != nil {
			if err := s.setSport(tx, session, *update.Sport); err != nil {
				return err
			}
		}
		if update.Visibility != nil {
			return s.SetVisibility(tx, session, *update.Visibility)
		}
		return nil
	})
}

func (s *Service) setSport(tx *gorm.DB, session *model.Session, sport track.Mode) error {
	if session.Sport == sport {
		return nil
	}
	if len(session.Segments) > 1 {
		return apperror.Conflict("session_mixed", "sport cannot be changed for a session with several segments")
	}
	points, err := LoadTrack(tx, session.ID)
	if err != nil {
		return err
	}
	segments := ToTrackSegments(session.Segments)
	segments[0].Mode = sport
	deriveResults(session, points, segments)
	return s.saveChangedTrack(tx, recording{session, points})
}

// SetVisibility changes a session's visibility in the caller's transaction and
// runs the hooks.
func (s *Service) SetVisibility(tx *gorm.DB, session *model.Session, visibility model.SessionVisibility) error {
	if session.Visibility == visibility {
		return nil
	}
	session.Visibility = visibility
	if err := saveColumns(tx, session, "visibility"); err != nil {
		return err
	}
	return s.runHooks(tx, Change{Kind: VisibilityChanged, Session: session})
}

// Trim permanently removes what was recorded after endedAt. A time at or after
// the session's end changes nothing, so a replay is harmless.
func (s *Service) Trim(ctx context.Context, userID, id uuid.UUID, endedAt time.Time) (*Summary, error) {
	return s.editSession(ctx, userID, id, func(tx *gorm.DB, session *model.Session) error {
		if !endedAt.Before(session.EndedAt) {
			return nil
		}
		points, err := LoadTrack(tx, session.ID)
		if err != nil {
			return err
		}
		trimmed := recording{session, points}
		trimmed.trimAfter(endedAt)
		if len(trimmed.points) < 2 {
			return apperror.Invalid("endedAt", "must keep at least 2 points")
		}
		return s.saveChangedTrack(tx, trimmed)
	})
}

// Delete discards a session or an unfinished upload and leaves a tombstone, even
// for an ID that has not arrived yet. The ID of a merged upload discards only
// that upload, never the other device's recording.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.transact(ctx, userID, func(tx *gorm.DB) error {
		if err := createUploadIfAbsent(tx, model.SessionUpload{ID: id, UserID: userID}); err != nil {
			return err
		}
		upload, err := lockUpload(tx, userID, id)
		if err != nil {
			return err
		}
		if upload.SessionID == nil || *upload.SessionID != id {
			return closeUpload(tx, id, nil)
		}
		session, err := FindOwned(tx, userID, id)
		if err != nil {
			return err
		}
		return s.deleteSession(tx, session, nil)
	})
}

// deleteSession removes a session. Its ID then resolves to successorID, if any.
func (s *Service) deleteSession(tx *gorm.DB, session *model.Session, successorID *uuid.UUID) error {
	if err := closeUpload(tx, session.ID, successorID); err != nil {
		return err
	}
	if err := tx.Delete(&model.Session{}, "id = ?", session.ID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return s.runHooks(tx, Change{Kind: Deleted, Session: session})
}

func (s *Service) editSession(ctx context.Context, userID, id uuid.UUID, edit func(*gorm.DB, *model.Session) error) (*Summary, error) {
	err := s.transact(ctx, userID, func(tx *gorm.DB) error {
		session, err := FindOwned(tx, userID, id)
		if err != nil {
			return err
		}
		return edit(tx, session)
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, userID, id)
}

func saveColumns(tx *gorm.DB, session *model.Session, columns ...string) error {
	if err := tx.Where("id = ?", session.ID).Select(columns).Updates(session).Error; err != nil {
		return fmt.Errorf("update session columns %v: %w", columns, err)
	}
	return nil
}

// normalizeTitle joins lines instead of rejecting them, because a title read
// from an imported file must not fail its upload.
func normalizeTitle(title string) string {
	return strings.Join(strings.Fields(title), " ")
}
