package session

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

const (
	// maxPolylinePointCount keeps a session's encoded lines near 1 KB.
	maxPolylinePointCount = 300
	minPaceDistanceM      = 1
)

// recording is a session with its points.
type recording struct {
	session *model.Session
	points  track.Track
}

// deriveResults sets every field of session that is a function of its track.
func deriveResults(session *model.Session, points track.Track, segments []track.Segment) {
	segmentTracks := points.SplitSegments(segments)
	totals := points.Last()

	session.Sport = track.SelectSport(segmentTracks)
	session.DistanceM = totals.DistanceM
	session.MovingTimeS = totals.MovingTimeS
	session.ElevGainM = totals.ElevGainM
	session.IsPlausible = points.IsPlausible(segmentTracks)
	session.Polylines = points.Simplify(maxPolylinePointCount).EncodePolylines()

	session.AvgPaceSPerKm = nil
	if totals.DistanceM >= minPaceDistanceM && totals.MovingTimeS > 0 {
		session.AvgPaceSPerKm = new(totals.MovingTimeS / (totals.DistanceM / 1000))
	}

	session.Segments = make([]model.SessionSegment, len(segmentTracks))
	for index, segment := range segmentTracks {
		session.Segments[index] = model.SessionSegment{
			SessionID:   session.ID,
			Index:       index,
			Mode:        segment.Mode,
			StartS:      segment.StartS,
			EndS:        segment.EndS,
			DistanceM:   segment.DistanceM,
			MovingTimeS: segment.MovingTimeS,
		}
	}

	session.BestEfforts = nil
	if !session.IsPlausible {
		return
	}
	for _, effort := range track.FindBestEfforts(segmentTracks) {
		session.BestEfforts = append(session.BestEfforts, model.BestEffort{
			SessionID:   session.ID,
			Sport:       effort.Sport,
			DistanceKey: effort.DistanceKey,
			UserID:      session.UserID,
			TimeS:       effort.TimeS,
			AchievedAt:  session.StartedAt,
		})
	}
}

// trimAfter drops what was recorded after endedAt, in memory.
func (r *recording) trimAfter(endedAt time.Time) {
	duration := endedAt.Sub(r.session.StartedAt)
	r.points = r.points.TrimAfter(duration.Milliseconds())
	r.session.EndedAt = endedAt
	r.session.IsTrimmed = true
	deriveResults(r.session, r.points, track.TrimSegments(ToTrackSegments(r.session.Segments), duration.Seconds()))
}

// saveChangedTrack overwrites a stored session's points and derived rows.
func (s *Service) saveChangedTrack(tx *gorm.DB, changed recording) error {
	session := changed.session
	if err := replaceBatches(tx, session.ID, changed.points); err != nil {
		return err
	}
	for _, table := range []any{&model.SessionSegment{}, &model.BestEffort{}} {
		if err := tx.Where("session_id = ?", session.ID).Delete(table).Error; err != nil {
			return fmt.Errorf("delete %T rows: %w", table, err)
		}
	}
	if err := tx.Save(session).Error; err != nil {
		return fmt.Errorf("save session: %w", err)
	}
	return s.runHooks(tx, Change{Kind: TrackChanged, Session: session, Track: changed.points})
}
