package api

import (
	"context"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/cursor"
	"paceflock/server/internal/event"
)

func (s *server) ListNearbyEvents(c context.Context, request oapi.ListNearbyEventsRequestObject) (oapi.ListNearbyEventsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Events.ListNearby(ctx, user.ID, request.Params.Lat, request.Params.Lng, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListNearbyEvents200JSONResponse(toEventPage(views, nextCursor)), nil
}

func (s *server) ListCrewEvents(c context.Context, request oapi.ListCrewEventsRequestObject) (oapi.ListCrewEventsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Events.ListByCrew(ctx, user.ID, request.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListCrewEvents200JSONResponse(toEventPage(views, nextCursor)), nil
}

func (s *server) ListOwnEvents(c context.Context, request oapi.ListOwnEventsRequestObject) (oapi.ListOwnEventsResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	views, nextCursor, err := s.Events.ListOwn(ctx, user.ID, page)
	if err != nil {
		return nil, err
	}
	return oapi.ListOwnEvents200JSONResponse(toEventPage(views, nextCursor)), nil
}

func (s *server) CreateEvent(c context.Context, request oapi.CreateEventRequestObject) (oapi.CreateEventResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Events.Create(ctx, fromEventCreate(user.ID, *request.Body))
	if err != nil {
		return nil, err
	}
	return oapi.CreateEvent201JSONResponse(toEvent(*view)), nil
}

func (s *server) GetEvent(c context.Context, request oapi.GetEventRequestObject) (oapi.GetEventResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Events.Get(ctx, user.ID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetEvent200JSONResponse(toEvent(*view)), nil
}

func (s *server) UpdateEvent(c context.Context, request oapi.UpdateEventRequestObject) (oapi.UpdateEventResponseObject, error) {
	ctx, user := unwrapContext(c)
	target := event.Target{EventID: request.ID, IncludesLaterWeeks: getOrZero(request.Params.IncludesLaterWeeks)}
	view, err := s.Events.Update(ctx, user.ID, target, fromEventUpdate(*request.Body))
	if err != nil {
		return nil, err
	}
	return oapi.UpdateEvent200JSONResponse(toEvent(*view)), nil
}

func (s *server) CancelEvent(c context.Context, request oapi.CancelEventRequestObject) (oapi.CancelEventResponseObject, error) {
	ctx, user := unwrapContext(c)
	target := event.Target{EventID: request.ID, IncludesLaterWeeks: getOrZero(request.Params.IncludesLaterWeeks)}
	view, err := s.Events.Cancel(ctx, user.ID, target)
	if err != nil {
		return nil, err
	}
	return oapi.CancelEvent200JSONResponse(toEvent(*view)), nil
}

func (s *server) SetRsvp(c context.Context, request oapi.SetRsvpRequestObject) (oapi.SetRsvpResponseObject, error) {
	ctx, user := unwrapContext(c)
	view, err := s.Events.SetRsvp(ctx, user.ID, request.ID, request.Body.Going)
	if err != nil {
		return nil, err
	}
	return oapi.SetRsvp200JSONResponse(toEvent(*view)), nil
}

func (s *server) ListEventAttendees(c context.Context, request oapi.ListEventAttendeesRequestObject) (oapi.ListEventAttendeesResponseObject, error) {
	ctx, user := unwrapContext(c)
	page, err := cursor.Parse(request.Params.Cursor, request.Params.Limit)
	if err != nil {
		return nil, err
	}
	attendees, nextCursor, err := s.Events.ListAttendees(ctx, user.ID, request.ID, page)
	if err != nil {
		return nil, err
	}
	items := mapSlice(attendees, func(attendee event.Attendee) oapi.UserSummary { return toUserSummary(attendee.UserSummary) })
	return oapi.ListEventAttendees200JSONResponse{Items: items, NextCursor: toNullable(nextCursor)}, nil
}
