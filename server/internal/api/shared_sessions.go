package api

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/track"
)

func (s *server) GetSharedSession(c context.Context, request oapi.GetSharedSessionRequestObject) (oapi.GetSharedSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	detail, err := s.Privacy.GetSessionDetail(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetSharedSession200JSONResponse{
		Session:   toViewerSession(detail),
		Owner:     toUserSummary(detail.Owner),
		IsClipped: detail.IsClipped,
		Track:     toTrackPoints(detail.Points),
	}, nil
}

func (s *server) getSessionAsViewer(ctx context.Context, viewerID, id uuid.UUID) (oapi.GetSessionResponseObject, error) {
	detail, err := s.Privacy.GetSessionDetail(ctx, viewerID, id)
	if err != nil {
		return nil, err
	}
	return oapi.GetSession200JSONResponse(toViewerSession(detail)), nil
}

func (s *server) getTrackAsViewer(ctx context.Context, viewerID, id uuid.UUID) (oapi.GetSessionTrackResponseObject, error) {
	detail, err := s.Privacy.GetSessionDetail(ctx, viewerID, id)
	if err != nil {
		return nil, err
	}
	return oapi.GetSessionTrack200JSONResponse(toTrackPoints(detail.Points)), nil
}

func toSharedSession(view privacy.SessionView) oapi.SharedSession {
	return oapi.SharedSession{
		ID:             view.ID,
		UserID:         view.UserID,
		Title:          view.Title,
		Sport:          oapi.Sport(view.Sport),
		StartedAt:      view.StartedAt,
		LocalStartedAt: view.LocalStartedAt.Format(localTimeLayout),
		TimeZone:       view.TimeZone,
		LocalDate:      types.Date{Time: view.LocalDate},
		IsClipped:      view.IsClipped,
		DistanceM:      view.DistanceM,
		MovingTimeS:    view.MovingTimeS,
		AvgPaceSPerKm:  toNullable(view.AvgPaceSPerKm),
		IsPlausible:    view.IsPlausible,
		Polylines:      view.Polylines,
		BestEfforts:    mapSlice(view.NewBests, toSessionEffort),
	}
}

// toViewerSession leaves out the rank, the route and the plan, which describe private data.
func toViewerSession(detail *privacy.SessionDetail) oapi.Session {
	return oapi.Session{
		ID:             detail.ID,
		UserID:         detail.UserID,
		Title:          detail.Title,
		State:          oapi.SessionStateFinished,
		Visibility:     oapi.SessionVisibility(detail.Visibility),
		Source:         oapi.SessionSource(detail.Source),
		Sport:          oapi.Sport(detail.Sport),
		StartedAt:      detail.StartedAt,
		EndedAt:        detail.EndedAt,
		LocalStartedAt: detail.LocalStartedAt.Format(localTimeLayout),
		TimeZone:       detail.TimeZone,
		LocalDate:      types.Date{Time: detail.LocalDate},
		DistanceM:      detail.DistanceM,
		MovingTimeS:    detail.MovingTimeS,
		ElevGainM:      detail.ElevGainM,
		AvgPaceSPerKm:  toNullable(detail.AvgPaceSPerKm),
		IsPlausible:    detail.IsPlausible,
		Polylines:      detail.Polylines,
		Segments:       mapSlice(detail.Segments, toVisibleSegment),
		BestEfforts:    mapSlice(detail.NewBests, toSessionEffort),
	}
}

func toVisibleSegment(segment track.SegmentTrack) oapi.Segment {
	return oapi.Segment{
		Mode:        oapi.Sport(segment.Mode),
		StartS:      segment.StartS,
		EndS:        segment.EndS,
		DistanceM:   segment.DistanceM,
		MovingTimeS: segment.MovingTimeS,
	}
}
