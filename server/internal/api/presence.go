package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/model"
	"paceflock/server/internal/presence"
)

func (s *server) ListPresence(c context.Context, _ oapi.ListPresenceRequestObject) (oapi.ListPresenceResponseObject, error) {
	ctx, user := unwrapContext(c)
	views, err := s.Presence.ListActive(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.ListPresence200JSONResponse{Items: mapSlice(views, toPresence)}, nil
}

func toPresence(view presence.View) oapi.Presence {
	return oapi.Presence{
		CrewID:     view.CrewID,
		UserID:     view.UserID,
		Active:     view.Active,
		User:       toUserSummary(model.UserSummary(view.User)),
		Since:      view.Since,
		Mode:       oapi.Sport(view.Mode),
		IsPaused:   view.IsPaused,
		Position:   (*oapi.LivePosition)(view.Position),
		ExpiresInS: view.ExpiresInS,
	}
}
