package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"paceflock/server/internal/database"
	"paceflock/server/internal/media"
	"paceflock/server/internal/model"
	"paceflock/server/internal/validate"
)

const maxDisplayNameLength = 40

// ProfileUpdate is a partial update: a nil or unspecified field keeps its value, and null clears it.
type ProfileUpdate struct {
	DisplayName       *string
	Units             *string
	ShareLiveLocation *bool
	AvatarURL         nullable.Nullable[string]
	PrivacyZone       nullable.Nullable[model.Circle]
}

// ProfileHook runs in the transaction of a profile update, after the user's row is written.
type ProfileHook func(tx *gorm.DB, previous, updated *model.User) error

// OnProfileUpdate lets another domain react to changed settings. Call it only during wiring.
func (s *Service) OnProfileUpdate(hook ProfileHook) {
	s.profileHooks = append(s.profileHooks, hook)
}

// UpdateProfile applies update and returns the updated user.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update ProfileUpdate) (*model.User, error) {
	var user *model.User
	err := database.Transact(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if user, err = database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		previous := *user
		if err := s.applyUpdate(tx, user, update); err != nil {
			return err
		}
		if err := tx.Save(user).Error; err != nil {
			return fmt.Errorf("update user: %w", err)
		}
		for _, hook := range s.profileHooks {
			if err := hook(tx, &previous, user); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return user, nil
}

func (s *Service) applyUpdate(tx *gorm.DB, user *model.User, update ProfileUpdate) error {
	if update.DisplayName != nil {
		displayName, err := validate.Line("displayName", *update.DisplayName, 1, maxDisplayNameLength)
		if err != nil {
			return err
		}
		user.DisplayName = displayName
	}
	if update.Units != nil {
		user.Units = *update.Units
	}
	if update.ShareLiveLocation != nil {
		user.ShareLiveLocation = *update.ShareLiveLocation
	}
	if update.PrivacyZone.IsNull() {
		clearPrivacyZone(user)
	} else if update.PrivacyZone.IsSpecified() {
		setPrivacyZone(user, update.PrivacyZone.MustGet())
	}
	if update.AvatarURL.IsNull() {
		return s.deleteAvatar(tx, user)
	}
	if update.AvatarURL.IsSpecified() {
		return s.setAvatar(tx, user, update.AvatarURL.MustGet())
	}
	return nil
}

func (s *Service) setAvatar(tx *gorm.DB, user *model.User, url string) error {
	if user.AvatarURL != nil && *user.AvatarURL == url {
		return nil
	}
	if err := media.CheckOwner(tx, "avatarUrl", media.ParseURL(url), user.ID); err != nil {
		return err
	}
	if err := s.deleteAvatar(tx, user); err != nil {
		return err
	}
	user.AvatarURL = &url
	return nil
}

func (s *Service) deleteAvatar(tx *gorm.DB, user *model.User) error {
	if user.AvatarURL == nil {
		return nil
	}
	mediaID := media.ParseURL(*user.AvatarURL)
	user.AvatarURL = nil
	return s.Media.Delete(tx, mediaID)
}
