package model

import (
	"time"

	"github.com/google/uuid"

	"paceflock/server/internal/track"
)

// SessionVisibility is the audience of a session.
type SessionVisibility string

// The visibilities of a session, narrowest first.
const (
	SessionPrivate SessionVisibility = "private"
	SessionCrew    SessionVisibility = "crew"
	SessionPublic  SessionVisibility = "public"
)

// SessionSource is where a session's track came from.
type SessionSource string

// The sources of a track.
const (
	SourcePhone  SessionSource = "phone"
	SourceWatch  SessionSource = "watch"
	SourceImport SessionSource = "import"
)

// SessionUpload is the state of an ID chosen by a phone. StartedAt and TimeZone
// are set while it is open. Once closed, SessionID is the session that holds its
// effort, or nil when that was discarded.
type SessionUpload struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	IsOpen    bool
	StartedAt *time.Time
	TimeZone  *string
	SessionID *uuid.UUID
}

// TrackBatch is one track.Batch, encoded as CBOR. A session's batches have the
// session's ID as their UploadID.
type TrackBatch struct {
	UploadID uuid.UUID `gorm:"primaryKey"`
	Index    int       `gorm:"primaryKey;autoIncrement:false"`
	Points   []byte
}

// Session is a finished recording.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Title      string
	Visibility SessionVisibility
	Source     SessionSource
	Sport      track.Mode
	StartedAt  time.Time
	EndedAt    time.Time
	TimeZone   string
	// LocalDate is the date of StartedAt in TimeZone, as midnight UTC.
	LocalDate   time.Time
	DistanceM   float64
	MovingTimeS float64
	ElevGainM   float64
	// AvgPaceSPerKm is nil when the session has no distance or no moving time.
	AvgPaceSPerKm *float64 `gorm:"column:avg_pace_s_per_km"`
	// IsPlausible is false for a session that must stay out of every ranking.
	IsPlausible  bool
	IsTrimmed    bool
	Polylines    []string `gorm:"serializer:json"`
	RouteID      *uuid.UUID
	PlannedRunID *uuid.UUID
	CreatedAt    time.Time

	Segments    []SessionSegment
	BestEfforts []BestEffort
}

// SessionSegment is a period of a session in one mode.
type SessionSegment struct {
	SessionID   uuid.UUID `gorm:"primaryKey"`
	Index       int       `gorm:"primaryKey;autoIncrement:false"`
	Mode        track.Mode
	StartS      float64
	EndS        float64
	DistanceM   float64
	MovingTimeS float64
}

// BestEffort is one session's fastest time over a standard distance.
type BestEffort struct {
	SessionID   uuid.UUID         `gorm:"primaryKey"`
	Sport       track.Mode        `gorm:"primaryKey"`
	DistanceKey track.DistanceKey `gorm:"primaryKey"`
	UserID      uuid.UUID
	TimeS       float64
	// AchievedAt is the start of the session.
	AchievedAt time.Time
}
