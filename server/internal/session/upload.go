package session

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
	"paceflock/server/internal/validate"
)

// The start is not compared with the server's time, because a phone with a
// wrong clock must still be able to upload.
const (
	minStartYear = 1970
	maxStartYear = 2199
)

// StartUpload opens an upload under the phone's ID. Repeating it changes nothing.
func (s *Service) StartUpload(ctx context.Context, userID, id uuid.UUID, startedAt time.Time, timeZone string) error {
	if year := startedAt.UTC().Year(); year < minStartYear || year > maxStartYear {
		return apperror.Invalid("startedAt", fmt.Sprintf("must be in the years %d to %d", minStartYear, maxStartYear))
	}
	if _, err := computeLocalTime(startedAt, timeZone); err != nil {
		return err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		upload := model.SessionUpload{ID: id, UserID: userID, IsOpen: true, StartedAt: &startedAt, TimeZone: &timeZone}
		if err := createUploadIfAbsent(tx, upload); err != nil {
			return err
		}
		_, err := lockLiveUpload(tx, userID, id)
		return err
	})
}

// SaveBatch stores or replaces one batch. After the finish it changes nothing.
func (s *Service) SaveBatch(ctx context.Context, userID, id uuid.UUID, index int, batch track.Batch) error {
	if index >= track.MaxBatchCount {
		return newTooManyBatchesError()
	}
	if err := batch.Validate(); err != nil {
		return toAppError(err)
	}
	encoded, err := encodeBatch(batch)
	if err != nil {
		return err
	}

	// One statement in place of a transaction saves three round trips per batch.
	// Its row lock waits for a concurrent finish or discard.
	db := s.db.WithContext(ctx)
	result := db.Exec(`
		INSERT INTO track_batches (upload_id, index, points)
		SELECT id, ?, ? FROM session_uploads WHERE id = ? AND user_id = ? AND is_open FOR SHARE
		ON CONFLICT (upload_id, index) DO UPDATE SET points = excluded.points`, index, encoded, id, userID)
	if result.Error != nil {
		return fmt.Errorf("save batch %d: %w", index, result.Error)
	}
	if result.RowsAffected == 0 {
		// The upload is unknown, discarded or finished, and only the last is no error.
		_, err = lockLiveUpload(db, userID, id)
	}
	return err
}

func newTooManyBatchesError() error {
	return apperror.TooLarge("session_too_large",
		fmt.Sprintf("a session is limited to %d points in %d batches", track.MaxPointCount, track.MaxBatchCount))
}

// computeLocalTime returns the wall-clock reading at instant in timeZone, as a UTC time.
func computeLocalTime(instant time.Time, timeZone string) (time.Time, error) {
	location, err := validate.TimeZone("timeZone", timeZone)
	if err != nil {
		return time.Time{}, err
	}
	_, offsetS := instant.In(location).Zone()
	return instant.UTC().Add(time.Duration(offsetS) * time.Second), nil
}

func createUploadIfAbsent(tx *gorm.DB, upload model.SessionUpload) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&upload).Error; err != nil {
		return fmt.Errorf("create upload: %w", err)
	}
	return nil
}

func lockUpload(tx *gorm.DB, userID, id uuid.UUID) (*model.SessionUpload, error) {
	var upload model.SessionUpload
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&upload, "id = ? AND user_id = ?", id, userID).Error
	if err != nil {
		return nil, database.WrapFindError(err, "session")
	}
	return &upload, nil
}

// lockLiveUpload is lockUpload that rejects a tombstone.
func lockLiveUpload(tx *gorm.DB, userID, id uuid.UUID) (*model.SessionUpload, error) {
	upload, err := lockUpload(tx, userID, id)
	if err != nil {
		return nil, err
	}
	if !upload.IsOpen && upload.SessionID == nil {
		return nil, apperror.Gone("session_discarded", "the session was discarded")
	}
	return upload, nil
}

// closeUpload points an upload at the session that holds its effort, or makes
// it a tombstone when sessionID is nil. Its batches remain only if it became a
// session itself.
func closeUpload(tx *gorm.DB, id uuid.UUID, sessionID *uuid.UUID) error {
	err := tx.Model(&model.SessionUpload{}).Where("id = ?", id).
		Updates(map[string]any{"is_open": false, "started_at": nil, "time_zone": nil, "session_id": sessionID}).Error
	if err != nil {
		return fmt.Errorf("close upload: %w", err)
	}
	if sessionID != nil && *sessionID == id {
		return nil
	}
	return deleteBatches(tx, id)
}
