package privacy

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

// SessionDetail is a SessionView with what a read-only summary adds. Points, Segments and
// ElevGainM describe the visible part only.
type SessionDetail struct {
	SessionView
	Owner      model.UserSummary
	Visibility model.SessionVisibility
	Source     model.SessionSource
	EndedAt    time.Time
	ElevGainM  float64
	Points     track.Track
	Segments   []track.SegmentTrack
}

// GetSessionDetail returns what other users see of a session, also when the viewer owns it, or a
// not-found error when the viewer may not see it.
func (s *Service) GetSessionDetail(ctx context.Context, viewerID, id uuid.UUID) (*SessionDetail, error) {
	db := s.db.WithContext(ctx)
	stored, err := findVisibleSession(db, viewerID, id)
	if err != nil {
		return nil, err
	}
	owner, err := FindVisibleUser(db, viewerID, stored.UserID)
	if err != nil {
		return nil, err
	}
	views, err := BuildViews(db, []model.Session{*stored})
	if err != nil {
		return nil, err
	}
	points, err := session.LoadTrack(db, stored.ID)
	if err != nil {
		return nil, err
	}

	detail := &SessionDetail{
		SessionView: views[0],
		Owner:       owner.Summary(),
		Visibility:  stored.Visibility,
		Source:      stored.Source,
		EndedAt:     stored.EndedAt,
	}
	if detail.IsClipped {
		detail.EndedAt = detail.StartedAt.Add(time.Duration(detail.MovingTimeS * float64(time.Second)))
	}
	detail.setVisibleTrack(points, session.ToTrackSegments(stored.Segments), owner.HiddenCircle())
	return detail, nil
}

// findVisibleSession also resolves the ID of the viewer's merged upload, as session.FindOwned does.
func findVisibleSession(db *gorm.DB, viewerID, id uuid.UUID) (*model.Session, error) {
	var stored model.Session
	err := db.Scopes(session.PreloadSegments).Where(MatchVisibleSession(viewerID, "sessions")).Take(&stored, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return session.FindOwned(db, viewerID, id)
	}
	if err != nil {
		return nil, fmt.Errorf("find visible session: %w", err)
	}
	return &stored, nil
}

func (d *SessionDetail) setVisibleTrack(points track.Track, segments []track.Segment, circle *model.Circle) {
	if TouchesCircle(points, circle) {
		visible := clipTrack(points, circle)
		points = rebaseTrack(visible)
		segments = rebaseSegments(segments, visible, points)
	}
	d.ElevGainM = points.Last().ElevGainM
	d.Segments = points.SplitSegments(segments)
	// Compact keeps the points at whole kilometers, so it must follow the rebase. Its longer edges
	// can cut through the circle where the track only went around it.
	d.Points = points.Compact(segments)
	if TouchesCircle(d.Points, circle) {
		d.Points = rebaseTrack(clipTrack(d.Points, circle))
	}
}

// rebaseSegments moves segments from the times of visible to those of rebased, which holds the
// same points, and omits the segments that have no visible edge.
func rebaseSegments(segments []track.Segment, visible, rebased track.Track) []track.Segment {
	var result []track.Segment
	startIndex := 0
	for _, segment := range visible.SplitSegments(segments) {
		if len(segment.Points) < 2 {
			continue
		}
		// Consecutive segments share their boundary point.
		endIndex := startIndex + len(segment.Points) - 1
		result = append(result, track.Segment{Mode: segment.Mode, StartS: rebased[startIndex].TimeS(), EndS: rebased[endIndex].TimeS()})
		startIndex = endIndex
	}
	return result
}
