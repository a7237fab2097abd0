package api

import (
	"context"
	"time"

	"paceflock/server/internal/api/oapi"
)

const healthTimeout = 2 * time.Second

func (s *server) GetHealth(c context.Context, _ oapi.GetHealthRequestObject) (oapi.GetHealthResponseObject, error) {
	ctx, _ := unwrapContext(c)
	ctx, cancel := context.WithTimeout(ctx, healthTimeout)
	defer cancel()

	if s.Pool.PingContext(ctx) != nil {
		return nil, newDatabaseUnavailableError()
	}
	status := oapi.HealthStatusOk
	if s.Redis.Ping(ctx).Err() != nil {
		status = oapi.HealthStatusDegraded
	}
	return oapi.GetHealth200JSONResponse{Status: status}, nil
}
