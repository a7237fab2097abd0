package api

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"time"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/session"
)

func (s *server) ListSessionPeriods(c context.Context, _ oapi.ListSessionPeriodsRequestObject) (oapi.ListSessionPeriodsResponseObject, error) {
	ctx, user := unwrapContext(c)
	periods, err := s.Sessions.ListPeriods(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ListSessionPeriods200JSONResponse{Items: mapSlice(periods, toSessionPeriod)}, nil
}

func toSessionPeriod(period session.Period) oapi.SessionPeriod {
	return oapi.SessionPeriod{ID: period.ID, StartedAt: period.StartedAt, EndedAt: period.EndedAt, DistanceM: period.DistanceM}
}

func (s *server) ExportSession(c context.Context, request oapi.ExportSessionRequestObject) (oapi.ExportSessionResponseObject, error) {
	ctx, user := unwrapContext(c)
	data, err := s.Exports.EncodeSession(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ExportSession200ApplicationGpxXMLResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, nil
}

func (s *server) ExportRoute(c context.Context, request oapi.ExportRouteRequestObject) (oapi.ExportRouteResponseObject, error) {
	ctx, user := unwrapContext(c)
	data, err := s.Exports.EncodeRoute(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ExportRoute200ApplicationGpxXMLResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, nil
}

func (s *server) ExportAccount(c context.Context, _ oapi.ExportAccountRequestObject) (oapi.ExportAccountResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Exports.CheckArchiveRate(ctx, user.ID); err != nil {
		return nil, err
	}
	return archiveResponse(func(w io.Writer) error { return s.Exports.WriteArchive(ctx, user.ID, w) }), nil
}

// archiveResponse sends the archive while the function writes it.
type archiveResponse func(io.Writer) error

func (writeArchive archiveResponse) VisitExportAccountResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	err := writeArchive(w)
	if err != nil {
		// The status has been sent. An expired deadline drops the connection without the final
		// chunk, so that the client cannot take part of an archive for all of it.
		_ = http.NewResponseController(w).SetWriteDeadline(time.Unix(1, 0))
	}
	return err
}
