package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/model"
)

func (s *server) ListNotifications(c context.Context, request oapi.ListNotificationsRequestObject) (oapi.ListNotificationsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	notifications, nextCursor, err := s.Notifications.List(ctx, user.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListNotifications200JSONResponse{Items: mapSlice(notifications, toNotification), NextCursor: toNullable(nextCursor)}, nil
}

func (s *server) CountUnreadNotifications(c context.Context, _ oapi.CountUnreadNotificationsRequestObject) (oapi.CountUnreadNotificationsResponseObject, error) {
	ctx, user := unwrapContext(c)
	unreadCount, err := s.Notifications.CountUnread(ctx, user.ID)
	if err != nil {
		return nil, err
	}
	return oapi.CountUnreadNotifications200JSONResponse{UnreadCount: unreadCount}, nil
}

func (s *server) MarkNotificationsRead(c context.Context, request oapi.MarkNotificationsReadRequestObject) (oapi.MarkNotificationsReadResponseObject, error) {
	ctx, user := unwrapContext(c)
	if err := s.Notifications.MarkRead(ctx, user.ID, request.Body.Until); err != nil {
		return nil, err
	}
	return oapi.MarkNotificationsRead204Response{}, nil
}

func (s *server) RegisterPushToken(c context.Context, request oapi.RegisterPushTokenRequestObject) (oapi.RegisterPushTokenResponseObject, error) {
	ctx, _ := unwrapContext(c)
	if err := s.Notifications.RegisterToken(ctx, getPrincipal(c).FamilyID, request.Body.Token); err != nil {
		return nil, err
	}
	return oapi.RegisterPushToken204Response{}, nil
}

func toNotification(notification model.Notification) oapi.Notification {
	var actor *oapi.UserSummary
	if notification.Actor != nil {
		actor = new(toUserSummary(*notification.Actor))
	}
	return oapi.Notification{
		ID:        notification.ID,
		Kind:      notification.Kind,
		Actor:     toNullable(actor),
		Title:     notification.Title,
		Body:      notification.Body,
		URL:       notification.URL(),
		IsRead:    notification.IsRead,
		CreatedAt: notification.CreatedAt,
	}
}
