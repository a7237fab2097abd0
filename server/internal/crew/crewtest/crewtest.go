// Package crewtest inserts crews for the tests of packages that depend on membership.
package crewtest

import (
	"crypto/rand"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"paceflock/server/internal/model"
)

// Create inserts a private crew with its owner and other members, and returns its ID.
func Create(tb testing.TB, db *gorm.DB, ownerID uuid.UUID, memberIDs ...uuid.UUID) uuid.UUID {
	tb.Helper()
	crew := model.Crew{ID: uuid.New(), Name: "Test crew", OwnerID: ownerID, InviteCode: rand.Text()}
	require.NoError(tb, db.Create(&crew).Error)

	members := []model.CrewMember{{CrewID: crew.ID, UserID: ownerID, SharesPosition: true}}
	for _, userID := range memberIDs {
		members = append(members, model.CrewMember{CrewID: crew.ID, UserID: userID, SharesPosition: true})
	}
	require.NoError(tb, db.Create(&members).Error)
	return crew.ID
}
