package session

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

// FinishInput completes an upload. An empty Source means the phone.
type FinishInput struct {
	EndedAt      time.Time
	BatchCount   int
	Segments     []track.Segment
	Title        string
	Source       model.SessionSource
	RouteID      *uuid.UUID
	PlannedRunID *uuid.UUID
}

// Finish turns an upload into a private session, and returns that session again
// on a replay. The result has another ID than id when the upload was merged into
// a stored recording of the same effort.
func (s *Service) Finish(ctx context.Context, userID, id uuid.UUID, input FinishInput) (*Summary, error) {
	if input.BatchCount > track.MaxBatchCount {
		return nil, newTooManyBatchesError()
	}
	if err := track.ValidateSegments(input.Segments); err != nil {
		return nil, toAppError(err)
	}
	err := s.transact(ctx, userID, func(tx *gorm.DB) error {
		upload, err := lockLiveUpload(tx, userID, id)
		if err != nil || !upload.IsOpen {
			return err
		}
		points, err := loadCompleteTrack(tx, id, input.BatchCount, input.EndedAt.Sub(*upload.StartedAt))
		if err != nil {
			return err
		}
		session, err := buildSession(upload, input, points)
		if err != nil {
			return err
		}
		return s.storeRecording(tx, recording{session, points})
	})
	if err != nil {
		return nil, err
	}
	return s.Get(ctx, userID, id)
}

func loadCompleteTrack(tx *gorm.DB, uploadID uuid.UUID, batchCount int, duration time.Duration) (track.Track, error) {
	rows, err := loadBatches(tx, uploadID)
	if err != nil {
		return nil, err
	}
	for index := range batchCount {
		if index >= len(rows) || rows[index].Index != index {
			return nil, apperror.Conflict("batch_missing", fmt.Sprintf("batch %d has not been uploaded", index))
		}
	}
	if err := deleteTrimmedBatches(tx, rows[batchCount:], duration); err != nil {
		return nil, err
	}
	points, err := decodeBatches(rows[:batchCount])
	if err != nil {
		return nil, err
	}
	// Each batch is valid alone; this checks the order across batches.
	return points, toAppError(points.Validate())
}

// deleteTrimmedBatches removes the batches past batchCount, which remain when a
// session is trimmed on the phone between two upload attempts.
func deleteTrimmedBatches(tx *gorm.DB, rows []model.TrackBatch, duration time.Duration) error {
	points, err := decodeBatches(rows)
	if err != nil || len(points) == 0 {
		return err
	}
	if points[0].TimeMs <= duration.Milliseconds() {
		return apperror.Invalid("batchCount", fmt.Sprintf("excludes batch %d, which starts before endedAt", rows[0].Index))
	}
	if err := tx.Delete(&rows).Error; err != nil {
		return fmt.Errorf("delete trimmed batches: %w", err)
	}
	return nil
}

func buildSession(upload *model.SessionUpload, input FinishInput, points track.Track) (*model.Session, error) {
	startedAt := *upload.StartedAt
	// The track's own duration prevails when the phone's clock was set back.
	duration := max(input.EndedAt.Sub(startedAt), time.Duration(points.Last().TimeMs)*time.Millisecond)
	if duration > track.MaxDuration {
		return nil, apperror.Invalid("endedAt", fmt.Sprintf("exceeds the limit of %d days after startedAt", track.MaxDurationDays))
	}
	localStart, err := computeLocalTime(startedAt, *upload.TimeZone)
	if err != nil {
		return nil, err
	}
	session := &model.Session{
		ID:           upload.ID,
		UserID:       upload.UserID,
		Title:        normalizeTitle(input.Title),
		Visibility:   model.SessionPrivate,
		Source:       cmp.Or(input.Source, model.SourcePhone),
		StartedAt:    startedAt,
		EndedAt:      startedAt.Add(duration),
		TimeZone:     *upload.TimeZone,
		LocalDate:    localStart.Truncate(24 * time.Hour),
		RouteID:      input.RouteID,
		PlannedRunID: input.PlannedRunID,
	}
	deriveResults(session, points, input.Segments)
	return session, nil
}

func (s *Service) storeRecording(tx *gorm.DB, incoming recording) error {
	duplicates, err := findDuplicates(tx, incoming)
	if err != nil {
		return err
	}
	if len(duplicates) > 0 {
		return s.mergeRecording(tx, incoming, duplicates)
	}
	session := incoming.session
	if err := tx.Create(session).Error; err != nil {
		return fmt.Errorf("create session: %w", err)
	}
	if err := closeUpload(tx, session.ID, &session.ID); err != nil {
		return err
	}
	return s.runHooks(tx, Change{Kind: Finished, Session: session, Track: incoming.points})
}
