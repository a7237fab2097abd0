package crew

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"paceflock/server/internal/crew/membership"
	"paceflock/server/internal/database"
	"paceflock/server/internal/model"
	"paceflock/server/internal/notification"
	"paceflock/server/internal/validate"
)

const (
	minNameLength        = 3
	maxNameLength        = 40
	maxDescriptionLength = 500
)

// Fields holds the editable values of a crew. A nil field keeps its current or default value.
type Fields struct {
	Name        *string
	Description *string
	IsPublic    *bool
	Icon        *string
	Color       *string
}

func (f Fields) applyTo(crew *model.Crew) (err error) {
	if f.Name != nil {
		if crew.Name, err = validate.Line("name", *f.Name, minNameLength, maxNameLength); err != nil {
			return err
		}
	}
	if f.Description != nil {
		if crew.Description, err = validate.Text("description", *f.Description, 0, maxDescriptionLength); err != nil {
			return err
		}
	}
	if f.IsPublic != nil {
		crew.IsPublic = *f.IsPublic
	}
	if f.Icon != nil {
		crew.Icon = *f.Icon
	}
	if f.Color != nil {
		crew.Color = *f.Color
	}
	return nil
}

// Create makes a crew whose only member is its owner.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, fields Fields) (View, error) {
	crew := model.Crew{ID: uuid.New(), OwnerID: ownerID, InviteCode: generateInviteCode()}
	if err := fields.applyTo(&crew); err != nil {
		return View{}, err
	}
	return s.joinCrew(ctx, ownerID, func(tx *gorm.DB) (View, error) {
		if err := tx.Create(&crew).Error; err != nil {
			return View{}, fmt.Errorf("create crew: %w", err)
		}
		return View{Crew: crew}, nil
	})
}

// Update changes a crew that the user owns.
func (s *Service) Update(ctx context.Context, userID, crewID uuid.UUID, fields Fields) (View, error) {
	return s.changeCrew(ctx, userID, crewID, RoleOwner, func(tx *gorm.DB, crew model.Crew) error {
		wasPublic := crew.IsPublic
		if err := fields.applyTo(&crew); err != nil {
			return err
		}
		if err := saveCrew(tx, &crew); err != nil {
			return err
		}
		if wasPublic || !crew.IsPublic {
			return nil
		}
		return s.handleBecamePublic(tx, crew)
	})
}

// handleBecamePublic stops position sharing and tells the members, who agreed to be seen by invited
// people only.
func (s *Service) handleBecamePublic(tx *gorm.DB, crew model.Crew) error {
	if err := tx.Model(&model.CrewMember{}).Where("crew_id = ?", crew.ID).Update("shares_position", false).Error; err != nil {
		return fmt.Errorf("stop position sharing: %w", err)
	}
	memberIDs, err := membership.ListMemberIDs(tx, crew.ID)
	if err != nil {
		return err
	}
	s.Hub.PublishAfterCommit(tx, memberIDs, changedMessageType, nil)
	otherIDs := slices.DeleteFunc(slices.Clone(memberIDs), func(id uuid.UUID) bool { return id == crew.OwnerID })
	return s.notifyMembers(tx, crew.ID, otherIDs, crew.Name+" is now public",
		"Anyone can join and see your Crew sessions. You’re off its live map until you turn that back on.")
}

// Delete deletes a crew that the user owns.
func (s *Service) Delete(ctx context.Context, userID, crewID uuid.UUID) error {
	return database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if _, err := lockCrew(tx, userID, crewID, RoleOwner); err != nil {
			return err
		}
		return s.deleteCrew(tx, crewID)
	})
}

func (s *Service) deleteCrew(tx *gorm.DB, crewID uuid.UUID) error {
	for _, hook := range s.hooks {
		if hook.OnDelete == nil {
			continue
		}
		if err := hook.OnDelete(tx, crewID); err != nil {
			return fmt.Errorf("run crew deletion hook: %w", err)
		}
	}
	memberIDs, err := membership.ListMemberIDs(tx, crewID)
	if err != nil {
		return err
	}
	s.Hub.PublishAfterCommit(tx, memberIDs, changedMessageType, nil)
	if err := tx.Delete(&model.Crew{ID: crewID}).Error; err != nil {
		return fmt.Errorf("delete crew: %w", err)
	}
	return nil
}

// changeCrew runs change on the locked crew and returns the crew as it is afterward.
func (s *Service) changeCrew(
	ctx context.Context, userID, crewID uuid.UUID, requiredRole Role, change func(*gorm.DB, model.Crew) error,
) (view View, err error) {
	err = database.Transact(ctx, s.DB, func(tx *gorm.DB) error {
		if view, err = lockCrew(tx, userID, crewID, requiredRole); err != nil {
			return err
		}
		if err := change(tx, view.Crew); err != nil {
			return err
		}
		view, err = findCrew(tx, userID, crewID, RoleMember)
		return err
	})
	return view, err
}

func saveCrew(tx *gorm.DB, crew *model.Crew) error {
	if err := tx.Save(crew).Error; err != nil {
		return fmt.Errorf("update crew: %w", err)
	}
	return nil
}

// notifyMembers names no actor, so the notification also reaches members who blocked the owner.
func (s *Service) notifyMembers(tx *gorm.DB, crewID uuid.UUID, userIDs []uuid.UUID, title, body string) error {
	content := notification.Content{Kind: notification.KindCrew, CrewID: &crewID, Title: title, Body: body, Path: "crews/" + crewID.String()}
	return s.Notifications.Notify(tx, content, userIDs...)
}
