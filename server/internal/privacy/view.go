package privacy

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
	"paceflock/server/internal/session"
	"paceflock/server/internal/track"
)

// The precision of a clipped session. An exact distance minus the length of the visible line is
// the distance from the cut to the home. An exact pace or start time gives the same when it is
// compared with the visible line or with a companion's track.
const (
	distanceStepM  = 500
	paceStepSPerKm = 5
	startTimeStep  = 5 * time.Minute
)

// maxOutlineErrorRatio bounds the distance between a track and its stored line of 300 points, as a
// fraction of the track's length.
const maxOutlineErrorRatio = 1.0 / 150

// SessionView is what other users see of a session.
type SessionView struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Title     string
	Sport     track.Mode
	StartedAt time.Time
	// LocalStartedAt is StartedAt in TimeZone.
	LocalStartedAt time.Time
	TimeZone       string
	LocalDate      time.Time
	// IsClipped is true when part of the track is hidden, and the totals are therefore rounded.
	IsClipped     bool
	DistanceM     float64
	MovingTimeS   float64
	AvgPaceSPerKm *float64
	IsPlausible   bool
	Polylines     []string
	// NewBests holds the efforts that were personal bests on their day, without PreviousTimeS.
	NewBests []session.ComparedEffort
}

// BuildViews returns what other users see of each session, in the same order, from the owners'
// current zones. It takes two queries, reads no batches and performs no access check.
func BuildViews(db *gorm.DB, sessions []model.Session) ([]SessionView, error) {
	ids, ownerIDs := make([]uuid.UUID, len(sessions)), make([]uuid.UUID, len(sessions))
	for index, stored := range sessions {
		ids[index], ownerIDs[index] = stored.ID, stored.UserID
	}
	circleByOwner, err := loadHiddenCircles(db, ownerIDs...)
	if err != nil {
		return nil, err
	}
	efforts, err := session.CompareEfforts(db, ids)
	if err != nil {
		return nil, err
	}

	views := make([]SessionView, len(sessions))
	for index, stored := range sessions {
		if views[index], err = buildView(stored, circleByOwner[stored.UserID]); err != nil {
			return nil, err
		}
		views[index].addNewBests(efforts)
	}
	return views, nil
}

func loadHiddenCircles(db *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]*model.Circle, error) {
	var users []model.User
	if err := db.Select("id", "hidden_lat", "hidden_lng", "hidden_radius_m").Find(&users, "id IN ?", userIDs).Error; err != nil {
		return nil, fmt.Errorf("load hidden circles: %w", err)
	}
	circleByUser := make(map[uuid.UUID]*model.Circle, len(users))
	for _, user := range users {
		circleByUser[user.ID] = user.HiddenCircle()
	}
	return circleByUser, nil
}

func buildView(stored model.Session, circle *model.Circle) (SessionView, error) {
	location, err := time.LoadLocation(stored.TimeZone)
	if err != nil {
		return SessionView{}, fmt.Errorf("session %s: %w", stored.ID, err)
	}
	view := SessionView{
		ID:             stored.ID,
		UserID:         stored.UserID,
		Title:          stored.Title,
		Sport:          stored.Sport,
		StartedAt:      stored.StartedAt,
		LocalStartedAt: stored.StartedAt.In(location),
		TimeZone:       stored.TimeZone,
		LocalDate:      stored.LocalDate,
		DistanceM:      stored.DistanceM,
		MovingTimeS:    stored.MovingTimeS,
		AvgPaceSPerKm:  stored.AvgPaceSPerKm,
		IsPlausible:    stored.IsPlausible,
		Polylines:      stored.Polylines,
	}
	if circle == nil {
		return view, nil
	}
	outline, err := DecodePolylines(stored.Polylines...)
	if err != nil {
		return SessionView{}, fmt.Errorf("session %s: %w", stored.ID, err)
	}
	if mayEnterCircle(stored, outline, *circle) {
		totals := roundTotals(stored)
		view.IsClipped = true
		view.Polylines = clipTrack(outline, circle).EncodePolylines()
		view.StartedAt, view.LocalStartedAt = RoundStartTime(view.StartedAt), RoundStartTime(view.LocalStartedAt)
		view.DistanceM, view.MovingTimeS, view.AvgPaceSPerKm = totals.DistanceM, totals.MovingTimeS, totals.AvgPaceSPerKm
	}
	return view, nil
}

// mayEnterCircle widens circle, because a track can enter it where its outline only passes it.
func mayEnterCircle(stored model.Session, outline track.Track, circle model.Circle) bool {
	circle.RadiusM += stored.DistanceM * maxOutlineErrorRatio
	return TouchesCircle(outline, &circle)
}

func roundTotals(stored model.Session) model.ClippedSession {
	totals := model.ClippedSession{SessionID: stored.ID, DistanceM: math.Round(stored.DistanceM/distanceStepM) * distanceStepM}
	if totals.DistanceM > 0 && stored.AvgPaceSPerKm != nil {
		paceSPerKm := max(1, math.Round(*stored.AvgPaceSPerKm/paceStepSPerKm)) * paceStepSPerKm
		totals.MovingTimeS, totals.AvgPaceSPerKm = paceSPerKm*totals.DistanceM/1000, &paceSPerKm
	}
	return totals
}

func (v *SessionView) addNewBests(efforts []session.ComparedEffort) {
	for _, effort := range efforts {
		if effort.SessionID != v.ID || !effort.IsNewBest() || (v.IsClipped && !v.impliesDistance(effort.DistanceKey)) {
			continue
		}
		// The previous best may belong to a private session.
		effort.PreviousTimeS = nil
		effort.TimeS = math.Round(effort.TimeS)
		effort.AchievedAt = v.StartedAt
		v.NewBests = append(v.NewBests, effort)
	}
}

// impliesDistance reports whether every distance that rounds to v.DistanceM reaches key's. If not,
// showing an effort at key would narrow the range that the rounding leaves.
func (v *SessionView) impliesDistance(key track.DistanceKey) bool {
	return slices.ContainsFunc(track.ListStandardDistances(), func(standard track.StandardDistance) bool {
		return standard.Key == key && standard.DistanceM <= v.DistanceM-distanceStepM/2
	})
}
