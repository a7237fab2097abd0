package model

import "github.com/google/uuid"

// UserSummary holds the columns of a user that other users may see. As the type of a GORM
// association, it makes Joins select only those columns.
type UserSummary struct {
	ID          uuid.UUID
	DisplayName string
	AvatarURL   *string
}

// TableName implements GORM's Tabler.
func (UserSummary) TableName() string {
	return "users"
}

// Summary returns what other users may see of u.
func (u *User) Summary() UserSummary {
	return UserSummary{ID: u.ID, DisplayName: u.DisplayName, AvatarURL: u.AvatarURL}
}
