package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
	"paceflock/server/internal/report"
)

func (s *server) CreateReport(c context.Context, request oapi.CreateReportRequestObject) (oapi.CreateReportResponseObject, error) {
	ctx, user := unwrapContext(c)
	err := s.Reports.CreateReport(ctx, user.ID, report.Input{
		SubjectType: model.ReportSubjectType(request.Body.SubjectType),
		SubjectID:   request.Body.SubjectID,
		Reason:      string(request.Body.Reason),
		Details:     request.Body.Details,
	})
	if err != nil {
		return nil, err
	}
	return oapi.CreateReport204Response{}, nil
}
