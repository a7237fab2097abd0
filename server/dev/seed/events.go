package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/apperror"
	"paceflock/server/internal/event"
	"paceflock/server/internal/model"
	"paceflock/server/internal/track"
)

func (s *seeder) seedEvents(ctx context.Context) error {
	courses, err := loadCourses()
	if err != nil {
		return err
	}
	for index, demo := range demoEvents {
		s.clock.Set(s.now.Add(-time.Duration(len(demoEvents)-index) * 9 * time.Hour))
		view, err := s.Services.Events.Create(ctx, s.buildDraft(demo, courses[demo.course][0]))
		if err != nil {
			return fmt.Errorf("create event %q: %w", demo.title, err)
		}
		if err := s.seedRsvps(ctx, view.Event, demo); err != nil {
			return fmt.Errorf("add RSVPs to %q: %w", demo.title, err)
		}
		if err := s.seedChange(ctx, view.Event, demo); err != nil {
			return fmt.Errorf("change event %q: %w", demo.title, err)
		}
	}
	return s.Services.Notifications.MarkRead(ctx, s.athletes[0].ID, s.now.Add(-12*time.Hour))
}

func (s *seeder) buildDraft(demo demoEvent, meetingPoint track.Point) event.Draft {
	// The next such weekday, 1 to 7 days away.
	dayOffset := int(demo.weekday-s.now.Weekday()+6)%7 + 1
	draft := event.Draft{
		EventDetails: model.EventDetails{
			HostID:           s.getAthlete(demo.host).ID,
			Title:            demo.title,
			Description:      demo.description,
			Sport:            demo.sport,
			TimeZone:         s.now.Location().String(),
			MeetLat:          meetingPoint.Lat,
			MeetLng:          meetingPoint.Lng,
			MeetLabel:        demo.meetLabel,
			TargetDistanceM:  demo.distanceM,
			TargetPaceSPerKm: demo.paceSPerKm,
			Visibility:       demo.visibility,
			MaxAttendees:     demo.maxAttendees,
		},
		StartAt:       s.getLocalTime(dayOffset, demo.hour, demo.minute),
		RepeatsWeekly: demo.repeatsWeekly,
	}
	if demo.crew != "" {
		draft.CrewID = &s.getCrew(demo.crew).ID
	}
	return draft
}

// seedRsvps adds the host, the demo account if it is going, and then random athletes who see the event.
func (s *seeder) seedRsvps(ctx context.Context, stored model.Event, demo demoEvent) error {
	userIDs := []uuid.UUID{stored.HostID}
	if demo.isMayaGoing {
		userIDs = append(userIDs, s.athletes[0].ID)
	}
	others := s.athletes[1:]
	for _, index := range s.random.Perm(len(others)) {
		userIDs = append(userIDs, others[index].ID)
	}

	for _, userID := range userIDs {
		s.clock.Advance(5 * time.Minute)
		view, err := s.Services.Events.SetRsvp(ctx, userID, stored.ID, true)
		if apperror.HasKind(err, apperror.KindNotFound) {
			continue
		}
		if err != nil || view.GoingCount == demo.goingCount {
			return err
		}
	}
	return nil
}

// seedChange gives the demo account's inbox a new meeting point and a cancellation.
func (s *seeder) seedChange(ctx context.Context, stored model.Event, demo demoEvent) (err error) {
	s.clock.Advance(7 * time.Hour)
	target := event.Target{EventID: stored.ID}
	switch {
	case demo.isCancelled:
		_, err = s.Services.Events.Cancel(ctx, stored.HostID, target)
	case demo.changedMeetLabel != "":
		editDetails := func(details *model.EventDetails) { details.MeetLabel = demo.changedMeetLabel }
		_, err = s.Services.Events.Update(ctx, stored.HostID, target, event.Update{EditDetails: editDetails})
	}
	return err
}
