package api

import (
	"context"
	"time"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/apperror"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

const (
	monthLayout     = "2006-01"
	localTimeLayout = "2006-01-02T15:04:05"
)

func (s *server) StartSessionUpload(c context.Context, request oapi.StartSessionUploadRequestObject) (oapi.StartSessionUploadResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Sessions.StartUpload(ctx, user.ID, request.ID, request.Body.StartedAt, request.Body.TimeZone); err != nil {
		return nil, err
	}
	return oapi.StartSessionUpload204Response{}, nil
}

func (s *server) SaveSessionBatch(c context.Context, request oapi.SaveSessionBatchRequestObject) (oapi.SaveSessionBatchResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Sessions.SaveBatch(ctx, user.ID, request.ID, request.Index, fromTrackPoints(*request.Body)); err != nil {
		return nil, err
	}
	return oapi.SaveSessionBatch204Response{}, nil
}

func (s *server) FinishSession(c context.Context, request oapi.FinishSessionRequestObject) (oapi.FinishSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	summary, err := s.Sessions.Finish(ctx, user.ID, request.ID, fromSessionFinish(*request.Body))
	if err != nil {
		return nil, err
	}
	return oapi.FinishSession200JSONResponse(toSession(*summary)), nil
}

func (s *server) ListSessions(c context.Context, request oapi.ListSessionsRequestObject) (oapi.ListSessionsResponseObject, error) {
	ctx, user := unwrapContext(c)
	params := request.Params
	page, err := cursor.Parse(params.Cursor, params.Limit)
	if err != nil {
		return nil, err
	}
	filter := session.Filter{Sport: (*track.Mode)(params.Sport)}
	if params.Month != nil {
		month, err := time.Parse(monthLayout, *params.Month)
		if err != nil {
			return nil, err
		}
		filter.Month = &month
	}

	summaries, nextCursor, err := s.Sessions.List(ctx, user.ID, filter, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListSessions200JSONResponse{Items: mapSlice(summaries, toSession), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) GetSession(c context.Context, request oapi.GetSessionRequestObject) (oapi.GetSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	summary, err := s.Sessions.Get(ctx, user.ID, request.ID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return s.getSessionAsViewer(ctx, user.ID, request.ID)
	}
	if err != nil {
		return nil, err
	}
	return oapi.GetSession200JSONResponse(toSession(*summary)), nil
}

func (s *server) GetSessionTrack(c context.Context, request oapi.GetSessionTrackRequestObject) (oapi.GetSessionTrackResponseObject, error) {
	ctx, user := unwrapContext(c)
	points, err := s.Sessions.GetCompactTrack(ctx, user.ID, request.ID)
	if apperror.HasKind(err, apperror.KindNotFound) {
		return s.getTrackAsViewer(ctx, user.ID, request.ID)
	}
	if err != nil {
		return nil, err
	}
	return oapi.GetSessionTrack200JSONResponse(toTrackPoints(points)), nil
}

func (s *server) UpdateSession(c context.Context, request oapi.UpdateSessionRequestObject) (oapi.UpdateSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	summary, err := s.Sessions.Update(ctx, user.ID, request.ID, session.Update{
		Title:      request.Body.Title,
		Sport:      (*track.Mode)(request.Body.Sport),
		Visibility: (*model.SessionVisibility)(request.Body.Visibility),
	})
	if err != nil {
		return nil, err
	}
	return oapi.UpdateSession200JSONResponse(toSession(*summary)), nil
}

func (s *server) TrimSession(c context.Context, request oapi.TrimSessionRequestObject) (oapi.TrimSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	summary, err := s.Sessions.Trim(ctx, user.ID, request.ID, request.Body.EndedAt)
	if err != nil {
		return nil, err
	}
	return oapi.TrimSession200JSONResponse(toSession(*summary)), nil
}

func (s *server) DeleteSession(c context.Context, request oapi.DeleteSessionRequestObject) (oapi.DeleteSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Sessions.Delete(ctx, user.ID, request.ID); err != nil {
		return nil, err
	}
	return oapi.DeleteSession204Response{}, nil
}

func (s *server) ListSessionTotals(c context.Context, _ oapi.ListSessionTotalsRequestObject) (oapi.ListSessionTotalsResponseObject, error) {
	ctx, user := unwrapContext(c)
	totals, err := s.Sessions.ListMonthTotals(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ListSessionTotals200JSONResponse{Items: mapSlice(totals, toSessionTotals), NextCursor: toNullable[string](nil)}, nil
}

func (s *server) ListBestEfforts(c context.Context, _ oapi.ListBestEffortsRequestObject) (oapi.ListBestEffortsResponseObject, error) {
	ctx, user := unwrapContext(c)
	bests, err := s.Sessions.ListPersonalBests(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	longest, err := s.Sessions.GetLongestDistances(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ListBestEfforts200JSONResponse{
		Items:            mapSlice(bests, toBestEffort),
		NextCursor:       toNullable[string](nil),
		LongestDistanceM: oapi.LongestDistances{Run: longest.RunM, Ride: longest.RideM},
	}, nil
}
