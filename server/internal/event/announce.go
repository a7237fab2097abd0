package event

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
)

const (
	changedMessageType   = "event.changed"
	cancelledMessageType = "event.cancelled"
	startLayout          = "Mon 2 Jan at 15:04"
)

// message is the EventMessage of the OpenAPI document.
type message struct {
	EventID uuid.UUID `json:"eventId"`
}

func (s *Service) announceGroupRun(tx *gorm.DB, event model.Event) error {
	if event.CrewID == nil {
		return nil
	}
	memberIDs, err := membership.ListMemberIDs(tx, *event.CrewID)
	if err != nil {
		return err
	}
	start, err := formatStart(event)
	if err != nil {
		return err
	}
	title := "scheduled a group " + string(event.Sport)
	if event.SeriesID != nil {
		title = "scheduled a weekly " + string(event.Sport)
	}
	s.Hub.PublishAfterCommit(tx, memberIDs, changedMessageType, message{EventID: event.ID})
	return s.Notifications.Notify(tx, notification.Content{
		Kind:    notification.KindEventScheduled,
		ActorID: &event.HostID,
		CrewID:  event.CrewID,
		Title:   title,
		Body:    event.Title + " · " + start,
		Path:    formatPath(event.ID),
	}, memberIDs...)
}

func (s *Service) announceRevisions(tx *gorm.DB, actorID uuid.UUID, revisions []revision) error {
	for _, revision := range revisions {
		event := revision.updated
		if err := s.publishMessage(tx, event, changedMessageType); err != nil {
			return err
		}
		summary := summarizeRevision(revision)
		if summary == "" {
			continue
		}
		start, err := formatStart(event)
		if err != nil {
			return err
		}
		content := notification.Content{Kind: notification.KindEventChanged, Title: summary + ": " + event.Title, Body: start}
		if event.MeetLabel != "" {
			content.Body += " · " + event.MeetLabel
		}
		if err := s.notifyParticipants(tx, actorID, event, content); err != nil {
			return err
		}
	}
	return nil
}

// summarizeRevision returns "" for a change that attendees need not be told about.
func summarizeRevision(r revision) string {
	hasNewTime := !r.updated.StartAt.Equal(r.previous.StartAt)
	hasNewPoint := r.updated.MeetLat != r.previous.MeetLat || r.updated.MeetLng != r.previous.MeetLng ||
		r.updated.MeetLabel != r.previous.MeetLabel
	switch {
	case hasNewTime && hasNewPoint:
		return "New time and meeting point"
	case hasNewTime:
		return "New time"
	case hasNewPoint:
		return "New meeting point"
	default:
		return ""
	}
}

func (s *Service) announceCancellations(tx *gorm.DB, actorID uuid.UUID, events []model.Event) error {
	for _, event := range events {
		if err := s.publishMessage(tx, event, cancelledMessageType); err != nil {
			return err
		}
		start, err := formatStart(event)
		if err != nil {
			return err
		}
		content := notification.Content{
			Kind:  notification.KindEventCancelled,
			Title: "Canceled: " + event.Title,
			Body:  "It was planned for " + start + ".",
		}
		if err := s.notifyParticipants(tx, actorID, event, content); err != nil {
			return err
		}
	}
	return nil
}

// publishMessage reaches the event's participants and its crew, whose screens list it.
func (s *Service) publishMessage(tx *gorm.DB, event model.Event, messageType string) error {
	var userIDs []uuid.UUID
	err := tx.Raw("? UNION SELECT user_id FROM crew_members WHERE crew_id = ?", selectParticipantIDs(event), event.CrewID).
		Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("list recipients of %s: %w", messageType, err)
	}
	s.Hub.PublishAfterCommit(tx, userIDs, messageType, message{EventID: event.ID})
	return nil
}

// notifyParticipants names no actor, so neither a block nor the host's deletion hides the notification.
func (s *Service) notifyParticipants(tx *gorm.DB, actorID uuid.UUID, event model.Event, content notification.Content) error {
	var userIDs []uuid.UUID
	if err := tx.Raw("?", selectParticipantIDs(event)).Scan(&userIDs).Error; err != nil {
		return fmt.Errorf("list participants: %w", err)
	}
	content.Path = formatPath(event.ID)
	if event.Visibility == model.EventVisibilityCrew {
		content.CrewID = event.CrewID
	}
	userIDs = slices.DeleteFunc(userIDs, func(userID uuid.UUID) bool { return userID == actorID })
	return s.Notifications.Notify(tx, content, userIDs...)
}

// selectParticipantIDs returns a query of the event's host and attendees.
func selectParticipantIDs(event model.Event) clause.Expr {
	return gorm.Expr("SELECT user_id FROM rsvps WHERE event_id = ? AND is_going UNION SELECT ?::uuid", event.ID, event.HostID)
}

func formatPath(eventID uuid.UUID) string {
	return "events/" + eventID.String()
}

func formatStart(event model.Event) (string, error) {
	location, err := time.LoadLocation(event.TimeZone)
	if err != nil {
		return "", fmt.Errorf("load time zone of event: %w", err)
	}
	return event.StartAt.In(location).Format(startLayout), nil
}
