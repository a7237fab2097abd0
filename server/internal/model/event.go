package model

import (
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/track"
)

// EventVisibility says who can see an event.
type EventVisibility string

// The values of EventVisibility.
const (
	EventVisibilityCrew   EventVisibility = "crew"
	EventVisibilityPublic EventVisibility = "public"
)

// EventDetails holds the columns that a series copies to each of its occurrences.
type EventDetails struct {
	HostID           uuid.UUID
	CrewID           *uuid.UUID
	Title            string
	Description      string
	Sport            track.Mode
	TimeZone         string
	MeetLat          float64
	MeetLng          float64
	MeetLabel        string
	TargetDistanceM  float64
	TargetPaceSPerKm *float64 `gorm:"column:target_pace_s_per_km"`
	RouteID          *uuid.UUID
	Visibility       EventVisibility
	MaxAttendees     *int
}

// Event is a public event or a crew's group run.
type Event struct {
	ID uuid.UUID
	EventDetails
	StartAt time.Time
	// SeriesID is set while the event is an occurrence of a series that has not ended.
	SeriesID *uuid.UUID
	// WeekIndex orders the occurrences of a series, even after one of them is moved.
	WeekIndex   int
	IsCancelled bool
}

// EventSeries is the template of a weekly event.
type EventSeries struct {
	ID uuid.UUID
	EventDetails
	// AnchorStartAt is the start of week AnchorWeekIndex. Later weeks have its weekday and local time.
	AnchorStartAt   time.Time
	AnchorWeekIndex int
	// NextStartAt is the start of week NextWeekIndex, the first that has no Event yet.
	NextStartAt   time.Time
	NextWeekIndex int
}

// Rsvp is a user's answer to an event.
type Rsvp struct {
	EventID   uuid.UUID `gorm:"primaryKey"`
	UserID    uuid.UUID `gorm:"primaryKey"`
	IsGoing   bool
	UpdatedAt time.Time
}
