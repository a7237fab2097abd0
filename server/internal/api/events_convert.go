package api

import (
	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"paceflock/server/internal/api/oapi"
	"paceflock/server/internal/event"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

func fromEventCreate(hostID uuid.UUID, body oapi.EventCreate) event.Draft {
	return event.Draft{
		EventDetails: model.EventDetails{
			HostID:           hostID,
			CrewID:           fromNullable(body.CrewID),
			Title:            body.Title,
			Description:      getOrZero(body.Description),
			Sport:            track.Mode(body.Sport),
			TimeZone:         getOrZero(body.TimeZone),
			MeetLat:          body.MeetLat,
			MeetLng:          body.MeetLng,
			MeetLabel:        getOrZero(body.MeetLabel),
			TargetDistanceM:  body.TargetDistanceM,
			TargetPaceSPerKm: fromNullable(body.TargetPaceSPerKm),
			RouteID:          fromNullable(body.RouteID),
			Visibility:       model.EventVisibility(body.Visibility),
			MaxAttendees:     fromNullable(body.MaxAttendees),
		},
		StartAt:       body.StartAt,
		RepeatsWeekly: getOrZero(body.RepeatsWeekly),
	}
}

func fromEventUpdate(body oapi.EventUpdate) event.Update {
	return event.Update{
		StartAt: body.StartAt,
		EditDetails: func(details *model.EventDetails) {
			assignIfPresent(&details.Title, body.Title)
			assignIfPresent(&details.Description, body.Description)
			assignIfPresent(&details.Sport, (*track.Mode)(body.Sport))
			assignIfPresent(&details.MeetLat, body.MeetLat)
			assignIfPresent(&details.MeetLng, body.MeetLng)
			assignIfPresent(&details.MeetLabel, body.MeetLabel)
			assignIfPresent(&details.TargetDistanceM, body.TargetDistanceM)
			assignIfPresent(&details.Visibility, (*model.EventVisibility)(body.Visibility))
			assignIfSpecified(&details.TargetPaceSPerKm, body.TargetPaceSPerKm)
			assignIfSpecified(&details.RouteID, body.RouteID)
			assignIfSpecified(&details.MaxAttendees, body.MaxAttendees)
		},
	}
}

func assignIfPresent[T any](destination, value *T) {
	if value != nil {
		*destination = *value
	}
}

func assignIfSpecified[T any](destination **T, value nullable.Nullable[T]) {
	if value.IsSpecified() {
		*destination = fromNullable(value)
	}
}

func toEventPage(views []event.View, nextCursor *string) oapi.EventPage {
	return oapi.EventPage{Items: mapSlice(views, toEvent), NextCursor: toNullable(nextCursor)}
}

func toEvent(view event.View) oapi.Event {
	// A non-member must not learn which private crew holds a public event.
	if view.CrewName == nil {
		view.CrewID = nil
	}
	return oapi.Event{
		ID:               view.ID,
		HostID:           view.HostID,
		Host:             toUserSummary(model.UserSummary{ID: view.HostID, DisplayName: view.HostDisplayName, AvatarURL: view.HostAvatarURL}),
		CrewID:           toNullable(view.CrewID),
		CrewName:         toNullable(view.CrewName),
		Title:            view.Title,
		Description:      view.Description,
		Sport:            oapi.Sport(view.Sport),
		StartAt:          view.StartAt,
		TimeZone:         view.TimeZone,
		RepeatsWeekly:    view.SeriesID != nil,
		MeetLat:          view.MeetLat,
		MeetLng:          view.MeetLng,
		MeetLabel:        view.MeetLabel,
		TargetDistanceM:  view.TargetDistanceM,
		TargetPaceSPerKm: toNullable(view.TargetPaceSPerKm),
		RouteID:          toNullable(view.RouteID),
		Visibility:       oapi.EventVisibility(view.Visibility),
		MaxAttendees:     toNullable(view.MaxAttendees),
		Status:           oapi.EventStatus(view.Status),
		GoingCount:       view.GoingCount,
		Going:            toNullable(view.IsGoing),
		CanManage:        view.CanManage,
	}
}
