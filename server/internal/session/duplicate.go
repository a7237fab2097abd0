package session

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const (
	// Two devices disagree by about this ratio on one route, so a smaller
	// excess does not make a recording more complete.
	minReplacementRatio = 1.02
	// maxEndpointShiftM is how far a replacement may move the start or the end
	// of a session that others can see.
	maxEndpointShiftM = 100
)

// findDuplicates returns the stored recordings of incoming's effort, longest first.
func findDuplicates(tx *gorm.DB, incoming recording) ([]recording, error) {
	session := incoming.session
	query := tx.Scopes(PreloadSegments).
		Where("user_id = ? AND ended_at > ?", session.UserID, session.StartedAt).
		Where("started_at BETWEEN ? AND ?", session.StartedAt.Add(-track.MaxDuration), session.EndedAt).
		Order("distance_m DESC")
	if session.Source == model.SourcePhone {
		// A phone records one session at a time, so an overlap means that its clock changed.
		query = query.Where("source <> ?", model.SourcePhone)
	}
	var candidates []*model.Session
	if err := query.Find(&candidates).Error; err != nil {
		return nil, fmt.Errorf("find overlapping sessions: %w", err)
	}

	var duplicates []recording
	for _, candidate := range candidates {
		points, err := LoadTrack(tx, candidate.ID)
		if err != nil {
			return nil, err
		}
		if track.IsSameEffort(points, incoming.points, session.StartedAt.Sub(candidate.StartedAt).Milliseconds()) {
			duplicates = append(duplicates, recording{candidate, points})
		}
	}
	return duplicates, nil
}

// mergeRecording keeps whichever covers more: incoming, or its duplicates
// together. The longest duplicate keeps its ID either way, so that its posts
// and links remain valid.
func (s *Service) mergeRecording(tx *gorm.DB, incoming recording, duplicates []recording) error {
	target := duplicates[0]
	if err := closeUpload(tx, incoming.session.ID, &target.session.ID); err != nil {
		return err
	}
	if err := fillMissingDetails(tx, target.session, incoming.session); err != nil {
		return err
	}
	if target.session.IsTrimmed && incoming.session.EndedAt.After(target.session.EndedAt) {
		incoming.trimAfter(target.session.EndedAt)
	}

	storedDistanceM := 0.0
	for _, duplicate := range duplicates {
		storedDistanceM += duplicate.session.DistanceM
	}
	if incoming.session.DistanceM <= storedDistanceM*minReplacementRatio {
		return nil
	}

	for _, duplicate := range duplicates[1:] {
		if err := redirectUploads(tx, duplicate.session.ID, target.session.ID); err != nil {
			return err
		}
		if err := s.deleteSession(tx, duplicate.session, &target.session.ID); err != nil {
			return err
		}
	}
	return s.replaceTrack(tx, target, incoming)
}

// redirectUploads keeps the uploads that were merged into fromID from becoming tombstones when that
// session is itself merged into toID.
func redirectUploads(tx *gorm.DB, fromID, toID uuid.UUID) error {
	if err := tx.Model(&model.SessionUpload{}).Where("session_id = ?", fromID).Update("session_id", toID).Error; err != nil {
		return fmt.Errorf("redirect merged uploads: %w", err)
	}
	return nil
}

func fillMissingDetails(tx *gorm.DB, target, incoming *model.Session) error {
	target.Title = cmp.Or(target.Title, incoming.Title)
	target.RouteID = cmp.Or(target.RouteID, incoming.RouteID)
	target.PlannedRunID = cmp.Or(target.PlannedRunID, incoming.PlannedRunID)
	return saveColumns(tx, target, "title", "route_id", "planned_run_id")
}

func (s *Service) replaceTrack(tx *gorm.DB, target, incoming recording) error {
	session := target.session
	// The owner shared the stored line, not one that may start or end at home.
	startShiftM := track.MeasureDistanceM(target.points[0], incoming.points[0])
	endShiftM := track.MeasureDistanceM(target.points.Last(), incoming.points.Last())
	if max(startShiftM, endShiftM) > maxEndpointShiftM {
		if err := s.SetVisibility(tx, session, model.SessionPrivate); err != nil {
			return err
		}
	}

	session.Source = incoming.session.Source
	session.StartedAt = incoming.session.StartedAt
	session.EndedAt = incoming.session.EndedAt
	session.TimeZone = incoming.session.TimeZone
	session.LocalDate = incoming.session.LocalDate
	deriveResults(session, incoming.points, ToTrackSegments(incoming.session.Segments))
	return s.saveChangedTrack(tx, recording{session, incoming.points})
}
