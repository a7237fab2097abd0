package presence

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/model"
	"paceflock/server/internal/privacy"
	"paceflock/server/internal/track"
)

// Status is the message presence.changed when Active is false.
type Status struct {
	CrewID uuid.UUID `json:"crewId"`
	UserID uuid.UUID `json:"userId"`
	Active bool      `json:"active"`
}

// View is what one crew sees of an active member, and the message presence.changed for them.
type View struct {
	Status
	User       userSummary `json:"user"`
	Since      time.Time   `json:"since"`
	Mode       track.Mode  `json:"mode"`
	IsPaused   bool        `json:"isPaused"`
	Position   *Position   `json:"position,omitempty"`
	ExpiresInS float64     `json:"expiresInS"`
}

type userSummary struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
	AvatarURL   *string   `json:"avatarUrl"`
}

// sharer is one membership of a user whose live sharing is on.
type sharer struct {
	model.User
	CrewID         uuid.UUID
	SharesPosition bool
}

func selectSharers(db *gorm.DB) *gorm.DB {
	return db.Table("users").Joins("JOIN crew_members ON crew_members.user_id = users.id").
		Where("users.share_live_location AND users.deletion_requested_at IS NULL")
}

func listSharers(query *gorm.DB) ([]sharer, error) {
	var sharers []sharer
	if err := selectSharers(query).Select("users.*, crew_id, shares_position").Scan(&sharers).Error; err != nil {
		return nil, fmt.Errorf("list sharing members: %w", err)
	}
	return sharers, nil
}

// filterPosition returns nil for a position inside the user's hidden circle.
func (s sharer) filterPosition(position *Position) *Position {
	if position == nil || privacy.IsHidden(s.HiddenCircle(), position.Lat, position.Lng) {
		return nil
	}
	return position
}

func (s sharer) buildView(current state, now time.Time) View {
	view := View{
		Status:     Status{CrewID: s.CrewID, UserID: s.ID, Active: true},
		User:       userSummary(s.Summary()),
		Since:      current.Since,
		Mode:       current.Mode,
		IsPaused:   current.IsPaused,
		ExpiresInS: current.ExpiresAt.Sub(now).Seconds(),
	}
	if s.SharesPosition {
		// The zone may be newer than the stored position.
		view.Position = s.filterPosition(current.Position)
	}
	if s.HiddenCircle() != nil {
		// The exact time from the start to the first position would give its distance to the home.
		view.Since = privacy.RoundStartTime(view.Since)
	}
	return view
}

// ListActive returns the viewer's active crewmates, once for each crew in common.
func (s *Service) ListActive(ctx context.Context, viewerID uuid.UUID) ([]View, error) {
	crewmates := s.db.WithContext(ctx).
		Where("crew_members.crew_id IN (?) AND users.id <> ?", membership.SelectCrewIDs(viewerID), viewerID).
		Session(&gorm.Session{})

	var candidateIDs []uuid.UUID
	if err := selectSharers(crewmates).Distinct().Pluck("users.id", &candidateIDs).Error; err != nil {
		return nil, fmt.Errorf("list sharing crewmates: %w", err)
	}
	stateByUser, err := s.store.loadStates(ctx, candidateIDs)
	if err != nil || len(stateByUser) == 0 {
		return nil, err
	}
	sharers, err := listSharers(crewmates.
		Where("users.id IN ?", slices.Collect(maps.Keys(stateByUser))).
		Where(privacy.MatchVisibleUser(viewerID, "users.id")))
	if err != nil {
		return nil, err
	}

	views := make([]View, len(sharers))
	for index, member := range sharers {
		views[index] = member.buildView(stateByUser[member.ID], s.clock.Now())
	}
	return views, nil
}
